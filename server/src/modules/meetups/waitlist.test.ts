import { accountRoutes } from '@hanin/contract/account';
import { attendanceRoutes } from '@hanin/contract/attendances';
import { meetupRoutes } from '@hanin/contract/meetups';
import { DAY } from '@hanin/contract/time';
import { expect, test } from 'vitest';
import { banMember } from '../../testing/accounts';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { inboxTexts } from '../../testing/notifications';
import { serverForFile } from '../../testing/suite';
import { TEST_PASSWORD } from '../../testing/test-server';
import { blocks } from '../members/tables';

const server = await serverForFile();
const { ctx } = server;

const closeAccount = (member) => member.call(accountRoutes.close, { body: { password: TEST_PASSWORD } });

async function fullMeetup(fields = {}) {
  const [host, seated, first, second] = await Promise.all([1, 2, 3, 4].map(() => server.member()));
  const meetup = await hostMeetup(host, { capacity: 2, ...fields });
  const seat = { params: { id: (await joinMeetup(seated, meetup)).id } };
  await host.call(attendanceRoutes.approve, seat);
  for (const member of [first, second])
    await member.call(attendanceRoutes.join, { body: { meetupId: meetup.id, waitlist: true } });
  return {
    host,
    seated,
    first,
    second,
    meetup,
    seat,
    view: (member) => member.call(meetupRoutes.detail, { params: { id: meetup.id } }),
  };
}

test.each([
  ['a leave', ({ seated, seat }) => seated.call(attendanceRoutes.leave, seat)],
  ['a removal', ({ host, seat }) => host.call(attendanceRoutes.remove, seat)],
  [
    'more capacity',
    ({ host, meetup }) => host.call(meetupRoutes.update, { params: { id: meetup.id }, body: { capacity: 3 } }),
  ],
  ['a deleted account', ({ seated }) => closeAccount(seated)],
  ['a ban', ({ seated }) => banMember(server, seated)],
])('a seat freed by %s moves the first in line up once', async (_name, free) => {
  const scene = await fullMeetup();
  expect(await scene.view(scene.second)).toMatchObject({ place: null, chatId: null, viewer: { waitlistPosition: 2 } });
  await free(scene);
  expect((await scene.view(scene.first)).viewer.attendance).toBe('approved');
  expect((await scene.view(scene.second)).viewer.waitlistPosition).toBe(1);
  expect(await inboxTexts(scene.first)).toEqual([expect.stringContaining('자리가 나서')]);
});

test('the waitlist never bypasses approval, and a decline moves the next up', async () => {
  const { host, seated, first, second, meetup, seat, view } = await fullMeetup({ autoAccept: false });
  await seated.call(attendanceRoutes.leave, seat);
  await host.call(meetupRoutes.update, { params: { id: meetup.id }, body: { description: '고침' } });
  const promoted = await view(first);
  expect(promoted).toMatchObject({ place: null, chatId: null, viewer: { attendance: 'pending' } });
  expect((await view(second)).viewer.attendance).toBe('waitlisted');
  await host.call(attendanceRoutes.decline, { params: { id: promoted.viewer.attendanceId } });
  expect((await view(second)).viewer.attendance).toBe('pending');
});

test("deleting a host's account cancels the meetup with notice", async () => {
  const { host, seated, first, view } = await fullMeetup();
  await closeAccount(host);
  expect(await view(seated)).toMatchObject({ state: 'cancelled', sessions: [{ state: 'cancelled' }] });
  expect(await inboxTexts(seated)).toContainEqual(expect.stringContaining('취소됐어요'));
  expect((await view(first)).viewer.attendance).toBe('closed');
});

test('someone outside the audience must ask, and "for me" leaves the meetup out', async () => {
  const regionId = 'fr-paris';
  const [resident, visitor] = [await server.member({ homeRegionId: regionId }), await server.member()];
  const meetup = await hostMeetup(await server.member(), { regionId, audiences: ['resident'] });
  expect([(await joinMeetup(resident, meetup)).state, (await joinMeetup(visitor, meetup)).state]).toEqual([
    'approved',
    'pending',
  ]);
  const count = async (member, forMe) =>
    (await member.call(meetupRoutes.list, { query: { regionId, forMe } })).items.length;
  expect([await count(resident, true), await count(visitor, true), await count(visitor, false)]).toEqual([1, 0, 1]);
});

test('a blocked pair cannot join each other, and a blocker is warned of an attendee', async () => {
  const { host, seated, meetup, view } = await fullMeetup();
  const [shut, wary] = [await server.member(), await server.member()];
  const createdAt = ctx.clock.now();
  await ctx.db.insert(blocks).values([
    { blockerId: host.id, blockedId: shut.id, createdAt },
    { blockerId: wary.id, blockedId: seated.id, createdAt },
  ]);
  await expect(joinMeetup(shut, meetup)).rejects.toMatchObject({ status: 404 });
  expect(await view(wary)).toMatchObject({ attendees: [], viewer: { blockedAttendee: true } });
});

test('search finds two-syllable words in any form, and never the place', async () => {
  const [host, regionId] = [await server.member(), 'gb-london'];
  const { id } = await hostMeetup(host, { regionId, title: '주말 등산 후 맛집 탐방 100%' });
  await hostMeetup(host, { regionId });
  const find = async (q) =>
    (await host.call(meetupRoutes.list, { query: { regionId, q } })).items.map((item) => item.id);
  for (const q of ['등산', '등산'.normalize('NFD'), '맛집탐방', '탐방 주말', '산', '%'])
    expect(await find(q)).toEqual([id]);
  for (const q of ['마우어파크', '산등', '_']) expect(await find(q)).toEqual([]);
});

test('requests still open at the end are closed', async () => {
  const { first, view } = await fullMeetup();
  await server.advance(4 * DAY);
  expect(await view(first)).toMatchObject({ state: 'ended', viewer: { attendance: 'closed' } });
});
