import { blockRoutes } from '@hanin/contract/blocks';
import { memberRoutes } from '@hanin/contract/members';
import { expect, test, vi } from 'vitest';
import { quickPost } from '../../testing/community';
import { hostMeetup } from '../../testing/meetups';
import { serverForFile } from '../../testing/suite';
import { listUpcoming } from '../meetups/upcoming';
import { listQuickPosts } from '../posts/lists';
import { findReader, readSection } from './shared-sections';

const server = await serverForFile();
const { ctx } = server;
const query = { regionId: 'de-berlin', limit: 3 };
const ids = (items) => items.map(({ id }) => id);

test('members whose requests arrive together share a read only if they may see the same', async () => {
  const [woman, blocker, one, other] = await Promise.all(Array.from({ length: 4 }, () => server.member()));
  await woman.call(memberRoutes.update, { body: { gender: 'female' } });
  const meetup = await hostMeetup(woman, { womenOnly: true });
  const [byWoman, byBlocker] = [await quickPost(woman), await quickPost(blocker)];
  await blocker.call(blockRoutes.block, { body: { userId: woman.id } });
  const readers = await Promise.all([woman, blocker, one, other].map((member) => findReader(ctx, member.user)));

  const meetups = await Promise.all(readers.map((each) => readSection(ctx, listUpcoming, each.forMeetups, query)));
  expect(meetups.map(ids)).toEqual([[meetup.id], [], [], []]);
  const posts = await Promise.all(readers.map((each) => readSection(ctx, listQuickPosts, each.forPosts, query)));
  const both = [byBlocker.id, byWoman.id];
  expect(posts.map(ids)).toEqual([[byWoman.id], [byBlocker.id], both, both]);
  expect(posts[2]).toBe(posts[3]);
});

test('a request does not share a read that has started', async () => {
  const { user } = await server.member();
  const finishers = [];
  const list = () => new Promise((resolve) => finishers.push(resolve));
  const early = readSection(ctx, list, user, query);
  await vi.waitUntil(() => finishers.length === 1);
  const late = readSection(ctx, list, user, query);
  await vi.waitUntil(() => finishers.length === 2);
  finishers.forEach((finish, index) => finish({ items: [index] }));
  expect([await early, await late]).toEqual([[0], [1]]);
});
