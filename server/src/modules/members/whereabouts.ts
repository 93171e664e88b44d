import { HOME_RULE, memberErrors, type Whereabouts } from '@hanin/contract/members';
import { DAY } from '@hanin/contract/time';
import { eq } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { singleRow } from '../../platform/database/rows';
import { Refusal } from '../../platform/refusal';
import { users, whereabouts } from './tables';

const RECENT_REGIONS = 5;

export function homeLockedUntil(now: Date, homeChangedAt: Date | null): Date | null {
  const until = homeChangedAt && later(homeChangedAt, HOME_RULE.changeEvery);
  return until && until > now ? until : null;
}

/** Holds the member's row until the transaction ends, so that two changes at once cannot both pass a rule. */
export async function lockMember(ctx: Context, userId: string): Promise<typeof users.$inferSelect> {
  return singleRow(await ctx.db.select().from(users).where(eq(users.id, userId)).for('no key update'));
}

/** Applies the home rule and keeps plans and history. Call it in the transaction, before `users` changes. */
export async function recordWhereabouts(ctx: Context, userId: string, changes: Partial<Whereabouts>): Promise<void> {
  const before = await lockMember(ctx, userId);
  const [kept] = await ctx.db.select().from(whereabouts).where(eq(whereabouts.userId, userId));
  const {
    status = before.status,
    homeRegionId = before.homeRegionId,
    currentRegionId = before.currentRegionId,
    trip,
    moveMonth,
  } = changes;
  const now = ctx.clock.now();
  const next: typeof whereabouts.$inferInsert = { ...kept, userId };

  if (homeRegionId !== before.homeRegionId) {
    const until = homeLockedUntil(now, kept?.homeChangedAt ?? null);
    if (until) {
      const days = Math.ceil((until.getTime() - now.getTime()) / DAY);
      throw new Refusal(memberErrors.home_locked, { field: 'homeRegionId', slots: { days } });
    }
    if (now >= later(before.createdAt, HOME_RULE.freeFor)) next.homeChangedAt = now;
    next.arrivedAt = null;
  }
  if (currentRegionId !== before.currentRegionId) {
    const earlier = (kept?.recentRegionIds ?? []).filter((id) => id !== currentRegionId);
    next.recentRegionIds = [before.currentRegionId, ...earlier].slice(0, RECENT_REGIONS);
  }
  if (trip !== undefined) next.trip = trip && { regionId: currentRegionId, ...trip };
  if (next.trip?.regionId === homeRegionId) next.trip = null;
  if (moveMonth !== undefined) next.moveMonth = moveMonth;
  if (status !== 'planning') next.moveMonth = null;

  await ctx.db.insert(whereabouts).values(next).onConflictDoUpdate({ target: whereabouts.userId, set: next });
}
