import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import type { Authenticator, Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { reading } from '../../platform/database/reading';
import { accountStateAt, MEMBER_CHANGED } from '../members/account-state';
import { users } from '../members/tables';
import { signIns } from './tables';
import { signInOfToken } from './tokens';

/** Changes clear the cache at once. This bounds only what no signal announces, such as an admin command. */
const CACHE_TTL_MS = 5000;

type Row = Viewer & { suspendedUntil: Date | null };

const viewersQuery = reading((db) =>
  db
    .select({
      id: users.id,
      signInId: signIns.id,
      role: users.role,
      accountState: users.accountState,
      suspendedUntil: users.suspendedUntil,
      currentRegionId: users.currentRegionId,
    })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(sql`${signIns.id} = any((select ${sql.placeholder('ids')}::uuid[])::uuid[])`),
);

export function createAuthenticator(ctx: Context): Authenticator {
  // Each row is stamped with the count of changes seen before it was read. A change to its member
  // after that outdates it, even one that arrives while the query is still under way.
  const rows = new LRUCache<string, { row: Row; stamp: number }>({ max: 50_000, ttl: CACHE_TTL_MS });
  const changedAt = new LRUCache<string, number>({ ttl: 12 * CACHE_TTL_MS, ttlAutopurge: true });
  // Requests that arrive together share one query, which starts after the last of them and so is fresh for all.
  const loader = new DataLoader<string, Row | undefined>(
    async (ids) => {
      const found = new Map((await viewersQuery(ctx, { ids })).map((row) => [row.signInId, row]));
      return ids.map((id) => found.get(id));
    },
    { cache: false, maxBatchSize: 500, batchScheduleFn: setImmediate },
  );
  let changes = 0;
  let allChangedAt = 0;

  ctx.live.onSignal(MEMBER_CHANGED, (userId) => {
    changes += 1;
    if (userId === null) allChangedAt = changes;
    else changedAt.set(userId, changes);
  });

  async function load(signInId: string, fresh: boolean): Promise<Row | undefined> {
    const cached = fresh ? undefined : rows.get(signInId);
    if (cached && cached.stamp >= Math.max(allChangedAt, changedAt.get(cached.row.id) ?? 0)) return cached.row;
    const stamp = changes;
    const row = await loader.load(signInId);
    if (row) rows.set(signInId, { row, stamp });
    else rows.delete(signInId);
    return row;
  }

  return {
    signInOf: (token) => signInOfToken(ctx, token),
    async viewerOf(signInId, fresh) {
      const row = await load(signInId, fresh);
      return row && row.accountState !== 'deleted'
        ? Object.assign({}, row, { accountState: accountStateAt(ctx.clock.now(), row) })
        : null;
    },
  };
}
