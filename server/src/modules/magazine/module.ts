import { articleRoutes } from '@hanin/contract/magazine';
import { DONE } from '@hanin/contract/route';
import { and, eq, getTableColumns } from 'drizzle-orm';
import { removeItemsInBatches } from '../../platform/content';
import { readInBatches } from '../../platform/database/read-in-batches';
import { handle, type Module } from '../../platform/module';
import { createArticle, deleteArticle, updateArticle } from './editing';
import { listArticles, readArticle } from './lists';
import { articles } from './tables';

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
  content: [
    {
      type: 'article',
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
      select: getTableColumns(articles),
      from: articles,
      where: eq(articles.authorId, userId),
      orderBy: [articles.id],
      size: 10,
    }),
  }),
};
