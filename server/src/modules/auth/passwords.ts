import { authErrors, type SignedIn } from '@hanin/contract/auth';
import { passwordErrors } from '@hanin/contract/passwords';
import { hash, verify } from '@node-rs/argon2';
import { eq, isNull, or } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import type { RateRule } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { users } from '../members/tables';
import { lockMember } from '../members/whereabouts';
import { startSignIn } from './sign-ins';

const CONFIRM_RATE: RateRule = { name: 'confirm-password', points: 10, seconds: 600 };
/** Bounds the hashing that one sign-in can cause. */
const MOST_ACCOUNTS_TRIED = 10;

export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** The account that holds the address is tried first, and then those that lost it to its true owner. */
async function accountWith(
  ctx: Context,
  email: string,
  password: string,
): Promise<{ id: string; passwordHash: string | null }> {
  const candidates = await ctx.db
    .select({ id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(or(eq(users.email, email), eq(users.formerEmail, email)))
    .orderBy(isNull(users.email), users.createdAt)
    .limit(MOST_ACCOUNTS_TRIED);
  // An unknown address costs a hash too, so that timing does not tell who has an account.
  if (candidates.length === 0) await hashPassword(password);
  for (const user of candidates) if (user.passwordHash && (await verify(user.passwordHash, password))) return user;
  throw new Refusal(authErrors.wrong_credentials);
}

export async function signInWithPassword(
  ctx: Context,
  email: string,
  password: string,
): Promise<z.input<typeof SignedIn>> {
  const user = await accountWith(ctx, email, password);
  return ctx.transaction(async () => {
    // Refuse if the password changed or the account was deleted during the check. A change that comes later waits for
    // this lock, and then ends the new sign-in.
    if ((await lockMember(ctx, user.id)).passwordHash !== user.passwordHash)
      throw new Refusal(authErrors.wrong_credentials);
    return startSignIn(ctx, user.id);
  });
}

/** Each call counts as one of the requester's limited tries. */
export async function isPasswordOf(
  ctx: Context,
  requester: string,
  passwordHash: string,
  password: string | undefined,
): Promise<boolean> {
  await ctx.limiter.consume(CONFIRM_RATE, requester);
  return !!password && verify(passwordHash, password);
}

/** Asks a signed-in member for their password again. Returns false if the account has none. */
export async function confirmPassword(ctx: Context, userId: string, password: string | undefined): Promise<boolean> {
  const [user] = await ctx.db.select({ passwordHash: users.passwordHash }).from(users).where(eq(users.id, userId));
  if (!user?.passwordHash) return false;
  if (await isPasswordOf(ctx, userId, user.passwordHash, password)) return true;
  throw new Refusal(authErrors.wrong_password, { field: 'password' });
}

/** As `confirmPassword`, but it also refuses an account that has no password. */
export async function requirePassword(ctx: Context, userId: string, password: string): Promise<void> {
  if (!(await confirmPassword(ctx, userId, password))) throw new Refusal(passwordErrors.no_password);
}
