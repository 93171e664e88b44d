import { listingRoutes, type Listing } from '@hanin/contract/listings';
import type { Resource } from '@hanin/contract/resources';
import { keyOf } from '@/lib/queries';
import { queryClient, refreshResources } from '@/services/query-client';

/** Where listings show besides the boards. */
export const LISTING_RESOURCES: Resource[] = ['home', 'users'];

/** Lets the listing's page open at once, and offline. */
export function rememberListing(listing: Listing): void {
  queryClient.setQueryData(keyOf(listingRoutes.detail, { params: { id: listing.id } }), listing);
}

/** Shows a listing that was just saved wherever it belongs. */
export function showSavedListing(listing: Listing): void {
  rememberListing(listing);
  void refreshResources(['listings', ...LISTING_RESOURCES]);
}
