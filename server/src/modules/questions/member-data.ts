import { eq, inArray, getTableColumns } from 'drizzle-orm';
import type { ErasureChoices } from '../../platform/content';
import type { Context } from '../../platform/context';
import { forEachBatch, forEachRow } from '../../platform/database/batches';
import { searchFields } from '../../platform/database/search';
import { readInBatches } from '../../platform/database/read-in-batches';
import { announceQuestionRemoval } from './asking';
import { readGuideTopics } from './guides';
import { answers, questions } from './tables';

// Questions and answers stay, under no name, because others' answers and scores rest on them.

export function eraseQuestions(ctx: Context, userId: string, { eraseText }: ErasureChoices): Promise<void> {
  const blank = { photoUrl: null, ...(eraseText && { title: '', body: '', ...searchFields() }) };
  return forEachRow(ctx, { key: questions.id, where: eq(questions.authorId, userId) }, async (id) => {
    await ctx.db.update(questions).set(blank).where(eq(questions.id, id));
    if (eraseText) await announceQuestionRemoval(ctx, id);
  });
}

export async function eraseAnswers(ctx: Context, userId: string, { eraseText }: ErasureChoices): Promise<void> {
  if (!eraseText) return;
  await forEachBatch(ctx, { key: answers.id, where: eq(answers.authorId, userId) }, (ids) =>
    ctx.db.update(answers).set({ body: '' }).where(inArray(answers.id, ids)),
  );
}

export async function exportWritings(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const { searchText, searchPairs, ...questionColumns } = getTableColumns(questions);
  return {
    questions: readInBatches(ctx, {
      select: questionColumns,
      from: questions,
      where: eq(questions.authorId, userId),
      orderBy: [questions.createdAt, questions.id],
    }),
    answers: readInBatches(ctx, {
      select: getTableColumns(answers),
      from: answers,
      where: eq(answers.authorId, userId),
      orderBy: [answers.createdAt, answers.id],
    }),
    openToQuestionsOn: await readGuideTopics(ctx, userId),
  };
}
