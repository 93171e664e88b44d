import { randomUUID } from 'node:crypto';
import { attendanceErrors, type JoinRequest } from '@hanin/contract/attendances';
import { commonErrors } from '@hanin/contract/errors';
import { inviteErrors } from '@hanin/contract/invites';
import { meetupErrors } from '@hanin/contract/meetups';
import type { Standing } from '@hanin/contract/members';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { violates } from '../../platform/database/failures';
import { prepared } from '../../platform/database/prepared';
import { orRefuse, Refusal } from '../../platform/refusal';
import { standingIn } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { organisers } from '../trust/tables';
import { accountStateAt } from '../members/account-state';
import { hasApprover } from './audience';
import { catchUp } from './catch-up';
import { findInvite } from './invites';
import { lockRow } from './lock';
import { NEWS } from './news';
import { refreshScreens, tellOrganisers } from './notifications';
import { findSession } from './schedule';
import { hasFreeSeat, isSpokenFor, moveAttendance, needsApproval, NEW_ATTENDANCE } from './seats';
import { sayGoing } from './session-seats';
import { isOpen, isTurnedAway, requireRunning, requireScheduled } from './state';
import { attendances, meetups, OPEN_STATES, type Attendance, type Meetup, type Session } from './tables';

type Request = z.output<typeof JoinRequest>;

const ofMeetup = eq(attendances.meetupId, meetups.id);
const isThisMeetup = eq(meetups.id, sql.placeholder('id'));

/** A row for each of the member's attendances, or one without any. No row if they may not see the meetup. */
const joinerQuery = prepared((db) =>
  db
    .select({
      own: attendances,
      account: { accountState: users.accountState, suspendedUntil: users.suspendedUntil, gender: users.gender },
      standing: standingIn(meetups.regionId),
      involved: sql<string[]>`array(select ${attendances.userId}::text from ${attendances}
        where ${ofMeetup} and ${inArray(attendances.state, OPEN_STATES)})`,
      organiserIds: sql<string[]>`array(select ${organisers.userId}::text from ${organisers}
        where ${organisers.meetupId} = ${meetups.id})`,
      promised: sql<number>`(select count(*)::int from ${attendances} where ${ofMeetup} and ${attendances.promoted})`,
    })
    .from(meetups)
    .innerJoin(users, eq(users.id, VIEWER))
    .leftJoin(attendances, and(ofMeetup, eq(attendances.userId, VIEWER)))
    .where(and(isThisMeetup, visibleTo(VIEWER, meetups.hostId, { hidden: meetups.hidden }))),
);

const approverQuery = prepared((db) =>
  db.select({ id: meetups.id }).from(meetups).where(and(isThisMeetup, hasApprover)),
);

/** Refuses an applicant who could no longer ask to join. It does not tell the host why. */
export async function requireApprovable(ctx: Context, meetup: Meetup, userId: string): Promise<void> {
  const { account } = orRefuse((await joinerQuery(ctx).execute({ id: meetup.id, viewerId: userId }))[0]);
  if (accountStateAt(ctx.clock.now(), account) !== 'active' || (meetup.womenOnly && account.gender !== 'female'))
    throw new Refusal(attendanceErrors.attendance_changed);
}

/** The session that is asked for as a guest. A one-off has only one, so asking for it is the same as joining. */
async function guestSessionOf(ctx: Context, meetup: Meetup, { sessionId }: Request): Promise<Session | undefined> {
  const session = sessionId ? await findSession(ctx, sessionId, meetup) : undefined;
  return meetup.type === 'recurring' ? session : undefined;
}

async function decideState(
  ctx: Context,
  meetup: Meetup,
  request: Request & { userId: string; session: Session | undefined; standing: Standing; promised: number },
): Promise<'approved' | 'pending' | 'waitlisted'> {
  const { userId, session, inviteToken } = request;
  const invite = inviteToken
    ? orRefuse(await findInvite(ctx, meetup.id, inviteToken, userId), inviteErrors.invite_ended)
    : null;
  if (session) {
    if (!meetup.allowGuests) throw new Refusal(attendanceErrors.no_guests);
    if (session.goingCount >= meetup.capacity) throw new Refusal(attendanceErrors.meetup_full);
  } else if (!hasFreeSeat(meetup)) {
    if (request.waitlist) return 'waitlisted';
    throw new Refusal(attendanceErrors.meetup_full);
  }
  const isWelcome = invite?.approves || !needsApproval(meetup, request.standing);
  if (isWelcome && (session || !isSpokenFor(meetup, request.promised))) return 'approved';
  orRefuse(
    (await approverQuery(ctx).execute({ id: meetup.id, now: ctx.clock.now() }))[0],
    attendanceErrors.requests_paused,
  );
  return 'pending';
}

