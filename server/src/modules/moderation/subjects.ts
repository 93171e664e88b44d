import type { Snapshot } from '@hanin/contract/content';
import type { HeldSubject, SharedSession, TargetInRoom } from '@hanin/contract/safety';
import { excerpt } from '@hanin/contract/text';
import { and, desc, eq, inArray, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { singleRow } from '../../platform/database/rows';
import { orRefuse } from '../../platform/refusal';
import { hasBlocked } from '../chat/direct';
import { messages, roomMembers, rooms } from '../chat/tables';
import { meetups } from '../meetups/tables';
import { shownNickname } from '../members/cards';
import { users } from '../members/tables';
import { visibleTo } from '../members/visibility';
import { participations, pastSessions } from '../trust/tables';
import type { Target } from './cases';
import { isHidden } from './enforcement';
import { gatherEvidence, holdEvidence } from './snapshots';

const SESSIONS_OFFERED = 5;
const ROOMS_OFFERED = 5;

type Subject = Pick<HeldSubject, 'authorId' | 'nickname' | 'excerpt'>;

/** The right to report outlasts a block, a ban or a hiding, but the right to read does not. */
export async function asSeenBy(
  ctx: Context,
  viewerId: string,
  target: Target,
  { authorId, text }: Snapshot,
): Promise<Subject> {
  const { nickname, isVisible } = singleRow(
    await ctx.db
      .select({ nickname: shownNickname, isVisible: visibleTo(viewerId, users.id) })
      .from(users)
      .where(eq(users.id, authorId)),
  );
  return { authorId, nickname, excerpt: isVisible && !(await isHidden(ctx, target)) ? excerpt(text, 80) : null };
}

export async function describeSubject(ctx: Context, viewerId: string, target: Target): Promise<Subject> {
  return asSeenBy(ctx, viewerId, target, orRefuse(await gatherEvidence(ctx, viewerId, target)));
}

/** The latest sessions that have both members on their record, or just the one that is named. */
export function sharedSessions(
  ctx: Context,
  userIds: [string, string],
  sessionId?: string,
): Promise<(z.input<typeof SharedSession> & { at: Date })[]> {
  const wasAt = (userId: string): SQL =>
    inArray(
      pastSessions.id,
      ctx.db
        .select({ id: participations.sessionId })
        .from(participations)
        .where(eq(participations.userId, userId))
        .unionAll(ctx.db.select({ id: pastSessions.id }).from(pastSessions).where(eq(pastSessions.hostId, userId))),
    );
  // The chat's title is the meetup's as members may read it now, which matters after its writer is banned.
  return ctx.db
    .select({ id: pastSessions.id, title: rooms.title, at: pastSessions.startedAt })
    .from(pastSessions)
    .innerJoin(meetups, eq(meetups.id, pastSessions.meetupId))
    .innerJoin(rooms, eq(rooms.id, meetups.chatId))
    .where(and(...userIds.map(wasAt), sessionId ? eq(pastSessions.id, sessionId) : undefined))
    .orderBy(desc(pastSessions.endedAt))
    .limit(SESSIONS_OFFERED);
}

/** The group that the report comes from or is about, and those that its author hosts. A host cannot leave their own. */
function roomsToLeave(
  ctx: Context,
  viewerId: string,
  { targetType, targetId, roomId }: TargetInRoom,
  authorId: string,
): Promise<HeldSubject['rooms']> {
  const roomOfMessage = sql`(select ${messages.roomId} from ${messages} where ${messages.id} = ${targetId})`;
  const origin = targetType === 'message' ? roomOfMessage : roomId;
  return ctx.db
    .select({ id: rooms.id, title: rooms.title, meetupId: rooms.meetupId })
    .from(roomMembers)
    .innerJoin(rooms, eq(rooms.id, roomMembers.roomId))
    .leftJoin(meetups, eq(meetups.id, rooms.meetupId))
    .where(
      and(
        eq(roomMembers.userId, viewerId),
        isNull(roomMembers.peerId),
        or(isNull(meetups.id), ne(meetups.hostId, viewerId)),
        or(origin ? eq(rooms.id, origin) : undefined, eq(meetups.id, targetId), eq(meetups.hostId, authorId)),
      ),
    )
    .orderBy(desc(rooms.lastMessageAt))
    .limit(ROOMS_OFFERED);
}

/** What the report form shows and offers. The item is held, so that its author cannot stop the report by deleting it. */
export async function holdSubject(
  ctx: Context,
  viewerId: string,
  target: TargetInRoom,
): Promise<z.input<typeof HeldSubject>> {
  const subject = await asSeenBy(ctx, viewerId, target, orRefuse(await holdEvidence(ctx, viewerId, target)));
  return {
    ...subject,
    isBlocked: await hasBlocked(ctx, viewerId, subject.authorId),
    sessions: target.targetType === 'user' ? await sharedSessions(ctx, [viewerId, subject.authorId]) : [],
    rooms: await roomsToLeave(ctx, viewerId, target, subject.authorId),
  };
}
