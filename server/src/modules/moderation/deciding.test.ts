import { blockRoutes } from '@hanin/contract/blocks';
import { CASE_ACTIONS, isInForce } from '@hanin/contract/case-rules';
import { listingRoutes } from '@hanin/contract/listings';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { moderationRoutes } from '@hanin/contract/moderation';
import { safetyRoutes } from '@hanin/contract/safety';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decideCase, listWaitingCases, showCase } from '../../commands/cases';
import { chatter } from '../../testing/chat';
import { postListing } from '../../testing/community';
import { hostMeetup } from '../../testing/meetups';
import { deskOf, report } from '../../testing/moderation';
import { inboxOf, inboxTexts } from '../../testing/notifications';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();
const moderator = await server.member({ role: 'moderator' });
const { caseOn, decide, read } = deskOf(moderator);
const trio = await Promise.all([1, 2, 3].map(() => server.member()));
const [reader] = trio;

const succeeds = (call) =>
  call.then(
    () => true,
    (error) => (expect(error.status).toBeOneOf([404, 409]), false),
  );
const isShown = (listing) => succeeds(reader.call(listingRoutes.detail, { params: listing }));
const stateOf = async (member) => (await member.call(memberRoutes.me)).accountState;
const sanctionsOf = async (member) => (await member.call(safetyRoutes.mySanctions, { query: {} })).items;
const appeal = (member, { id }) => member.call(safetyRoutes.appeal, { params: { id }, body: { text: '오해예요' } });

test('a moderator opens and decides what they meet, but nothing that they could not report', async () => {
  const author = await chatter(server);
  const listing = await postListing(author);
  const item = await caseOn('listing', listing);
  for (const member of trio.slice(1)) await report(member, 'listing', listing);
  expect(await isShown(listing)).toBe(true);
  expect((await decide(item, 'hide')).log).toMatchObject([{ wasReporter: true, byOperator: false }]);
  expect((await caseOn('listing', listing)).id).toBe(item.id);
  expect((await moderator.call(safetyRoutes.myReports, { query: {} })).items).toEqual([]);

  await expect(caseOn('message', await author.say({ toUserId: reader.id }, '둘만의 말'))).rejects.toMatchObject({
    status: 404,
  });
  await expect(caseOn('user', moderator)).rejects.toMatchObject({ code: 'own_content' });
});

test('a decision is raised and lowered in one step, each with its message, log entry and appeal', async () => {
  const author = await server.member();
  const listing = await postListing(author);
  const item = await decide(await caseOn('listing', listing), 'hide', { message: '선입금은 {title} 안 돼요' });
  expect((await inboxOf(author))[0]).toMatchObject({
    text: expect.stringMatching(new RegExp(`${listing.title}.*선입금은 \\{title\\} 안 돼요`)),
    link: `/listings/${listing.id}`,
  });
  await appeal(author, item);
  expect((await inboxTexts(moderator))[0]).toContain('이의 신청');
  await decide(item, 'uphold');

  await decide(item, 'ban');
  await expect(decide(item, 'hide', { version: item.version })).rejects.toMatchObject({ code: 'case_decided' });
  await appeal(author, item);
  const { log } = await decide(item, 'suspend', { message: '이번만이에요' });
  expect(log.map(({ action }) => action)).toEqual(['hide', 'uphold', 'ban', 'suspend']);
  expect(await stateOf(author)).toBe('suspended');
  expect(await sanctionsOf(author)).toMatchObject([
    {
      action: 'suspend',
      state: 'standing',
      message: '이번만이에요',
      title: listing.title,
      link: `/listings/${listing.id}`,
    },
  ]);
});

test('a decision does not point the sender at the message, and so at its reporter, unless they can see it hidden', async () => {
  const sender = await chatter(server);
  const message = await sender.say({ toUserId: reader.id }, '가만 안 둬');
  await report(reader, 'message', message);
  const [item] = (await moderator.call(moderationRoutes.queue, { query: { targetType: 'message' } })).items;
  const traces = new RegExp(`가만 안 둬|${message.roomId}`);
  await decide(item, 'suspend', { hideItem: false });
  expect(JSON.stringify([await inboxOf(sender), await sanctionsOf(sender)])).not.toMatch(traces);
  await decide(item, 'ban');
  expect(JSON.stringify(await sanctionsOf(sender))).not.toMatch(traces);
  await decide(item, 'hide');
  expect(await sanctionsOf(sender)).toMatchObject([{ title: '가만 안 둬', link: `/rooms/${message.roomId}` }]);
});

test('after any run of reports, decisions and appeals, the item and the account follow the case', async () => {
  const steps = fc.array(fc.constantFrom(...CASE_ACTIONS, 'appeal', 'report'), { minLength: 8, maxLength: 12 });
  await fc.assert(
    fc.asyncProperty(steps, async (chosen) => {
      const author = await server.member();
      const listing = await postListing(author);
      let item = await caseOn('listing', listing);
      let decisions = 0;
      for (const [index, step] of chosen.entries()) {
        if (step === 'report') await report(reader, 'listing', listing, { detail: String(index) });
        else if (step === 'appeal') await succeeds(appeal(author, item));
        else if (await succeeds(decide(item, step))) decisions += 1;
        item = await read(item);
        const sanction = isInForce(item) ? item.action : null;
        expect([await isShown(listing), await stateOf(author), item.log.length]).toEqual([
          sanction === null,
          { ban: 'banned', suspend: 'suspended' }[sanction] ?? 'active',
          decisions,
        ]);
      }
    }),
    { seed: 16, numRuns: 4, endOnFailure: true },
  );
});

