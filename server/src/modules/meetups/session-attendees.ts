import { commonErrors } from '@hanin/contract/errors';
import type { SessionAttendee, sessionRoutes } from '@hanin/contract/sessions';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { orRefuse, Refusal } from '../../platform/refusal';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { notBlocked, VIEWER } from '../members/visibility';
import { roleIn } from '../trust/organisers';
import { participations, pastSessions } from '../trust/tables';
import { isAdmitted } from './audience';
import { attendances, meetups, sessions, sessionSeats } from './tables';

const isThisSession = eq(sessions.id, sql.placeholder('id'));
const isPresent = sql`${users.accountState} not in ('banned', 'deleted')`;
const person = { member: memberCard(sessions.regionId), isVisible: sql<boolean>`${notBlocked(VIEWER, users.id)}` };

const hostQuery = prepared((db) =>
  db
    .select({ ...person, arrival: sessions.hostArrival, reminded: sessions.reminded })
    .from(sessions)
    .innerJoin(meetups, eq(meetups.id, sessions.meetupId))
    .innerJoin(users, eq(users.id, meetups.hostId))
    .where(and(isThisSession, isPresent)),
);

const attended = sql<number>`(select count(*)::int from ${participations}
  join ${pastSessions} on ${pastSessions.id} = ${participations.sessionId}
  where ${participations.userId} = ${users.id} and ${pastSessions.meetupId} = ${sessions.meetupId}
    and not ${participations.noShow} and not ${pastSessions.cancelled})`;

const peopleQuery = prepared((db) =>
  db
    .select({
      ...person,
      attendanceId: attendances.id,
      role: sql<SessionAttendee['role']>`case when ${attendances.sessionId} is not null then 'guest'
        else coalesce(${roleIn(sessions.meetupId, users.id)}, 'member') end`,
      answer: sql<SessionAttendee['answer']>`case
        when ${sessionSeats.going} then 'going' when ${sessionSeats.answered} then 'notGoing' else 'none' end`,
      arrival: sessionSeats.arrival,
      attended,
    })
    .from(sessions)
    .innerJoin(attendances, and(eq(attendances.meetupId, sessions.meetupId), isAdmitted))
    .innerJoin(users, eq(users.id, attendances.userId))
    .leftJoin(sessionSeats, and(eq(sessionSeats.sessionId, sessions.id), eq(sessionSeats.userId, attendances.userId)))
    .where(and(isThisSession, isPresent, or(isNull(attendances.sessionId), eq(attendances.sessionId, sessions.id))))
    .orderBy(attendances.joinedAt, attendances.id),
);

/** Who goes to a session. Only the group and that session's guests may know. */
export async function listSessionAttendees(
  ctx: Context,
  viewerId: string,
  id: string,
): Promise<z.input<typeof sessionRoutes.attendees.response>> {
  const values = { viewerId, id, now: ctx.clock.now() };
  const [[found], others] = await ctx.snapshot(() =>
    Promise.all([hostQuery(ctx).execute(values), peopleQuery(ctx).execute(values)]),
  );
  const host = orRefuse(found);
  const everyone = [{ ...host, attendanceId: null, role: 'host', answer: 'going', attended: 0 } as const, ...others];
  const role = everyone.find(({ member }) => member.id === viewerId)?.role;
  if (!role) throw new Refusal(commonErrors.forbidden);
  // Hosts see everyone, across a block too, because they must be able to remove them.
  const items = everyone.filter(
    ({ isVisible, answer }) =>
      role === 'host' || role === 'cohost' || (isVisible && (role === 'member' || answer === 'going')),
  );
  return { items, nextCursor: null, reminded: host.reminded };
}
