import { audienceRoutes } from '@hanin/contract/audiences';
import { destinationRoutes } from '@hanin/contract/plans';
import { handle, type Module } from '../../platform/module';
import { wholePage } from '../../platform/paging';
import { readPlans } from '../members/plans';
import { readMe } from '../members/queries';
import { readCityFacts } from './city-facts';
import { arrive, endTrip } from './journeys';
import { noteVisit, reviewStays, sweepLounges } from './lounge-stays';
import { enterLounge, leaveEveryLounge } from './lounges';

export const audiencesModule: Module = {
  name: 'audiences',
  routes: [
    handle(audienceRoutes.enterLounge, async ({ ctx, viewer, body }) => ({
      roomId: await enterLounge(ctx, viewer.id, body.regionId),
    })),
    handle(audienceRoutes.arrive, ({ ctx, viewer }) =>
      arrive(ctx, viewer, viewer.currentRegionId).then(() => readMe(ctx, viewer.id)),
    ),
    handle(audienceRoutes.arriveIn, ({ ctx, viewer, params }) =>
      arrive(ctx, viewer, params.regionId).then(() => readMe(ctx, viewer.id)),
    ),
    handle(audienceRoutes.endTrip, ({ ctx, viewer }) => endTrip(ctx, viewer).then(() => readMe(ctx, viewer.id))),
    handle(destinationRoutes.facts, async ({ ctx, viewer }) => {
      const { destinations } = await readPlans(ctx, viewer.id);
      return wholePage(await Promise.all(destinations.map(({ regionId }) => readCityFacts(ctx, viewer.id, regionId))));
    }),
  ],
  sweeps: [sweepLounges],
  plansChanged: reviewStays,
  roomSeen: noteVisit,
  withdraw: leaveEveryLounge,
};
