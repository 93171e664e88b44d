import { randomUUID } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import type { ListingChanges, NewListing } from '@hanin/contract/listings';
import { eq } from 'drizzle-orm';
import { removeItems } from '../../platform/content';
import type { Context } from '../../platform/context';
import { insertOnce } from '../../platform/database/insert-once';
import { searchFields } from '../../platform/database/search';
import { orRefuse, Refusal } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { attachPhotos } from '../media/photos';
import { regionOf } from '../regions/catalogue';
import { findListing } from './lists';
import { listings, type ListingRow } from './tables';
import { termsFor } from './terms';

export function refreshListingScreens(ctx: Context, authorId: string): void {
  ctx.live.refresh([authorId], ['listings', 'home']);
}

/** The columns that follow from what the author wrote. */
function contentOf(
  input: NewListing,
): Omit<ListingRow, 'id' | 'version' | 'authorId' | 'state' | 'hidden' | 'createdAt'> {
  const { board, regionId, title, body } = input;
  const terms = termsFor(board, regionOf(regionId), input);
  const photoUrls = [...new Set(input.photoUrls)];
  return { board, regionId, title, body, photoUrls, ...terms, ...searchFields(title, body, terms.payText ?? '') };
}

/** Returns the listing's id. */
export function createListing(ctx: Context, authorId: string, input: NewListing): Promise<string> {
  const { id = randomUUID(), photoUrls } = input;
  const row = { id, authorId, createdAt: ctx.clock.now(), ...contentOf(input) };
  return ctx.transaction(async () => {
    if (!(await insertOnce(ctx, listings, row))) return id;
    if (photoUrls.length > 0) await attachPhotos(ctx, authorId, { kind: 'listing', id }, photoUrls);
    refreshListingScreens(ctx, authorId);
    return id;
  });
}

function changeOwn(
  ctx: Context,
  viewerId: string,
  id: string,
  work: (listing: ListingRow) => Promise<void>,
): Promise<void> {
  return ctx.transaction(async () => {
    const { author } = orRefuse(await findListing(ctx, viewerId, id));
    if (author.id !== viewerId) throw new Refusal(commonErrors.forbidden);
    const [listing] = await ctx.db.select().from(listings).where(eq(listings.id, id)).for('update');
    await work(orRefuse(listing));
    refreshListingScreens(ctx, viewerId);
  });
}

export function updateListing(ctx: Context, viewerId: string, id: string, changes: ListingChanges): Promise<void> {
  return changeOwn(ctx, viewerId, id, async (listing) => {
    await ctx.db
      .update(listings)
      .set({ version: nextVersion(listing, changes), state: changes.state, ...contentOf({ ...listing, ...changes }) })
      .where(eq(listings.id, id));
    if (changes.photoUrls) await attachPhotos(ctx, viewerId, { kind: 'listing', id }, changes.photoUrls);
  });
}

export function deleteListing(ctx: Context, viewerId: string, id: string): Promise<void> {
  return changeOwn(ctx, viewerId, id, () => removeItems(ctx, 'listing', listings, [id]));
}
