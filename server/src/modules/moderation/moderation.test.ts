import { randomUUID } from 'node:crypto';
import { chatEvents } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { moderationRoutes } from '@hanin/contract/moderation';
import { SAFETY_LIMITS, safetyRoutes } from '@hanin/contract/safety';
import { DAY } from '@hanin/contract/time';
import { wordFilterRoutes } from '@hanin/contract/word-filter';
import { expect, test } from 'vitest';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { inboxTexts } from '../../testing/notifications';
import { uploadPhoto } from '../../testing/photos';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile({ environment: { SUPPORT_CONTACT: '<help@example.com>' } });
const several = (count, fields?) => Promise.all(Array.from({ length: count }, () => server.member(fields)));
const [moderator, colleague] = await several(2, { role: 'moderator' });
const trio = await several(3);

const report = (member, targetType, targetId, fields = {}) =>
  member.call(safetyRoutes.report, { body: { targetType, targetId, reason: 'spam', ...fields } });
const queue = async (query = {}, by = moderator) =>
  (await by.call(moderationRoutes.queue, { query: { limit: 100, ...query } })).items;
const caseOn = async (id) => (await queue()).find(({ targetId }) => targetId === id);
const decide = ({ id }, action, by = moderator, reason = 'spam') =>
  by.call(moderationRoutes.decide, { params: { id }, body: { action, reason } });
const canSee = (member, { id }) =>
  member.call(meetupRoutes.detail, { params: { id } }).then(
    () => true,
    () => false,
  );
const far = { startLocal: '2027-12-01T19:00' };

test('three reporters at once hide a meetup; a dismissal holds until it is edited', async () => {
  const [host, guest, stranger] = await several(3);
  const meetup = await hostMeetup(host, far);
  await joinMeetup(guest, meetup);
  await Promise.all([1, 2, 3].map(() => report(trio[0], 'meetup', meetup.id)));
  expect(await canSee(stranger, meetup)).toBe(true);

  const pileOn = () => Promise.all(trio.map((member) => report(member, 'meetup', meetup.id)));
  await pileOn();
  expect([await canSee(stranger, meetup), await canSee(guest, meetup)]).toEqual([false, true]);
  await expect(joinMeetup(stranger, meetup)).rejects.toMatchObject({ status: 404 });
  expect((await inboxTexts(host)).filter((text) => text.includes('검토하는 동안'))).toHaveLength(1);
  expect((await caseOn(meetup.id)).reports).toHaveLength(3);

  await decide(await caseOn(meetup.id), 'dismiss');
  await pileOn();
  expect(await canSee(stranger, meetup)).toBe(true);
  await decide(await caseOn(meetup.id), 'dismiss');
  await host.call(meetupRoutes.update, { params: { id: meetup.id }, body: { description: '바뀐 내용' } });
  await pileOn();
  expect(await canSee(stranger, meetup)).toBe(false);
});

test('a hidden profile loses its bio and cannot start chats, and is not suspended', async () => {
  const [member, other] = await several(2);
  await member.call(memberRoutes.update, { body: { bio: '광고 문구' } });
  for (const reporter of trio) await report(reporter, 'user', member.id);
  expect((await other.call(memberRoutes.profile, { params: { id: member.id } })).bio).toBeNull();
  expect(
    (await other.call(safetyRoutes.subject, { query: { targetType: 'user', targetId: member.id } })).excerpt,
  ).toBeNull();
  expect(
    await (await member.connect()).emit(chatEvents.send, { clientId: randomUUID(), toUserId: other.id, text: '안녕' }),
  ).toHaveProperty('error');
  expect((await member.call(memberRoutes.me)).accountState).toBe('active');
});

test('no one reports themselves or a message that they could not see', async () => {
  const [sender, recipient] = await several(2);
  const { message } = await (
    await sender.connect()
  ).emit(chatEvents.send, { clientId: randomUUID(), toUserId: recipient.id, text: '둘만의 말' });
  await expect(report(sender, 'message', message.id)).rejects.toMatchObject({ code: 'own_content' });
  await expect(report(trio[0], 'message', message.id)).rejects.toMatchObject({ status: 404 });
  await report(trio[0], 'user', sender.id, { roomId: message.roomId });
  expect(JSON.stringify(await caseOn(sender.id))).not.toContain('둘만의');
  await report(recipient, 'user', sender.id, { roomId: message.roomId });
  expect(JSON.stringify(await caseOn(sender.id))).toContain('둘만의');
});

test('one of two moderators decides, and neither their own case', async () => {
  const member = await server.member();
  await report(trio[0], 'user', member.id);
  const item = await caseOn(member.id);
  const results = await Promise.allSettled([decide(item, 'hide'), decide(item, 'dismiss', colleague)]);
  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  expect((await moderator.call(moderationRoutes.file, { params: { id: item.id } })).log).toHaveLength(1);

  await report(trio[0], 'user', moderator.id);
  expect(await caseOn(moderator.id)).toBeUndefined();
  const about = (await queue({}, colleague)).find(({ targetId }) => targetId === moderator.id);
  await expect(decide(about, 'dismiss')).rejects.toMatchObject({ code: 'own_case' });
});

