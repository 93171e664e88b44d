import { eq, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { forEachRow } from './batches';
import { searchFields, type Searchable } from './search';

/**
 * Fills the search columns of rows that were stored before their table had any, and so have an empty `searchText`.
 * SQL cannot fold text exactly as `searchFields` does, which is why a migration does not do this.
 */
export function fillSearchColumns(
  ctx: Context,
  table: Searchable,
  columns: PgColumn[],
  fieldsOf: (...texts: string[]) => ReturnType<typeof searchFields> = searchFields,
): Promise<void> {
  return forEachRow(ctx, { key: table.id, where: eq(table.searchText, '') }, async (id) => {
    const [row] = await ctx.db
      .select({ texts: sql<string[]>`json_build_array${columns}` })
      .from(table)
      .where(eq(table.id, id))
      .for('no key update');
    if (row)
      await ctx.db
        .update(table)
        .set(fieldsOf(...row.texts))
        .where(eq(table.id, id));
  });
}
