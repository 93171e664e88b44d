import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import { perServer, type Context } from '../../platform/context';
import { loadSecret } from '../../platform/secrets';

interface Claims {
  sid: string;
  exp: number;
}

export const signingKey = perServer((ctx) => loadSecret(ctx, 'sign-in'));
/** The tokens whose signature has been verified. Only their expiry is checked again. */
const verified = perServer(() => new LRUCache<string, Claims>({ max: 50_000 }));

export async function signToken(
  ctx: Context,
  signIn: { id: string; userId: string; expiresAt: Date },
): Promise<string> {
  return new SignJWT({ sid: signIn.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(signIn.userId)
    .setExpirationTime(signIn.expiresAt)
    .sign(await signingKey(ctx));
}

export async function signInOfToken(ctx: Context, token: string): Promise<string | null> {
  const currentDate = ctx.clock.now();
  let claims = verified(ctx).get(token);
  if (!claims) {
    const result = await jwtVerify<Claims>(token, await signingKey(ctx), { algorithms: ['HS256'], currentDate }).catch(
      () => null,
    );
    if (!result) return null;
    claims = result.payload;
    verified(ctx).set(token, claims);
  }
  return claims.exp * 1000 > currentDate.getTime() ? claims.sid : null;
}
