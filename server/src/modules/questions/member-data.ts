import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { searchFields } from '../../platform/database/search';
import { dropCards } from '../chat/retraction';
import { retractNotifications } from '../notifications/notify';
import { readGuideTopics } from './guides';
import { retractAnswerNotices } from './notices';
import { answers, guides, questions } from './tables';

/** Questions and answers stay, under no name, because others' answers and scores rest on them. */
export async function eraseWritings(
  ctx: Context,
  userId: string,
  { eraseText }: { eraseText: boolean },
): Promise<void> {
  await ctx.db.delete(guides).where(eq(guides.userId, userId));
  const asked = await ctx.db
    .update(questions)
    .set({ photoUrl: null, ...(eraseText && { title: '', body: '', ...searchFields() }) })
    .where(eq(questions.authorId, userId))
    .returning({ id: questions.id });
  if (!eraseText) return;
  await ctx.db.update(answers).set({ body: '' }).where(eq(answers.authorId, userId));
  // Notices and chat cards quote the title.
  await dropCards(
    ctx,
    asked.map(({ id }) => `/questions/${id}`),
  );
  for (const { id } of asked) {
    await retractNotifications(ctx, `question:${id}`);
    await retractAnswerNotices(ctx, id);
  }
}

export async function exportWritings(ctx: Context, userId: string): Promise<Record<string, unknown>> {
  const asked = await ctx.db.select().from(questions).where(eq(questions.authorId, userId));
  return {
    questions: asked.map(({ searchText, searchPairs, ...question }) => question),
    answers: await ctx.db.select().from(answers).where(eq(answers.authorId, userId)),
    openToQuestionsOn: await readGuideTopics(ctx, userId),
  };
}
