import { audienceErrors } from '@hanin/contract/audiences';
import { eq } from 'drizzle-orm';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { Refusal } from '../../platform/refusal';
import { updateProfile } from '../members/profile';
import { readMe } from '../members/queries';
import { whereabouts } from '../members/tables';
import { lockMember } from '../members/whereabouts';
import { leaveLounges } from './lounges';

export function arrive(ctx: Context, viewer: Viewer): Promise<void> {
  return ctx.transaction(async () => {
    const { status, homeRegionId, currentRegionId } = await lockMember(ctx, viewer.id);
    if (status !== 'planning' || homeRegionId === currentRegionId) throw new Refusal(audienceErrors.no_destination);
    await updateProfile(ctx, viewer, { status: 'resident', homeRegionId: currentRegionId });
    await ctx.db.update(whereabouts).set({ arrivedAt: ctx.clock.now() }).where(eq(whereabouts.userId, viewer.id));
  });
}

export function endTrip(ctx: Context, viewer: Viewer): Promise<void> {
  return ctx.transaction(async () => {
    const { status, homeRegionId, currentRegionId } = await lockMember(ctx, viewer.id);
    const { trip } = await readMe(ctx, viewer.id);
    await leaveLounges(ctx, viewer.id, [trip?.regionId ?? currentRegionId]);
    await updateProfile(ctx, viewer, {
      status: status === 'traveller' ? 'resident' : status,
      currentRegionId: homeRegionId,
      trip: null,
    });
  });
}
