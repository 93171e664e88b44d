import { accountRoutes } from '@hanin/contract/account';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatRoutes } from '@hanin/contract/chat';
import { requestFor } from '@hanin/contract/client';
import { TARGET_TYPES } from '@hanin/contract/content';
import { meetupRoutes } from '@hanin/contract/meetups';
import { moderationRoutes } from '@hanin/contract/moderation';
import { safetyRoutes } from '@hanin/contract/safety';
import { expect, test } from 'vitest';
import { hostMeetup, joinMeetup } from './testing/meetups';
import { itemOf, paramsFor, routesOf, writeOneOfEach } from './testing/scene';
import { serverForFile } from './testing/suite';
import { TEST_PASSWORD } from './testing/test-server';

const server = await serverForFile();
const moderator = await server.member({ role: 'moderator' });

/** The routes whose answer holds the words, of all that a member can read. */
async function routesShowing(words, viewer, scene) {
  const showing = [];
  for (const route of routesOf(server).filter(({ method, access }) => method === 'GET' && access !== 'moderator')) {
    const query = {
      questionId: scene.answered,
      meetupId: scene.meetups,
      userId: scene.users,
      hostId: scene.users,
      role: 'joined',
      title: words,
      regionId: 'de-berlin',
      q: ['/search', '/messages'].includes(route.path) ? words : undefined,
      targetType: 'meetup',
      targetId: scene.meetups,
    };
    const { path, ...options } = requestFor(route, { params: paramsFor(route, scene), query }, viewer);
    const response = await fetch(server.url + path, options);
    expect([route.path, response.status]).toEqual([route.path, expect.toBeOneOf([200, 403, 404])]);
    if ((await response.text()).includes(words)) showing.push(route.path);
  }
  return showing;
}

async function sanction(targetType, targetId, action) {
  await (await server.member()).call(safetyRoutes.report, { body: { targetType, targetId, reason: 'spam' } });
  const [{ id }] = (await moderator.call(moderationRoutes.queue, { query: {} })).items;
  await moderator.call(moderationRoutes.decide, { params: { id }, body: { action, reason: 'spam' } });
}

/** A shared link's page answers without a sign-in, so a block has no viewer to apply to. */
const SIGNED_OUT = ['/meetups/:id/preview'];

test.each([
  ['차단한사람', (viewer, author) => viewer.call(blockRoutes.block, { body: { userId: author.id } }), SIGNED_OUT],
  ['차단당한쪽', (viewer, author) => author.call(blockRoutes.block, { body: { userId: viewer.id } }), SIGNED_OUT],
  [
    '정지후탈퇴',
    async (_viewer, author) => {
      await sanction('user', author.id, 'ban');
      await author.call(accountRoutes.close, { body: { password: TEST_PASSWORD } });
    },
  ],
  ['영구정지됨', (_viewer, author) => sanction('user', author.id, 'ban')],
  [
    '숨겨진내용',
    async (_viewer, _author, scene) => {
      for (const type of TARGET_TYPES)
        if (itemOf(scene, type) && type !== 'message') await sanction(type, itemOf(scene, type), 'hide');
    },
  ],
])('no route shows what is blocked, banned or hidden: %s', async (words, withdraw, stillShowing = []) => {
  const [viewer, author] = [await server.member(), await server.member({ role: 'editor' })];
  const scene = await writeOneOfEach(server, author, words);
  expect(await routesShowing(words, viewer, scene)).toEqual(
    expect.arrayContaining([
      '/home',
      '/meetups',
      '/questions',
      '/answers',
      '/quick-posts',
      '/listings',
      '/companions',
      '/search',
    ]),
  );
  await withdraw(viewer, author, scene);
  expect(await routesShowing(words, viewer, scene)).toEqual(stillShowing);
});

test("a host's pinned notice goes with a block or a ban", async () => {
  const [host, blocker, guest] = await Promise.all([1, 2, 3].map(() => server.member()));
  const meetup = await hostMeetup(host);
  for (const member of [blocker, guest]) await joinMeetup(member, meetup);
  await blocker.call(blockRoutes.block, { body: { userId: host.id } });
  await host.call(meetupRoutes.pinNotice, { params: { id: meetup.id }, body: { text: '먼저 입금하세요' } });
  const noticeFor = async (member) => (await member.call(chatRoutes.room, { params: { id: meetup.chatId } })).notice;
  expect([await noticeFor(blocker), await noticeFor(guest)]).toEqual([null, '먼저 입금하세요']);
  await sanction('user', host.id, 'ban');
  expect(await noticeFor(guest)).toBeNull();
});
