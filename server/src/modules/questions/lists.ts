import type { QuestionCard, questionRoutes } from '@hanin/contract/questions';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { excerpt } from '@hanin/contract/text';
import { and, eq, gt, ne, or, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { searchValues } from '../../platform/database/search';
import { pagedList, type SearchPass } from '../../platform/lists';
import { descending } from '../../platform/paging';
import { orRefuse } from '../../platform/refusal';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { answers, questions } from './tables';

export type Card = z.input<typeof QuestionCard>;

const { placeholder } = sql;

const EXCERPT_LENGTH = 80;

const questionIsVisible = visibleTo(VIEWER, questions.authorId, {
  hidden: questions.hidden,
  afterDeletion: 'anonymous',
});
export const answerIsVisible = visibleTo(VIEWER, answers.authorId, {
  hidden: answers.hidden,
  afterDeletion: 'anonymous',
});

function fromShownAnswers(condition?: SQL): SQL {
  return sql`from ${answers} where ${and(eq(answers.questionId, questions.id), condition, answerIsVisible)}`;
}

const fromHelpfulAnswer = fromShownAnswers(and(eq(answers.id, questions.helpfulAnswerId), sql`${answers.body} <> ''`));

export const cardColumns = {
  id: questions.id,
  regionId: questions.regionId,
  audience: questions.audience,
  topic: questions.topic,
  title: questions.title,
  body: questions.body,
  photoUrl: questions.photoUrl,
  author: { ...memberCard(questions.regionId), standing: questions.standing },
  answerCount: sql<number>`(select count(*)::int ${fromShownAnswers()})`,
  helpfulAnswerId: questions.helpfulAnswerId,
  helpful:
    sql`(select json_build_object('excerpt', ${answers.body}, 'standing', ${answers.standing}) ${fromHelpfulAnswer})`.mapWith(
      (helpful: NonNullable<Card['helpful']>): Card['helpful'] => ({
        excerpt: excerpt(helpful.excerpt, EXCERPT_LENGTH),
        standing: helpful.standing,
      }),
    ),
  underReview: questions.hidden,
  createdAt: questions.createdAt,
  version: questions.version,
  editedAt: questions.editedAt,
};

export const inRegion = eq(questions.regionId, placeholder('regionId'));
export const isListed = and(sql`${questions.title} <> ''`, questionIsVisible);

const FILTERS = {
  audience: eq(questions.audience, placeholder('audience')),
  topic: eq(questions.topic, placeholder('topic')),
  askedAs: eq(questions.standing, placeholder('askedAs')),
  // An asker's own follow-up is no answer. The offset keeps PostgreSQL from reading all answers first.
  unanswered: sql`not exists (select ${fromShownAnswers(ne(answers.authorId, questions.authorId))} offset 0)`,
  helpful: sql`${questions.helpfulAnswerId} is not null and exists (select ${fromHelpfulAnswer} offset 0)`,

  byOthers: ne(questions.authorId, VIEWER),
  since: gt(questions.createdAt, placeholder('since')),
} satisfies Record<string, SQL>;

type Filter = keyof typeof FILTERS;

const questionList = pagedList((db, { filters, pass }: { filters: Filter[]; pass?: SearchPass }) => ({
  select: db.select(cardColumns).from(questions).innerJoin(users, eq(users.id, questions.authorId)),
  scope: [inRegion],
  filters: [...filters.map((name) => FILTERS[name]), isListed],
  order: descending(questions, 'createdAt'),
  search: { table: questions, pass },
}));

export type QuestionQuery = ParsedInput<typeof questionRoutes.list>['query'] & { byOthers?: boolean; since?: Date };

/** `q` counts only with a `pass`. */
export function listQuestions(
  ctx: Context,
  viewer: Viewer,
  query: QuestionQuery,
  pass?: SearchPass,
): Promise<Page<Card>> {
  const regionId = regionOf(query.regionId ?? viewer.currentRegionId).id;
  const filters = (Object.keys(FILTERS) as Filter[]).filter((name) => query[name]);
  const values = Object.assign({}, query, { viewerId: viewer.id, regionId }, pass && searchValues(query.q, regionId));
  return questionList(ctx, query, values, { filters, pass });
}

const isReadable = and(eq(questions.id, placeholder('id')), or(eq(questions.authorId, VIEWER), questionIsVisible));

const questionQuery = prepared((db) =>
  db.select(cardColumns).from(questions).innerJoin(users, eq(users.id, questions.authorId)).where(isReadable),
);

export async function readQuestion(ctx: Context, viewerId: string, id: string): Promise<Card> {
  const [question] = await questionQuery(ctx).execute({ viewerId, id });
  return orRefuse(question);
}

const readableQuery = prepared((db) => db.select({ id: questions.id }).from(questions).where(isReadable));

/** Refuses as `readQuestion` does. */
export async function requireQuestion(ctx: Context, viewerId: string, id: string): Promise<void> {
  const [question] = await readableQuery(ctx).execute({ viewerId, id });
  orRefuse(question);
}
