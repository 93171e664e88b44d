import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@hanin/contract/account';
import { memberRoutes } from '@hanin/contract/members';
import { DAY, HOUR, MINUTE } from '@hanin/contract/time';
import { trustRoutes } from '@hanin/contract/trust';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { later } from '../../platform/clock';
import { deleteAccount } from '../../testing/accounts';
import { inboxOf } from '../../testing/notifications';
import { serverForFile } from '../../testing/suite';
import { TEST_PASSWORD, type TestMember } from '../../testing/test-server';
import { endSession } from '../../testing/trust';
import { blocks, users } from '../members/tables';
import { ratingContent } from './ratings';
import { recentNoShows, setHelpfulAnswer } from './records';

const server = await serverForFile();
const { ctx } = server;

const members = (count: number) => Promise.all(Array.from({ length: count }, () => server.member()));
const trio = () => members(3) as Promise<[TestMember, TestMember, TestMember]>;
const me = (member: TestMember) => member.call(memberRoutes.me);
const ago = (span: number) => ({ endedAt: later(ctx.clock.now(), -span) });
const rate = (member: TestMember, sessionId: string, stars: number, more: { id?: string; comment?: string } = {}) =>
  member.call(trustRoutes.rate, { body: { sessionId, stars, ...more } });
const mark = (host: TestMember, id: string, member: TestMember, noShow: boolean) =>
  host.call(trustRoutes.markNoShow, { params: { id, userId: member.id }, body: { noShow } });
const prompts = async (member: TestMember, meetupId?: string) =>
  (await member.call(trustRoutes.prompts, { query: { meetupId } })).items.map(({ task }) => task);
const reviews = async (viewer: TestMember, host: TestMember) =>
  (await viewer.call(trustRoutes.reviews, { query: { hostId: host.id } })).items;

test('an ended session scores once, and hosting is not attending', async () => {
  const [host, guest] = await trio();
  const sessionId = randomUUID();
  await Promise.all([1, 2, 3].map(() => endSession(server, host, [guest, host], { sessionId })));
  expect(await me(host)).toMatchObject({ hostingScore: 15, participationScore: 0, badges: [] });
  expect(await me(guest)).toMatchObject({ hostingScore: 0, participationScore: 10, badges: ['firstMeetup'] });
});

test('only an attendee rates, once, within seven days, and a retry returns the first result', async () => {
  const [host, guest, stranger] = await trio();
  const session = await endSession(server, host, [guest], ago(7 * DAY - MINUTE));
  for (const member of [host, stranger]) await expect(rate(member, session, 5)).rejects.toMatchObject({ status: 403 });
  for (const stars of [0, 6, 4.5]) await expect(rate(guest, session, stars)).rejects.toMatchObject({ status: 422 });
  await expect(rate(guest, session, 5, { comment: '가'.repeat(301) })).rejects.toMatchObject({ status: 422 });

  const first = await rate(guest, session, 5, { id: randomUUID() });
  expect(await rate(guest, session, 1, { id: first.id })).toEqual(first);
  await expect(rate(guest, session, 1)).rejects.toMatchObject({ status: 409, code: 'already_rated' });
  expect(await me(host)).toMatchObject({ ratingAvg: 5, ratingCount: 1, hostingScore: 25 });

  const old = await endSession(server, host, [guest], ago(7 * DAY));
  await expect(rate(guest, old, 5)).rejects.toMatchObject({ code: 'rating_closed' });
});

test('a host marks and unmarks a no-show for 24 hours, and the member is told', async () => {
  const [host, guest, stranger] = await trio();
  const session = await endSession(server, host, [guest]);
  await expect(mark(guest, session, guest, true)).rejects.toMatchObject({ status: 403 });
  await expect(mark(stranger, session, guest, true)).rejects.toMatchObject({ status: 404 });
  await expect(mark(host, session, stranger, true)).rejects.toMatchObject({ status: 404 });

  await mark(host, session, guest, true);
  await mark(host, session, guest, true);
  expect(await me(guest)).toMatchObject({ participationScore: -5, badges: [] });
  expect(await inboxOf(guest)).toMatchObject([{ text: expect.stringContaining('불참으로 표시됐어요') }]);
  const recent = async (now: Date) =>
    (
      await ctx.db
        .select({ count: recentNoShows(users.id, now) })
        .from(users)
        .where(eq(users.id, guest.id))
    )[0]?.count;
  expect([await recent(ctx.clock.now()), await recent(later(ctx.clock.now(), 91 * DAY))]).toEqual([1, 0]);
  expect((await guest.call(trustRoutes.session, { params: { id: session } })).attendees).toEqual([]);

  await mark(host, session, guest, false);
  expect((await me(guest)).participationScore).toBe(10);
  expect(await inboxOf(guest)).toMatchObject([{ text: expect.stringContaining('취소됐어요') }]);
  await server.advance(24 * HOUR);
  await expect(mark(host, session, guest, true)).rejects.toMatchObject({ code: 'no_shows_closed' });
});

