import { and, desc, eq, inArray, lte, not } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { recordSessionEnd } from '../trust/records';
import { participations, pastSessions } from '../trust/tables';
import { isActive } from './audience';
import { changeSession } from './schedule';
import { meetups, sessions, sessionSeats, type Meetup, type Session } from './tables';

const SESSIONS_LISTED = 12;

/** Ends a session that has started, and hands its record to the trust module. Returns who is on it. */
export async function recordSession(
  ctx: Context,
  meetup: Meetup,
  session: Session,
  state: 'done' | 'cancelled',
): Promise<string[]> {
  await changeSession(ctx, session, { state });
  const seats = await ctx.db.delete(sessionSeats).where(eq(sessionSeats.sessionId, session.id)).returning();
  const attendeeIds = seats.filter(({ onRecord }) => onRecord).map(({ userId }) => userId);
  await recordSessionEnd(ctx, {
    sessionId: session.id,
    meetupId: meetup.id,
    hostId: meetup.hostId,
    title: meetup.title,
    regionId: meetup.regionId,
    startedAt: session.startAt,
    endedAt: state === 'done' ? session.endAt : ctx.clock.now(),
    cancelled: state === 'cancelled',
    attendeeIds,
    arrivedIds: seats.filter(({ arrival }) => arrival === 'here').map(({ userId }) => userId),
  });
  return attendeeIds;
}

interface StartedSession {
  id: string;
  startAt: Date;
  /** The host and those on the record. `came` is false for a no-show. */
  people: { userId: string; came: boolean }[];
}

/** The records of a meetup's latest sessions that have started, latest first. */
export async function startedSessions(ctx: Context, meetupId: string): Promise<StartedSession[]> {
  const underWay = await ctx.db
    .select({ id: sessions.id, startAt: sessions.startAt, hostId: meetups.hostId })
    .from(sessions)
    .innerJoin(meetups, and(eq(meetups.id, sessions.meetupId), isActive))
    .where(
      and(eq(sessions.meetupId, meetupId), eq(sessions.state, 'scheduled'), lte(sessions.startAt, ctx.clock.now())),
    )
    .orderBy(sessions.startAt)
    .limit(1);
  const ended = await ctx.db
    .select({ id: pastSessions.id, startAt: pastSessions.startedAt, hostId: pastSessions.hostId })
    .from(pastSessions)
    .where(eq(pastSessions.meetupId, meetupId))
    .orderBy(desc(pastSessions.endedAt))
    .limit(SESSIONS_LISTED);
  const started = [...underWay, ...ended];
  const ids = started.map(({ id }) => id);
  const people = await ctx.db
    .select({
      sessionId: participations.sessionId,
      userId: participations.userId,
      came: not(participations.noShow).mapWith(Boolean),
    })
    .from(participations)
    .where(inArray(participations.sessionId, ids))
    .unionAll(
      ctx.db
        .select({ sessionId: sessionSeats.sessionId, userId: sessionSeats.userId, came: sessionSeats.onRecord })
        .from(sessionSeats)
        .where(and(inArray(sessionSeats.sessionId, ids), sessionSeats.onRecord)),
    );
  return started.map(({ id, startAt, hostId }) => ({
    id,
    startAt,
    people: [
      { userId: hostId, came: true },
      ...people.filter(({ sessionId }) => sessionId === id).map(({ userId, came }) => ({ userId, came })),
    ],
  }));
}
