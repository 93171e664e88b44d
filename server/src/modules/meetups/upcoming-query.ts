import { PAGE_SIZE } from '@hanin/contract/route';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { matchesSearch } from '../../platform/database/search';
import { keyset } from '../../platform/paging';
import { standingOf } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { cardColumns, type CardRow } from './cards';
import { meetups } from './tables';

// The list must walk a region's index in time order and stop at a full page. PostgreSQL does that, on one
// kept plan, only if it expects many rows whatever the values. So times come through subqueries, filters
// are folded into one condition that it cannot estimate, and the page size is written into the statement.

const { placeholder } = sql;
const time = (name: string): SQL => sql`(select ${placeholder(name)}::timestamptz)`;
/** As a pair, so that the planner does not take it for the end of a narrow range. */
const startsBefore = (moment: SQL): SQL =>
  sql`(${meetups.startAt}, ${meetups.id}) < (${moment}, '00000000-0000-0000-0000-000000000000'::uuid)`;

/** How many of the soonest meetups a search reads before it turns to the word index. */
const READ_AHEAD = 500;

export const soonestFirst = keyset('asc', meetups.startAt, meetups.id);

const inRegion = sql`${meetups.regionId} = (select ${placeholder('regionId')}::text) and ${meetups.phase} = 'active'
  and ${meetups.startAt} >= ${time('cursorAt')}`;

/** `indexed` narrows the walk; `checked` is tried on each row. */
const FILTERS = {
  type: { checked: eq(meetups.type, placeholder('type')) },
  category: { checked: eq(meetups.category, placeholder('category')) },
  hasSpots: { checked: lt(meetups.seatsTaken, meetups.capacity) },
  forMe: { checked: sql`${standingOf(VIEWER, placeholder('regionId'))} = any(${meetups.audiences})` },
  from: { indexed: sql`${meetups.startAt} >= ${time('from')}` },
  to: { indexed: startsBefore(time('until')) },
  q: { indexed: matchesSearch(meetups) },
  qAmongSoonest: {
    indexed: startsBefore(sql`coalesce((select ${meetups.startAt} from ${meetups} where ${inRegion}
      order by ${meetups.startAt} offset ${sql.raw(String(READ_AHEAD))} limit 1), 'infinity')`),
    checked: matchesSearch(meetups),
  },
  // Weekly groups whose coming session is before the days asked for, and that also meet on one of them.
  laterWeek: {
    indexed: sql`${meetups.weekday} = any(${placeholder('weekdays')}::int[])`,
    checked: lt(meetups.startAt, time('from')),
  },
  laterWeekOneDay: {
    indexed: sql`${meetups.weekday} = (select (${placeholder('weekdays')}::int[])[1])`,
    checked: lt(meetups.startAt, time('from')),
  },
} satisfies Record<string, Condition>;

interface Condition {
  indexed?: SQL;
  checked?: SQL;
}

export type Filter = keyof typeof FILTERS;

const pageQuery = prepared((db, { filters, rows }: { filters: Filter[]; rows: number }) => {
  const conditions = filters.map((name): Condition => FILTERS[name]);
  const checks = and(
    sql`${meetups.endAt} > ${time('now')}`,
    soonestFirst.after,
    ...conditions.map(({ checked }) => checked),
  );
  return db
    .select(cardColumns)
    .from(meetups)
    .innerJoin(users, eq(users.id, meetups.hostId))
    .where(
      and(
        inRegion,
        ...conditions.map(({ indexed }) => indexed),
        sql`coalesce(${checks}, false)`,
        visibleTo(VIEWER, meetups.hidden),
      ),
    )
    .orderBy(...soonestFirst.orderBy)
    .limit(sql.raw(String(rows)) as unknown as number);
});

/** The soonest meetups that pass the filters: more than `limit` of them if another page follows. */
export async function findUpcoming(
  ctx: Context,
  filters: Filter[],
  limit: number,
  values: Record<string, unknown>,
): Promise<CardRow[]> {
  const rows = (limit > PAGE_SIZE.usual ? PAGE_SIZE.max : PAGE_SIZE.usual) + 1;
  if (filters.includes('q')) {
    // A common word fills a page from the soonest meetups, where its index would give thousands to sort.
    const nearby = filters.map((name) => (name === 'q' ? 'qAmongSoonest' : name));
    const soonest = await pageQuery(ctx, { filters: nearby, rows }).execute(values);
    if (soonest.length > limit) return soonest;
  }
  return pageQuery(ctx, { filters, rows }).execute(values);
}