test("suspending a host hides their meetup only by the moderator's choice, and the notice says which", async () => {
  const host = await server.member();
  const meetup = await hostMeetup(host);
  const isListed = () => succeeds(reader.call(meetupRoutes.detail, { params: meetup }));
  const item = await decide(await caseOn('meetup', meetup), 'suspend');
  expect([await isListed(), (await inboxTexts(host))[0]]).toEqual([true, expect.stringContaining('숨기지 않아요')]);
  const [{ suspendedUntil }] = await sanctionsOf(host);

  await decide(item, 'suspend', { hideItem: true });
  expect(await isListed()).toBe(false);
  expect(await inboxTexts(host)).toContainEqual(expect.stringContaining('정지가 끝나도'));
  expect(await sanctionsOf(host)).toMatchObject([{ suspendedUntil, hidesItem: true }]);
});

test('an auto-hidden item that is rewritten shows its new text, and is not cleared unseen', async () => {
  const author = await server.member();
  const listing = await postListing(author);
  for (const member of trio) await report(member, 'listing', listing);
  expect(await inboxOf(author)).toMatchObject([
    { text: expect.stringContaining(listing.title), link: `/listings/${listing.id}` },
  ]);
  const item = await caseOn('listing', listing);
  expect(item.current.isChanged).toBe(false);

  await author.call(listingRoutes.update, { params: listing, body: { body: '이 계좌로 먼저 보내세요' } });
  await expect(decide(item, 'dismiss', { fingerprint: item.current.fingerprint })).rejects.toMatchObject({
    code: 'item_changed',
  });
  const { current } = await read(item);
  expect(current).toMatchObject({ isChanged: true, text: expect.stringContaining('이 계좌로') });
  await decide(item, 'dismiss', { fingerprint: current.fingerprint });
  expect(await isShown(listing)).toBe(true);
});

test('hiding a profile replaces its nickname until it is changed, and a reversal gives it back', async () => {
  const member = await server.member({ nickname: '불쾌한이름' });
  const shown = async () => (await reader.call(memberRoutes.profile, { params: member })).nickname;
  const rename = (nickname) => member.call(memberRoutes.update, { body: { nickname } });
  const item = await decide(await caseOn('user', member), 'hide');
  expect(await shown()).toMatch(/^회원-/);
  await expect(rename('불쾌한 이름')).rejects.toMatchObject({ code: 'nickname_taken' });
  await decide(item, 'reverse');
  expect(await shown()).toBe('불쾌한이름');

  await decide(item, 'hide');
  await rename('고운이름');
  await decide(item, 'reverse');
  expect(await shown()).toBe('고운이름');
  await decide(item, 'hide', { replaceNickname: false });
  expect(await shown()).toBe('고운이름');
});

test("a member's record is found by a present or recent nickname, even if they blocked the moderator", async () => {
  const member = await server.member({ nickname: 'Berlin 환전왕' });
  const [listing, meetup] = [await postListing(member), await hostMeetup(member)];
  await member.call(memberRoutes.update, { body: { nickname: '평범한 이웃' } });
  await member.call(blockRoutes.block, { body: { userId: moderator.id } });
  await trio[1].call(blockRoutes.block, { body: { userId: member.id } });
  await report(reader, 'listing', listing);

  for (const q of ['berlin환전', '한 이웃'])
    expect((await moderator.call(moderationRoutes.findMembers, { query: { q } })).items).toMatchObject([
      { id: member.id },
    ]);
  expect(await moderator.call(moderationRoutes.member, { params: member })).toMatchObject({
    blockedBy: 1,
    formerNicknames: ['Berlin 환전왕'],
    cases: [{ title: listing.title }],
    content: [{ id: meetup.id }, { id: listing.id }],
  });
  await expect(moderator.call(moderationRoutes.member, { params: moderator })).rejects.toMatchObject({ status: 404 });
});

test("one decision closes a member's other cases, and one reversal undoes it", async () => {
  const author = await server.member();
  const listings = [await postListing(author), await postListing(author), await postListing(author)];
  for (const listing of listings) await report(reader, 'listing', listing);
  const [lead, other] = [await caseOn('listing', listings[0]), await caseOn('listing', listings[1])];
  expect(lead.otherOpenCases).toBe(2);

  await decide(lead, 'suspend', { closeOthers: true });
  expect(await read(other)).toMatchObject({
    state: 'actioned',
    closedWithId: lead.id,
    otherOpenCases: 0,
    log: { length: 1 },
  });
  expect(await Promise.all(listings.map(isShown))).toEqual([false, false, false]);
  expect(await sanctionsOf(author)).toHaveLength(1);

  await decide(lead, 'reverse');
  expect([await stateOf(author), (await read(other)).state]).toEqual(['active', 'open']);
  expect(await Promise.all(listings.map(isShown))).toEqual([true, true, true]);
});

test('the operator reads and decides a case about the moderator, who hears nothing of it before', async () => {
  const before = await inboxOf(moderator);
  await report(reader, 'user', moderator, { reason: 'harassment', detail: '권한으로\u009b2J 위협했어요' });
  expect(await inboxOf(moderator)).toEqual(before);

  const listed = (await listWaitingCases(server.ctx, {})).split('\n');
  expect(listed).toEqual([expect.stringContaining(moderator.user.nickname)]);
  const [id] = listed[0].split(' ');
  await expect(read({ id })).rejects.toMatchObject({ status: 404 });
  expect(await showCase(server.ctx, id)).toContain('권한으로 2J 위협했어요');
  await expect(decideCase(server.ctx, id, { action: 'uphold' })).rejects.toThrow('The case is open');
  await expect(showCase(server.ctx, 'nonsense')).rejects.toThrow('There is no case');

  await decideCase(server.ctx, id, { action: 'suspend' });
  expect(await stateOf(moderator)).toBe('suspended');
  expect(await showCase(server.ctx, id)).toContain('suspend by the operator');
});
