import { chatEvents } from '@hanin/contract/chat';
import type { Localized } from '@hanin/contract/language';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { writing, type Reading } from '../../platform/database/reading';
import { users } from '../members/tables';
import { audience, ROOM } from './membership';
import { messageColumns } from './message-rows';
import { messages, roomMembers, rooms } from './tables';

const { placeholder } = sql;
const [MEMBER, NOW] = [placeholder('userId'), placeholder('now')];

/** Makes the room or takes its next number, seats the member, and stores a line about them under that number. */
const entryQuery = writing((db, isNew: boolean) => {
  const made = db.insert(rooms).values({
    id: ROOM,
    kind: 'group',
    meetupId: placeholder('meetupId'),
    title: placeholder('title'),
    regionId: placeholder('regionId'),
    lastSeq: 1,
    lastMessageAt: NOW,
    createdAt: NOW,
  });
  const advanced = db
    .update(rooms)
    .set({ revision: sql`${rooms.revision} + 1`, lastSeq: sql`${rooms.lastSeq} + 1`, lastMessageAt: sql`${NOW}` })
    .where(eq(rooms.id, ROOM));
  const seq = sql`(select last_seq from entered_room)`;
  const seat = { roomId: ROOM, userId: MEMBER, joinedSeq: sql`${seq} - 1`, readSeq: sql`${seq} - 1`, joinedAt: NOW };
  const line = { roomId: ROOM, seq, senderId: MEMBER, system: placeholder('line'), createdAt: NOW };
  return {
    steps: {
      entered_room: (isNew ? made : advanced).returning(),
      entry_seat: db.insert(roomMembers).values(seat).onConflictDoNothing(),
      entry_line: db.insert(messages).values(line).returning(),
    },
    // Under the tables' names, so that the usual columns read just the new rows.
    select: db
      .with(db.$with('rooms', {}).as(sql`table entered_room`), db.$with('messages', {}).as(sql`table entry_line`))
      .select({ ...messageColumns, others: audience() })
      .from(messages)
      .innerJoin(rooms, eq(rooms.id, messages.roomId))
      .innerJoin(users, eq(users.id, messages.senderId)),
  };
});

interface Entry {
  roomId: string;
  userId: string;
  /** Says that the member came. */
  line: Localized;
  /** For a room that does not exist yet. */
  opening?: { meetupId: string; title: string; regionId: string };
}

/** Adds a member to a meetup's room. Its other members change only under the meetup's lock, which the caller holds. */
export function enterGroup(ctx: Context, { roomId, userId, line, opening }: Entry): Reading<void> {
  const values = Object.assign({ roomId, userId, line, now: ctx.clock.now() }, opening);
  return entryQuery(ctx, values, !!opening).map((lines) => {
    for (const message of lines) {
      const recipients = [userId, ...(message.others?.split(',') ?? [])];
      ctx.live.send(recipients, chatEvents.arrived, message, { stream: roomId, seq: message.seq });
    }
  });
}
