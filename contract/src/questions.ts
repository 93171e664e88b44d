import * as z from 'zod';
import { defineErrors } from './errors';
import { PhotoUrl } from './media';
import { MemberCard, Standing } from './members';
import { RegionId } from './regions';
import { Done, Id, IdParams, pageOf, paging, QueryFlag, readVersion, retryId, route } from './route';
import { text } from './text';
import { DAY, Instant } from './time';

export const QUESTION_AUDIENCES = ['residents', 'travellers'] as const;
export const TOPICS = ['visa', 'housing', 'work', 'school', 'health', 'money', 'transport', 'food', 'other'] as const;
export type Topic = (typeof TOPICS)[number];

export const QUESTION_LIMITS = {
  title: { min: 2, max: 100 },
  body: { max: 3000, multiline: true },
  answer: { min: 1, max: 3000, multiline: true },
  repliesEach: 50,
} as const;

/** How often a resident hears of a new question, and how many guides, or else other residents, hear of each. */
export const GUIDE_NOTICES = { max: 3, withinMs: DAY, guidesEach: 30, residentsEach: 10 } as const;

const Audience = z.enum(QUESTION_AUDIENCES);
const Topic = z.enum(TOPICS);

const QuestionFields = z.object({
  topic: Topic,
  title: text(QUESTION_LIMITS.title),
  body: text(QUESTION_LIMITS.body),
  photoUrl: PhotoUrl.nullish(),
  audience: Audience,
  /** It is listed in every region of the country. */
  countryWide: z.boolean().optional(),
});

export const NewQuestion = QuestionFields.extend({
  ...retryId,
  regionId: RegionId,
  /** Left out, it is suggested from the title. */
  topic: Topic.optional(),
  body: QuestionFields.shape.body.default(''),
});
export type NewQuestion = z.output<typeof NewQuestion>;

export const QuestionChanges = QuestionFields.partial().extend(readVersion);
export type QuestionChanges = z.output<typeof QuestionChanges>;

export const QuestionCard = z.object({
  id: z.string(),
  version: z.number(),
  regionId: z.string(),
  countryWide: z.boolean(),
  audience: Audience,
  topic: Topic,
  title: z.string(),
  body: z.string(),
  photoUrl: z.string().nullable(),
  /** With the standing that they asked with. */
  author: MemberCard,
  answerCount: z.number(),
  helpfulAnswerId: z.string().nullable(),
  /** The start of the helpful answer, if you may see it. */
  helpful: z.object({ excerpt: z.string(), standing: Standing }).nullable(),
  helpfulAuthor: MemberCard.pick({ nickname: true, photoUrl: true }).nullable(),
  /** Reports hid it. Only its author still gets it. */
  underReview: z.boolean(),
  createdAt: Instant,
  editedAt: Instant.nullable(),
});
export type QuestionCard = z.output<typeof QuestionCard>;

export const QuestionDetail = QuestionCard.extend({
  following: z.boolean(),
  /** How many residents were told of it. Only the asker gets this, and only if residents were asked. */
  askedCount: z.number().nullable(),
});
export type QuestionDetail = z.output<typeof QuestionDetail>;

const AnswerFields = z.object({ body: text(QUESTION_LIMITS.answer) });
export const NewAnswer = AnswerFields.extend({
  ...retryId,
  questionId: Id,
  /** The answer that this replies to. A reply to a reply goes under the same answer. */
  parentId: Id.nullish(),
});
export type NewAnswer = z.output<typeof NewAnswer>;

export const AnswerChanges = AnswerFields.extend(readVersion);
export type AnswerChanges = z.output<typeof AnswerChanges>;

export const Reply = z.object({
  id: z.string(),
  version: z.number(),
  questionId: z.string(),
  parentId: z.string().nullable(),
  /** Empty once its author has closed the account and erased their words. */
  body: z.string(),
  /** With the standing that they answered with. */
  author: MemberCard,
  isResident: z.boolean(),
  /** Where the author lives. Null once their account is deleted. */
  homeRegionId: z.string().nullable(),
  /** The author's settings let you message them. */
  acceptsChat: z.boolean(),
  helpful: z.boolean(),
  createdAt: Instant,
  editedAt: Instant.nullable(),
});
export type Reply = z.output<typeof Reply>;

/** An answer has the same fields as a reply, and its replies, oldest first. */
export const Answer = Reply.extend({ replies: z.array(Reply) });
export type Answer = z.output<typeof Answer>;

export const GuideTopics = z.object({ topics: z.array(Topic).max(TOPICS.length) });
export const Guide = MemberCard.extend({ topics: z.array(Topic), helpfulCount: z.number(), acceptsChat: z.boolean() });
export type Guide = z.output<typeof Guide>;

