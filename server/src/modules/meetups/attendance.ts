import { attendanceErrors, type AttendanceState } from '@hanin/contract/attendances';
import { commonErrors } from '@hanin/contract/errors';
import { hostingRoutes } from '@hanin/contract/hosting';
import type { Localized } from '@hanin/contract/language';
import { PAGE_SIZE } from '@hanin/contract/route';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { pause } from '../../platform/database/batches';
import { orRefuse, Refusal } from '../../platform/refusal';
import { writeAs } from '../auth/viewers';
import { visibleTo } from '../members/visibility';
import { requireApprovable } from './joining';
import { withMeetupLock } from './lock';
import { NEWS } from './news';
import { announceMeetupChange, tell } from './notifications';
import { attendancesOf, moveAttendance, settleWaitlist } from './seats';
import { isOrganiser, requireHost, requireOrganiser, requireRunning } from './state';
import { attendances, OPEN_STATES, type Attendance, type Meetup } from './tables';

interface Transition {
  by: 'organiser' | 'member';
  from: AttendanceState[];
  to: AttendanceState;
  news?: Localized;
  /** The step is about the person, so it also closes their other attendances of the meetup that are in these states. */
  closes?: AttendanceState[];
}

type Step = 'approve' | 'decline' | 'remove' | 'readmit' | 'leave';

const STEPS: Record<Step, Transition> = {
  approve: { by: 'organiser', from: ['pending'], to: 'approved', news: NEWS.approved },
  decline: { by: 'organiser', from: ['pending', 'waitlisted'], to: 'declined', news: NEWS.declined },
  remove: { by: 'organiser', from: ['approved'], to: 'removed', news: NEWS.removed, closes: [...OPEN_STATES] },
  readmit: { by: 'organiser', from: ['declined', 'removed'], to: 'left', closes: ['declined', 'removed'] },
  leave: { by: 'member', from: [...OPEN_STATES], to: 'left' },
};

interface Action {
  step: Step;
  viewerId: string;
  /** Goes with a refusal. */
  message?: string | null;
}

async function apply(ctx: Context, meetup: Meetup, attendance: Attendance, action: Action): Promise<Attendance> {
  const { step, viewerId, message } = action;
  const { from, to, news, closes } = STEPS[step];
  const { userId } = attendance;
  if (!from.includes(attendance.state)) throw new Refusal(attendanceErrors.attendance_changed);
  if (step === 'remove' && (await isOrganiser(ctx, userId, meetup))) requireHost(viewerId, meetup);
  if (step === 'approve') {
    requireRunning(meetup);
    await requireApprovable(ctx, meetup, userId);
  }

  const next = { ...attendance, state: to, declineMessage: message || null, declinedBy: message ? viewerId : null };
  const moved = await moveAttendance(ctx, meetup, attendance.state, next);
  const others = closes
    ? await ctx.db
        .select()
        .from(attendances)
        .where(and(attendancesOf(meetup.id, userId), inArray(attendances.state, closes)))
    : [];
  for (const other of others) await moveAttendance(ctx, meetup, other.state, { ...other, state: 'closed' });
  if (news)
    await tell(ctx, meetup, [userId], news, { words: message ? { text: message, authorId: viewerId } : undefined });
  return moved;
}

export async function takeStep(ctx: Context, id: string, action: Action): Promise<Attendance> {
  const read = async (): Promise<Attendance> =>
    orRefuse((await ctx.db.select().from(attendances).where(eq(attendances.id, id)))[0]);
  const { by, to } = STEPS[action.step];

  return withMeetupLock(ctx, (await read()).meetupId, async (meetup) => {
    // Read again under the lock: of two taps, the second finds the first one's result.
    const attendance = await read();
    if (by === 'organiser') await requireOrganiser(ctx, action.viewerId, meetup);
    else if (attendance.userId !== action.viewerId) throw new Refusal(commonErrors.forbidden);
    if (attendance.state === to) return attendance;

    const moved = await apply(ctx, meetup, attendance, action);
    await settleWaitlist(ctx, meetup);
    await announceMeetupChange(ctx, meetup, [attendance.userId]);
    return moved;
  });
}

function requestsToApprove(ctx: Context, viewerId: string, meetupId: string, ids?: string[]): Promise<Attendance[]> {
  return withMeetupLock(ctx, meetupId, async (meetup) => {
    await requireOrganiser(ctx, viewerId, meetup);
    requireRunning(meetup);
    return ctx.db
      .select()
      .from(attendances)
      .where(
        and(
          eq(attendances.meetupId, meetupId),
          eq(attendances.state, 'pending'),
          visibleTo(viewerId, attendances.userId),
          ids && inArray(attendances.id, ids),
        ),
      )
      .orderBy(desc(attendances.promoted), attendances.joinedAt, attendances.id)
      .limit(PAGE_SIZE.max);
  });
}

/**
 * Approves requests in their order, each in a transaction of its own. One that has no seat, or can no longer be
 * approved, is rolled back and stays as it is. Call it outside any transaction.
 */
export async function approveAll(
  ctx: Context,
  viewer: Viewer,
  meetupId: string,
  ids: string[] | undefined,
): Promise<{ approved: number; notApproved: number }> {
  const { access } = hostingRoutes.approveAll;
  const requests = await writeAs(ctx, viewer, access, () => requestsToApprove(ctx, viewer.id, meetupId, ids));
  const newMemberIds = new Set<string>();
  let notApproved = 0;
  for (const { id, userId, sessionId } of requests) {
    // Approving a membership closes that member's requests as a guest.
    if (newMemberIds.has(userId)) continue;
    try {
      await writeAs(ctx, viewer, access, () => takeStep(ctx, id, { step: 'approve', viewerId: viewer.id }));
      if (!sessionId) newMemberIds.add(userId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      notApproved += 1;
    }
    await pause(ctx);
  }
  return { approved: requests.length - notApproved, notApproved };
}
