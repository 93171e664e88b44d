import { attendanceRoutes } from '@hanin/contract/attendances';
import { hostingRoutes } from '@hanin/contract/hosting';
import { meetupRoutes } from '@hanin/contract/meetups';
import { memberRoutes } from '@hanin/contract/members';
import { sessionRoutes } from '@hanin/contract/sessions';
import { DAY, HOUR } from '@hanin/contract/time';
import { trustRoutes } from '@hanin/contract/trust';
import { expect, test } from 'vitest';
import { clubServer, pageOf } from '../../testing/club';
import { hostMeetup, joinMeetup, scoresOf, sessionsOf } from '../../testing/meetups';
import { startedSessions } from './record';

const server = await clubServer();

const rate = (member, { sessionId }, stars) => member.call(trustRoutes.rate, { body: { sessionId, stars } });
const mark = (host, { sessionId }, { id }, noShow = true) =>
  host.call(trustRoutes.markNoShow, { params: { id: sessionId, userId: id }, body: { noShow } });

test('the record is those going at the start and those who join in the first half', async () => {
  const [host, leaver, removed, prompt, tardy] = await server.people(5);
  const meetup = await hostMeetup(host, { capacity: 6 });
  const seats = [await joinMeetup(leaver, meetup), await joinMeetup(removed, meetup)];
  server.setTime('2027-01-09T18:20Z');
  await joinMeetup(prompt, meetup);
  await host.call(sessionRoutes.checkIn, {
    params: { id: meetup.sessionId, userId: prompt.id },
    body: { arrived: true },
  });
  server.setTime('2027-01-09T18:50Z');
  await joinMeetup(tardy, meetup);
  await leaver.call(attendanceRoutes.leave, { params: seats[0] });
  await host.call(attendanceRoutes.remove, { params: seats[1] });
  const onRecord = async () =>
    (await startedSessions(server.ctx, meetup.id))[0].people.map(({ userId }) => userId).sort();
  const expected = [host, leaver, removed, prompt].map(({ id }) => id).sort();
  expect(await onRecord()).toEqual(expected);

  await server.advance(HOUR);
  expect(await onRecord()).toEqual(expected);
  const { attendees } = await host.call(trustRoutes.session, { params: { id: meetup.sessionId } });
  expect(attendees.filter(({ arrived }) => arrived)).toMatchObject([{ member: { id: prompt.id } }]);
  await mark(host, meetup, leaver);
  await rate(removed, meetup, 1);
  await expect(rate(tardy, meetup, 5)).rejects.toMatchObject({ code: 'not_ratable' });
  expect(await Promise.all([host, leaver, removed, prompt, tardy].map(scoresOf))).toEqual([
    [0, 5],
    [-5, 0],
    [10, 0],
    [10, 0],
    [0, 0],
  ]);
});

test('a session under way can be lengthened by three hours in all', async () => {
  const [host] = await server.people(1);
  const group = await hostMeetup(host, { type: 'recurring' });
  server.setTime('2027-01-09T18:20Z');
  const lengthen = (durationMin) =>
    host.call(sessionRoutes.update, { params: { id: group.sessionId }, body: { durationMin } });
  await host.call(meetupRoutes.update, { params: group, body: { durationMin: 180 } });
  await lengthen(240);
  await expect(lengthen(241)).rejects.toMatchObject({ code: 'lengthened_too_much' });
});

test.each(['oneOff', 'recurring'])(
  'a %s session cancelled after its start gives no points, but can be rated',
  async (type) => {
    const [host, member] = await server.people(2);
    const meetup = await hostMeetup(host, { type });
    await joinMeetup(member, meetup);
    server.setTime('2027-01-09T18:20Z');
    await host.call(meetupRoutes.cancelSession, { params: { id: meetup.sessionId }, body: {} });
    await server.advance(HOUR);
    await expect(mark(host, meetup, member)).rejects.toMatchObject({ code: 'session_cancelled' });
    await rate(member, meetup, 3);
    expect([await scoresOf(host), await scoresOf(member)]).toEqual([
      [0, 0],
      [0, 0],
    ]);
    expect((await host.call(memberRoutes.me)).ratingCount).toBe(1);
  },
);

test('overlapping meetups count once, with their ratings, and one held alone not at all', async () => {
  const [host, friend] = await server.people(2);
  await hostMeetup(host, { startLocal: '2027-01-08T19:00' });
  const meetups = [];
  for (let minute = 0; minute < 6; minute += 1)
    meetups.push(await hostMeetup(host, { startLocal: `2027-01-09T19:0${minute}` }));
  for (const meetup of meetups) await joinMeetup(friend, meetup);
  await server.advance(4 * DAY);
  for (const meetup of meetups) await rate(friend, meetup, 5);
  expect(await host.call(memberRoutes.me)).toMatchObject({ hostingScore: 25, ratingCount: 1, badges: [] });
  expect(await scoresOf(friend)).toEqual([10, 0]);

  // Whichever of them is marked as missed, another counts as attended.
  for (const meetup of meetups) {
    await mark(host, meetup, friend);
    expect(await scoresOf(friend)).toEqual([5, 0]);
    await mark(host, meetup, friend, false);
    expect(await scoresOf(friend)).toEqual([10, 0]);
  }
});

test.each([
  ['no host opens the app', { hasCompany: true, hostVisits: false, pauses: true }],
  ['nobody else comes', { hasCompany: false, hostVisits: true, pauses: true }],
  ['it is in use', { hasCompany: true, hostVisits: true, pauses: false }],
])('four weeks in which %s', async (_name, { hasCompany, hostVisits, pauses }) => {
  const [host, member] = await server.people(2);
  const group = await hostMeetup(host, { type: 'recurring' });
  if (hasCompany) await joinMeetup(member, group);
  const isListed = async () => (await member.call(meetupRoutes.list, { query: {} })).items.length > 0;
  for (const days of [7, 7, 7, 6]) {
    if (hostVisits) await pageOf(host, group);
    await server.advance(days * DAY);
  }
  expect(await isListed()).toBe(true);
  await server.advance(2 * DAY);
  expect([await isListed(), (await pageOf(member, group)).paused]).toEqual([!pauses, pauses]);

  await server.advance(7 * DAY);
  expect(await scoresOf(member)).toEqual([hasCompany ? (pauses ? 40 : 50) : 0, 0]);
  await host.call(hostingRoutes.resume, { params: group });
  const coming = await sessionsOf(member, group);
  expect([await isListed(), coming.length, coming[0].startAt]).toEqual([true, 12, '2027-02-13T18:00:00.000Z']);
});

test('half a year of downtime counts as one session, and does not pause the group', async () => {
  const [host, member] = await server.people(2);
  const group = await hostMeetup(host, { type: 'recurring' });
  await joinMeetup(member, group);
  await server.advance(182 * DAY);
  expect([await scoresOf(member), (await pageOf(member, group)).paused]).toEqual([[10, 0], false]);
  expect((await sessionsOf(member, group)).map(({ viewer }) => viewer.going)).toEqual(Array(12).fill(true));
});