export const questionErrors = defineErrors({
  reply_not_answer: {
    status: 422,
    ko: '답글은 도움이 된 답변으로 고를 수 없어요.',
    en: 'A reply cannot be marked as the helpful answer.',
  },
  too_many_replies: {
    status: 422,
    ko: `한 답변에는 답글을 ${QUESTION_LIMITS.repliesEach}개까지 달 수 있어요. 새 답변으로 써 주세요.`,
    en: `An answer takes ${QUESTION_LIMITS.repliesEach} replies. Write a new answer instead.`,
  },
  own_answer: {
    status: 422,
    ko: '내 답변은 도움이 된 답변으로 고를 수 없어요.',
    en: 'You cannot mark your own answer as helpful.',
  },
});

const write = { access: 'write', params: IdParams } as const;
const remove = { method: 'DELETE', access: 'read', params: IdParams, response: Done } as const;

export const questionRoutes = {
  list: route({
    method: 'GET',
    path: '/questions',
    access: 'read',
    summary: 'Questions of a region (your current one unless given) and those put to its whole country, newest first',
    query: z.object({
      ...paging,
      regionId: RegionId.optional(),
      audience: Audience.optional(),
      topic: Topic.optional(),
      askedAs: Standing.optional(),
      unanswered: QueryFlag.optional(),
      helpful: QueryFlag.optional(),
      countryWide: QueryFlag.optional(),
      q: text({ max: 60 }).optional(),
    }),
    response: pageOf(QuestionCard),
  }),
  similar: route({
    method: 'GET',
    path: '/questions/similar',
    access: 'read',
    summary: 'Up to three questions whose titles resemble this one',
    query: z.object({ regionId: RegionId.optional(), title: text(QUESTION_LIMITS.title) }),
    response: pageOf(QuestionCard),
  }),
  detail: route({
    method: 'GET',
    path: '/questions/:id',
    access: 'read',
    summary: 'A question',
    params: IdParams,
    response: QuestionDetail,
  }),
  create: route({
    method: 'POST',
    path: '/questions',
    access: 'write',
    summary: 'Ask residents or travellers',
    body: NewQuestion,
    publicText: ['title', 'body'],
    response: QuestionDetail,
    status: 201,
  }),
  update: route({
    ...write,
    method: 'PATCH',
    path: '/questions/:id',
    summary: 'Edit your question',
    body: QuestionChanges,
    publicText: ['title', 'body'],
    response: QuestionDetail,
  }),
  remove: route({ ...remove, path: '/questions/:id', summary: 'Delete your question and its answers' }),
  markHelpful: route({
    ...write,
    method: 'PUT',
    path: '/questions/:id/helpful',
    summary: 'Give or move the one helpful mark of your question. Null takes it back',
    body: z.object({ answerId: Id.nullable() }),
    response: QuestionDetail,
  }),
};

export const answerRoutes = {
  list: route({
    method: 'GET',
    path: '/answers',
    access: 'read',
    summary: "The helpful answer, then residents' if residents were asked, then the rest, oldest first",
    query: z.object({ ...paging, questionId: Id }),
    response: pageOf(Answer),
  }),
  detail: route({
    method: 'GET',
    path: '/answers/:id',
    access: 'read',
    summary: 'One answer',
    params: IdParams,
    response: Answer,
  }),
  create: route({
    method: 'POST',
    path: '/answers',
    access: 'write',
    summary: 'Answer a question, or reply to an answer',
    body: NewAnswer,
    publicText: ['body'],
    response: Answer,
    status: 201,
  }),
  update: route({
    ...write,
    method: 'PATCH',
    path: '/answers/:id',
    summary: 'Edit your answer',
    body: AnswerChanges,
    publicText: ['body'],
    response: Answer,
  }),
  remove: route({ ...remove, path: '/answers/:id', summary: 'Delete your answer' }),
};

export const guideRoutes = {
  list: route({
    method: 'GET',
    path: '/guides',
    access: 'read',
    summary: 'Residents who are open to questions, most helpful answers first',
    query: z.object({ ...paging, regionId: RegionId.optional(), topic: Topic.optional() }),
    response: pageOf(Guide),
  }),
  mine: route({
    method: 'GET',
    path: '/guides/me',
    access: 'read',
    summary: 'The topics on which you are open to questions',
    response: GuideTopics,
  }),
  save: route({
    method: 'PUT',
    path: '/guides/me',
    access: 'write',
    summary: 'Be open to questions about your home region on these topics. None opts out',
    body: GuideTopics,
    response: GuideTopics,
  }),
};
