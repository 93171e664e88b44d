import { homeRoutes } from '@hanin/contract/home';
import { handle, type Module } from '../../platform/module';
import { regionOf } from '../regions/catalogue';
import { readHome } from './front-page';

export const homeModule: Module = {
  name: 'home',
  routes: [
    handle(homeRoutes.read, ({ ctx, viewer, query }) =>
      readHome(ctx, viewer, regionOf(query.regionId ?? viewer.currentRegionId), query.tripId),
    ),
  ],
};
