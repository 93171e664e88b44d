import { setImmediate as yieldToRequests } from 'node:timers/promises';
import { eq, sql, type SQL } from 'drizzle-orm';
import { perServer, type Context } from '../../platform/context';
import { deliver } from './delivery';
import { notificationBatches, type StoredNotice } from './tables';

const BATCH_SIZE = 250;

const workerOf = perServer(() => ({ pass: Promise.resolve() }));

function deliverNextBatch(ctx: Context): Promise<boolean> {
  return ctx.transaction(async () => {
    const [batch] = await ctx.db
      .select()
      .from(notificationBatches)
      .orderBy(notificationBatches.createdAt)
      .limit(1)
      .for('update', { skipLocked: true });
    if (!batch) return false;
    const { batchId, userIds, ...notice } = batch;
    await ctx.db.delete(notificationBatches).where(eq(notificationBatches.batchId, batchId));
    await deliver(ctx, notice, userIds);
    return true;
  });
}

/** Also a sweep, so that batches left by a stopped process still go out. It uses one connection at a time. */
export function deliverBatches(ctx: Context): Promise<void> {
  const worker = workerOf(ctx);
  const pass = worker.pass.then(async () => {
    do await yieldToRequests();
    while (await deliverNextBatch(ctx));
  });
  worker.pass = pass.catch((error: unknown) => ctx.log.warn({ error }, 'notification batches wait for the next sweep'));
  return worker.pass;
}

/** Notes who the recipients are now, in one statement. Delivery starts after the commit, and nobody waits for it. */
export async function queueBatches(ctx: Context, notice: StoredNotice, recipients: SQL): Promise<void> {
  const { id, kind, wording, link, actorId, once, about, createdAt } = notice;
  await ctx.db.insert(notificationBatches).select(
    sql`select gen_random_uuid(), array_agg(user_id), ${id}::uuid, ${kind}::text, ${JSON.stringify(wording)}::text::jsonb,
        ${link}::text, ${actorId}::uuid, ${once}::text, ${about}::text, ${createdAt}::timestamptz
      from (select user_id, row_number() over () as place from (${recipients}) as recipients (user_id)) as numbered
      group by place / ${BATCH_SIZE}::int`,
  );
  ctx.afterCommit(() => void deliverBatches(ctx));
}
