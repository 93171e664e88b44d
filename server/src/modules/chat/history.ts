import { CHANGES_LIMIT, type MessagePage, type MessageRange, type SharedKind } from '@hanin/contract/chat';
import { commonErrors } from '@hanin/contract/errors';
import type { Page } from '@hanin/contract/route';
import { and, asc, desc, eq, gt, gte, lte, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import type { Paging } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';
import { users } from '../members/tables';
import { requireMembership, ROOM } from './membership';
import { messageColumns, messageIsVisible, shownState, type MessageRow } from './message-rows';
import { mayHoldLink, messages, rooms } from './tables';
import { countUnreadAfter, firstUnreadAfter, isUnread, mentionsViewer } from './unread';
import { viewsFor, type MessageView } from './views';

const AFTER = sql`${sql.placeholder('after')}::int`;
const THROUGH = sql.placeholder('through');
const whileShown = (condition: SQL): SQL => sql`${condition} and ${shownState} = 'shown'`;

/** What each way of reading a range of seqs asks of a message. All but `forwards` read from the latest. */
const READINGS = {
  forwards: undefined,
  backwards: undefined,
  changedSinceSeq: gte(messages.changedAtSeq, THROUGH),
  changedSinceRevision: sql`${messages.revision} > 0 and ${messages.revision} > ${sql.placeholder('changedAfter')}`,
  received: isUnread,
  mentions: and(isUnread, mentionsViewer),
  photos: whileShown(sql`${messages.photoUrl} is not null and ${users.accountState} <> 'deleted'`),
  links: whileShown(mayHoldLink(messages.text)),
  notices: whileShown(sql`${messages.kind} = 'notice'`),
  polls: whileShown(sql`${messages.kind} = 'poll'`),
  bills: whileShown(sql`${messages.kind} = 'bill'`),
};

const rangeQuery = prepared((db, reading: keyof typeof READINGS) =>
  db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        eq(messages.roomId, ROOM),
        gt(messages.seq, AFTER),
        lte(messages.seq, THROUGH),
        READINGS[reading],
        messageIsVisible,
      ),
    )
    .orderBy(reading === 'forwards' ? asc(messages.seq) : desc(messages.seq))
    .limit(sql.placeholder('limit')),
);

const unreadQuery = prepared((db, what: 'first' | 'count') =>
  db
    .select({ value: sql<number | null>`${what === 'first' ? firstUnreadAfter(AFTER) : countUnreadAfter(AFTER)}` })
    .from(rooms)
    .where(eq(rooms.id, ROOM)),
);

export async function readMessages(
  ctx: Context,
  viewerId: string,
  roomId: string,
  { after, before = Infinity, around, unreadAfter, changedAfter, limit }: MessageRange,
): Promise<z.input<typeof MessagePage>> {
  // Messages and their changes are numbered in commit order, so all up to these numbers are there for the next query.
  const { joinedSeq, readSeq, lastSeq, revision } = await requireMembership(ctx, viewerId, roomId);
  const through = Math.max(Math.min(before - 1, lastSeq), 0);
  const read = (reading: keyof typeof READINGS, range: object = {}): Promise<MessageRow[]> =>
    rangeQuery(ctx, reading).execute({ viewerId, roomId, after: joinedSeq, through, limit: limit + 1, ...range });
  async function unread(what: 'first' | 'count', seq: number): Promise<number | null> {
    const from = Math.max(seq, readSeq, joinedSeq);
    if (from >= lastSeq) return null;
    return (await unreadQuery(ctx, what).execute({ viewerId, roomId, after: from }))[0]?.value ?? null;
  }

  const firstUnreadSeq = unreadAfter === undefined ? null : await unread('first', unreadAfter);
  const middle = firstUnreadSeq ?? around;
  // The page is made of the messages up to this seq, read backwards, and those after it, read forwards.
  const split = after ?? (middle === undefined ? undefined : middle - 1);
  const changes = changedAfter === undefined ? 'changedSinceSeq' : 'changedSinceRevision';
  const [older, newer, changed] = await Promise.all([
    after === undefined ? read('backwards', { through: Math.min(split ?? through, through) }) : [],
    split === undefined ? [] : read('forwards', { after: Math.max(split, joinedSeq) }),
    after === undefined ? [] : read(changes, { through: after, changedAfter, limit: CHANGES_LIMIT }),
  ]);

  const olderWanted = Math.max(limit - newer.length, Math.floor(limit / 2));
  const rows = [...older.slice(0, olderWanted).reverse(), ...newer.slice(0, limit)];
  const [hasOlder, hasNewer] = [older.length > olderWanted, newer.length > limit];
  const edge = split === undefined ? hasOlder && rows[0] : hasNewer && rows.at(-1);
  const throughSeq = hasNewer && edge ? edge.seq : through;
  const [views, unreadBeyond] = await Promise.all([
    viewsFor(ctx, viewerId, [...rows, ...changed]),
    split === undefined ? null : unread('count', throughSeq),
  ]);
  return {
    items: views.slice(0, rows.length),
    changed: views.slice(rows.length),
    nextCursor: edge ? String(edge.seq) : null,
    throughSeq,
    revision,
    hasOlder,
    readSeq,
    firstUnreadSeq,
    unreadBeyond: unreadBeyond ?? 0,
  };
}

/** One kind of a room's messages, such as those with photos, latest first. The cursor is a seq. */
export async function listLatest(
  ctx: Context,
  viewerId: string,
  roomId: string,
  { kind, cursor, limit }: Paging & { kind: SharedKind | 'received' | 'mentions' },
): Promise<Page<MessageView>> {
  if (cursor && !/^\d{1,9}$/.test(cursor)) throw new Refusal(commonErrors.invalid, { field: 'cursor' });
  const { joinedSeq, lastSeq } = await requireMembership(ctx, viewerId, roomId);
  const through = cursor ? Number(cursor) - 1 : lastSeq;
  const rows = await rangeQuery(ctx, kind).execute({ viewerId, roomId, after: joinedSeq, through, limit: limit + 1 });
  return {
    items: await viewsFor(ctx, viewerId, rows.slice(0, limit)),
    nextCursor: rows.length > limit ? String(rows[limit - 1]?.seq) : null,
  };
}
