import { DAY, HOUR, MINUTE } from '@hanin/contract/time';
import { and, eq, lte, type SQL } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { logProviderFailure, revokeToken, TIMEOUT_SECONDS, type Identity } from './openid';
import { kakaoAdminOf } from './providers';
import { socialUnlinks } from './tables';

const RETRY = { first: MINUTE, longest: 6 * HOUR, giveUpAfter: 30 * DAY };
const BATCH_SIZE = 20;
/** Kakao's error for a person who is not linked to the app, as when they unlinked it themselves. */
const KAKAO_NOT_LINKED = -101;

type Unlink = typeof socialUnlinks.$inferSelect;

const rowOf = ({ provider, subject }: Identity): SQL | undefined =>
  and(eq(socialUnlinks.provider, provider), eq(socialUnlinks.subject, subject));

/** Stored with the deletion and sent later, so that neither a provider's outage nor our restart loses it. */
export async function queueUnlink(ctx: Context, { provider, subject, refreshToken }: Identity): Promise<void> {
  if (provider !== 'kakao' && !refreshToken) return;
  const now = ctx.clock.now();
  await ctx.db
    .insert(socialUnlinks)
    .values({ provider, subject, refreshToken, nextTryAt: now, giveUpAt: later(now, RETRY.giveUpAfter) })
    .onConflictDoNothing();
}

export async function dropUnlink(ctx: Context, identity: Identity): Promise<void> {
  await ctx.db.delete(socialUnlinks).where(rowOf(identity));
}

async function unlinkKakao(ctx: Context, subject: string): Promise<void> {
  const admin = kakaoAdminOf(ctx);
  if (!admin) throw Object.assign(new Error('Kakao cannot be called'), { code: 'KAKAO_ADMIN_KEY is not set' });
  const response = await fetch(new URL('/v1/user/unlink', admin.apiUrl), {
    method: 'POST',
    headers: { authorization: `KakaoAK ${admin.key}` },
    body: new URLSearchParams({ target_id_type: 'user_id', target_id: subject }),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_SECONDS * 1000),
  });
  const { code } = (await response.json()) as { code?: number };
  if (!response.ok && code !== KAKAO_NOT_LINKED) throw Object.assign(new Error('Kakao refused'), { code });
}

async function tryUnlink(ctx: Context, unlink: Unlink): Promise<void> {
  const { provider, subject, refreshToken } = unlink;
  try {
    await (refreshToken ? revokeToken(ctx, provider, refreshToken) : unlinkKakao(ctx, subject));
  } catch (error) {
    logProviderFailure(ctx, provider, error);
    if (ctx.clock.now() < unlink.giveUpAt) return;
    ctx.log.warn({ provider }, 'gave up unlinking a deleted account');
  }
  await dropUnlink(ctx, unlink);
}

/** Sets each row's next try before this one starts. Other processes then skip it, and a crash only delays it. */
function claimDueUnlinks(ctx: Context): Promise<Unlink[]> {
  return ctx.transaction(async () => {
    const now = ctx.clock.now();
    const due = await ctx.db
      .select()
      .from(socialUnlinks)
      .where(lte(socialUnlinks.nextTryAt, now))
      .orderBy(socialUnlinks.nextTryAt)
      .limit(BATCH_SIZE)
      .for('update', { skipLocked: true });
    for (const unlink of due) {
      const wait = Math.min(RETRY.first * 2 ** unlink.tries, RETRY.longest);
      await ctx.db
        .update(socialUnlinks)
        .set({ tries: unlink.tries + 1, nextTryAt: later(now, wait) })
        .where(rowOf(unlink));
    }
    return due;
  });
}

/** It does not wait for the providers, so that one which hangs delays no other timed work. */
export async function sendDueUnlinks(ctx: Context): Promise<void> {
  for (const unlink of await claimDueUnlinks(ctx)) {
    tryUnlink(ctx, unlink).catch((error: unknown) => ctx.log.warn({ error }, 'unlinking will be repeated'));
  }
}
