import { chatErrors, UNREAD_CAP, type Room, type RoomPage } from '@hanin/contract/chat';
import { and, eq, gt, inArray, isNull, ne, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/database/database';
import { prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { descending, toPage, type Paging } from '../../platform/paging';
import { orRefuse } from '../../platform/refusal';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { isOpenTo, ROOM } from './membership';
import { cardInRoom, messageColumns, messageIsVisible, signed } from './message-rows';
import { peerBanColumns } from './saved-conversation';
import { messages, roomMembers, rooms } from './tables';

type RoomRow = z.input<typeof Room>;

const PREVIEW_REACH = 200;

/** Among the room's latest few, so that a member who blocked its senders does not cause a walk through it all. */
function fromLatest(count: number, afterSeq: SQLWrapper, condition?: SQL): SQL {
  const isLatest = sql`${messages.seq} between greatest(${afterSeq}, ${rooms.lastSeq} - ${count}) + 1 and ${rooms.lastSeq}`;
  return sql`from ${messages} left join ${users} on ${users.id} = ${messages.senderId}
    where ${and(eq(messages.roomId, roomMembers.roomId), isLatest, condition, messageIsVisible)}`;
}

const isUnread = and(isNull(messages.system), ne(messages.senderId, VIEWER));

/** The one calculation behind both a room's count and the tab badge. */
const unread = sql<number>`(select count(*)::int from (
  select ${fromLatest(2 * UNREAD_CAP, roomMembers.readSeq, isUnread)} order by ${messages.seq} limit ${UNREAD_CAP}) as unread)`;

const isListed = and(isOpenTo(VIEWER), not(roomMembers.hiddenFromList));
const order = descending(rooms, 'lastMessageAt');

/** The page is chosen first, so that the work for each room does not grow with the number of rooms. */
function pageOfRooms(db: Db): SQLWrapper {
  return db
    .select({ id: rooms.id })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(and(isListed, order.after))
    .orderBy(...order.orderBy)
    .limit(sql.placeholder('limit'));
}

const roomsQuery = prepared((db, one: boolean) =>
  db
    .select({
      id: rooms.id,
      kind: rooms.kind,
      title: rooms.title,
      meetupId: rooms.meetupId,
      regionId: rooms.regionId,
      peer: cardInRoom,
      ...peerBanColumns,
      notice: sql<
        string | null
      >`case when ${rooms.noticeAuthorId} is null or ${visibleTo(VIEWER, rooms.noticeAuthorId)} then ${rooms.notice} end`,
      muted: roomMembers.muted,
      memberCount: sql<number>`(select count(*)::int from ${roomMembers} others where others.room_id = ${rooms.id})`,
      unread,
      lastSeq: rooms.lastSeq,
      readSeq: roomMembers.readSeq,
      lastMessageAt: rooms.lastMessageAt,
      lastMessageId: sql<string | null>`(select ${messages.id}
        ${fromLatest(PREVIEW_REACH, roomMembers.joinedSeq)}
        order by ${messages.seq} desc limit 1)`,
    })
    .from(rooms)
    .innerJoin(roomMembers, and(eq(roomMembers.roomId, rooms.id), isOpenTo(VIEWER)))
    .leftJoin(users, eq(users.id, roomMembers.peerId))
    .where(one ? eq(rooms.id, ROOM) : inArray(rooms.id, pageOfRooms(db)))
    .orderBy(...order.orderBy),
);

const totalUnreadQuery = prepared((db) =>
  db
    .select({ total: sql<number>`coalesce(sum(${unread}), 0)::int` })
    .from(rooms)
    .innerJoin(roomMembers, eq(roomMembers.roomId, rooms.id))
    .where(and(isListed, not(roomMembers.muted), gt(rooms.lastSeq, roomMembers.readSeq))),
);

const messagesByIdQuery = prepared((db) =>
  db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(sql`${messages.id} = any(${sql.placeholder('ids')}::uuid[])`),
);

async function withLastMessages<Row extends { lastMessageId: string | null }>(
  ctx: Context,
  rows: Row[],
): Promise<(Row & Pick<RoomRow, 'lastMessage'>)[]> {
  const last = await messagesByIdQuery(ctx).execute({ ids: rows.flatMap((row) => row.lastMessageId ?? []) });
  const byId = new Map(last.map((message) => [message.id, signed(ctx, message)]));
  return rows.map((row) => Object.assign(row, { lastMessage: byId.get(row.lastMessageId ?? '') ?? null }));
}

export async function listRooms(ctx: Context, viewerId: string, paging: Paging): Promise<z.input<typeof RoomPage>> {
  // On one snapshot, so that no message can put the badge out of step with the rooms.
  const [rows, sum] = await ctx.snapshot(() =>
    Promise.all([
      roomsQuery(ctx, false).execute({ viewerId, ...order.values(paging) }),
      totalUnreadQuery(ctx).execute({ viewerId }),
    ]),
  );
  const { items, nextCursor } = toPage(rows, paging.limit, 'lastMessageAt');
  return { items: await withLastMessages(ctx, items), nextCursor, totalUnread: singleRow(sum).total };
}

export async function findRoom(ctx: Context, viewerId: string, roomId: string): Promise<RoomRow> {
  const [room] = await withLastMessages(ctx, await roomsQuery(ctx, true).execute({ viewerId, roomId }));
  return orRefuse(room, chatErrors.not_in_room);
}
