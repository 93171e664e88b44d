import { PHOTO_PATH } from '@hanin/contract/media';
import { DAY } from '@hanin/contract/time';
import { and, eq, exists, isNull, lte, ne, notInArray, notLike, or, sql } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { only } from '../../platform/database/rows';
import { filesOf } from '../../platform/files/store';
import { users } from '../members/tables';
import { encodePhoto } from './encoding';
import { TAKEN_DOWN } from './photos';
import { isSigned } from './signing';
import { photos, photoUses } from './tables';
import { inTurn } from './turns';

/** Long enough for a saved draft to be finished. */
const DRAFT_LIFETIME = 7 * DAY;
const PRIVATE_USES = ['message', 'evidence'];

export const urlOf = (id: string): string => `/media/${id}.jpg`;

async function removePhoto(ctx: Context, id: string): Promise<void> {
  await Promise.all([filesOf(ctx).remove(`${id}.jpg`), filesOf(ctx).remove(`${id}.small.jpg`)]);
  await ctx.db.delete(photos).where(eq(photos.id, id));
}

/** The row comes first, so that the sweep finds the files of an upload that was cut short. */
export async function storePhoto(ctx: Context, ownerId: string, bytes: Buffer): Promise<string> {
  // One at a time for each member, so that no one's uploads fill the threads that all members share.
  const { full, small } = await inTurn(ownerId, () => encodePhoto(bytes));
  const { id } = only(
    await ctx.db
      .insert(photos)
      .values({ ownerId, discardAt: later(ctx.clock.now(), DRAFT_LIFETIME) })
      .returning(),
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
  return db
    .select({ id: photos.id })
    .from(photos)
    .innerJoin(users, eq(users.id, photos.ownerId))
    .where(
      and(
        eq(photos.id, sql.placeholder('id')),
        or(eq(photos.isDraft, true), exists(uses)),
        signed ? undefined : ne(users.accountState, 'banned'),
      ),
    );
});

export async function readPhoto(ctx: Context, name: string, query: Record<string, unknown>): Promise<Buffer | null> {
  const [, id, size = ''] = PHOTO_PATH.exec(`/media/${name}`) ?? [];
  if (!id) return null;
  const [photo] = await servableQuery(ctx, isSigned(ctx, id, query)).execute({ id });
  return photo ? filesOf(ctx).get(`${id}${size}.jpg`) : null;
}

export function discardDuePhotos(ctx: Context): Promise<void> {
  return ctx.transaction(async () => {
    const due = await ctx.db
      .select({ id: photos.id })
      .from(photos)
      .where(lte(photos.discardAt, ctx.clock.now()))
      .limit(200)
      .for('update', { skipLocked: true });
    for (const { id } of due) await removePhoto(ctx, id);
  });
}

/** The store's keys of the photos that something uses, without their thumbnails. */
export async function keptPhotoFiles(ctx: Context): Promise<string[]> {
  const kept = await ctx.db.select({ id: photos.id }).from(photos).where(isNull(photos.discardAt));
  return kept.map(({ id }) => `${id}.jpg`);
}
