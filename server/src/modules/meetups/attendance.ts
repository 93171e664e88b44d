import { attendanceErrors, type AttendanceState, type JoinRequest } from '@hanin/contract/attendances';
import { commonErrors } from '@hanin/contract/errors';
import { and, eq } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { violates } from '../../platform/database/failures';
import { found, Refusal } from '../../platform/refusal';
import { users } from '../members/tables';
import { visibleTo } from '../members/visibility';
import { moveAttendance, requireFreeSeat } from './seats';
import { requireHost, requireRunning, withMeetupLock } from './state';
import { attendances, meetups, type Attendance } from './tables';

export function join(ctx: Context, userId: string, request: z.output<typeof JoinRequest>): Promise<Attendance> {
  return withMeetupLock(ctx, request.meetupId, async (meetup) => {
    const [listed] = await ctx.db
      .select({ own: attendances })
      .from(meetups)
      .innerJoin(users, eq(users.id, meetups.hostId))
      .leftJoin(attendances, and(eq(attendances.meetupId, meetups.id), eq(attendances.userId, userId)))
      .where(and(eq(meetups.id, meetup.id), visibleTo(userId, meetups.hidden)));
    const { own } = found(listed);
    if (own?.state === 'pending' || own?.state === 'approved') return own;
    if (own?.state === 'declined' || own?.state === 'removed') throw new Refusal(attendanceErrors.not_welcome);
    if (meetup.hostId === userId) throw new Refusal(attendanceErrors.attendance_changed);
    requireRunning(ctx, meetup);
    requireFreeSeat(meetup);

    const state = meetup.autoAccept ? 'approved' : 'pending';
    return moveAttendance(ctx, meetup, own?.state, {
      id: own?.id ?? request.id,
      userId,
      state,
      note: request.note || null,
      joinedAt: ctx.clock.now(),
    });
  }).catch((error: unknown) => {
    throw violates(error, 'attendances_pkey') ? new Refusal(commonErrors.id_taken) : error;
  });
}

const STEPS = {
  approve: { by: 'host', from: ['pending'], to: 'approved' },
  decline: { by: 'host', from: ['pending'], to: 'declined' },
  remove: { by: 'host', from: ['approved'], to: 'removed' },
  readmit: { by: 'host', from: ['declined', 'removed'], to: 'left' },
  leave: { by: 'member', from: ['pending', 'approved'], to: 'left' },
} satisfies Record<string, { by: 'host' | 'member'; from: AttendanceState[]; to: AttendanceState }>;

export type Step = keyof typeof STEPS;

export async function takeStep(ctx: Context, viewerId: string, id: string, step: Step): Promise<Attendance> {
  const read = async (): Promise<Attendance> =>
    found((await ctx.db.select().from(attendances).where(eq(attendances.id, id)))[0]);
  const { by, from, to } = STEPS[step];

  return withMeetupLock(ctx, (await read()).meetupId, async (meetup) => {
    // Read again under the lock: of two taps, the second finds the first one's result.
    const attendance = await read();
    if (by === 'host') requireHost(viewerId, meetup);
    else if (attendance.userId !== viewerId) throw new Refusal(commonErrors.forbidden);
    if (attendance.state === to) return attendance;
    if (!from.some((state) => state === attendance.state)) throw new Refusal(attendanceErrors.attendance_changed);
    if (to === 'approved') requireRunning(ctx, meetup);
    return moveAttendance(ctx, meetup, attendance.state, { ...attendance, state: to });
  });
}
