import { randomUUID } from 'node:crypto';
import { audienceRoutes } from '@hanin/contract/audiences';
import { authRoutes } from '@hanin/contract/auth';
import { homeRoutes } from '@hanin/contract/home';
import { memberRoutes } from '@hanin/contract/members';
import { destinationRoutes, PLAN_LIMITS, tripRoutes } from '@hanin/contract/plans';
import { addDays, DAY } from '@hanin/contract/time';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { callerFor } from '../../api-client';
import { quickPost } from '../../testing/community';
import { inboxOf } from '../../testing/notifications';
import { changeProfile, planMove, planTrip } from '../../testing/plans';
import { answerQuestion, askQuestion } from '../../testing/questions';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();
beforeEach(() => server.setTime('2027-01-06T09:00Z'));

const fromSeoul = (fields = {}) => server.member({ homeRegionId: 'kr-seoul', ...fields });
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const tripsOf = async (member) => (await member.call(tripRoutes.list)).items;
const destinationsOf = async (member) => (await member.call(destinationRoutes.list)).items;
const giveUp = (member, regionId) => member.call(destinationRoutes.remove, { params: { regionId } });

test('standing follows from home and destinations, whichever city is looked at', async () => {
  const member = await fromSeoul();
  const cities = ['de-berlin', 'fr-paris', 'ca-toronto', 'ca-vancouver'];
  const anyCity = fc.constantFrom('kr-seoul', ...cities);
  await fc.assert(
    fc.asyncProperty(fc.subarray(cities, { maxLength: 3 }), anyCity, anyCity, async (planned, looked, regionId) => {
      for (const city of cities) await giveUp(member, city);
      for (const city of planned) await planMove(member, city);
      await changeProfile(member, { currentRegionId: looked });
      const away = planned.includes(regionId) ? 'planning' : 'traveller';
      const expected = regionId === 'kr-seoul' ? 'resident' : away;
      expect((await member.call(homeRoutes.read, { query: { regionId } })).standing).toBe(expected);
      expect((await quickPost(member, { regionId })).author.standing).toBe(expected);
      expect((await destinationsOf(member)).map((each) => each.regionId)).toEqual(planned);
    }),
    { seed: 18, numRuns: 15 },
  );
});

test('a planner who answers while looking at home is still a planner there', async () => {
  const planner = await fromSeoul({ status: 'planning', currentRegionId: 'de-berlin' });
  await changeProfile(planner, { currentRegionId: 'kr-seoul' });
  expect((await answerQuestion(planner, await askQuestion(await server.member()))).author.standing).toBe('planning');
});

test('trips are checked, edited by version, safe to retry and limited to twenty, even in a race', async () => {
  const [member, other] = [await fromSeoul(), await fromSeoul()];
  const body = { id: randomUUID(), regionId: 'fr-paris', from: '2027. 2. 10.', to: '2027-02-12' };
  const [trip, again] = await Promise.all([1, 2].map(() => member.call(tripRoutes.create, { body })));
  expect([again, trip.from]).toEqual([trip, '2027-02-10']);
  await refused(other.call(tripRoutes.create, { body }), 'id_taken');
  await refused(other.call(tripRoutes.remove, { params: trip }), 'not_found');
  await refused(other.call(tripRoutes.update, { params: trip, body: {} }), 'not_found');
  await refused(planTrip(member, 'kr-seoul', '2027-02-01'), 'plan_at_home');
  await refused(planTrip(member, 'fr-paris', '2027-01-01', '2027-01-05'), 'days_in_past');
  await refused(member.call(tripRoutes.update, { params: trip, body: { from: '2027-02-13' } }), 'days_reversed');
  await member.call(tripRoutes.update, { params: trip, body: { to: '2027-02-14', version: 1 } });
  await refused(member.call(tripRoutes.update, { params: trip, body: { version: 1 } }), 'edit_conflict');

  // It is still 5 January in Honolulu.
  await planTrip(member, 'us-honolulu', '2027-01-05');
  await Promise.allSettled(
    Array.from({ length: 21 }, (_, n) => planTrip(member, 'jp-tokyo', addDays('2027-03-01', n))),
  );
  const trips = await tripsOf(member);
  expect(trips).toHaveLength(PLAN_LIMITS.trips);
  expect(trips.slice(0, 2)).toMatchObject([{ regionId: 'us-honolulu' }, { to: '2027-02-14' }]);
});

