import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { singleRow } from '../../platform/database/rows';
import { announceMemberChange } from '../members/account-state';
import { scheduleCleanup } from '../members/cleanup';
import { keyedHash } from '../members/keyed-hash';
import { users } from '../members/tables';
import { formerIdentities } from './tables';

// An identity is an email address or a social account. When its account is deleted, its keyed hash carries that
// account's sanctions, and passes them to the next account that takes the identity.

/** What a sanction does to an account or an identity. */
export interface Restriction {
  isBarred: boolean;
  suspendedUntil: Date | null;
}

/** Combines restrictions into the strictest one. A suspension that has ended is ignored. */
export function strictestOf(now: Date, restrictions: Restriction[]): Restriction {
  const isBarred = restrictions.some((each) => each.isBarred);
  const until = new Date(Math.max(0, ...restrictions.map(({ suspendedUntil }) => suspendedUntil?.getTime() ?? 0)));
  return { isBarred, suspendedUntil: !isBarred && until > now ? until : null };
}

/** Sets the state of an account that is not deleted. */
export async function restrictAccount(
  ctx: Context,
  userId: string,
  { isBarred, suspendedUntil }: Restriction,
): Promise<void> {
  const accountState = isBarred ? 'banned' : suspendedUntil ? 'suspended' : 'active';
  await ctx.db.update(users).set({ accountState, suspendedUntil }).where(eq(users.id, userId));
  // A ban closes the member's sockets, so their app is told first.
  announceMemberChange(ctx, userId);
  ctx.live.refresh([userId], ['sanctions']);
  if (accountState !== 'active') await scheduleCleanup(ctx, { userId, accountState });
}

/** Call it in the transaction that deletes the account, while the member's row is still whole. */
export async function rememberIdentity(ctx: Context, userId: string, identity: string): Promise<void> {
  const { accountState, suspendedUntil } = singleRow(await ctx.db.select().from(users).where(eq(users.id, userId)));
  await ctx.db.insert(formerIdentities).values({
    hash: await keyedHash(ctx, identity),
    userId,
    isBarred: accountState === 'banned',
    suspendedUntil,
    closedAt: ctx.clock.now(),
  });
}

export async function isBarred(ctx: Context, identity: string): Promise<boolean> {
  const barring = and(eq(formerIdentities.hash, await keyedHash(ctx, identity)), formerIdentities.isBarred);
  return (await ctx.db.$count(formerIdentities, barring)) > 0;
}

/** Call it in the transaction that gives an account an identity. */
export async function inheritSanctions(ctx: Context, userId: string, identity: string): Promise<void> {
  const former = await ctx.db
    .update(formerIdentities)
    .set({ successorId: userId })
    .where(eq(formerIdentities.hash, await keyedHash(ctx, identity)))
    .returning();
  const inherited = strictestOf(ctx.clock.now(), former);
  if (!inherited.isBarred && !inherited.suspendedUntil) return;
  const { accountState, suspendedUntil } = singleRow(await ctx.db.select().from(users).where(eq(users.id, userId)));
  const own = { isBarred: accountState === 'banned', suspendedUntil };
  await restrictAccount(ctx, userId, strictestOf(ctx.clock.now(), [inherited, own]));
}

/** The deleted accounts whose identities this one has taken, each with its restriction. */
export function predecessorsOf(ctx: Context, userId: string): Promise<(Restriction & { userId: string | null })[]> {
  return ctx.db.select().from(formerIdentities).where(eq(formerIdentities.successorId, userId));
}

/** The accounts that have taken a deleted account's identities. */
export async function successorsOf(ctx: Context, userId: string): Promise<string[]> {
  const rows = await ctx.db.select().from(formerIdentities).where(eq(formerIdentities.userId, userId));
  return rows.flatMap(({ successorId }) => successorId ?? []);
}

export async function restrictIdentitiesOf(ctx: Context, userId: string, restriction: Restriction): Promise<void> {
  await ctx.db.update(formerIdentities).set(restriction).where(eq(formerIdentities.userId, userId));
}
