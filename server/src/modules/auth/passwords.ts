import { authErrors } from '@hanin/contract/auth';
import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { users } from '../members/tables';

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
