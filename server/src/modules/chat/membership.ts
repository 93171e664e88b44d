import { chatErrors, type Room } from '@hanin/contract/chat';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { orRefuse } from '../../platform/refusal';
import { blocks, users } from '../members/tables';
import { VIEWER } from '../members/visibility';
import { roleIn } from '../trust/organisers';
import { roomMembers, rooms } from './tables';

export const ROOM = sql.placeholder('roomId');

/** A row of `roomMembers` is this member's, and is not a direct room with someone they have blocked. */
export function isOpenTo(userId: SQLWrapper): SQL {
  return sql`(${roomMembers.userId} = ${userId} and (${roomMembers.peerId} is null
    or ${roomMembers.peerId} not in (select ${blocks.blockedId} from ${blocks} where ${blocks.blockerId} = ${userId})))`;
}

/** A row of `roomMembers` belongs to someone who has not yet replied to the member who started the direct room. */
export const facesStranger = sql<boolean>`coalesce(${rooms.starterId} = ${roomMembers.peerId} and not ${rooms.answered}, false)`;

/** The ids of the room's members who may be sent its events, joined by commas. */
export function audience(condition?: SQL): SQL<string | null> {
  return sql`(select string_agg(${users.id}::text, ',') from ${roomMembers} join ${users} on ${users.id} = ${roomMembers.userId}
    where ${and(eq(roomMembers.roomId, ROOM), sql`${users.accountState} <> 'banned'`, condition)})`;
}

export interface Membership {
  kind: Room['kind'];
  meetupId: string | null;
  peerId: string | null;
  facesStranger: boolean;
  joinedSeq: number;
  readSeq: number;
  lastSeq: number;
  revision: number;
}

const membershipQuery = prepared((db) =>
  db
    .select({
      kind: rooms.kind,
      meetupId: rooms.meetupId,
      peerId: roomMembers.peerId,
      facesStranger,
      joinedSeq: roomMembers.joinedSeq,
      readSeq: roomMembers.readSeq,
      lastSeq: rooms.lastSeq,
      revision: rooms.revision,
    })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .where(and(eq(roomMembers.roomId, ROOM), isOpenTo(VIEWER))),
);

export async function requireMembership(ctx: Context, viewerId: string, roomId: string): Promise<Membership> {
  return orRefuse((await membershipQuery(ctx).execute({ viewerId, roomId }))[0], chatErrors.not_in_room);
}

/** Null for anyone but the host and co-hosts of the room's meetup. */
export async function roleInRoom(ctx: Context, roomId: string, userId: string): Promise<'host' | 'cohost' | null> {
  const [room] = await ctx.db
    .select({ role: roleIn(rooms.meetupId, userId) })
    .from(rooms)
    .where(eq(rooms.id, roomId));
  return room?.role ?? null;
}

export function membershipOf(roomId: string, userId: string): SQL | undefined {
  return and(eq(roomMembers.roomId, roomId), eq(roomMembers.userId, userId));
}

/** Setting this on a room's row is what locks it. See `lockRoom`. */
export const NEXT_REVISION = { revision: sql`${rooms.revision} + 1` };

const lockQuery = prepared((db) =>
  db
    .update(rooms)
    .set(NEXT_REVISION)
    .where(eq(rooms.id, ROOM))
    .returning({ kind: rooms.kind, lastSeq: rooms.lastSeq, revision: rooms.revision }),
);

/** Holds the room until the transaction ends. A batch of messages that read the room before this is not stored. */
export async function lockRoom(
  ctx: Context,
  roomId: string,
): Promise<Pick<Membership, 'kind' | 'lastSeq' | 'revision'>> {
  return orRefuse((await lockQuery(ctx).execute({ roomId }))[0], chatErrors.not_in_room);
}
