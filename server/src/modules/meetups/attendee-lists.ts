import type { attendanceRoutes } from '@hanin/contract/attendances';
import type { ParsedInput } from '@hanin/contract/route';
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { keyset, toPage } from '../../platform/paging';
import { trustCard } from '../members/cards';
import { users } from '../members/tables';
import { visibleTo } from '../members/visibility';
import { recentNoShows } from '../trust/records';
import { attendances, meetups } from './tables';

const oldestFirst = keyset('asc', attendances.joinedAt, attendances.id);

export async function listAttendees(
  ctx: Context,
  viewerId: string,
  query: ParsedInput<typeof attendanceRoutes.list>['query'],
): Promise<z.input<typeof attendanceRoutes.list.response>> {
  const shown = and(
    eq(attendances.meetupId, query.meetupId),
    or(eq(meetups.hostId, viewerId), eq(attendances.userId, viewerId)),
    // The host must see everyone who holds a seat, in order to remove them.
    or(eq(attendances.state, 'approved'), visibleTo(viewerId)),
  );
  const [rows, counts] = await Promise.all([
    ctx.db
      .select({
        ...getTableColumns(attendances),
        member: trustCard(meetups.regionId),
        recentNoShows: recentNoShows(attendances.userId, ctx.clock.now()),
      })
      .from(attendances)
      .innerJoin(meetups, eq(meetups.id, attendances.meetupId))
      .innerJoin(users, eq(users.id, attendances.userId))
      .where(and(shown, query.state && eq(attendances.state, query.state), oldestFirst.after))
      .orderBy(...oldestFirst.orderBy)
      .limit(sql.placeholder('limit'))
      .execute(oldestFirst.values(query)),
    ctx.db
      .select({ state: attendances.state, count: sql<number>`count(*)::int` })
      .from(attendances)
      .innerJoin(meetups, eq(meetups.id, attendances.meetupId))
      .innerJoin(users, eq(users.id, attendances.userId))
      .where(shown)
      .groupBy(attendances.state),
  ]);
  return {
    ...toPage(rows, query.limit, (row) => row.joinedAt),
    counts: Object.fromEntries(counts.map(({ state, count }) => [state, count])),
  };
}

export function listHostedSeats(
  ctx: Context,
  hostId: string,
  userId: string,
): Promise<{ id: string; title: string }[]> {
  return ctx.db
    .select({ id: attendances.id, title: meetups.title })
    .from(attendances)
    .innerJoin(meetups, eq(meetups.id, attendances.meetupId))
    .where(
      and(
        eq(attendances.userId, userId),
        eq(attendances.state, 'approved'),
        eq(meetups.hostId, hostId),
        eq(meetups.phase, 'active'),
      ),
    );
}
