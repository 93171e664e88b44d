import { meetupErrors } from '@hanin/contract/meetups';
import { SESSION_LIMITS, sessionErrors, type Arrival } from '@hanin/contract/sessions';
import { and, eq, isNull, or } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { postSystemLine } from '../chat/posting';
import { manageSession, withSession } from './lock';
import { NEWS } from './news';
import { refreshScreens, tell } from './notifications';
import { attendancesOf, moveAttendance } from './seats';
import { sayGoing, sayNotGoing, seatOf } from './session-seats';
import { requireNotStarted, requireRunning, requireScheduled } from './state';
import { attendances, isMembership, sessions, sessionSeats, type Meetup, type Session } from './tables';

/** A member says whether they are going. A guest who is not going gives up their visit. */
export function answerSession(ctx: Context, userId: string, sessionId: string, isGoing: boolean): Promise<void> {
  return withSession(ctx, sessionId, async (meetup, session) => {
    const isGuest = and(eq(attendances.state, 'approved'), eq(attendances.sessionId, sessionId));
    const [own] = await ctx.db
      .select()
      .from(attendances)
      .where(and(attendancesOf(meetup.id, userId), or(isMembership, isGuest)));
    const attendance = orRefuse(own, meetupErrors.not_an_attendee);
    requireScheduled(session);
    requireRunning(meetup);
    if (isGoing) return sayGoing(ctx, meetup, sessionId, userId);

    requireNotStarted(ctx, session);
    if (meetup.type === 'oneOff') throw new Refusal(sessionErrors.weekly_only);
    if (!attendance.sessionId) return sayNotGoing(ctx, sessionId, userId);
    await moveAttendance(ctx, meetup, 'approved', { ...attendance, state: 'left' });
    refreshScreens(ctx, [userId]);
  });
}

/** The members who have no seat at the session and have not said that they are not going. */
export async function unansweredMembers(ctx: Context, session: Session): Promise<string[]> {
  const members = await ctx.db
    .select({ userId: attendances.userId })
    .from(attendances)
    .leftJoin(sessionSeats, and(eq(sessionSeats.sessionId, session.id), eq(sessionSeats.userId, attendances.userId)))
    .where(and(eq(attendances.meetupId, session.meetupId), isMembership, isNull(sessionSeats.userId)));
  return members.map(({ userId }) => userId);
}

export function remindUnanswered(ctx: Context, viewerId: string, sessionId: string): Promise<{ count: number }> {
  return manageSession(ctx, viewerId, sessionId, async (meetup, session) => {
    requireScheduled(session);
    requireNotStarted(ctx, session);
    if (session.reminded) throw new Refusal(sessionErrors.already_reminded);
    const members = (await unansweredMembers(ctx, session)).filter((userId) => userId !== viewerId);
    await ctx.db
      .update(sessions)
      .set({ reminded: members.length > 0 })
      .where(eq(sessions.id, sessionId));
    await tell(ctx, meetup, members, NEWS.pleaseAnswer, { session });
    return { count: members.length };
  });
}

/** Returns whether it changed. Only someone who is going can arrive, and only when the session is near. */
async function setArrival(
  ctx: Context,
  meetup: Meetup,
  session: Session,
  userId: string,
  arrival: Arrival | null,
): Promise<boolean> {
  const isHost = userId === meetup.hostId;
  const theirSeat = and(seatOf(session.id, userId), sessionSeats.going);
  const [seat] = isHost
    ? [{ arrival: session.hostArrival }]
    : await ctx.db.select().from(sessionSeats).where(theirSeat);
  requireScheduled(session);
  requireRunning(meetup);
  if (orRefuse(seat, meetupErrors.not_an_attendee).arrival === arrival) return false;
  if (arrival && later(ctx.clock.now(), SESSION_LIMITS.arrivalFrom[arrival]) < session.startAt)
    throw new Refusal(sessionErrors.too_early_to_arrive);
  if (isHost) await ctx.db.update(sessions).set({ hostArrival: arrival }).where(eq(sessions.id, session.id));
  else await ctx.db.update(sessionSeats).set({ arrival }).where(theirSeat);
  return true;
}

/** "I'm here" and "I'm late". */
export function announceArrival(ctx: Context, userId: string, sessionId: string, arrival: Arrival): Promise<void> {
  return withSession(ctx, sessionId, async (meetup, session) => {
    if (await setArrival(ctx, meetup, session, userId, arrival))
      await postSystemLine(ctx, meetup.chatId, NEWS[arrival], userId);
  });
}

export async function checkIn(
  ctx: Context,
  viewerId: string,
  { id, userId }: { id: string; userId: string },
  arrived: boolean,
): Promise<void> {
  await manageSession(ctx, viewerId, id, (meetup, session) =>
    setArrival(ctx, meetup, session, userId, arrived ? 'here' : null),
  );
}
