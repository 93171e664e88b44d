import type { Whereabouts } from '@hanin/contract/members';
import type { Context } from '../../platform/context';
import { removeDestination, saveDestination } from './destinations';
import { lockPlans } from './plans';
import { addTrip, changeTrip, removeTrip, spanOf } from './trips';

/** Applies the `status`, `trip` and `moveMonth` of a sign-up or of `PATCH /me`, which describe one region's plan. */
export async function setPlanFor(
  ctx: Context,
  userId: string,
  regionId: string,
  { status, trip, moveMonth }: Partial<Whereabouts>,
): Promise<void> {
  if (status === undefined && trip === undefined && moveMonth === undefined) return;
  const plans = await lockPlans(ctx, userId);
  if (regionId === plans.homeRegionId) return;

  const isDestination = status ? status === 'planning' : plans.destinations.some((each) => each.regionId === regionId);
  if (isDestination) await saveDestination(ctx, userId, regionId, { moveMonth });
  else await removeDestination(ctx, userId, regionId);

  const stored = plans.trips.find((each) => each.regionId === regionId);
  if (trip) {
    // Checked here first, so that a refusal names the field as this request spells it.
    spanOf(ctx.clock.now(), { regionId, ...trip }, 'trip.to');
    await (stored ? changeTrip(ctx, userId, stored.id, trip) : addTrip(ctx, userId, { regionId, ...trip }));
  } else if (trip === null && stored) {
    await removeTrip(ctx, userId, stored.id);
  }
}
