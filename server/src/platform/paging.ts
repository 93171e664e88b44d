import { commonErrors } from '@hanin/contract/errors';
import { Id, type Page } from '@hanin/contract/route';
import { asc, Column, desc, gt, gte, is, lt, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { singleRow } from './database/rows';
import { Refusal } from './refusal';

export const FIRST_ID = '00000000-0000-0000-0000-000000000000';
const LAST_MOMENT = Date.parse('9999-01-01T00:00Z');

export interface Paging {
  cursor?: string;
  limit: number;
  /** Where an ascending list starts, unless the cursor is past it. */
  startAt?: Date;
  /** Only the first items are wanted, as for a section of Home, and the page's cursor will not be used. */
  isPreview?: boolean;
}

type Direction = 'asc' | 'desc';

/** The order of a list: by a time or a count, and then by `id`. */
export interface Keyset<Field extends string = string> {
  direction: Direction;
  /** The name of the time or count in the list's rows. */
  field: Field;
  /** Its column or expression. */
  rank: SQLWrapper;
  id: SQLWrapper;
  /** The condition that a row comes after the cursor. */
  after: SQL;
  /** The condition that a row does not come after a second cursor, at which the reading stops. */
  untilStop: SQL;
  orderBy: SQL[];
  /** The values for the placeholders in `after`, and for one named `limit`. */
  values(paging: Paging): { cursorAt: string; cursorId: string; limit: number };
  /** The values for the placeholders in `untilStop`. With null, the reading goes on to the end. */
  stopValues(stop: string | null): { stopAt: string; stopId: string };
}

/** A table, or the columns of a select. */
type Columns<Field extends string> = Record<NoInfer<Field> | 'id', SQLWrapper>;

export const cursorOf = (at: unknown, id: string): string => `${Number(at)}_${id}`;

interface Place {
  at: number;
  id: string;
}

export function parseCursor(cursor: string): Place {
  const [at = '', id = ''] = cursor.split('_');
  if (!/^\d+$/.test(at) || Number(at) > LAST_MOMENT || !Id.safeParse(id).success)
    throw new Refusal(commonErrors.invalid, { field: 'cursor' });
  return { at: Number(at), id };
}

function keyset<Field extends string>(direction: Direction, columns: Columns<Field>, field: Field): Keyset<Field> {
  const [rank, id]: [SQLWrapper, SQLWrapper] = [columns[field], columns.id];
  const order = direction === 'asc' ? asc : desc;
  const isCount = is(rank, Column) && rank.dataType === 'number';
  const place = (name: string): SQL =>
    sql`(${sql.placeholder(`${name}At`)}::${isCount ? sql`bigint` : sql`timestamptz`}, ${sql.placeholder(`${name}Id`)}::uuid)`;
  const asText = (at: number): string => (isCount ? String(at) : new Date(at).toISOString());
  const [comesAfter, comesUpTo] = direction === 'asc' ? [gt, lte] : [lt, gte];
  const [start, end] = direction === 'asc' ? [0, LAST_MOMENT] : [LAST_MOMENT, 0];
  return {
    direction,
    field,
    rank,
    id,
    after: comesAfter(sql`(${rank}, ${id})`, place('cursor')),
    untilStop: comesUpTo(sql`(${rank}, ${id})`, place('stop')),
    orderBy: [order(rank), order(id)],
    values({ cursor, limit, startAt }) {
      const given = cursor ? parseCursor(cursor) : undefined;
      const first = startAt?.getTime() ?? start;
      const { at, id: cursorId } = given && !(startAt && given.at < first) ? given : { at: first, id: FIRST_ID };
      // The extra row tells whether another page follows.
      return { cursorAt: asText(at), cursorId, limit: limit + 1 };
    },
    stopValues(stop) {
      const { at, id: stopId } = stop ? parseCursor(stop) : { at: end, id: FIRST_ID };
      return { stopAt: asText(at), stopId };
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
  const compare = (a: Place, b: Place): number => sign * (a.at - b.at || Number(a.id > b.id) - Number(a.id < b.id));
  const placeOf = (row: Row): Place => ({ at: Number(row[field]), id: row.id });
  // A list that stopped before its page was full may have more rows right after its cursor, so the others stop there too.
  const [stop] = pages
    .flatMap(({ items, nextCursor }) => (nextCursor && items.length < limit ? parseCursor(nextCursor) : []))
    .sort(compare);
  const rows = pages
    .flatMap(({ items }) => items)
    .filter((row) => !stop || compare(placeOf(row), stop) <= 0)
    .sort((a, b) => compare(placeOf(a), placeOf(b)));
  if (stop && rows.length < limit) return { items: rows, nextCursor: cursorOf(stop.at, stop.id) };
  return cutPage(rows, limit, field, rows.length > limit || pages.some(({ nextCursor }) => nextCursor));
}

export function mapPage<Row, Item>({ items, nextCursor }: Page<Row>, change: (row: Row) => Item): Page<Item> {
  return { items: items.map(change), nextCursor };
}
