import { listingRoutes } from '@hanin/contract/listings';
import { formatPrice } from '@hanin/contract/prices';
import { DONE } from '@hanin/contract/route';
import { eq } from 'drizzle-orm';
import { removeItemsInBatches, type ContentKind } from '../../platform/content';
import { byAuthorIn, cardsFrom, searchIn, type ContentSource } from '../../platform/content-lists';
import { readInBatches } from '../../platform/database/read-in-batches';
import { searchInPasses } from '../../platform/lists';
import { handle, type Module } from '../../platform/module';
import { orRefuse } from '../../platform/refusal';
import { refreshListingScreens, createListing, deleteListing, updateListing } from './editing';
import { findListing, listingColumns, listingIsVisible, listListings } from './lists';
import { listings } from './tables';

const source: ContentSource<typeof listings> = {
  type: 'listing',
  table: listings,
  title: listings.title,
  isVisible: listingIsVisible,
};

const listingContent: ContentKind = {
  type: 'listing',
  cards: cardsFrom(source),
  search: searchIn(source),
  byAuthor: byAuthorIn(source),
  writtenBy: (userId) => ({ key: listings.id, where: eq(listings.authorId, userId) }),
  eraseByAuthor: (ctx, userId) => removeItemsInBatches(ctx, 'listing', listings, eq(listings.authorId, userId)),
  moderation: {
    async snapshot(ctx, _reporter, id) {
      const [listing] = await ctx.db.select().from(listings).where(eq(listings.id, id));
      if (!listing) return null;
      const { authorId, title, body, photoUrls, price, currency, payText } = listing;
      const amount = price !== null && currency ? formatPrice(price, currency) : payText;
      return { authorId, text: [title, amount, body].filter(Boolean).join('\n'), photoUrls };
    },
    async setHidden(ctx, id, hidden) {
      const [listing] = await ctx.db.update(listings).set({ hidden }).where(eq(listings.id, id)).returning();
      if (listing) refreshListingScreens(ctx, listing.authorId);
    },
  },
};

export const listingsModule: Module = {
  name: 'listings',
  routes: [
    handle(listingRoutes.list, ({ ctx, viewer, query }) =>
      searchInPasses(query.q, (pass) => listListings(ctx, viewer, query, pass)),
    ),
    handle(listingRoutes.detail, async ({ ctx, viewer, params }) =>
      orRefuse(await findListing(ctx, viewer.id, params.id)),
    ),
    handle(listingRoutes.create, async ({ ctx, viewer, body }) =>
      orRefuse(await findListing(ctx, viewer.id, await createListing(ctx, viewer.id, body))),
    ),
    handle(listingRoutes.update, async ({ ctx, viewer, params, body }) => {
      await updateListing(ctx, viewer.id, params.id, body);
      return orRefuse(await findListing(ctx, viewer.id, params.id));
    }),
    handle(listingRoutes.remove, async ({ ctx, viewer, params }) => {
      await deleteListing(ctx, viewer.id, params.id);
      return DONE;
    }),
  ],
  content: [listingContent],
  exportData: async (ctx, userId) => ({
    listings: readInBatches(ctx, {
      select: listingColumns,
      from: listings,
      where: eq(listings.authorId, userId),
      orderBy: [listings.createdAt, listings.id],
    }),
  }),
};
