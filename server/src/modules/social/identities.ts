import type { SignedIn } from '@hanin/contract/auth';
import type { Language } from '@hanin/contract/language';
import { socialErrors, type SocialProof, type SocialSignUp } from '@hanin/contract/social';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { orRefuse, Refusal } from '../../platform/refusal';
import { inheritSanctions, isBarred, rememberIdentity } from '../auth/barring';
import { digestOf } from '../auth/one-time-codes';
import { startSignIn } from '../auth/sign-ins';
import { enrol } from '../members/enrolment';
import type { Identity } from './openid';
import { socialCodes, socialIdentities } from './tables';
import { dropUnlink, queueUnlink } from './unlinking';

type Answer = z.input<typeof SignedIn>;

/** An email has no space, so the two kinds of barred identity cannot collide. */
const nameOf = ({ provider, subject }: Identity): string => `${provider} ${subject}`;

function provenBy(ctx: Context, { code, verifier }: SocialProof): SQL | undefined {
  return and(
    eq(socialCodes.digest, digestOf(code)),
    eq(socialCodes.challenge, digestOf(verifier)),
    gt(socialCodes.expiresAt, ctx.clock.now()),
  );
}

async function refuseBarred(ctx: Context, identity: Identity): Promise<void> {
  if (await isBarred(ctx, nameOf(identity))) throw new Refusal(socialErrors.identity_barred);
}

/** Returns null if the person has no account yet. Their code can then still be used with `signUpWithCode`. */
export function signInWithCode(ctx: Context, proof: SocialProof): Promise<Answer | null> {
  return ctx.transaction(async () => {
    const [row] = await ctx.db.select().from(socialCodes).where(provenBy(ctx, proof)).for('update');
    const code = orRefuse(row, socialErrors.social_expired);
    const [known] = await ctx.db
      .update(socialIdentities)
      .set({ refreshToken: code.refreshToken ?? undefined, signedInAt: ctx.clock.now() })
      .where(and(eq(socialIdentities.provider, code.provider), eq(socialIdentities.subject, code.subject)))
      .returning();
    if (!known) return refuseBarred(ctx, code).then(() => null);
    await ctx.db.delete(socialCodes).where(eq(socialCodes.digest, code.digest));
    return startSignIn(ctx, known.userId);
  });
}

/** A refusal, such as a taken nickname, rolls back and so leaves the code good for another try. */
export function signUpWithCode(ctx: Context, body: z.output<typeof SocialSignUp>, language: Language): Promise<Answer> {
  return ctx.transaction(async () => {
    const [row] = await ctx.db.delete(socialCodes).where(provenBy(ctx, body)).returning();
    const { provider, subject, refreshToken } = orRefuse(row, socialErrors.social_expired);
    const userId = await enrol(ctx, body, { email: null, passwordHash: null }, language);
    const [linked] = await ctx.db
      .insert(socialIdentities)
      .values({ provider, subject, refreshToken, userId, signedInAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning();
    const identity = orRefuse(linked, socialErrors.social_expired);
    await refuseBarred(ctx, identity);
    await inheritSanctions(ctx, userId, nameOf(identity));
    // An unlink that still waits from this person's earlier account would now cut off the new one.
    await dropUnlink(ctx, { provider, subject, refreshToken });
    return startSignIn(ctx, userId);
  });
}

export async function eraseIdentities(ctx: Context, userId: string): Promise<void> {
  for (const identity of await ctx.db.delete(socialIdentities).where(eq(socialIdentities.userId, userId)).returning()) {
    await rememberIdentity(ctx, userId, nameOf(identity));
    await queueUnlink(ctx, identity);
  }
}

export async function exportIdentities(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const { provider, subject } = socialIdentities;
  return {
    identities: await ctx.db
      .select({ provider, subject })
      .from(socialIdentities)
      .where(eq(socialIdentities.userId, userId)),
  };
}
