import { randomUUID } from 'node:crypto';
import type { Localized } from '@hanin/contract/language';
import { eq, sql, type WithSubquery } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { inOrder } from '../../platform/database/in-order';
import { prepared } from '../../platform/database/prepared';
import { append } from './append';
import { ROOM } from './membership';
import { messages, roomMembers, rooms } from './tables';

const { placeholder } = sql;
const seat = { roomId: ROOM, userId: placeholder('userId'), joinedAt: placeholder('now') };

/**
 * Steps for the statement that stores a meetup: its room, with one member and a first line about them.
 * They take the placeholders `roomId`, `meetupId`, `title`, `regionId`, `userId` and `now`.
 */
export function groupOpeningSteps(db: Db, line: Localized): WithSubquery[] {
  const now = placeholder('now');
  const room = db.insert(rooms).values({
    id: ROOM,
    kind: 'group',
    meetupId: placeholder('meetupId'),
    title: placeholder('title'),
    regionId: placeholder('regionId'),
    lastSeq: 1,
    lastMessageAt: now,
    createdAt: now,
  });
  return [
    db.$with('new_room').as(room),
    db.$with('first_member').as(db.insert(roomMembers).values({ ...seat, joinedSeq: 0, readSeq: 0 })),
    db
      .$with('first_line')
      .as(db.insert(messages).values({ roomId: ROOM, seq: 1, senderId: seat.userId, system: line, createdAt: now })),
  ];
}

const enterQuery = prepared((db) => {
  const locked = db.$with('locked').as(
    db
      .update(rooms)
      .set({ revision: sql`${rooms.revision} + 1` })
      .where(eq(rooms.id, ROOM))
      .returning({ lastSeq: rooms.lastSeq }),
  );
  const lastSeq = sql`(select last_seq from ${locked})`;
  return db
    .with(locked)
    .insert(roomMembers)
    .values({ ...seat, joinedSeq: lastSeq, readSeq: lastSeq })
    .onConflictDoNothing();
});

/** Adds a member to a meetup's room and posts a line about them. Call it in a transaction, where it locks the room. */
export async function enterGroup(ctx: Context, roomId: string, userId: string, line: Localized): Promise<void> {
  await inOrder([
    enterQuery(ctx).execute({ roomId, userId, now: ctx.clock.now() }),
    append(ctx, roomId, [{ id: randomUUID(), clientId: randomUUID(), senderId: userId, system: line }]),
  ]);
}
