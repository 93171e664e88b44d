import { chatErrors, chatEvents, type Room } from '@hanin/contract/chat';
import type { Page } from '@hanin/contract/route';
import { and, eq, gt, inArray, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { keyset, toPage } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { users } from '../members/tables';
import { VIEWER } from '../members/visibility';
import { messageColumns, messageIsVisible, requireMembership } from './history';
import { messages, roomMembers, rooms } from './tables';

type RoomRow = z.input<typeof Room>;

function fromRoomMessages(condition: SQL | undefined): SQL {
  return sql`from ${messages} left join ${users} on ${users.id} = ${messages.senderId}
    where ${and(eq(messages.roomId, roomMembers.roomId), condition, messageIsVisible)}`;
}

/** The one calculation behind both a room's count and the tab badge. */
const unread = sql<number>`(select count(*)::int ${fromRoomMessages(and(gt(messages.seq, roomMembers.readSeq), isNull(messages.system), ne(messages.senderId, VIEWER)))})`;

const order = keyset('desc', rooms.lastMessageAt, rooms.id);

const roomsQuery = prepared((db, one: boolean) =>
  db
    .select({
      id: rooms.id,
      kind: rooms.kind,
      title: rooms.title,
      meetupId: rooms.meetupId,
      lastMessageAt: rooms.lastMessageAt,
      memberCount: sql<number>`(select count(*)::int from ${roomMembers} others where others.room_id = ${rooms.id})`,
      unread,
      lastMessageId: sql<
        string | null
      >`(select ${messages.id} ${fromRoomMessages(gt(messages.seq, roomMembers.joinedSeq))} order by ${messages.seq} desc limit 1)`,
    })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(and(eq(roomMembers.userId, VIEWER), one ? eq(rooms.id, sql.placeholder('roomId')) : order.after))
    .orderBy(...order.orderBy)
    .limit(sql.placeholder('limit')),
);

const totalUnreadQuery = prepared((db) =>
  db
    .select({ total: sql<number>`coalesce(sum(${unread}), 0)::int` })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(and(eq(roomMembers.userId, VIEWER), gt(rooms.lastSeq, roomMembers.readSeq))),
);

async function withLastMessages(
  ctx: Context,
  rows: (Omit<RoomRow, 'lastMessage'> & { lastMessageId: string | null })[],
): Promise<RoomRow[]> {
  const last = await ctx.db
    .select(messageColumns)
    .from(messages)
    .innerJoin(rooms, eq(rooms.id, messages.roomId))
    .leftJoin(users, eq(users.id, messages.senderId))
    .where(
      inArray(
        messages.id,
        rows.flatMap((row) => row.lastMessageId ?? []),
      ),
    );
  return rows.map((row) => ({ ...row, lastMessage: last.find(({ id }) => id === row.lastMessageId) ?? null }));
}

export async function listRooms(
  ctx: Context,
  viewerId: string,
  query: { cursor?: string; limit: number },
): Promise<Page<RoomRow> & { totalUnread: number }> {
  const rows = await roomsQuery(ctx, false).execute({ viewerId, ...order.values(query) });
  const [sum] = await totalUnreadQuery(ctx).execute({ viewerId });
  return {
    ...toPage(await withLastMessages(ctx, rows), query.limit, (room) => room.lastMessageAt),
    totalUnread: sum?.total ?? 0,
  };
}

export async function readRoom(ctx: Context, viewerId: string, roomId: string): Promise<RoomRow> {
  const rows = await roomsQuery(ctx, true).execute({ viewerId, roomId, limit: 1 });
  return found((await withLastMessages(ctx, rows))[0], chatErrors.not_in_room);
}

export async function markRead(ctx: Context, userId: string, mark: { roomId: string; seq: number }): Promise<void> {
  const { roomId } = mark;
  const seq = Math.min(mark.seq, (await requireMembership(ctx, userId, roomId)).lastSeq);
  await ctx.db
    .update(roomMembers)
    .set({ readSeq: sql`greatest(${roomMembers.readSeq}, ${seq})` })
    .where(and(eq(roomMembers.roomId, roomId), eq(roomMembers.userId, userId)));
  ctx.live.send([userId], chatEvents.wasRead, { roomId, seq, userId });
}
