import { randomUUID } from 'node:crypto';
import { blockRoutes } from '@hanin/contract/blocks';
import { chatEvents, chatRoutes, LOUNGE_CAPACITY } from '@hanin/contract/chat';
import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import { chatter, texts } from '../../testing/chat';
import { countWaiting } from '../../testing/locks';
import { serverForFile } from '../../testing/suite';
import { POSTGRES_URL } from '../../testing/test-database';
import { connectSocket } from '../../testing/test-socket';
import { addToGroup, createGroup, removeFromGroup, setNotice } from './groups';
import { sendMessage } from './posting';

const server = await serverForFile();
const { ctx } = server;

async function room(size, kind = 'group') {
  const roomId = await createGroup(ctx, { kind, title: '방', regionId: 'de-berlin' });
  const members = await Promise.all(Array.from({ length: size }, () => chatter(server)));
  for (const { id } of members) await addToGroup(ctx, roomId, id, { muted: kind === 'lounge' });
  return { roomId, members };
}

test('a burst keeps each sender in order, arrives in seq order, and a refusal in it harms no other', async () => {
  const { roomId, members } = await room(3);
  const outsider = await chatter(server);
  const numbers = Array.from({ length: 80 }, (_, n) => String(n));
  const acks = await Promise.all(
    numbers.flatMap((text) => [...members, outsider].map((each) => each.send({ roomId, text }))),
  );
  expect(acks.filter((ack) => ack.error?.code === 'not_in_room')).toHaveLength(80);
  const arrived = await members[0].socket.received(chatEvents.arrived);
  expect(arrived.map(({ seq }) => seq)).toEqual(Array.from({ length: 240 }, (_, n) => n + 1));
  for (const { id } of members) expect(texts(arrived.filter(({ senderId }) => senderId === id))).toEqual(numbers);
});

test('only a client that asks for batches gets several messages in one event, and never a withheld one', async () => {
  const { roomId, members } = await room(3);
  const [reader, friend, blocked] = members;
  await reader.call(blockRoutes.block, { body: { userId: blocked.id } });
  const sockets = [reader.socket, await connectSocket(server.url, reader.token, {})];
  const [batched, single] = sockets.map(({ raw }) => {
    const events = [];
    raw.on(chatEvents.arrived.name, (batch) => events.push(texts([batch].flat())));
    return events;
  });
  await Promise.all(
    [friend, friend, blocked, friend].map(({ user }, n) =>
      sendMessage(ctx, user, { roomId, clientId: randomUUID(), text: String(n) }),
    ),
  );
  for (const socket of sockets) await socket.received(chatEvents.arrived);
  expect(batched).toEqual([['0', '1'], ['3']]);
  expect(single).toEqual([['0'], ['1'], ['3']]);
});

test('a removal that commits while messages wait for the room wins', async () => {
  const { roomId, members } = await room(2);
  const [host, guest] = members;
  let removal;
  await new Promise((underWay) => {
    removal = ctx.transaction(async () => {
      underWay(await removeFromGroup(ctx, roomId, guest.id));
      // The embedded database has no locks to wait at: it runs the messages after this transaction.
      if (POSTGRES_URL) await vi.waitUntil(() => countWaiting(ctx), 30_000);
    });
  });
  const [, refused] = await Promise.all([
    host.say({ roomId }, '주소는 여기예요'),
    guest.send({ roomId, text: '저도요' }),
    removal,
  ]);
  expect(refused).toMatchObject({ error: { code: 'not_in_room' } });
  expect([await guest.heard(), await host.heard()]).toEqual([[], ['주소는 여기예요']]);
});

test('a newcomer sees the pinned notice but not what a reply answers', async () => {
  const { roomId, members } = await room(1);
  const { seq } = await members[0].say({ roomId }, '들어오기 전');
  await setNotice(ctx, roomId, '북문에서 만나요');
  const newcomer = await chatter(server);
  await addToGroup(ctx, roomId, newcomer.id);
  await members[0].say({ roomId, replyToSeq: seq }, '답장');
  expect((await newcomer.call(chatRoutes.room, { params: { id: roomId } })).notice).toBe('북문에서 만나요');
  expect((await newcomer.history(roomId)).items).toMatchObject([{ text: '답장', replyToSeq: seq }]);
  expect((await newcomer.history(roomId, { before: seq + 1 })).items).toEqual([]);
});

test('a lounge holds 1,000, and a member can leave it', async () => {
  const { roomId, members } = await room(1, 'lounge');
  await ctx.db.execute(sql`with crowd as (
    insert into users (language, home_region_id, current_region_id, created_at)
    select 'ko', 'kr-seoul', 'de-berlin', now() from generate_series(2, ${LOUNGE_CAPACITY}) returning id)
    insert into room_members (room_id, user_id, joined_seq, read_seq, joined_at) select ${roomId}, id, 0, 0, now() from crowd`);
  const late = await server.member();
  await expect(addToGroup(ctx, roomId, late.id)).rejects.toThrow('room_full');
  expect((await members[0].rooms()).items).toMatchObject([
    { kind: 'lounge', muted: true, memberCount: LOUNGE_CAPACITY },
  ]);
  await members[0].call(chatRoutes.leave, { params: { id: roomId } });
  await addToGroup(ctx, roomId, late.id);
  expect((await members[0].rooms()).items).toEqual([]);
});
