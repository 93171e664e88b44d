import { DAILY_LIMITS } from '@hanin/contract/notifications';
import { eq } from 'drizzle-orm';
import pLimit from 'p-limit';
import { perServer, type Context } from '../../platform/context';
import { repeatInBatches } from '../../platform/database/batches';
import { FIRST_ID } from '../../platform/paging';
import { runInBackground } from '../../platform/sweeps';
import { membersOf } from './audiences';
import { deliver, deliverWithinDailyLimit } from './delivery';
import { regionNotifications, type Audience, type StoredNotification } from './tables';

const BATCH_SIZE = 250;
/** For up to this many recipients, notifications are stored in the caller's own transaction. */
const DELIVERED_AT_ONCE = 100;

async function deliverToMembers(ctx: Context, notification: StoredNotification, userIds: string[]): Promise<void> {
  const max = DAILY_LIMITS[notification.kind];
  await (max ? deliverWithinDailyLimit(ctx, notification, userIds, max) : deliver(ctx, notification, userIds));
  if (notification.kind === 'question') ctx.live.refresh(userIds, ['questions', 'answers']);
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
  const { regionId, audience, deliveredThrough, ...notification } = waiting;
  const userIds = await membersOf(ctx, regionId, audience, { after: deliveredThrough, limit: BATCH_SIZE });
  const last = userIds[BATCH_SIZE - 1];
  const row = eq(regionNotifications.id, notification.id);
  await (last
    ? ctx.db.update(regionNotifications).set({ deliveredThrough: last }).where(row)
    : ctx.db.delete(regionNotifications).where(row));
  await deliverToMembers(ctx, notification, userIds);
  return true;
}

const workerOf = perServer(() => pLimit(1));

/** Delivers the waiting notifications, on one connection. It also runs as a sweep, to resume after a restart. */
export function deliverBatches(ctx: Context): Promise<void> {
  return workerOf(ctx)(() => repeatInBatches(ctx, () => deliverNextBatch(ctx)));
}

/** A large audience is served after the commit, and nobody waits for it. */
export async function deliverToRegion(
  ctx: Context,
  notification: StoredNotification,
  regionId: string,
  audience: Audience,
): Promise<void> {
  const userIds = await membersOf(ctx, regionId, audience, { after: FIRST_ID, limit: DELIVERED_AT_ONCE + 1 });
  if (userIds.length <= DELIVERED_AT_ONCE) return deliverToMembers(ctx, notification, userIds);
  await ctx.db.insert(regionNotifications).values({ ...notification, regionId, audience, deliveredThrough: FIRST_ID });
  ctx.afterCommit(() => void runInBackground(ctx, deliverBatches.name, () => deliverBatches(ctx)));
}
