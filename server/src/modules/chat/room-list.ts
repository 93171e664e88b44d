import { chatErrors, UNREAD_CAP, type Room, type RoomPage } from '@hanin/contract/chat';
import { and, eq, gt, isNull, lte, ne, not, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { keyset, toPage } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { users } from '../members/tables';
import { notBlocked, VIEWER } from '../members/visibility';
import { isOpenTo, ROOM } from './membership';
import { cardInRoom, messageColumns, messageIsVisible, signed } from './message-rows';
import { messages, roomMembers, rooms } from './tables';

type RoomRow = z.input<typeof Room>;

function fromRoomMessages(condition: SQL | undefined): SQL {
  return sql`from ${messages} left join ${users} on ${users.id} = ${messages.senderId}
    where ${and(eq(messages.roomId, roomMembers.roomId), condition, messageIsVisible)}`;
}

const isUnread = and(gt(messages.seq, roomMembers.readSeq), isNull(messages.system), ne(messages.senderId, VIEWER));

/** The one calculation behind both a room's count and the tab badge. */
const unread = sql<number>`(select count(*)::int from (
  select ${fromRoomMessages(isUnread)} order by ${messages.seq} limit ${sql.raw(String(UNREAD_CAP))}) as unread)`;

const isListed = and(isOpenTo(VIEWER), not(roomMembers.tucked));
const order = keyset('desc', rooms.lastMessageAt, rooms.id);

/** The page is chosen first, so that the work for each room does not grow with the number of rooms. */
const pageOfRooms = sql`array(
  select ${rooms.id} from ${roomMembers} join ${rooms} on ${rooms.id} = ${roomMembers.roomId}
  where ${and(isListed, order.after)} order by ${sql.join(order.orderBy, sql`, `)} limit ${sql.placeholder('limit')})`;

const roomsQuery = prepared((db, one: boolean) =>
  db
    .select({
      id: rooms.id,
      kind: rooms.kind,
      title: rooms.title,
      meetupId: rooms.meetupId,
      regionId: rooms.regionId,
      peer: cardInRoom,
      notice: sql<
        string | null
      >`case when ${rooms.noticeAuthorId} is null or ${notBlocked(VIEWER, rooms.noticeAuthorId)} then ${rooms.notice} end`,
      muted: roomMembers.muted,
      memberCount: sql<number>`(select count(*)::int from ${roomMembers} others where others.room_id = ${rooms.id})`,
      unread,
      lastSeq: rooms.lastSeq,
      readSeq: roomMembers.readSeq,
      lastMessageAt: rooms.lastMessageAt,
      lastMessageId: sql<string | null>`(select ${messages.id}
        ${fromRoomMessages(and(gt(messages.seq, roomMembers.joinedSeq), lte(messages.seq, rooms.lastSeq)))}
        order by ${messages.seq} desc limit 1)`,
    })
    .from(rooms)
    .innerJoin(roomMembers, and(eq(roomMembers.roomId, rooms.id), isOpenTo(VIEWER)))
    .leftJoin(users, eq(users.id, roomMembers.peerId))
    .where(one ? eq(rooms.id, ROOM) : sql`${rooms.id} = any(${pageOfRooms})`)
    .orderBy(...order.orderBy),
);

const totalUnreadQuery = prepared((db) =>
  db
    .select({ total: sql<number>`coalesce(sum(${unread}), 0)::int` })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(and(isListed, gt(rooms.lastSeq, roomMembers.readSeq))),
);

const messagesByIdQuery = prepared((db) =>
  db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(sql`${messages.id} = any(${sql.placeholder('ids')}::uuid[])`),
);

async function selectRooms(ctx: Context, one: boolean, values: Record<string, unknown>): Promise<RoomRow[]> {
  const rows = await roomsQuery(ctx, one).execute(values);
  const last = await messagesByIdQuery(ctx).execute({ ids: rows.flatMap((row) => row.lastMessageId ?? []) });
  const byId = new Map(last.map((message) => [message.id, signed(ctx, message)]));
  return rows.map((row) => Object.assign(row, { lastMessage: byId.get(row.lastMessageId ?? '') ?? null }));
}

export async function listRooms(
  ctx: Context,
  viewerId: string,
  query: { cursor?: string; limit: number },
): Promise<z.input<typeof RoomPage>> {
  const [rows, [sum]] = await Promise.all([
    selectRooms(ctx, false, { viewerId, ...order.values(query) }),
    totalUnreadQuery(ctx).execute({ viewerId }),
  ]);
  const page = toPage(rows, query.limit, (room) => room.lastMessageAt);
  // With one page the badge is its sum, which no message between the two queries can put out of step.
  const isWhole = !query.cursor && page.nextCursor === null;
  return { ...page, totalUnread: isWhole ? rows.reduce((total, room) => total + room.unread, 0) : (sum?.total ?? 0) };
}

export async function findRoom(ctx: Context, viewerId: string, roomId: string): Promise<RoomRow> {
  return found((await selectRooms(ctx, true, { viewerId, roomId }))[0], chatErrors.not_in_room);
}
