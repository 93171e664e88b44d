import { setImmediate, setTimeout } from 'node:timers/promises';
import { and, gt, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { perServer, type Context } from '../context';
import { singleRow } from './rows';

// Work that grows with the data runs in short transactions, with a pause between them in which other members are
// served. Call these outside any transaction, and make the work safe to repeat: a restart begins it again.

/** After working for the first of these times, background work rests for the second. */
const WORK_MS = 30;
const REST_MS = 10;
const KEYS_PER_READ = 200;
const ROWS_PER_DELETE = 500;
/** A batch size for items that are costly to change, such as those with search keys, photos or notifications. */
export const ITEMS_PER_BATCH = 20;

const paceOf = perServer((): { restedAt: number; rest?: Promise<void> } => ({ restedAt: 0 }));

/** Lets waiting requests run. Throws an `AbortError` if the server is closing. */
export async function pause(ctx: Context): Promise<void> {
  const pace = paceOf(ctx);
  // A request takes several turns of the event loop. If all background work rests together, the request waits for
  // one batch in all, and not for one at each turn.
  if (performance.now() - pace.restedAt > WORK_MS) {
    pace.rest ??= setTimeout(REST_MS).then(() => {
      pace.restedAt = performance.now();
      pace.rest = undefined;
    });
  }
  await (pace.rest ?? setImmediate());
  ctx.stopping.throwIfAborted();
}

/** Runs `step` in one transaction after another, for as long as it returns true. */
export async function repeatInBatches(ctx: Context, step: () => Promise<boolean>): Promise<void> {
  do await pause(ctx);
  while (await ctx.transaction(step));
}

interface Rows {
  /** A uuid or text column whose value differs for each of the rows. */
  key: PgColumn;
  where: SQL | undefined;
}

/** Calls `work` with the keys of up to `size` rows at a time, in order, each time in a transaction of its own. */
export async function forEachBatch(
  ctx: Context,
  { key, where, size = KEYS_PER_READ }: Rows & { size?: number },
  work: (keys: string[]) => Promise<unknown>,
): Promise<void> {
  let last: string | undefined;
  do {
    const rows = await ctx.db
      .select({ key: sql<string>`${key}` })
      .from(key.table)
      .where(and(where, last === undefined ? undefined : gt(key, last)))
      .orderBy(key)
      .limit(KEYS_PER_READ);
    const keys = rows.map((row) => row.key);
    for (let from = 0; from < keys.length; from += size) {
      await pause(ctx);
      await ctx.transaction(() => work(keys.slice(from, from + size)));
    }
    last = keys[KEYS_PER_READ - 1];
  } while (last !== undefined);
}

/** As `forEachBatch`, for work that needs a transaction for each row. */
export function forEachRow(ctx: Context, rows: Rows, work: (key: string) => Promise<unknown>): Promise<void> {
  return forEachBatch(ctx, { ...rows, size: 1 }, (keys) => work(singleRow(keys)));
}

export function deleteInBatches(ctx: Context, table: PgTable, where: SQL | undefined): Promise<void> {
  return repeatInBatches(ctx, async () => {
    const deleted = await ctx.db
      .delete(table)
      .where(sql`ctid = any(array(select ctid from ${table} where ${where} limit ${ROWS_PER_DELETE}))`)
      .returning({ deleted: sql`true` });
    return deleted.length > 0;
  });
}
