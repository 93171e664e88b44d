import { type meetupRoutes, type MyMeetupRole } from '@hanin/contract/meetups';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, gt, inArray, isNotNull, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { pagedList } from '../../platform/lists';
import { descending, mapPage } from '../../platform/paging';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { cardColumns, toCard, type Card } from './cards';
import { attendances, meetups, sessions } from './tables';

const { placeholder } = sql;

/** A weekly group always has one, even if the sweep has not yet moved its row on to the next week. */
export const hasComingSession = or(gt(meetups.endAt, placeholder('now')), isNotNull(meetups.weekday));
const isRunning = and(sql`${meetups.phase} = 'active'`, hasComingSession);

function attendedIds(condition: SQL | undefined): SQL {
  return sql`select ${attendances.meetupId} from ${attendances} where ${and(eq(attendances.userId, VIEWER), condition)}`;
}

const MINE: Record<MyMeetupRole, SQL | undefined> = {
  hosting: eq(meetups.hostId, VIEWER),
  joined: sql`${meetups.id} in (${attendedIds(eq(attendances.state, 'approved'))})`,
  pending: and(
    sql`${meetups.id} in (${attendedIds(inArray(attendances.state, ['pending', 'waitlisted']))})`,
    visibleTo(VIEWER, meetups.hostId, { hidden: meetups.hidden }),
  ),
};

const mine = pagedList((db, role: MyMeetupRole) => ({
  select: db.select(cardColumns).from(meetups).innerJoin(users, eq(users.id, meetups.hostId)),
  scope: [MINE[role]],
  order: descending(meetups, 'startAt'),
}));

export async function listMine(
  ctx: Context,
  viewerId: string,
  query: ParsedInput<typeof meetupRoutes.mine>['query'],
): Promise<Page<Card>> {
  const now = ctx.clock.now();
  return mapPage(await mine(ctx, query, { viewerId }, query.role), (row) => toCard(now, row));
}

const myUpcomingQuery = prepared((db) => {
  const soonestIds = db
    .select({ id: meetups.id })
    .from(meetups)
    .where(
      and(
        isRunning,
        sql`${meetups.id} = any(array(select own.id from ${meetups} own where own.host_id = ${VIEWER}
            and own.phase = 'active'
          union all ${attendedIds(and(eq(attendances.state, 'approved'), eq(attendances.skipping, false)))}))`,
      ),
    )
    .orderBy(meetups.startAt, meetups.id)
    .limit(placeholder('limit'));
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
export async function listMyUpcoming(
  ctx: Context,
  viewerId: string,
  limit: number,
): Promise<(Card & { sessionId: string })[]> {
  const now = ctx.clock.now();
  return (await myUpcomingQuery(ctx).execute({ viewerId, now, limit })).map((row) => toCard(now, row));
}

/** Past this, "lively" needs no finer count. */
const COUNT_CAP = 99;

const regionCountsQuery = prepared((db) =>
  db
    .select({
      regionId: sql<string>`wanted.id`,
      count: sql<number>`listed.count`,
    })
    .from(
      sql`unnest(${placeholder('regionIds')}::text[]) as wanted(id), lateral (select count(*)::int from (
        select 1 from ${meetups}
        where ${and(sql`${meetups.regionId} = wanted.id`, isRunning, visibleTo(VIEWER, meetups.hostId, { hidden: meetups.hidden }))}
        limit ${COUNT_CAP}) capped) listed`,
    ),
);

/** The regions among these that have upcoming meetups, in the order given. */
export async function activeRegionCounts(
  ctx: Context,
  viewerId: string,
  regionIds: string[],
): Promise<{ regionId: string; count: number }[]> {
  return (await regionCountsQuery(ctx).execute({ viewerId, regionIds, now: ctx.clock.now() })).filter(
    ({ count }) => count > 0,
  );
}
