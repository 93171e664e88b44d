import * as z from 'zod';
import { typesWith } from './content';
import { RegionId } from './regions';
import { pageOf, paging, route } from './route';
import { ItemCard } from './saved';
import { text } from './text';

export const searchRoutes = {
  search: route({
    method: 'GET',
    path: '/search',
    access: 'read',
    summary: "A region's meetups, questions, listings, quick posts and articles that hold every word, newest first",
    query: z.object({
      ...paging,
      regionId: RegionId.optional(),
      q: text({ min: 1, max: 60 }),
      type: z.enum(typesWith('search')).optional(),
    }),
    response: pageOf(ItemCard),
  }),
};
