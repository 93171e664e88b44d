import { HOUR } from '@hanin/contract/time';
import { and, between, eq, lte, or, sql } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { forEachRow } from '../../platform/database/batches';
import { unansweredMembers } from './answers';
import { isActive } from './audience';
import { catchUp } from './catch-up';
import { lockRow, withMeetupLock } from './lock';
import { NEWS } from './news';
import { announceMeetupChange, tell } from './notifications';
import { nextReminder } from './schedule';
import { moveAttendance } from './seats';
import { attendances, meetups, sessions, sessionSeats, type Meetup, type Session } from './tables';

/** As a lower bound, it keeps PostgreSQL from taking every past meetup for a due one and reading the whole table. */
const earliestActiveEnd = sql`(select min(${meetups.endAt}) from ${meetups} where ${isActive})`;

export function endDueSessions(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const due = and(isActive, or(between(meetups.endAt, earliestActiveEnd, now), lte(meetups.checkAt, now)));
  return forEachRow(ctx, { key: meetups.id, where: due }, async (id) => catchUp(ctx, await lockRow(ctx, id)));
}

/** Takes guests out of the chat a day after their session. */
export function endGuestVisits(ctx: Context): Promise<void> {
  const isOver = and(sql`${attendances.state} = 'approved'`, lte(attendances.guestUntil, ctx.clock.now()));
  return forEachRow(ctx, { key: attendances.meetupId, where: isOver }, (meetupId) =>
    withMeetupLock(ctx, meetupId, async (meetup) => {
      const guests = await ctx.db
        .select()
        .from(attendances)
        .where(and(eq(attendances.meetupId, meetupId), isOver));
      for (const guest of guests) await moveAttendance(ctx, meetup, 'approved', { ...guest, state: 'closed' });
      if (guests.length > 0)
        await announceMeetupChange(
          ctx,
          meetup,
          guests.map(({ userId }) => userId),
        );
    }),
  );
}

async function remind(ctx: Context, meetup: Meetup, session: Session): Promise<void> {
  const now = ctx.clock.now();
  await ctx.db
    .update(sessions)
    .set({ remindAt: nextReminder(now, session.startAt) })
    .where(eq(sessions.id, session.id));
  if (session.startAt <= now) return;
  const seats = await ctx.db
    .select()
    .from(sessionSeats)
    .where(and(eq(sessionSeats.sessionId, session.id), sessionSeats.going));
  const going = [meetup.hostId, ...seats.map(({ userId }) => userId)];
  await tell(ctx, meetup, going, NEWS.reminder, { kind: 'reminder', session });

  const isDayBefore = session.startAt > later(now, 2 * HOUR);
  if (meetup.rsvp === 'optIn' && isDayBefore && session.goingCount < meetup.capacity)
    await tell(ctx, meetup, await unansweredMembers(ctx, session), NEWS.pleaseAnswer, { session });
}

export function sendReminders(ctx: Context): Promise<void> {
  const isDue = lte(sessions.remindAt, ctx.clock.now());
  return forEachRow(ctx, { key: sessions.meetupId, where: isDue }, (meetupId) =>
    withMeetupLock(ctx, meetupId, async (meetup) => {
      // Of several processes, only the first to take the lock finds it still due.
      const due = await ctx.db
        .select()
        .from(sessions)
        .where(and(eq(sessions.meetupId, meetupId), isDue));
      for (const session of due) await remind(ctx, meetup, session);
    }),
  );
}
