import { attendanceRoutes } from '@hanin/contract/attendances';
import { blockRoutes } from '@hanin/contract/blocks';
import { meetupRoutes } from '@hanin/contract/meetups';
import { expect, test } from 'vitest';
import { handOver, hostMeetup, joinMeetup } from '../../testing/meetups';
import { inboxTexts } from '../../testing/notifications';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();

const block = (blocker, { id }) => blocker.call(blockRoutes.block, { body: { userId: id } });
const stateIn = async (params, member) => (await member.call(meetupRoutes.detail, { params })).viewer.attendance;

/** Three seats, of which one is free and promised to `first`, with `second` behind. */
async function meetupWithLine() {
  const [host, seated, leaver, first, second] = await Promise.all([1, 2, 3, 4, 5].map(() => server.member()));
  const meetup = await hostMeetup(host, { capacity: 3, autoAccept: false });
  const seats = [await joinMeetup(seated, meetup), await joinMeetup(leaver, meetup)];
  for (const params of seats) await host.call(attendanceRoutes.approve, { params });
  for (const { call } of [first, second])
    await call(attendanceRoutes.join, { body: { meetupId: meetup.id, waitlist: true } });
  await leaver.call(attendanceRoutes.leave, { params: seats[1] });
  expect([await stateIn(meetup, first), await stateIn(meetup, second)]).toEqual(['pending', 'waitlisted']);
  return { meetup, host, seated, first, second };
}

test.each([
  ['host', 'first'],
  ['first', 'host'],
])('when %s blocks %s, the request ends unannounced and the line moves up', async (blocker, blocked) => {
  const cast = await meetupWithLine();
  const told = await inboxTexts(cast.first);
  await block(cast[blocker], cast[blocked]);
  expect(await stateIn(cast.meetup, cast.second)).toBe('pending');
  expect(await inboxTexts(cast.first)).toEqual(told);

  await cast[blocker].call(blockRoutes.unblock, { params: { userId: cast[blocked].id } });
  expect(await stateIn(cast.meetup, cast.first)).toBe('left');
});

test('a block takes no seat away', async () => {
  const { meetup, host, seated, first } = await meetupWithLine();
  await block(host, seated);
  expect([await stateIn(meetup, seated), await stateIn(meetup, first)]).toEqual(['approved', 'pending']);
});

test('a handover ends the requests that the new host could not see', async () => {
  const { meetup, host, seated, first, second } = await meetupWithLine();
  await block(seated, first);
  await handOver(host, meetup, seated);
  expect(await stateIn(meetup, second)).toBe('pending');
});
