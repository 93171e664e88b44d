import { randomUUID } from 'node:crypto';
import { attendanceRoutes } from '@hanin/contract/attendances';
import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import { metresBetween } from '@hanin/contract/regions';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { hostMeetup, joinMeetup, PLACE } from '../../testing/meetups';
import { inboxTexts } from '../../testing/notifications';
import { serverForFile } from '../../testing/suite';
import { areaAround } from './area';

const server = await serverForFile({ now: '2027-01-20T09:00Z' });
const host = await server.member({ homeRegionId: 'kr-seoul' });
beforeEach(() => server.setTime('2027-01-06T09:00Z'));

const listed = async (query) => (await host.call(meetupRoutes.list, { query })).items.map(({ id }) => id);

test("a start is wall-clock time in the meetup's region, wherever the host is", async () => {
  expect(await hostMeetup(host, { startLocal: '2027-07-10T19:00' })).toMatchObject({
    startAt: '2027-07-10T17:00:00.000Z',
    timeZone: 'Europe/Berlin',
  });
});

test("the date filter means the region's day", async () => {
  const regionId = 'us-los-angeles';
  const { id } = await hostMeetup(host, { regionId, startLocal: '2027-02-05T19:00' });
  expect(await listed({ regionId, date: '2027-02-05' })).toEqual([id]);
  expect(await listed({ regionId, date: '2027-02-06' })).toEqual([]);
});

test('a same-day meetup is accepted until its start, and leaves the list at its end', async () => {
  const regionId = 'us-seattle';
  server.setTime('2027-01-06T23:00Z');
  const { id } = await hostMeetup(host, { regionId, startLocal: '2027-01-06T18:00' });
  await expect(hostMeetup(host, { regionId, startLocal: '2027-01-06T14:00' })).rejects.toMatchObject({
    code: 'start_in_past',
  });
  expect(await listed({ regionId })).toEqual([id]);
  server.setTime('2027-01-07T03:00Z');
  expect(await listed({ regionId })).toEqual([]);
  expect((await host.call(meetupRoutes.detail, { params: { id } })).state).toBe('ended');
});

test('pages cover a list once, also among equal start times', async () => {
  const regionId = 'fr-paris';
  const created = await Promise.all(Array.from({ length: 7 }, () => hostMeetup(host, { regionId })));
  const seen = [];
  let cursor;
  do {
    const page = await host.call(meetupRoutes.list, { query: { regionId, limit: 3, cursor } });
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(seen).toEqual(created.map(({ id }) => id).sort());
});

test('a page may be longer than usual', async () => {
  const regionId = 'gb-london';
  await Promise.all(Array.from({ length: 23 }, () => hostMeetup(host, { regionId })));
  for (const q of [undefined, '달려요']) {
    const page = await host.call(meetupRoutes.list, { query: { regionId, q, limit: 22 } });
    expect(page.items).toHaveLength(22);
    expect(await listed({ regionId, q, cursor: page.nextCursor })).toHaveLength(1);
  }
});

test('repeating a create gives the first meetup and one room', async () => {
  const member = await server.member();
  const id = randomUUID();
  const results = await Promise.all([
    hostMeetup(member, { id }),
    hostMeetup(member, { id }),
    hostMeetup(member, { id }),
  ]);
  expect(new Set(results.map(({ chatId }) => chatId)).size).toBe(1);
  expect((await member.call(chatRoutes.rooms, { query: {} })).items).toHaveLength(1);
  await expect(hostMeetup(host, { id })).rejects.toMatchObject({ code: 'id_taken' });
});

test('a join that fails at its last step stores nothing and tells no one', async () => {
  const [owner, first, second] = [await server.member(), await server.member(), await server.member()];
  const meetup = await hostMeetup(owner);
  const { id } = await joinMeetup(first, meetup);
  const socket = await owner.connect();
  const heard = [];
  socket.raw.onAny((name) => heard.push(name));
  await expect(second.call(attendanceRoutes.join, { body: { meetupId: meetup.id, id } })).rejects.toMatchObject({
    code: 'id_taken',
  });

  await socket.emit(chatEvents.exit, { roomId: meetup.chatId });
  expect(heard).toEqual([]);
  expect(await inboxTexts(owner)).toHaveLength(1);
  expect((await second.call(chatRoutes.rooms, { query: {} })).items).toEqual([]);
  expect((await owner.call(meetupRoutes.detail, { params: meetup })).spotsLeft).toBe(2);
  socket.raw.close();
});

test('no payload gives the place to a stranger, an applicant or a removed member', async () => {
  const meetup = await hostMeetup(host, { regionId: 'de-hamburg', autoAccept: false });
  const params = { id: meetup.id };
  const [stranger, applicant, removed] = [await server.member(), await server.member(), await server.member()];
  await joinMeetup(applicant, meetup);
  const seat = { params: { id: (await joinMeetup(removed, meetup)).id } };
  await host.call(attendanceRoutes.approve, seat);
  expect((await removed.call(meetupRoutes.detail, { params })).place).toEqual({
    name: PLACE.placeName,
    lat: PLACE.lat,
    lng: PLACE.lng,
  });
  await host.call(attendanceRoutes.remove, seat);

  for (const member of [stranger, applicant, removed]) {
    const socket = await member.connect();
    await host.call(meetupRoutes.update, { params, body: { placeName: `${PLACE.placeName} 앞` } });
    const seen = JSON.stringify([
      await member.call(meetupRoutes.detail, { params }),
      await member.call(meetupRoutes.list, { query: { regionId: 'de-hamburg' } }),
      await member.call(meetupRoutes.mine, { query: { role: 'pending' } }),
      await member.call(attendanceRoutes.list, { query: { meetupId: meetup.id } }),
      await member.call(chatRoutes.rooms, { query: {} }),
      socket.log,
    ]);
    for (const secret of [PLACE.placeName, PLACE.lat, PLACE.lng, meetup.chatId])
      expect(seen).not.toContain(String(secret));
  }
});

test('the circle stays put across reads and edits, off the true point', async () => {
  const { id, area } = await hostMeetup(host);
  for (let read = 0; read < 100; read += 1)
    expect((await host.call(meetupRoutes.detail, { params: { id } })).area).toEqual(area);
  expect((await host.call(meetupRoutes.update, { params: { id }, body: { title: '제목만 바꿨어요' } })).area).toEqual(
    area,
  );
  expect(metresBetween(area, PLACE)).toBeGreaterThan(10);
});

test('the circle covers the place anywhere on earth', () => {
  const places = fc.record({
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lng: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(places, (place) => metresBetween(areaAround(place), place) < areaAround(place).radiusM),
    { seed: 2, numRuns: 2000 },
  );
});

test('only the host edits, and not below the seats taken', async () => {
  const meetup = await hostMeetup(host);
  const [first, second] = [await server.member(), await server.member()];
  await joinMeetup(first, meetup);
  await joinMeetup(second, meetup);
  const shrink = { params: { id: meetup.id }, body: { capacity: 2 } };
  await expect(first.call(meetupRoutes.update, shrink)).rejects.toMatchObject({ status: 403 });
  await expect(host.call(meetupRoutes.update, shrink)).rejects.toMatchObject({ code: 'capacity_below_attendees' });
});
