import { chatErrors, type Message, type MessagePage } from '@hanin/contract/chat';
import { and, asc, desc, eq, gt, isNotNull, lt, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { found } from '../../platform/refusal';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { messages, roomMembers, rooms } from './tables';

export type MessageRow = z.input<typeof Message>;

/** For a query that joins `rooms` and left-joins `users` as the sender. */
export const messageColumns = {
  id: messages.id,
  roomId: messages.roomId,
  seq: messages.seq,
  clientId: messages.clientId,
  senderId: messages.senderId,
  sender: memberCard(rooms.regionId),
  text: messages.text,
  system: messages.system,
  createdAt: messages.createdAt,
};

/** A system line reaches every member, whoever it is about. */
export const messageIsVisible = or(isNotNull(messages.system), visibleTo(VIEWER));

const ROOM = sql.placeholder('roomId');

const membershipQuery = prepared((db) =>
  db
    .select({ joinedSeq: roomMembers.joinedSeq, lastSeq: rooms.lastSeq })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(and(eq(roomMembers.roomId, ROOM), eq(roomMembers.userId, VIEWER))),
);

export async function requireMembership(
  ctx: Context,
  viewerId: string,
  roomId: string,
): Promise<{ joinedSeq: number; lastSeq: number }> {
  return found((await membershipQuery(ctx).execute({ viewerId, roomId }))[0], chatErrors.not_in_room);
}

const rangeQuery = prepared((db, forwards: boolean) =>
  db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        eq(messages.roomId, ROOM),
        gt(messages.seq, sql.placeholder('after')),
        lt(messages.seq, sql.placeholder('before')),
        messageIsVisible,
      ),
    )
    .orderBy(forwards ? asc(messages.seq) : desc(messages.seq))
    .limit(sql.placeholder('limit')),
);

interface Range {
  after?: number;
  before?: number;
  limit: number;
}

export async function readMessages(
  ctx: Context,
  viewerId: string,
  roomId: string,
  range: Range,
): Promise<z.input<typeof MessagePage>> {
  // Messages are numbered in commit order, so all up to `lastSeq` are there for the second query.
  const { joinedSeq, lastSeq } = await requireMembership(ctx, viewerId, roomId);
  const forwards = range.after !== undefined;
  const after = Math.max(range.after ?? 0, joinedSeq);
  const before = Math.min(range.before ?? Infinity, lastSeq + 1);
  const rows = await rangeQuery(ctx, forwards).execute({ viewerId, roomId, after, before, limit: range.limit + 1 });

  const edge = rows.length > range.limit ? rows[range.limit - 1] : undefined;
  const items = rows.slice(0, range.limit);
  return {
    items: forwards ? items : items.reverse(),
    nextCursor: edge ? String(edge.seq) : null,
    throughSeq: forwards && edge ? edge.seq : Math.max(before - 1, 0),
  };
}
