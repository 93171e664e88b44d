import { sql } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { singleRow } from '../platform/database/rows';

/** How many statements are waiting for the caller's transaction. Only PostgreSQL can have any. */
export async function countWaiting(ctx: Context): Promise<number> {
  const { rows } = await ctx.db.execute<{ count: number }>(
    sql`select count(*)::int from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`,
  );
  return singleRow(rows).count;
}
