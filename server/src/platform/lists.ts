import type { Page } from '@hanin/contract/route';
import { and, sql, type SQL } from 'drizzle-orm';
import type { Context } from './context';
import type { Db } from './database/database';
import { perHandle, prepareStatement, type Preparable } from './database/prepared';
import { hasWords, inSearchIndex, type Searchable } from './database/search';
import { toPage, type Keyset, type Paging } from './paging';

/** How many of a list's first rows the `nearby` pass of a search reads. */
const READ_AHEAD = 500;

/**
 * A page of up to this many items, such as a section of Home, has its size written into the statement. With the size
 * as a parameter, PostgreSQL would plan each call anew, which takes far longer than reading the rows.
 */
const SHORT_PAGE = 4;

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
  order: Keyset<NoInfer<keyof Row & string>>;
  /** With a pass, only rows that hold the words of `searchValues`. `indexedIf` is the condition of a partial index. */
  search?: { table: Searchable; pass: SearchPass | undefined; indexedIf?: SQL };
}

const allOf = (conditions: Conditions): SQL | undefined => and(...conditions.filter((condition) => !!condition));

/**
 * The same condition, in a form that PostgreSQL expects nearly every row to pass. If it expected only a few, it would
 * read and sort the whole scope, in place of walking the list's index until the page is full.
 */
const likely = (condition: SQL): SQL => sql`nullif(${condition}, false) is not null`;

function searchCondition<Row>({ search, scope, order }: List<Row>): SQL | undefined {
  if (!search?.pass) return undefined;
  if (search.pass === 'indexed') return inSearchIndex(search.table, search.indexedIf);
  const lastRead = sql`(select ${order.rank} from ${search.table} where ${allOf([...scope, order.after])}
    order by ${order.orderBy[0]} offset ${READ_AHEAD} limit 1)`;
  const isNearby =
    order.direction === 'asc'
      ? sql`${order.rank} <= coalesce(${lastRead}, 'infinity')`
      : sql`${order.rank} >= coalesce(${lastRead}, '-infinity')`;
  return and(isNearby, hasWords(search.table));
}

/** A prepared select that is read a page at a time. As with `prepared`, a `variant` says which optional parts it has. */
export function pagedList<Row extends { id: string }, Variant = void>(
  define: (db: Db, variant: Variant) => List<Row>,
): (ctx: Context, paging: Paging, values: Values, variant: Variant) => Promise<Page<Row>> {
  const listOf = perHandle((db, [variant, shortLimit]: [Variant, number?]) => {
    const list = define(db, variant);
    const { select, scope, filters = [], order } = list;
    const limit = shortLimit ? sql`${shortLimit + 1}`.inlineParams() : sql.placeholder('limit');
    const query = select
      .where(allOf([...scope, order.after, searchCondition(list), ...filters.map((each) => each && likely(each))]))
      // Drizzle's own `limit` always makes a parameter.
      .orderBy(sql`${sql.join(order.orderBy, sql`, `)} limit ${limit}`);
    return { order, statement: prepareStatement(query) };
  });
  return async (ctx, paging, values, variant) => {
    const { order, statement } = listOf(ctx, paging.limit <= SHORT_PAGE ? [variant, paging.limit] : [variant]);
    return toPage(await statement.execute({ ...values, ...order.values(paging) }), paging.limit, order.field);
  };
}
