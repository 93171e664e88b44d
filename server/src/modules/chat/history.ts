import { CHANGES_LIMIT, type MessagePage, type MessageRange, type SharedKind } from '@hanin/contract/chat';
import { commonErrors } from '@hanin/contract/errors';
import type { Page } from '@hanin/contract/route';
import { and, asc, desc, eq, gt, gte, isNotNull, lte, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { literal, prepared } from '../../platform/database/prepared';
import type { Paging } from '../../platform/paging';
import { Refusal } from '../../platform/refusal';
import { users } from '../members/tables';
import { requireMembership, ROOM } from './membership';
import { messageColumns, messageIsVisible, shownState, type MessageRow } from './message-rows';
import { mayHoldLink, messages, rooms } from './tables';
import { countUnreadAfter, firstUnreadAfter, HISTORY_REACH, isUnread, mentionsViewer } from './unread';
import { viewsFor, type MessageView } from './views';

const AFTER = sql`${sql.placeholder('after')}::int`;
const THROUGH = sql.placeholder('through');
const inRange = and(eq(messages.roomId, ROOM), gt(messages.seq, AFTER), lte(messages.seq, THROUGH));
const isShown = sql`${shownState} = 'shown'`;

/**
 * What each way of reading a range of seqs asks of a message: the condition of an index, and what else it must pass.
 * All but `forwards` read from the latest.
 */
const READINGS = {
  forwards: [],
  backwards: [],
  changedSinceSeq: [gte(messages.changedAtSeq, THROUGH)],
  changedSinceRevision: [sql`${messages.revision} > 0 and ${messages.revision} > ${sql.placeholder('changedAfter')}`],
  received: [undefined, isUnread],
  mentions: [isNotNull(messages.mentions), and(isUnread, mentionsViewer)],
  photos: [isNotNull(messages.photoUrl), sql`${users.accountState} <> 'deleted' and ${isShown}`],
  links: [mayHoldLink(messages.text), isShown],
  notices: [sql`${messages.kind} = 'notice'`, isShown],
  polls: [sql`${messages.kind} = 'poll'`, isShown],
  bills: [sql`${messages.kind} = 'bill'`, isShown],
} satisfies Record<string, [indexed?: SQL, others?: SQL]>;
type Reading = keyof typeof READINGS;

const rangeQuery = prepared((db, reading: Reading) =>
  db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(and(inRange, ...READINGS[reading], messageIsVisible))
    .orderBy(reading === 'forwards' ? asc(messages.seq) : desc(messages.seq))
    .limit(sql.placeholder('limit')),
);

/** The latest message of a kind that lies beyond the reach of one request. */
const outOfReachQuery = prepared((db, reading: Reading) =>
  db
    .select({ seq: messages.seq })
    .from(messages)
    .where(and(inRange, READINGS[reading].at(0)))
    .orderBy(sql`${messages.seq} desc offset ${literal(HISTORY_REACH)} limit 1`),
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
  const read = (reading: Reading, range: object = {}): Promise<MessageRow[]> =>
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
  // The reading stops at these two seqs, even if the viewer may see too few of the messages between to fill the page.
  const [olderThrough, newerAfter] = [Math.min(split ?? through, through), Math.max(split ?? through, joinedSeq)];
  const floor = after === undefined ? Math.max(joinedSeq, olderThrough - HISTORY_REACH) : joinedSeq;
  const ceiling = Math.min(through, newerAfter + HISTORY_REACH);
  const [older, newer, changed] = await Promise.all([
    after === undefined ? read('backwards', { after: floor, through: olderThrough }) : [],
    split === undefined ? [] : read('forwards', { after: newerAfter, through: ceiling }),
    after === undefined ? [] : read(changes, { through: after, changedAfter, limit: CHANGES_LIMIT }),
  ]);

  const olderWanted = Math.max(limit - newer.length, Math.floor(limit / 2));
  const rows = [...older.slice(0, olderWanted).reverse(), ...newer.slice(0, limit)];
  const hasOlder = older.length > olderWanted || floor > joinedSeq;
  const fromSeq = (older.length > olderWanted && rows[0]?.seq) || floor + 1;
  const throughSeq = (newer.length > limit && rows.at(-1)?.seq) || ceiling;
  const edge = split === undefined ? hasOlder && fromSeq : throughSeq < through && throughSeq;
  const [views, unreadBeyond] = await Promise.all([
    viewsFor(ctx, viewerId, [...rows, ...changed]),
    split === undefined ? null : unread('count', throughSeq),
  ]);
  return {
    items: views.slice(0, rows.length),
    changed: views.slice(rows.length),
    nextCursor: edge ? String(edge) : null,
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
  const range = { viewerId, roomId, after: joinedSeq, through, limit: limit + 1 };
  const [unreached] = through - joinedSeq > HISTORY_REACH ? await outOfReachQuery(ctx, kind).execute(range) : [];
  const rows = await rangeQuery(ctx, kind).execute({ ...range, after: unreached?.seq ?? joinedSeq });
  const edge = rows.length > limit ? rows[limit - 1]?.seq : unreached && unreached.seq + 1;
  return { items: await viewsFor(ctx, viewerId, rows.slice(0, limit)), nextCursor: edge ? String(edge) : null };
}
