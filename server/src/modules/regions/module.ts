import { regionRoutes, searchRegions } from '@hanin/contract/regions';
import { handle, type Module } from '../../platform/module';
import { REGIONS } from './catalogue';

export const regionsModule: Module = {
  name: 'regions',
  routes: [
    handle(regionRoutes.list, ({ query }) => ({ items: searchRegions(REGIONS, query.q ?? ''), nextCursor: null })),
  ],
};
