import { createHmac, timingSafeEqual } from 'node:crypto';
import { PHOTO_PATH } from '@hanin/contract/media';
import { DAY } from '@hanin/contract/time';
import { perServer, type Context } from '../../platform/context';
import { loadSecret } from '../../platform/secrets';

const keyOf = perServer(() => ({ bytes: Buffer.alloc(0) as Buffer }));

export async function loadSigningKey(ctx: Context): Promise<void> {
  keyOf(ctx).bytes = await loadSecret(ctx, 'photos');
}

export function photoIdOf(url: string): string | undefined {
  return PHOTO_PATH.exec(url)?.[1];
}

function signatureOf(ctx: Context, id: string | undefined, expires: number): string {
  return createHmac('sha256', keyOf(ctx).bytes).update(`${id} ${expires}`).digest('base64url');
}

/**
 * The signature works for one to two days, for the photo and its thumbnail. It stays the same all day, so caches work.
 */
export function signPhotoUrl(ctx: Context, url: string): string {
  const expires = (Math.floor(ctx.clock.now().getTime() / DAY) + 2) * DAY;
  return `${url.replace(/\?.*/, '')}?expires=${expires}&signature=${signatureOf(ctx, photoIdOf(url), expires)}`;
}

export function isSigned(ctx: Context, id: string, query: Record<string, unknown>): boolean {
  const expires = Number(query.expires);
  const [given, expected] = [Buffer.from(String(query.signature)), Buffer.from(signatureOf(ctx, id, expires))];
  return expires > ctx.clock.now().getTime() && given.length === expected.length && timingSafeEqual(given, expected);
}
