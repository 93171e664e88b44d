import { mediaRoutes, PHOTO_PATH } from '@hanin/contract/media';
import { DAY } from '@hanin/contract/time';
import { and, eq, exists, inArray, isNull, lte, not, notInArray, notLike, or, sql } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { pause } from '../../platform/database/batches';
import { prepared } from '../../platform/database/prepared';
import { singleRow } from '../../platform/database/rows';
import { filesOf } from '../../platform/files/store';
import { takingTurns } from '../../platform/turns';
import { writeAs } from '../auth/viewers';
import { isGone, LEFT_OUT } from '../members/visibility';
import { encodePhoto } from './encoding';
import { TAKEN_DOWN } from './photos';
import { isSigned } from './signing';
import { photos, photoUses } from './tables';

/** Long enough for a saved draft to be finished. */
const DRAFT_LIFETIME = 7 * DAY;
const DISCARDS_PER_SWEEP = 200;
const PRIVATE_USES = ['message', 'evidence'];

const inTurn = takingTurns(1);

export const urlOf = (id: string): string => `/media/${id}.jpg`;

async function removePhoto(ctx: Context, id: string): Promise<void> {
  await Promise.all([filesOf(ctx).remove(`${id}.jpg`), filesOf(ctx).remove(`${id}.small.jpg`)]);
  await ctx.db.delete(photos).where(eq(photos.id, id));
}

/** The row comes first, so that the sweep finds the files of an upload that was cut short. */
export async function storePhoto(ctx: Context, owner: Viewer, bytes: Buffer): Promise<string> {
  // One at a time for each member, so that no one's uploads fill the threads that all members share.
  const { full, small } = await inTurn(owner.id, () => encodePhoto(bytes));
  const draft = { ownerId: owner.id, discardAt: later(ctx.clock.now(), DRAFT_LIFETIME) };
  const { id } = singleRow(
    await writeAs(ctx, owner, mediaRoutes.upload.access, () => ctx.db.insert(photos).values(draft).returning()),
  );
  try {
    await filesOf(ctx).put(`${id}.jpg`, full);
    await filesOf(ctx).put(`${id}.small.jpg`, small);
  } catch (error) {
    await removePhoto(ctx, id).catch(() => undefined);
    throw error;
  }
  return urlOf(id);
}

const isPublicUse = and(notInArray(photoUses.kind, PRIVATE_USES), notLike(photoUses.kind, `${TAKEN_DOWN}%`));

const servableQuery = prepared((db, signed: boolean) => {
  const uses = db
    .select()
    .from(photoUses)
    .where(and(eq(photoUses.photoId, sql.placeholder('id')), signed ? undefined : isPublicUse));
  const inArticle = db
    .select()
    .from(photoUses)
    .where(and(eq(photoUses.photoId, sql.placeholder('id')), eq(photoUses.kind, 'article')));
  const staysInMagazine = and(exists(inArticle), not(isGone(photos.ownerId, LEFT_OUT.anonymous)));
  return db
    .select({ id: photos.id })
    .from(photos)
    .where(
      and(
        eq(photos.id, sql.placeholder('id')),
        or(eq(photos.isDraft, true), exists(uses)),
        signed ? undefined : or(not(isGone(photos.ownerId)), staysInMagazine),
      ),
    );
});

export async function readPhoto(ctx: Context, name: string, query: Record<string, unknown>): Promise<Buffer | null> {
  const [, id, size = ''] = PHOTO_PATH.exec(`/media/${name}`) ?? [];
  if (!id) return null;
  const [photo] = await servableQuery(ctx, isSigned(ctx, id, query)).execute({ id });
  return photo ? filesOf(ctx).get(`${id}${size}.jpg`) : null;
}

/**
 * Deletes photos that are due. Files are deleted outside any transaction, because the store may be slow. Each row is
 * deleted after its files, so that a crash leaves no file without a row.
 */
export async function discardDuePhotos(ctx: Context): Promise<void> {
  const isDue = lte(photos.discardAt, ctx.clock.now());
  const batch = ctx.db
    .select({ id: photos.id })
    .from(photos)
    .where(isDue)
    .limit(DISCARDS_PER_SWEEP)
    .for('no key update', { skipLocked: true });
  const due = await ctx.db
    .update(photos)
    .set({ isDiscarded: true })
    .where(inArray(photos.id, batch))
    .returning({ id: photos.id });
  for (const { id } of due) {
    await pause(ctx);
    await removePhoto(ctx, id);
  }
}

/** The store's keys of the photos that something uses, without their thumbnails. */
export async function keptPhotoFiles(ctx: Context): Promise<string[]> {
  const kept = await ctx.db.select({ id: photos.id }).from(photos).where(isNull(photos.discardAt));
  return kept.map(({ id }) => `${id}.jpg`);
}
