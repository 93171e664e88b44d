import { regionRoutes } from '@hanin/contract/regions';
import { handle, type Module } from '../../platform/module';
import { REGIONS } from './catalogue';
import { searchRegions } from './search';

export const regionsModule: Module = {
  name: 'regions',
  routes: [
    handle(regionRoutes.list, async ({ query }) => ({
      items: query.q ? await searchRegions(query.q) : [...REGIONS],
      nextCursor: null,
    })),
  ],
};
