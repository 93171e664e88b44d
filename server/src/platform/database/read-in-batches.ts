import { and, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable, SelectedFieldsFlat } from 'drizzle-orm/pg-core';
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types';
import type { Context } from '../context';
import { pause } from './batches';

const ROWS_PER_READ = 100;

interface BatchedSelect<Columns, Item> {
  select: Columns;
  from: PgTable;
  innerJoin?: [table: PgTable, on: SQL];
  where: SQL | undefined;
  /** Columns that are never null, and together differ for each row. A very long list needs an index in this order. */
  orderBy: PgColumn[];
  /** Rows in one read. Choose it so that a read stays under about a megabyte. */
  size?: number;
  map?: (row: SelectResultFields<Columns>) => Item;
}

/** Reads a list of any length, a short query at a time. Nothing is read until the result is iterated. */
export async function* readInBatches<Columns extends SelectedFieldsFlat, Item = SelectResultFields<Columns>>(
  ctx: Context,
  { select, from, innerJoin, where, orderBy, size = ROWS_PER_READ, map }: BatchedSelect<Columns, Item>,
): AsyncGenerator<Item[]> {
  const fields = { row: select as SelectedFieldsFlat, position: Object.fromEntries(orderBy.entries()) };
  let after: SQL | undefined;
  do {
    await pause(ctx);
    const query = ctx.db
      .select(fields)
      .from(from)
      .where(and(where, after))
      .orderBy(...orderBy)
      .limit(size)
      .$dynamic();
    const batch = await (innerJoin ? query.innerJoin(...innerJoin) : query);
    const rows = batch.map(({ row }) => row as SelectResultFields<Columns>);
    yield map ? rows.map(map) : (rows as Item[]);

    const last = batch[size - 1]?.position;
    after = last && sql`${orderBy} > ${orderBy.map((column, index) => sql.param(last[index], column))}`;
  } while (after);
}
