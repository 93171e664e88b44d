import { attendanceErrors, type AttendanceState } from '@hanin/contract/attendances';
import { commonErrors } from '@hanin/contract/errors';
import type { Localized } from '@hanin/contract/language';
import { meetupErrors } from '@hanin/contract/meetups';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { requireApprovable } from './joining';
import { withMeetupLock } from './lock';
import { announceMeetupChange, NEWS, tell } from './notifications';
import { fillSeats, moveAttendance } from './seats';
import { requireHost, requireNotStarted } from './state';
import { attendances, OPEN_STATES, sessions, type Attendance } from './tables';

interface Transition {
  by: 'host' | 'member';
  from: AttendanceState[];
  to: AttendanceState;
  news?: Localized;
}

export type Step = 'approve' | 'decline' | 'remove' | 'readmit' | 'leave';

export const STEPS: Record<Step, Transition> = {
  approve: { by: 'host', from: ['pending'], to: 'approved', news: NEWS.approved },
  decline: { by: 'host', from: ['pending', 'waitlisted'], to: 'declined', news: NEWS.declined },
  remove: { by: 'host', from: ['approved'], to: 'removed', news: NEWS.removed },
  readmit: { by: 'host', from: ['declined', 'removed'], to: 'left' },
  leave: { by: 'member', from: [...OPEN_STATES], to: 'left' },
};

export async function takeStep(ctx: Context, viewerId: string, id: string, step: Step): Promise<Attendance> {
  const read = async (): Promise<Attendance> =>
    orRefuse((await ctx.db.select().from(attendances).where(eq(attendances.id, id)))[0]);
  const { by, from, to, news } = STEPS[step];

  return withMeetupLock(ctx, (await read()).meetupId, async (meetup) => {
    // Read again under the lock: of two taps, the second finds the first one's result.
    const attendance = await read();
    if (by === 'host') requireHost(viewerId, meetup);
    else if (attendance.userId !== viewerId) throw new Refusal(commonErrors.forbidden);
    if (attendance.state === to) return attendance;
    if (!from.includes(attendance.state)) throw new Refusal(attendanceErrors.attendance_changed);
    if (to === 'approved') await requireApprovable(ctx, meetup.id, attendance.userId);

    const moved = await moveAttendance(ctx, meetup, attendance.state, { ...attendance, state: to });
    if (news) await tell(ctx, meetup, [attendance.userId], news);
    await fillSeats(ctx, meetup);
    await announceMeetupChange(ctx, meetup, [attendance.userId]);
    return moved;
  });
}

export async function meetupOfSession(ctx: Context, sessionId: string): Promise<string> {
  return orRefuse((await ctx.db.select().from(sessions).where(eq(sessions.id, sessionId)))[0]).meetupId;
}

/** Under the meetup's lock, so that a tap on last week's screen cannot reach this week's session. */
export async function requireComing(ctx: Context, sessionId: string): Promise<void> {
  const [session] = await ctx.db.select().from(sessions).where(eq(sessions.id, sessionId));
  if (session?.state !== 'scheduled') throw new Refusal(meetupErrors.session_started);
}

export async function skipSession(ctx: Context, userId: string, sessionId: string, skipping: boolean): Promise<void> {
  await withMeetupLock(ctx, await meetupOfSession(ctx, sessionId), async (meetup) => {
    const own = and(
      eq(attendances.meetupId, meetup.id),
      eq(attendances.userId, userId),
      eq(attendances.state, 'approved'),
    );
    orRefuse(
      (await ctx.db.update(attendances).set({ skipping }).where(own).returning())[0],
      meetupErrors.not_an_attendee,
    );
    await requireComing(ctx, sessionId);
    if (skipping) requireNotStarted(ctx, meetup);
    await announceMeetupChange(ctx, meetup);
  });
}
