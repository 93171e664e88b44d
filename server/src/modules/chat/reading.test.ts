import { blockRoutes } from '@hanin/contract/blocks';
import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { memberRoutes } from '@hanin/contract/members';
import { expect, test } from 'vitest';
import { chatter, groupOfThree, texts } from '../../testing/chat';
import { serverForFile } from '../../testing/suite';

const server = await serverForFile();
const block = (by, { id }) => by.call(blockRoutes.block, { body: { userId: id } });
const listed = async (member, query = {}) => (await member.call(chatRoutes.rooms, { query })).items.map(({ id }) => id);

test('a page opens at the first unread message, or around any other', async () => {
  const { host, ann, roomId } = await groupOfThree(server);
  const sent = await Promise.all(Array.from({ length: 30 }, (_, n) => host.say({ roomId }, String(n))));
  await ann.socket.emit(chatEvents.markRead, { roomId, seq: sent[9].seq });
  const page = await ann.history(roomId, { unreadAfter: 0, limit: 4 });
  expect(texts(page.items)).toEqual(['8', '9', '10', '11', '12', '13']);
  expect(page).toMatchObject({
    firstUnreadSeq: sent[10].seq,
    hasOlder: true,
    unreadBeyond: 16,
    throughSeq: sent[13].seq,
  });
  expect((await ann.history(roomId, { unreadAfter: sent[19].seq })).firstUnreadSeq).toBe(sent[20].seq);

  const last = await ann.history(roomId, { around: sent[29].seq, limit: 4 });
  expect([texts(last.items), last.nextCursor]).toEqual([['26', '27', '28', '29'], null]);
  expect(await host.history(roomId, { unreadAfter: 0, limit: 1 })).toMatchObject({
    firstUnreadSeq: null,
    items: [{ text: '29' }],
  });
  expect((await ann.rooms()).totalUnread).toBe(20);
});

test('pinned rooms come first on every page, and filters choose rooms', async () => {
  const { host, ann, ben, meetup, roomId } = await groupOfThree(server);
  const asked = (await ann.say({ toUserId: host.id }, '질문')).roomId;
  const request = (await ben.say({ toUserId: ann.id }, '안녕하세요')).roomId;
  await ann.call(chatRoutes.pin, { params: { id: roomId }, body: { pinned: true } });
  const first = await ann.call(chatRoutes.rooms, { query: { limit: 1 } });
  expect(first).toMatchObject({
    requestCount: 1,
    items: [{ id: roomId, cover: { id: meetup.id, category: 'sports' } }],
  });
  expect(await listed(ann, { cursor: first.nextCursor })).toEqual([request, asked]);
  const filtered = await Promise.all(
    ['groups', 'direct', 'unread', 'requests'].map((filter) => listed(ann, { filter })),
  );
  expect(filtered).toEqual([[roomId], [request, asked], [request], [request]]);
  await ann.say({ roomId: request }, '네');
  expect(await listed(ann, { filter: 'requests' })).toEqual([]);
});

test('deleted and withheld messages neither count nor reorder the list', async () => {
  const { host, ann, ben, roomId } = await groupOfThree(server);
  const direct = (await ann.say({ toUserId: host.id }, '질문')).roomId;
  const state = async () => [await listed(ann), (await ann.rooms()).totalUnread];
  await block(ann, ben);
  await ben.say({ roomId }, '못 보는 말');
  expect(await state()).toEqual([[direct, roomId], 0]);
  const slip = await host.say({ roomId }, '실수');
  expect(await state()).toEqual([[roomId, direct], 1]);
  await host.call(chatRoutes.deleteMessage, { params: slip });
  expect(await state()).toEqual([[direct, roomId], 0]);
  expect(await listed(host)).toEqual([roomId, direct]);
});

test('what a block withheld never shows as read', async () => {
  const [a, b] = [await chatter(server), await chatter(server)];
  const { roomId } = await a.say({ toUserId: b.id }, '전');
  await block(a, b);
  const withheld = await b.say({ roomId }, '차단 중');
  await a.call(blockRoutes.unblock, { params: { userId: b.id } });
  async function markAfterReading({ seq }) {
    await a.socket.emit(chatEvents.markRead, { roomId, seq });
    return (await b.call(chatRoutes.room, { params: { id: roomId } })).readers.find(({ userId }) => userId === a.id);
  }
  expect(await markAfterReading(withheld)).toEqual({ userId: a.id, readSeq: 1 });
  expect(await markAfterReading(await b.say({ roomId }, '후'))).toEqual({ userId: a.id, readSeq: 3, skippedSeqs: [2] });
  expect(await b.socket.received(chatEvents.wasRead)).toEqual([]);
});

test("a blocked member keeps the blocker's earlier messages, and gets a bare profile", async () => {
  const { ann, ben, roomId } = await groupOfThree(server);
  const { nickname } = await ann.call(memberRoutes.update, { body: { bio: '미테에 살아요' } });
  await ann.say({ roomId }, '전');
  await ben.say({ roomId }, '나도');
  await block(ann, ben);
  await ann.say({ roomId }, '후');
  expect(texts((await ben.history(roomId)).items)).toEqual(['전', '나도']);
  expect(texts((await ann.history(roomId)).items)).toEqual(['전', '후']);
  const profile = await ben.call(memberRoutes.profile, { params: ann });
  expect(profile).toMatchObject({ nickname, bio: null });
  expect(JSON.stringify(profile)).not.toContain('berlin');
  await expect(ann.call(memberRoutes.profile, { params: ben })).rejects.toMatchObject({ status: 404 });
});
