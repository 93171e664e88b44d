import { randomBytes } from 'node:crypto';
import type { Context } from './context';
import { singleRow } from './database/rows';
import { secrets } from './tables';

/** A random key, made on first use and shared by every process on this database. Load it in `start`. */
export async function loadSecret(ctx: Context, name: string): Promise<Buffer> {
  const rows = await ctx.db
    .insert(secrets)
    .values({ name, value: randomBytes(32).toString('base64') })
    .onConflictDoUpdate({ target: secrets.name, set: { name } })
    .returning();
  return Buffer.from(singleRow(rows).value, 'base64');
}
