import type { meetupRoutes } from '@hanin/contract/meetups';
import { PAGE_SIZE } from '@hanin/contract/route';
import { and, eq, gt, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { isGone, VIEWER } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { isActive, NOW } from './audience';
import { attendances, meetups, sessions, sessionSeats } from './tables';

type Schedule = z.input<typeof meetupRoutes.schedule.response>['items'];

/** The running meetups that the viewer hosts or is approved for. */
export const isAmongOwn = and(
  sql`${meetups.id} = any(array(
    select hosted.id from ${meetups} hosted where hosted.host_id = ${VIEWER} and hosted.phase = 'active'
    union all
    select ${attendances.meetupId} from ${attendances} where ${attendances.userId} = ${VIEWER} and ${attendances.state} = 'approved'))`,
  isActive,
  not(isGone(meetups.hostId)),
);

export function viewerGoesTo(sessionId: SQLWrapper): SQL {
  return sql`(${meetups.hostId} = ${VIEWER} or exists (select from ${sessionSeats}
    where ${sessionSeats.sessionId} = ${sessionId} and ${sessionSeats.userId} = ${VIEWER} and ${sessionSeats.going}))`;
}

const scheduleQuery = prepared((db) =>
  db
    .select({
      id: sessions.id,
      meetupId: meetups.id,
      type: meetups.type,
      title: meetups.title,
      startAt: sessions.startAt,
      regionId: meetups.regionId,
    })
    .from(meetups)
    .innerJoin(sessions, and(eq(sessions.meetupId, meetups.id), gt(sessions.endAt, NOW)))
    .where(and(isAmongOwn, eq(sessions.state, 'scheduled'), viewerGoesTo(sessions.id)))
    .orderBy(sessions.startAt, meetups.id)
    .limit(PAGE_SIZE.max),
);

/** The coming sessions that a member hosts or is going to. Their phone makes its reminders from these. */
export async function listSchedule(ctx: Context, viewerId: string): Promise<Schedule> {
  const rows = await scheduleQuery(ctx).execute({ viewerId, now: ctx.clock.now() });
  return rows.map((row) => Object.assign(row, { timeZone: regionOf(row.regionId).timeZone }));
}
