import { audienceRoutes } from '@hanin/contract/audiences';
import { eq } from 'drizzle-orm';
import { handle, type Module } from '../../platform/module';
import { readMe } from '../members/queries';
import { arrive, endTrip } from './journeys';
import { endLoungeStays, enterLounge, leaveEveryLounge, leaveWhereNoTraveller, planDeparture } from './lounges';
import { departures } from './tables';

export const audiencesModule: Module = {
  name: 'audiences',
  routes: [
    handle(audienceRoutes.enterLounge, async ({ ctx, viewer, body }) => ({
      roomId: await enterLounge(ctx, viewer.id, body.regionId),
    })),
    handle(audienceRoutes.arrive, ({ ctx, viewer }) => arrive(ctx, viewer).then(() => readMe(ctx, viewer.id))),
    handle(audienceRoutes.endTrip, ({ ctx, viewer }) => endTrip(ctx, viewer).then(() => readMe(ctx, viewer.id))),
  ],
  sweeps: [endLoungeStays],
  async profileChanged(ctx, userId, { status, homeRegionId, currentRegionId, trip }) {
    if (trip !== undefined) await planDeparture(ctx, userId, (await readMe(ctx, userId)).currentRegionId);
    if (status || homeRegionId || currentRegionId) await leaveWhereNoTraveller(ctx, userId);
    ctx.live.refresh([userId], ['home']);
  },
  withdraw: leaveEveryLounge,
  async erase(ctx, userId) {
    await ctx.db.delete(departures).where(eq(departures.userId, userId));
  },
};
