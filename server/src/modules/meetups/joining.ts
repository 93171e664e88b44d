import { randomUUID } from 'node:crypto';
import { attendanceErrors, type JoinRequest } from '@hanin/contract/attendances';
import { commonErrors } from '@hanin/contract/errors';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { violates } from '../../platform/database/failures';
import { prepared } from '../../platform/database/prepared';
import { orRefuse, Refusal } from '../../platform/refusal';
import { accountStateAt } from '../members/account-state';
import { standingOf } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { lockRow } from './lock';
import { NEWS, refreshScreens, tell } from './notifications';
import { catchUp } from './schedule';
import { hasFreeSeat, moveAttendance, needsApproval } from './seats';
import { requireRunning } from './state';
import { attendances, meetups, OPEN_STATES, type Attendance } from './tables';

const ofMeetup = eq(attendances.meetupId, meetups.id);
const joiner = alias(users, 'joiner');

/** No row if the member may not see the meetup. */
const joinerQuery = prepared((db) =>
  db
    .select({
      own: attendances,
      account: { accountState: joiner.accountState, suspendedUntil: joiner.suspendedUntil },
      standing: standingOf(VIEWER, meetups.regionId),
      involved: sql<
        string[]
      >`array(select ${attendances.userId}::text from ${attendances} where ${ofMeetup} and ${inArray(attendances.state, OPEN_STATES)})`,
      promised: sql<number>`(select count(*)::int from ${attendances} where ${ofMeetup} and ${attendances.promoted})`,
    })
    .from(meetups)
    .innerJoin(users, eq(users.id, meetups.hostId))
    .innerJoin(joiner, eq(joiner.id, VIEWER))
    .leftJoin(attendances, and(ofMeetup, eq(attendances.userId, VIEWER)))
    .where(and(eq(meetups.id, sql.placeholder('id')), visibleTo(VIEWER, meetups.hostId, { hidden: meetups.hidden }))),
);

/** Refuses an applicant who can no longer see the meetup, or whose request a sanction or deletion is about to end. */
export async function requireApprovable(ctx: Context, meetupId: string, userId: string): Promise<void> {
  const [facts] = await joinerQuery(ctx).execute({ id: meetupId, viewerId: userId });
  if (accountStateAt(ctx.clock.now(), orRefuse(facts).account) !== 'active')
    throw new Refusal(attendanceErrors.attendance_changed);
}

async function storeRequest(ctx: Context, userId: string, request: z.output<typeof JoinRequest>): Promise<Attendance> {
  const [meetup, [facts]] = await Promise.all([
    lockRow(ctx, request.meetupId),
    joinerQuery(ctx).execute({ id: request.meetupId, viewerId: userId }),
  ]);
  const { own, standing, involved, promised } = orRefuse(facts);
  await catchUp(ctx, meetup);

  if (own?.state === 'approved') return own;
  if (own?.state === 'declined' || own?.state === 'removed') throw new Refusal(attendanceErrors.not_welcome);
  if (meetup.hostId === userId) throw new Refusal(attendanceErrors.attendance_changed);
  requireRunning(meetup);
  if (own?.state === 'pending' || own?.state === 'waitlisted') return own;
  if (!hasFreeSeat(meetup) && !request.waitlist) throw new Refusal(attendanceErrors.meetup_full);

  const state = !hasFreeSeat(meetup)
    ? 'waitlisted'
    : needsApproval(meetup, standing, promised)
      ? 'pending'
      : 'approved';
  const id = own?.id ?? request.id ?? randomUUID();
  const next = { id, userId, state, note: request.note || null, joinedAt: ctx.clock.now() } as const;
  const news = state === 'pending' ? NEWS.requested : NEWS.joined;
  const hosts = state === 'waitlisted' ? [] : [meetup.hostId];
  const attendance = await moveAttendance(ctx, meetup, own?.state, next);
  await tell(ctx, meetup, hosts, news, { actorId: userId, path: '/attendees' });
  refreshScreens(ctx, [meetup.hostId, userId, ...involved]);
  return attendance;
}

export function join(ctx: Context, userId: string, request: z.output<typeof JoinRequest>): Promise<Attendance> {
  return ctx
    .transaction(() => storeRequest(ctx, userId, request))
    .catch((error: unknown) => {
      throw violates(error, 'attendances_pkey') ? new Refusal(commonErrors.id_taken) : error;
    });
}
