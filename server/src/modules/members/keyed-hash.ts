import { createHmac } from 'node:crypto';
import { perServer, type Context } from '../../platform/context';
import { loadSecret } from '../../platform/secrets';

export const barringKey = perServer((ctx) => loadSecret(ctx, 'barred-identities'));

/** Lets the server recognise an email, a social identity or a nickname without keeping it. */
export async function keyedHash(ctx: Context, value: string): Promise<string> {
  return createHmac('sha256', await barringKey(ctx))
    .update(value)
    .digest('hex');
}
