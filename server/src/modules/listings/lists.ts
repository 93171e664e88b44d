import type { Listing, listingRoutes } from '@hanin/contract/listings';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { jsonObject } from '../../platform/database/json-object';
import { prepared } from '../../platform/database/prepared';
import { searchValues } from '../../platform/database/search';
import { pagedList, type SearchPass } from '../../platform/lists';
import { descending, mapPage } from '../../platform/paging';
import { acceptsChatFrom } from '../chat/reachability';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { listings } from './tables';

type Shown = z.input<typeof Listing>;

const { placeholder } = sql;
const { authorId: _authorId, searchText: _text, searchPairs: _pairs, ...listingColumns } = getTableColumns(listings);
const columns = {
  ...listingColumns,
  author: jsonObject(memberCard(listings.regionId)),
  acceptsChat: acceptsChatFrom(VIEWER, listings.authorId),
};

export { listingColumns };
export const listingIsVisible = visibleTo(VIEWER, listings.authorId, { hidden: listings.hidden });

type Filters = Record<'region' | 'author' | 'board' | 'state', boolean> & { pass?: SearchPass };

const board = pagedList((db, filters: Filters) => ({
  select: db
    .select({ id: listings.id, createdAt: listings.createdAt, card: jsonObject(columns) })
    .from(listings)
    .innerJoin(users, eq(users.id, listings.authorId)),
  scope: [
    filters.region && eq(listings.regionId, placeholder('regionId')),
    filters.author && eq(listings.authorId, placeholder('authorId')),
    filters.board && eq(listings.board, placeholder('board')),
  ],
  filters: [filters.state && eq(listings.state, placeholder('state')), listingIsVisible],
  fewPassIn: filters.state && listings,
  order: descending(listings, 'createdAt'),
  search: { table: listings, pass: filters.pass },
}));

/**
 * Lists the viewer's current region, unless the query names a region or an author. `q` is used only if `pass` is given.
 */
export async function listListings(
  ctx: Context,
  viewer: Viewer,
  query: ParsedInput<typeof listingRoutes.list>['query'],
  pass?: SearchPass,
): Promise<Page<Shown>> {
  const { authorId, state, q, regionId = authorId ? undefined : viewer.currentRegionId } = query;
  const values = {
    viewerId: viewer.id,
    regionId: regionId && regionOf(regionId).id,
    authorId,
    board: query.board,
    state,
  };
  const filters = { region: !!regionId, author: !!authorId, board: !!query.board, state: !!state, pass };
  const page = await board(ctx, query, Object.assign(values, pass && searchValues(q, regionId)), filters);
  return mapPage(page, ({ card }) => card);
}

const listingQuery = prepared((db) =>
  db
    .select(columns)
    .from(listings)
    .innerJoin(users, eq(users.id, listings.authorId))
    .where(and(eq(listings.id, placeholder('id')), or(eq(listings.authorId, VIEWER), listingIsVisible))),
);

export async function findListing(ctx: Context, viewerId: string, id: string): Promise<Shown | undefined> {
  return (await listingQuery(ctx).execute({ viewerId, id }))[0];
}
