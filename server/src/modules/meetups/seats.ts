import { attendanceErrors, type AttendanceState } from '@hanin/contract/attendances';
import type { Standing } from '@hanin/contract/members';
import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { together, writing, type Reading } from '../../platform/database/reading';
import { only } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { enterGroup } from '../chat/group-entry';
import { removeFromGroup } from '../chat/groups';
import { postSystemLine } from '../chat/posting';
import { standingIn } from '../members/cards';
import { users } from '../members/tables';
import { visibleTo } from '../members/visibility';
import { NEWS, tell } from './notices';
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

/** Stores the attendance together with the meetup's count of seats. */
const saveQuery = writing((db) => {
  const seatsTaken = sql`${placeholder('seatsTaken')}::int`;
  const counted = db
    .update(meetups)
    .set({ seatsTaken })
    .where(and(eq(meetups.id, placeholder('meetupId')), ne(meetups.seatsTaken, seatsTaken)));
  const changing = {
    state: sql`${placeholder('state')}`,
    note: sql`${placeholder('note')}`,
    joinedAt: sql`${placeholder('joinedAt')}`,
    promoted: sql`${placeholder('promoted')}`,
  };
  const saved = db
    .insert(attendances)
    .values({ id: placeholder('id'), meetupId: placeholder('meetupId'), userId: placeholder('userId'), ...changing })
    .onConflictDoUpdate({ target: [attendances.meetupId, attendances.userId], set: { ...changing, skipping: false } })
    .returning();
  return {
    steps: { counted, saved },
    select: db
      .with(db.$with('attendances', {}).as(sql`table saved`))
      .select()
      .from(attendances),
  };
});

function save(
  ctx: Context,
  meetup: Meetup,
  { id, userId, state, note, joinedAt }: Next,
  promoted = false,
): Reading<Attendance> {
  const { id: meetupId, seatsTaken } = meetup;
  return saveQuery(ctx, { id, meetupId, seatsTaken, userId, state, note, joinedAt, promoted }).map(only);
}

/** Changes an attendance, so that seats and chat membership always follow it. `notice` is stored in the same statement. */
export async function moveAttendance(
  ctx: Context,
  meetup: Meetup,
  from: AttendanceState | undefined,
  next: Next,
  notice?: Reading<unknown>,
): Promise<Attendance> {
  const { userId, state } = next;
  const isEntering = state === 'approved' && from !== 'approved';
  if (isEntering) {
    if (!hasFreeSeat(meetup)) throw new Refusal(attendanceErrors.meetup_full);
    meetup.seatsTaken += 1;
  } else if (from === 'approved' && state !== 'approved') {
    meetup.seatsTaken -= 1;
    await removeFromGroup(ctx, meetup.chatId, userId);
    await postSystemLine(ctx, meetup.chatId, NEWS.left, userId);
  }
  const { attendance } = await together(ctx, {
    entry: isEntering && enterGroup(ctx, { roomId: meetup.chatId, userId, line: NEWS.joined }),
    attendance: save(ctx, meetup, next, from === 'waitlisted' && state === 'pending'),
    notice,
  });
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
        visibleTo(meetup.hostId),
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
