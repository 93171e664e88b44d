import type { AccountState } from '@hanin/contract/members';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { users } from './tables';

export const MEMBER_CHANGED = 'member-changed';

/** A suspension ends on time, whenever the sweep gets to the row. */
export function accountStateAt(
  now: Date,
  { accountState, suspendedUntil }: { accountState: AccountState; suspendedUntil: Date | null },
): AccountState {
  return accountState === 'suspended' && suspendedUntil && suspendedUntil <= now ? 'active' : accountState;
}

export async function isBanned(ctx: Context, userId: string): Promise<boolean> {
  return (await ctx.db.$count(users, and(eq(users.id, userId), eq(users.accountState, 'banned')))) > 0;
}

/** Call after changing a member's state, role, region or sign-ins: every process and device drops its copy. */
export function announceMemberChange(ctx: Context, userId: string): void {
  ctx.live.signal(MEMBER_CHANGED, userId);
  ctx.live.refresh([userId], ['me']);
}
