import { audienceErrors } from '@hanin/contract/audiences';
import { standingByPlans } from '@hanin/contract/members';
import type { Trip } from '@hanin/contract/plans';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { lockPlans, todayIn } from '../members/plans';
import { updateProfile } from '../members/profile';
import { whereabouts } from '../members/tables';
import { removeTrip } from '../members/trips';
import { leaveLounge } from './lounges';

export async function arrive(ctx: Context, viewer: Viewer, regionId: string): Promise<void> {
  const plans = await lockPlans(ctx, viewer.id);
  if (standingByPlans(plans, regionId) !== 'planning') throw new Refusal(audienceErrors.no_destination);
  await updateProfile(ctx, viewer, { homeRegionId: regionId, currentRegionId: regionId });
  await ctx.db.update(whereabouts).set({ arrivedAt: ctx.clock.now() }).where(eq(whereabouts.userId, viewer.id));
}

/** Ends the trip that is under way, or else the one to the current region. Other trips stay. */
export async function endTrip(ctx: Context, viewer: Viewer): Promise<void> {
  const { homeRegionId, trips, pastTrips } = await lockPlans(ctx, viewer.id);
  const isHere = ({ regionId }: Trip): boolean => regionId === viewer.currentRegionId;
  const underWay = trips.findLast(({ regionId, from }) => from <= todayIn(ctx.clock.now(), regionId));
  const trip = underWay ?? pastTrips.findLast(isHere) ?? trips.find(isHere);
  await leaveLounge(ctx, viewer.id, trip?.regionId ?? viewer.currentRegionId);
  if (trip) await removeTrip(ctx, viewer.id, trip.id);
  await updateProfile(ctx, viewer, { currentRegionId: homeRegionId });
}
