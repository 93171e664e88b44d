import * as z from 'zod';
import { PhotoUrl } from './media';
import { MemberCard } from './members';
import { RegionId } from './regions';
import { Done, IdParams, pageOf, paging, readVersion, retryId, route } from './route';
import { text } from './text';
import { Instant } from './time';

export const ARTICLE_STATES = ['draft', 'published'] as const;
export type ArticleState = (typeof ARTICLE_STATES)[number];

export const ARTICLE_LIMITS = {
  title: { min: 2, max: 80 },
  bodyMarkdown: { min: 1, max: 20_000, multiline: true },
} as const;

const ArticleFields = z.object({
  regionId: RegionId,
  title: text(ARTICLE_LIMITS.title),
  coverUrl: PhotoUrl.nullish(),
  bodyMarkdown: text(ARTICLE_LIMITS.bodyMarkdown),
  state: z.enum(ARTICLE_STATES),
});

export const NewArticle = ArticleFields.extend({ ...retryId, state: ArticleFields.shape.state.default('draft') });
export type NewArticle = z.output<typeof NewArticle>;

export const ArticleChanges = ArticleFields.partial().extend(readVersion);
export type ArticleChanges = z.output<typeof ArticleChanges>;

export const ArticleCard = z.object({
  id: z.string(),
  regionId: z.string(),
  title: z.string(),
  coverUrl: z.string().nullable(),
  state: z.enum(ARTICLE_STATES),
  /** When it was first published. */
  publishedAt: Instant.nullable(),
  updatedAt: Instant,
  author: MemberCard,
});
export type ArticleCard = z.output<typeof ArticleCard>;

export const Article = ArticleCard.extend({ bodyMarkdown: z.string(), version: z.number() });
export type Article = z.output<typeof Article>;

const PUBLIC_TEXT = ['title', 'bodyMarkdown'];

export const articleRoutes = {
  list: route({
    method: 'GET',
    path: '/articles',
    access: 'read',
    summary: "A region's published articles, newest first. Editors may ask for drafts",
    query: z.object({ regionId: RegionId.optional(), state: z.enum(ARTICLE_STATES).optional(), ...paging }),
    response: pageOf(ArticleCard),
  }),
  detail: route({
    method: 'GET',
    path: '/articles/:id',
    access: 'read',
    summary: 'One article. A draft reaches editors only',
    params: IdParams,
    response: Article,
  }),
  create: route({
    method: 'POST',
    path: '/articles',
    access: 'editor',
    summary: 'Write an article, as a draft unless `state` is `published`',
    body: NewArticle,
    publicText: PUBLIC_TEXT,
    response: Article,
    status: 201,
  }),
  update: route({
    method: 'PATCH',
    path: '/articles/:id',
    access: 'editor',
    summary: 'Edit an article, publish it or take it back to draft',
    params: IdParams,
    body: ArticleChanges,
    publicText: PUBLIC_TEXT,
    response: Article,
  }),
  remove: route({
    method: 'DELETE',
    path: '/articles/:id',
    access: 'editor',
    summary: 'Delete an article',
    params: IdParams,
    response: Done,
  }),
};
