import { memberRoutes } from '@hanin/contract/members';
import { notificationEvent, notificationRoutes } from '@hanin/contract/notifications';
import { DAY } from '@hanin/contract/time';
import { count, eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { callerFor } from '../../api-client';
import { inboxOf } from '../../testing/notifications';
import { serverForFile } from '../../testing/suite';
import type { TestMember } from '../../testing/test-server';
import { blocks, users } from '../members/tables';
import { notify, notifyRegion, retractNotifications, type NewNotification } from './notify';
import { notifications, regionNotifications } from './tables';

const server = await serverForFile();
const { ctx } = server;

const usual = {
  kind: 'meetup',
  text: { ko: '{name} 님이 신청했어요', en: '{name} asked to join' },
  link: '/meetups',
} as const;
const send = async (to: TestMember[] | { regionId: string }, fields: Partial<NewNotification> = {}) =>
  Array.isArray(to)
    ? notify(ctx, { to: to.map((member) => member.id), ...usual, ...fields })
    : notifyRegion(ctx, to.regionId, { ...usual, ...fields });
const unread = async (member: TestMember) => (await member.call(notificationRoutes.unread)).count;
const block = (blocker: TestMember, blocked: TestMember) =>
  ctx.db.insert(blocks).values({ blockerId: blocker.id, blockedId: blocked.id, createdAt: ctx.clock.now() });
const stored = async (about: string) =>
  (await ctx.db.select({ count: count() }).from(notifications).where(eq(notifications.about, about)))[0]!.count;

async function crowd(regionId: string, size: number) {
  const row = { language: 'ko', homeRegionId: regionId, currentRegionId: regionId } as const;
  await ctx.db.insert(users).values(Array.from({ length: size }, () => ({ ...row, createdAt: ctx.clock.now() })));
  return { regionId };
}

test('a notice is stored, sent live, and names its actor as they are called when it is read', async () => {
  const [reader, actor] = [await server.member(), await server.member({ nickname: '민지' })];
  const socket = await reader.connect();
  await send([reader, actor], { actorId: actor.id });
  const [live] = await socket.received(notificationEvent);
  expect(live?.text).toEqual({ ko: '민지 님이 신청했어요', en: '민지 asked to join' });

  await actor.call(memberRoutes.update, { body: { nickname: '민지영' } });
  expect(await inboxOf(reader)).toMatchObject([{ id: live?.id, link: '/meetups', read: false }]);
  expect(await inboxOf({ call: callerFor(server.url, reader.token, 'en') })).toMatchObject([
    { text: '민지영 asked to join' },
  ]);
  expect(await inboxOf(actor)).toEqual([]);
  socket.raw.close();
});

test('braces that a member wrote stay text', async () => {
  const reader = await server.member();
  await send([reader], { text: { ko: '{title}', en: '{title}' }, slots: { title: '{name}의 "모임"' } });
  expect((await inboxOf(reader))[0]?.text).toBe('{name}의 "모임"');
});

test('reading lowers the count for that member alone', async () => {
  const [reader, other] = [await server.member(), await server.member()];
  for (let sent = 0; sent < 3; sent += 1) await send([reader, other]);
  const first = await reader.call(notificationRoutes.list, { query: { limit: 2 } });
  const rest = await reader.call(notificationRoutes.list, { query: { limit: 2, cursor: first.nextCursor! } });
  expect(new Set([...first.items, ...rest.items].map(({ id }) => id)).size).toBe(3);

  await reader.call(notificationRoutes.markRead, { body: { ids: [] } });
  await reader.call(notificationRoutes.markRead, { body: { ids: [first.items[0]!.id] } });
  expect(await unread(reader)).toBe(2);
  await reader.call(notificationRoutes.markRead, { body: {} });
  expect([await unread(reader), await unread(other)]).toEqual([0, 3]);
});

test('a key delivers once, however many send it at the same time', async () => {
  const members = [await server.member(), await server.member()];
  await Promise.all(Array.from({ length: 6 }, () => ctx.transaction(() => send(members, { once: 'reminder:1' }))));
  for (const member of members) expect(await unread(member)).toBe(1);
});

test('a block in either direction stops notices and takes back earlier ones, and so does a ban', async () => {
  const [actor, blocker, blocked, bystander] = await Promise.all([1, 2, 3, 4].map(() => server.member()));
  const everyone = [blocker!, blocked!, bystander!];
  await send(everyone, { actorId: actor!.id });
  await block(blocker!, actor!);
  await block(actor!, blocked!);
  const socket = await blocker!.connect();
  await send(everyone, { actorId: actor!.id });
  expect(await socket.received(notificationEvent)).toEqual([]);
  expect(await Promise.all(everyone.map(unread))).toEqual([0, 0, 2]);

  await ctx.db.update(users).set({ accountState: 'banned' }).where(eq(users.id, actor!.id));
  expect(await inboxOf(bystander!)).toEqual([]);
  socket.raw.close();
});

test('a kind can be switched off and on, but safety cannot', async () => {
  const member = await server.member();
  const settings = await member.call(notificationRoutes.changeSettings, { body: { urgent: false, message: false } });
  expect(settings).toEqual({
    meetup: true,
    reminder: true,
    message: false,
    question: true,
    urgent: false,
    companion: true,
    firstMeetup: false,
  });
  await expect(
    member.call(notificationRoutes.changeSettings, { body: { safety: false } as never }),
  ).rejects.toMatchObject({ status: 422 });
  await send([member], { kind: 'urgent' });
  expect(await unread(member)).toBe(0);
  await member.call(notificationRoutes.changeSettings, { body: { urgent: true } });
  await send([member], { kind: 'urgent' });
  expect(await unread(member)).toBe(1);
});

test('nothing is stored or sent when the transaction fails', async () => {
  const member = await server.member();
  const socket = await member.connect();
  await expect(ctx.transaction(() => send([member]).then(() => Promise.reject(new Error('no'))))).rejects.toThrow('no');
  expect([await inboxOf(member), await socket.received(notificationEvent)]).toEqual([[], []]);
  socket.raw.close();
});

test('a large region is served after the commit, each member once', async () => {
  const member = await server.member({ homeRegionId: 'us-new-york' });
  const region = await crowd('us-new-york', 1200);
  const socket = await member.connect();
  await ctx.transaction(async () => {
    await send(region, { kind: 'urgent', about: 'post:big' });
    expect(await stored('post:big')).toBe(0);
  });
  await server.advance(0);
  expect(await stored('post:big')).toBe(1201);
  expect(await socket.received(notificationEvent)).toHaveLength(1);
  expect(await ctx.db.select().from(regionNotifications)).toEqual([]);
  socket.raw.close();
});

test('a retraction removes what was delivered and what still waits', async () => {
  const member = await server.member();
  await send([member], { about: 'post:gone' });
  expect(await unread(member)).toBe(1);
  await send(await crowd('kr-seoul', 900), { about: 'post:gone' });
  await retractNotifications(ctx, 'post:gone');
  await server.advance(0);
  expect(await stored('post:gone')).toBe(0);
});

test('notices are dropped after 90 days', async () => {
  await send([await server.member()], { about: 'old' });
  await server.advance(89 * DAY);
  expect(await stored('old')).toBe(1);
  await server.advance(2 * DAY);
  expect(await stored('old')).toBe(0);
});
