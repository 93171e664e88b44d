import { MEETUP_LIMITS, meetupErrors } from '@hanin/contract/meetups';
import { addDays, DAY, HOUR, localDay, weekdayOf } from '@hanin/contract/time';
import { and, eq } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { regionOf } from '../regions/catalogue';
import { momentOf } from '../regions/wall-clock';
import { recordSessionEnd } from '../trust/records';
import { announceMeetupChange, attendeesOf } from './notices';
import { closeRequests } from './seats';
import { endOf } from './state';
import { attendances, meetups, sessions, type Meetup } from './tables';

const REMINDER_LEADS = [DAY, 2 * HOUR];

export function nextReminder(now: Date, startAt: Date): Date | null {
  return REMINDER_LEADS.map((lead) => later(startAt, -lead)).find((at) => at > now) ?? null;
}

function firstDayOn(weekday: number, from: string): string {
  return addDays(from, (weekday - weekdayOf(from) + 7) % 7);
}

/** A weekly group's first session on or after a day. It follows the wall clock through daylight saving. */
export function occurrenceFrom(day: string, rule: Pick<Meetup, 'weekday' | 'localTime' | 'regionId'>): Date {
  return momentOf(
    `${firstDayOn(rule.weekday ?? weekdayOf(day), day)}T${rule.localTime}`,
    regionOf(rule.regionId).timeZone,
  );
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
  meetup.startAt = occurrenceFrom(addDays(localDay(meetup.startAt, regionOf(meetup.regionId).timeZone), 2), meetup);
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

/** Ends every session whose time has passed, week by week after downtime. The caller holds the lock. */
export async function catchUp(ctx: Context, meetup: Meetup): Promise<void> {
  while (meetup.phase === 'active' && meetup.endAt <= ctx.clock.now()) {
    await closeSession(ctx, meetup, 'done');
    if (meetup.weekday === null) return closeMeetup(ctx, meetup, 'ended');
    await scheduleNextWeek(ctx, meetup);
    await announceMeetupChange(ctx, meetup);
  }
}
