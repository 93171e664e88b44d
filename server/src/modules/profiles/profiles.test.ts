import { listingRoutes } from '@hanin/contract/listings';
import { meetupRoutes } from '@hanin/contract/meetups';
import { postRoutes } from '@hanin/contract/posts';
import { profileRoutes, type ActivityKind } from '@hanin/contract/profiles';
import { questionRoutes } from '@hanin/contract/questions';
import { HOUR } from '@hanin/contract/time';
import { trustRoutes } from '@hanin/contract/trust';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { serverForFile } from '../../testing/suite';
import type { TestMember } from '../../testing/test-server';
import { endSession } from '../../testing/trust';
import { listings } from '../listings/tables';
import { meetups } from '../meetups/tables';
import { blocks } from '../members/tables';

const server = await serverForFile();
const { ctx } = server;

const activity = async (viewer: TestMember, { id }: TestMember, kind: ActivityKind) =>
  (await viewer.call(profileRoutes.activity, { params: { id }, query: { kind } })).items;

const reviews = async (viewer: TestMember, { id }: TestMember) =>
  (await viewer.call(trustRoutes.reviews, { query: { hostId: id } })).items;

async function scene() {
  const [host, guest, viewer] = [await server.member(), await server.member(), await server.member()];
  const meetup = await hostMeetup(host);
  await joinMeetup(guest, meetup);
  return { host, guest, viewer, meetup, end: () => endSession(server, host, [guest], { meetupId: meetup.id }) };
}

test('a profile lists past sessions only, and does not lead to a group that the member still attends', async () => {
  const { host, guest, viewer, meetup, end } = await scene();
  expect([await activity(viewer, host, 'hosted'), await activity(viewer, guest, 'joined')]).toEqual([[], []]);
  const id = await end();
  const link = `/meetups/${meetup.id}`;
  const title = '토요일 아침 등산';
  expect(await activity(viewer, host, 'hosted')).toMatchObject([{ id, type: 'meetup', title: '', link: null }]);
  expect(await activity(viewer, guest, 'joined')).toMatchObject([{ id, title: '', link: null }]);
  expect(await activity(guest, guest, 'joined')).toMatchObject([{ id, title, link }]);

  await host.call(meetupRoutes.cancel, { params: meetup });
  expect(await activity(viewer, host, 'hosted')).toMatchObject([{ id, title, link }]);
  expect(await activity(viewer, guest, 'joined')).toMatchObject([{ id, title, link }]);
});

test('missed sessions, hidden meetups and blocked members leave the history', async () => {
  const { host, guest, viewer, meetup, end } = await scene();
  const [missed, attended] = [await end(), await end()];
  await host.call(trustRoutes.markNoShow, { params: { id: missed, userId: guest.id }, body: { noShow: true } });
  expect(await activity(viewer, guest, 'joined')).toMatchObject([{ id: attended }]);

  await ctx.db.insert(blocks).values({ blockerId: viewer.id, blockedId: host.id, createdAt: ctx.clock.now() });
  expect(await activity(viewer, guest, 'joined')).toEqual([]);
  expect(await activity(host, viewer, 'joined')).toEqual([]);
  await expect(activity(viewer, host, 'joined')).rejects.toMatchObject({ status: 404 });

  await ctx.db.update(meetups).set({ hidden: true }).where(eq(meetups.id, meetup.id));
  expect(await activity(guest, host, 'hosted')).toEqual([]);
});

test('only its author and the host read a review of a women-only meetup', async () => {
  const { host, guest, viewer, meetup, end } = await scene();
  await guest.call(trustRoutes.rate, { body: { sessionId: await end(), stars: 5, comment: '편안했어요' } });
  expect(await reviews(viewer, host)).toHaveLength(1);
  await ctx.db.update(meetups).set({ womenOnly: true, autoAccept: false }).where(eq(meetups.id, meetup.id));
  expect(await reviews(viewer, host)).toEqual([]);
  for (const member of [host, guest]) expect(await reviews(member, host)).toHaveLength(1);
});

test("a blocker's reviews are empty for the blocked member, and not refused", async () => {
  const { host, guest, viewer, end } = await scene();
  await guest.call(trustRoutes.rate, { body: { sessionId: await end(), stars: 5, comment: '편안했어요' } });
  await ctx.db.insert(blocks).values({ blockerId: host.id, blockedId: viewer.id, createdAt: ctx.clock.now() });
  expect(await reviews(viewer, host)).toEqual([]);
});

test('posts of every kind page in one order, without the expired and the hidden', async () => {
  const [author, viewer] = [await server.member(), await server.member()];
  const regionId = 'de-berlin';
  const written: string[] = [];
  for (const round of [1, 2]) {
    const title = `${round}번째로 쓰는 글이에요`;
    const asked = { regionId, audience: 'residents', title, body: '궁금해요' } as const;
    const offered = { regionId, board: 'jobs', title, body: '구해요', payText: '협의' } as const;
    written.unshift((await author.call(questionRoutes.create, { body: asked })).id);
    written.unshift((await author.call(postRoutes.create, { body: { regionId, text: title } })).id);
    written.unshift((await author.call(listingRoutes.create, { body: offered })).id);
  }
  const page = (cursor?: string) =>
    viewer.call(profileRoutes.activity, { params: { id: author.id }, query: { kind: 'posts', limit: 4, cursor } });
  const first = await page();
  const second = await page(first.nextCursor!);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(written);
  expect(second.nextCursor).toBeNull();

  await ctx.db.update(listings).set({ hidden: true }).where(eq(listings.id, written[0]!));
  server.setTime(ctx.clock.now().getTime() + 49 * HOUR);
  expect((await page()).items.map(({ type }) => type)).toEqual(['question', 'listing', 'question']);
});
