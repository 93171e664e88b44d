import { blockErrors, blockEvents, type BlockedMember } from '@hanin/contract/blocks';
import type { Page } from '@hanin/contract/route';
import { and, eq, ne, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { keyset, toPage } from '../../platform/paging';
import { found, Refusal } from '../../platform/refusal';
import { memberCard } from '../members/cards';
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
    .values({ blockerId, blockedId: found(member).id, createdAt: ctx.clock.now() })
    .onConflictDoNothing();
  ctx.live.send([blockerId], blockEvents.changed, { userId, blocked: true });
}

export async function unblock(ctx: Context, blockerId: string, userId: string): Promise<void> {
  await ctx.db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, userId)));
  ctx.live.send([blockerId], blockEvents.changed, { userId, blocked: false });
}

const order = keyset('desc', blocks.createdAt, blocks.blockedId);

const blockedQuery = prepared((db) =>
  db
    .select({ ...memberCard(users.currentRegionId), blockedAt: blocks.createdAt })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, VIEWER), order.after))
    .orderBy(...order.orderBy)
    .limit(sql.placeholder('limit')),
);

export async function listBlocked(
  ctx: Context,
  viewerId: string,
  query: { cursor?: string; limit: number },
): Promise<Page<z.input<typeof BlockedMember>>> {
  const rows = await blockedQuery(ctx).execute({ viewerId, ...order.values(query) });
  return toPage(rows, query.limit, (row) => row.blockedAt);
}
