import { commonErrors } from '@hanin/contract/errors';
import { Id, type Page } from '@hanin/contract/route';
import { asc, Column, desc, is, sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { only } from './database/rows';
import { Refusal } from './refusal';

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const LAST_MOMENT = Date.parse('9999-01-01T00:00Z');

/**
 * The `limit` placeholder, hidden from the planner. Not knowing it, PostgreSQL plans for the first rows, so it
 * walks the list's index however few rows it expects, and it keeps that plan for every page size.
 */
export const LIMIT = sql`(select ${sql.placeholder('limit')}::int)` as unknown as Placeholder;

export interface Paging {
  cursor?: string;
  limit: number;
  /** Where an ascending list starts, unless the cursor is past it. */
  startAt?: Date;
}

/** A list is ordered by a selected time or count, and then by `id`. */
export type Order<Row> = [direction: 'asc' | 'desc', field: keyof Row & string];

export interface Keyset {
  /** Add to the query's conditions. */
  after: SQL;
  orderBy: SQL[];
  /** The values of the placeholders in `after` and `LIMIT`. */
  values(paging: Paging): { cursorAt: string; cursorId: string; limit: number };
}

export const cursorOf = (at: unknown, id: string): string => `${Number(at)}_${id}`;

export function parseCursor(cursor: string): { at: number; id: string } {
  const [at = '', id = ''] = cursor.split('_');
  if (!/^\d+$/.test(at) || Number(at) > LAST_MOMENT || !Id.safeParse(id).success)
    throw new Refusal(commonErrors.invalid, { field: 'cursor' });
  return { at: Number(at), id };
}

/** The parts of keyset paging, for a query that `pagedList` cannot express. */
export function keyset(direction: 'asc' | 'desc', rank: SQLWrapper, id: SQLWrapper): Keyset {
  const ascending = direction === 'asc';
  const order = ascending ? asc : desc;
  const isCount = is(rank, Column) && rank.dataType === 'number';
  const cursorAt = sql`(select ${sql.placeholder('cursorAt')}::${sql.raw(isCount ? 'bigint' : 'timestamptz')})`;
  const after = sql`(${rank}, ${id}) ${sql.raw(ascending ? '>' : '<')} (${cursorAt}, ${sql.placeholder('cursorId')}::uuid)`;
  return {
    after,
    orderBy: [order(rank), order(id)],
    values({ cursor, limit, startAt }) {
      const given = cursor ? parseCursor(cursor) : undefined;
      const first = startAt?.getTime() ?? (ascending ? 0 : LAST_MOMENT);
      const { at, id: cursorId } = given && !(startAt && given.at < first) ? given : { at: first, id: FIRST_ID };
      // The extra row tells whether another page follows.
      return { cursorAt: isCount ? String(at) : new Date(at).toISOString(), cursorId, limit: limit + 1 };
    },
  };
}

function cutPage<Row extends { id: string }>(
  rows: Row[],
  limit: number,
  field: keyof Row,
  hasMore: boolean,
): Page<Row> {
  const last = hasMore ? rows[limit - 1] : undefined;
  return { items: rows.slice(0, limit), nextCursor: last ? cursorOf(last[field], last.id) : null };
}

export function toPage<Row extends { id: string }>(rows: Row[], limit: number, field: keyof Row): Page<Row> {
  return cutPage(rows, limit, field, rows.length > limit);
}

/** One page from several lists that share an order and were read from the same cursor. */
export function mergePages<Row extends { id: string }>(
  pages: Page<Row>[],
  limit: number,
  [direction, field]: Order<Row>,
): Page<Row> {
  if (pages.length === 1) return only(pages);
  const sign = direction === 'asc' ? 1 : -1;
  const rows = pages
    .flatMap(({ items }) => items)
    .sort((a, b) => sign * (Number(a[field]) - Number(b[field]) || (a.id < b.id ? -1 : 1)));
  return cutPage(rows, limit, field, rows.length > limit || pages.some(({ nextCursor }) => nextCursor));
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, change: (row: Row) => Item): Page<Item> {
  return { items: items.map(change), nextCursor };
}
