import type { RoomDetail } from '@hanin/contract/chat';
import type { MemberCard } from '@hanin/contract/members';
import type { Page } from '@hanin/contract/route';
import { and, eq, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { pagedList } from '../../platform/lists';
import { ascending, type Paging } from '../../platform/paging';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { sharedMeetups } from './direct';
import { facesStranger, requireMembership } from './membership';
import { cardInRoom } from './message-rows';
import { findRoom } from './room-list';
import { roomMembers, rooms } from './tables';

/** A blocked member still sees the other in their direct room, or the block would show. */
const isShown = or(eq(rooms.kind, 'direct'), visibleTo(VIEWER, roomMembers.userId));
const inRoom = eq(roomMembers.roomId, sql.placeholder('roomId'));

const readersQuery = prepared((db) =>
  db
    .select({
      userId: roomMembers.userId,
      readSeq: sql<number>`case when ${facesStranger} then 0 else ${roomMembers.readSeq} end`,
      facesStranger,
      memberSince: users.createdAt,
    })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .innerJoin(users, eq(users.id, roomMembers.userId))
    .where(and(inRoom, isShown)),
);

export async function readRoom(ctx: Context, viewerId: string, roomId: string): Promise<z.input<typeof RoomDetail>> {
  const room = await findRoom(ctx, viewerId, roomId);
  const readers = room.kind === 'lounge' ? [] : await readersQuery(ctx).execute({ viewerId, roomId });
  const starter =
    readers.some((reader) => reader.userId === viewerId && reader.facesStranger) &&
    readers.find((reader) => reader.userId !== viewerId);
  const stranger = starter
    ? { memberSince: starter.memberSince, sharedMeetups: await sharedMeetups(ctx, viewerId, starter.userId) }
    : null;
  return Object.assign(room, { readers, stranger });
}

const members = pagedList((db) => ({
  select: db
    .select({ ...cardInRoom, id: roomMembers.userId, joinedAt: roomMembers.joinedAt })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .innerJoin(users, eq(users.id, roomMembers.userId)),
  scope: [inRoom],
  filters: [isShown],
  order: ascending({ id: roomMembers.userId, joinedAt: roomMembers.joinedAt }, 'joinedAt'),
}));

export async function listMembers(
  ctx: Context,
  viewerId: string,
  roomId: string,
  paging: Paging,
): Promise<Page<MemberCard>> {
  await requireMembership(ctx, viewerId, roomId);
  return members(ctx, paging, { viewerId, roomId });
}
