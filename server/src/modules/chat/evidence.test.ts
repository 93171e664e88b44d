import { accountRoutes } from '@hanin/contract/account';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatRoutes } from '@hanin/contract/chat';
import { expect, test } from 'vitest';
import { chatter, texts } from '../../testing/chat';
import { serverForFile } from '../../testing/suite';
import { eraseChats } from './member-data';
import { messagedSince, messageModeration, recentConversation } from './evidence';
import { addToGroup, createGroup, removeFromGroup } from './groups';

const server = await serverForFile();
const { ctx } = server;
const pair = () => Promise.all([chatter(server), chatter(server)]);

test('a snapshot has up to five each side, from the time that the reporter was there', async () => {
  const [author, reporter] = await pair();
  const roomId = await createGroup(ctx, { title: '방', regionId: 'de-berlin' });
  await addToGroup(ctx, roomId, author.id);
  const sent = [];
  for (let n = 0; n < 16; n += 1) {
    if (n === 2) await addToGroup(ctx, roomId, reporter.id);
    if (n === 14) await removeFromGroup(ctx, roomId, reporter.id);
    sent.push(await author.say({ roomId }, String(n)));
  }
  const around = async (n) => {
    const snapshot = await messageModeration.snapshot(ctx, reporter, sent[n].id);
    return snapshot && snapshot.conversation.map(({ text, reported }) => (reported ? `[${text}]` : text)).join(' ');
  };
  expect(await Promise.all([1, 3, 8, 12, 14].map(around))).toEqual([
    null,
    '2 [3] 4 5 6 7 8',
    '3 4 5 6 7 [8] 9 10 11 12 13',
    '7 8 9 10 11 [12] 13',
    null,
  ]);
});

test('what came before a block can be reported, and what never arrived or was deleted cannot', async () => {
  const [author, reporter] = await pair();
  const to = { toUserId: reporter.id };
  const [kept, deleted] = [await author.say(to, '환전해요'), await author.say(to, '지운 말')];
  await author.call(chatRoutes.deleteMessage, { params: { id: deleted.id } });
  await reporter.call(blockRoutes.block, { body: { userId: author.id } });
  const withheld = await author.say(to, '차단 중');
  const snapshots = await Promise.all(
    [kept, deleted, withheld].map(({ id }) => messageModeration.snapshot(ctx, reporter, id)),
  );
  expect(snapshots).toMatchObject([{ authorId: author.id, text: '환전해요' }, null, null]);
  expect(texts(await recentConversation(ctx, reporter.id, author.id))).toEqual(['환전해요']);
  expect(await recentConversation(ctx, (await server.member()).id, author.id, kept.roomId)).toEqual([]);
  expect(await messagedSince(ctx, author.id, [kept.roomId], new Date(0))).toMatchObject([{ userId: reporter.id }]);
});

test('a hidden message shows no text until it is restored', async () => {
  const [author, reader] = await pair();
  const { id, roomId } = await author.say({ toUserId: reader.id }, '광고');
  await messageModeration.setHidden(ctx, id, true);
  expect((await reader.rooms()).items[0].lastMessage).toMatchObject({ state: 'hidden', text: null });
  await messageModeration.setHidden(ctx, id, false);
  expect(texts((await reader.history(roomId)).items)).toEqual(['광고']);
});

test.each([
  [false, ['남길 말']],
  [true, []],
])('after closure with eraseText %s, the other member can still clear the badge', async (eraseText, left) => {
  const [leaver, reader] = await pair();
  const { roomId, seq } = await leaver.say({ toUserId: reader.id }, '남길 말');
  expect(texts((await leaver.call(accountRoutes.download)).areas.chat.messages)).toEqual(['남길 말']);
  await eraseChats(ctx, leaver.id, { eraseText });
  expect(texts((await reader.history(roomId)).items)).toEqual(left);
  await reader.socket.raw.emitWithAck('read', { roomId, seq });
  expect(await reader.rooms()).toMatchObject({ items: [{ unread: 0 }], totalUnread: 0 });
});
