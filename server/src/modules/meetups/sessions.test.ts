import { attendanceRoutes } from '@hanin/contract/attendances';
import { meetupRoutes } from '@hanin/contract/meetups';
import { sessionRoutes } from '@hanin/contract/sessions';
import { DAY, HOUR } from '@hanin/contract/time';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { clubServer, isInChat, pageOf } from '../../testing/club';
import { answerSession, hostMeetup, joinMeetup, PLACE, scoresOf, sessionsOf } from '../../testing/meetups';
import { inboxOf, inboxTexts } from '../../testing/notifications';

const server = await clubServer();

async function weekly(host, fields = {}) {
  const group = await hostMeetup(host, { type: 'recurring', ...fields });
  return [group, await sessionsOf(host, group)];
}
const goingOf = async (member, group, weeks = 3) =>
  (await sessionsOf(member, group)).slice(0, weeks).map(({ viewer }) => viewer.going);
const edit = (host, params, body) => host.call(sessionRoutes.update, { params, body });
const told = (text) => expect.arrayContaining([expect.stringContaining(text)]);

test('twelve weeks exist ahead, and one is added as a week passes, held or cancelled', async () => {
  const [host] = await server.people(1);
  const [group, weeks] = await weekly(host);
  await host.call(meetupRoutes.cancelSession, { params: weeks[1], body: {} });
  for (const week of [0, 1, 2]) {
    const coming = await sessionsOf(host, group);
    expect([coming.length, coming[0].id]).toEqual([12, weeks[week].id]);
    await server.advance(7 * DAY);
  }
});

test('in an optIn group joining is no answer, and the host reminds the silent once', async () => {
  const [host, keen, busy, silent] = await server.people(4);
  const [group, [first]] = await weekly(host, { rsvp: 'optIn' });
  for (const member of [keen, busy, silent]) await joinMeetup(member, group);
  await answerSession(keen, first, true);
  await answerSession(busy, first, false);
  expect(await goingOf(keen, group)).toEqual([true, false, false]);
  const { items } = await host.call(sessionRoutes.attendees, { params: first });
  expect(Object.fromEntries(items.map(({ member, answer }) => [member.id, answer]))).toEqual({
    [host.id]: 'going',
    [keen.id]: 'going',
    [busy.id]: 'notGoing',
    [silent.id]: 'none',
  });

  expect(await host.call(sessionRoutes.remind, { params: first })).toEqual({ count: 1 });
  await expect(host.call(sessionRoutes.remind, { params: first })).rejects.toMatchObject({ code: 'already_reminded' });
  expect(await inboxOf(silent)).toMatchObject([{ link: `/meetups/${group.id}?session=${first.id}` }]);
  expect(await inboxOf(busy)).toEqual([]);
  // A one-off meetup in the same week needs no answer.
  await joinMeetup(silent, await hostMeetup(host));
  expect((await silent.call(sessionRoutes.toAnswer)).items).toMatchObject([{ id: first.id }]);
});

test('a guest takes a skipped seat in a full group, sees only that place, and leaves the chat a day later', async () => {
  const [host, member, guest] = await server.people(3);
  const [group, weeks] = await weekly(host, { capacity: 2 });
  await joinMeetup(member, group);
  await expect(joinMeetup(guest, group, { sessionId: weeks[1].id })).rejects.toMatchObject({ code: 'meetup_full' });
  await edit(host, weeks[1], { placeName: '둘째 주 등산로', lat: 52.4, lng: 13.2, note: '등산화 필수' });
  await answerSession(member, weeks[1], false);
  await joinMeetup(guest, group, { sessionId: weeks[1].id });
  await expect(answerSession(member, weeks[1], true)).rejects.toMatchObject({ code: 'meetup_full' });

  const seen = JSON.stringify([await pageOf(guest, group), await sessionsOf(guest, group)]);
  for (const text of ['둘째 주 등산로', '등산화 필수']) expect(seen).toContain(text);
  for (const secret of Object.values(PLACE)) expect(seen).not.toContain(String(secret));
  await expect(guest.call(sessionRoutes.attendees, { params: weeks[0] })).rejects.toMatchObject({ status: 403 });

  await server.advance(7 * DAY);
  await server.advance(4 * DAY + 9 * HOUR);
  expect([await isInChat(guest, group), await scoresOf(guest)]).toEqual([true, [10, 0]]);
  expect(await inboxTexts(guest)).toEqual(told('회원으로 계속'));
  await server.advance(2 * HOUR);
  expect(await isInChat(guest, group)).toBe(false);
  expect(await pageOf(guest, group)).toMatchObject({ place: null, viewer: { wasGuest: true, attendance: null } });
});

test('a new member is not going to a week that guests have filled, and a guest who joins keeps their seat', async () => {
  const [host, guest, newcomer] = await server.people(3);
  const [group, weeks] = await weekly(host, { capacity: 2 });
  await joinMeetup(guest, group, { sessionId: weeks[1].id });
  const seat = await joinMeetup(newcomer, group);
  expect(await goingOf(newcomer, group)).toEqual([true, false, true]);
  expect(await inboxTexts(newcomer)).toEqual(told('1월 16일 19:00 회차는 자리가 다 차서'));

  await joinMeetup(guest, group, { waitlist: true });
  expect(await goingOf(guest, group)).toEqual([false, true, false]);
  await newcomer.call(attendanceRoutes.leave, { params: seat });
  expect([await goingOf(guest, group), (await pageOf(guest, group)).viewer.role]).toEqual([
    [true, true, true],
    'member',
  ]);

  await host.call(meetupRoutes.update, { params: group, body: { allowGuests: false, capacity: 5 } });
  await expect(joinMeetup(newcomer, group, { sessionId: weeks[0].id })).rejects.toMatchObject({ code: 'no_guests' });
});

