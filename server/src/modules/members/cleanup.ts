import { eq } from 'drizzle-orm';
import { contentKinds } from '../../platform/content';
import type { Context } from '../../platform/context';
import { singleRow } from '../../platform/database/rows';
import { jobRunner } from '../../platform/jobs';
import { accountCleanups, users } from './tables';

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

const cleanups = jobRunner('account clean-up', async (ctx, cleanup: Cleanup) => {
  await runHooks(ctx, cleanup);
  await ctx.db.delete(accountCleanups).where(eq(accountCleanups.id, cleanup.id));
});

/** Call it in the transaction that suspends, bans or deletes an account. The modules' hooks run after the commit. */
export async function scheduleCleanup(ctx: Context, values: typeof accountCleanups.$inferInsert): Promise<void> {
  const cleanup = singleRow(await ctx.db.insert(accountCleanups).values(values).returning());
  cleanups.runAfterCommit(ctx, cleanup);
}

/** A sweep that takes up what a crash or a failure left. If another process is at the same work, no harm is done. */
export async function resumeCleanups(ctx: Context): Promise<void> {
  for (const cleanup of await ctx.db.select().from(accountCleanups)) await cleanups.run(ctx, cleanup);
}

export const awaitCleanups = cleanups.awaitRunning;
