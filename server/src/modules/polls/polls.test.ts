import { randomUUID } from 'node:crypto';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { pollRoutes } from '@hanin/contract/polls';
import { MINUTE } from '@hanin/contract/time';
import { expect, test } from 'vitest';
import { deleteAccount } from '../../testing/accounts';
import { groupOfThree } from '../../testing/chat';
import { serverForFile } from '../../testing/suite';
import { placesWith } from '../../testing/traces';
import { messageModeration } from '../chat/evidence';

const server = await serverForFile();
const post = (member, fields) =>
  member.call(pollRoutes.create, { body: { question: '뭐 먹을까요?', choices: ['순두부', '칼국수'], ...fields } });
const vote = (member, params, ...choices) => member.call(pollRoutes.vote, { params, body: { choices } });
const counts = ({ poll }) => poll.choices.map(({ count }) => count);
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

test('a poll is posted once, and each member has one vote that they can change', async () => {
  const { host, ann, ben, roomId } = await groupOfThree(server);
  const id = randomUUID();
  const [poll] = await Promise.all([post(host, { id, roomId }), post(host, { id, roomId })]);
  expect(await ann.heard()).toEqual(['뭐 먹을까요?']);
  await refused(post(ann, { id, roomId }), 'id_taken');
  await Promise.all([vote(ann, poll, 0), vote(ann, poll, 0), vote(ben, poll, 0)]);
  expect((await vote(ann, poll, 1)).poll).toMatchObject({
    voterCount: 2,
    choices: [
      { count: 1, mine: false },
      { count: 1, mine: true },
    ],
  });
  expect(counts((await host.socket.received(chatEvents.changed)).at(-1))).toEqual([1, 1]);
  expect(counts(await vote(ann, poll))).toEqual([1, 0]);
  expect((await host.call(pollRoutes.voters, { params: poll, query: {} })).items).toMatchObject([
    { id: ben.id, choices: [0] },
  ]);
  await refused(vote(ann, poll, 0, 1), 'one_choice_only');
  await refused(vote(ann, poll, 2), 'unknown_choice');
  await refused(vote(await server.member(), poll, 0), 'not_found');
});

test('a poll closes at its deadline, or when its author or a host says so', async () => {
  const { host, ann, ben, roomId } = await groupOfThree(server);
  const closesAt = new Date(server.ctx.clock.now().getTime() + MINUTE).toISOString();
  const [timed, open] = [await post(ann, { roomId, closesAt, multiple: true }), await post(ann, { roomId })];
  expect(counts(await vote(ben, timed, 0, 1))).toEqual([1, 1]);
  await server.advance(MINUTE);
  await refused(vote(ben, timed, 0), 'poll_closed');
  await refused(post(ann, { roomId, closesAt }), 'deadline_passed');
  await refused(ben.call(pollRoutes.close, { params: open }), 'forbidden');
  expect((await host.call(pollRoutes.close, { params: open })).poll.closed).toBe(true);
});

test('bad choices, and a poll in a direct room, are refused', async () => {
  const { host, ann, roomId } = await groupOfThree(server);
  for (const choices of [['하나'], ['순 두부', '순두부'], ['하나', ' '], [...'abcdefghijk']])
    await refused(post(host, { roomId, choices }), 'invalid');
  await refused(post(host, { roomId: (await host.say({ toUserId: ann.id }, '안녕')).roomId }), 'groups_only');
});

test('a poll follows blocks, search, reports and account deletion', async () => {
  const { host, ann, ben, roomId } = await groupOfThree(server);
  const poll = await post(ann, { roomId, choices: ['막국수', '수제비'] });
  await vote(ben, poll, 0);
  await host.call(blockRoutes.block, { body: { userId: ben.id } });
  expect(counts(await vote(host, poll, 1))).toEqual([0, 1]);
  expect((await host.call(chatRoutes.search, { query: { q: '수제비' } })).items).toMatchObject([{ id: poll.id }]);
  expect((await messageModeration.snapshot(server.ctx, host, poll.id)).text).toBe('뭐 먹을까요?\n- 막국수\n- 수제비');
  await deleteAccount(ann, { eraseText: true });
  expect(await placesWith(server, '막국수')).toEqual([]);
});
