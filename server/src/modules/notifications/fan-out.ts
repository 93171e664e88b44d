import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { and, eq, gt, sql } from 'drizzle-orm';
import { perServer, type Context } from '../../platform/context';
import { reading } from '../../platform/database/reading';
import { FIRST_ID, LIMIT } from '../../platform/paging';
import { users } from '../members/tables';
import { deliver } from './delivery';
import { regionNotices, type StoredNotice } from './tables';

const BATCH_SIZE = 250;
/** A region of up to this many members is served in the caller's own transaction. */
const DELIVERED_AT_ONCE = 100;

const membersQuery = reading((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.currentRegionId, sql.placeholder('regionId')), gt(users.id, sql.placeholder('after'))))
    .orderBy(users.id)
    .limit(LIMIT),
);

async function membersIn(ctx: Context, regionId: string, after: string, limit: number): Promise<string[]> {
  return (await membersQuery(ctx, { regionId, after, limit })).map(({ id }) => id);
}

function deliverNextBatch(ctx: Context): Promise<boolean> {
  return ctx.transaction(async () => {
    const [waiting] = await ctx.db
      .select()
      .from(regionNotices)
      .orderBy(regionNotices.createdAt)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!waiting) return false;
    const { regionId, deliveredThrough, ...notice } = waiting;
    const userIds = await membersIn(ctx, regionId, deliveredThrough, BATCH_SIZE);
    const last = userIds[BATCH_SIZE - 1];
    const row = eq(regionNotices.id, notice.id);
    await (last
      ? ctx.db.update(regionNotices).set({ deliveredThrough: last }).where(row)
      : ctx.db.delete(regionNotices).where(row));
    await deliver(ctx, notice, userIds);
    return true;
  });
}

const workerOf = perServer(() => ({ pass: Promise.resolve() }));

/** Also a sweep, so that what a stopped process left still goes out. It uses one connection at a time. */
export function deliverBatches(ctx: Context): Promise<void> {
  const worker = workerOf(ctx);
  const pass = worker.pass.then(async () => {
    do await yieldToRequests();
    while (await deliverNextBatch(ctx));
  });
  worker.pass = pass.catch((error: unknown) => ctx.log.warn({ error }, 'notification batches wait for the next sweep'));
  return worker.pass;
}

/** A large region is served after the commit, and nobody waits for it. */
export async function deliverToRegion(ctx: Context, notice: StoredNotice, regionId: string): Promise<void> {
  const userIds = await membersIn(ctx, regionId, FIRST_ID, DELIVERED_AT_ONCE + 1);
  if (userIds.length <= DELIVERED_AT_ONCE) return void (await deliver(ctx, notice, userIds));
  await ctx.db.insert(regionNotices).values({ ...notice, regionId, deliveredThrough: FIRST_ID });
  ctx.afterCommit(() => void deliverBatches(ctx));
}
