import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { reading, type Reading } from './reading';

const lockQuery = reading((db, isShared: boolean) => {
  const take = sql.raw(isShared ? 'pg_advisory_xact_lock_shared' : 'pg_advisory_xact_lock');
  return db.select({ taken: sql`true` }).from(sql`${take}(hashtextextended(${sql.placeholder('key')}, 0))`);
});

/** Orders the transactions that name the same key, until each ends. Those that share it do not wait for one another. */
export function lockOn(ctx: Context, key: string, { isShared = false } = {}): Reading<unknown> {
  return lockQuery(ctx, { key }, isShared);
}
