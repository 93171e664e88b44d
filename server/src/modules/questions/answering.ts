import { randomUUID } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import { questionErrors, type AnswerChanges, type NewAnswer } from '@hanin/contract/questions';
import { eq } from 'drizzle-orm';
import { announceRemoval } from '../../platform/content';
import type { Context } from '../../platform/context';
import { insertOnce } from '../../platform/database/insert-once';
import { orRefuse, Refusal } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { standingOf } from '../members/cards';
import { aboutItem, retractNotificationsAbout } from '../notifications/notify';
import { findAnswer } from './answer-lists';
import { lockQuestion, ownedBy } from './authorship';
import { creditHelpfulAnswer } from './guides';
import { readQuestion } from './lists';
import { announceQuestion, NEWS, tell } from './notifications';
import { answers, questions, type Question } from './tables';

/** Returns the answer's id. */
export function answer(
  ctx: Context,
  authorId: string,
  { id = randomUUID(), questionId, body }: NewAnswer,
): Promise<string> {
  return ctx.transaction(async () => {
    await lockQuestion(ctx, questionId);
    const question = await readQuestion(ctx, authorId, questionId);
    const standing = standingOf(authorId, question.regionId);
    if (!(await insertOnce(ctx, answers, { id, questionId, authorId, body, standing, createdAt: ctx.clock.now() })))
      return id;
    await tell(ctx, question, {
      to: [question.author.id],
      text: NEWS.answered,
      actorId: authorId,
      about: aboutItem('answer', id),
    });
    announceQuestion(ctx, [authorId, question.author.id]);
    return id;
  });
}

async function lockAnswer(ctx: Context, id: string): Promise<{ authorId: string; question: Question } | undefined> {
  const [row] = await ctx.db.select().from(answers).where(eq(answers.id, id));
  const question = row && (await lockQuestion(ctx, row.questionId));
  return question && { authorId: row.authorId, question };
}

export function editAnswer(ctx: Context, userId: string, id: string, changes: AnswerChanges): Promise<void> {
  return ctx.transaction(async () => {
    const { question } = ownedBy(userId, await lockAnswer(ctx, id));
    // The lock is on the question, so the answer is read again now that it is held.
    const [stored] = await ctx.db.select().from(answers).where(eq(answers.id, id));
    await ctx.db
      .update(answers)
      .set({ body: changes.body, version: nextVersion(orRefuse(stored), changes), editedAt: ctx.clock.now() })
      .where(eq(answers.id, id));
    announceQuestion(ctx, [userId, question.authorId]);
  });
}

export function deleteAnswer(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.transaction(async () => {
    const { question } = ownedBy(userId, await lockAnswer(ctx, id));
    await ctx.db.delete(answers).where(eq(answers.id, id));
    if (question.helpfulAnswerId === id) await creditHelpfulAnswer(ctx, question.id, null);
    await announceRemoval(ctx, 'answer', [id]);
    announceQuestion(ctx, [userId, question.authorId]);
  });
}

/** A helpful answer does not count towards its author's score while it is hidden. */
export async function setAnswerHidden(ctx: Context, id: string, hidden: boolean): Promise<void> {
  const locked = await lockAnswer(ctx, id);
  if (!locked) return;
  const { authorId, question } = locked;
  await ctx.db.update(answers).set({ hidden }).where(eq(answers.id, id));
  if (question.helpfulAnswerId === id) await creditHelpfulAnswer(ctx, question.id, hidden ? null : authorId);
  if (hidden) await retractNotificationsAbout(ctx, 'answer', [id]);
  announceQuestion(ctx, [authorId, question.authorId]);
}

export function markHelpful(ctx: Context, userId: string, questionId: string, answerId: string | null): Promise<void> {
  return ctx.transaction(async () => {
    const question = ownedBy(userId, await lockQuestion(ctx, questionId));
    const chosen = answerId ? orRefuse(await findAnswer(ctx, userId, answerId)) : null;
    if (chosen && chosen.questionId !== questionId) throw new Refusal(commonErrors.not_found);
    if (chosen?.author.id === userId) throw new Refusal(questionErrors.own_answer);
    await ctx.db.update(questions).set({ helpfulAnswerId: answerId }).where(eq(questions.id, questionId));
    await creditHelpfulAnswer(ctx, questionId, chosen?.author.id ?? null);
    // The notification quotes the title.
    if (chosen && !question.hidden) {
      await tell(ctx, question, {
        to: [chosen.author.id],
        text: NEWS.helpful,
        actorId: userId,
        about: aboutItem('answer', chosen.id),
        once: `helpful:${questionId}`,
      });
    }
    announceQuestion(ctx, chosen ? [userId, chosen.author.id] : [userId]);
  });
}
