import { commonErrors } from '@hanin/contract/errors';
import { and, eq } from 'drizzle-orm';
import type { PgColumn, PgInsertValue, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../context';
import { Refusal } from '../refusal';

/**
 * Inserts a row under a client-made id. False means that its author already did, so this is a retry.
 * A retry that overlaps the first attempt waits for it at the primary key.
 */
export async function insertOnce<Table extends PgTable & { id: PgColumn; authorId: PgColumn }>(
  ctx: Context,
  table: Table,
  row: PgInsertValue<Table> & { id: string; authorId: string },
): Promise<boolean> {
  const inserted = await ctx.db
    .insert(table)
    .values(row)
    .onConflictDoNothing({ target: table.id })
    .returning({ id: table.id });
  if (inserted.length > 0) return true;
  if ((await ctx.db.$count(table, and(eq(table.id, row.id), eq(table.authorId, row.authorId)))) > 0) return false;
  throw new Refusal(commonErrors.id_taken);
}
