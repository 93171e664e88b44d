import type { Page } from '@hanin/contract/route';
import { and, sql, type Column, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from './context';
import type { Db } from './database/database';
import { perShape } from './database/prepared';
import { reading, type Reading, type Values } from './database/reading';
import { hasWords, inSearchIndex, type Searchable } from './database/search';
import type { Select } from './database/statement-parts';
import { keyset, LIMIT, toPage, type Order, type Paging } from './paging';

// A list must walk its index in order and stop at a full page. PostgreSQL does that, on one kept plan for the
// smallest town and the largest city, only if it expects many rows whatever the values. So it is shown neither
// the values nor what the filters mean.

/** The column equals the placeholder of this name. */
export function isGiven(column: Column, name: string): SQL {
  return sql`${column} = (select ${sql.placeholder(name)}::${sql.raw(column.getSQLType())})`;
}

/** The same condition, in a form that the planner takes to let nearly every row through. */
const unestimated = (condition: SQL): SQL => sql`nullif(${condition}, false) is not null`;

/** How many of a list's first rows the `nearby` pass of a search reads. */
const READ_AHEAD = 500;

export type SearchPass = 'nearby' | 'indexed';

/** A common word fills a page from the first rows, where the search index would give thousands to sort. */
export async function searchInPasses<Item>(
  query: string | undefined,
  read: (pass?: SearchPass) => PromiseLike<Page<Item>>,
): Promise<Page<Item>> {
  if (!query) return read();
  const nearby = await read('nearby');
  return nearby.nextCursor ? nearby : read('indexed');
}

type Conditions = (SQL | undefined | false)[];

interface List<Row> {
  /** A select with its joins, and nothing after them. */
  select: Select<Row> & {
    _: { selectedFields: object };
    where(condition: SQL | undefined): { orderBy(...order: SQL[]): { limit(limit: Placeholder): unknown } };
  };
  /** What the list's index answers. That index ends in the field of `order`, and `id`. */
  within: Conditions;
  /** What is tried on each row. */
  where?: Conditions;
  order: NoInfer<Order<Row>>;
  /** With a pass, only rows that hold the words of `searchValues`. `indexedIf` is the condition of a partial index. */
  search?: { table: Searchable; pass: SearchPass | undefined; indexedIf?: SQL };
}

const present = (conditions: Conditions): SQL[] => conditions.filter((condition) => !!condition);

function toSelect<Row>({ select, within, where = [], order: [direction, field], search }: List<Row>): {
  page: Select<Row>;
  values: ReturnType<typeof keyset>['values'];
} {
  const { [field]: rank, id } = select._.selectedFields as Record<'id' | typeof field, SQLWrapper>;
  const { after, orderBy, values } = keyset(direction, rank, id);
  let walk = [...present(within), after];
  const checks = present(where);

  if (search?.pass === 'nearby') {
    const last = sql`select ${rank} from ${search.table} where ${and(...walk)} order by ${orderBy[0]} offset ${READ_AHEAD} limit 1`;
    walk.push(
      direction === 'asc'
        ? sql`${rank} <= coalesce((${last}), 'infinity')`
        : sql`${rank} >= coalesce((${last}), '-infinity')`,
    );
    checks.unshift(hasWords(search.table));
  } else if (search?.pass === 'indexed') {
    checks.push(...walk);
    walk = [inSearchIndex(search.table, search.indexedIf)];
  }
  const page = select
    .where(and(...walk, ...checks.map(unestimated)))
    .orderBy(...orderBy)
    .limit(LIMIT);
  return { page: page as Select<Row>, values };
}

/** A keyset-paged list. As with `reading`, a `shape` says which optional filters are present. */
export function pagedList<Row extends { id: string }, Shape = void>(
  define: (db: Db, shape: Shape) => List<Row>,
): (ctx: Context, paging: Paging, values: Values, shape: Shape) => Reading<Page<Row>> {
  const listOf = perShape((db, shape: Shape) => {
    const list = define(db, shape);
    const { page, values } = toSelect(list);
    return { field: list.order[1], pageValues: values, read: reading(() => page) };
  });
  return (ctx, paging, values, shape) => {
    const { field, pageValues, read } = listOf(ctx, shape);
    return read(ctx, Object.assign({}, values, pageValues(paging))).map((rows) => toPage(rows, paging.limit, field));
  };
}
