import { accountRoutes } from '@hanin/contract/account';
import { blockRoutes } from '@hanin/contract/blocks';
import { memberRoutes } from '@hanin/contract/members';
import { CONSULAR_PHONE, safetyRoutes } from '@hanin/contract/safety';
import { DAY } from '@hanin/contract/time';
import { eq } from 'drizzle-orm';
import { beforeEach, expect, test } from 'vitest';
import { chatter, texts } from '../../testing/chat';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { deskOf, report } from '../../testing/moderation';
import { inboxOf } from '../../testing/notifications';
import { uploadPhoto } from '../../testing/photos';
import { serverForFile } from '../../testing/suite';
import { TEST_PASSWORD } from '../../testing/test-server';
import { callerFor } from '../../api-client';
import { startSignIn } from '../auth/sign-ins';
import { formerIdentities } from '../auth/tables';
import { keptMessages } from '../chat/tables';
import { notifications } from '../notifications/tables';
import { decisionFollowUps } from './tables';

const server = await serverForFile();
const { ctx } = server;
const moderator = await server.member({ role: 'moderator' });

/** The clock moves further than a sign-in lasts. */
const signedInAgain = async (member) => ({
  ...member,
  call: callerFor(server.url, (await startSignIn(ctx, member.id)).token),
});
let desk;
const renewDesk = async () => void (desk = deskOf(await signedInAgain(moderator)));
beforeEach(renewDesk);

const ban = async (member, fields?) => desk.decide(await desk.caseOn('user', member), 'ban', fields);
const close = (member, eraseText = false) =>
  member.call(accountRoutes.close, { body: { password: TEST_PASSWORD, eraseText } });
const warningsOf = async (member) =>
  (await inboxOf(await signedInAgain(member))).filter(({ text }) => text.includes('사기'));
const saved = (member, id, query = {}) => member.call(safetyRoutes.savedConversation, { params: { id }, query });
const stateOf = async (member) => (await member.call(memberRoutes.me)).accountState;

test('a ban for a scam warns those at risk once, by the name that they knew, and a reversal corrects it', async () => {
  const scammer = await chatter(server, { nickname: '친절한 집주인' });
  const [messaged, applicant, blocker] = await Promise.all([1, 2, 3].map(() => server.member()));
  await blocker.call(blockRoutes.block, { body: { userId: scammer.id } });
  const { roomId } = await scammer.say({ toUserId: messaged.id }, '보증금 먼저 보내세요');
  await scammer.say({ toUserId: blocker.id }, '닿지 않는 말');
  const meetup = await hostMeetup(scammer, { autoAccept: false });
  for (const member of [applicant, messaged]) await joinMeetup(member, meetup);
  await scammer.call(memberRoutes.update, { body: { nickname: '새 사람' } });

  const item = await ban(scammer);
  const text = expect.stringMatching(/친절한 집주인 → 새 사람.*사기로.*은행과 경찰/);
  expect(await warningsOf(messaged)).toMatchObject([{ text, link: `/rooms/${roomId}/saved` }]);
  expect(await warningsOf(applicant)).toMatchObject([{ text }]);
  expect((await warningsOf(applicant))[0].text).toContain(CONSULAR_PHONE);
  expect(await warningsOf(blocker)).toEqual([]);
  await expect(server.member({ nickname: '친절한집주인' })).rejects.toMatchObject({ code: 'nickname_taken' });
  expect((await messaged.call(safetyRoutes.recentBans, { query: {} })).memberIds).toEqual([scammer.id]);

  // As if the server had stopped before it reached the applicant.
  await ctx.db.delete(notifications).where(eq(notifications.userId, applicant.id));
  await ctx.db.insert(decisionFollowUps).values({ caseId: item.id, closesOthers: false, decidedAt: ctx.clock.now() });
  await server.advance(0);
  for (const member of [messaged, applicant]) expect(await warningsOf(member)).toMatchObject([{ text }]);

  await desk.decide(item, 'reverse');
  expect(await warningsOf(messaged)).toMatchObject([{ text: expect.stringMatching(/바로잡아요.*친절한 집주인/) }]);
  await expect(saved(messaged, roomId)).rejects.toMatchObject({ code: 'nothing_saved' });
  await desk.decide(item, 'ban');
  expect(await warningsOf(messaged)).toMatchObject([{ text }]);
});

test('a suspension follows the email into a new account, where it can be appealed', async () => {
  const member = await server.member();
  const item = await desk.decide(await desk.caseOn('user', member), 'suspend', { message: '예전 계정에 한 말' });
  const { suspendedUntil } = await member.call(memberRoutes.me);
  await close(member);

  const again = await server.member({ email: member.email });
  expect(again.user).toMatchObject({ accountState: 'suspended', suspendedUntil });
  expect((await again.call(safetyRoutes.mySanctions, { query: {} })).items).toMatchObject([
    { isInherited: true, message: null },
  ]);
  await again.call(safetyRoutes.appeal, { params: item, body: { text: '오해예요' } });
  await desk.decide(item, 'reverse');
  expect(await stateOf(again)).toBe('active');
});

