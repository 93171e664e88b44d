import { TOKEN_LIFETIME, type SignedIn } from '@hanin/contract/auth';
import { commonErrors } from '@hanin/contract/errors';
import { eq, inArray, lte, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { forEachBatch } from '../../platform/database/batches';
import { orRefuse } from '../../platform/refusal';
import { announceMemberChange } from '../members/account-state';
import { readMe } from '../members/queries';
import { signIns } from './tables';
import { signToken } from './tokens';

type Answer = z.input<typeof SignedIn>;

async function answer(ctx: Context, [row]: (typeof signIns.$inferSelect)[]): Promise<Answer> {
  const signIn = orRefuse(row, commonErrors.unauthenticated);
  return { token: await signToken(ctx, signIn), user: await readMe(ctx, signIn.userId) };
}

export async function startSignIn(ctx: Context, userId: string): Promise<Answer> {
  const expiresAt = later(ctx.clock.now(), TOKEN_LIFETIME);
  return answer(ctx, await ctx.db.insert(signIns).values({ userId, expiresAt }).returning());
}

export async function renewSignIn(ctx: Context, signInId: string): Promise<Answer> {
  const expiresAt = later(ctx.clock.now(), TOKEN_LIFETIME);
  return answer(ctx, await ctx.db.update(signIns).set({ expiresAt }).where(eq(signIns.id, signInId)).returning());
}

/** Refuses if the sign-in has ended. Call it after slow work, during which that may have happened. */
export async function requireSignIn(ctx: Context, signInId: string): Promise<void> {
  orRefuse((await ctx.db.select().from(signIns).where(eq(signIns.id, signInId)))[0], commonErrors.unauthenticated);
}

/** Ends the matching sign-ins, their tokens and their sockets. */
export async function endSignIns(ctx: Context, which: SQL): Promise<void> {
  const ended = await ctx.db.delete(signIns).where(which).returning();
  ctx.live.disconnect(ended.map(({ id }) => id));
  for (const userId of new Set(ended.map((signIn) => signIn.userId))) announceMemberChange(ctx, userId);
}

export function endAllSignIns(ctx: Context, userId: string): Promise<void> {
  return endSignIns(ctx, eq(signIns.userId, userId));
}

export function endExpiredSignIns(ctx: Context): Promise<void> {
  const expired = { key: signIns.id, where: lte(signIns.expiresAt, ctx.clock.now()) };
  return forEachBatch(ctx, expired, (ids) => endSignIns(ctx, inArray(signIns.id, ids)));
}
