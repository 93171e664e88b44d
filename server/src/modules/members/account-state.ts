import type { AccountState } from '@hanin/contract/members';
import type { Context } from '../../platform/context';

export const MEMBER_CHANGED = 'member-changed';

/** A suspension ends on time, whenever the sweep gets to the row. */
export function accountStateAt(
  now: Date,
  { accountState, suspendedUntil }: { accountState: AccountState; suspendedUntil: Date | null },
): AccountState {
  return accountState === 'suspended' && suspendedUntil && suspendedUntil <= now ? 'active' : accountState;
}

/** Call after changing a member's state, role, region or sign-ins: every process and device drops its copy. */
export function announceMemberChange(ctx: Context, userId: string): void {
  ctx.live.signal(MEMBER_CHANGED, userId);
  ctx.live.refresh([userId], ['me']);
}
