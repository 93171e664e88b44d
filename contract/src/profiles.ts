import * as z from 'zod';
import { typesWith } from './content';
import { IdParams, pageOf, paging, route } from './route';
import { Instant } from './time';

export const ACTIVITY_KINDS = ['hosted', 'joined', 'posts'] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** Something that a member has done. Nothing upcoming is ever listed. */
export const Activity = z.object({
  id: z.string(),
  type: z.enum(['meetup', ...typesWith('profile')]),
  /** Empty for someone else's session of a group that still meets, or of an unlisted meetup. */
  title: z.string(),
  regionId: z.string(),
  at: Instant,
  /** The app path of the item. Null whenever the title is withheld. */
  link: z.string().nullable(),
});
export type Activity = z.output<typeof Activity>;

export const profileRoutes = {
  activity: route({
    method: 'GET',
    path: '/users/:id/activity',
    access: 'read',
    summary: "A member's past sessions or posts, newest first",
    params: IdParams,
    query: z.object({ kind: z.enum(ACTIVITY_KINDS).default('hosted'), ...paging }),
    response: pageOf(Activity),
  }),
};
