import type { SignedIn } from '@hanin/contract/auth';
import { passwordErrors, RESET_LIFETIME } from '@hanin/contract/passwords';
import { and, eq, gt, lte, ne } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { deleteInBatches } from '../../platform/database/batches';
import { orRefuse, Refusal } from '../../platform/refusal';
import { forgetCode } from '../auth/email-codes';
import { digestOf, newCode } from '../auth/one-time-codes';
import { hashPassword } from '../auth/passwords';
import { endAllSignIns, requireSignIn, startSignIn } from '../auth/sign-ins';
import { users } from '../members/tables';
import { lockMember } from '../members/whereabouts';
import { passwordResets } from './tables';
import { writeAs } from '../auth/viewers';

type Answer = z.input<typeof SignedIn>;

/** The token is in the link's fragment, which reaches no proxy's log. */
export async function createResetLink(ctx: Context, userId: string, sentTo?: string): Promise<string> {
  const { code, digest } = newCode();
  await ctx.db
    .insert(passwordResets)
    .values({ digest, userId, sentTo, expiresAt: later(ctx.clock.now(), RESET_LIFETIME) });
  return `${ctx.publicUrl}/reset-password#${code}`;
}

export async function forgetResets(ctx: Context, userId: string): Promise<void> {
  await ctx.db.delete(passwordResets).where(eq(passwordResets.userId, userId));
}

/** Whoever held the old password, a token or a reset link is shut out, and a change of address that they began ends. */
function replaceHash(ctx: Context, userId: string, passwordHash: string): Promise<Answer> {
  return ctx.transaction(async () => {
    const [user] = await ctx.db
      .update(users)
      .set({ passwordHash })
      .where(and(eq(users.id, userId), ne(users.accountState, 'deleted')))
      .returning({ id: users.id });
    await forgetResets(ctx, orRefuse(user).id);
    await forgetCode(ctx, userId);
    await endAllSignIns(ctx, userId);
    return startSignIn(ctx, userId);
  });
}

export async function changePassword(ctx: Context, viewer: Viewer, password: string): Promise<Answer> {
  const passwordHash = await hashPassword(password);
  return writeAs(ctx, viewer, 'read', async () => {
    // A reset that came while the old password was being checked has ended this sign-in, and wins.
    await lockMember(ctx, viewer.id);
    await requireSignIn(ctx, viewer.signInId);
    return replaceHash(ctx, viewer.id, passwordHash);
  });
}

export async function resetPassword(ctx: Context, token: string, password: string): Promise<Answer> {
  const passwordHash = await hashPassword(password);
  const [reset] = await ctx.db
    .delete(passwordResets)
    .where(and(eq(passwordResets.digest, digestOf(token)), gt(passwordResets.expiresAt, ctx.clock.now())))
    .returning();
  if (!reset) throw new Refusal(passwordErrors.reset_expired);
  return ctx.transaction(async () => {
    const { email } = await lockMember(ctx, reset.userId);
    // A link in a mailbox that the member has since moved away from no longer opens the account.
    if (reset.sentTo && reset.sentTo !== email) throw new Refusal(passwordErrors.reset_expired);
    return replaceHash(ctx, reset.userId, passwordHash);
  });
}

export async function dropExpiredResets(ctx: Context): Promise<void> {
  await deleteInBatches(ctx, passwordResets, lte(passwordResets.expiresAt, ctx.clock.now()));
}