test('a move to another day keeps seats, clears skips while seats remain, and tells applicants', async () => {
  const [host, early, late, planner, guest, other, waiting] = await server.people(7);
  const [group, weeks] = await weekly(host);
  for (const member of [early, late]) {
    await server.advance(1);
    await joinMeetup(member, group);
    await answerSession(member, weeks[0], false);
  }
  await joinMeetup(planner, group, { fromSessionId: weeks[2].id });
  await joinMeetup(waiting, group, { waitlist: true });
  for (const each of [guest, other]) await joinMeetup(each, group, { sessionId: weeks[0].id });

  await host.call(meetupRoutes.update, { params: group, body: { startLocal: '2027-01-10T10:00' } });
  expect(await Promise.all([early, late, planner, guest].map((each) => goingOf(each, group)))).toEqual([
    [true, true, true],
    [false, true, true],
    [false, false, true],
    [true, false, false],
  ]);
  for (const each of [late, guest, waiting]) expect(await inboxTexts(each)).toEqual(told('1월 10일 10:00'));
});

test('editing the group leaves alone the weeks that were edited or cancelled singly', async () => {
  const [host, member] = await server.people(2);
  const [group, weeks] = await weekly(host);
  await joinMeetup(member, group);
  const { version } = await edit(host, weeks[1], { placeName: '다른 산', version: 1 });
  await expect(edit(host, weeks[1], { note: '늦은 수정', version: version - 1 })).rejects.toMatchObject({
    code: 'edit_conflict',
  });
  await expect(edit(host, weeks[1], { startLocal: '2027-01-09T19:30' })).rejects.toMatchObject({
    code: 'session_overlaps',
  });
  await host.call(meetupRoutes.cancelSession, { params: weeks[2], body: { reason: '비 예보' } });
  expect(await inboxTexts(member)).toEqual(told('비 예보'));

  await host.call(meetupRoutes.update, {
    params: group,
    body: { startLocal: '2027-01-09T08:00', placeName: '새 집결지' },
  });
  expect((await sessionsOf(member, group)).slice(0, 4)).toMatchObject([
    { startAt: '2027-01-09T07:00:00.000Z', place: { name: '새 집결지' } },
    { startAt: weeks[1].startAt, place: { name: '다른 산' } },
    { id: weeks[2].id, state: 'cancelled', cancelReason: '비 예보', viewer: { going: false } },
    { startAt: '2027-01-30T07:00:00.000Z', state: 'scheduled' },
  ]);
  await host.call(sessionRoutes.restore, { params: weeks[2] });
  expect((await sessionsOf(member, group))[2]).toMatchObject({ state: 'scheduled', viewer: { going: true } });
});

test('postponing the group puts no session on a cancelled day', async () => {
  const [host] = await server.people(1);
  const [group, weeks] = await weekly(host);
  await host.call(meetupRoutes.cancelSession, { params: weeks[2], body: {} });
  await host.call(meetupRoutes.update, { params: group, body: { startLocal: '2027-01-16T19:00' } });
  const days = (await sessionsOf(host, group)).map(({ startAt, state }) => `${startAt.slice(5, 10)} ${state}`);
  expect(days.slice(0, 3)).toEqual(['01-16 scheduled', '01-23 cancelled', '01-30 scheduled']);
  expect(new Set(days).size).toBe(12);
});

test('a card stands for the session of the day asked for, and a far day says when booking opens', async () => {
  const [host, traveller] = await server.people(2);
  const [, weeks] = await weekly(host, { category: 'food' });
  const cards = async (query) => (await traveller.call(meetupRoutes.list, { query })).items;
  await host.call(meetupRoutes.cancelSession, { params: weeks[1], body: {} });
  expect(await cards({ q: '맛집' })).toMatchObject([{ sessionId: weeks[0].id }]);
  expect(await cards({ date: '2027-01-16' })).toEqual([]);
  expect(await cards({ date: '2027-03-27' })).toMatchObject([
    { sessionId: weeks[11].id, state: 'open', bookingOpensAt: null },
  ]);
  expect(await cards({ date: '2027-04-03' })).toMatchObject([
    { sessionId: null, state: 'open', startAt: '2027-04-03T17:00:00.000Z', bookingOpensAt: '2027-01-09T19:00:00.000Z' },
  ]);
});

test('the calendar file holds the weeks that one is going to, and an independent parser reads it back', async () => {
  const [host, member] = await server.people(2);
  const title = `러닝; 그리고, 커피 ${'한'.repeat(40)}🏃`;
  const [group, weeks] = await weekly(host, { title, rsvp: 'optIn' });
  await joinMeetup(member, group);
  for (const week of [weeks[0], weeks[3]]) await answerSession(member, week, true);
  async function read() {
    const { ics } = await member.call(sessionRoutes.calendar, { params: group });
    expect(ics.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || line.includes('\n'))).toEqual([]);
    expect(ics).not.toContain('TZID');
    return new ICAL.Component(ICAL.parse(ics)).getAllSubcomponents('vevent').map((each) => new ICAL.Event(each));
  }
  const before = await read();
  expect(before.map((event) => [event.summary, event.location, event.startDate.toJSDate().toISOString()])).toEqual(
    [weeks[0], weeks[3]].map(({ startAt }) => [title, PLACE.placeName, startAt]),
  );
  await edit(host, weeks[0], { startLocal: '2027-01-10T11:00', note: '첫 줄\nEND:VEVENT' });
  const after = await read();
  expect(after.map(({ uid }) => uid)).toEqual(before.map(({ uid }) => uid));
  expect(after[0].sequence).toBeGreaterThan(before[0].sequence);
});
