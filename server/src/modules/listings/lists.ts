import type { Listing, listingRoutes } from '@hanin/contract/listings';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, getTableColumns, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { matchesSearch, searchValues } from '../../platform/database/search';
import { keyset, toPage } from '../../platform/paging';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { listings } from './tables';

type Shown = z.input<typeof Listing>;

const { placeholder } = sql;
const { authorId: _authorId, searchText: _text, searchPairs: _pairs, ...listingColumns } = getTableColumns(listings);
const columns = { ...listingColumns, author: memberCard(listings.regionId) };
const newestFirst = keyset('desc', listings.createdAt, listings.id);

export { listingColumns };

const boardQuery = prepared((db, filters: Record<'region' | 'author' | 'board' | 'state' | 'search', boolean>) =>
  db
    .select(columns)
    .from(listings)
    .innerJoin(users, eq(users.id, listings.authorId))
    .where(
      and(
        filters.region ? eq(listings.regionId, placeholder('regionId')) : undefined,
        filters.author ? eq(listings.authorId, placeholder('authorId')) : undefined,
        filters.board ? eq(listings.board, placeholder('board')) : undefined,
        filters.state ? eq(listings.state, placeholder('state')) : undefined,
        filters.search ? matchesSearch(listings) : undefined,
        newestFirst.after,
        visibleTo(VIEWER, listings.hidden),
      ),
    )
    .orderBy(...newestFirst.orderBy)
    .limit(placeholder('limit')),
);

/** With neither a region nor an author, it is the viewer's current region. */
export async function listListings(
  ctx: Context,
  viewer: Viewer,
  query: ParsedInput<typeof listingRoutes.list>['query'],
): Promise<Page<Shown>> {
  const { authorId, board, state, q, regionId = authorId ? undefined : viewer.currentRegionId } = query;
  const filters = { region: !!regionId, author: !!authorId, board: !!board, state: !!state, search: !!q };
  const rows = await boardQuery(ctx, filters).execute({
    viewerId: viewer.id,
    regionId: regionId && regionOf(regionId).id,
    authorId,
    board,
    state,
    ...(q && searchValues(q)),
    ...newestFirst.values(query),
  });
  return toPage(rows, query.limit, (row) => row.createdAt);
}

const listingQuery = prepared((db) =>
  db
    .select(columns)
    .from(listings)
    .innerJoin(users, eq(users.id, listings.authorId))
    .where(
      and(eq(listings.id, placeholder('id')), or(eq(listings.authorId, VIEWER), visibleTo(VIEWER, listings.hidden))),
    ),
);

export async function findListing(ctx: Context, viewerId: string, id: string): Promise<Shown | undefined> {
  return (await listingQuery(ctx).execute({ viewerId, id }))[0];
}
