import type { meetupRoutes, MyMeetupRole } from '@hanin/contract/meetups';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { addDays, weekdayOf } from '@hanin/contract/time';
import { and, eq, gt, inArray, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { searchValues } from '../../platform/database/search';
import { keyset, toPage } from '../../platform/paging';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { momentOf } from '../regions/wall-clock';
import { cardColumns, toCard, type Card, type CardRow } from './cards';
import { occurrenceFrom } from './schedule';
import { rollWeeklyGroups } from './sweeps';
import { attendances, meetups, sessions } from './tables';
import { findUpcoming, soonestFirst, type Filter } from './upcoming-query';

const latestFirst = keyset('desc', meetups.startAt, meetups.id);
const { placeholder } = sql;

const isRunning = and(sql`${meetups.phase} = 'active'`, gt(meetups.endAt, placeholder('now')));

function toCardPage(now: Date, rows: CardRow[], limit: number): Page<CardRow & Card> {
  return toPage(
    rows.map((row) => toCard(now, row)),
    limit,
    (card) => card.startAt,
  );
}

/** `from` and `to` are days in the region, both included. `date` stands for both. */
export async function listUpcoming(
  ctx: Context,
  viewer: Viewer,
  query: ParsedInput<typeof meetupRoutes.list>['query'],
): Promise<Page<Card>> {
  const { date, from = date, to = date, q, type, category } = query;
  const { id: regionId, timeZone } = regionOf(query.regionId ?? viewer.currentRegionId);
  await rollWeeklyGroups(ctx);
  const now = ctx.clock.now();
  const chosen = (['type', 'category', 'q', 'hasSpots', 'forMe'] as const).filter((name) => query[name]);
  const values: Record<string, unknown> = Object.assign(
    {
      viewerId: viewer.id,
      regionId,
      now,
      type,
      category,
      from: from && momentOf(from, timeZone),
      until: to && momentOf(addDays(to, 1), timeZone),
    },
    soonestFirst.values(query),
    q ? searchValues(q) : undefined,
  );
  const find = (...more: Filter[]): Promise<CardRow[]> => findUpcoming(ctx, [...chosen, ...more], query.limit, values);
  const end: Filter[] = to ? ['to'] : [];
  if (!from) return toCardPage(now, await find(...end), query.limit);

  const days = Array.from({ length: 7 }, (_, offset) => addDays(from, offset)).filter((day) => !to || day <= to);
  values.weekdays = days.map(weekdayOf);
  const [weekly, dated] = await Promise.all([
    find(days.length === 1 ? 'laterWeekOneDay' : 'laterWeek'),
    find('from', ...end),
  ]);
  const page = toCardPage(now, [...weekly, ...dated], query.limit);
  // The cursor is made, so a weekly group can now show the session that falls on the days asked for.
  for (const card of page.items) if (weekly.includes(card)) card.startAt = occurrenceFrom(from, card);
  page.items.sort((a, b) => a.startAt.getTime() - b.startAt.getTime());
  return page;
}

function attendedIds(condition: SQL | undefined): SQL {
  return sql`select ${attendances.meetupId} from ${attendances} where ${and(eq(attendances.userId, VIEWER), condition)}`;
}

const MINE: Record<MyMeetupRole, SQL | undefined> = {
  hosting: eq(meetups.hostId, VIEWER),
  joined: sql`${meetups.id} in (${attendedIds(eq(attendances.state, 'approved'))})`,
  pending: and(
    sql`${meetups.id} in (${attendedIds(inArray(attendances.state, ['pending', 'waitlisted']))})`,
    visibleTo(VIEWER, meetups.hidden),
  ),
};

const mineQuery = prepared((db, role: MyMeetupRole) =>
  db
    .select(cardColumns)
    .from(meetups)
    .innerJoin(users, eq(users.id, meetups.hostId))
    .where(and(MINE[role], latestFirst.after))
    .orderBy(...latestFirst.orderBy)
    .limit(placeholder('limit')),
);

export async function listMine(
  ctx: Context,
  viewerId: string,
  query: ParsedInput<typeof meetupRoutes.mine>['query'],
): Promise<Page<Card>> {
  await rollWeeklyGroups(ctx);
  return toCardPage(
    ctx.clock.now(),
    await mineQuery(ctx, query.role).execute({ viewerId, ...latestFirst.values(query) }),
    query.limit,
  );
}

const myUpcomingQuery = prepared((db) =>
  db
    .select({ ...cardColumns, sessionId: sessions.id })
    .from(meetups)
    .innerJoin(users, eq(users.id, meetups.hostId))
    .innerJoin(sessions, and(eq(sessions.meetupId, meetups.id), sql`${sessions.state} = 'scheduled'`))
    .where(
      and(
        isRunning,
        sql`${meetups.id} = any(array(select own.id from ${meetups} own where own.host_id = ${VIEWER}
          union all ${attendedIds(and(eq(attendances.state, 'approved'), eq(attendances.skipping, false)))}))`,
      ),
    )
    .orderBy(...soonestFirst.orderBy)
    .limit(placeholder('limit')),
);

/** What the member hosts or is going to, soonest first. */
export async function listMyUpcoming(
  ctx: Context,
  viewerId: string,
  limit: number,
): Promise<(Card & { sessionId: string })[]> {
  await rollWeeklyGroups(ctx);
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
        select 1 from ${meetups} join ${users} on ${users.id} = ${meetups.hostId}
        where ${and(sql`${meetups.regionId} = wanted.id`, isRunning, visibleTo(VIEWER, meetups.hidden))}
        limit ${sql.raw(String(COUNT_CAP))}) capped) listed`,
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
