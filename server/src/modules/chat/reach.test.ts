import { blockRoutes } from '@hanin/contract/blocks';
import { chatRoutes } from '@hanin/contract/chat';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { groupOfThree, texts } from '../../testing/chat';
import { serverForFile } from '../../testing/suite';
import { HISTORY_REACH } from './unread';

const server = await serverForFile();
const { host, ann: reader, ben: flooder, roomId } = await groupOfThree(server);

const flood = (count) =>
  server.ctx.db.execute(sql`
    with room as (update rooms set last_seq = last_seq + ${count} where id = ${roomId} returning *)
    insert into messages (room_id, seq, sender_id, text, search_keys, created_at)
    select id, last_seq - ${count} + n, ${flooder.id}, 'spam.example', '{}', last_message_at
    from room, generate_series(1, ${count}::int) n`);

// One request reaches exactly from the last of these back to the third.
const first = await host.say({ roomId }, 'first.example');
await flood(2 * HISTORY_REACH);
const second = await host.say({ roomId }, 'second.example');
await host.say({ roomId }, 'third.example');
await flood(HISTORY_REACH - 2);
await host.say({ roomId }, 'last.example');
await reader.call(blockRoutes.block, { body: { userId: flooder.id } });

async function everyPage(read, cursor?) {
  const { items, nextCursor } = await read(cursor);
  const names = texts(items).map((text) => text.split('.')[0]);
  return [names, ...(nextCursor ? await everyPage(read, nextCursor) : [])];
}

test('history stops within reach of a blocked sender, and its cursors lead to every other message once', async () => {
  const backwards = await everyPage((before) => reader.history(roomId, { before }));
  expect(backwards).toEqual([['third', 'last'], ['second'], [], ['first']]);
  const forwards = await everyPage((after) => reader.history(roomId, { after }), first.seq);
  expect(forwards).toEqual([[], [], ['second', 'third'], ['last']]);
});

test('so does the list of links', async () => {
  const read = (cursor) => reader.call(chatRoutes.shared, { params: { id: roomId }, query: { kind: 'links', cursor } });
  expect(await everyPage(read)).toEqual([['last', 'third'], ['second'], [], ['first']]);
});

test('a page around a message says that there is more beyond its reach on both sides', async () => {
  const throughSeq = second.seq - 1 + HISTORY_REACH;
  expect(await reader.history(roomId, { around: second.seq })).toMatchObject({
    items: [{ text: 'second.example' }, { text: 'third.example' }],
    hasOlder: true,
    throughSeq,
    nextCursor: String(throughSeq),
  });
});

test('if no unread message is within reach, the room opens at the first one near its end', async () => {
  expect((await reader.history(roomId, { unreadAfter: 0 })).firstUnreadSeq).toBe(first.seq);
  expect((await reader.history(roomId, { unreadAfter: first.seq })).firstUnreadSeq).toBe(second.seq + 1);
});
