import * as z from 'zod';
import { defineErrors } from './errors';
import { PhotoUrl } from './media';
import { MemberCard } from './members';
import { MAX_PRICE_LENGTH } from './prices';
import { RegionId } from './regions';
import { Done, Id, IdParams, pageOf, paging, readVersion, retryId, route } from './route';
import { text } from './text';
import { Instant } from './time';

export const BOARDS = ['jobs', 'secondhand', 'realEstate'] as const;
export type Board = (typeof BOARDS)[number];
export const DEAL_TYPES = ['rent', 'sale'] as const;
/** A `closed` listing has been sold, or its job has been filled. */
export const LISTING_STATES = ['active', 'closed'] as const;

export const LISTING_LIMITS = {
  title: { min: 2, max: 60 },
  body: { min: 1, max: 3000, multiline: true },
  payText: { max: 60 },
  search: { max: 60 },
  photos: 10,
} as const;

/** The fields that only some boards have. The server drops those that do not belong to the listing's board. */
const Terms = z.object({
  payText: text(LISTING_LIMITS.payText).nullish(),
  /** A number, or the text that was typed; see `readPrice`. */
  price: z.union([z.number(), z.string().max(MAX_PRICE_LENGTH)]).nullish(),
  /** An ISO 4217 code. The default is the region's currency. */
  currency: z.string().length(3).toUpperCase().nullish(),
  dealType: z.enum(DEAL_TYPES).nullish(),
});
export type Terms = z.output<typeof Terms>;

const ListingFields = Terms.extend({
  regionId: RegionId,
  title: text(LISTING_LIMITS.title),
  body: text(LISTING_LIMITS.body),
  photoUrls: z.array(PhotoUrl).max(LISTING_LIMITS.photos),
});

export const NewListing = ListingFields.extend({
  ...retryId,
  board: z.enum(BOARDS),
  photoUrls: ListingFields.shape.photoUrls.default([]),
});
export type NewListing = z.output<typeof NewListing>;

export const ListingChanges = ListingFields.extend({ state: z.enum(LISTING_STATES), ...readVersion }).partial();
export type ListingChanges = z.output<typeof ListingChanges>;

export const Listing = z.object({
  id: z.string(),
  version: z.number(),
  board: z.enum(BOARDS),
  regionId: z.string(),
  title: z.string(),
  body: z.string(),
  photoUrls: z.array(z.string()),
  price: z.number().nullable(),
  currency: z.string().nullable(),
  payText: z.string().nullable(),
  dealType: z.enum(DEAL_TYPES).nullable(),
  state: z.enum(LISTING_STATES),
  /** Only its author ever gets a hidden listing. */
  hidden: z.boolean(),
  createdAt: Instant,
  author: MemberCard,
  /** The author's settings let you message them. */
  acceptsChat: z.boolean(),
});
export type Listing = z.output<typeof Listing>;

export const listingErrors = defineErrors({
  price_required: { status: 422, ko: '가격을 적어 주세요.', en: 'Please give a price.' },
  price_unreadable: { status: 422, ko: '{reason}', en: '{reason}' },
  currency_mismatch: { status: 422, ko: '{reason}', en: '{reason}' },
  unknown_currency: { status: 422, ko: '알 수 없는 통화예요.', en: 'That is not a currency we know.' },
  deal_type_required: { status: 422, ko: '임대인지 매매인지 골라 주세요.', en: 'Choose rent or sale.' },
});

const PUBLIC_TEXT = ['title', 'body', 'payText'];

export const listingRoutes = {
  list: route({
    method: 'GET',
    path: '/listings',
    access: 'read',
    summary: "A region's listings, or one member's, newest first",
    query: z.object({
      regionId: RegionId.optional(),
      authorId: Id.optional(),
      board: z.enum(BOARDS).optional(),
      state: z.enum(LISTING_STATES).optional(),
      q: text(LISTING_LIMITS.search).optional(),
      ...paging,
    }),
    response: pageOf(Listing),
  }),
  detail: route({
    method: 'GET',
    path: '/listings/:id',
    access: 'read',
    summary: 'One listing',
    params: IdParams,
    response: Listing,
  }),
  create: route({
    method: 'POST',
    path: '/listings',
    access: 'write',
    summary: 'Post a listing on a board',
    body: NewListing,
    publicText: PUBLIC_TEXT,
    response: Listing,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/listings/:id',
    access: 'write',
    summary: 'Edit your listing, mark it sold or filled, or reopen it',
    params: IdParams,
    body: ListingChanges,
    publicText: PUBLIC_TEXT,
    response: Listing,
  }),
  remove: route({
    method: 'DELETE',
    path: '/listings/:id',
    access: 'read',
    summary: 'Delete your listing',
    params: IdParams,
    response: Done,
  }),
};
