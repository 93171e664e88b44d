import { typesWith } from '@hanin/contract/content';
import { searchRoutes } from '@hanin/contract/search';
import { kindOf } from '../../platform/content';
import { handle, type Module } from '../../platform/module';
import { mapPage, mergePages } from '../../platform/paging';
import { regionOf } from '../regions/catalogue';

export const searchModule: Module = {
  name: 'search',
  routes: [
    handle(searchRoutes.search, async ({ ctx, viewer, query }) => {
      const regionId = regionOf(query.regionId ?? viewer.currentRegionId).id;
      const pages = (query.type ? [query.type] : typesWith('search')).map(async (type) => {
        const page = await kindOf(ctx, type).search(ctx, viewer.id, { ...query, regionId });
        return mapPage(page, (card) => ({ ...card, type }));
      });
      return mergePages(await Promise.all(pages), query.limit, ['desc', 'at']);
    }),
  ],
};
