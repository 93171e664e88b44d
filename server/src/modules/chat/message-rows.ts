import type { Message, SubjectCard } from '@hanin/contract/chat';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { signPhotoUrl } from '../media/photos';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { messages, rooms } from './tables';

export type MessageRow = z.input<typeof Message>;

/** A deletion changes all of a member's messages for readers at once, and their rows afterwards. */
const state = sql<MessageRow['state']>`case
  when ${users.accountState} = 'deleted' and ${messages.system} is null
    and (${users.isErasingText} or ${messages.text} is null) then 'deleted'
  else ${messages.state} end`;

const whileShown = <Value>(column: SQLWrapper): SQL<Value | null> =>
  sql`case when ${state} = 'shown' then ${column} end`;

/** For a query that joins `rooms` and `users`. In a direct room, a member stands where they are now. */
export const cardInRoom = memberCard(sql`coalesce(${rooms.regionId}, ${users.currentRegionId})`);

/** For a query that joins `rooms` and left-joins `users` as the sender. Pass each row through `signed`. */
export const messageColumns = {
  id: messages.id,
  roomId: messages.roomId,
  seq: messages.seq,
  clientId: messages.clientId,
  senderId: messages.senderId,
  sender: cardInRoom,
  state,
  text: whileShown<string>(messages.text),
  photoUrl: whileShown<string>(sql`case when ${users.accountState} <> 'deleted' then ${messages.photoUrl} end`),
  replyToSeq: whileShown<number>(messages.replyToSeq),
  about: whileShown<SubjectCard>(messages.about),
  system: messages.system,
  createdAt: messages.createdAt,
};

export function signed<Row extends MessageRow>(ctx: Context, row: Row): Row {
  if (row.photoUrl) row.photoUrl = signPhotoUrl(ctx, row.photoUrl);
  return row;
}

export function notWithheldFrom(userId: SQLWrapper | string): SQL {
  return sql`${userId} <> all(${messages.withheldFrom})`;
}

/**
 * A system line reaches every member, whoever it is about. A direct room is closed to a blocker as a whole,
 * and keeps its history for the blocked member, who would otherwise learn of the block.
 */
export const messageIsVisible = sql`(${notWithheldFrom(VIEWER)} and (${messages.system} is not null
  or ${visibleTo(VIEWER, messages.senderId, { afterDeletion: 'blanked' })}
  or (${rooms.kind} = 'direct' and ${users.accountState} <> 'banned')))`;

/** One message, whoever may see it. */
export async function findMessage(ctx: Context, ...conditions: SQL[]): Promise<MessageRow | undefined> {
  const [row] = await ctx.db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(and(...conditions));
  return row && signed(ctx, row);
}
