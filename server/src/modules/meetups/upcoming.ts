import type { meetupRoutes } from '@hanin/contract/meetups';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { eq, gt, isNotNull, lt, or, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { asTypical } from '../../platform/database/prepared';
import { searchValues } from '../../platform/database/search';
import { pagedList, searchInPasses, type SearchPass } from '../../platform/lists';
import { ascending, mapPage, mergePages, type Paging } from '../../platform/paging';
import { standingOf } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { endOfDay, momentOf } from '../regions/wall-clock';
import { isActive, isListedTo, NOW } from './audience';
import { cardColumns, isComingSession, toListedCard, toUnbookedCard, type Card } from './cards';
import { laterWeekSpans } from './later-weeks';
import { startInReferenceWeek, meetups, sessions } from './tables';

const { placeholder } = sql;

const FILTERS = {
  type: eq(meetups.type, placeholder('type')),
  category: eq(meetups.category, placeholder('category')),
  hasSpots: sql`(${meetups.seatsTaken} < ${meetups.capacity} or ${meetups.allowGuests})`,
  forMe: sql`${standingOf(VIEWER, placeholder('regionId'))} = any(${meetups.audiences})`,
};

interface Variant {
  chosen: (keyof typeof FILTERS)[];
  pass?: SearchPass;
}

function filtersFor({ chosen }: Variant, hasFreeSeat: SQL): (SQL | false)[] {
  return [...chosen.map((name) => FILTERS[name]), chosen.includes('hasSpots') && hasFreeSeat, isListedTo(VIEWER)];
}

const isHost = eq(users.id, meetups.hostId);
const inRegion = eq(meetups.regionId, placeholder('regionId'));
const sessionHasSeat = lt(sessions.goingCount, meetups.capacity);

/** A weekly group always has a coming session, even if the sweep has not yet moved its row on. */
export const hasComingSession = or(gt(meetups.endAt, asTypical(NOW)), isNotNull(meetups.weekday));

/** Each meetup with its coming session. */
const coming = pagedList((db, variant: Variant) => ({
  select: db.select(cardColumns).from(meetups).innerJoin(users, isHost).leftJoin(sessions, isComingSession()),
  scope: [inRegion, isActive],
  filters: [hasComingSession, ...filtersFor(variant, sessionHasSeat)],
  fewPassIn: variant.chosen.length > 0 && meetups,
  order: ascending(meetups, 'startAt'),
  search: { table: meetups, pass: variant.pass, indexedIf: isActive },
}));

/** The meetup's sessions, under the name `own`, that start on or after the first day asked for and have not ended. */
const sessionsFromFirstDay = sql`select from ${sessions} own where own.meetup_id = ${meetups.id}
  and own.state = 'scheduled' and own.end_at > ${NOW} and own.start_at >= ${placeholder('from')}`;

/** Each meetup with its first session on the days asked for. */
const dated = pagedList((db, variant: Variant) => {
  const columns = { ...cardColumns, id: sessions.meetupId, startAt: sessions.startAt };
  return {
    select: db
      .select(columns)
      .from(sessions)
      .innerJoin(meetups, eq(meetups.id, sessions.meetupId))
      .innerJoin(users, isHost),
    scope: [
      eq(sessions.regionId, placeholder('regionId')),
      sql`${sessions.state} = 'scheduled'`,
      lt(sessions.startAt, asTypical(sql`${placeholder('until')}::timestamptz`)),
    ],
    filters: [
      gt(sessions.endAt, NOW),
      sql`not exists (${sessionsFromFirstDay} and own.end_at < ${sessions.endAt})`,
      ...filtersFor(variant, sessionHasSeat),
    ],
    fewPassIn: variant.chosen.length > 0 && sessions,
    order: ascending(columns, 'startAt'),
    search: { table: meetups, pass: variant.pass, indexedIf: isActive },
  };
});

/** The weekly groups whose sessions do not yet reach the days asked for, found by their weekday. */
const unbooked = pagedList((db, variant: Variant) => {
  const { id, meetup } = cardColumns;
  const columns = { id, meetup, startAt: startInReferenceWeek(meetups).mapWith(meetups.startAt) };
  return {
    select: db.select(columns).from(meetups).innerJoin(users, isHost),
    scope: [
      inRegion,
      isActive,
      sql`${meetups.weekday} is not null and ${startInReferenceWeek(meetups)} < ${placeholder('until')}`,
    ],
    filters: [
      sql`${meetups.lastDay} < ${placeholder('firstDay')}::date and not exists (${sessionsFromFirstDay})`,
      ...filtersFor(variant, lt(meetups.seatsTaken, meetups.capacity)),
    ],
    order: ascending(columns, 'startAt'),
    search: { table: meetups, pass: variant.pass, indexedIf: isActive },
  };
});

const NO_END = new Date('9999-01-01');

/** One card for each meetup. `from` and `to` are days in the region, both included, and `date` stands for both. */
export async function listUpcoming(
  ctx: Context,
  viewer: Viewer,
  query: ParsedInput<typeof meetupRoutes.list>['query'] & Paging,
): Promise<Page<Card>> {
  const { date, from = date, to = date, type, category, q, cursor, limit, isPreview } = query;
  const { id: regionId, timeZone } = regionOf(query.regionId ?? viewer.currentRegionId);
  const now = ctx.clock.now();
  const chosen = (['type', 'category', 'hasSpots', 'forMe'] as const).filter((name) => query[name]);
  const values = { viewerId: viewer.id, regionId, now, type, category, ...(q && searchValues(q, regionId)) };
  if (!from && !to) {
    const page = await searchInPasses(q, (pass) => coming(ctx, query, values, { chosen, pass }));
    return mapPage(page, (row) => toListedCard(now, row));
  }

  const startAt = from ? momentOf(from, timeZone) : new Date(0);
  const days = { ...values, firstDay: from, from: startAt, until: to ? endOfDay(to, timeZone) : NO_END };
  const booked = dated(ctx, { cursor, limit, startAt, isPreview }, days, { chosen, pass: q ? 'indexed' : undefined });
  const pages = await Promise.all([
    booked.then((page) => mapPage(page, (row): Card => toListedCard(now, row))),
    ...(from ? laterWeekSpans(now, timeZone, { from, to, cursor }) : []).map(async ({ until, ...paging }) => {
      const page = await searchInPasses(q, (pass) =>
        unbooked(ctx, { ...paging, limit }, { ...days, until }, { chosen, pass }),
      );
      return mapPage(page, (row) => toUnbookedCard(now, row.meetup, from ?? ''));
    }),
  ]);
  return mergePages(pages, limit, ['asc', 'startAt']);
}
