import { SOCIAL_RETURN_SCREEN, socialErrors, type Provider, type SocialStart } from '@hanin/contract/social';
import { MINUTE } from '@hanin/contract/time';
import { and, eq, gt, lte } from 'drizzle-orm';
import type * as z from 'zod';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { deleteInBatches } from '../../platform/database/batches';
import { Refusal } from '../../platform/refusal';
import { newCode } from '../auth/one-time-codes';
import { identify, logProviderFailure, providerPage } from './openid';
import { appSchemeOf } from './providers';
import { socialCodes, socialAttempts } from './tables';

/** For each of the two steps: the provider's page, and then our sign-up form. */
const STEP_LIFETIME = 20 * MINUTE;
const DECLINED = ['access_denied', 'user_cancelled_authorize'];

export async function startAttempt(ctx: Context, start: z.output<typeof SocialStart>): Promise<string> {
  const { url, checks } = await providerPage(ctx, start.provider).catch((error: unknown) => {
    logProviderFailure(ctx, start.provider, error);
    throw new Refusal(socialErrors.provider_unavailable);
  });
  await ctx.db.insert(socialAttempts).values({ ...start, ...checks, expiresAt: later(ctx.clock.now(), STEP_LIFETIME) });
  return url;
}

/** Takes the provider's answer, once, and returns the address in our own app to which the browser goes next. */
export async function finishAttempt(ctx: Context, provider: Provider, answer: URLSearchParams): Promise<string> {
  const [attempt] = await ctx.db
    .delete(socialAttempts)
    .where(
      and(
        eq(socialAttempts.state, encodeURIComponent(answer.get('state') ?? '')),
        eq(socialAttempts.provider, provider),
        gt(socialAttempts.expiresAt, ctx.clock.now()),
      ),
    )
    .returning();
  const screen =
    (attempt?.returnTo === 'phone' ? `${appSchemeOf(ctx)}://` : `${ctx.publicUrl}/`) + SOCIAL_RETURN_SCREEN;
  if (!attempt) return `${screen}?error=failed`;
  if (DECLINED.includes(answer.get('error') ?? '')) return `${screen}?error=declined`;

  const identity = await identify(ctx, provider, answer, attempt).catch((error: unknown) =>
    logProviderFailure(ctx, provider, error),
  );
  if (!identity) return `${screen}?error=failed`;
  const { code, digest } = newCode();
  await ctx.db
    .insert(socialCodes)
    .values({ ...identity, digest, challenge: attempt.challenge, expiresAt: later(ctx.clock.now(), STEP_LIFETIME) });
  return `${screen}?code=${code}`;
}

export async function dropAbandonedAttempts(ctx: Context): Promise<void> {
  await deleteInBatches(ctx, socialAttempts, lte(socialAttempts.expiresAt, ctx.clock.now()));
  await deleteInBatches(ctx, socialCodes, lte(socialCodes.expiresAt, ctx.clock.now()));
}
