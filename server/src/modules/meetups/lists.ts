import type { meetupRoutes, MyMeetupRole } from '@hanin/contract/meetups';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { literal, prepared } from '../../platform/database/prepared';
import { pagedList } from '../../platform/lists';
import { descending, mapPage } from '../../platform/paging';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { admitsGenderOf, isAdmitted, isListedTo } from './audience';
import { cardColumns, isComingSession, toListedCard, type Card } from './cards';
import { isAmongOwn, viewerGoesTo } from './my-schedule';
import { attendances, meetups, sessions } from './tables';
import { hasComingSession } from './upcoming';

const { placeholder } = sql;

function isAttended(condition: SQL): SQL {
  return sql`${meetups.id} in (select ${attendances.meetupId} from ${attendances} where ${attendances.userId} = ${VIEWER} and ${condition})`;
}

const MINE: Record<MyMeetupRole, SQL | undefined> = {
  hosting: eq(meetups.hostId, VIEWER),
  joined: isAttended(isAdmitted),
  pending: and(
    isAttended(inArray(attendances.state, ['pending', 'waitlisted'])),
    admitsGenderOf(VIEWER),
    visibleTo(VIEWER, meetups.hostId, { hidden: meetups.hidden }),
  ),
};

const isHost = eq(users.id, meetups.hostId);

/** Every session concerns a host, a member or an applicant for membership. Only their own concerns a guest. */
const concernsViewer = sql`(${meetups.hostId} = ${VIEWER} or exists (select from ${attendances}
  where ${attendances.meetupId} = ${meetups.id} and ${attendances.userId} = ${VIEWER}
    and ${attendances.state} in ('pending', 'approved', 'waitlisted') and coalesce(${attendances.sessionId}, own.id) = own.id))`;

const mine = pagedList((db, role: MyMeetupRole) => ({
  select: db
    .select(cardColumns)
    .from(meetups)
    .innerJoin(users, isHost)
    .leftJoin(sessions, isComingSession(concernsViewer)),
  scope: [MINE[role]],
  order: descending(meetups, 'startAt'),
}));

export async function listMine(
  ctx: Context,
  viewerId: string,
  query: ParsedInput<typeof meetupRoutes.mine>['query'],
): Promise<Page<Card>> {
  const now = ctx.clock.now();
  return mapPage(await mine(ctx, query, { viewerId, now }, query.role), (row) => toListedCard(now, row));
}

const myUpcomingQuery = prepared((db, limit: number) =>
  db
    .select(cardColumns)
    .from(meetups)
    .innerJoin(users, isHost)
    .innerJoin(sessions, isComingSession(viewerGoesTo(sql`own.id`)))
    .where(isAmongOwn)
    .orderBy(sql`${sessions.startAt}, ${meetups.id} limit ${literal(limit)}`),
);

/** The meetups that the member hosts or is going to, each with the next session that they go to, soonest first. */
export async function listMyUpcoming(ctx: Context, viewerId: string, limit: number): Promise<Card[]> {
  const now = ctx.clock.now();
  return (await myUpcomingQuery(ctx, limit).execute({ viewerId, now })).map((row) => toListedCard(now, row));
}

/** A region with more meetups than this is shown as having this many. */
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
        where ${and(sql`${meetups.regionId} = wanted.id`, hasComingSession, isListedTo(VIEWER))}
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
