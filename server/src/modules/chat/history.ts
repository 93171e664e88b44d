import type { MessagePage } from '@hanin/contract/chat';
import { and, asc, desc, eq, gt, gte, lte, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { reading, together, type Reading } from '../../platform/database/reading';
import { LIMIT } from '../../platform/paging';
import { users } from '../members/tables';
import { requireMembership, ROOM } from './membership';
import { messageColumns, messageIsVisible, signed, type MessageRow } from './message-rows';
import { messages, rooms } from './tables';

/** More than an app keeps of a room. */
const CHANGES_LIMIT = 500;

/** Hidden from the planner like `LIMIT`, so that one plan serves every room. */
const bound = (name: string): SQL => sql`(select ${sql.placeholder(name)}::int)`;
const THROUGH = bound('through');

type Range = 'forwards' | 'backwards' | 'changed';

const rangeQuery = reading((db, which: Range) => {
  // The sum keeps a search for changes on their own index, and off a walk through the whole room.
  const seq = which === 'changed' ? sql`${messages.seq} + 0` : sql`${messages.seq}`;
  return db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        eq(messages.roomId, ROOM),
        gt(seq, bound('after')),
        lte(seq, THROUGH),
        which === 'changed' ? gte(messages.changedAtSeq, THROUGH) : undefined,
        messageIsVisible,
      ),
    )
    .orderBy(which === 'forwards' ? asc(seq) : desc(seq))
    .limit(LIMIT);
});

export async function readMessages(
  ctx: Context,
  viewerId: string,
  roomId: string,
  { after, before = Infinity, limit }: { after?: number; before?: number; limit: number },
): Promise<z.input<typeof MessagePage>> {
  // Messages are numbered in commit order, so all up to `lastSeq` are there for the next query.
  const { joinedSeq, lastSeq } = await requireMembership(ctx, viewerId, roomId);
  const read = (which: Range, range: object): Reading<MessageRow[]> =>
    rangeQuery(ctx, { viewerId, roomId, ...range }, which).map((rows) => rows.map((row) => signed(ctx, row)));

  const forwards = after !== undefined;
  const through = Math.max(Math.min(before - 1, lastSeq), 0);
  const { rows, changed } = await together(ctx, {
    rows: read(forwards ? 'forwards' : 'backwards', {
      after: Math.max(after ?? 0, joinedSeq),
      through,
      limit: limit + 1,
    }),
    changed: forwards ? read('changed', { after: joinedSeq, through: after, limit: CHANGES_LIMIT }) : [],
  });

  const edge = rows.length > limit ? rows[limit - 1] : undefined;
  const items = rows.slice(0, limit);
  return {
    items: forwards ? items : items.reverse(),
    nextCursor: edge ? String(edge.seq) : null,
    throughSeq: forwards && edge ? edge.seq : through,
    changed,
  };
}
