import type { attendanceRoutes, Attendee } from '@hanin/contract/attendances';
import type { meetupRoutes, MyMeetupRole } from '@hanin/contract/meetups';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, getTableColumns, gte, inArray, lt, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { keyset, toPage } from '../../platform/paging';
import { trustCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { daySpan } from '../regions/wall-clock';
import { cardColumns, toCard, type Card } from './cards';
import { attendances, meetups } from './tables';

const soonestFirst = keyset('asc', meetups.startAt, meetups.id);
const latestFirst = keyset('desc', meetups.startAt, meetups.id);
const oldestFirst = keyset('asc', attendances.joinedAt, attendances.id);
const { placeholder } = sql;

const upcomingQuery = prepared((db, filters: { type: boolean; category: boolean; date: boolean }) =>
  db
    .select(cardColumns)
    .from(meetups)
    .innerJoin(users, eq(users.id, meetups.hostId))
    .where(
      and(
        eq(meetups.regionId, placeholder('regionId')),
        sql`${meetups.phase} = 'active'`,
        sql`${meetups.startAt} + ${meetups.durationMin} * interval '1 minute' > ${placeholder('now')}`,
        filters.type ? eq(meetups.type, placeholder('type')) : undefined,
        filters.category ? eq(meetups.category, placeholder('category')) : undefined,
        filters.date
          ? and(gte(meetups.startAt, placeholder('from')), lt(meetups.startAt, placeholder('until')))
          : undefined,
        soonestFirst.after,
        visibleTo(VIEWER, meetups.hidden),
      ),
    )
    .orderBy(...soonestFirst.orderBy)
    .limit(placeholder('limit')),
);

export async function listUpcoming(
  ctx: Context,
  viewer: Viewer,
  query: ParsedInput<typeof meetupRoutes.list>['query'],
): Promise<Page<Card>> {
  const { type, category, date } = query;
  const region = regionOf(query.regionId ?? viewer.currentRegionId);
  const now = ctx.clock.now();
  const rows = await upcomingQuery(ctx, { type: !!type, category: !!category, date: !!date }).execute({
    viewerId: viewer.id,
    regionId: region.id,
    now,
    type,
    category,
    ...(date && daySpan(date, region.timeZone)),
    ...soonestFirst.values(query),
  });
  return toPage(
    rows.map((row) => toCard(now, row)),
    query.limit,
    (card) => card.startAt,
  );
}

const mineQuery = prepared((db, role: MyMeetupRole) => {
  const attended = db
    .select({ id: attendances.meetupId })
    .from(attendances)
    .where(and(eq(attendances.userId, VIEWER), eq(attendances.state, role === 'joined' ? 'approved' : 'pending')));
  return db
    .select(cardColumns)
    .from(meetups)
    .innerJoin(users, eq(users.id, meetups.hostId))
    .where(
      and(
        role === 'hosting' ? eq(meetups.hostId, VIEWER) : inArray(meetups.id, attended),
        role === 'pending' ? visibleTo(VIEWER, meetups.hidden) : undefined,
        latestFirst.after,
      ),
    )
    .orderBy(...latestFirst.orderBy)
    .limit(placeholder('limit'));
});

export async function listMine(
  ctx: Context,
  viewerId: string,
  query: ParsedInput<typeof meetupRoutes.mine>['query'],
): Promise<Page<Card>> {
  const now = ctx.clock.now();
  const rows = await mineQuery(ctx, query.role).execute({ viewerId, ...latestFirst.values(query) });
  return toPage(
    rows.map((row) => toCard(now, row)),
    query.limit,
    (card) => card.startAt,
  );
}

const attendeesQuery = prepared((db, byState: boolean) =>
  db
    .select({ ...getTableColumns(attendances), member: trustCard(meetups.regionId) })
    .from(attendances)
    .innerJoin(meetups, eq(meetups.id, attendances.meetupId))
    .innerJoin(users, eq(users.id, attendances.userId))
    .where(
      and(
        eq(attendances.meetupId, placeholder('meetupId')),
        or(eq(meetups.hostId, VIEWER), eq(attendances.userId, VIEWER)),
        // The host must see everyone who holds a seat, in order to remove them.
        or(eq(attendances.state, 'approved'), visibleTo(VIEWER)),
        byState ? eq(attendances.state, placeholder('state')) : undefined,
        oldestFirst.after,
      ),
    )
    .orderBy(...oldestFirst.orderBy)
    .limit(placeholder('limit')),
);

export async function listAttendees(
  ctx: Context,
  viewerId: string,
  query: ParsedInput<typeof attendanceRoutes.list>['query'],
): Promise<Page<z.input<typeof Attendee>>> {
  const rows = await attendeesQuery(ctx, !!query.state).execute({ ...query, viewerId, ...oldestFirst.values(query) });
  return toPage(rows, query.limit, (row) => row.joinedAt);
}
