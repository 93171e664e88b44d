import { HOME_RULE, memberErrors, type Whereabouts } from '@hanin/contract/members';
import { and, eq } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { singleRow } from '../../platform/database/rows';
import { refuseEarlyChange } from './change-intervals';
import { removeDestination } from './destinations';
import { announcePlansChange } from './plans';
import { trips, users, whereabouts } from './tables';

type User = typeof users.$inferSelect;

const RECENT_REGIONS = 5;

/** Holds the member's row until the transaction ends, so that two changes at once cannot both pass a rule. */
export async function lockMember(ctx: Context, userId: string): Promise<User> {
  return singleRow(await ctx.db.select().from(users).where(eq(users.id, userId)).for('no key update'));
}

/** Applies the home rule and keeps the history of regions. `before` is the member's locked row. */
export async function recordWhereabouts(
  ctx: Context,
  before: User,
  { homeRegionId, currentRegionId }: Pick<Whereabouts, 'homeRegionId' | 'currentRegionId'>,
): Promise<void> {
  if (homeRegionId === before.homeRegionId && currentRegionId === before.currentRegionId) return;
  const [kept] = await ctx.db.select().from(whereabouts).where(eq(whereabouts.userId, before.id));
  const now = ctx.clock.now();
  const next: typeof whereabouts.$inferInsert = { ...kept, userId: before.id };

  if (homeRegionId !== before.homeRegionId) {
    const changedAt = kept?.homeChangedAt ?? null;
    refuseEarlyChange(now, changedAt, HOME_RULE.changeEvery, memberErrors.home_locked, 'homeRegionId');
    if (now >= later(before.createdAt, HOME_RULE.freeFor)) next.homeChangedAt = now;
    next.arrivedAt = null;
  }
  if (currentRegionId !== before.currentRegionId) {
    const earlier = (kept?.recentRegionIds ?? []).filter((id) => id !== currentRegionId);
    next.recentRegionIds = [before.currentRegionId, ...earlier].slice(0, RECENT_REGIONS);
  }
  await ctx.db.insert(whereabouts).values(next).onConflictDoUpdate({ target: whereabouts.userId, set: next });
}

/** Nobody travels or moves to the city in which they live. Call it once the new home is stored. */
export async function dropPlansAtHome(ctx: Context, userId: string, homeRegionId: string): Promise<void> {
  await ctx.db.delete(trips).where(and(eq(trips.userId, userId), eq(trips.regionId, homeRegionId)));
  await removeDestination(ctx, userId, homeRegionId);
  await announcePlansChange(ctx, userId);
}
