import { postRoutes } from '@hanin/contract/posts';
import { DONE } from '@hanin/contract/route';
import { and, eq, gt } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import { handle, type Module } from '../../platform/module';
import { listQuickPosts, readQuickPost } from './lists';
import { announcePostChange, createQuickPost, deleteQuickPost, removeExpiredPosts, removePosts } from './posting';
import { quickPosts, urgentUses } from './tables';
import { forgetOldUrgentUses, retractAlert } from './urgent';

const postContent: ContentKind = {
  type: 'post',
  async snapshot(ctx, _reporter, id) {
    const [post] = await ctx.db
      .select()
      .from(quickPosts)
      .where(and(eq(quickPosts.id, id), gt(quickPosts.expiresAt, ctx.clock.now())));
    return post ? { authorId: post.authorId, text: post.text, photoUrls: post.photoUrl ? [post.photoUrl] : [] } : null;
  },
  async setHidden(ctx, id, hidden) {
    const [post] = await ctx.db.update(quickPosts).set({ hidden }).where(eq(quickPosts.id, id)).returning();
    if (!post) return;
    if (hidden) await retractAlert(ctx, id);
    announcePostChange(ctx, post.authorId);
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
    handle(postRoutes.remove, async ({ ctx, viewer, params }) => {
      await deleteQuickPost(ctx, viewer.id, params.id);
      return DONE;
    }),
  ],
  sweeps: [removeExpiredPosts, forgetOldUrgentUses],
  content: [postContent],
  async erase(ctx, userId) {
    await removePosts(ctx, eq(quickPosts.authorId, userId));
    await ctx.db.delete(urgentUses).where(eq(urgentUses.userId, userId));
  },
  async exportData(ctx, userId) {
    const rows = await ctx.db.select().from(quickPosts).where(eq(quickPosts.authorId, userId));
    return { quickPosts: rows.map(({ rankAt, ...post }) => post) };
  },
};
