import type { Answer, answerRoutes } from '@hanin/contract/questions';
import type { Page, ParsedInput } from '@hanin/contract/route';
import { and, eq, isNull, or, sql } from 'drizzle-orm';
import type * as z from 'zod';
import type { Context } from '../../platform/context';
import { jsonObject } from '../../platform/database/json-object';
import { idList, prepared } from '../../platform/database/prepared';
import { pagedList } from '../../platform/lists';
import { ascending } from '../../platform/paging';
import { acceptsChatFrom } from '../chat/reachability';
import { memberCard } from '../members/cards';
import { users } from '../members/tables';
import { VIEWER } from '../members/visibility';
import { answerIsVisible, questionIsOpenToViewer, requireQuestion } from './lists';
import { answers, questions } from './tables';

type Shown = z.input<typeof Answer>;

const { placeholder } = sql;
const helpful = sql<boolean>`${answers.id} is not distinct from ${questions.helpfulAnswerId}`;
const isResident = sql<boolean>`${answers.standing} = 'resident'`;
const rank = sql`case when ${helpful} then 0 when ${questions.audience} = 'residents' and ${isResident} then 1 else 2 end`;
/** Each rank counts as a century later, so that the usual time cursor pages through all three. */
const sortAt = sql`(${answers.createdAt} + ${rank} * interval '876000 hours')`.mapWith(answers.createdAt);
// The offset keeps PostgreSQL from reading all replies first.
const hasReplies = sql<boolean>`exists (select from ${answers} reply where reply.parent_id = ${answers.id} offset 0)`;

type Row = Omit<Shown, 'replies'> & { hasReplies: boolean };

const answerColumns = {
  id: answers.id,
  questionId: answers.questionId,
  parentId: answers.parentId,
  body: answers.body,
  author: jsonObject({ ...memberCard(questions.regionId), standing: answers.standing }),
  isResident,
  homeRegionId: sql<string | null>`nullif(${users.homeRegionId}, '')`,
  acceptsChat: acceptsChatFrom(VIEWER, answers.authorId),
  helpful,
  createdAt: answers.createdAt,
  version: answers.version,
  editedAt: answers.editedAt,
  sortAt,
  hasReplies,
};

const answerList = pagedList((db) => ({
  select: db
    .select(answerColumns)
    .from(answers)
    .innerJoin(questions, eq(questions.id, answers.questionId))
    .innerJoin(users, eq(users.id, answers.authorId)),
  scope: [eq(answers.questionId, placeholder('questionId')), questionIsOpenToViewer],
  filters: [isNull(answers.parentId), answerIsVisible],
  order: ascending(answerColumns, 'sortAt'),
}));

const repliesQuery = prepared((db) =>
  db
    .select(answerColumns)
    .from(answers)
    .innerJoin(questions, eq(questions.id, answers.questionId))
    .innerJoin(users, eq(users.id, answers.authorId))
    .where(and(sql`${answers.parentId} = any(${idList('ids')})`, answerIsVisible))
    .orderBy(answers.createdAt, answers.id),
);

async function withReplies(ctx: Context, viewerId: string, rows: Row[]): Promise<Shown[]> {
  const ids = rows.filter((row) => row.hasReplies).map(({ id }) => id);
  const replies = ids.length > 0 ? await repliesQuery(ctx).execute({ viewerId, ids }) : [];
  return rows.map((row) => Object.assign(row, { replies: replies.filter(({ parentId }) => parentId === row.id) }));
}

export async function listAnswers(
  ctx: Context,
  viewerId: string,
  query: ParsedInput<typeof answerRoutes.list>['query'],
): Promise<Page<Shown>> {
  const { questionId } = query;
  const page = await answerList(ctx, query, { viewerId, questionId });
  if (page.items.length === 0) await requireQuestion(ctx, viewerId, questionId);
  return { items: await withReplies(ctx, viewerId, page.items), nextCursor: page.nextCursor };
}

const answerQuery = prepared((db) =>
  db
    .select(answerColumns)
    .from(answers)
    .innerJoin(questions, eq(questions.id, answers.questionId))
    .innerJoin(users, eq(users.id, answers.authorId))
    .where(and(eq(answers.id, placeholder('id')), or(eq(answers.authorId, VIEWER), answerIsVisible))),
);

export async function findAnswer(ctx: Context, viewerId: string, id: string): Promise<Shown | undefined> {
  return (await withReplies(ctx, viewerId, await answerQuery(ctx).execute({ viewerId, id })))[0];
}

export async function answerIdsOf(ctx: Context, questionId: string): Promise<string[]> {
  const rows = await ctx.db.select({ id: answers.id }).from(answers).where(eq(answers.questionId, questionId));
  return rows.map(({ id }) => id);
}
