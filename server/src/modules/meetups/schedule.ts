import { randomUUID } from 'node:crypto';
import { MEETUP_LIMITS } from '@hanin/contract/meetups';
import { DAY, HOUR } from '@hanin/contract/time';
import { and, eq, gt, sql } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { orRefuse } from '../../platform/refusal';
import { NOW } from './audience';
import { seatMembersByDefault } from './session-seats';
import { endOf } from './state';
import { attendances, meetups, sessions, type Meetup, type Session } from './tables';
import { nextUsualDay, occurrenceFrom } from './weekly-rule';

const REMINDER_LEADS = [DAY, 2 * HOUR];

export function nextReminder(now: Date, startAt: Date): Date | null {
  return REMINDER_LEADS.map((lead) => later(startAt, -lead)).find((at) => at > now) ?? null;
}

/** Changes a meetup's row, and the caller's copy with it. */
export async function changeMeetup(ctx: Context, meetup: Meetup, change: Partial<Meetup>): Promise<void> {
  Object.assign(meetup, change);
  await ctx.db.update(meetups).set(change).where(eq(meetups.id, meetup.id));
}

/** Changes a session's row, and the caller's copy with it. Its version rises, and its reminders follow its start. */
export async function changeSession(ctx: Context, session: Session, change: Partial<Session>): Promise<void> {
  const { state, startAt } = { ...session, ...change };
  const isRetimed = state !== session.state || Number(startAt) !== Number(session.startAt);
  const remindAt = state === 'scheduled' ? nextReminder(ctx.clock.now(), startAt) : null;
  const values = { ...change, version: session.version + 1, ...(isRetimed && { remindAt, hostArrival: null }) };
  Object.assign(session, values);
  await ctx.db.update(sessions).set(values).where(eq(sessions.id, session.id));
}

/** A session at the meetup's usual time and place. */
export function usualSession(now: Date, meetup: Meetup, usualDay: string): Session {
  const { id: meetupId, regionId, placeName, lat, lng, durationMin } = meetup;
  const startAt = occurrenceFrom(usualDay, meetup);
  const endAt = endOf({ startAt, durationMin });
  return {
    meetupId,
    regionId,
    usualDay,
    startAt,
    endAt,
    placeName,
    lat,
    lng,
    id: randomUUID(),
    plannedEndAt: endAt,
    note: null,
    cancelReason: null,
    authors: { placeName: meetup.authors?.placeName ?? meetup.hostId },
    isEdited: false,
    state: 'scheduled',
    goingCount: 1,
    hostArrival: null,
    remindAt: nextReminder(now, startAt),
    reminded: false,
    version: 1,
  };
}

const sessionQuery = prepared((db) =>
  db
    .select()
    .from(sessions)
    .where(eq(sessions.id, sql.placeholder('id'))),
);

/** With a meetup, refuses a session of any other. */
export async function findSession(ctx: Context, id: string, meetup?: Meetup): Promise<Session> {
  return orRefuse((await sessionQuery(ctx).execute({ id })).find(({ meetupId }) => !meetup || meetupId === meetup.id));
}

const comingQuery = prepared((db) =>
  db
    .select()
    .from(sessions)
    .where(and(eq(sessions.meetupId, sql.placeholder('id')), gt(sessions.endAt, NOW), sql`${sessions.state} <> 'done'`))
    .orderBy(sessions.startAt),
);

/** The sessions that have not ended, cancelled ones included, soonest first. */
export function comingSessions(ctx: Context, { id, phase, endAt }: Meetup): Promise<Session[]> {
  // A session that has ended since this transaction caught up is still the coming one, until the next one records it.
  const now = Math.min(Number(ctx.clock.now()), phase === 'active' ? Number(endAt) - 1 : Infinity);
  return comingQuery(ctx)
    .execute({ id, now: new Date(now) })
    .then((rows) => rows.filter((session) => isScheduled(session) || session.endAt > ctx.clock.now()));
}

export const isScheduled = ({ state }: Pick<Session, 'state'>): boolean => state === 'scheduled';

/** A guest stays in the chat until a day after their session. */
export async function updateGuestStays(ctx: Context, meetup: Meetup): Promise<void> {
  await ctx.db
    .update(attendances)
    .set({ guestUntil: sql`${sessions.endAt} + interval '24 hours'` })
    .from(sessions)
    .where(
      and(
        eq(attendances.meetupId, meetup.id),
        eq(attendances.state, 'approved'),
        eq(sessions.id, attendances.sessionId),
      ),
    );
}

/**
 * Call it after any change to a running meetup's sessions. It keeps twelve weeks ahead for a weekly group, at least one
 * of them not cancelled, and points the meetup's row at the coming session.
 */
export async function settleSchedule(ctx: Context, meetup: Meetup): Promise<void> {
  const now = ctx.clock.now();
  const coming = await comingSessions(ctx, meetup);
  const existing = coming.length;
  let { lastDay } = meetup;
  while (meetup.type === 'recurring' && (coming.length < MEETUP_LIMITS.weeksAhead || !coming.some(isScheduled))) {
    lastDay = nextUsualDay(now, meetup, lastDay);
    if (!coming.some(({ usualDay }) => usualDay === lastDay)) coming.push(usualSession(now, meetup, lastDay));
  }
  const added = coming.slice(existing);
  if (added.length > 0) await ctx.db.insert(sessions).values(added);
  await seatMembersByDefault(
    ctx,
    meetup,
    added.map(({ id }) => id),
  );

  const { startAt, endAt } = singleRow(coming.filter(isScheduled).sort((a, b) => Number(a.endAt) - Number(b.endAt)));
  const cancelledEnd = coming.find((session) => !isScheduled(session))?.endAt;
  const checkAt = cancelledEnd && (!meetup.checkAt || cancelledEnd < meetup.checkAt) ? cancelledEnd : meetup.checkAt;
  await changeMeetup(ctx, meetup, { startAt, endAt, lastDay, checkAt });
}
