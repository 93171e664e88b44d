import { MEETUP_LIMITS, type meetupRoutes, type MyMeetupRole } from '@hanin/contract/meetups';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { reading, type Reading } from '../../platform/database/reading';
import { isGiven, pagedList } from '../../platform/lists';
import { LIMIT, mapPage } from '../../platform/paging';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { cardColumns, toCard, type Card } from './cards';
import { attendances, meetups, sessions } from './tables';

// Call `rollWeeklyGroups` before reading any of these.

const { placeholder } = sql;

const isRunning = and(sql`${meetups.phase} = 'active'`, gt(meetups.endAt, placeholder('now')));

function attendedIds(condition: SQL | undefined): SQL {
  return sql`select ${attendances.meetupId} from ${attendances} where ${and(eq(attendances.userId, VIEWER), condition)}`;
}

const MINE: Record<MyMeetupRole, SQL | undefined> = {
  hosting: isGiven(meetups.hostId, 'viewerId'),
  joined: sql`${meetups.id} in (${attendedIds(eq(attendances.state, 'approved'))})`,
  pending: and(
    sql`${meetups.id} in (${attendedIds(inArray(attendances.state, ['pending', 'waitlisted']))})`,
    visibleTo(VIEWER, meetups.hidden),
  ),
};

const mine = pagedList((db, role: MyMeetupRole) => ({
  select: db.select(cardColumns).from(meetups).innerJoin(users, eq(users.id, meetups.hostId)),
  within: [MINE[role]],
  order: ['desc', 'startAt'],
}));

export function listMine(
  ctx: Context,
  viewerId: string,
  query: ParsedInput<typeof meetupRoutes.mine>['query'],
): Reading<Page<Card>> {
  const now = ctx.clock.now();
  return mine(ctx, query, { viewerId }, query.role).map((page) => mapPage(page, (row) => toCard(now, row)));
}

const myUpcomingQuery = reading((db) => {
  const soonestIds = db
    .select({ id: meetups.id })
    .from(meetups)
    .where(
      and(
        isRunning,
        sql`${meetups.id} = any(array(select own.id from ${meetups} own where own.host_id = ${VIEWER}
            and own.start_at > ${placeholder('now')}::timestamptz - make_interval(mins => ${MEETUP_LIMITS.durationMin.max})
          union all ${attendedIds(and(eq(attendances.state, 'approved'), eq(attendances.skipping, false)))}))`,
      ),
    )
    .orderBy(meetups.startAt, meetups.id)
    .limit(LIMIT);
  return db
    .select({
      ...cardColumns,
      sessionId: sql<string>`(select ${sessions.id} from ${sessions}
        where ${sessions.meetupId} = ${meetups.id} and ${sessions.state} = 'scheduled')`,
    })
    .from(meetups)
    .innerJoin(users, eq(users.id, meetups.hostId))
    .where(sql`${meetups.id} = any(array${soonestIds})`)
    .orderBy(meetups.startAt, meetups.id);
});

/** What the member hosts or is going to, soonest first. */
export function listMyUpcoming(
  ctx: Context,
  viewerId: string,
  limit: number,
): Reading<(Card & { sessionId: string })[]> {
  const now = ctx.clock.now();
  return myUpcomingQuery(ctx, { viewerId, now, limit }).map((rows) => rows.map((row) => toCard(now, row)));
}

/** Past this, "lively" needs no finer count. */
const COUNT_CAP = 99;

const regionCountsQuery = reading((db) =>
  db
    .select({
      regionId: sql<string>`wanted.id`,
      count: sql<number>`listed.count`,
    })
    .from(
      sql`unnest(${placeholder('regionIds')}::text[]) as wanted(id), lateral (select count(*)::int from (
        select 1 from ${meetups} join ${users} on ${users.id} = ${meetups.hostId}
        where ${and(sql`${meetups.regionId} = wanted.id`, isRunning, visibleTo(VIEWER, meetups.hidden))}
        limit ${COUNT_CAP}) capped) listed`,
    ),
);

/** The regions among these that have upcoming meetups, in the order given. */
export async function activeRegionCounts(
  ctx: Context,
  viewerId: string,
  regionIds: string[],
): Promise<{ regionId: string; count: number }[]> {
  return (await regionCountsQuery(ctx, { viewerId, regionIds, now: ctx.clock.now() })).filter(({ count }) => count > 0);
}
