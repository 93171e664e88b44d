import { postRoutes } from '@hanin/contract/posts';
import { DONE } from '@hanin/contract/route';
import { and, eq, gt, getTableColumns } from 'drizzle-orm';
import { removeItemsInBatches, type ContentKind } from '../../platform/content';
import { byAuthorIn, cardsFrom, searchIn, type ContentSource } from '../../platform/content-lists';
import { readInBatches } from '../../platform/database/read-in-batches';
import { fillSearchColumns } from '../../platform/database/search-backfill';
import { handle, type Module } from '../../platform/module';
import type { RateRule } from '../../platform/rate-limit';
import { retractNotificationsAbout } from '../notifications/notify';
import { isListed, listQuickPosts, readQuickPost } from './lists';
import { refreshPostScreens, correctQuickPost, createQuickPost, deleteQuickPost, removeExpiredPosts } from './posting';
import { quickPosts, urgentUses } from './tables';
import { forgetOldUrgentUses } from './urgent';

/** Correcting an urgent post rewrites the alert of everyone in its region. */
const CORRECTION_RATE: RateRule = { name: 'post-correction', points: 10, seconds: 3600 };

const source: ContentSource<typeof quickPosts> = {
  type: 'post',
  table: quickPosts,
  title: quickPosts.text,
  isVisible: isListed,
};

const postContent: ContentKind = {
  type: 'post',
  cards: cardsFrom(source),
  search: searchIn(source),
  byAuthor: byAuthorIn(source),
  eraseByAuthor: (ctx, userId) => removeItemsInBatches(ctx, 'post', quickPosts, eq(quickPosts.authorId, userId)),
  moderation: {
    async snapshot(ctx, _reporter, id) {
      const [post] = await ctx.db
        .select()
        .from(quickPosts)
        .where(and(eq(quickPosts.id, id), gt(quickPosts.expiresAt, ctx.clock.now())));
      return post
        ? { authorId: post.authorId, text: post.text, photoUrls: post.photoUrl ? [post.photoUrl] : [] }
        : null;
    },
    async setHidden(ctx, id, hidden) {
      const [post] = await ctx.db.update(quickPosts).set({ hidden }).where(eq(quickPosts.id, id)).returning();
      if (!post) return;
      if (hidden) await retractNotificationsAbout(ctx, 'post', [id]);
      refreshPostScreens(ctx, post.authorId);
    },
  },
};

export const postsModule: Module = {
  name: 'posts',
  routes: [
    handle(postRoutes.list, ({ ctx, viewer, query }) => listQuickPosts(ctx, viewer, query)),
    handle(postRoutes.detail, ({ ctx, viewer, params }) => readQuickPost(ctx, viewer.id, params.id)),
    handle(postRoutes.create, async ({ ctx, viewer, body }) =>
      readQuickPost(ctx, viewer.id, await createQuickPost(ctx, viewer, body)),
    ),
    handle(
      postRoutes.update,
      async ({ ctx, viewer, params, body }) => {
        await correctQuickPost(ctx, viewer.id, params.id, body);
        return readQuickPost(ctx, viewer.id, params.id);
      },
      { rate: CORRECTION_RATE },
    ),
    handle(postRoutes.remove, async ({ ctx, viewer, params }) => {
      await deleteQuickPost(ctx, viewer.id, params.id);
      return DONE;
    }),
  ],
  start: (ctx) => fillSearchColumns(ctx, quickPosts, [quickPosts.text]),
  sweeps: [removeExpiredPosts, forgetOldUrgentUses],
  content: [postContent],
  async erase(ctx, userId) {
    await ctx.db.delete(urgentUses).where(eq(urgentUses.userId, userId));
  },
  async exportData(ctx, userId) {
    const { rankAt, searchText, searchPairs, ...columns } = getTableColumns(quickPosts);
    return {
      quickPosts: readInBatches(ctx, {
        select: columns,
        from: quickPosts,
        where: eq(quickPosts.authorId, userId),
        orderBy: [quickPosts.createdAt, quickPosts.id],
      }),
    };
  },
};
