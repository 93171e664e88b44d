import { and, eq, inArray, not, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { forEachRow } from '../../platform/database/batches';
import { notBlocked } from '../members/visibility';
import { takeStep } from './attendance';
import { withMeetupLock } from './lock';
import { attendances, meetups, type Attendance } from './tables';

const isRequest = inArray(attendances.state, ['pending', 'waitlisted']);

/**
 * Across a block a host cannot see a request, so it would hold its place in line for good.
 * It ends as if withdrawn, which tells no one and moves the line up.
 */
export async function endBlockedRequests(ctx: Context, among: SQL | undefined): Promise<void> {
  const requests = await ctx.db
    .select({ meetupId: attendances.meetupId, userId: attendances.userId })
    .from(attendances)
    .innerJoin(meetups, eq(meetups.id, attendances.meetupId))
    .where(and(among, isRequest, not(notBlocked(meetups.hostId, attendances.userId))))
    .orderBy(attendances.meetupId);
  for (const request of requests) await leaveIfStill(ctx, request, isRequest);
}

export function endRequestsBetween(ctx: Context, oneId: string, otherId: string): Promise<void> {
  const asks = (userId: string, hostId: string): SQL | undefined =>
    and(eq(attendances.userId, userId), eq(meetups.hostId, hostId));
  return endBlockedRequests(ctx, or(asks(oneId, otherId), asks(otherId, oneId)));
}

/** Ends the member's attendances that meet the condition, as if they had left, in batches. */
export function leaveAll(ctx: Context, userId: string, condition: SQL | undefined): Promise<void> {
  const theirs = { key: attendances.meetupId, where: and(eq(attendances.userId, userId), condition) };
  return forEachRow(ctx, theirs, (meetupId) => leaveIfStill(ctx, { meetupId, userId }, condition));
}

/** A suspended member may not join, so no request of theirs stays to be approved or moved up. */
export function endRequestsOf(ctx: Context, userId: string): Promise<void> {
  return leaveAll(ctx, userId, isRequest);
}

/** The attendance may have changed before the lock was taken, or by it, since taking it can end the meetup. */
function leaveIfStill(
  ctx: Context,
  { meetupId, userId }: Pick<Attendance, 'meetupId' | 'userId'>,
  condition: SQL | undefined,
): Promise<void> {
  return withMeetupLock(ctx, meetupId, async () => {
    const [attendance] = await ctx.db
      .select({ id: attendances.id })
      .from(attendances)
      .where(and(eq(attendances.meetupId, meetupId), eq(attendances.userId, userId), condition));
    if (attendance) await takeStep(ctx, attendance.id, { step: 'leave', viewerId: userId });
  });
}
