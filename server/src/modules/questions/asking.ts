import { randomUUID } from 'node:crypto';
import type { NewQuestion, QuestionChanges } from '@hanin/contract/questions';
import { suggestTopic } from '@hanin/contract/suggest-topic';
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
import { askResidents } from './asked-residents';
import { lockQuestion, ownedBy } from './authorship';
import { creditHelpfulAnswer } from './guides';
import { refreshQuestionScreens } from './notifications';
import { questions } from './tables';

function countryOf(regionId: string, countryWide: boolean): string | null {
  const { country } = regionOf(regionId);
  return countryWide ? country : null;
}

/** Returns the question's id. */
export function ask(ctx: Context, authorId: string, input: NewQuestion): Promise<string> {
  const { id = randomUUID(), regionId, audience, title, body, photoUrl, topic = suggestTopic(title) } = input;
  const country = countryOf(regionId, !!input.countryWide);
  const question = { id, authorId, regionId, country, audience, topic, title, body, photoUrl };
  return ctx.transaction(async () => {
    const written = { standing: standingOf(authorId, regionId), createdAt: ctx.clock.now() };
    if (!(await insertOnce(ctx, questions, { ...question, ...searchFields(title, body), ...written }))) return id;
    if (photoUrl) await attachPhotos(ctx, authorId, { kind: 'question', id }, [photoUrl]);
    if (audience === 'residents') {
      const askedCount = await askResidents(ctx, question);
      await ctx.db.update(questions).set({ askedCount }).where(eq(questions.id, id));
    }
    refreshQuestionScreens(ctx, [authorId]);
    return id;
  });
}

export function editQuestion(ctx: Context, userId: string, id: string, changes: QuestionChanges): Promise<void> {
  return ctx.transaction(async () => {
    const question = ownedBy(userId, await lockQuestion(ctx, id));
    const { countryWide = question.country !== null, ...columns } = changes;
    const { title, body } = { ...question, ...columns };
    await ctx.db
      .update(questions)
      .set({
        ...columns,
        country: countryOf(question.regionId, countryWide),
        ...searchFields(title, body),
        version: nextVersion(question, changes),
        editedAt: ctx.clock.now(),
      })
      .where(eq(questions.id, id));
    if (changes.photoUrl !== undefined)
      await attachPhotos(ctx, userId, { kind: 'question', id }, changes.photoUrl === null ? [] : [changes.photoUrl]);
    refreshQuestionScreens(ctx, [userId]);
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
    refreshQuestionScreens(ctx, [userId]);
  });
}
