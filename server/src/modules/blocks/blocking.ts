import { blockErrors, blockEvents, type BlockedMember } from '@hanin/contract/blocks';
import type { Page } from '@hanin/contract/route';
import { and, eq, ne } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { pagedList } from '../../platform/lists';
import { descending, type Paging } from '../../platform/paging';
import { orRefuse, Refusal } from '../../platform/refusal';
import { memberCard, publicRegionId } from '../members/cards';
import { blocks, users } from '../members/tables';
import { VIEWER } from '../members/visibility';

export async function block(ctx: Context, blockerId: string, userId: string): Promise<void> {
  if (blockerId === userId) throw new Refusal(blockErrors.block_self);
  const [member] = await ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, userId), ne(users.accountState, 'deleted')));
  await ctx.db
    .insert(blocks)
    .values({ blockerId, blockedId: orRefuse(member).id, createdAt: ctx.clock.now() })
    .onConflictDoNothing();
  ctx.live.send([blockerId], blockEvents.changed, { userId, blocked: true });
}

export async function unblock(ctx: Context, blockerId: string, userId: string): Promise<void> {
  await ctx.db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, userId)));
  ctx.live.send([blockerId], blockEvents.changed, { userId, blocked: false });
}

const blocked = pagedList((db) => ({
  select: db
    .select({ ...memberCard(publicRegionId), id: blocks.blockedId, blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId)),
  scope: [eq(blocks.blockerId, VIEWER)],
  order: descending({ id: blocks.blockedId, blockedAt: blocks.createdAt }, 'blockedAt'),
}));

export function listBlocked(
  ctx: Context,
  viewerId: string,
  paging: Paging,
): Promise<Page<z.input<typeof BlockedMember>>> {
  return blocked(ctx, paging, { viewerId });
}