test('the queue puts underage first, then harassment and scams, then the oldest', async () => {
  const members = await several(4);
  for (const [index, reason] of ['spam', 'other', 'scam', 'underage'].entries())
    await report(trio[1], 'user', members[index].id, { reason });
  const order = (await queue())
    .map(({ targetId }) => members.findIndex(({ id }) => id === targetId))
    .filter((index) => index >= 0);
  expect(order).toEqual([3, 2, 0, 1]);
});

test('a ban for a scam cancels meetups, warns contacts, cuts the socket and can be reversed on appeal', async () => {
  const [scammer, victim] = await several(2);
  const meetup = await hostMeetup(scammer, far);
  await joinMeetup(victim, meetup);
  const socket = await scammer.connect();
  await socket.emit(chatEvents.send, { clientId: randomUUID(), toUserId: victim.id, text: '환전해 드려요' });
  await report(trio[0], 'user', scammer.id);
  const item = await decide(await caseOn(scammer.id), 'ban', moderator, 'scam');

  await expect.poll(() => socket.raw.connected).toBe(false);
  await expect(scammer.connect()).rejects.toThrow('banned');
  expect((await victim.call(meetupRoutes.detail, { params: { id: meetup.id } })).state).toBe('cancelled');
  expect(await inboxTexts(victim)).toContainEqual(expect.stringContaining('사기로 이용 정지'));
  const sanctions = await scammer.call(safetyRoutes.mySanctions, { query: {} });
  expect(sanctions.items).toMatchObject([{ action: 'ban', reason: 'scam', state: 'standing' }]);
  expect(JSON.stringify(sanctions)).not.toContain(trio[0].id);

  const appeal = (member) => member.call(safetyRoutes.appeal, { params: { id: item.id }, body: { text: '오해예요' } });
  await expect(appeal(victim)).rejects.toMatchObject({ status: 404 });
  await appeal(scammer);
  await expect(appeal(scammer)).rejects.toMatchObject({ code: 'already_appealed' });
  await decide((await queue({ queue: 'appeals' }))[0], 'reverse');
  expect((await scammer.call(memberRoutes.me)).accountState).toBe('active');
});

test('the word filter names the word, spares innocent ones, and can be edited', async () => {
  const titled = (title) => hostMeetup(trio[0], { ...far, title });
  await expect(titled('아 시\u200b발 진짜')).rejects.toMatchObject({
    fields: { title: expect.stringContaining('시발') },
  });
  await titled('새 출발의 시발점, 3시 발표');
  await moderator.call(wordFilterRoutes.add, { body: { word: '다단계', kind: 'refused' } });
  await expect(titled('다단계 설명회')).rejects.toMatchObject({ code: 'filtered_word' });
  const { id } = (await moderator.call(wordFilterRoutes.list)).items.find(({ word }) => word === '다단계');
  await moderator.call(wordFilterRoutes.remove, { params: { id } });
  expect((await titled('다단계 설명회')).title).toBe('다단계 설명회');
});

test.each(['guidelines', 'terms', 'privacy', 'child-safety', 'support'])(
  'the %s page needs no sign-in and shows the contact',
  async (name) => {
    for (const lang of ['ko', 'en'])
      expect((await server.http.inject(`/policies/${name}?lang=${lang}`)).body).toMatch(
        new RegExp(`lang="${lang}"[^]*&lt;help@example`),
      );
  },
);

test('reports are limited by the day', async () => {
  const [host, zealot] = await several(2);
  const targets = await Promise.all(
    Array.from({ length: SAFETY_LIMITS.reportsPerDay + 1 }, () => hostMeetup(host, far)),
  );
  const results = await Promise.allSettled(targets.map(({ id }) => report(zealot, 'meetup', id)));
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'report_limit' } }]);
});

test('a suspension holds on an open socket and lifts by itself; evidence outlives edits for 90 days', async () => {
  const member = await server.member();
  const meetup = await hostMeetup(member, far);
  await member.call(memberRoutes.update, { body: { bio: '처음 소개', photoUrl: await uploadPhoto(server, member) } });
  const socket = await member.connect();
  const send = () => socket.emit(chatEvents.send, { clientId: randomUUID(), roomId: meetup.chatId, text: '안녕' });
  await send();
  await report(trio[2], 'user', member.id, { reason: 'underage' });
  await member.call(memberRoutes.update, { body: { bio: '고친 소개', photoUrl: null } });
  const item = await decide(await caseOn(member.id), 'suspend');
  expect(await send()).toMatchObject({ error: { code: 'suspended' } });
  expect((await trio[2].call(safetyRoutes.myReports, { query: {} })).items[0].state).toBe('actioned');

  await server.advance(0);
  expect(item.reports[0].snapshot).toContain('처음 소개');
  expect((await fetch(server.url + item.reports[0].photoUrls[0])).status).toBe(200);
  server.setTime(server.ctx.clock.now().getTime() + 7 * DAY);
  expect(await send()).toHaveProperty('message');

  await server.advance(84 * DAY);
  const newcomer = await server.member({ role: 'moderator' });
  expect((await newcomer.call(moderationRoutes.file, { params: { id: item.id } })).reports).toMatchObject([
    { snapshot: null, photoUrls: [] },
  ]);
});
