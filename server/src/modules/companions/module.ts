import { companionRoutes } from '@hanin/contract/companions';
import { and, eq, getTableColumns, lte, sql } from 'drizzle-orm';
import { removeItemsInBatches, type ContentKind } from '../../platform/content';
import { cardsFrom } from '../../platform/content-lists';
import type { Context } from '../../platform/context';
import { readInBatches } from '../../platform/database/read-in-batches';
import { done, handle, type Module } from '../../platform/module';
import { wholePage } from '../../platform/paging';
import { retractNotificationsAbout } from '../notifications/notify';
import { isListed, isOpenToViewer, listCompanions, listOwnCompanions, readCompanion } from './lists';
import { refreshCompanionScreens, createCompanion, deleteCompanion, editCompanion } from './posting';
import { companions } from './tables';

const companionContent: ContentKind = {
  type: 'companion',
  cards: cardsFrom({ type: 'companion', table: companions, title: companions.text, isVisible: isListed }),
  writtenBy: (userId) => ({ key: companions.id, where: eq(companions.authorId, userId) }),
  eraseByAuthor: (ctx, userId) => removeItemsInBatches(ctx, 'companion', companions, eq(companions.authorId, userId)),
  moderation: {
    async snapshot(ctx, reporter, id) {
      const [post] = await ctx.db
        .select()
        .from(companions)
        .where(and(eq(companions.id, id), isOpenToViewer))
        .execute({ viewerId: reporter.id, now: ctx.clock.now() });
      return post ? { authorId: post.authorId, text: `${post.text}\n${post.from} – ${post.to}`, photoUrls: [] } : null;
    },
    async setHidden(ctx, id, hidden) {
      const [post] = await ctx.db.update(companions).set({ hidden }).where(eq(companions.id, id)).returning();
      if (!post) return;
      if (hidden) await retractNotificationsAbout(ctx, 'companion', [id]);
      refreshCompanionScreens(ctx, post.authorId);
    },
  },
};

function removeEndedCompanions(ctx: Context): Promise<void> {
  return removeItemsInBatches(ctx, 'companion', companions, lte(companions.endsAt, ctx.clock.now()));
}

export const companionsModule: Module = {
  name: 'companions',
  routes: [
    handle(companionRoutes.list, ({ ctx, viewer, query }) => listCompanions(ctx, viewer, query)),
    handle(companionRoutes.mine, ({ ctx, viewer }) => listOwnCompanions(ctx, viewer.id).then(wholePage)),
    handle(companionRoutes.detail, ({ ctx, viewer, params }) => readCompanion(ctx, viewer.id, params.id)),
    handle(companionRoutes.create, async ({ ctx, viewer, body }) =>
      readCompanion(ctx, viewer.id, await createCompanion(ctx, viewer.id, body)),
    ),
    handle(companionRoutes.update, async ({ ctx, viewer, params, body }) => {
      await editCompanion(ctx, viewer.id, params.id, body);
      return readCompanion(ctx, viewer.id, params.id);
    }),
    handle(companionRoutes.remove, ({ ctx, viewer, params }) => deleteCompanion(ctx, viewer.id, params.id).then(done)),
  ],
  sweeps: [removeEndedCompanions],
  content: [companionContent],
  // A post stops showing a gender that its author has changed or taken back.
  async profileChanged(ctx, userId, { gender }) {
    if (gender === undefined) return;
    await ctx.db
      .update(companions)
      .set({ gender: null })
      .where(and(eq(companions.authorId, userId), sql`${companions.gender} is distinct from ${gender}`));
    refreshCompanionScreens(ctx, userId);
  },
  exportData: async (ctx, userId) => ({
    companionPosts: readInBatches(ctx, {
      select: getTableColumns(companions),
      from: companions,
      where: eq(companions.authorId, userId),
      orderBy: [companions.createdAt, companions.id],
    }),
  }),
};
