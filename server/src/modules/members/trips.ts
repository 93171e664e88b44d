import { randomUUID } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import { PLAN_LIMITS, planErrors, type NewTrip, type Trip, type TripChanges } from '@hanin/contract/plans';
import { and, eq, lt } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { deleteInBatches } from '../../platform/database/batches';
import { singleRow } from '../../platform/database/rows';
import { orRefuse, Refusal } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { regionOf } from '../regions/catalogue';
import { endOfDay, momentOf } from '../regions/wall-clock';
import { announcePlansChange, lockPlans, type Plans } from './plans';
import { trips } from './tables';

type Visit = Omit<NewTrip, 'id'>;
type Span = Record<'startsAt' | 'endsAt', Date>;

/** The moments at which days in a region begin and end. It refuses days that are over, blaming `field`. */
export function spanOf(now: Date, { regionId, from, to }: Visit, field = 'to'): Span {
  const { timeZone } = regionOf(regionId);
  if (to < from) throw new Refusal(planErrors.days_reversed, { field });
  const endsAt = endOfDay(to, timeZone);
  if (endsAt <= now) throw new Refusal(planErrors.days_in_past, { field });
  return { startsAt: momentOf(from, timeZone), endsAt };
}

function columnsOf(ctx: Context, plans: Plans, { regionId, from, to }: Visit): Visit & Span {
  if (regionId === plans.homeRegionId) throw new Refusal(planErrors.plan_at_home, { field: 'regionId' });
  return { regionId, from, to, ...spanOf(ctx.clock.now(), { regionId, from, to }) };
}

export async function addTrip(ctx: Context, userId: string, { id = randomUUID(), ...visit }: NewTrip): Promise<Trip> {
  const plans = await lockPlans(ctx, userId);
  const firstAttempt = [...plans.trips, ...plans.pastTrips].find((trip) => trip.id === id);
  if (firstAttempt) return firstAttempt;
  if (plans.trips.length >= PLAN_LIMITS.trips) throw new Refusal(planErrors.too_many_trips);
  const [trip] = await ctx.db
    .insert(trips)
    .values({ id, userId, ...columnsOf(ctx, plans, visit), createdAt: ctx.clock.now() })
    .onConflictDoNothing()
    .returning();
  await announcePlansChange(ctx, userId);
  return orRefuse(trip, commonErrors.id_taken);
}

export async function changeTrip(ctx: Context, userId: string, id: string, changes: TripChanges): Promise<Trip> {
  const plans = await lockPlans(ctx, userId);
  const stored = orRefuse(plans.trips.find((trip) => trip.id === id));
  const changed = await ctx.db
    .update(trips)
    .set({ version: nextVersion(stored, changes), ...columnsOf(ctx, plans, { ...stored, ...changes }) })
    .where(eq(trips.id, id))
    .returning();
  await announcePlansChange(ctx, userId);
  return singleRow(changed);
}

export async function removeTrip(ctx: Context, userId: string, id: string): Promise<void> {
  await lockPlans(ctx, userId);
  const [removed] = await ctx.db
    .delete(trips)
    .where(and(eq(trips.id, id), eq(trips.userId, userId)))
    .returning({ id: trips.id });
  orRefuse(removed);
  await announcePlansChange(ctx, userId);
}

export function forgetPastTrips(ctx: Context): Promise<void> {
  return deleteInBatches(ctx, trips, lt(trips.endsAt, later(ctx.clock.now(), -PLAN_LIMITS.pastTripKeptFor)));
}
