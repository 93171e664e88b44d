import { randomUUID } from 'node:crypto';
import { accountRoutes } from '@hanin/contract/account';
import { chatRoutes } from '@hanin/contract/chat';
import { companionRoutes } from '@hanin/contract/companions';
import { homeRoutes } from '@hanin/contract/home';
import { safetyRoutes } from '@hanin/contract/safety';
import { savedRoutes } from '@hanin/contract/saved';
import { DAY } from '@hanin/contract/time';
import { beforeEach, expect, test } from 'vitest';
import { deleteAccount } from '../../testing/accounts';
import { chatter } from '../../testing/chat';
import { hostMeetup } from '../../testing/meetups';
import { inboxOf } from '../../testing/notifications';
import { changeProfile, planTrip, seekCompany } from '../../testing/plans';
import { serverForFile } from '../../testing/suite';
import { placesWith } from '../../testing/traces';

const server = await serverForFile();
beforeEach(() => server.setTime('2027-01-06T09:00Z'));

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });
const listed = async (member, query) => (await member.call(companionRoutes.list, { query })).items.map(({ id }) => id);
const read = (member, post) => member.call(companionRoutes.detail, { params: post });

test('the list and Home hold the posts that share a day, until their last day ends there', async () => {
  const regionId = 'fr-paris';
  const [author, reader] = [await server.member(), await server.member()];
  const early = await seekCompany(author, { regionId, from: '2027-01-08', to: '2027-01-10' });
  const late = await seekCompany(author, { regionId, from: '2027-01-12', to: '2027-01-12' });
  expect(await listed(reader, { regionId, from: '2027-01-10', to: '2027-01-12' })).toEqual([late.id, early.id]);
  expect(await listed(reader, { regionId, from: '2027-01-11', to: '2027-01-11' })).toEqual([]);
  await planTrip(reader, regionId, '2027-01-11', '2027-01-15');
  expect((await reader.call(homeRoutes.read, { query: { regionId } })).companions).toMatchObject([{ id: late.id }]);
  await refused(seekCompany(author, { from: '2027-01-01', to: '2027-01-05' }), 'days_in_past');
  await refused(seekCompany(author, { to: '2028-06-01' }), 'days_too_far');

  server.setTime('2027-01-10T23:00Z');
  expect(await listed(reader, { regionId })).toEqual([late.id]);
  await refused(read(reader, early), 'not_found');
  await server.advance(0);
  expect(await placesWith(server, early.id)).not.toContain('companions');
});

test('members with an overlapping trip are told three times a day at most, and a retry tells nobody again', async () => {
  const regionId = 'jp-tokyo';
  const [author, overlapping, later] = await Promise.all([1, 2, 3].map(() => server.member()));
  await planTrip(overlapping, regionId, '2027-02-12', '2027-02-15');
  await planTrip(later, regionId, '2027-02-13');
  const id = randomUUID();
  await Promise.all([1, 2].map(() => seekCompany(author, { id, regionId })));
  expect(await inboxOf(overlapping)).toMatchObject([{ kind: 'companion', link: `/companions/${id}` }]);
  await Promise.all([1, 2, 3, 4].map(async () => seekCompany(await server.member(), { regionId })));
  expect([(await inboxOf(overlapping)).length, await inboxOf(later)]).toEqual([3, []]);
  await server.advance(DAY);
  await seekCompany(author, { regionId });
  expect(await inboxOf(overlapping)).toHaveLength(4);
});

test('a women-only post is made by, told to and open to women alone', async () => {
  const regionId = 'gb-london';
  const [author, woman, undeclared] = await Promise.all([1, 2, 3].map(() => server.member()));
  for (const member of [author, woman]) await changeProfile(member, { gender: 'female' });
  for (const member of [woman, undeclared]) await planTrip(member, regionId, '2027-02-11');
  await refused(seekCompany(undeclared, { womenOnly: true }), 'women_only');
  const post = await seekCompany(author, { regionId, womenOnly: true });
  expect([await listed(woman, { regionId }), (await inboxOf(woman)).length]).toEqual([[post.id], 1]);
  expect([await listed(undeclared, { regionId }), await inboxOf(undeclared)]).toEqual([[], []]);
  await refused(read(undeclared, post), 'not_found');
  await refused(undeclared.call(savedRoutes.save, { params: { type: 'companion', id: post.id } }), 'not_found');
  const body = { targetType: 'companion', targetId: post.id, reason: 'spam' };
  await refused(undeclared.call(safetyRoutes.report, { body }), 'not_found');
  expect((await woman.call(safetyRoutes.report, { body })).state).toBe('open');
});

test('gender and age band show only where the author chose, and a gender that is taken back goes', async () => {
  const [author, reader] = [await server.member({ birthDate: '1997-01-07' }), await server.member()];
  server.setTime('2026-12-01T09:00Z');
  await changeProfile(author, { gender: 'female' });
  server.setTime('2027-01-06T09:00Z');
  expect(await read(reader, await seekCompany(author))).toMatchObject({ gender: null, ageBand: null });
  const post = await seekCompany(author, { showsGender: true, showsAgeBand: true });
  await author.call(companionRoutes.update, { params: post, body: { text: '고친 글' } });
  expect(await read(reader, post)).toMatchObject({ gender: 'female', ageBand: 20, text: '고친 글' });
  await changeProfile(author, { gender: null });
  expect(await read(reader, post)).toMatchObject({ gender: null, ageBand: 20 });
});

test('a post is answered by chat, leads to its meetup, is filtered, and goes with its author', async () => {
  const [author, reader, stranger] = [await server.member(), await chatter(server), await server.member()];
  await refused(seekCompany(author, { text: '조건만남 구해요' }), 'filtered_word');
  const post = await seekCompany(author, { text: '몽생미셸같이가요' });
  const message = await reader.say({ toUserId: author.id, about: { type: 'companion', id: post.id } }, '저요');
  expect(message.about).toMatchObject({ title: post.text, link: `/companions/${post.id}` });
  await author.call(chatRoutes.saveSettings, { body: { acceptFrom: 'nobody' } });
  expect([(await read(reader, post)).acceptsChat, (await read(stranger, post)).acceptsChat]).toEqual([true, false]);

  const link = ({ id }) => author.call(companionRoutes.update, { params: post, body: { meetupId: id } });
  await refused(link(await hostMeetup(stranger)), 'not_found');
  const meetup = await hostMeetup(author);
  await link(meetup);
  expect((await read(reader, post)).meetupId).toBe(meetup.id);

  expect(JSON.stringify(await author.call(accountRoutes.download))).toContain(post.text);
  await deleteAccount(author);
  expect(await placesWith(server, post.text)).toEqual([]);
});
