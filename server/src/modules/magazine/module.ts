import { articleRoutes } from '@hanin/contract/magazine';
import { DONE } from '@hanin/contract/route';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { removeItemsInBatches } from '../../platform/content';
import { cardsFrom, searchIn, type ContentSource } from '../../platform/content-lists';
import { readInBatches } from '../../platform/database/read-in-batches';
import { fillSearchColumns } from '../../platform/database/search-backfill';
import { handle, type Module } from '../../platform/module';
import { articleSearchFields, createArticle, deleteArticle, updateArticle } from './editing';
import { isVisible, listArticles, readArticle } from './lists';
import { articles } from './tables';

const { searchText, searchPairs, ...writtenColumns } = getTableColumns(articles);
const isPublished = sql`${articles.state} = 'published'`;

const source: ContentSource<typeof articles> = {
  type: 'article',
  table: articles,
  title: articles.title,
  isVisible: and(isPublished, isVisible),
};

export const magazineModule: Module = {
  name: 'magazine',
  routes: [
    handle(articleRoutes.list, ({ ctx, viewer, query }) => listArticles(ctx, viewer, query)),
    handle(articleRoutes.detail, ({ ctx, viewer, params }) => readArticle(ctx, viewer, params.id)),
    handle(articleRoutes.create, async ({ ctx, viewer, body }) =>
      readArticle(ctx, viewer, await createArticle(ctx, viewer.id, body)),
    ),
    handle(articleRoutes.update, async ({ ctx, viewer, params, body }) => {
      await updateArticle(ctx, viewer, params.id, body);
      return readArticle(ctx, viewer, params.id);
    }),
    handle(articleRoutes.remove, async ({ ctx, viewer, params }) => {
      await deleteArticle(ctx, viewer, params.id);
      return DONE;
    }),
  ],
  start: (ctx) => fillSearchColumns(ctx, articles, [articles.title, articles.bodyMarkdown], articleSearchFields),
  content: [
    {
      type: 'article',
      cards: cardsFrom(source),
      search: searchIn(source, isPublished),
      // Published articles stay for their region, unless the editor asks for their writing to be erased.
      eraseByAuthor: (ctx, userId, { eraseText }) =>
        removeItemsInBatches(
          ctx,
          'article',
          articles,
          and(eq(articles.authorId, userId), eraseText ? undefined : eq(articles.state, 'draft')),
        ),
    },
  ],
  exportData: async (ctx, userId) => ({
    articles: readInBatches(ctx, {
      select: writtenColumns,
      from: articles,
      where: eq(articles.authorId, userId),
      orderBy: [articles.id],
      size: 10,
    }),
  }),
};
