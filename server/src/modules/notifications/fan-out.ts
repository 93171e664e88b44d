import { and, eq, gt, sql } from 'drizzle-orm';
import pLimit from 'p-limit';
import { perServer, type Context } from '../../platform/context';
import { repeatInBatches } from '../../platform/database/batches';
import { prepared } from '../../platform/database/prepared';
import { FIRST_ID } from '../../platform/paging';
import { runInBackground } from '../../platform/sweeps';
import { users } from '../members/tables';
import { deliver } from './delivery';
import { regionNotifications, type StoredNotification } from './tables';

const BATCH_SIZE = 250;
/** A region of up to this many members is served in the caller's own transaction. */
const DELIVERED_AT_ONCE = 100;

const membersQuery = prepared((db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.currentRegionId, sql.placeholder('regionId')), gt(users.id, sql.placeholder('after'))))
    .orderBy(users.id)
    .limit(sql.placeholder('limit')),
);

async function membersIn(ctx: Context, regionId: string, after: string, limit: number): Promise<string[]> {
  return (await membersQuery(ctx).execute({ regionId, after, limit })).map(({ id }) => id);
}

async function deliverToMembers(ctx: Context, notification: StoredNotification, userIds: string[]): Promise<void> {
  await deliver(ctx, notification, userIds);
  // An urgent post appears on open screens at once, also for those who have switched its alerts off.
  if (notification.kind === 'urgent') ctx.live.refresh(userIds, ['quick-posts', 'home']);
}

async function deliverNextBatch(ctx: Context): Promise<boolean> {
  const [waiting] = await ctx.db
    .select()
    .from(regionNotifications)
    .orderBy(regionNotifications.createdAt)
    .limit(1)
    .for('update', { skipLocked: true });
  if (!waiting) return false;
  const { regionId, deliveredThrough, ...notification } = waiting;
  const userIds = await membersIn(ctx, regionId, deliveredThrough, BATCH_SIZE);
  const last = userIds[BATCH_SIZE - 1];
  const row = eq(regionNotifications.id, notification.id);
  await (last
    ? ctx.db.update(regionNotifications).set({ deliveredThrough: last }).where(row)
    : ctx.db.delete(regionNotifications).where(row));
  await deliverToMembers(ctx, notification, userIds);
  return true;
}

const workerOf = perServer(() => pLimit(1));

/** Also a sweep, so that what a stopped process left still goes out. It uses one connection at a time. */
export function deliverBatches(ctx: Context): Promise<void> {
  return workerOf(ctx)(() => repeatInBatches(ctx, () => deliverNextBatch(ctx)));
}

/** A large region is served after the commit, and nobody waits for it. */
export async function deliverToRegion(ctx: Context, notification: StoredNotification, regionId: string): Promise<void> {
  const userIds = await membersIn(ctx, regionId, FIRST_ID, DELIVERED_AT_ONCE + 1);
  if (userIds.length <= DELIVERED_AT_ONCE) return deliverToMembers(ctx, notification, userIds);
  await ctx.db.insert(regionNotifications).values({ ...notification, regionId, deliveredThrough: FIRST_ID });
  ctx.afterCommit(() => void runInBackground(ctx, deliverBatches.name, () => deliverBatches(ctx)));
}
