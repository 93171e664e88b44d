import { blockRoutes } from '@hanin/contract/blocks';
import { DONE } from '@hanin/contract/route';
import { eq } from 'drizzle-orm';
import { deleteInBatches } from '../../platform/database/batches';
import { readInBatches } from '../../platform/database/read-in-batches';
import { done, handle, type Module } from '../../platform/module';
import { blocks } from '../members/tables';
import { block, listBlocked, unblock } from './blocking';

export const blocksModule: Module = {
  name: 'blocks',
  routes: [
    handle(blockRoutes.list, ({ ctx, viewer, query }) => listBlocked(ctx, viewer.id, query)),
    handle(blockRoutes.block, async ({ ctx, viewer, body }) => {
      await block(ctx, viewer.id, body.userId);
      for (const module of ctx.modules) await module.blocked?.(ctx, viewer.id, body.userId);
      return DONE;
    }),
    handle(blockRoutes.unblock, ({ ctx, viewer, params }) => unblock(ctx, viewer.id, params.userId).then(done)),
  ],
  // Blocks against the member stay, so that their old messages do not return to those who blocked them.
  async erase(ctx, userId) {
    await deleteInBatches(ctx, blocks, eq(blocks.blockerId, userId));
  },
  exportData: async (ctx, userId) => ({
    blocks: readInBatches(ctx, {
      select: { userId: blocks.blockedId, createdAt: blocks.createdAt },
      from: blocks,
      where: eq(blocks.blockerId, userId),
      orderBy: [blocks.createdAt, blocks.blockedId],
    }),
  }),
};
