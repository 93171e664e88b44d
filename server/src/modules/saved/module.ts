import { hasAbility } from '@hanin/contract/content';
import { savedRoutes } from '@hanin/contract/saved';
import { and, eq, inArray } from 'drizzle-orm';
import { deleteInBatches } from '../../platform/database/batches';
import { readInBatches } from '../../platform/database/read-in-batches';
import { done, handle, type Module } from '../../platform/module';
import { listSaved, readSaved, saveItem, unsaveItem } from './saving';
import { savedItems } from './tables';

export const savedModule: Module = {
  name: 'saved',
  routes: [
    handle(savedRoutes.list, ({ ctx, viewer, query }) => listSaved(ctx, viewer.id, query)),
    handle(savedRoutes.ids, async ({ ctx, viewer }) => ({
      ids: (await readSaved(ctx, viewer.id)).map(({ id }) => id),
    })),
    handle(savedRoutes.save, ({ ctx, viewer, params }) => saveItem(ctx, viewer.id, params).then(done)),
    handle(savedRoutes.remove, ({ ctx, viewer, params }) => unsaveItem(ctx, viewer.id, params).then(done)),
  ],
  async itemsRemoved(ctx, type, ids) {
    if (hasAbility(type, 'save'))
      await ctx.db.delete(savedItems).where(and(eq(savedItems.type, type), inArray(savedItems.itemId, ids)));
  },
  erase: (ctx, userId) => deleteInBatches(ctx, savedItems, eq(savedItems.userId, userId)),
  exportData: async (ctx, userId) => ({
    savedItems: readInBatches(ctx, {
      select: { type: savedItems.type, id: savedItems.itemId, savedAt: savedItems.savedAt },
      from: savedItems,
      where: eq(savedItems.userId, userId),
      orderBy: [savedItems.type, savedItems.itemId],
    }),
  }),
};
