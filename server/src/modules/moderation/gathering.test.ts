import { randomUUID } from 'node:crypto';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatRoutes } from '@hanin/contract/chat';
import { listingRoutes } from '@hanin/contract/listings';
import { moderationRoutes } from '@hanin/contract/moderation';
import { safetyRoutes } from '@hanin/contract/safety';
import { DAY, HOUR } from '@hanin/contract/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { chatter, texts } from '../../testing/chat';
import { postListing } from '../../testing/community';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { deskOf, report } from '../../testing/moderation';
import { inboxOf } from '../../testing/notifications';
import { uploadPhoto } from '../../testing/photos';
import { serverForFile } from '../../testing/suite';
import { photos } from '../media/tables';
import { reportHolds } from './tables';

const server = await serverForFile();
const moderator = await server.member({ role: 'moderator' });
const { caseOn, decide, read } = deskOf(moderator);
const [victim, witness, third] = await Promise.all([1, 2, 3].map(() => chatter(server)));

const statusOf = async (url) => (await fetch(server.url + url)).status;
const openForm = (member, targetType, { id }, roomId?) =>
  member.call(safetyRoutes.holdSubject, { body: { targetType, targetId: id, roomId } });
const reportsOf = async (member, { id }) =>
  (await member.call(safetyRoutes.myReports, { query: {} })).items.filter(({ targetId }) => targetId === id);

test('a second report adds its reason and a fresh snapshot, and moves the case up', async () => {
  const author = await chatter(server);
  await report(witness, 'listing', await postListing(author));
  const { roomId } = await author.say({ toUserId: victim.id }, '광고예요');
  await report(victim, 'user', author, { roomId });
  await author.say({ roomId }, '집 어딘지 알아');
  await report(victim, 'user', author, { roomId, reason: 'harassment', detail: '협박했어요' });

  const [first] = (await moderator.call(moderationRoutes.queue, { query: {} })).items;
  expect(first).toMatchObject({ targetId: author.id, reason: 'harassment' });
  expect(first.reports.map(({ detail, conversation }) => [detail, texts(conversation)])).toEqual([
    [null, ['광고예요']],
    ['협박했어요', ['광고예요', '집 어딘지 알아']],
  ]);
  expect(await inboxOf(moderator)).toMatchObject([{ link: `/moderation/${first.id}` }]);
  expect(await moderator.call(moderationRoutes.waiting)).toEqual({ count: 2 });
});

test('a retry adds nothing, a changed form under the same id is kept, and a member counts once', async () => {
  const listing = await postListing(await server.member());
  const id = randomUUID();
  await Promise.all([{ id }, { id }, {}].map((fields) => report(victim, 'listing', listing, fields)));
  expect((await caseOn('listing', listing)).reports).toHaveLength(1);

  for (const detail of ['돈을 보냈어요', '돈을 보냈어요', '연락이 끊겼어요'])
    await report(victim, 'listing', listing, { id, detail });
  await report(witness, 'listing', listing);
  expect(await caseOn('listing', listing)).toMatchObject({ autoHidden: false, reports: { length: 4 } });
  await report(third, 'listing', listing);
  expect((await caseOn('listing', listing)).autoHidden).toBe(true);
});

test('a report after a decision brings the same case back, and the decision stays in force meanwhile', async () => {
  const author = await server.member();
  const listing = await postListing(author);
  await report(victim, 'listing', listing);
  const item = await decide(await caseOn('listing', listing), 'hide', { reason: 'spam' });
  await report(witness, 'listing', listing, { reason: 'scam' });

  expect(await read(item)).toMatchObject({ state: 'open', action: 'hide', reason: 'scam' });
  await expect(third.call(listingRoutes.detail, { params: listing })).rejects.toMatchObject({ status: 404 });
  expect((await author.call(safetyRoutes.mySanctions, { query: {} })).items).toMatchObject([
    { state: 'standing', reason: 'spam' },
  ]);
  expect(await reportsOf(victim, listing)).toMatchObject([
    { state: 'actioned', action: 'hide', title: listing.title, nickname: author.user.nickname },
  ]);
  // The witness reported it when it was hidden, so their report does not give them its title.
  expect(await reportsOf(witness, listing)).toMatchObject([{ state: 'open', action: null, title: null }]);
  expect(await decide(item, 'dismiss')).toMatchObject({ state: 'actioned', action: 'hide', reason: 'spam' });
});

