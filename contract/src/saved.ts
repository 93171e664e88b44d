import * as z from 'zod';
import { typesWith } from './content';
import { defineErrors } from './errors';
import { Done, Id, pageOf, paging, route } from './route';

export const SAVED_LIMIT = 500;

const SavedType = z.enum(typesWith('save'));
export const SavedTarget = z.object({ type: SavedType, id: Id });
export type SavedTarget = z.output<typeof SavedTarget>;

/** An item of any kind, as saved items and search results show it. */
export const ItemCard = z.object({
  type: SavedType,
  id: z.string(),
  title: z.string(),
  /** The app path that opens it. */
  link: z.string(),
  /** The start of an answer, whose title is its question's. */
  excerpt: z.string().optional(),
});
export type ItemCard = z.output<typeof ItemCard>;

export const savedErrors = defineErrors({
  too_many_saved: {
    status: 422,
    ko: `${SAVED_LIMIT}개까지 저장할 수 있어요. 저장한 글을 몇 개 정리해 주세요.`,
    en: `You can save ${SAVED_LIMIT} items. Remove a few first.`,
  },
});

const onItem = { path: '/saved/:type/:id', access: 'read', params: SavedTarget, response: Done } as const;

export const savedRoutes = {
  list: route({
    method: 'GET',
    path: '/saved',
    access: 'read',
    summary: 'What you saved and may still see, latest first',
    query: z.object({ ...paging, type: SavedType.optional() }),
    response: pageOf(ItemCard),
  }),
  ids: route({
    method: 'GET',
    path: '/saved/ids',
    access: 'read',
    summary: 'The ids of all those items',
    response: z.object({ ids: z.array(z.string()) }),
  }),
  save: route({ ...onItem, method: 'PUT', summary: 'Save an item. Nobody else learns of it' }),
  remove: route({ ...onItem, method: 'DELETE', summary: 'Take an item off your saved list' }),
};
