import { audienceRoutes } from '@hanin/contract/audiences';
import { authRoutes } from '@hanin/contract/auth';
import { chatRoutes } from '@hanin/contract/chat';
import { homeRoutes } from '@hanin/contract/home';
import { memberRoutes } from '@hanin/contract/members';
import { DAY, HOUR } from '@hanin/contract/time';
import { beforeEach, expect, test } from 'vitest';
import { callerFor } from '../../api-client';
import { hostMeetup, joinMeetup } from '../../testing/meetups';
import { answerQuestion, askQuestion } from '../../testing/questions';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();
beforeEach(() => server.setTime('2027-01-06T09:00Z'));

const traveller = (fields = {}) =>
  server.member({ status: 'traveller', homeRegionId: 'kr-seoul', currentRegionId: 'de-berlin', ...fields });
const change = (member, body) => member.call(memberRoutes.update, { body });
const enter = (member, regionId = 'de-berlin') => member.call(audienceRoutes.enterLounge, { body: { regionId } });
const roomsOf = async (member) => (await member.call(chatRoutes.rooms, { query: {} })).items;
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const trip = { from: '2027-01-07', to: '2027-01-11' };

test('a New York resident is a traveller in Paris, whatever the client claims', async () => {
  const member = await server.member({ homeRegionId: 'us-new-york' });
  expect(await change(member, { currentRegionId: 'fr-paris', standing: 'resident', newInTown: true })).toMatchObject({
    standing: 'traveller',
    publicRegionId: 'us-new-york',
    homeRegionId: 'us-new-york',
    newInTown: false,
    recentRegionIds: ['us-new-york'],
  });
});

test('home is free on the first day, then changes once in 30 days, even in a race', async () => {
  const member = await server.member();
  await change(member, { homeRegionId: 'fr-paris' });
  expect(await change(member, { homeRegionId: 'gb-london' })).toMatchObject({
    homeSince: member.user.createdAt,
    homeLockedUntil: null,
  });
  await server.advance(DAY);
  const outcomes = await Promise.allSettled(
    ['jp-tokyo', 'kr-seoul'].map((homeRegionId) => change(member, { homeRegionId })),
  );
  expect(outcomes.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: { code: 'home_locked' } }]);
  const { homeRegionId, homeSince } = await member.call(memberRoutes.me);
  expect(homeSince).toMatch(/^2027-01-07/);
  expect((await change(member, { homeRegionId, bio: '그대로' })).bio).toBe('그대로');

  await server.advance(28 * DAY);
  await refused(change(member, { homeRegionId: 'fr-paris' }), 'home_locked');
  member.call = callerFor(server.url, (await member.call(authRoutes.renew)).token);
  await server.advance(2 * DAY);
  expect((await change(member, { homeRegionId: 'fr-paris' })).homeRegionId).toBe('fr-paris');
});

test('arriving makes a resident who is new in town for 90 days, within the home rule', async () => {
  const member = await traveller({ status: 'planning', moveMonth: '2027-03' });
  expect(member.user.moveMonth).toBe('2027-03');
  await server.advance(2 * DAY);
  expect(await member.call(audienceRoutes.arrive)).toMatchObject({
    status: 'resident',
    standing: 'resident',
    homeRegionId: 'de-berlin',
    moveMonth: null,
    newInTown: true,
  });
  await refused(member.call(audienceRoutes.arrive), 'no_destination');
  await change(member, { status: 'planning', currentRegionId: 'fr-paris' });
  await refused(member.call(audienceRoutes.arrive), 'home_locked');
  const isNew = async () =>
    (await (await server.member()).call(memberRoutes.profile, { params: { id: member.id } })).newInTown;
  await server.advance(90 * DAY - HOUR);
  expect(await isNew()).toBe(true);
  await server.advance(HOUR);
  expect(await isNew()).toBe(false);
});

test('trip dates and the month of a move reach no one else', async () => {
  const regionId = 'jp-tokyo';
  const secret = { from: '2027-02-17', to: '2027-05-29' };
  const owner = await traveller({ status: 'planning', currentRegionId: regionId, trip: secret, moveMonth: '2027-05' });
  expect(owner.user.trip).toEqual({ regionId, ...secret });
  await change(owner, { currentRegionId: 'fr-paris' });
  const other = await traveller({ currentRegionId: regionId });
  const socket = await other.connect();
  const { roomId } = await enter(other, regionId);
  await enter(owner, regionId);
  const seen = [
    await joinMeetup(other, await hostMeetup(owner, { regionId, lat: 35.68, lng: 139.69 })),
    await answerQuestion(other, await askQuestion(owner, { regionId })),
    await other.call(memberRoutes.profile, { params: { id: owner.id } }),
    await other.call(homeRoutes.read, { query: {} }),
    await other.call(chatRoutes.room, { params: { id: roomId } }),
    socket.log,
  ];
  expect(JSON.stringify(seen)).toContain(owner.id);
  expect(JSON.stringify(seen)).not.toContain('2027-05');
  await expect(change(owner, { trip: { from: secret.to, to: secret.from } })).rejects.toMatchObject({
    fields: { 'trip.to': expect.any(String) },
  });
});

test('a lounge is one muted room, for travellers only and for as long as they are', async () => {
  await refused(enter(await server.member()), 'travellers_only');
  await refused(enter(await traveller({ status: 'planning' })), 'travellers_only');
  const members = await Promise.all([1, 2, 3, 4].map(() => traveller()));
  const entered = await Promise.all([...members, members[0]].map((member) => enter(member)));
  expect(new Set(entered.map(({ roomId }) => roomId)).size).toBe(1);
  const [settler, planner, browser, leaver] = members;
  expect(await roomsOf(settler)).toMatchObject([{ kind: 'lounge', muted: true }]);
  await change(settler, { homeRegionId: 'de-berlin' });
  await change(planner, { status: 'planning' });
  await change(browser, { currentRegionId: 'kr-seoul' });
  await leaver.call(audienceRoutes.endTrip);
  expect(await Promise.all(members.map(async (member) => (await roomsOf(member)).length))).toEqual([0, 0, 1, 0]);
});

test("a traveller leaves the lounge when the trip's last day ends there, and one tap goes home", async () => {
  const [member, extender] = [await traveller({ trip }), await traveller({ trip })];
  await Promise.all([enter(member), enter(extender)]);
  await change(extender, { trip: { ...trip, to: '2027-01-20' } });
  server.setTime('2027-01-11T22:30Z');
  await server.advance(0);
  expect(await roomsOf(member)).toHaveLength(1);
  await server.advance(HOUR);
  expect([(await roomsOf(member)).length, (await roomsOf(extender)).length]).toEqual([0, 1]);

  await enter(member);
  await server.advance(HOUR);
  expect(await roomsOf(member)).toHaveLength(1);
  expect(await member.call(audienceRoutes.endTrip)).toMatchObject({
    status: 'resident',
    currentRegionId: 'kr-seoul',
    trip: null,
  });
});

test('the dates of a trip that was ended early do not end a later visit to its lounge', async () => {
  const member = await traveller({ trip });
  await enter(member);
  await member.call(audienceRoutes.endTrip);
  await enter(member);
  await server.advance(7 * DAY);
  expect(await roomsOf(member)).toHaveLength(1);
});
