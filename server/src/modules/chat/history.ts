import type { MessagePage } from '@hanin/contract/chat';
import { and, asc, desc, eq, gt, gte, lte, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { users } from '../members/tables';
import { requireMembership, ROOM } from './membership';
import { messageColumns, messageIsVisible, signed, type MessageRow } from './message-rows';
import { messages, rooms } from './tables';

/** More than an app keeps of a room. */
const CHANGES_LIMIT = 500;

const THROUGH = sql.placeholder('through');

type Range = 'forwards' | 'backwards' | 'changed';

const rangeQuery = prepared((db, which: Range) =>
  db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        eq(messages.roomId, ROOM),
        gt(messages.seq, sql.placeholder('after')),
        lte(messages.seq, THROUGH),
        which === 'changed' ? gte(messages.changedAtSeq, THROUGH) : undefined,
        messageIsVisible,
      ),
    )
    .orderBy(which === 'forwards' ? asc(messages.seq) : desc(messages.seq))
    .limit(sql.placeholder('limit')),
);

export async function readMessages(
  ctx: Context,
  viewerId: string,
  roomId: string,
  { after, before = Infinity, limit }: { after?: number; before?: number; limit: number },
): Promise<z.input<typeof MessagePage>> {
  // Messages are numbered in commit order, so all up to `lastSeq` are there for the next query.
  const { joinedSeq, lastSeq } = await requireMembership(ctx, viewerId, roomId);
  const read = async (which: Range, range: object): Promise<MessageRow[]> =>
    (await rangeQuery(ctx, which).execute({ viewerId, roomId, ...range })).map((row) => signed(ctx, row));

  const forwards = after !== undefined;
  const through = Math.max(Math.min(before - 1, lastSeq), 0);
  const [rows, changed] = await Promise.all([
    read(forwards ? 'forwards' : 'backwards', { after: Math.max(after ?? 0, joinedSeq), through, limit: limit + 1 }),
    forwards ? read('changed', { after: joinedSeq, through: after, limit: CHANGES_LIMIT }) : [],
  ]);

  const edge = rows.length > limit ? rows[limit - 1] : undefined;
  const items = rows.slice(0, limit);
  return {
    items: forwards ? items : items.reverse(),
    nextCursor: edge ? String(edge.seq) : null,
    throughSeq: forwards && edge ? edge.seq : through,
    changed,
  };
}
