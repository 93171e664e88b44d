import { randomUUID } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import { POST_LIMITS, type NewQuickPost } from '@hanin/contract/posts';
import { lte } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import { later } from '../../platform/clock';
import { removeItems, removeItemsInBatches } from '../../platform/content';
import type { Context } from '../../platform/context';
import { insertOnce } from '../../platform/database/insert-once';
import { Refusal } from '../../platform/refusal';
import { attachPhotos } from '../media/photos';
import { regionOf } from '../regions/catalogue';
import { readQuickPost } from './lists';
import { quickPosts } from './tables';
import { alertRegion, spendUrgentUse } from './urgent';

export function announcePostChange(ctx: Context, authorId: string): void {
  ctx.live.refresh([authorId], ['quick-posts', 'home']);
}

/** Returns the post's id. */
export function createQuickPost(ctx: Context, author: Viewer, input: NewQuickPost): Promise<string> {
  const { id = randomUUID(), text, photoUrl, urgent } = input;
  const regionId = regionOf(input.regionId ?? author.currentRegionId).id;
  const createdAt = ctx.clock.now();
  const expiresAt = later(createdAt, POST_LIMITS.lifetime);
  const rankAt = urgent ? expiresAt : createdAt;
  const post = { id, authorId: author.id, regionId, text, photoUrl, urgent, rankAt, expiresAt, createdAt };

  return ctx.transaction(async () => {
    if (!(await insertOnce(ctx, quickPosts, post))) return id;
    if (urgent) await spendUrgentUse(ctx, author.id);
    if (photoUrl != null) await attachPhotos(ctx, author.id, { kind: 'post', id }, [photoUrl]);
    if (urgent) await alertRegion(ctx, post);
    announcePostChange(ctx, author.id);
    return id;
  });
}

export async function deleteQuickPost(ctx: Context, viewerId: string, id: string): Promise<void> {
  const { author } = await readQuickPost(ctx, viewerId, id);
  if (author.id !== viewerId) throw new Refusal(commonErrors.forbidden);
  await removeItems(ctx, 'post', quickPosts, [id]);
  announcePostChange(ctx, viewerId);
}

export function removeExpiredPosts(ctx: Context): Promise<void> {
  return removeItemsInBatches(ctx, 'post', quickPosts, lte(quickPosts.expiresAt, ctx.clock.now()));
}
