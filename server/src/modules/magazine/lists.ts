import { commonErrors } from '@hanin/contract/errors';
import type { Article, ArticleCard, articleRoutes, ArticleState } from '@hanin/contract/magazine';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { jsonObject } from '../../platform/database/json-object';
import { prepared } from '../../platform/database/prepared';
import { pagedList } from '../../platform/lists';
import { descending, mapPage } from '../../platform/paging';
import { orRefuse, Refusal } from '../../platform/refusal';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { articles } from './tables';

const { placeholder } = sql;
const { authorId: _authorId, bodyMarkdown, searchText, searchPairs, ...ownColumns } = getTableColumns(articles);
const cardColumns = { ...ownColumns, author: jsonObject(memberCard(articles.regionId)) };
const { publishedAt, updatedAt } = articles;
const listColumns = { id: articles.id, publishedAt, updatedAt, card: jsonObject(cardColumns) };
export const isVisible = visibleTo(VIEWER, articles.authorId, { afterDeletion: 'anonymous' });

const articleList = pagedList((db, { state, byRegion }: { state: ArticleState; byRegion: boolean }) => ({
  select: db.select(listColumns).from(articles).innerJoin(users, eq(users.id, articles.authorId)),
  scope: [byRegion && eq(articles.regionId, placeholder('regionId')), eq(articles.state, state)],
  filters: [isVisible],
  order: descending(articles, state === 'published' ? 'publishedAt' : 'updatedAt'),
}));

/**
 * If the query names no region, published articles come from the viewer's current region, and drafts from all regions.
 */
export async function listArticles(
  ctx: Context,
  viewer: Viewer,
  query: ParsedInput<typeof articleRoutes.list>['query'],
): Promise<Page<z.input<typeof ArticleCard>>> {
  const { state = 'published', regionId = state === 'draft' ? undefined : viewer.currentRegionId } = query;
  if (state === 'draft' && viewer.role !== 'editor') throw new Refusal(commonErrors.forbidden);
  const values = { viewerId: viewer.id, regionId: regionId && regionOf(regionId).id };
  return mapPage(await articleList(ctx, query, values, { state, byRegion: !!regionId }), ({ card }) => card);
}

const articleQuery = prepared((db) =>
  db
    .select({ ...cardColumns, bodyMarkdown })
    .from(articles)
    .innerJoin(users, eq(users.id, articles.authorId))
    .where(and(eq(articles.id, placeholder('id')), isVisible)),
);

export async function readArticle(ctx: Context, viewer: Viewer, id: string): Promise<z.input<typeof Article>> {
  const [article] = await articleQuery(ctx).execute({ viewerId: viewer.id, id });
  return orRefuse(article?.state === 'published' || viewer.role === 'editor' ? article : undefined);
}
