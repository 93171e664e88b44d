import { PAGE_SIZE, type Page } from '@hanin/contract/route';
import { and, sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Context } from './context';
import type { Db } from './database/database';
import { likely, literal, perHandle, prepareStatement, type Preparable } from './database/prepared';
import { hasWords, inSearchIndex, type Searchable } from './database/search';
import { cursorOf, toPage, type Keyset, type Paging } from './paging';

/** How many of a list's first rows are read for a preview, and by the `nearby` pass of a search. */
const READ_AHEAD = 500;
/** How many rows one request reads to fill a page, if few of them pass its filters. */
export const FILTER_REACH = 2000;

/**
 * A page's size is written into its statement, because with a parameter PostgreSQL would plan each call anew, which
 * takes far longer than reading the rows. It is rounded up to one of these, so that a list has only a few statements.
 */
const PAGE_SIZES = [2, 3, 4, PAGE_SIZE.usual, 50, PAGE_SIZE.max];

export type SearchPass = 'nearby' | 'indexed';

/**
 * Searches the list's first rows, and turns to the search index only if they do not fill a page.
 * For a common word, the index would give thousands of rows to sort.
 */
export async function searchInPasses<Item>(
  query: string | undefined,
  read: (pass?: SearchPass) => Promise<Page<Item>>,
): Promise<Page<Item>> {
  if (!query) return read();
  const nearby = await read('nearby');
  return nearby.nextCursor ? nearby : read('indexed');
}

type Values = Record<string, unknown>;
type Conditions = (SQL | undefined | false)[];

/** A Drizzle select with its joins, and nothing after them. */
interface Select<Row> extends PromiseLike<Row[]> {
  where(condition: SQL | undefined): {
    orderBy(order: SQL): Preparable<{ execute(values: Values): Promise<NoInfer<Row>[]> }>;
  };
}

interface List<Row> {
  select: Select<Row>;
  /** Which list it is, such as one region's. An index has these columns, followed by those of `order`. */
  scope: Conditions;
  /** What each row of the scope must also pass. No index is used for these. */
  filters?: Conditions;
  /**
   * Give the table of `scope` here if few rows may pass the filters, as when a member has chosen one. A request then
   * stops after `FILTER_REACH` rows, and its page can be short or empty although it has a cursor.
   */
  fewPassIn?: PgTable | false;
  order: Keyset<NoInfer<keyof Row & string>>;
  /** With a pass, only rows that hold the words of `searchValues`. `indexedIf` is the condition of a partial index. */
  search?: { table: Searchable; pass: SearchPass | undefined; indexedIf?: SQL };
}

const allOf = (conditions: Conditions): SQL | undefined => and(...conditions.filter((condition) => !!condition));

function isNearby<Row>(table: PgTable, { scope, order }: List<Row>): SQL {
  const lastRead = sql`(select ${order.rank} from ${table} where ${allOf([...scope, order.after])}
    order by ${order.orderBy[0]} offset ${literal(READ_AHEAD)} limit 1)`;
  return order.direction === 'asc'
    ? sql`${order.rank} <= coalesce(${lastRead}, 'infinity')`
    : sql`${order.rank} >= coalesce(${lastRead}, '-infinity')`;
}

function searchCondition<Row>(list: List<Row>): SQL | undefined {
  if (!list.search?.pass) return undefined;
  const { table, pass, indexedIf } = list.search;
  return pass === 'indexed' ? inSearchIndex(table, indexedIf) : and(isNearby(table, list), hasWords(table));
}

/** Makes a function that gives the cursor of the last row within reach, or null if the list ends before it. */
function stopFinder<Row>(
  db: Db,
  table: PgTable,
  { scope, order }: List<Row>,
): (values: Values) => Promise<string | null> {
  const statement = prepareStatement(
    db
      .select({ at: sql<string | number>`${order.rank}`, id: sql<string>`${order.id}` })
      .from(table)
      .where(allOf([...scope, order.after]))
      .orderBy(sql`${sql.join(order.orderBy, sql`, `)} offset ${literal(FILTER_REACH - 1)} limit 1`),
  );
  return async (values) => {
    const [row] = await statement.execute(values);
    return row ? cursorOf(new Date(row.at), row.id) : null;
  };
}

/** A prepared select that is read a page at a time. As with `prepared`, a `variant` says which optional parts it has. */
export function pagedList<Row extends { id: string }, Variant = void>(
  define: (db: Db, variant: Variant) => List<Row>,
): (ctx: Context, paging: Paging, values: Values, variant: Variant) => Promise<Page<Row>> {
  const listOf = perHandle((db, [variant, size, isPreview]: [Variant, number, boolean]) => {
    const list = define(db, variant);
    const { select, scope, filters = [], order } = list;
    const walked = !list.search?.pass && list.fewPassIn;
    const isInReach = walked && (isPreview ? isNearby(walked, list) : order.untilStop);
    const conditions = [...scope, order.after, isInReach, searchCondition(list)];
    const query = select
      .where(allOf([...conditions, ...filters.map((each) => each && likely(each))]))
      // Drizzle's own `limit` always makes a parameter.
      .orderBy(sql`${sql.join(order.orderBy, sql`, `)} limit ${literal(size + 1)}`);
    const findStop = walked && !isPreview ? stopFinder(db, walked, list) : undefined;
    return { order, statement: prepareStatement(query), findStop };
  });
  return async (ctx, paging, ownValues, variant) => {
    const { limit, isPreview = false } = paging;
    const size = PAGE_SIZES.find((each) => each >= limit) ?? limit;
    const { order, statement, findStop } = listOf(ctx, [variant, size, isPreview]);
    const values = Object.assign({}, ownValues, order.values(paging));
    if (!findStop) return toPage(await statement.execute(values), limit, order.field);
    const stop = await findStop(values);
    const page = toPage(await statement.execute({ ...values, ...order.stopValues(stop) }), limit, order.field);
    return { items: page.items, nextCursor: page.nextCursor ?? stop };
  };
}
