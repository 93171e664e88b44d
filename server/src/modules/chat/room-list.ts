import { chatErrors, type Room, type RoomFilter, type RoomPage } from '@hanin/contract/chat';
import { and, eq, gt, inArray, ne, not, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { asTypical, prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { descending, toPage, type Paging } from '../../platform/paging';
import { orRefuse } from '../../platform/refusal';
import { users } from '../members/tables';
import { VIEWER } from '../members/visibility';
import { facesStranger, isOpenTo, ROOM } from './membership';
import { cardInRoom, messageColumns } from './message-rows';
import { noticeColumns } from './pinned-notice';
import { peerBanColumns } from './saved-conversation';
import { messages, roomMembers, rooms } from './tables';
import { countUnreadAfter, countUnreadMentions, firstUnreadMention, visibleAfter } from './unread';
import { viewsFor } from './views';

type RoomRow = z.input<typeof Room>;

/** How far back a room's last message is looked for. */
export const PREVIEW_REACH = 200;

/** Most rooms have been read to the end, and need no look at their messages. */
const ifBehind = <Value>(value: SQL<Value>, otherwise: SQL): SQL<Value> =>
  sql`case when ${rooms.lastSeq} > ${roomMembers.readSeq} then ${value} else ${otherwise} end`;

const unread = ifBehind(countUnreadAfter(roomMembers.readSeq), sql`0`);
const unreadMentions = ifBehind(countUnreadMentions, sql`0`);
const lastMessageAt = sql`coalesce(${roomMembers.lastShownAt}, ${rooms.lastMessageAt})`.mapWith(rooms.lastMessageAt);

/** A pinned room is dated far ahead, so that one time orders the whole list and serves as its cursor. */
const sortedAt =
  sql`case when ${roomMembers.pinned} then ${lastMessageAt} + interval '1000 years' else ${lastMessageAt} end`.mapWith(
    rooms.lastMessageAt,
  );

const isListed = and(isOpenTo(asTypical(VIEWER)), not(roomMembers.hiddenFromList));
const order = descending({ id: rooms.id, sortedAt }, 'sortedAt');

const FILTERS: Record<RoomFilter | 'all', SQL | undefined> = {
  all: undefined,
  groups: ne(rooms.kind, 'direct'),
  direct: eq(rooms.kind, 'direct'),
  unread: sql`${unread} > 0`,
  requests: facesStranger,
};

/** The page is chosen first, so that the work for each room does not grow with the number of rooms. */
function pageOfRooms(db: Db, filter: keyof typeof FILTERS): SQLWrapper {
  return db
    .select({ id: rooms.id })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(and(isListed, FILTERS[filter], order.after))
    .orderBy(...order.orderBy)
    .limit(sql.placeholder('limit'));
}

const roomsQuery = prepared((db, which: keyof typeof FILTERS | 'one') =>
  db
    .select({
      id: rooms.id,
      kind: rooms.kind,
      title: rooms.title,
      meetupId: rooms.meetupId,
      regionId: rooms.regionId,
      peer: cardInRoom,
      ...peerBanColumns,
      ...noticeColumns,
      isRequest: facesStranger,
      muted: roomMembers.muted,
      pinned: roomMembers.pinned,
      memberCount: sql<number>`(select count(*)::int from ${roomMembers} others where others.room_id = ${rooms.id})`,
      unread,
      unreadMentions,
      mentionSeq: ifBehind(firstUnreadMention, sql`null`),
      lastSeq: rooms.lastSeq,
      readSeq: roomMembers.readSeq,
      lastMessageAt,
      sortedAt,
      lastMessageId: sql<string | null>`(select ${messages.id}
        ${visibleAfter(sql`greatest(${roomMembers.joinedSeq}, ${rooms.lastSeq} - ${PREVIEW_REACH})`)}
        order by ${messages.seq} desc limit 1)`,
    })
    .from(rooms)
    .innerJoin(roomMembers, and(eq(roomMembers.roomId, rooms.id), isOpenTo(asTypical(VIEWER))))
    .leftJoin(users, eq(users.id, roomMembers.peerId))
    .where(which === 'one' ? eq(rooms.id, ROOM) : inArray(rooms.id, pageOfRooms(db, which)))
    .orderBy(...order.orderBy),
);

const totalsQuery = prepared((db) =>
  db
    .select({
      totalUnread: sql<number>`coalesce(sum(case when ${roomMembers.muted} then ${unreadMentions} else ${unread} end), 0)::int`,
      requestCount: sql<number>`(count(*) filter (where ${facesStranger}))::int`,
    })
    .from(rooms)
    .innerJoin(roomMembers, eq(roomMembers.roomId, rooms.id))
    .where(and(isListed, or(gt(rooms.lastSeq, roomMembers.readSeq), facesStranger))),
);

const messagesByIdQuery = prepared((db) =>
  db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(sql`${messages.id} = any(${sql.placeholder('ids')}::uuid[])`),
);

async function withPreviews<Row extends { lastMessageId: string | null; meetupId: string | null }>(
  ctx: Context,
  viewerId: string,
  rows: Row[],
): Promise<(Row & Pick<RoomRow, 'lastMessage' | 'cover'>)[]> {
  const [ids, meetupIds] = [rows.flatMap((row) => row.lastMessageId ?? []), rows.flatMap((row) => row.meetupId ?? [])];
  const [lastRows, covers] = await Promise.all([
    messagesByIdQuery(ctx).execute({ ids }),
    ctx.modules.find((module) => module.meetupCovers)?.meetupCovers?.(ctx, viewerId, meetupIds),
  ]);
  const lastMessages = await viewsFor(ctx, viewerId, lastRows);
  return rows.map((row) => ({
    ...row,
    lastMessage: lastMessages.find(({ id }) => id === row.lastMessageId) ?? null,
    cover: covers?.find(({ id }) => id === row.meetupId) ?? null,
  }));
}

export async function listRooms(
  ctx: Context,
  viewerId: string,
  { filter, ...paging }: Paging & { filter?: RoomFilter },
): Promise<z.input<typeof RoomPage>> {
  // On one snapshot, so that no message can put the badge out of step with the rooms.
  const [rows, totals] = await ctx.snapshot(() =>
    Promise.all([
      roomsQuery(ctx, filter ?? 'all').execute({ viewerId, ...order.values(paging) }),
      totalsQuery(ctx).execute({ viewerId }),
    ]),
  );
  const { items, nextCursor } = toPage(rows, paging.limit, 'sortedAt');
  return { items: await withPreviews(ctx, viewerId, items), nextCursor, ...singleRow(totals) };
}

export async function findRoom(ctx: Context, viewerId: string, roomId: string): Promise<RoomRow> {
  const [room] = await withPreviews(ctx, viewerId, await roomsQuery(ctx, 'one').execute({ viewerId, roomId }));
  return orRefuse(room, chatErrors.not_in_room);
}
