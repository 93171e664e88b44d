import { and, eq, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { pauseIfDormant } from './dormancy';
import { NEWS } from './news';
import { announceMeetupChange, tell } from './notifications';
import { recordSession } from './record';
import { changeMeetup, settleSchedule } from './schedule';
import { closeRequests } from './seats';
import { dropSeats } from './session-seats';
import { attendances, invites, sessions, type Meetup, type Session } from './tables';

export async function closeMeetup(ctx: Context, meetup: Meetup, phase: 'ended' | 'cancelled'): Promise<void> {
  await changeMeetup(ctx, meetup, { phase, checkAt: null, handoverTo: null });
  await ctx.db.delete(invites).where(eq(invites.meetupId, meetup.id));
  await announceMeetupChange(ctx, meetup, await closeRequests(ctx, meetup));
}

/** Deletes sessions that passed while the server was off or the group was paused. Returns whose requests closed. */
export async function dropMissedSessions(ctx: Context, meetup: Meetup, missed: SQL): Promise<string[]> {
  const own = and(eq(sessions.meetupId, meetup.id), missed);
  await dropSeats(ctx, and(own, eq(sessions.state, 'cancelled')));
  const dropped = await ctx.db
    .delete(sessions)
    .where(and(own, eq(sessions.state, 'scheduled')))
    .returning({ id: sessions.id });
  return dropped.length > 0
    ? closeRequests(
        ctx,
        meetup,
        dropped.map(({ id }) => id),
      )
    : [];
}

async function offerMembership(ctx: Context, meetup: Meetup, session: Session): Promise<void> {
  const guests = await ctx.db
    .select({ userId: attendances.userId })
    .from(attendances)
    .where(
      and(
        eq(attendances.meetupId, meetup.id),
        eq(attendances.sessionId, session.id),
        eq(attendances.state, 'approved'),
      ),
    );
  await tell(
    ctx,
    meetup,
    guests.map(({ userId }) => userId),
    NEWS.becomeMember,
  );
}

/**
 * Brings a meetup up to the present: ends the session whose time has passed, and adds new weeks. If several have
 * passed, the server was off, and only the first counts. The caller holds the meetup's lock.
 */
export async function catchUp(ctx: Context, meetup: Meetup): Promise<void> {
  const now = ctx.clock.now();
  const isDue = meetup.endAt <= now || (meetup.checkAt !== null && meetup.checkAt <= now);
  if (meetup.phase !== 'active' || !isDue) return;

  const hasEnded = lte(sessions.endAt, now);
  const [held, missed] = await ctx.db
    .select()
    .from(sessions)
    .where(and(eq(sessions.meetupId, meetup.id), eq(sessions.state, 'scheduled'), hasEnded))
    .orderBy(sessions.endAt)
    .limit(2);
  if (held) await recordSession(ctx, meetup, held, 'done');
  if (meetup.type === 'oneOff') return closeMeetup(ctx, meetup, 'ended');

  const applicants = held ? await closeRequests(ctx, meetup, [held.id]) : [];
  if (held && !meetup.hidden) await offerMembership(ctx, meetup, held);
  applicants.push(...(await dropMissedSessions(ctx, meetup, hasEnded)));
  meetup.checkAt = null;
  await settleSchedule(ctx, meetup);
  if (missed) await changeMeetup(ctx, meetup, { runningSince: now });
  else await pauseIfDormant(ctx, meetup);
  await announceMeetupChange(ctx, meetup, applicants);
}
