import type { meetupRoutes } from '@hanin/contract/meetups';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { together, type Reading } from '../../platform/database/reading';
import { searchValues } from '../../platform/database/search';
import { isGiven, pagedList, searchInPasses, type SearchPass } from '../../platform/lists';
import { mapPage, mergePages } from '../../platform/paging';
import { standingOf } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { endOfDay, momentOf } from '../regions/wall-clock';
import { cardColumns, toCard, type Card } from './cards';
import { laterWeekSpans } from './later-weeks';
import { occurrenceFrom } from './schedule';
import { rollWeeklyGroups } from './sweeps';
import { inModelWeek, meetups } from './tables';

const { placeholder } = sql;
const time = (name: string): SQL => sql`(select ${placeholder(name)}::timestamptz)`;
const isActive = eq(meetups.phase, 'active');

type Condition = Partial<Record<'within' | 'where', SQL>>;

const FILTERS = {
  type: { where: eq(meetups.type, placeholder('type')) },
  category: { where: eq(meetups.category, placeholder('category')) },
  hasSpots: { where: lt(meetups.seatsTaken, meetups.capacity) },
  forMe: { where: sql`${standingOf(VIEWER, placeholder('regionId'))} = any(${meetups.audiences})` },
  to: { within: lt(meetups.startAt, time('until')) },
  laterWeek: {
    within: sql`${meetups.weekday} is not null and ${inModelWeek(meetups)} < ${time('until')}`,
    where: lt(meetups.startAt, time('from')),
  },
} satisfies Record<string, Condition>;

type Filter = keyof typeof FILTERS;

const upcoming = pagedList((db, { filters, pass }: { filters: Filter[]; pass?: SearchPass }) => {
  const conditions = filters.map((name): Condition => FILTERS[name]);
  const isLater = filters.includes('laterWeek');
  const columns = isLater ? { ...cardColumns, startAt: inModelWeek(meetups).mapWith(meetups.startAt) } : cardColumns;
  return {
    select: db
      .select(columns as typeof cardColumns)
      .from(meetups)
      .innerJoin(users, eq(users.id, meetups.hostId)),
    within: [isGiven(meetups.regionId, 'regionId'), isActive, ...conditions.map(({ within }) => within)],
    where: [gt(meetups.endAt, time('now')), ...conditions.map(({ where }) => where), visibleTo(VIEWER, meetups.hidden)],
    order: ['asc', 'startAt'],
    search: { table: meetups, pass, indexedIf: isActive },
  };
});

type Query = ParsedInput<typeof meetupRoutes.list>['query'];
type Source = (pass?: SearchPass) => Reading<Page<Card>>;

/** Lists that are each in order of time. `from` and `to` are days in the region, both included. `date` stands for both. */
function sourcesOf(ctx: Context, viewer: Viewer, query: Query): Source[] {
  const { date, from = date, to = date, type, category, cursor, limit } = query;
  const { id: regionId, timeZone } = regionOf(query.regionId ?? viewer.currentRegionId);
  const now = ctx.clock.now();
  const chosen = (['type', 'category', 'hasSpots', 'forMe'] as const).filter((name) => query[name]);
  const start = from ? momentOf(from, timeZone) : undefined;
  const values = {
    viewerId: viewer.id,
    regionId,
    now,
    type,
    category,
    from: start,
    until: to && endOfDay(to, timeZone),
  };
  if (query.q) Object.assign(values, searchValues(query.q, regionId));

  const coming: Source = (pass) =>
    upcoming(ctx, { cursor, limit, startAt: start }, values, { filters: to ? [...chosen, 'to'] : chosen, pass }).map(
      (page) => mapPage(page, (row) => toCard(now, row)),
    );
  if (!from) return [coming];

  // Weekly groups whose coming session is before the days asked for, shown with the session that falls on them.
  const later = laterWeekSpans(now, timeZone, { from, to, cursor }).map(
    ({ until, ...paging }): Source =>
      (pass) =>
        upcoming(ctx, { ...paging, limit }, { ...values, until }, { filters: [...chosen, 'laterWeek'], pass }).map(
          (page) => mapPage(page, (row) => Object.assign(toCard(now, row), { startAt: occurrenceFrom(from, row) })),
        ),
  );
  return [coming, ...later];
}

const merged = (limit: number, pages: Page<Card>[]): Page<Card> => mergePages(pages, limit, ['asc', 'startAt']);

/** Call `rollWeeklyGroups` first. */
export function listUpcoming(ctx: Context, viewer: Viewer, query: Omit<Query, 'q'>): Reading<Page<Card>> {
  const pages = sourcesOf(ctx, viewer, query).map((source, place) => [place, source()] as const);
  return together(ctx, Object.fromEntries(pages)).map((read) => merged(query.limit, Object.values(read)));
}

export async function findUpcoming(ctx: Context, viewer: Viewer, query: Query): Promise<Page<Card>> {
  await rollWeeklyGroups(ctx);
  if (!query.q) return listUpcoming(ctx, viewer, query);
  const searches = sourcesOf(ctx, viewer, query).map((source) => searchInPasses(query.q, source));
  return merged(query.limit, await Promise.all(searches));
}