/** Whether a request that awaits approval has now come with an invitation that approves, and there is a seat for it. */
async function isLetInByInvite(
  ctx: Context,
  meetup: Meetup,
  { state, userId, promoted }: Attendance,
  { inviteToken, session, promised }: Request & { session: Session | undefined; promised: number },
): Promise<boolean> {
  if (state !== 'pending' || !inviteToken) return false;
  const hasSeat = session
    ? session.goingCount < meetup.capacity
    : hasFreeSeat(meetup) && (promoted || !isSpokenFor(meetup, promised));
  return hasSeat && !!(await findInvite(ctx, meetup.id, inviteToken, userId))?.approves;
}

async function storeRequest(ctx: Context, userId: string, request: Request): Promise<Attendance> {
  const [meetup, rows] = await Promise.all([
    lockRow(ctx, request.meetupId),
    joinerQuery(ctx).execute({ id: request.meetupId, viewerId: userId }),
  ]);
  const { account, standing, involved, organiserIds, promised } = orRefuse(rows[0]);
  await catchUp(ctx, meetup);
  const own = rows.flatMap((row) => row.own ?? []);
  const session = await guestSessionOf(ctx, meetup, request);
  const sessionId = session?.id ?? null;
  const earlier = own.find((attendance) => attendance.sessionId === sessionId);

  if (earlier?.state === 'approved') return earlier;
  if (own.some(isTurnedAway)) throw new Refusal(attendanceErrors.not_welcome);
  if (meetup.hostId === userId) throw new Refusal(attendanceErrors.attendance_changed);
  requireRunning(meetup);
  if (session) requireScheduled(session);
  const waiting = earlier && isOpen(earlier) ? earlier : undefined;
  if (waiting && !(await isLetInByInvite(ctx, meetup, waiting, { ...request, session, promised }))) return waiting;
  refreshScreens(ctx, [meetup.hostId, userId, ...involved]);

  const membership = own.find((attendance) => !attendance.sessionId && attendance.state === 'approved');
  if (session && membership) return sayGoing(ctx, meetup, session.id, userId).then(() => membership);
  if (meetup.womenOnly && account.gender !== 'female') throw new Refusal(meetupErrors.women_only);

  const news = session
    ? { pending: NEWS.guestRequested, approved: NEWS.guestJoined }
    : { pending: NEWS.requested, approved: NEWS.joined };
  if (waiting) {
    const approved = await moveAttendance(ctx, meetup, waiting.state, { ...waiting, state: 'approved' });
    await tellOrganisers(ctx, meetup, organiserIds, news.approved, userId);
    return approved;
  }

  const state = await decideState(ctx, meetup, { ...request, userId, session, standing, promised });
  const attendance = await moveAttendance(ctx, meetup, earlier?.state, {
    ...NEW_ATTENDANCE,
    ...{ userId, state, sessionId },
    id: earlier?.id ?? request.id ?? randomUUID(),
    meetupId: meetup.id,
    fromSessionId: request.fromSessionId ? (await findSession(ctx, request.fromSessionId, meetup)).id : null,
    question: request.note ? meetup.joinQuestion : null,
    questionBy: meetup.authors?.joinQuestion ?? meetup.hostId,
    note: request.note || null,
    hasOrganised: earlier?.hasOrganised ?? false,
    joinedAt: ctx.clock.now(),
  });
  if (state !== 'waitlisted') await tellOrganisers(ctx, meetup, organiserIds, news[state], userId);
  return attendance;
}

export function join(ctx: Context, userId: string, request: Request): Promise<Attendance> {
  return ctx
    .transaction(() => storeRequest(ctx, userId, request))
    .catch((error: unknown) => {
      throw violates(error, 'attendances_pkey') ? new Refusal(commonErrors.id_taken) : error;
    });
}
