import { attendanceErrors, type AttendanceState } from '@hanin/contract/attendances';
import type { Localized } from '@hanin/contract/language';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { addToGroup, removeFromGroup } from '../chat/groups';
import { postSystemLine } from '../chat/posting';
import { attendances, meetups, type Attendance, type Meetup } from './tables';

const JOINED: Localized = { ko: '{name} 님이 들어왔어요', en: '{name} joined' };
// The same line for a removal, so that the group does not learn who was removed.
const LEFT: Localized = { ko: '{name} 님이 나갔어요', en: '{name} left' };

export function requireFreeSeat(meetup: Meetup): void {
  if (meetup.seatsTaken >= meetup.capacity) throw new Refusal(attendanceErrors.meetup_full);
}

/** Refreshes the screens of everyone who has a stake in the meetup. */
export async function announceMeetupChange(ctx: Context, meetup: Meetup, alsoTo: string[] = []): Promise<void> {
  const involved = await ctx.db
    .select({ userId: attendances.userId })
    .from(attendances)
    .where(and(eq(attendances.meetupId, meetup.id), inArray(attendances.state, ['pending', 'approved'])));
  ctx.live.refresh(
    [meetup.hostId, ...alsoTo, ...involved.map(({ userId }) => userId)],
    ['meetups', 'attendances', 'rooms'],
  );
}

async function countSeat(ctx: Context, meetup: Meetup, change: 1 | -1): Promise<void> {
  meetup.seatsTaken += change;
  await ctx.db.update(meetups).set({ seatsTaken: meetup.seatsTaken }).where(eq(meetups.id, meetup.id));
}

/**
 * The only writer of an attendance's state, so that seats and chat membership always follow it.
 * The caller holds the meetup's lock.
 */
export async function moveAttendance(
  ctx: Context,
  meetup: Meetup,
  from: AttendanceState | undefined,
  next: Omit<typeof attendances.$inferInsert, 'meetupId'>,
): Promise<Attendance> {
  const { userId, state, note, joinedAt } = next;
  if (state === 'approved' && from !== 'approved') {
    requireFreeSeat(meetup);
    await countSeat(ctx, meetup, 1);
    await addToGroup(ctx, meetup.chatId, userId);
    await postSystemLine(ctx, meetup.chatId, JOINED, userId);
  } else if (from === 'approved' && state !== 'approved') {
    await countSeat(ctx, meetup, -1);
    await removeFromGroup(ctx, meetup.chatId, userId);
    await postSystemLine(ctx, meetup.chatId, LEFT, userId);
  }
  const rows = await ctx.db
    .insert(attendances)
    .values({ ...next, meetupId: meetup.id })
    .onConflictDoUpdate({ target: [attendances.meetupId, attendances.userId], set: { state, note, joinedAt } })
    .returning();
  await announceMeetupChange(ctx, meetup, [userId]);
  return only(rows);
}
