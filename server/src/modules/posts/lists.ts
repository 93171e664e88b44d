import type { postRoutes, QuickPost } from '@hanin/contract/posts';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, getTableColumns, gt, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { jsonObject } from '../../platform/database/json-object';
import { prepared } from '../../platform/database/prepared';
import { pagedList } from '../../platform/lists';
import { descending } from '../../platform/paging';
import { orRefuse } from '../../platform/refusal';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { quickPosts } from './tables';

type Post = z.input<typeof QuickPost>;

const { placeholder } = sql;
const { authorId: _authorId, searchText, searchPairs, ...ownColumns } = getTableColumns(quickPosts);
const columns = { ...ownColumns, author: jsonObject(memberCard(quickPosts.regionId)) };
const isLive = gt(quickPosts.expiresAt, placeholder('now'));

const isVisible = visibleTo(VIEWER, quickPosts.authorId, { hidden: quickPosts.hidden });
export const isListed = and(isLive, isVisible);

const feed = pagedList((db, filters: { region: boolean; author: boolean }) => ({
  select: db.select(columns).from(quickPosts).innerJoin(users, eq(users.id, quickPosts.authorId)),
  scope: [
    filters.region && eq(quickPosts.regionId, placeholder('regionId')),
    filters.author && eq(quickPosts.authorId, placeholder('authorId')),
  ],
  filters: [isListed],
  order: descending(quickPosts, 'rankAt'),
}));

/** Lists the viewer's current region, unless the query names a region or an author. */
export function listQuickPosts(
  ctx: Context,
  viewer: Viewer,
  query: ParsedInput<typeof postRoutes.list>['query'],
): Promise<Page<Post>> {
  const { authorId, regionId = authorId ? undefined : viewer.currentRegionId } = query;
  const values = { viewerId: viewer.id, regionId: regionId && regionOf(regionId).id, authorId, now: ctx.clock.now() };
  return feed(ctx, query, values, { region: !!regionId, author: !!authorId });
}

const postQuery = prepared((db) =>
  db
    .select(columns)
    .from(quickPosts)
    .innerJoin(users, eq(users.id, quickPosts.authorId))
    .where(and(eq(quickPosts.id, placeholder('id')), isLive, or(eq(quickPosts.authorId, VIEWER), isVisible))),
);

export async function readQuickPost(ctx: Context, viewerId: string, id: string): Promise<Post> {
  const [post] = await postQuery(ctx).execute({ viewerId, id, now: ctx.clock.now() });
  return orRefuse(post);
}
