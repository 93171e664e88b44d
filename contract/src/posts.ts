import * as z from 'zod';
import { defineErrors } from './errors';
import { PhotoUrl } from './media';
import { MemberCard } from './members';
import { RegionId } from './regions';
import { Done, Id, IdParams, pageOf, paging, readVersion, retryId, route } from './route';
import { text } from './text';
import { DAY, HOUR, Instant } from './time';

export const POST_LIMITS = {
  text: { min: 1, max: 500, multiline: true },
  lifetime: 48 * HOUR,
  urgent: { count: 2, within: DAY },
} as const;

export const NewQuickPost = z.object({
  ...retryId,
  /** The default is the member's current region. */
  regionId: RegionId.optional(),
  text: text(POST_LIMITS.text),
  photoUrl: PhotoUrl.nullish(),
  urgent: z.boolean().default(false),
});
export type NewQuickPost = z.output<typeof NewQuickPost>;

export const QuickPostChanges = NewQuickPost.pick({ text: true, photoUrl: true })
  .extend({ urgent: z.boolean(), ...readVersion })
  .partial();
export type QuickPostChanges = z.output<typeof QuickPostChanges>;

export const QuickPost = z.object({
  id: z.string(),
  version: z.number(),
  regionId: z.string(),
  text: z.string(),
  photoUrl: z.string().nullable(),
  urgent: z.boolean(),
  /** Only its author ever gets a hidden post. */
  hidden: z.boolean(),
  expiresAt: Instant,
  createdAt: Instant,
  author: MemberCard,
});
export type QuickPost = z.output<typeof QuickPost>;

export function isLive(post: Pick<QuickPost, 'expiresAt'>, now: number): boolean {
  return Date.parse(post.expiresAt) > now;
}

export const postErrors = defineErrors({
  urgent_limit: {
    status: 422,
    ko: '긴급 소식은 24시간에 {count}번까지 올릴 수 있어요. 긴급 표시를 끄면 바로 올릴 수 있어요.',
    en: 'The limit is {count} urgent posts in 24 hours. Turn urgent off to post this now.',
  },
});

export const postRoutes = {
  list: route({
    method: 'GET',
    path: '/quick-posts',
    access: 'read',
    summary: "A region's quick posts, or one member's: urgent ones first, then the newest",
    query: z.object({ regionId: RegionId.optional(), authorId: Id.optional(), ...paging }),
    response: pageOf(QuickPost),
  }),
  detail: route({
    method: 'GET',
    path: '/quick-posts/:id',
    access: 'read',
    summary: 'One quick post, until it expires',
    params: IdParams,
    response: QuickPost,
  }),
  create: route({
    method: 'POST',
    path: '/quick-posts',
    access: 'write',
    summary: 'Post for 48 hours. An urgent post notifies the members who are in the region',
    body: NewQuickPost,
    publicText: ['text'],
    response: QuickPost,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/quick-posts/:id',
    access: 'write',
    summary: 'Correct your quick post. It expires when it would have, and an urgent one is not announced again',
    params: IdParams,
    body: QuickPostChanges,
    publicText: ['text'],
    response: QuickPost,
  }),
  remove: route({
    method: 'DELETE',
    path: '/quick-posts/:id',
    access: 'read',
    summary: 'Delete your quick post',
    params: IdParams,
    response: Done,
  }),
};
