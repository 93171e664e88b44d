import type { Reader, RoomDetail } from '@hanin/contract/chat';
import type { MemberCard } from '@hanin/contract/members';
import type { Page } from '@hanin/contract/route';
import { and, eq, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { asTypical, prepared } from '../../platform/database/prepared';
import { pagedList } from '../../platform/lists';
import { ascending, type Paging } from '../../platform/paging';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { organisers } from '../trust/tables';
import { sharedMeetups } from './direct';
import { facesStranger, requireMembership, ROOM } from './membership';
import { cardInRoom } from './message-rows';
import { findRoom } from './room-list';
import { messages, roomMembers, rooms } from './tables';

/** A blocked member still sees the other in their direct room, or the block would show. */
const isShown = or(eq(rooms.kind, 'direct'), visibleTo(VIEWER, roomMembers.userId));
const inRoom = eq(roomMembers.roomId, asTypical(sql`${ROOM}::uuid`));

/** Only the latest are listed, so that a long block does not slow the room down. */
const SKIPPED_LIMIT = 1000;

/** The viewer's messages that a block kept from a reader, and that the reader's mark has passed since. */
const skippedSeqs = sql<number[]>`array(select ${messages.seq} from ${messages}
  where ${messages.roomId} = ${rooms.id} and ${messages.seq} <= ${roomMembers.readSeq} and ${messages.withheldFrom} <> '{}'
    and ${messages.senderId} = ${VIEWER} and ${roomMembers.userId} = any(${messages.withheldFrom})
  order by ${messages.seq} desc limit ${SKIPPED_LIMIT})`;

/** Pulls the mark back where that is enough, so that even an app that knows only marks shows them as unread. */
function withoutSkipped({ userId, readSeq, skippedSeqs: latestFirst = [] }: Reader): Reader {
  const mark = latestFirst.reduce((seq, skipped) => (skipped === seq ? seq - 1 : seq), readSeq);
  const earlier = latestFirst.filter((seq) => seq < mark);
  return { userId, readSeq: mark, skippedSeqs: earlier.length > 0 ? earlier : undefined };
}

const organisersQuery = prepared((db) =>
  db
    .select({ userId: organisers.userId, role: organisers.role })
    .from(organisers)
    .where(eq(organisers.meetupId, sql.placeholder('meetupId'))),
);

const readersQuery = prepared((db) =>
  db
    .select({
      userId: roomMembers.userId,
      readSeq: sql<number>`case when ${facesStranger} then 0 else ${roomMembers.readSeq} end`,
      skippedSeqs,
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
  const hosts = room.meetupId ? await organisersQuery(ctx).execute({ meetupId: room.meetupId }) : [];
  return { ...room, readers: readers.map(withoutSkipped), organisers: hosts, stranger };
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
