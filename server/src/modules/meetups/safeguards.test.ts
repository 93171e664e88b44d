import { chatRoutes } from '@hanin/contract/chat';
import { hostingRoutes } from '@hanin/contract/hosting';
import { inviteRoutes } from '@hanin/contract/invites';
import { meetupRoutes } from '@hanin/contract/meetups';
import { sessionRoutes } from '@hanin/contract/sessions';
import { MINUTE } from '@hanin/contract/time';
import { trustRoutes } from '@hanin/contract/trust';
import { expect, test } from 'vitest';
import { clubServer, isInChat, pageOf } from '../../testing/club';
import { hostMeetup, joinMeetup, scoresOf, sessionsOf } from '../../testing/meetups';
import { deskOf, report } from '../../testing/moderation';
import { inboxTexts } from '../../testing/notifications';

const server = await clubServer();

test('the reason for a cancellation reaches members, and not those who wait', async () => {
  const [host, member, waiting] = await server.people(3);
  const group = await hostMeetup(host, { type: 'recurring', capacity: 2 });
  await joinMeetup(member, group);
  await joinMeetup(waiting, group, { waitlist: true });
  await host.call(meetupRoutes.cancelSession, { params: group.sessions[0], body: { reason: '북문이 공사 중이에요' } });
  expect((await inboxTexts(member))[0]).toContain('북문');
  expect(await inboxTexts(waiting)).toEqual([expect.not.stringContaining('북문')]);
});

test("a moderator's hiding takes the notices out of the chat, and the host's words out of later news", async () => {
  const [host, member] = await server.people(2);
  const { caseOn, decide } = deskOf(await server.member({ role: 'moderator' }));
  const group = await hostMeetup(host, { type: 'recurring' });
  await joinMeetup(member, group);
  for (const text of ['선입금 부탁해요', '선입금은 오늘까지예요'])
    await host.call(meetupRoutes.pinNotice, { params: group, body: { text } });
  const seen = async () =>
    JSON.stringify([
      await member.call(chatRoutes.rooms, { query: {} }),
      await member.call(chatRoutes.messages, { params: { id: group.chatId }, query: {} }),
      await inboxTexts(member),
    ]);
  expect(await seen()).toContain('선입금 부탁해요');

  await decide(await caseOn('meetup', group), 'hide');
  expect(await seen()).not.toContain('선입금');
  await host.call(meetupRoutes.cancelSession, { params: group.sessions[0], body: { reason: '선입금이 없어서요' } });
  expect(await seen()).not.toContain('선입금');
});

test("a co-host's note is evidence against the co-host, and is never shown as the host's", async () => {
  const [host, cohost, member, stranger] = await server.people(4);
  const { caseOn } = deskOf(await server.member({ role: 'moderator' }));
  const group = await hostMeetup(host, { type: 'recurring' });
  for (const each of [cohost, member]) await joinMeetup(each, group);
  await host.call(hostingRoutes.addCohost, { params: { id: group.id, userId: cohost.id } });
  const [first, second] = await sessionsOf(host, group);
  await cohost.call(sessionRoutes.update, { params: first, body: { note: '저에게 먼저 보내세요' } });
  await host.call(sessionRoutes.update, { params: second, body: { note: '물을 챙기세요' } });
  expect((await sessionsOf(member, group))[0].noteBy).toBe(cohost.id);
  expect((await sessionsOf(stranger, group))[0].noteBy).toBeNull();
  const conversation = [{ senderId: cohost.id, text: '저에게 먼저 보내세요' }];

  for (const each of [member, stranger]) await report(each, 'user', cohost, { roomId: group.chatId });
  expect(await caseOn('user', cohost)).toMatchObject({
    author: { id: cohost.id },
    reports: [{ conversation }, { conversation: [] }],
  });

  await report(member, 'meetup', group);
  const [filed] = (await caseOn('meetup', group)).reports;
  expect(filed).toMatchObject({ snapshot: expect.stringContaining('물을 챙기세요'), conversation });
  expect(filed.snapshot).not.toContain('보내세요');
});

test('approve-all goes on past a request that has no seat, and leaves that one as it was', async () => {
  const [host, first, second, later] = await server.people(4);
  const group = await hostMeetup(host, { type: 'recurring', capacity: 2, autoAccept: false });
  const [thisWeek, nextWeek] = await sessionsOf(host, group);
  for (const guest of [first, second]) await joinMeetup(guest, group, { sessionId: thisWeek.id });
  await joinMeetup(later, group, { sessionId: nextWeek.id });
  const approveAllAs = (member) => member.call(hostingRoutes.approveAll, { params: group, body: {} });
  await expect(approveAllAs(first)).rejects.toMatchObject({ code: 'host_only' });

  expect(await approveAllAs(host)).toEqual({ approved: 2, notApproved: 1 });
  expect(await Promise.all([first, second, later].map((each) => isInChat(each, group)))).toEqual([true, false, true]);
  expect(await pageOf(second, group)).toMatchObject({ place: null, viewer: { attendance: 'pending' } });
  expect((await sessionsOf(host, group)).slice(0, 2)).toMatchObject([{ goingCount: 2 }, { goingCount: 2 }]);
});

test('cancelling overlapping meetups just after each starts does not make all their ratings count', async () => {
  const [host, friend] = await server.people(2);
  const meetups = [];
  for (const minute of ['00', '02', '04']) {
    meetups.push(await hostMeetup(host, { startLocal: `2027-01-06T11:${minute}` }));
    await joinMeetup(friend, meetups.at(-1));
  }
  await server.advance(59 * MINUTE);
  for (const meetup of meetups) {
    await server.advance(2 * MINUTE);
    await host.call(meetupRoutes.cancel, { params: meetup });
    await friend.call(trustRoutes.rate, { body: { sessionId: meetup.sessions[0].id, stars: 5 } });
  }
  expect(await scoresOf(host)).toEqual([0, 10]);
});

test('an invitation that approves also lets in someone who had already asked, while there is a seat', async () => {
  const [host, first, second] = await server.people(3);
  const meetup = await hostMeetup(host, { capacity: 2, autoAccept: false });
  const tokenFor = async (approves) => ({
    inviteToken: (await host.call(inviteRoutes.create, { params: meetup, body: { approves } })).token,
  });
  const [plain, approving] = [await tokenFor(false), await tokenFor(true)];
  const { id } = await joinMeetup(first, meetup, { note: '처음이에요' });
  await joinMeetup(second, meetup);
  expect(await joinMeetup(first, meetup, plain)).toMatchObject({ state: 'pending' });
  expect(await joinMeetup(first, meetup, approving)).toMatchObject({ id, state: 'approved', note: '처음이에요' });
  expect(await isInChat(first, meetup)).toBe(true);
  expect(await joinMeetup(second, meetup, approving)).toMatchObject({ state: 'pending' });
});
