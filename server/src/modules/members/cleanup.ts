import { setTimeout } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import { contentKinds } from '../../platform/content';
import { perServer, type Context } from '../../platform/context';
import { singleRow } from '../../platform/database/rows';
import { runInBackground } from '../../platform/sweeps';
import { accountCleanups, users } from './tables';

/** A request waits this long for its clean-up. That covers all but the largest accounts, which finish afterwards. */
const REQUEST_WAITS_MS = 5000;

type Cleanup = typeof accountCleanups.$inferSelect;

async function runHooks(ctx: Context, { userId, accountState, erasure }: Cleanup): Promise<void> {
  const user = singleRow(
    await ctx.db.select({ accountState: users.accountState }).from(users).where(eq(users.id, userId)),
  );
  // The sanction was lifted, or replaced by something that has a clean-up of its own.
  if (user.accountState !== accountState) return;

  const hook = accountState === 'suspended' ? 'suspended' : 'withdraw';
  for (const module of ctx.modules) await module[hook]?.(ctx, userId);
  if (!erasure) return;
  for (const kind of contentKinds(ctx)) await kind.eraseByAuthor?.(ctx, userId, erasure);
  for (const module of ctx.modules) await module.erase?.(ctx, userId, erasure);
  await ctx.db.update(users).set({ isErasingText: false }).where(eq(users.id, userId));
}

const runningCleanups = perServer(() => new Map<string, Promise<void>>());

function start(ctx: Context, cleanup: Cleanup): Promise<void> {
  const running = runningCleanups(ctx);
  const work =
    running.get(cleanup.id) ??
    runInBackground(ctx, 'account clean-up', async () => {
      await runHooks(ctx, cleanup);
      await ctx.db.delete(accountCleanups).where(eq(accountCleanups.id, cleanup.id));
    }).finally(() => running.delete(cleanup.id));
  running.set(cleanup.id, work);
  return work;
}

/** Call it in the transaction that suspends, bans or deletes an account. The modules' hooks run after the commit. */
export async function scheduleCleanup(ctx: Context, values: typeof accountCleanups.$inferInsert): Promise<void> {
  const cleanup = singleRow(await ctx.db.insert(accountCleanups).values(values).returning());
  ctx.afterCommit(() => Promise.race([start(ctx, cleanup), setTimeout(REQUEST_WAITS_MS, null, { ref: false })]));
}

/** A sweep that takes up what a crash or a failure left. If another process is at the same work, no harm is done. */
export async function resumeCleanups(ctx: Context): Promise<void> {
  for (const cleanup of await ctx.db.select().from(accountCleanups)) await start(ctx, cleanup);
}

export async function awaitCleanups(ctx: Context): Promise<void> {
  await Promise.all(runningCleanups(ctx).values());
}
