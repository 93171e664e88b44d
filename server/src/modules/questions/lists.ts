import type { QuestionCard, QuestionDetail, questionRoutes } from '@hanin/contract/questions';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { excerpt } from '@hanin/contract/text';
import { and, eq, gt, isNotNull, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { jsonObject } from '../../platform/database/json-object';
import { prepared } from '../../platform/database/prepared';
import { searchValues } from '../../platform/database/search';
import { pagedList, searchInPasses, type SearchPass } from '../../platform/lists';
import { descending, mapPage, mergePages, type Paging } from '../../platform/paging';
import { orRefuse } from '../../platform/refusal';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { aboutItem } from '../notifications/notify';
import { follows } from '../notifications/tables';
import { regionOf } from '../regions/catalogue';
import { answers, questions } from './tables';

export type Card = z.input<typeof QuestionCard>;

const { placeholder } = sql;

export const EXCERPT_LENGTH = 80;

const questionIsVisible = visibleTo(VIEWER, questions.authorId, {
  hidden: questions.hidden,
  afterDeletion: 'anonymous',
});
export const answerIsVisible = visibleTo(VIEWER, answers.authorId, {
  hidden: answers.hidden,
  afterDeletion: 'anonymous',
});

function fromShownAnswers(condition?: SQL): SQL {
  return sql`from ${answers} where ${and(eq(answers.questionId, questions.id), isNull(answers.parentId), condition, answerIsVisible)}`;
}

const fromHelpfulAnswer = fromShownAnswers(and(eq(answers.id, questions.helpfulAnswerId), sql`${answers.body} <> ''`));

const { nickname, photoUrl } = memberCard(questions.regionId);

export const cardColumns = {
  id: questions.id,
  regionId: questions.regionId,
  countryWide: sql<boolean>`${questions.country} is not null`,
  audience: questions.audience,
  topic: questions.topic,
  title: questions.title,
  body: questions.body,
  photoUrl: questions.photoUrl,
  author: jsonObject({ ...memberCard(questions.regionId), standing: questions.standing }),
  answerCount: sql<number>`(select count(*)::int ${fromShownAnswers()})`,
  helpfulAnswerId: questions.helpfulAnswerId,
  helpful:
    sql`(select json_build_object('excerpt', ${answers.body}, 'standing', ${answers.standing}) ${fromHelpfulAnswer})`.mapWith(
      (helpful: NonNullable<Card['helpful']>): Card['helpful'] => ({
        excerpt: excerpt(helpful.excerpt, EXCERPT_LENGTH),
        standing: helpful.standing,
      }),
    ),
  helpfulAuthor: sql<Card['helpfulAuthor']>`case when ${questions.helpfulAnswerId} is not null then (
    select json_build_object('nickname', ${nickname}, 'photoUrl', ${photoUrl}) from ${users}
    where ${users.id} = (select ${answers.authorId} ${fromHelpfulAnswer})) end`,
  underReview: questions.hidden,
  createdAt: questions.createdAt,
  version: questions.version,
  editedAt: questions.editedAt,
};

const { helpful, ...plainColumns } = cardColumns;
const listColumns = { id: questions.id, createdAt: questions.createdAt, helpful, card: jsonObject(plainColumns) };

export const inRegion = eq(questions.regionId, placeholder('regionId'));
export const isListed = and(sql`${questions.title} <> ''`, questionIsVisible);

// An asker's own follow-up is no answer. The offset keeps PostgreSQL from reading all answers first.
export const isAnswered = sql`exists (select ${fromShownAnswers(ne(answers.authorId, questions.authorId))} offset 0)`;
export const hasHelpfulAnswer = sql`${questions.helpfulAnswerId} is not null and exists (select ${fromHelpfulAnswer} offset 0)`;

const inCountry = eq(questions.country, placeholder('country'));

/** A region's list is its own questions, and those that other regions put to the whole country. */
export const QUESTION_SCOPES = {
  region: inRegion,
  country: inCountry,
  restOfCountry: and(inCountry, ne(questions.regionId, placeholder('regionId'))),
};
type Scope = keyof typeof QUESTION_SCOPES;

const FILTERS = {
  audience: eq(questions.audience, placeholder('audience')),
  topic: eq(questions.topic, placeholder('topic')),
  askedAs: eq(questions.standing, placeholder('askedAs')),
  unanswered: sql`not ${isAnswered}`,
  helpful: hasHelpfulAnswer,
  byOthers: ne(questions.authorId, VIEWER),
  askedWithin: gt(questions.createdAt, placeholder('since')),
} satisfies Record<string, SQL>;

type Filter = keyof typeof FILTERS;

/** What the chosen filters let an index narrow down. */
function indexedParts(filters: Filter[]): (SQL | undefined | false)[] {
  const isHelpedOnTopic = filters.includes('helpful') && filters.includes('topic');
  return [
    filters.includes('askedWithin') && FILTERS.askedWithin,
    isHelpedOnTopic && and(FILTERS.topic, isNotNull(questions.helpfulAnswerId)),
  ];
}

const questionList = pagedList(
  (db, { scope, filters, pass }: { scope: Scope; filters: Filter[]; pass?: SearchPass }) => ({
    select: db.select(listColumns).from(questions).innerJoin(users, eq(users.id, questions.authorId)),
    scope: [QUESTION_SCOPES[scope], ...(scope === 'region' ? indexedParts(filters) : [])],
    filters: [...filters.map((name) => FILTERS[name]), isListed],
    fewPassIn: filters.length > 0 && questions,
    order: descending(questions, 'createdAt'),
    search: { table: questions, pass, indexedIf: scope === 'region' ? undefined : inCountry },
  }),
);

export type QuestionQuery = ParsedInput<typeof questionRoutes.list>['query'] &
  Paging & { byOthers?: boolean; askedWithin?: number };

export async function listQuestionsIn(
  scope: Scope,
  ctx: Context,
  viewer: Viewer,
  query: QuestionQuery,
): Promise<Page<Card>> {
  const { id: regionId, country } = regionOf(query.regionId ?? viewer.currentRegionId);
  const filters = (Object.keys(FILTERS) as Filter[]).filter((name) => query[name]);
  const words = query.q && searchValues(query.q, scope === 'region' ? regionId : undefined);
  const since = query.askedWithin && later(ctx.clock.now(), -query.askedWithin);
  const values = { ...query, viewerId: viewer.id, regionId, country, since, ...words };
  const page = await searchInPasses(query.q, (pass) => questionList(ctx, query, values, { scope, filters, pass }));
  return mapPage(page, (row) => Object.assign(row.card, { helpful: row.helpful }));
}

export async function listQuestions(ctx: Context, viewer: Viewer, query: QuestionQuery): Promise<Page<Card>> {
  const scopes: Scope[] = query.countryWide ? ['country'] : ['region', 'restOfCountry'];
  const pages = await Promise.all(scopes.map((scope) => listQuestionsIn(scope, ctx, viewer, query)));
  return mergePages(pages, query.limit, ['desc', 'createdAt']);
}

export const questionIsOpenToViewer = or(eq(questions.authorId, VIEWER), questionIsVisible);
const isReadable = and(eq(questions.id, placeholder('id')), questionIsOpenToViewer);

const detailColumns = {
  ...cardColumns,
  following: sql<boolean>`exists (select from ${follows}
    where ${follows.subject} = ${placeholder('subject')} and ${follows.userId} = ${VIEWER})`,
  askedCount: sql<number | null>`case when ${questions.authorId} = ${VIEWER} then ${questions.askedCount} end`,
};

const questionQuery = prepared((db) =>
  db.select(detailColumns).from(questions).innerJoin(users, eq(users.id, questions.authorId)).where(isReadable),
);

export async function readQuestion(
  ctx: Context,
  viewerId: string,
  id: string,
): Promise<z.input<typeof QuestionDetail>> {
  const [question] = await questionQuery(ctx).execute({ viewerId, id, subject: aboutItem('question', id) });
  return orRefuse(question);
}

const readableQuery = prepared((db) => db.select({ id: questions.id }).from(questions).where(isReadable));

/** Refuses as `readQuestion` does. */
export async function requireQuestion(ctx: Context, viewerId: string, id: string): Promise<void> {
  const [question] = await readableQuery(ctx).execute({ viewerId, id });
  orRefuse(question);
}
