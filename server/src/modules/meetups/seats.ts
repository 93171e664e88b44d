import { attendanceErrors, type AttendanceState } from '@hanin/contract/attendances';
import { MEETUP_LIMITS } from '@hanin/contract/meetups';
import type { Standing } from '@hanin/contract/members';
import { and, eq, inArray, isNull, lte, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { placeholdersFor, prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { addToGroup, removeFromGroup } from '../chat/groups';
import { standingIn } from '../members/cards';
import { blocks, users } from '../members/tables';
import { visibleTo } from '../members/visibility';
import { organisersOf } from '../trust/organisers';
import { organisers } from '../trust/tables';
import { NEWS } from './news';
import { tell, tellOrganisers } from './notifications';
import { updateGuestStays } from './schedule';
import { releaseSeats, sayGoing, seatNewMember } from './session-seats';
import { attendances, invites, meetups, type Attendance, type Meetup } from './tables';

// Everything here runs under the meetup's lock, and keeps the caller's copy of the meetup up to date.

const { placeholder } = sql;

export function hasFreeSeat(meetup: Meetup): boolean {
  return meetup.seatsTaken < meetup.capacity;
}

/** `promised` counts those moved up from the waitlist who await approval. Only a host gives their seats to others. */
export function isSpokenFor(meetup: Pick<Meetup, 'capacity' | 'seatsTaken'>, promised: number): boolean {
  return promised > 0 && meetup.seatsTaken + promised >= meetup.capacity;
}

export function needsApproval(meetup: Pick<Meetup, 'autoAccept' | 'audiences'>, standing: Standing): boolean {
  return !meetup.autoAccept || !meetup.audiences.includes(standing);
}

/** The fields of an attendance that start empty. */
export const NEW_ATTENDANCE = {
  sessionId: null,
  guestUntil: null,
  fromSessionId: null,
  question: null,
  questionBy: null,
  note: null,
  declineMessage: null,
  declinedBy: null,
  promoted: false,
  hasOrganised: false,
} satisfies Partial<Attendance>;

const saveQuery = prepared((db, isNew: boolean) => {
  const others = sql`from ${attendances} other
    where other.meetup_id = ${placeholder('meetupId')} and other.id <> ${placeholder('id')} and other.state = 'approved'`;
  const blockers = sql`select ${blocks.blockerId} from ${blocks} where ${blocks.blockedId} = ${placeholder('userId')}`;
  const facts = {
    hasOtherSeat: sql<boolean>`exists (select ${others} and other.user_id = ${placeholder('userId')})`,
    blockerIds: sql<string[]>`array(select other.user_id::text ${others} and other.user_id in (${blockers}))`,
  };
  const values = placeholdersFor(attendances);
  const insert = db.insert(attendances).values(values);
  const set = values as Record<keyof Attendance, SQL>;
  return isNew ? insert.returning(facts) : insert.onConflictDoUpdate({ target: attendances.id, set }).returning(facts);
});

export async function saveAttendance(
  ctx: Context,
  attendance: Attendance,
  { isNew = false } = {},
): Promise<{ hasOtherSeat: boolean; blockerIds: string[] }> {
  return singleRow(await saveQuery(ctx, isNew).execute(attendance));
}

export const attendancesOf = (meetupId: string, userId: string): SQL | undefined =>
  and(eq(attendances.meetupId, meetupId), eq(attendances.userId, userId));

const seatCountQuery = prepared((db) =>
  db
    .update(meetups)
    .set({ seatsTaken: sql`${placeholder('seatsTaken')}` })
    .where(eq(meetups.id, placeholder('id'))),
);

async function countMember(ctx: Context, meetup: Meetup, change: 1 | -1): Promise<void> {
  meetup.seatsTaken += change;
  await seatCountQuery(ctx).execute(meetup);
}

/** Refuses, before it has written anything, if there is no seat. */
async function admit(ctx: Context, meetup: Meetup, attendance: Attendance, isNew: boolean): Promise<void> {
  const { userId, sessionId } = attendance;
  if (sessionId) await sayGoing(ctx, meetup, sessionId, userId);
  else if (!hasFreeSeat(meetup)) throw new Refusal(attendanceErrors.meetup_full);

  const [{ hasOtherSeat, blockerIds }, fullWeeks] = await Promise.all([
    saveAttendance(ctx, attendance, { isNew }),
    sessionId ? [] : seatNewMember(ctx, meetup, attendance),
    sessionId ?? countMember(ctx, meetup, 1),
  ]);
  if (sessionId) await updateGuestStays(ctx, meetup);
  if (!hasOtherSeat) await addToGroup(ctx, meetup.chatId, userId, { line: sessionId ? NEWS.guestJoined : NEWS.joined });
  for (const session of fullWeeks) await tell(ctx, meetup, [userId], NEWS.weekFull, { session });
  await tell(ctx, meetup, hasOtherSeat ? [] : blockerIds, NEWS.blockedJoined, { kind: 'safety' });
}

/** Ends what only a member can have: a co-host's role, invitations and an offer to take over. */
async function dropPrivileges(ctx: Context, meetup: Meetup, userId: string): Promise<void> {
  await ctx.db.delete(organisers).where(and(eq(organisers.meetupId, meetup.id), eq(organisers.userId, userId)));
  await ctx.db.delete(invites).where(and(eq(invites.meetupId, meetup.id), eq(invites.authorId, userId)));
  if (meetup.handoverTo !== userId) return;
  meetup.handoverTo = null;
  await ctx.db.update(meetups).set({ handoverTo: null }).where(eq(meetups.id, meetup.id));
}

async function release(ctx: Context, meetup: Meetup, attendance: Attendance): Promise<void> {
  const { userId, sessionId } = attendance;
  const { hasOtherSeat } = await saveAttendance(ctx, attendance);
  await releaseSeats(ctx, meetup, userId, sessionId);
  if (!sessionId) {
    await countMember(ctx, meetup, -1);
    await dropPrivileges(ctx, meetup, userId);
  }
  if (hasOtherSeat) return;
  await removeFromGroup(ctx, meetup.chatId, userId, NEWS.left);
}

const endVisitsQuery = prepared((db) =>
  db.update(attendances).set({ state: 'closed' })
    .where(sql`${attendances.meetupId} = ${placeholder('meetupId')} and ${attendances.userId} = ${placeholder('userId')}
      and ${attendances.sessionId} is not null and ${attendances.state} in ('pending', 'approved')`),
);

/** Stores an attendance in its new state, so that seats and the chat always follow it. A new one has no `from`. */
export async function moveAttendance(
  ctx: Context,
  meetup: Meetup,
  from: AttendanceState | undefined,
  next: Attendance,
): Promise<Attendance> {
  const attendance = { ...next, promoted: from === 'waitlisted' && next.state === 'pending' };
  if (attendance.state === 'approved') {
    await admit(ctx, meetup, attendance, !from);
    // A guest who becomes a member keeps the seats that they have, and now holds them as a member.
    if (meetup.type === 'recurring' && !attendance.sessionId) await endVisitsQuery(ctx).execute(attendance);
  } else if (from === 'approved') await release(ctx, meetup, attendance);
  else await saveAttendance(ctx, attendance, { isNew: !from });
  return attendance;
}

/** Makes the waitlist match the free seats. Call it after anything that may have freed or taken one. */
export async function settleWaitlist(ctx: Context, meetup: Meetup): Promise<void> {
  if (meetup.phase !== 'active' || meetup.hidden) return;
  const free = meetup.capacity - meetup.seatsTaken;
  const line = await ctx.db
    .select({ attendance: attendances, standing: standingIn(meetup.regionId) })
    .from(attendances)
    .innerJoin(users, eq(users.id, attendances.userId))
    .where(
      and(
        eq(attendances.meetupId, meetup.id),
        or(eq(attendances.state, 'waitlisted'), eq(attendances.promoted, true)),
        visibleTo(meetup.hostId, attendances.userId),
        or(isNull(users.suspendedUntil), lte(users.suspendedUntil, ctx.clock.now())),
      ),
    )
    .orderBy(sql`${attendances.promoted} desc`, attendances.joinedAt, attendances.id)
    .limit(MEETUP_LIMITS.capacity.max);

  // Someone already moved up and awaiting approval keeps their claim, so one seat moves one person.
  for (const { attendance, standing } of line.slice(0, free).filter((entry) => !entry.attendance.promoted)) {
    const mustAsk = needsApproval(meetup, standing);
    await moveAttendance(ctx, meetup, 'waitlisted', { ...attendance, state: mustAsk ? 'pending' : 'approved' });
    await tell(ctx, meetup, [attendance.userId], mustAsk ? NEWS.movedUp : NEWS.seated);
    if (mustAsk)
      await tellOrganisers(ctx, meetup, await organisersOf(ctx, meetup.id), NEWS.requestMovedUp, attendance.userId);
  }
  // If the seat went to someone else, they return to the line. They asked first, so that puts them at its head.
  for (const { attendance } of line.slice(free).filter((entry) => entry.attendance.promoted)) {
    await moveAttendance(ctx, meetup, 'pending', { ...attendance, state: 'waitlisted' });
    await tell(ctx, meetup, [attendance.userId], NEWS.backInLine);
  }
}

/** Closes the meetup's open requests, or only those for these sessions. Returns whose they were. */
export async function closeRequests(ctx: Context, meetup: Meetup, sessionIds?: string[]): Promise<string[]> {
  const closed = await ctx.db
    .update(attendances)
    .set({ state: 'closed', promoted: false })
    .where(
      and(
        eq(attendances.meetupId, meetup.id),
        inArray(attendances.state, ['pending', 'waitlisted']),
        sessionIds && inArray(attendances.sessionId, sessionIds),
      ),
    )
    .returning({ userId: attendances.userId });
  const userIds = closed.map(({ userId }) => userId);
  await tell(ctx, meetup, userIds, NEWS.closed);
  return userIds;
}
