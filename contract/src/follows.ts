import * as z from 'zod';
import { CATEGORIES } from './meetups';
import { RegionId } from './regions';
import { Done, Id, pageOf, route } from './route';

export const FollowedCategory = z.object({ regionId: RegionId, category: z.enum(CATEGORIES) });
export type FollowedCategory = z.output<typeof FollowedCategory>;

const onCategory = {
  path: '/follows/categories/:regionId/:category',
  access: 'read',
  params: FollowedCategory,
  response: Done,
} as const;

const onQuestion = {
  path: '/follows/questions/:questionId',
  access: 'read',
  params: z.object({ questionId: Id }),
  response: Done,
} as const;

export const followRoutes = {
  categories: route({
    method: 'GET',
    path: '/follows/categories',
    access: 'read',
    summary: 'The categories that you follow, in every region',
    response: pageOf(FollowedCategory),
  }),
  followCategory: route({
    ...onCategory,
    method: 'PUT',
    summary: "Hear of a category's new meetups in a region, at most once a day",
  }),
  unfollowCategory: route({ ...onCategory, method: 'DELETE', summary: 'Stop following a category' }),
  followQuestion: route({ ...onQuestion, method: 'PUT', summary: "Hear of a question's new answers" }),
  unfollowQuestion: route({ ...onQuestion, method: 'DELETE', summary: 'Stop following a question' }),
};