test('someone who deletes the account before any report is still banned, with their new account and their text', async () => {
  const [scammer, victim] = [await chatter(server), await chatter(server)];
  const { roomId } = await scammer.say({ toUserId: victim.id }, '계좌는 1234예요');
  await close(scammer);
  const again = await server.member({ email: scammer.email });

  await report(victim, 'user', scammer, { reason: 'scam', roomId });
  const id = (await inboxOf(await signedInAgain(moderator)))[0].link.split('/').at(-1);
  await desk.decide({ id }, 'ban');
  expect(await stateOf(again)).toBe('banned');
  expect(texts((await victim.history(roomId)).items)).toEqual([]);
  expect(texts((await saved(victim, roomId)).items)).toEqual(['계좌는 1234예요']);
  expect(await warningsOf(victim)).toHaveLength(1);

  await close(again);
  await expect(server.member({ email: scammer.email })).rejects.toMatchObject({ code: 'email_taken' });
  await desk.decide({ id }, 'reverse');
  expect((await server.member({ email: scammer.email })).user.accountState).toBe('active');
});

test('a ban for another reason closes the room, and leaves nothing to save', async () => {
  const [spammer, reader] = [await chatter(server), await chatter(server)];
  const { roomId } = await spammer.say({ toUserId: reader.id }, '광고');
  await ban(spammer, { reason: 'inappropriate' });
  expect((await reader.rooms()).items).toMatchObject([{ peerBanned: true, savableUntil: null }]);
  await expect(saved(reader, roomId)).rejects.toMatchObject({ code: 'nothing_saved' });
});

test.each(['before', 'after'])(
  'the victim can save the conversation for 90 days if he erases it %s the ban',
  async (when) => {
    const [scammer, victim] = [await chatter(server), await chatter(server)];
    const photoUrl = await uploadPhoto(server, scammer);
    const { roomId } = await scammer.say({ toUserId: victim.id, photoUrl }, '계좌는 1234예요');
    await victim.say({ roomId }, '보냈어요');
    await victim.call(blockRoutes.block, { body: { userId: scammer.id } });
    await scammer.say({ roomId }, '닿지 않는 말');
    await report(victim, 'user', scammer, { reason: 'scam' });
    const item = await desk.caseOn('user', scammer);
    if (when === 'before') await close(scammer, true);
    await server.advance(0);
    await expect(saved(victim, roomId)).rejects.toMatchObject({ code: 'nothing_saved' });
    await desk.decide(item, 'ban');
    if (when === 'after') await close(scammer, true);
    const { nickname } = scammer.user;
    expect(await warningsOf(victim)).toMatchObject([{ text: expect.stringContaining(nickname) }]);

    await server.advance(89 * DAY);
    const reader = await signedInAgain(victim);
    const first = await saved(reader, roomId, { limit: 1 });
    expect(first).toMatchObject({ member: { nickname }, items: [{ text: '계좌는 1234예요', isOwn: false }] });
    expect((await fetch(server.url + first.items[0].photoUrls[0])).status).toBe(200);
    expect(await saved(reader, roomId, { cursor: first.nextCursor })).toMatchObject({
      items: [{ text: '보냈어요', isOwn: true }],
      nextCursor: null,
    });
    await expect(saved(await signedInAgain(moderator), roomId)).rejects.toMatchObject({ status: 404 });

    await server.advance(2 * DAY);
    await expect(saved(reader, roomId)).rejects.toMatchObject({ code: 'nothing_saved' });
    expect(await ctx.db.$count(keptMessages)).toBe(0);
    await expect(server.member({ nickname })).rejects.toMatchObject({ code: 'nickname_taken' });
    await expect(server.member({ email: scammer.email })).rejects.toMatchObject({ code: 'email_taken' });
  },
);

test("after 30 days only those who still hold a seat are warned, and a deleted account's hash stays only if a case waits", async () => {
  const [scammer, contact, innocent, accused] = await Promise.all([1, 2, 3, 4].map(() => chatter(server)));
  await scammer.say({ toUserId: contact.id }, '오래전 인사');
  const seated = await server.member();
  await joinMeetup(seated, await hostMeetup(scammer, { startLocal: '2027-10-01T19:00' }));
  const waiting = await desk.caseOn('user', accused);
  for (const member of [innocent, accused]) await close(member);
  const hashes = () =>
    Promise.all([innocent, accused].map(({ id }) => ctx.db.$count(formerIdentities, eq(formerIdentities.userId, id))));
  expect(await hashes()).toEqual([1, 1]);

  await server.advance(31 * DAY);
  await renewDesk();
  await ban(scammer);
  expect(await warningsOf(contact)).toEqual([]);
  expect(await warningsOf(seated)).toHaveLength(1);
  expect(await hashes()).toEqual([0, 1]);
  await desk.decide(waiting, 'dismiss');
  await server.advance(0);
  expect(await hashes()).toEqual([0, 0]);
});
