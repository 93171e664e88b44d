import { sql } from 'drizzle-orm';
import type { Context } from '../context';
import { prepared } from './prepared';

const KEY = sql`hashtextextended(${sql.placeholder('key')}, 0)`;

const lockQuery = prepared((db, isShared: boolean) =>
  db
    .select({ taken: sql`true` })
    .from(isShared ? sql`pg_advisory_xact_lock_shared(${KEY})` : sql`pg_advisory_xact_lock(${KEY})`),
);

/**
 * Locks a name until the transaction ends. Transactions that take the lock as shared wait only for one that takes it
 * exclusively, and not for one another.
 */
export async function lockOn(ctx: Context, key: string, { isShared = false } = {}): Promise<void> {
  await lockQuery(ctx, isShared).execute({ key });
}