test('a message that is deleted while the form is open is still reported, with its photo', async () => {
  const sender = await chatter(server);
  const message = await sender.say({ toUserId: victim.id, photoUrl: await uploadPhoto(server, sender) }, '가만 안 둬');
  await openForm(victim, 'message', message);
  await sender.call(chatRoutes.deleteMessage, { params: message });
  await server.advance(0);
  await expect(report(witness, 'message', message)).rejects.toMatchObject({ status: 404 });

  const sent = await report(victim, 'message', message);
  expect((await report(victim, 'message', message)).id).toBe(sent.id);
  const [item] = (await moderator.call(moderationRoutes.queue, { query: { targetType: 'message' } })).items;
  expect(item.reports).toMatchObject([{ snapshot: '가만 안 둬' }]);
  await server.advance(0);
  expect(await statusOf(item.reports[0].photoUrls[0])).toBe(200);
});

test("a meetup that is reported from its chat brings that chat's recent messages, and no other room's", async () => {
  const host = await chatter(server);
  const meetup = await hostMeetup(host);
  await joinMeetup(victim, meetup);
  await host.say({ roomId: meetup.chatId }, '회비 먼저 보내세요');
  const direct = await host.say({ toUserId: witness.id }, '둘만의 말');
  expect((await openForm(victim, 'meetup', meetup, meetup.chatId)).rooms).toMatchObject([{ meetupId: meetup.id }]);

  await report(victim, 'meetup', meetup, { roomId: meetup.chatId });
  await report(witness, 'meetup', meetup, { roomId: meetup.chatId });
  await report(witness, 'meetup', meetup, { roomId: direct.roomId, reason: 'other' });
  const { reports } = await caseOn('meetup', meetup);
  expect(reports.map(({ conversation }) => texts(conversation))).toEqual([['회비 먼저 보내세요'], [], []]);
});

test('a chat goes along only with the report that says so', async () => {
  const sender = await chatter(server);
  const { roomId } = await sender.say({ toUserId: victim.id }, '둘만의 말');
  await openForm(victim, 'user', sender, roomId);
  await report(victim, 'user', sender);
  expect((await caseOn('user', sender)).reports[0].conversation).toEqual([]);
});

test('a report about a member can name a session at which both were, also after a block', async () => {
  const [host, other] = [await server.member(), await server.member()];
  const meetup = await hostMeetup(host, { startLocal: '2027-01-06T11:00' });
  for (const member of [victim, other]) await joinMeetup(member, meetup);
  await server.advance(3 * HOUR);
  await victim.call(blockRoutes.block, { body: { userId: other.id } });

  const { sessions, isBlocked } = await openForm(victim, 'user', other);
  expect([sessions, isBlocked]).toMatchObject([[{ title: meetup.title }], true]);
  const sessionId = sessions[0].id;
  await report(victim, 'user', other, { sessionId });
  await expect(report(witness, 'user', other, { sessionId })).rejects.toMatchObject({ code: 'unshared_session' });
  expect((await caseOn('user', other)).reports).toMatchObject([{ session: sessions[0] }]);
});

test('screenshots are for moderators only, and go with the rest of the evidence', async () => {
  const member = await server.member();
  const url = await uploadPhoto(server, victim);
  await expect(report(witness, 'user', member, { photoUrls: [url] })).rejects.toMatchObject({ code: 'unknown_photo' });
  await expect(report(victim, 'user', member, { photoUrls: [url, url, url, url] })).rejects.toMatchObject({
    status: 422,
  });
  await report(victim, 'user', member, { photoUrls: [url] });
  const item = await decide(await caseOn('user', member), 'dismiss');
  expect([await statusOf(url), await statusOf(item.reports[0].screenshotUrls[0])]).toEqual([404, 200]);

  await server.advance(91 * DAY);
  await server.advance(0);
  expect(await server.ctx.db.$count(photos, eq(photos.ownerId, victim.id))).toBe(0);
  expect(await server.ctx.db.$count(reportHolds)).toBe(0);
});
