import type { Answer, answerRoutes } from '@hanin/contract/questions';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { reading, together } from '../../platform/database/reading';
import { isGiven, pagedList } from '../../platform/lists';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER, visibleTo } from '../members/visibility';
import { requireQuestion } from './lists';
import { answers, questions } from './tables';

type Shown = z.input<typeof Answer>;

const { placeholder } = sql;
const helpful = sql<boolean>`${answers.id} is not distinct from ${questions.helpfulAnswerId}`;
const isResident = sql<boolean>`${answers.standing} = 'resident'`;
const rank = sql`case when ${helpful} then 0 when ${questions.audience} = 'residents' and ${isResident} then 1 else 2 end`;
/** Each rank counts as a century later, so that the usual time cursor pages through all three. */
const sortAt = sql`(${answers.createdAt} + ${rank} * interval '876000 hours')`.mapWith(answers.createdAt);

const answerColumns = {
  id: answers.id,
  questionId: answers.questionId,
  body: answers.body,
  author: { ...memberCard(questions.regionId), standing: answers.standing },
  isResident,
  helpful,
  createdAt: answers.createdAt,
  editedAt: answers.editedAt,
  sortAt,
};

const isShown = visibleTo(VIEWER, answers.hidden);

const answerList = pagedList((db) => ({
  select: db
    .select(answerColumns)
    .from(answers)
    .innerJoin(questions, eq(questions.id, answers.questionId))
    .innerJoin(users, eq(users.id, answers.authorId)),
  within: [isGiven(answers.questionId, 'questionId')],
  where: [isShown],
  order: ['asc', 'sortAt'],
}));

export async function listAnswers(
  ctx: Context,
  viewerId: string,
  query: ParsedInput<typeof answerRoutes.list>['query'],
): Promise<Page<Shown>> {
  const { questionId } = query;
  const question = requireQuestion(ctx, viewerId, questionId);
  return (await together(ctx, { question, page: answerList(ctx, query, { viewerId, questionId }) })).page;
}

const answerQuery = reading((db) =>
  db
    .select(answerColumns)
    .from(answers)
    .innerJoin(questions, eq(questions.id, answers.questionId))
    .innerJoin(users, eq(users.id, answers.authorId))
    .where(and(eq(answers.id, placeholder('id')), or(eq(answers.authorId, VIEWER), isShown))),
);

export async function findAnswer(ctx: Context, viewerId: string, id: string): Promise<Shown | undefined> {
  return (await answerQuery(ctx, { viewerId, id }))[0];
}
