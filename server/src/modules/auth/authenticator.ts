import DataLoader from 'dataloader';
import { LRUCache } from 'lru-cache';
import type { Authenticator } from '../../platform/access';
import type { Context } from '../../platform/context';
import { MEMBER_CHANGED } from '../members/account-state';
import { signInOfToken } from './tokens';
import { readViewerRows, toViewer, type ViewerRow, writeAs } from './viewers';

/** A change to a member clears their cache entry at once. This limit matters only for changes that send no signal. */
const CACHE_TTL_MS = 5000;

export function createAuthenticator(ctx: Context): Authenticator {
  // A cached row's `stamp` is the number of changes seen before its query began. The row is out of date if its member
  // has changed since then, even if the change arrived while the query was running.
  const rows = new LRUCache<string, { row: ViewerRow; stamp: number }>({ max: 50_000, ttl: CACHE_TTL_MS });
  const changedAt = new LRUCache<string, number>({ ttl: 12 * CACHE_TTL_MS, ttlAutopurge: true });
  // Requests that arrive together share one query, which starts after the last of them and so is fresh for all.
  const loader = new DataLoader<string, ViewerRow | undefined>(
    async (ids) => {
      const bySignIn = new Map((await readViewerRows(ctx, ids)).map((row) => [row.signInId, row]));
      return ids.map((id) => bySignIn.get(id));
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

  async function load(signInId: string, fresh: boolean): Promise<ViewerRow | undefined> {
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
    viewerOf: async (signInId, fresh) => toViewer(ctx, await load(signInId, fresh)),
    writeAs: (viewer, access, work) => writeAs(ctx, viewer, access, work),
  };
}
