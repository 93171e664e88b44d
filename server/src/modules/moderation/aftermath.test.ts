import { accountRoutes } from '@hanin/contract/account';
import { attendanceRoutes } from '@hanin/contract/attendances';
import { audienceRoutes } from '@hanin/contract/audiences';
import { chatEvents } from '@hanin/contract/chat';
import { homeRoutes } from '@hanin/contract/home';
import { listingRoutes } from '@hanin/contract/listings';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { moderationRoutes } from '@hanin/contract/moderation';
import { safetyRoutes } from '@hanin/contract/safety';
import { expect, test } from 'vitest';
import { chatter } from '../../testing/chat';
import { postListing, quickPost } from '../../testing/community';
import { handOver, hostMeetup, joinMeetup } from '../../testing/meetups';
import { inboxOf } from '../../testing/notifications';
import { uploadPhoto } from '../../testing/photos';
import { answerQuestion, askQuestion, markHelpful } from '../../testing/questions';
import { serverForFile } from '../../testing/suite';
import { TEST_PASSWORD } from '../../testing/test-server';
import { moderationLog } from './tables';

const server = await serverForFile();
const moderator = await server.member({ role: 'moderator' });
const reporters = await Promise.all([1, 2, 3].map(() => server.member()));

const statusOf = async (url) => (await fetch(server.url + url)).status;
const decide = ({ id }, action) =>
  moderator.call(moderationRoutes.decide, { params: { id }, body: { action, reason: 'scam' } });

async function caseOn(targetType, { id: targetId }) {
  for (const { call } of reporters) await call(safetyRoutes.report, { body: { targetType, targetId, reason: 'scam' } });
  return (await moderator.call(moderationRoutes.queue, { query: {} })).items.find((item) => item.targetId === targetId);
}

test.each([
  ['user', (author, photoUrl) => author.call(memberRoutes.update, { body: { photoUrl } })],
  ['meetup', (author, photoUrl) => hostMeetup(author, { photoUrls: [photoUrl] })],
  ['listing', (author, photoUrl) => postListing(author, { photoUrls: [photoUrl] })],
  ['post', (author, photoUrl) => quickPost(author, { photoUrl })],
  ['question', (author, photoUrl) => askQuestion(author, { photoUrl })],
])("a decision takes down a %s's photo for all but moderators, until it is reversed", async (type, create) => {
  const author = await server.member();
  const photoUrl = await uploadPhoto(server, author);
  const item = await caseOn(type, await create(author, photoUrl));
  expect(await statusOf(photoUrl)).toBe(200);
  const { reports } = await decide(item, 'hide');
  expect([await statusOf(photoUrl), await statusOf(reports[0].photoUrls[0])]).toEqual([404, 200]);
  await decide(item, 'reverse');
  expect(await statusOf(photoUrl)).toBe(200);
});

test('a hidden meetup gives no chat card, even to its host', async () => {
  const [host, other] = [await chatter(server), await server.member()];
  const meetup = await hostMeetup(host);
  const share = () => host.say({ toUserId: other.id, about: { type: 'meetup', id: meetup.id } }, '여기 오세요');
  expect((await share()).about.title).toBe(meetup.title);
  await decide(await caseOn('meetup', meetup), 'hide');
  expect((await share()).about).toBeNull();
});

test.each([
  ['stayed', false],
  ['left', true],
])('a ban unpins the notice of a former host who %s', async (_name, hasLeft) => {
  const [host, heir] = [await server.member(), await chatter(server)];
  const params = await hostMeetup(host);
  await joinMeetup(heir, params);
  await host.call(meetupRoutes.pinNotice, { params, body: { text: '회비는 이 계좌로 보내세요' } });
  await handOver(host, params, heir);
  const { viewer } = await host.call(meetupRoutes.detail, { params });
  if (hasLeft) await host.call(attendanceRoutes.leave, { params: { id: viewer.attendanceId } });
  expect((await heir.rooms()).items[0].notice).toContain('회비');
  await decide(await caseOn('user', host), 'ban');
  expect((await heir.rooms()).items[0].notice).toBeNull();
});

test('a ban takes the member out of lounges, and their photo off direct chats', async () => {
  const traveller = { status: 'traveller', homeRegionId: 'kr-seoul', currentRegionId: 'de-berlin' } as const;
  const [scammer, other] = [await chatter(server, traveller), await chatter(server, traveller)];
  await scammer.call(memberRoutes.update, { body: { photoUrl: await uploadPhoto(server, scammer) } });
  await scammer.call(audienceRoutes.enterLounge, { body: { regionId: 'de-berlin' } });
  await scammer.say({ toUserId: other.id }, '환전하실래요?');
  await decide(await caseOn('post', await quickPost(scammer)), 'ban');
  expect((await other.rooms()).items[0].peer).toMatchObject({ id: scammer.id, photoUrl: null });
  expect((await other.call(homeRoutes.read, { query: {} })).lounge.memberCount).toBe(0);
});

