import { authErrors } from '@hanin/contract/auth';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { RateRule } from '../../platform/rate-limit';
import { Refusal } from '../../platform/refusal';
import { users } from '../members/tables';

const CONFIRM_RATE: RateRule = { name: 'confirm-password', points: 10, seconds: 600 };

export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** An unknown address costs a hash too, so that timing does not tell who has an account. */
export async function memberWithPassword(ctx: Context, email: string, password: string): Promise<string> {
  const [user] = await ctx.db
    .select({ id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(eq(users.email, email));
  if (!user?.passwordHash) await hashPassword(password);
  else if (await verify(user.passwordHash, password)) return user.id;
  throw new Refusal(authErrors.wrong_credentials);
}

/** Asks a signed-in member for their password again. Returns false if the account has none. */
export async function confirmPassword(ctx: Context, userId: string, password: string | undefined): Promise<boolean> {
  const [user] = await ctx.db.select({ passwordHash: users.passwordHash }).from(users).where(eq(users.id, userId));
  if (!user?.passwordHash) return false;
  await ctx.limiter.consume(CONFIRM_RATE, userId);
  if (password && (await verify(user.passwordHash, password))) return true;
  throw new Refusal(authErrors.wrong_password, { field: 'password' });
}
