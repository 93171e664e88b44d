import { randomUUID } from 'node:crypto';
import type { NewQuestion, QuestionChanges } from '@hanin/contract/questions';
import { eq } from 'drizzle-orm';
import { announceRemoval } from '../../platform/content';
import type { Context } from '../../platform/context';
import { insertOnce } from '../../platform/database/insert-once';
import { searchFields } from '../../platform/database/search';
import { nextVersion } from '../../platform/versions';
import { attachPhotos } from '../media/photos';
import { standingOf } from '../members/cards';
import { regionOf } from '../regions/catalogue';
import { answerIdsOf } from './answer-lists';
import { lockQuestion, ownedBy } from './authorship';
import { creditHelpfulAnswer, tellGuides } from './guides';
import { announceQuestion } from './notifications';
import { questions } from './tables';

/** Returns the question's id. */
export function ask(ctx: Context, authorId: string, input: NewQuestion): Promise<string> {
  const { id = randomUUID(), regionId, title, body, photoUrl } = input;
  regionOf(regionId);
  return ctx.transaction(async () => {
    const written = { id, authorId, standing: standingOf(authorId, regionId), createdAt: ctx.clock.now() };
    if (!(await insertOnce(ctx, questions, { ...input, ...searchFields(title, body), ...written }))) return id;
    if (photoUrl) await attachPhotos(ctx, authorId, { kind: 'question', id }, [photoUrl]);
    if (input.audience === 'residents') await tellGuides(ctx, { ...input, ...written });
    announceQuestion(ctx, [authorId]);
    return id;
  });
}

export function editQuestion(ctx: Context, userId: string, id: string, changes: QuestionChanges): Promise<void> {
  return ctx.transaction(async () => {
    const question = ownedBy(userId, await lockQuestion(ctx, id));
    const { title, body } = { ...question, ...changes };
    await ctx.db
      .update(questions)
      .set({
        ...changes,
        ...searchFields(title, body),
        version: nextVersion(question, changes),
        editedAt: ctx.clock.now(),
      })
      .where(eq(questions.id, id));
    if (changes.photoUrl !== undefined)
      await attachPhotos(ctx, userId, { kind: 'question', id }, changes.photoUrl === null ? [] : [changes.photoUrl]);
    announceQuestion(ctx, [userId]);
  });
}

/** An answer's notifications and cards quote its question's title, so they go with the question. */
export async function announceQuestionRemoval(ctx: Context, id: string): Promise<void> {
  await announceRemoval(ctx, 'question', [id]);
  await announceRemoval(ctx, 'answer', await answerIdsOf(ctx, id));
}

/** The helpful mark goes with it, so that no score rests on something that nobody can read. */
export function deleteQuestion(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.transaction(async () => {
    const { helpfulAnswerId } = ownedBy(userId, await lockQuestion(ctx, id));
    await announceQuestionRemoval(ctx, id);
    await ctx.db.delete(questions).where(eq(questions.id, id));
    if (helpfulAnswerId) await creditHelpfulAnswer(ctx, id, null);
    announceQuestion(ctx, [userId]);
  });
}
