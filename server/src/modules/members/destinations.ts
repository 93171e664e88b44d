import {
  CHECKLIST_TOPICS,
  PLAN_LIMITS,
  planErrors,
  type Destination,
  type DestinationChanges,
} from '@hanin/contract/plans';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { regionOf } from '../regions/catalogue';
import { announcePlansChange, isPastMonth, lockPlans } from './plans';
import { destinations, users } from './tables';

export async function saveDestination(
  ctx: Context,
  userId: string,
  regionId: string,
  { moveMonth, checklist }: DestinationChanges,
): Promise<Destination> {
  const plans = await lockPlans(ctx, userId);
  const stored = plans.destinations.find((each) => each.regionId === regionId);
  if (regionOf(regionId).id === plans.homeRegionId) throw new Refusal(planErrors.plan_at_home, { field: 'regionId' });
  if (!stored && plans.destinations.length >= PLAN_LIMITS.destinations)
    throw new Refusal(planErrors.too_many_destinations);
  if (moveMonth && isPastMonth(ctx.clock.now(), regionId, moveMonth))
    throw new Refusal(planErrors.month_in_past, { field: 'moveMonth' });

  const details = {
    moveMonth: moveMonth === undefined ? (stored?.moveMonth ?? null) : moveMonth,
    doneTopics: CHECKLIST_TOPICS.filter((topic) => checklist?.[topic] ?? stored?.doneTopics.includes(topic)),
  };
  await ctx.db
    .insert(destinations)
    .values({ userId, regionId, ...details })
    .onConflictDoUpdate({ target: [destinations.userId, destinations.regionId], set: details });
  if (!stored) {
    const destinationIds = [...plans.destinations.map((each) => each.regionId), regionId];
    await ctx.db.update(users).set({ destinationIds }).where(eq(users.id, userId));
  }
  await announcePlansChange(ctx, userId);
  return { regionId, ...details };
}

export async function removeDestination(ctx: Context, userId: string, regionId: string): Promise<void> {
  const plans = await lockPlans(ctx, userId);
  if (!plans.destinations.some((each) => each.regionId === regionId)) return;
  await ctx.db.delete(destinations).where(and(eq(destinations.userId, userId), eq(destinations.regionId, regionId)));
  await ctx.db
    .update(users)
    .set({ destinationIds: sql`array_remove(${users.destinationIds}, ${regionId}::text)` })
    .where(eq(users.id, userId));
  await announcePlansChange(ctx, userId);
}
