import { hasAbility } from '@hanin/contract/content';
import type { CaseState } from '@hanin/contract/moderation';
import { and, eq, inArray, lte, ne } from 'drizzle-orm';
import { kindOf } from '../../platform/content';
import type { Context } from '../../platform/context';
import { signIns } from '../auth/tables';
import { setPhotosTakenDown } from '../media/photos';
import { announceMemberChange } from '../members/account-state';
import { scheduleCleanup } from '../members/cleanup';
import { users } from '../members/tables';
import { cases, type CaseRow } from './tables';

export type Target = Pick<CaseRow, 'targetType' | 'targetId'>;

/** The states in which a sanction is in force. */
export const IN_FORCE: CaseState[] = ['actioned', 'appealed', 'upheld'];

export const ofTarget = ({ targetType, targetId }: Target): ReturnType<typeof and> =>
  and(eq(cases.targetId, targetId), eq(cases.targetType, targetType));

function hides({ state, action, autoHidden, targetType }: CaseRow): boolean {
  if (state === 'open') return autoHidden;
  // A suspension ends by itself, so it must not leave a profile hidden.
  return IN_FORCE.includes(state) && (action === 'hide' || targetType !== 'user');
}

async function casesHiding(ctx: Context, target: Target): Promise<CaseRow[]> {
  return (await ctx.db.select().from(cases).where(ofTarget(target))).filter(hides);
}

export async function isHidden(ctx: Context, target: Target): Promise<boolean> {
  return (await casesHiding(ctx, target)).length > 0;
}

/** Makes the item follow its cases, so that undoing one case never undoes another. */
export async function enforceOnItem(ctx: Context, target: Target): Promise<void> {
  const { targetType, targetId } = target;
  const hiding = await casesHiding(ctx, target);
  const byModerator = hiding.some(({ state }) => state !== 'open');
  await kindOf(ctx, targetType).moderation.setHidden(ctx, targetId, hiding.length > 0, { byModerator });
  // Reports alone leave the photos to those who still see the item.
  if (hasAbility(targetType, 'photos')) await setPhotosTakenDown(ctx, { kind: targetType, id: targetId }, byModerator);
}

/** Makes the account follow the sanctions that are in force against it. The caller holds `lockAccount`. */
export async function enforceOnAccount(ctx: Context, userId: string): Promise<void> {
  const inForce = await ctx.db
    .select()
    .from(cases)
    .where(and(eq(cases.authorId, userId), inArray(cases.state, IN_FORCE)));
  const until = new Date(Math.max(0, ...inForce.map(({ suspendedUntil }) => suspendedUntil?.getTime() ?? 0)));
  const accountState = inForce.some(({ action }) => action === 'ban')
    ? 'banned'
    : until > ctx.clock.now()
      ? 'suspended'
      : 'active';

  await ctx.db
    .update(users)
    .set({ accountState, suspendedUntil: accountState === 'suspended' ? until : null })
    .where(and(eq(users.id, userId), ne(users.accountState, 'deleted')));
  if (accountState !== 'active') await scheduleCleanup(ctx, { userId, accountState });
  announceMemberChange(ctx, userId);
  ctx.live.refresh([userId], ['sanctions']);
  if (accountState === 'banned')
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
