import type { meetupRoutes } from '@hanin/contract/meetups';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { eq, gt, lt, sql, type SQL } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { searchValues } from '../../platform/database/search';
import { pagedList, searchInPasses, type SearchPass } from '../../platform/lists';
import { ascending, mapPage, mergePages } from '../../platform/paging';
import { standingOf } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { endOfDay, momentOf } from '../regions/wall-clock';
import { cardColumns, toCard, type Card } from './cards';
import { laterWeekSpans } from './later-weeks';
import { hasComingSession } from './lists';
import { inModelWeek, meetups } from './tables';
import { occurrenceFrom } from './weekly-rule';

const { placeholder } = sql;
const isActive = sql`${meetups.phase} = 'active'`;

type Condition = Partial<Record<'scope' | 'filter', SQL>>;

const FILTERS = {
  type: { filter: eq(meetups.type, placeholder('type')) },
  category: { filter: eq(meetups.category, placeholder('category')) },
  hasSpots: { filter: lt(meetups.seatsTaken, meetups.capacity) },
  forMe: { filter: sql`${standingOf(VIEWER, placeholder('regionId'))} = any(${meetups.audiences})` },
  notEnded: { filter: gt(meetups.endAt, placeholder('now')) },
  to: { scope: lt(meetups.startAt, placeholder('until')) },
  laterWeek: {
    scope: sql`${meetups.weekday} is not null and ${inModelWeek(meetups)} < ${placeholder('until')}`,
    filter: lt(meetups.startAt, placeholder('from')),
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
    scope: [eq(meetups.regionId, placeholder('regionId')), isActive, ...conditions.map(({ scope }) => scope)],
    filters: [
      hasComingSession,
      ...conditions.map(({ filter }) => filter),
      visibleTo(VIEWER, meetups.hostId, { hidden: meetups.hidden }),
    ],
    order: ascending(columns, 'startAt'),
    search: { table: meetups, pass, indexedIf: isActive },
  };
});

type Query = ParsedInput<typeof meetupRoutes.list>['query'];
type Source = (pass?: SearchPass) => Promise<Page<Card>>;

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

  const filters: Filter[] = [...chosen];
  if (from || to) filters.push('notEnded');
  if (to) filters.push('to');
  const coming: Source = async (pass) =>
    mapPage(await upcoming(ctx, { cursor, limit, startAt: start }, values, { filters, pass }), (row) =>
      toCard(now, row),
    );
  if (!from) return [coming];

  // Weekly groups whose coming session is before the days asked for, shown with the session that falls on them.
  const later = laterWeekSpans(now, timeZone, { from, to, cursor }).map(
    ({ until, ...paging }): Source =>
      async (pass) => {
        const page = await upcoming(
          ctx,
          { ...paging, limit },
          { ...values, until },
          { filters: [...chosen, 'laterWeek'], pass },
        );
        return mapPage(page, (row) => Object.assign(toCard(now, row), { startAt: occurrenceFrom(from, row) }));
      },
  );
  return [coming, ...later];
}

export async function listUpcoming(ctx: Context, viewer: Viewer, query: Query): Promise<Page<Card>> {
  const pages = await Promise.all(sourcesOf(ctx, viewer, query).map((source) => searchInPasses(query.q, source)));
  return mergePages(pages, query.limit, ['asc', 'startAt']);
}
