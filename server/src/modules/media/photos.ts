import type { TypeWith } from '@hanin/contract/content';
import { mediaErrors } from '@hanin/contract/media';
import { and, eq, inArray, not, notExists, notInArray, type SQL } from 'drizzle-orm';
import type { ErasureChoices } from '../../platform/content';
import type { Context } from '../../platform/context';
import { forEachBatch } from '../../platform/database/batches';
import { Refusal } from '../../platform/refusal';
import { photoIdOf } from './signing';
import { photos, photoUses } from './tables';

export { signPhotoUrl } from './signing';

/** The item that photos belong to. Those used only by a `message` or as `evidence` need a signed URL. */
export interface PhotoUse {
  kind: TypeWith<'photos'> | 'evidence';
  id: string;
}

/** Put before the kind of a use while a moderator's decision hides its item. */
export const TAKEN_DOWN = 'taken-down ';

const ofUses = (kind: PhotoUse['kind'], ids: string[]): SQL | undefined =>
  and(inArray(photoUses.kind, [kind, TAKEN_DOWN + kind]), inArray(photoUses.itemId, ids));
const ofUse = ({ kind, id }: PhotoUse): SQL | undefined => ofUses(kind, [id]);

/** The update locks the photos' rows, so that neither the sweep nor `releasePhotos` can discard them meanwhile. */
async function addUses(ctx: Context, use: PhotoUse, ids: string[], ownerId?: string): Promise<number> {
  if (ids.length === 0) return 0;
  const kept = await ctx.db
    .update(photos)
    .set({ isDraft: false, discardAt: null })
    .where(and(inArray(photos.id, ids), not(photos.isDiscarded), ownerId ? eq(photos.ownerId, ownerId) : undefined))
    .returning({ photoId: photos.id });
  if (kept.length > 0)
    await ctx.db
      .insert(photoUses)
      .values(kept.map(({ photoId }) => ({ photoId, kind: use.kind, itemId: use.id })))
      .onConflictDoNothing();
  return kept.length;
}

async function discardUnused(ctx: Context, which: SQL): Promise<void> {
  // The lock comes first, so that the second statement sees a use that was being added meanwhile.
  await ctx.db.select({ id: photos.id }).from(photos).where(which).for('no key update');
  const isUnused = notExists(ctx.db.select().from(photoUses).where(eq(photoUses.photoId, photos.id)));
  await ctx.db.update(photos).set({ isDraft: false, discardAt: ctx.clock.now() }).where(and(which, isUnused));
}

async function dropUses(ctx: Context, which: SQL | undefined): Promise<void> {
  const dropped = await ctx.db.delete(photoUses).where(which).returning();
  if (dropped.length > 0)
    await discardUnused(
      ctx,
      inArray(
        photos.id,
        dropped.map(({ photoId }) => photoId),
      ),
    );
}

/** Sets an item's photos. Each new one must be the member's own upload. */
export function attachPhotos(ctx: Context, userId: string, use: PhotoUse, urls: readonly string[]): Promise<void> {
  return ctx.transaction(async () => {
    const ids = [...new Set(urls.map((url) => (url.includes('?') ? undefined : photoIdOf(url))))];
    if (!ids.every((id) => id !== undefined)) throw new Refusal(mediaErrors.unknown_photo);
    const present = await ctx.db.select({ id: photoUses.photoId }).from(photoUses).where(ofUse(use));
    const added = ids.filter((id) => !present.some((row) => row.id === id));
    if ((await addUses(ctx, use, added, userId)) < added.length) throw new Refusal(mediaErrors.unknown_photo);
    if (present.length > 0) await dropUses(ctx, and(ofUse(use), notInArray(photoUses.photoId, ids)));
  });
}

/** Keeps photos for as long as the use lasts, whoever owns them. */
export async function holdPhotos(ctx: Context, use: PhotoUse, urls: readonly string[]): Promise<void> {
  await ctx.transaction(() =>
    addUses(
      ctx,
      use,
      urls.flatMap((url) => photoIdOf(url) ?? []),
    ),
  );
}

/** Ends these items' use of their photos. A photo that nothing else uses is then discarded. */
export function releasePhotos(ctx: Context, kind: PhotoUse['kind'], ids: string[]): Promise<void> {
  return ctx.transaction(() => dropUses(ctx, ofUses(kind, ids)));
}

/** A photo that is taken down is kept, but served only by a signed URL, so that a shared address stops working. */
export async function setPhotosTakenDown(ctx: Context, use: PhotoUse, isTakenDown: boolean): Promise<void> {
  await ctx.db
    .update(photoUses)
    .set({ kind: isTakenDown ? TAKEN_DOWN + use.kind : use.kind })
    .where(ofUse(use));
}

/** Evidence outlives the account, and so do the magazine's photos unless the member's writing is erased. */
export function erasePhotosOf(ctx: Context, userId: string, { eraseText }: ErasureChoices): Promise<void> {
  const keptUses = eraseText ? ['evidence'] : ['evidence', 'article'];
  return forEachBatch(ctx, { key: photos.id, where: eq(photos.ownerId, userId) }, async (ids) => {
    await ctx.db.delete(photoUses).where(and(notInArray(photoUses.kind, keptUses), inArray(photoUses.photoId, ids)));
    await discardUnused(ctx, inArray(photos.id, ids));
  });
}
