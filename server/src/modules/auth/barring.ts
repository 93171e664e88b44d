import { createHmac } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { perServer, type Context } from '../../platform/context';
import { loadSecret } from '../../platform/secrets';
import { isBanned } from '../members/account-state';
import { barredIdentities } from './tables';

export const barringKey = perServer((ctx) => loadSecret(ctx, 'barred-identities'));

async function hashOf(ctx: Context, identity: string): Promise<string> {
  return createHmac('sha256', await barringKey(ctx))
    .update(identity)
    .digest('hex');
}

/** On account closure. Until then the banned account itself holds the identity, and an appeal can lift the ban. */
export async function barIfBanned(ctx: Context, userId: string, identity: string): Promise<void> {
  if (!(await isBanned(ctx, userId))) return;
  await ctx.db
    .insert(barredIdentities)
    .values({ hash: await hashOf(ctx, identity) })
    .onConflictDoNothing();
}

export async function isBarred(ctx: Context, identity: string): Promise<boolean> {
  return (await ctx.db.$count(barredIdentities, eq(barredIdentities.hash, await hashOf(ctx, identity)))) > 0;
}
