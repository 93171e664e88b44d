import type { attendanceRoutes } from '@hanin/contract/attendances';
import type { ParsedInput } from '@hanin/contract/route';
import { and, eq, getTableColumns, inArray, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { pagedList } from '../../platform/lists';
import { ascending } from '../../platform/paging';
import { trustCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { roleIn } from '../trust/organisers';
import { recentNoShows } from '../trust/records';
import { attendances, meetups } from './tables';

const { placeholder } = sql;

const ofMeetup = eq(attendances.meetupId, placeholder('meetupId'));
const isShown = and(
  or(isNotNull(roleIn(placeholder('meetupId'), VIEWER)), eq(attendances.userId, VIEWER)),
  // Hosts must see everyone who holds a seat, in order to remove them.
  or(eq(attendances.state, 'approved'), visibleTo(VIEWER, attendances.userId)),
);

const attendees = pagedList((db, byState: boolean) => ({
  select: db
    .select({
      ...getTableColumns(attendances),
      member: trustCard(meetups.regionId),
      recentNoShows: recentNoShows(attendances.userId, placeholder('now')),
    })
    .from(attendances)
    .innerJoin(meetups, eq(meetups.id, attendances.meetupId))
    .innerJoin(users, eq(users.id, attendances.userId)),
  scope: [ofMeetup],
  filters: [isShown, byState && eq(attendances.state, placeholder('state'))],
  order: ascending(attendances, 'joinedAt'),
}));

const countsQuery = prepared((db) =>
  db
    .select({ state: attendances.state, count: sql<number>`count(*)::int` })
    .from(attendances)
    .innerJoin(meetups, eq(meetups.id, attendances.meetupId))
    .innerJoin(users, eq(users.id, attendances.userId))
    .where(and(ofMeetup, isShown))
    .groupBy(attendances.state),
);

export async function listAttendees(
  ctx: Context,
  viewerId: string,
  query: ParsedInput<typeof attendanceRoutes.list>['query'],
): Promise<z.input<typeof attendanceRoutes.list.response>> {
  const values = { viewerId, meetupId: query.meetupId, state: query.state, now: ctx.clock.now() };
  const [page, counts] = await ctx.snapshot(() =>
    Promise.all([attendees(ctx, query, values, !!query.state), countsQuery(ctx).execute(values)]),
  );
  // Those who moved up from the waitlist come first. The cursor has been taken already, so paging is not affected.
  page.items.sort((a, b) => Number(b.promoted) - Number(a.promoted));
  return { ...page, counts: Object.fromEntries(counts.map(({ state, count }) => [state, count])) };
}

export function listHostedSeats(
  ctx: Context,
  hostId: string,
  userId: string,
): Promise<{ id: string; title: string }[]> {
  return ctx.db
    .selectDistinctOn([meetups.id], { id: attendances.id, title: meetups.title })
    .from(attendances)
    .innerJoin(meetups, eq(meetups.id, attendances.meetupId))
    .where(
      and(
        eq(attendances.userId, userId),
        eq(attendances.state, 'approved'),
        isNotNull(roleIn(meetups.id, hostId)),
        or(eq(meetups.hostId, hostId), isNull(roleIn(meetups.id, userId))),
        inArray(meetups.phase, ['active', 'paused']),
      ),
    );
}
