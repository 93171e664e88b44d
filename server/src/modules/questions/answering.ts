import { randomUUID } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import { QUESTION_LIMITS, questionErrors, type AnswerChanges, type NewAnswer } from '@hanin/contract/questions';
import { eq, or } from 'drizzle-orm';
import { announceRemoval } from '../../platform/content';
import type { Context } from '../../platform/context';
import { insertOnce } from '../../platform/database/insert-once';
import { orRefuse, Refusal } from '../../platform/refusal';
import { nextVersion } from '../../platform/versions';
import { standingOf } from '../members/cards';
import { aboutItem, notifyRegion, retractNotificationsAbout } from '../notifications/notify';
import { findAnswer } from './answer-lists';
import { lockQuestion, ownedBy } from './authorship';
import { creditHelpfulAnswer } from './guides';
import { readQuestion } from './lists';
import { refreshQuestionScreens, NEWS, newsOf, tell, tellOfReply } from './notifications';
import { answers, questions, type Question } from './tables';

/** Returns the answer's id. */
export function answer(
  ctx: Context,
  authorId: string,
  { id = randomUUID(), questionId, parentId, body }: NewAnswer,
): Promise<string> {
  return ctx.transaction(async () => {
    await lockQuestion(ctx, questionId);
    const question = await readQuestion(ctx, authorId, questionId);
    const repliedTo = parentId ? orRefuse(await findAnswer(ctx, authorId, parentId)) : undefined;
    if (repliedTo && repliedTo.questionId !== questionId) throw new Refusal(commonErrors.not_found);
    const row = { id, questionId, parentId: repliedTo?.parentId ?? repliedTo?.id, authorId, body };
    const written = { standing: standingOf(authorId, question.regionId), createdAt: ctx.clock.now() };
    if (!(await insertOnce(ctx, answers, { ...row, ...written }))) return id;

    const askerId = question.author.id;
    if (repliedTo && row.parentId) {
      if ((await ctx.db.$count(answers, eq(answers.parentId, row.parentId))) > QUESTION_LIMITS.repliesEach)
        throw new Refusal(questionErrors.too_many_replies);
      await tellOfReply(ctx, [repliedTo.author.id], row);
    } else {
      const news = { actorId: authorId, about: aboutItem('answer', id), once: `answered:${id}` };
      await tell(ctx, question, { ...news, to: [askerId], text: NEWS.answered });
      const followers = { type: 'followers', subject: aboutItem('question', questionId), quotedId: askerId } as const;
      if (!question.underReview)
        await notifyRegion(
          ctx,
          question.regionId,
          newsOf(question, { ...news, text: NEWS.answeredFollowed }),
          followers,
        );
    }
    refreshQuestionScreens(ctx, [authorId, askerId, ...(repliedTo ? [repliedTo.author.id] : [])]);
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
    refreshQuestionScreens(ctx, [userId, question.authorId]);
  });
}

/** Its replies go with it. */
export function deleteAnswer(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.transaction(async () => {
    const { question } = ownedBy(userId, await lockAnswer(ctx, id));
    const removed = await ctx.db
      .delete(answers)
      .where(or(eq(answers.id, id), eq(answers.parentId, id)))
      .returning({ id: answers.id });
    if (question.helpfulAnswerId === id) await creditHelpfulAnswer(ctx, question.id, null);
    await announceRemoval(
      ctx,
      'answer',
      removed.map((each) => each.id),
    );
    refreshQuestionScreens(ctx, [userId, question.authorId]);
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
  refreshQuestionScreens(ctx, [authorId, question.authorId]);
}

export function markHelpful(ctx: Context, userId: string, questionId: string, answerId: string | null): Promise<void> {
  return ctx.transaction(async () => {
    const question = ownedBy(userId, await lockQuestion(ctx, questionId));
    const chosen = answerId ? orRefuse(await findAnswer(ctx, userId, answerId)) : null;
    if (chosen && chosen.questionId !== questionId) throw new Refusal(commonErrors.not_found);
    if (chosen?.parentId) throw new Refusal(questionErrors.reply_not_answer);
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
    refreshQuestionScreens(ctx, chosen ? [userId, chosen.author.id] : [userId]);
  });
}
