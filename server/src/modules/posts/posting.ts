import { randomUUID } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import { POST_LIMITS, type NewQuickPost, type QuickPostChanges } from '@hanin/contract/posts';
import { and, eq, lte } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import { later } from '../../platform/clock';
import { removeItems, removeItemsInBatches } from '../../platform/content';
import type { Context } from '../../platform/context';
import { insertOnce } from '../../platform/database/insert-once';
import { searchFields } from '../../platform/database/search';
import { orRefuse, Refusal } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { attachPhotos } from '../media/photos';
import { aboutItem, retractInBatches } from '../notifications/notify';
import { regionOf } from '../regions/catalogue';
import { readQuickPost } from './lists';
import { quickPosts } from './tables';
import { alertRegion, correctAlert, spendUrgentUse } from './urgent';

export function refreshPostScreens(ctx: Context, authorId: string): void {
  ctx.live.refresh([authorId], ['quick-posts', 'home']);
}

const rankOf = (post: { urgent: boolean; expiresAt: Date; createdAt: Date }): Date =>
  post.urgent ? post.expiresAt : post.createdAt;

/** Returns the post's id. */
export function createQuickPost(ctx: Context, author: Viewer, input: NewQuickPost): Promise<string> {
  const { id = randomUUID(), text, photoUrl, urgent } = input;
  const regionId = regionOf(input.regionId ?? author.currentRegionId).id;
  const createdAt = ctx.clock.now();
  const expiresAt = later(createdAt, POST_LIMITS.lifetime);
  const rankAt = rankOf({ urgent, expiresAt, createdAt });
  const post = { id, authorId: author.id, regionId, text, photoUrl, urgent, rankAt, expiresAt, createdAt };

  return ctx.transaction(async () => {
    if (!(await insertOnce(ctx, quickPosts, { ...post, ...searchFields(text) }))) return id;
    if (urgent) await spendUrgentUse(ctx, author.id);
    if (photoUrl != null) await attachPhotos(ctx, author.id, { kind: 'post', id }, [photoUrl]);
    if (urgent) await alertRegion(ctx, post);
    refreshPostScreens(ctx, author.id);
    return id;
  });
}

async function requireAuthor(ctx: Context, viewerId: string, id: string): Promise<void> {
  const { author } = await readQuickPost(ctx, viewerId, id);
  if (author.id !== viewerId) throw new Refusal(commonErrors.forbidden);
}

/** Only making a post urgent counts towards the limit. Correcting one that is urgent already costs nothing. */
export async function correctQuickPost(
  ctx: Context,
  viewerId: string,
  id: string,
  changes: QuickPostChanges,
): Promise<void> {
  await requireAuthor(ctx, viewerId, id);
  const before = orRefuse((await ctx.db.select().from(quickPosts).where(eq(quickPosts.id, id)).for('update'))[0]);
  const post = { ...before, ...changes };
  await ctx.db
    .update(quickPosts)
    .set({ ...changes, ...searchFields(post.text), version: nextVersion(before, changes), rankAt: rankOf(post) })
    .where(eq(quickPosts.id, id));
  if (changes.photoUrl !== undefined)
    await attachPhotos(ctx, viewerId, { kind: 'post', id }, changes.photoUrl === null ? [] : [changes.photoUrl]);
  if (before.urgent) {
    await correctAlert(ctx, post);
  } else if (post.urgent) {
    await spendUrgentUse(ctx, viewerId);
    if (!post.hidden) await alertRegion(ctx, post);
  }
  refreshPostScreens(ctx, viewerId);
}

export async function deleteQuickPost(ctx: Context, viewerId: string, id: string): Promise<void> {
  await requireAuthor(ctx, viewerId, id);
  await removeItems(ctx, 'post', quickPosts, [id]);
  refreshPostScreens(ctx, viewerId);
}

export async function removeExpiredPosts(ctx: Context): Promise<void> {
  const isExpired = lte(quickPosts.expiresAt, ctx.clock.now());
  // An urgent post has an alert for every member of its region, which is too much to delete in one transaction.
  const urgent = await ctx.db.select({ id: quickPosts.id }).from(quickPosts).where(and(isExpired, quickPosts.urgent));
  for (const { id } of urgent) await retractInBatches(ctx, aboutItem('post', id));
  await removeItemsInBatches(ctx, 'post', quickPosts, isExpired);
}
