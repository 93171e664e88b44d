import { attendanceErrors } from '@hanin/contract/attendances';
import { MEETUP_LIMITS } from '@hanin/contract/meetups';
import { and, eq, gt, inArray, lt, not, notExists, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { Refusal } from '../../platform/refusal';
import { NOW } from './audience';
import {
  attendances,
  isMembership,
  sessions,
  sessionSeats,
  type Attendance,
  type Meetup,
  type Session,
} from './tables';

// The only code that gives or frees a seat at a session, so that `sessions.goingCount` always matches the rows.
// It all runs under the meetup's lock.

const { placeholder } = sql;

/** A cancelled week keeps its seats up to date until its time, so that it can be restored. */
function hasSeats(meetupId: SQL | string, now: SQL | Date): SQL | undefined {
  const isOpen = sql`(${sessions.state} = 'scheduled' or ${gt(sessions.startAt, now)})`;
  return and(eq(sessions.meetupId, meetupId), gt(sessions.endAt, now), isOpen);
}

const takeSeatsQuery = prepared((db, isOneSession: boolean) => {
  const isFirstHalf = sql`${NOW} <= ${sessions.startAt} + (${sessions.plannedEndAt} - ${sessions.startAt}) / 2`;
  const wanted = and(
    hasSeats(sql`${placeholder('meetupId')}`, NOW),
    lt(sessions.goingCount, placeholder('capacity')),
    isOneSession ? eq(sessions.id, placeholder('sessionId')) : undefined,
  );
  // Only the member's own answer overrides their earlier "not going".
  const taken = db.$with('taken', {}).as(sql`
    insert into ${sessionSeats} (session_id, user_id, going, answered, on_record)
    select ${sessions.id}, ${placeholder('userId')}::uuid, true, ${placeholder('answered')}::boolean, ${isFirstHalf}
    from ${sessions} where ${wanted}
    on conflict (session_id, user_id) do update
      set going = true, answered = excluded.answered, on_record = ${sessionSeats.onRecord} or excluded.on_record
      where not ${sessionSeats.going} and (excluded.answered or not ${sessionSeats.answered})
    returning session_id`);
  return db
    .with(taken)
    .update(sessions)
    .set({ goingCount: sql`${sessions.goingCount} + 1` })
    .where(sql`${sessions.id} = any(array(select session_id from taken))`)
    .returning({ id: sessions.id });
});

/** Takes a free seat at one session, or else at each coming one. Returns how many were taken. */
export async function takeFreeSeats(
  ctx: Context,
  { id: meetupId, capacity }: Meetup,
  seat: { userId: string; answered: boolean; sessionId?: string },
): Promise<number> {
  const values = { ...seat, meetupId, capacity, now: ctx.clock.now() };
  return (await takeSeatsQuery(ctx, !!seat.sessionId).execute(values)).length;
}

export const seatOf = (sessionId: string, userId: string): SQL | undefined =>
  and(eq(sessionSeats.sessionId, sessionId), eq(sessionSeats.userId, userId));

const atSessions = (which: SQL | undefined): SQL =>
  sql`${sessionSeats.sessionId} = any(array(select ${sessions.id} from ${sessions} where ${which}))`;

async function recount(ctx: Context, which: SQL | undefined): Promise<void> {
  const going = sql`1 + (select count(*) from ${sessionSeats} where ${sessionSeats.sessionId} = ${sessions.id} and ${sessionSeats.going})`;
  await ctx.db.update(sessions).set({ goingCount: going }).where(which);
}

/** Refuses, before it has written anything, if the session is full. */
export async function sayGoing(ctx: Context, meetup: Meetup, sessionId: string, userId: string): Promise<void> {
  if ((await takeFreeSeats(ctx, meetup, { userId, sessionId, answered: true })) > 0) return;
  const held = await ctx.db
    .update(sessionSeats)
    .set({ answered: true })
    .where(and(seatOf(sessionId, userId), sessionSeats.going))
    .returning();
  if (held.length === 0) throw new Refusal(attendanceErrors.meetup_full);
}

/** For a session that has not started. */
export async function sayNotGoing(ctx: Context, sessionId: string, userId: string): Promise<void> {
  const answer = { going: false, answered: true, onRecord: false, arrival: null };
  await ctx.db
    .insert(sessionSeats)
    .values({ sessionId, userId, ...answer })
    .onConflictDoUpdate({ target: [sessionSeats.sessionId, sessionSeats.userId], set: answer });
  await recount(ctx, eq(sessions.id, sessionId));
}

const dayOfSession = (id: SQL | string): SQL =>
  sql`(select first.usual_day from ${sessions} first where first.id = ${id})`;

/** Gives a new member the group's default seats. Returns the sessions that guests have already filled. */
export async function seatNewMember(
  ctx: Context,
  meetup: Meetup,
  { userId, fromSessionId }: Attendance,
): Promise<Session[]> {
  const coming = (): SQL | undefined => hasSeats(meetup.id, ctx.clock.now());
  if (fromSessionId) {
    await ctx.db
      .insert(sessionSeats)
      .select(
        sql`select ${sessions.id}, ${userId}::uuid, false, true, false, null from ${sessions}
        where ${coming()} and ${sessions.usualDay} < ${dayOfSession(fromSessionId)}`,
      )
      .onConflictDoUpdate({ target: [sessionSeats.sessionId, sessionSeats.userId], set: { answered: true } });
  }
  if (meetup.rsvp === 'optIn') return [];
  const taken = await takeFreeSeats(ctx, meetup, { userId, answered: false });
  if (meetup.type === 'oneOff' || taken === MEETUP_LIMITS.weeksAhead) return [];
  const theirs = and(eq(sessionSeats.sessionId, sessions.id), eq(sessionSeats.userId, userId));
  return ctx.db
    .select()
    .from(sessions)
    .where(and(coming(), eq(sessions.state, 'scheduled'), notExists(ctx.db.select().from(sessionSeats).where(theirs))))
    .orderBy(sessions.startAt);
}

/** Frees a leaver's seats at one session or at all. They stay on the record of a session that has started. */
export async function releaseSeats(
  ctx: Context,
  meetup: Meetup,
  userId: string,
  sessionId?: string | null,
): Promise<void> {
  const now = ctx.clock.now();
  const which = and(hasSeats(meetup.id, now), sessionId ? eq(sessions.id, sessionId) : undefined);
  const theirs = eq(sessionSeats.userId, userId);
  await ctx.db.delete(sessionSeats).where(and(theirs, atSessions(and(which, gt(sessions.startAt, now)))));
  await ctx.db
    .update(sessionSeats)
    .set({ going: false, answered: false })
    .where(and(theirs, atSessions(which)));
  await recount(ctx, which);
}

/** In an `optOut` group, seats the members who have not answered, longest-standing first, while seats remain. */
export async function seatMembersByDefault(ctx: Context, meetup: Meetup, sessionIds: string[]): Promise<void> {
  if (meetup.rsvp === 'optIn' || meetup.seatsTaken === 1 || sessionIds.length === 0) return;
  const which = inArray(sessions.id, sessionIds);
  // A member who starts in a later week gets a "not going" for the weeks before it.
  const unanswered = sql`
    select ${sessions.id}, ${sessions.goingCount}, ${attendances.userId}, ${attendances.joinedAt},
      coalesce(${sessions.usualDay} >= ${dayOfSession(sql`${attendances.fromSessionId}`)}, true) as goes
    from ${sessions} join ${attendances} on ${attendances.meetupId} = ${sessions.meetupId} and ${isMembership}
    where ${which} and not exists (select from ${sessionSeats}
      where ${sessionSeats.sessionId} = ${sessions.id} and ${sessionSeats.userId} = ${attendances.userId})`;
  await ctx.db.insert(sessionSeats).select(sql`
    select id, user_id, goes, not goes, goes, null from (
      select *, row_number() over (partition by id, goes order by joined_at, user_id) as turn from (${unanswered}) unanswered
    ) line where not goes or going_count + turn <= ${meetup.capacity}`);
  await recount(ctx, which);
}

/** For sessions that moved to another day: a "not going" was about the old day. */
export async function clearSkips(ctx: Context, meetup: Meetup, sessionIds: string[]): Promise<void> {
  if (sessionIds.length === 0) return;
  const theirs = inArray(sessionSeats.sessionId, sessionIds);
  await ctx.db.delete(sessionSeats).where(and(theirs, not(sessionSeats.going)));
  await ctx.db
    .update(sessionSeats)
    .set({ arrival: null })
    .where(and(theirs, sql`${sessionSeats.arrival} is not null`));
  await seatMembersByDefault(ctx, meetup, sessionIds);
}

/** For a group that has switched to `optIn`: members who never said that they are going must now say so. */
export async function clearDefaultSeats(ctx: Context, sessionIds: string[]): Promise<void> {
  await ctx.db.delete(sessionSeats).where(and(inArray(sessionSeats.sessionId, sessionIds), not(sessionSeats.answered)));
  await recount(ctx, inArray(sessions.id, sessionIds));
}

/** For sessions that will not take place and can no longer be restored. */
export async function dropSeats(ctx: Context, which: SQL | undefined): Promise<void> {
  await ctx.db.delete(sessionSeats).where(atSessions(which));
}
