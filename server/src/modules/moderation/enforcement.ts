import { hasVictim, isInForce, isWaiting } from '@hanin/contract/case-rules';
import { hasAbility } from '@hanin/contract/content';
import { SAFETY_LIMITS } from '@hanin/contract/safety';
import { DAY } from '@hanin/contract/time';
import { and, desc, eq, isNull, lte, ne } from 'drizzle-orm';
import { later } from '../../platform/clock';
import { kindOf } from '../../platform/content';
import type { Context } from '../../platform/context';
import {
  predecessorsOf,
  restrictAccount,
  restrictIdentitiesOf,
  strictestOf,
  successorsOf,
  type Restriction,
} from '../auth/barring';
import { signIns } from '../auth/tables';
import { dropCards } from '../chat/retraction';
import { keepConversationsOf, stopSavingConversationsOf } from '../chat/saved-conversation';
import { setPhotosTakenDown } from '../media/photos';
import { lockAccount } from '../members/account-locks';
import { announceMemberChange } from '../members/account-state';
import { scheduleCleanup } from '../members/cleanup';
import { users } from '../members/tables';
import { ofTarget, type Target } from './cases';
import { cases, sanctionIsInForce, type CaseRow } from './tables';

export const isHiddenByDecision = (item: CaseRow): boolean => isInForce(item) && item.hidesItem;

async function casesHiding(ctx: Context, target: Target): Promise<CaseRow[]> {
  const all = await ctx.db.select().from(cases).where(ofTarget(target));
  return all.filter((item) => isHiddenByDecision(item) || (isWaiting(item) && item.autoHidden));
}

export async function isHidden(ctx: Context, target: Target): Promise<boolean> {
  return (await casesHiding(ctx, target)).length > 0;
}

/** Makes the item follow its cases, so that undoing one case never undoes another. */
export async function enforceOnItem(ctx: Context, target: Target): Promise<void> {
  const { targetType, targetId } = target;
  const hiding = await casesHiding(ctx, target);
  const byModerator = hiding.some(isHiddenByDecision);
  await kindOf(ctx, targetType).moderation.setHidden(ctx, targetId, hiding.length > 0, { byModerator });
  // Reports alone leave the photos and chat cards to those who still see the item.
  if (hasAbility(targetType, 'photos')) await setPhotosTakenDown(ctx, { kind: targetType, id: targetId }, byModerator);
  if (byModerator) await dropCards(ctx, targetType, [targetId]);
}

/** The suspensions and bans that are in force against a member, latest first. */
export function accountSanctionsOf(ctx: Context, userId: string): Promise<CaseRow[]> {
  return ctx.db
    .select()
    .from(cases)
    .where(and(eq(cases.authorId, userId), sanctionIsInForce, ne(cases.action, 'hide'), isNull(cases.closedWithId)))
    .orderBy(desc(cases.decidedAt));
}

/** Locks an account and those that have taken its identities, which a decision about it can also change. */
export async function lockAccountsOf(ctx: Context, userId: string): Promise<void> {
  await lockAccount(ctx, userId);
  for (const successorId of await successorsOf(ctx, userId)) await lockAccountsOf(ctx, successorId);
}

/** A deleted account passes its sanctions on. A ban also erases the text that the member had left without a name. */
async function restrictDeletedAccount(ctx: Context, userId: string, restriction: Restriction): Promise<void> {
  await restrictIdentitiesOf(ctx, userId, restriction);
  if (restriction.isBarred) {
    await ctx.db.update(users).set({ isErasingText: true }).where(eq(users.id, userId));
    await scheduleCleanup(ctx, { userId, accountState: 'deleted', erasure: { eraseText: true, wasBanned: true } });
  }
  for (const successorId of await successorsOf(ctx, userId)) {
    // The update above waited for a sign-up that was under way, whose account is not locked yet.
    await lockAccount(ctx, successorId);
    await enforceOnAccount(ctx, successorId);
  }
}

/** Makes the account follow the sanctions that are in force against it. The caller holds `lockAccountsOf`. */
export async function enforceOnAccount(ctx: Context, userId: string): Promise<void> {
  const own = await accountSanctionsOf(ctx, userId);
  const restriction = strictestOf(ctx.clock.now(), [
    ...own.map(({ action, suspendedUntil }) => ({ isBarred: action === 'ban', suspendedUntil })),
    ...(await predecessorsOf(ctx, userId)),
  ]);

  const bannedAt = own.find(({ action, sanctionReason }) => action === 'ban' && hasVictim(sanctionReason))?.decidedAt;
  if (bannedAt) await keepConversationsOf(ctx, userId, later(bannedAt, SAFETY_LIMITS.evidenceDays * DAY));
  else await stopSavingConversationsOf(ctx, userId);

  if ((await ctx.db.$count(users, and(eq(users.id, userId), eq(users.accountState, 'deleted')))) > 0)
    return restrictDeletedAccount(ctx, userId, restriction);
  await restrictAccount(ctx, userId, restriction);
  if (restriction.isBarred)
    ctx.live.disconnect((await ctx.db.select().from(signIns).where(eq(signIns.userId, userId))).map(({ id }) => id));
}

export async function liftSuspensions(ctx: Context): Promise<void> {
  const lifted = await ctx.db
    .update(users)
    .set({ accountState: 'active', suspendedUntil: null })
    .where(and(eq(users.accountState, 'suspended'), lte(users.suspendedUntil, ctx.clock.now())))
    .returning({ id: users.id });
  for (const { id } of lifted) announceMemberChange(ctx, id);
}