test('a helpful mark sends no one the title of a hidden question', async () => {
  const [asker, answerer] = [await server.member(), await server.member()];
  const question = await askQuestion(asker);
  const answer = await answerQuestion(answerer, question);
  await decide(await caseOn('question', question), 'hide');
  await markHelpful(asker, answer);
  expect(await inboxOf(answerer)).toEqual([]);
});

test("dismissing a leftover report does not send a banned member's message again", async () => {
  const [sender, reader] = [await chatter(server), await chatter(server)];
  const { id: targetId } = await sender.say({ toUserId: reader.id }, '이 계좌로 먼저 보내세요');
  await reader.call(safetyRoutes.report, { body: { targetType: 'message', targetId, reason: 'scam' } });
  await decide(await caseOn('user', sender), 'ban');
  const { items } = await moderator.call(moderationRoutes.queue, { query: { targetType: 'message' } });
  await decide(items[0], 'dismiss');
  expect(await reader.socket.received(chatEvents.changed)).toEqual([]);
});

test('an item that reports hid, and that is deleted and posted again under its id, goes at the next report', async () => {
  const [author, reader] = [await server.member(), await server.member()];
  const params = await postListing(author);
  await caseOn('listing', params);
  await author.call(listingRoutes.remove, { params });
  await postListing(author, { id: params.id });
  await reader.call(safetyRoutes.report, { body: { targetType: 'listing', targetId: params.id, reason: 'scam' } });
  await expect(reader.call(listingRoutes.detail, { params })).rejects.toMatchObject({ status: 404 });
});

test('the database refuses to change or delete a logged decision', async () => {
  await decide(await caseOn('post', await quickPost(await server.member())), 'hide');
  const { db } = server.ctx;
  for (const change of [db.update(moderationLog).set({ note: '고침' }), db.delete(moderationLog)])
    await expect(change).rejects.toMatchObject({ cause: { message: 'moderation_log is append-only' } });
});

test('a suspension ends open requests, so that a freed seat goes to the next in line', async () => {
  const [host, seated, first, second] = await Promise.all([1, 2, 3, 4].map(() => server.member()));
  const params = await hostMeetup(host, { capacity: 2 });
  const seat = await joinMeetup(seated, params);
  for (const member of [first, second])
    await member.call(attendanceRoutes.join, { body: { meetupId: params.id, waitlist: true } });
  await decide(await caseOn('user', first), 'suspend');
  await seated.call(attendanceRoutes.leave, { params: seat });
  expect(await first.call(meetupRoutes.detail, { params })).toMatchObject({ place: null, chatId: null });
  expect((await second.call(meetupRoutes.detail, { params })).viewer.attendance).toBe('approved');
});

test('no join that overlaps a ban keeps its seat', async () => {
  const [host, spammer] = [await server.member(), await server.member()];
  const meetups = await Promise.all(Array.from({ length: 12 }, () => hostMeetup(host)));
  const item = await caseOn('user', spammer);
  const join = (meetup) => joinMeetup(spammer, meetup);
  const early = meetups.slice(0, 6).map(join);
  // At least one join holds a seat before the ban, and the others overlap it.
  expect((await Promise.any(early)).state).toBe('approved');
  const [, outcomes] = await Promise.all([
    decide(item, 'ban'),
    Promise.allSettled([...early, ...meetups.slice(6).map(join)]),
  ]);
  expect(outcomes.filter(({ reason }) => reason && reason.code !== 'banned')).toEqual([]);
  const after = await Promise.all(meetups.map((params) => host.call(meetupRoutes.detail, { params })));
  expect(after.filter(({ spotsLeft }) => spotsLeft < 3)).toEqual([]);
});

test("a former host answers for a meetup's text until the new host edits it", async () => {
  const [host, heir] = [await server.member(), await server.member()];
  const params = await hostMeetup(host);
  await joinMeetup(heir, params);
  await handOver(host, params, heir);
  const report = ({ call }) =>
    call(safetyRoutes.report, { body: { targetType: 'meetup', targetId: params.id, reason: 'scam' } });
  await report(reporters[0]);
  await heir.call(meetupRoutes.update, { params, body: { description: '회비는 먼저 보내세요' } });
  for (const reporter of reporters.slice(1)) await report(reporter);

  const { items } = await moderator.call(moderationRoutes.queue, { query: { targetType: 'meetup' } });
  const authors = items
    .filter(({ targetId }) => targetId === params.id)
    .map(async ({ id }) => (await moderator.call(moderationRoutes.file, { params: { id } })).author.id);
  expect(await Promise.all(authors)).toEqual([host.id, heir.id]);
  await expect(reporters[0].call(meetupRoutes.detail, { params })).rejects.toMatchObject({ status: 404 });
});

test("dismissing a leftover report does not bring back a banned and deleted host's meetup", async () => {
  const host = await server.member();
  const params = await hostMeetup(host);
  const leftover = await caseOn('meetup', params);
  await decide(await caseOn('user', host), 'ban');
  await host.call(accountRoutes.close, { body: { password: TEST_PASSWORD } });
  await decide(leftover, 'dismiss');
  await expect(reporters[0].call(meetupRoutes.detail, { params })).rejects.toMatchObject({ status: 404 });
});