test('destinations keep their order, month and checklist, and a month that has passed is not announced', async () => {
  const member = await fromSeoul();
  const save = (body) => member.call(destinationRoutes.save, { params: { regionId: 'ca-vancouver' }, body });
  await refused(save({ moveMonth: '2026-12' }), 'month_in_past');
  await save({ moveMonth: '2027-01' });
  await planMove(member, 'ca-toronto');
  await planMove(member, 'de-berlin');
  await refused(planMove(member, 'fr-paris'), 'too_many_destinations');
  await Promise.all([save({ checklist: { visa: true } }), save({ checklist: { school: true } }), save(undefined)]);
  expect((await destinationsOf(member))[0]).toEqual({
    regionId: 'ca-vancouver',
    moveMonth: '2027-01',
    doneTopics: ['visa', 'school'],
  });
  server.setTime('2027-02-01T08:00Z');
  expect((await destinationsOf(member))[0].moveMonth).toBeNull();

  await planTrip(member, 'ca-toronto', '2027-03-01');
  expect(await member.call(audienceRoutes.arriveIn, { params: { regionId: 'ca-toronto' } })).toMatchObject({
    homeRegionId: 'ca-toronto',
    currentRegionId: 'ca-toronto',
    newInTown: true,
    trips: [],
    destinations: [{ regionId: 'ca-vancouver' }, { regionId: 'de-berlin' }],
  });
});

test("status, trip and moveMonth set and report the current region's plan, and no other", async () => {
  const days = { from: '2027-02-10', to: '2027-02-12' };
  const member = await fromSeoul({ status: 'traveller', currentRegionId: 'fr-paris', trip: days });
  await changeProfile(member, { currentRegionId: 'de-berlin', trip: { from: '2027-02-13', to: '2027-02-14' } });
  await changeProfile(member, { trip: { from: '2027-02-13', to: '2027-02-16' } });
  expect(await tripsOf(member)).toMatchObject([days, { regionId: 'de-berlin', to: '2027-02-16' }]);
  await expect(changeProfile(member, { trip: { from: '2026-01-01', to: '2026-01-02' } })).rejects.toMatchObject({
    fields: { 'trip.to': expect.any(String) },
  });
  expect(await changeProfile(member, { status: 'planning', moveMonth: '2027-09', trip: null })).toMatchObject({
    status: 'planning',
    moveMonth: '2027-09',
    trips: [days],
  });
  expect(await changeProfile(member, { status: 'resident' })).toMatchObject({
    standing: 'resident',
    homeRegionId: 'kr-seoul',
    currentRegionId: 'kr-seoul',
    destinations: [],
  });
});

test.each([
  ['2027-01-07T10:59Z', 'kr-seoul'],
  // The first day begins in Auckland.
  ['2027-01-07T11:00Z', 'nz-auckland'],
  ['2027-01-10T09:59Z', 'nz-auckland'],
  // 10 January is in both trips, and begins in Honolulu an hour before it ends in Auckland.
  ['2027-01-10T10:00Z', 'us-honolulu'],
  ['2027-01-13T09:59Z', 'us-honolulu'],
  // The last day has ended in Honolulu.
  ['2027-01-13T10:00Z', 'kr-seoul'],
])('across the date line, at %s a traveller is in %s', async (now, regionId) => {
  const [member, other] = [await fromSeoul({ currentRegionId: 'ca-toronto' }), await server.member()];
  await planTrip(member, 'us-honolulu', '2027-01-10', '2027-01-12');
  await planTrip(member, 'nz-auckland', '2027-01-08', '2027-01-10');
  server.setTime(now);
  const profile = () => other.call(memberRoutes.profile, { params: member });
  expect(await profile()).toMatchObject({ currentRegionId: 'kr-seoul', status: 'resident' });
  await changeProfile(member, { showsTrip: true });
  const standing = regionId === 'kr-seoul' ? 'resident' : 'traveller';
  expect(await profile()).toMatchObject({ currentRegionId: regionId, standing, status: standing });

  for (const city of ['kr-seoul', 'nz-auckland', 'us-honolulu'])
    await quickPost(await server.member(), { regionId: city, text: city, urgent: true });
  expect(await inboxOf(member)).toMatchObject([{ text: expect.stringContaining(regionId) }]);
});

test('gender changes once in 30 days, and taking it back is a change too', async () => {
  const member = await server.member();
  expect(member.user).toMatchObject({ gender: null, genderLockedUntil: null });
  await changeProfile(member, { gender: 'female' });
  expect((await changeProfile(member, { gender: 'female' })).genderLockedUntil).toMatch(/^2027-02-05/);
  await server.advance(29 * DAY);
  for (const gender of ['male', null]) await refused(changeProfile(member, { gender }), 'gender_locked');
  member.call = callerFor(server.url, (await member.call(authRoutes.renew)).token);
  await server.advance(DAY);
  expect((await changeProfile(member, { gender: null })).gender).toBeNull();
});
