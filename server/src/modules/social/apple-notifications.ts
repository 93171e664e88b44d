import { commonErrors } from '@hanin/contract/errors';
import { and, eq, isNull, lt, or } from 'drizzle-orm';
import { createRemoteJWKSet, jwtVerify } from 'jose';
import * as z from 'zod';
import { perServer, type Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { connect, logProviderFailure } from './openid';
import { appleAudiencesOf, providersOf } from './providers';
import { socialIdentities } from './tables';

const Event = z.object({ type: z.string(), sub: z.string() });
/** `events` has been seen both as an object and as a string of JSON. */
const Claims = z.object({
  iat: z.number(),
  events: z.preprocess((events) => (typeof events === 'string' ? JSON.parse(events) : events), Event),
});

type KeySet = ReturnType<typeof createRemoteJWKSet>;
const cacheOf = perServer((): { keys?: KeySet } => ({}));

async function appleKeys(ctx: Context): Promise<KeySet> {
  const cache = cacheOf(ctx);
  try {
    if (!cache.keys) {
      const { client } = await connect(ctx, 'apple');
      cache.keys = createRemoteJWKSet(new URL(client.serverMetadata().jwks_uri ?? ''));
    }
    if (!cache.keys.fresh) await cache.keys.reload();
    return cache.keys;
  } catch (error) {
    logProviderFailure(ctx, 'apple', error);
    throw new Refusal(commonErrors.unavailable);
  }
}

async function verifiedClaims(ctx: Context, token: string): Promise<z.output<typeof Claims>> {
  const keys = await appleKeys(ctx);
  try {
    const { payload } = await jwtVerify(token, keys, {
      issuer: providersOf(ctx).get('apple')?.issuer,
      audience: appleAudiencesOf(ctx),
      algorithms: ['RS256'],
      currentDate: ctx.clock.now(),
    });
    return Claims.parse(payload);
  } catch (error) {
    logProviderFailure(ctx, 'apple', error);
    throw new Refusal(commonErrors.forbidden);
  }
}

/**
 * Checks that Apple signed a notification for our app, and says what happened to which member.
 * Null if it is about no member, or if they have signed in since it was issued.
 */
export async function readAppleNotification(
  ctx: Context,
  token: string,
): Promise<{ type: string; userId: string } | null> {
  const { iat, events } = await verifiedClaims(ctx, token);
  // `iat` is rounded down to a whole second.
  const issuedBefore = new Date((iat + 1) * 1000);
  const { provider, subject, signedInAt, userId } = socialIdentities;
  const [identity] = await ctx.db
    .select({ userId })
    .from(socialIdentities)
    .where(and(eq(provider, 'apple'), eq(subject, events.sub), or(isNull(signedInAt), lt(signedInAt, issuedBefore))));
  return identity ? { type: events.type, userId: identity.userId } : null;
}
