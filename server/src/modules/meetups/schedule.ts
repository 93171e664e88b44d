import { MEETUP_LIMITS, meetupErrors } from '@hanin/contract/meetups';
import { DAY, HOUR, weekdayOf } from '@hanin/contract/time';
import { and, eq } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { recordSessionEnd } from '../trust/records';
import { announceMeetupChange, attendeesOf } from './notifications';
import { closeRequests } from './seats';
import { endOf } from './state';
import { attendances, meetups, sessions, type Meetup } from './tables';
import { nextSessionStart, occurrenceFrom } from './weekly-rule';

const REMINDER_LEADS = [DAY, 2 * HOUR];

export function nextReminder(now: Date, startAt: Date): Date | null {
  return REMINDER_LEADS.map((lead) => later(startAt, -lead)).find((at) => at > now) ?? null;
}

export type Timing = Pick<Meetup, 'startAt' | 'weekday' | 'localTime'>;

/** The first session and the weekly rule that a host's choice stands for. */
export function timingOf(
  ctx: Context,
  meetup: Pick<Meetup, 'type' | 'regionId'>,
  startLocal: string,
  chosenWeekday?: number | null,
): Timing {
  const weekday = meetup.type === 'recurring' ? (chosenWeekday ?? weekdayOf(startLocal)) : null;
  const localTime = startLocal.slice(11);
  const startAt = occurrenceFrom(startLocal.slice(0, 10), { weekday, localTime, regionId: meetup.regionId });
  const now = ctx.clock.now();
  if (startAt <= now) throw new Refusal(meetupErrors.start_in_past, { field: 'startLocal' });
  if (startAt > later(now, MEETUP_LIMITS.daysAhead * DAY))
    throw new Refusal(meetupErrors.start_too_far, { field: 'startLocal' });
  return { startAt, weekday, localTime };
}

export const comingSessionOf = (meetup: Meetup): ReturnType<typeof and> =>
  and(eq(sessions.meetupId, meetup.id), eq(sessions.state, 'scheduled'));

/** Ends the coming session as held or cancelled. */
export async function closeSession(ctx: Context, meetup: Meetup, state: 'done' | 'cancelled'): Promise<void> {
  const [session] = await ctx.db
    .update(sessions)
    .set({ state, remindAt: null })
    .where(comingSessionOf(meetup))
    .returning();
  if (!session || state === 'cancelled') return;
  const { id: meetupId, hostId, title, regionId } = meetup;
  const endedAt = new Date(Math.min(meetup.endAt.getTime(), ctx.clock.now().getTime()));
  await recordSessionEnd(ctx, {
    sessionId: session.id,
    meetupId,
    hostId,
    title,
    regionId,
    endedAt,
    attendeeIds: await attendeesOf(ctx, meetup, { goingOnly: true }),
  });
}

/** Everyone is going by default again. */
export async function scheduleNextWeek(ctx: Context, meetup: Meetup): Promise<void> {
  meetup.startAt = nextSessionStart(ctx.clock.now(), meetup);
  meetup.endAt = endOf(meetup);
  const { id, startAt, endAt } = meetup;
  // The host may have cancelled this date earlier, before moving the schedule back.
  const created = await ctx.db
    .insert(sessions)
    .values({ meetupId: id, startAt, remindAt: nextReminder(ctx.clock.now(), startAt) })
    .onConflictDoNothing()
    .returning();
  if (created.length === 0) return scheduleNextWeek(ctx, meetup);
  await ctx.db.update(meetups).set({ startAt, endAt }).where(eq(meetups.id, id));
  await ctx.db
    .update(attendances)
    .set({ skipping: false })
    .where(and(eq(attendances.meetupId, id), eq(attendances.skipping, true)));
}

export async function closeMeetup(ctx: Context, meetup: Meetup, phase: 'ended' | 'cancelled'): Promise<void> {
  meetup.phase = phase;
  await ctx.db.update(meetups).set({ phase }).where(eq(meetups.id, meetup.id));
  await announceMeetupChange(ctx, meetup, await closeRequests(ctx, meetup));
}

/**
 * Ends the coming session if its time has passed. Later weeks that passed while the server was off get no session,
 * and so earn nothing. The caller holds the meetup's lock.
 */
export async function catchUp(ctx: Context, meetup: Meetup): Promise<void> {
  if (meetup.phase !== 'active' || meetup.endAt > ctx.clock.now()) return;
  await closeSession(ctx, meetup, 'done');
  if (meetup.weekday === null) return closeMeetup(ctx, meetup, 'ended');
  await scheduleNextWeek(ctx, meetup);
  await announceMeetupChange(ctx, meetup);
}