test('neither a no-show mark nor a block silences a critic', async () => {
  const [host, critic, reader] = await trio();
  const session = await endSession(server, host, [critic]);
  await mark(host, session, critic, true);
  await ctx.db.insert(blocks).values({ blockerId: host.id, blockedId: critic.id, createdAt: ctx.clock.now() });
  await rate(critic, session, 1, { comment: '호스트가 늦었어요' });
  expect(await reviews(reader, host)).toMatchObject([{ stars: 1, author: { id: critic.id } }]);
  expect(await reviews(host, host)).toEqual([]);
  expect(await reviews(critic, host)).toEqual([]);
});

test('the prompt comes once, at two hours, to those who have not rated', async () => {
  const [host, early, late] = await trio();
  const meetupId = randomUUID();
  const session = await endSession(server, host, [early, late], { meetupId });
  await rate(early, session, 4);
  await server.advance(2 * HOUR - MINUTE);
  expect([await prompts(late), await prompts(late, meetupId), await inboxOf(late)]).toEqual([[], ['rate'], []]);

  await server.advance(MINUTE);
  await server.advance(MINUTE);
  expect(await inboxOf(late)).toMatchObject([{ link: `/sessions/${session}/rate` }]);
  expect([await prompts(late), await prompts(early), await inboxOf(early)]).toEqual([['rate'], [], []]);
  expect(await prompts(host)).toEqual(['noShows']);
  await server.advance(DAY);
  expect(await prompts(host)).toEqual([]);
});

test('after a long downtime, nobody is asked for a rating that has closed', async () => {
  const [host, guest] = await trio();
  await endSession(server, host, [guest], ago(8 * DAY));
  await server.advance(0);
  expect([await inboxOf(guest), await prompts(guest), await inboxOf(host)]).toEqual([[], [], []]);
});

test('hiding a rating or deleting its author removes the words and keeps the stars', async () => {
  const [host, one, two] = await trio();
  const session = await endSession(server, host, [one, two]);
  const { id } = await rate(one, session, 2, { comment: '별로였어요' });
  await rate(two, session, 4, { comment: '좋았어요' });
  expect(await ratingContent.moderation.snapshot(ctx, null as never, id)).toMatchObject({
    authorId: one.id,
    text: '★★\n별로였어요',
  });
  await ratingContent.moderation.setHidden(ctx, id, true);
  expect(await reviews(host, host)).toMatchObject([{ comment: '좋았어요' }]);
  await deleteAccount(two);
  expect(await reviews(host, host)).toEqual([]);
  expect(await me(host)).toMatchObject({ ratingAvg: 3, ratingCount: 2 });
});

test('badges come at their thresholds, and Trusted Host goes when the average falls', async () => {
  const [host, guest, other] = await trio();
  const sessions: string[] = [];
  const meet = async (times: number) => {
    for (let held = 0; held < times; held += 1) {
      sessions.push(await endSession(server, host, [guest, other]));
      await setHelpfulAnswer(ctx, randomUUID(), guest.id);
    }
  };
  await meet(4);
  await rate(guest, sessions[0]!, 5);
  await rate(other, sessions[0]!, 4);
  expect((await me(host)).badges).toEqual([]);
  await meet(1);
  expect((await me(host)).badges).toEqual(['trustedHost']);
  await rate(other, sessions[1]!, 4);
  expect((await me(host)).badges).toEqual([]);
  await meet(4);
  expect((await me(guest)).badges).toEqual(['firstMeetup']);
  await meet(1);
  expect(await me(guest)).toMatchObject({ participationScore: 120, badges: ['firstMeetup', 'regular', 'localGuide'] });
});

test('ratings and marks that arrive together are all counted, each once', async () => {
  const [host] = await trio();
  const guests = await members(12);
  const session = await endSession(server, host, guests);
  const results = await Promise.allSettled(
    guests.flatMap((guest) => [rate(guest, session, 5), rate(guest, session, 5), mark(host, session, guest, true)]),
  );
  const refusals = results.flatMap((result) => (result.status === 'rejected' ? result.reason.code : []));
  expect(refusals).toEqual(guests.map(() => 'already_rated'));
  expect(await me(host)).toMatchObject({ ratingCount: 12, hostingScore: 15 + 5 * 2 * 12 });
  for (const guest of guests) expect((await me(guest)).participationScore).toBe(-5);

  const question = randomUUID();
  await Promise.all(guests.map((guest) => setHelpfulAnswer(ctx, question, guest.id)));
  const scores = await Promise.all(guests.map(async (guest) => (await me(guest)).participationScore));
  expect(scores.filter((score) => score !== -5)).toEqual([-3]);
});

test('nobody is asked to rate a host who has deleted the account, or can', async () => {
  const [host, rater, other] = await trio();
  const id = await endSession(server, host, [rater, other]);
  await rate(rater, id, 2);
  await host.call(accountRoutes.close, { body: { password: TEST_PASSWORD } });
  await server.advance(3 * HOUR);
  for (const guest of [rater, other]) {
    expect([await prompts(guest), await inboxOf(guest)]).toEqual([[], []]);
    expect(await guest.call(trustRoutes.session, { params: { id } })).toMatchObject({ canRate: false });
    await expect(rate(guest, id, 1, { comment: '다시 써요' })).rejects.toMatchObject({ code: 'host_gone' });
  }
});
