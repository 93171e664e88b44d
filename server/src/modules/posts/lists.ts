import type { postRoutes, QuickPost } from '@hanin/contract/posts';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, getTableColumns, gt, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { keyset, toPage } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { quickPosts } from './tables';

type Post = z.input<typeof QuickPost>;

const { placeholder } = sql;
const { authorId: _authorId, ...ownColumns } = getTableColumns(quickPosts);
const columns = { ...ownColumns, author: memberCard(quickPosts.regionId) };
const pinnedThenNewest = keyset('desc', quickPosts.rankAt, quickPosts.id);
const isLive = gt(quickPosts.expiresAt, placeholder('now'));

const feedQuery = prepared((db, filters: { region: boolean; author: boolean }) =>
  db
    .select(columns)
    .from(quickPosts)
    .innerJoin(users, eq(users.id, quickPosts.authorId))
    .where(
      and(
        filters.region ? eq(quickPosts.regionId, placeholder('regionId')) : undefined,
        filters.author ? eq(quickPosts.authorId, placeholder('authorId')) : undefined,
        isLive,
        pinnedThenNewest.after,
        visibleTo(VIEWER, quickPosts.hidden),
      ),
    )
    .orderBy(...pinnedThenNewest.orderBy)
    .limit(placeholder('limit')),
);

/** With neither a region nor an author, it is the viewer's current region. */
export async function listQuickPosts(
  ctx: Context,
  viewer: Viewer,
  query: ParsedInput<typeof postRoutes.list>['query'],
): Promise<Page<Post>> {
  const { authorId, regionId = authorId ? undefined : viewer.currentRegionId } = query;
  const rows = await feedQuery(ctx, { region: !!regionId, author: !!authorId }).execute({
    viewerId: viewer.id,
    regionId: regionId && regionOf(regionId).id,
    authorId,
    now: ctx.clock.now(),
    ...pinnedThenNewest.values(query),
  });
  return toPage(rows, query.limit, (row) => row.rankAt);
}

const postQuery = prepared((db) =>
  db
    .select(columns)
    .from(quickPosts)
    .innerJoin(users, eq(users.id, quickPosts.authorId))
    .where(
      and(
        eq(quickPosts.id, placeholder('id')),
        isLive,
        or(eq(quickPosts.authorId, VIEWER), visibleTo(VIEWER, quickPosts.hidden)),
      ),
    ),
);

export async function readQuickPost(ctx: Context, viewerId: string, id: string): Promise<Post> {
  const [post] = await postQuery(ctx).execute({ viewerId, id, now: ctx.clock.now() });
  return found(post);
}
