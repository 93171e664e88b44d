import type { meetupRoutes } from '@hanin/contract/meetups';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { addDays, weekdayOf } from '@hanin/contract/time';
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
import { momentOf } from '../regions/wall-clock';
import { cardColumns, toCard, type Card } from './cards';
import { occurrenceFrom } from './schedule';
import { rollWeeklyGroups } from './sweeps';
import { meetups, type Meetup } from './tables';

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
  // Weekly groups whose coming session is before the days asked for, and that also meet on one of them.
  laterWeek: {
    within: sql`${meetups.weekday} = any(${placeholder('weekdays')}::int[])`,
    where: lt(meetups.startAt, time('from')),
  },
  laterWeekOneDay: {
    within: sql`${meetups.weekday} = (select (${placeholder('weekdays')}::int[])[1])`,
    where: lt(meetups.startAt, time('from')),
  },
} satisfies Record<string, Condition>;

type Filter = keyof typeof FILTERS;

const upcoming = pagedList((db, { filters, pass }: { filters: Filter[]; pass?: SearchPass }) => {
  const conditions = filters.map((name): Condition => FILTERS[name]);
  return {
    select: db.select(cardColumns).from(meetups).innerJoin(users, eq(users.id, meetups.hostId)),
    within: [isGiven(meetups.regionId, 'regionId'), isActive, ...conditions.map(({ within }) => within)],
    where: [gt(meetups.endAt, time('now')), ...conditions.map(({ where }) => where), visibleTo(VIEWER, meetups.hidden)],
    order: ['asc', 'startAt'],
    search: { table: meetups, pass, indexedIf: isActive },
  };
});

type Query = ParsedInput<typeof meetupRoutes.list>['query'];
type Cards = Page<Card & Pick<Meetup, 'localTime'>>;
type Source = (pass?: SearchPass) => Reading<Cards>;

/** `from` and `to` are days in the region, both included. `date` stands for both. */
function sourcesOf(ctx: Context, viewer: Viewer, query: Query): { dated: Source; weekly?: Source } {
  const { date, from = date, to = date, type, category, cursor, limit } = query;
  const { id: regionId, timeZone } = regionOf(query.regionId ?? viewer.currentRegionId);
  const now = ctx.clock.now();
  const chosen = (['type', 'category', 'hasSpots', 'forMe'] as const).filter((name) => query[name]);
  const start = from ? momentOf(from, timeZone) : undefined;
  const until = to && momentOf(addDays(to, 1), timeZone);
  const days = from
    ? [0, 1, 2, 3, 4, 5, 6].map((offset) => addDays(from, offset)).filter((day) => !to || day <= to)
    : [];
  const values = {
    viewerId: viewer.id,
    regionId,
    now,
    type,
    category,
    from: start,
    until,
    weekdays: days.map(weekdayOf),
  };
  if (query.q) Object.assign(values, searchValues(query.q, regionId));

  const source =
    (more: Filter[], startAt?: Date): Source =>
    (pass) =>
      upcoming(ctx, { cursor, limit, startAt }, values, { filters: [...chosen, ...more], pass }).map((page) =>
        mapPage(page, (row) => toCard(now, row)),
      );
  return {
    dated: source(to ? ['to'] : [], start),
    weekly: from ? source([days.length === 1 ? 'laterWeekOneDay' : 'laterWeek']) : undefined,
  };
}

function merged({ date, from = date, limit }: Query, dated: Cards, weekly: Cards | undefined): Cards {
  if (!weekly || !from) return dated;
  const page = mergePages([weekly, dated], limit, ['asc', 'startAt']);
  // The cursor is made, so a weekly group can now show the session that falls on the days asked for.
  for (const card of weekly.items) card.startAt = occurrenceFrom(from, card);
  page.items.sort((a, b) => a.startAt.getTime() - b.startAt.getTime());
  return page;
}

/** Call `rollWeeklyGroups` first. */
export function listUpcoming(ctx: Context, viewer: Viewer, query: Omit<Query, 'q'>): Reading<Page<Card>> {
  const { dated, weekly } = sourcesOf(ctx, viewer, query);
  return together(ctx, { dated: dated(), weekly: weekly?.() }).map((pages) => merged(query, pages.dated, pages.weekly));
}

export async function findUpcoming(ctx: Context, viewer: Viewer, query: Query): Promise<Page<Card>> {
  await rollWeeklyGroups(ctx);
  if (!query.q) return listUpcoming(ctx, viewer, query);
  const { dated, weekly } = sourcesOf(ctx, viewer, query);
  const pages = await Promise.all([searchInPasses(query.q, dated), weekly && searchInPasses(query.q, weekly)]);
  return merged(query, ...pages);
}
