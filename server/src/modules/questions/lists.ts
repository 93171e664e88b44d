import type { QuestionCard, questionRoutes } from '@hanin/contract/questions';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { excerpt, foldText } from '@hanin/contract/text';
import { and, desc, eq, gt, ne, or, sql, type SQL } from 'drizzle-orm';
import type * as z from 'zod';
import type { Viewer } from '../../platform/access';
import type { Context } from '../../platform/context';
import { prepared } from '../../platform/database/prepared';
import { matchesSearch, pairsOf, searchValues } from '../../platform/database/search';
import { keyset, toPage } from '../../platform/paging';
import { found } from '../../platform/refusal';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { regionOf } from '../regions/catalogue';
import { answers, questions } from './tables';

export type Card = z.input<typeof QuestionCard>;

const { placeholder } = sql;
const newestFirst = keyset('desc', questions.createdAt, questions.id);
const EXCERPT_LENGTH = 80;

/** Inside this subquery, `users` is the answer's author. */
function fromShownAnswers(condition?: SQL): SQL {
  return sql`from ${answers} join ${users} on ${users.id} = ${answers.authorId}
    where ${and(eq(answers.questionId, questions.id), condition, visibleTo(VIEWER, answers.hidden))}`;
}

const fromHelpfulAnswer = fromShownAnswers(and(eq(answers.id, questions.helpfulAnswerId), sql`${answers.body} <> ''`));

const cardColumns = {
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
  editedAt: questions.editedAt,
};

const isListed = and(
  eq(questions.regionId, placeholder('regionId')),
  sql`${questions.title} <> ''`,
  visibleTo(VIEWER, questions.hidden),
);

const FILTERS = {
  audience: eq(questions.audience, placeholder('audience')),
  topic: eq(questions.topic, placeholder('topic')),
  askedAs: eq(questions.standing, placeholder('askedAs')),
  // An asker's own follow-up is no answer.
  unanswered: sql`not exists (select ${fromShownAnswers(ne(answers.authorId, questions.authorId))})`,
  helpful: sql`${questions.helpfulAnswerId} is not null and exists (select ${fromHelpfulAnswer})`,
  q: matchesSearch(questions),
  byOthers: ne(questions.authorId, VIEWER),
  since: gt(questions.createdAt, placeholder('since')),
} satisfies Record<string, SQL>;

type Filter = keyof typeof FILTERS;

const listQuery = prepared((db, filters: Filter[]) =>
  db
    .select(cardColumns)
    .from(questions)
    .innerJoin(users, eq(users.id, questions.authorId))
    .where(and(isListed, ...filters.map((name) => FILTERS[name]), newestFirst.after))
    .orderBy(...newestFirst.orderBy)
    .limit(placeholder('limit')),
);

export type QuestionQuery = ParsedInput<typeof questionRoutes.list>['query'] & { byOthers?: boolean; since?: Date };

export async function listQuestions(ctx: Context, viewer: Viewer, query: QuestionQuery): Promise<Page<Card>> {
  const regionId = regionOf(query.regionId ?? viewer.currentRegionId).id;
  const filters = (Object.keys(FILTERS) as Filter[]).filter((name) => query[name]);
  const rows = await listQuery(ctx, filters).execute(
    Object.assign({}, query, { viewerId: viewer.id, regionId }, newestFirst.values(query), searchValues(query.q ?? '')),
  );
  return toPage(rows, query.limit, (row) => row.createdAt);
}

const questionQuery = prepared((db) =>
  db
    .select(cardColumns)
    .from(questions)
    .innerJoin(users, eq(users.id, questions.authorId))
    .where(
      and(eq(questions.id, placeholder('id')), or(eq(questions.authorId, VIEWER), visibleTo(VIEWER, questions.hidden))),
    ),
);

export async function readQuestion(ctx: Context, viewerId: string, id: string): Promise<Card> {
  return found((await questionQuery(ctx).execute({ viewerId, id }))[0]);
}

/** Words that nearly every question has, and that say nothing of its subject. */
const FILLER =
  /어떻게|어디\S*|\S?(나요|까요|가요|세요|어요|해요|니다)|[?!.,]|\b(how|what|where|which|is|are|there|can|do|does|an?|the|to|in|for|of|any)\b/gi;
const SIMILAR = { count: 3, share: 0.3 };

const PAIRS = sql`${placeholder('pairs')}::text[]`;
/** The first line of the search text is the title. */
const sharedPairs = sql`(select count(*) from unnest(${PAIRS}) as pair where strpos(split_part(${questions.searchText}, chr(10), 1), pair) > 0)`;

const similarQuery = prepared((db) =>
  db
    .select(cardColumns)
    .from(questions)
    .innerJoin(users, eq(users.id, questions.authorId))
    .where(and(isListed, sql`${questions.searchPairs} && ${PAIRS}`, sql`${sharedPairs} >= ${placeholder('enough')}`))
    .orderBy(desc(sharedPairs), desc(questions.createdAt))
    .limit(SIMILAR.count),
);

export function listSimilar(
  ctx: Context,
  viewer: Viewer,
  query: ParsedInput<typeof questionRoutes.similar>['query'],
): Promise<Card[]> {
  const words = query.title.replace(FILLER, ' ').split(' ');
  const pairs = [...new Set(words.flatMap((word) => pairsOf(foldText(word))))];
  return similarQuery(ctx).execute({
    viewerId: viewer.id,
    regionId: regionOf(query.regionId ?? viewer.currentRegionId).id,
    pairs,
    enough: Math.ceil(pairs.length * SIMILAR.share),
  });
}
