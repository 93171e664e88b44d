import { commonErrors } from '@hanin/contract/errors';
import { Id, type Page } from '@hanin/contract/route';
import { asc, Column, desc, gt, is, lt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { singleRow } from './database/rows';
import { Refusal } from './refusal';

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const LAST_MOMENT = Date.parse('9999-01-01T00:00Z');

export interface Paging {
  cursor?: string;
  limit: number;
  /** Where an ascending list starts, unless the cursor is past it. */
  startAt?: Date;
}

type Direction = 'asc' | 'desc';

/** The order of a list: by a time or a count, and then by `id`. */
export interface Keyset<Field extends string = string> {
  direction: Direction;
  /** The name of the time or count in the list's rows. */
  field: Field;
  /** Its column or expression. */
  rank: SQLWrapper;
  /** The condition that a row comes after the cursor. */
  after: SQL;
  orderBy: SQL[];
  /** The values for the placeholders in `after`, and for one named `limit`. */
  values(paging: Paging): { cursorAt: string; cursorId: string; limit: number };
}

/** A table, or the columns of a select. */
type Columns<Field extends string> = Record<NoInfer<Field> | 'id', SQLWrapper>;

export const cursorOf = (at: unknown, id: string): string => `${Number(at)}_${id}`;

export function parseCursor(cursor: string): { at: number; id: string } {
  const [at = '', id = ''] = cursor.split('_');
  if (!/^\d+$/.test(at) || Number(at) > LAST_MOMENT || !Id.safeParse(id).success)
    throw new Refusal(commonErrors.invalid, { field: 'cursor' });
  return { at: Number(at), id };
}

function keyset<Field extends string>(direction: Direction, columns: Columns<Field>, field: Field): Keyset<Field> {
  const [rank, id]: [SQLWrapper, SQLWrapper] = [columns[field], columns.id];
  const order = direction === 'asc' ? asc : desc;
  const isCount = is(rank, Column) && rank.dataType === 'number';
  const cursorAt = isCount
    ? sql`${sql.placeholder('cursorAt')}::bigint`
    : sql`${sql.placeholder('cursorAt')}::timestamptz`;
  const comesAfter = direction === 'asc' ? gt : lt;
  return {
    direction,
    field,
    rank,
    after: comesAfter(sql`(${rank}, ${id})`, sql`(${cursorAt}, ${sql.placeholder('cursorId')}::uuid)`),
    orderBy: [order(rank), order(id)],
    values({ cursor, limit, startAt }) {
      const given = cursor ? parseCursor(cursor) : undefined;
      const first = startAt?.getTime() ?? (direction === 'asc' ? 0 : LAST_MOMENT);
      const { at, id: cursorId } = given && !(startAt && given.at < first) ? given : { at: first, id: FIRST_ID };
      // The extra row tells whether another page follows.
      return { cursorAt: isCount ? String(at) : new Date(at).toISOString(), cursorId, limit: limit + 1 };
    },
  };
}

export function ascending<Field extends string>(columns: Columns<Field>, field: Field): Keyset<Field> {
  return keyset('asc', columns, field);
}

export function descending<Field extends string>(columns: Columns<Field>, field: Field): Keyset<Field> {
  return keyset('desc', columns, field);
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

/** For a list that is always short enough to be sent whole. */
export function wholePage<Item>(items: Item[]): Page<Item> {
  return { items, nextCursor: null };
}

/** One page from several lists that share an order and were read from the same cursor. */
export function mergePages<Row extends { id: string }>(
  pages: Page<Row>[],
  limit: number,
  [direction, field]: [Direction, keyof Row],
): Page<Row> {
  if (pages.length === 1) return singleRow(pages);
  const sign = direction === 'asc' ? 1 : -1;
  const rows = pages
    .flatMap(({ items }) => items)
    .sort((a, b) => sign * (Number(a[field]) - Number(b[field]) || (a.id < b.id ? -1 : 1)));
  return cutPage(rows, limit, field, rows.length > limit || pages.some(({ nextCursor }) => nextCursor));
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, change: (row: Row) => Item): Page<Item> {
  return { items: items.map(change), nextCursor };
}
