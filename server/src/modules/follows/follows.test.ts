import { followRoutes } from '@hanin/contract/follows';
import { notificationRoutes } from '@hanin/contract/notifications';
import { meetupRoutes } from '@hanin/contract/meetups';
import { DAY } from '@hanin/contract/time';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { hostMeetup } from '../../testing/meetups';
import { inboxOf } from '../../testing/notifications';
import { changeProfile } from '../../testing/plans';
import { serverForFile } from '../../testing/suite';
import { users } from '../members/tables';
import { notifications } from '../notifications/tables';

const server = await serverForFile();
const residentsOf = (homeRegionId, count) =>
  Promise.all(Array.from({ length: count }, () => server.member({ homeRegionId, hearsOfFirstMeetups: true })));
const kindsOf = async (member) => (await inboxOf(member)).map(({ kind }) => kind);
const open = (host, regionId, fields = {}) => hostMeetup(host, { regionId, startLocal: '2027-01-20T19:00', ...fields });

test('residents hear when a quiet city gets a meetup, once a day at most, unless they switched that off', async () => {
  const regionId = 'us-ann-arbor';
  const [host, neighbour, uninterested] = await residentsOf(regionId, 3);
  const onlooker = await server.member({ currentRegionId: regionId, hearsOfFirstMeetups: true });
  await uninterested.call(notificationRoutes.changeSettings, { body: { firstMeetup: false } });
  await open(host, regionId, { unlisted: true });
  expect(await kindsOf(neighbour)).toEqual([]);
  for (let round = 0; round < 2; round++) await host.call(meetupRoutes.cancel, { params: await open(host, regionId) });
  expect(await Promise.all([neighbour, host, uninterested, onlooker].map(kindsOf))).toEqual([
    ['firstMeetup'],
    [],
    [],
    [],
  ]);
  for (let round = 0; round < 2; round++) {
    await server.advance(DAY);
    await open(host, regionId);
    expect(await kindsOf(neighbour)).toHaveLength(2);
  }
});

test("a category's followers hear of its meetups once a day, and of women-only ones only if they are women", async () => {
  const regionId = 'fr-paris';
  const [host, woman, other] = await residentsOf(regionId, 3);
  const params = { regionId, category: 'food' };
  for (const member of [host, woman]) await changeProfile(member, { gender: 'female' });
  for (const member of [woman, other]) await member.call(followRoutes.followCategory, { params });
  expect((await other.call(followRoutes.categories)).items).toEqual([params]);
  await open(host, regionId, { category: 'food', womenOnly: true });
  expect([await kindsOf(woman), await kindsOf(other)]).toEqual([['firstMeetup'], []]);
  for (const category of ['sports', 'food', 'food']) await open(host, regionId, { category });
  for (const member of [woman, other]) expect(await kindsOf(member)).toEqual(['category', 'firstMeetup']);

  await server.advance(DAY);
  await other.call(followRoutes.unfollowCategory, { params });
  await open(host, regionId, { category: 'food' });
  expect([(await kindsOf(woman)).length, (await kindsOf(other)).length]).toEqual([3, 2]);
});

test('a large city is told in batches, after the meetup is stored', async () => {
  const regionId = 'jp-tokyo';
  const row = { language: 'ko', homeRegionId: regionId, currentRegionId: 'kr-seoul', createdAt: new Date(0) };
  await server.ctx.db.insert(users).values(Array.from({ length: 600 }, () => row));
  const meetup = await open(await server.member(), regionId);
  await server.advance(0);
  expect(await server.ctx.db.$count(notifications, eq(notifications.link, `/meetups/${meetup.id}`))).toBe(600);
});
