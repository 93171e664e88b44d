import { authErrors, type SignedIn } from '@hanin/contract/auth';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import type { RateRule } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { users } from '../members/tables';
import { lockMember } from '../members/whereabouts';
import { startSignIn } from './sign-ins';

const CONFIRM_RATE: RateRule = { name: 'confirm-password', points: 10, seconds: 600 };

export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** An unknown address costs a hash too, so that timing does not tell who has an account. */
export async function signInWithPassword(
  ctx: Context,
  email: string,
  password: string,
): Promise<z.input<typeof SignedIn>> {
  const [user] = await ctx.db
    .select({ id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  if (!user?.passwordHash) await hashPassword(password);
  if (!user?.passwordHash || !(await verify(user.passwordHash, password)))
    throw new Refusal(authErrors.wrong_credentials);

  return ctx.transaction(async () => {
    // A new password or a deletion that came during the check wins. A later one waits here, and ends this sign-in.
    if ((await lockMember(ctx, user.id)).passwordHash !== user.passwordHash)
      throw new Refusal(authErrors.wrong_credentials);
    return startSignIn(ctx, user.id);
  });
}

/** Asks a signed-in member for their password again. Returns false if the account has none. */
export async function confirmPassword(ctx: Context, userId: string, password: string | undefined): Promise<boolean> {
  const [user] = await ctx.db.select({ passwordHash: users.passwordHash }).from(users).where(eq(users.id, userId));
  if (!user?.passwordHash) return false;
  await ctx.limiter.consume(CONFIRM_RATE, userId);
  if (password && (await verify(user.passwordHash, password))) return true;
  throw new Refusal(authErrors.wrong_password, { field: 'password' });
}
