import { attendanceErrors, type AttendanceState } from '@hanin/contract/attendances';
import type { Standing } from '@hanin/contract/members';
import { and, eq, inArray, isNull, lte, or, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { placeholdersFor, prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { addToGroup, removeFromGroup } from '../chat/groups';
import { postSystemLine } from '../chat/posting';
import { standingIn } from '../members/cards';
import { users } from '../members/tables';
import { visibleTo } from '../members/visibility';
import { NEWS, tell } from './notifications';
import { attendances, meetups, type Attendance, type Meetup } from './tables';

// Everything here runs under the meetup's lock, and keeps the caller's copy of the row up to date.

const { placeholder } = sql;

export function hasFreeSeat(meetup: Meetup): boolean {
  return meetup.seatsTaken < meetup.capacity;
}

/** `promised` counts those moved up from the waitlist who await approval. Auto-accept never gives their seats away. */
export function needsApproval(
  meetup: Pick<Meetup, 'autoAccept' | 'audiences' | 'capacity' | 'seatsTaken'>,
  standing: Standing,
  promised = 0,
): boolean {
  const isSpokenFor = promised > 0 && meetup.seatsTaken + promised >= meetup.capacity;
  return !meetup.autoAccept || !meetup.audiences.includes(standing) || isSpokenFor;
}

type Next = Pick<Attendance, 'id' | 'userId' | 'state' | 'note' | 'joinedAt'>;

const saveQuery = prepared((db) =>
  db
    .insert(attendances)
    .values(placeholdersFor(attendances))
    .onConflictDoUpdate({
      target: [attendances.meetupId, attendances.userId],
      set: {
        state: sql`excluded.state`,
        note: sql`excluded.note`,
        joinedAt: sql`excluded.joined_at`,
        promoted: sql`excluded.promoted`,
        skipping: false,
      },
    })
    .returning(),
);

async function save(ctx: Context, meetup: Meetup, next: Next, promoted = false): Promise<Attendance> {
  return singleRow(await saveQuery(ctx).execute({ ...next, meetupId: meetup.id, promoted, skipping: false }));
}

const seatCountQuery = prepared((db) =>
  db
    .update(meetups)
    .set({ seatsTaken: sql`${placeholder('seatsTaken')}` })
    .where(eq(meetups.id, placeholder('id'))),
);

async function countSeat(ctx: Context, meetup: Meetup, change: 1 | -1): Promise<void> {
  meetup.seatsTaken += change;
  await seatCountQuery(ctx).execute(meetup);
}

/** Changes an attendance, so that seats and chat membership always follow it. */
export async function moveAttendance(
  ctx: Context,
  meetup: Meetup,
  from: AttendanceState | undefined,
  next: Next,
): Promise<Attendance> {
  const { userId, state } = next;
  const isEntering = state === 'approved' && from !== 'approved';
  if (isEntering && !hasFreeSeat(meetup)) throw new Refusal(attendanceErrors.meetup_full);
  if (from === 'approved' && state !== 'approved') {
    await countSeat(ctx, meetup, -1);
    await removeFromGroup(ctx, meetup.chatId, userId);
    await postSystemLine(ctx, meetup.chatId, NEWS.left, userId);
  }
  const [attendance] = await Promise.all([
    save(ctx, meetup, next, from === 'waitlisted' && state === 'pending'),
    isEntering && countSeat(ctx, meetup, 1),
    isEntering && addToGroup(ctx, meetup.chatId, userId, { line: NEWS.joined }),
  ]);
  return attendance;
}

/** The host and an attendee trade places. Both keep their seat and the chat. */
export async function swapHost(ctx: Context, meetup: Meetup, successor: Attendance, freshId: string): Promise<void> {
  await save(ctx, meetup, { ...successor, state: 'left' });
  await save(ctx, meetup, {
    id: freshId,
    userId: meetup.hostId,
    state: 'approved',
    note: null,
    joinedAt: ctx.clock.now(),
  });
  const change = { hostId: successor.userId, writerId: meetup.writerId ?? meetup.hostId };
  Object.assign(meetup, change);
  await ctx.db.update(meetups).set(change).where(eq(meetups.id, meetup.id));
}

/** Moves the waitlist up into free seats. Call it after anything that may have freed one. */
export async function fillSeats(ctx: Context, meetup: Meetup): Promise<void> {
  if (meetup.phase !== 'active' || meetup.hidden || !hasFreeSeat(meetup)) return;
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
    .limit(meetup.capacity - meetup.seatsTaken);

  // Someone already moved up and awaiting approval keeps their claim, so one seat moves one person.
  for (const { attendance, standing } of line.filter((entry) => !entry.attendance.promoted)) {
    const mustAsk = needsApproval(meetup, standing);
    await moveAttendance(ctx, meetup, 'waitlisted', { ...attendance, state: mustAsk ? 'pending' : 'approved' });
    await tell(ctx, meetup, [attendance.userId], mustAsk ? NEWS.movedUp : NEWS.seated);
    if (mustAsk)
      await tell(ctx, meetup, [meetup.hostId], NEWS.requested, { actorId: attendance.userId, path: '/attendees' });
  }
}

export async function closeRequests(ctx: Context, meetup: Meetup): Promise<string[]> {
  const closed = await ctx.db
    .update(attendances)
    .set({ state: 'closed', promoted: false })
    .where(and(eq(attendances.meetupId, meetup.id), inArray(attendances.state, ['pending', 'waitlisted'])))
    .returning({ userId: attendances.userId });
  const userIds = closed.map(({ userId }) => userId);
  await tell(ctx, meetup, userIds, NEWS.closed);
  return userIds;
}
