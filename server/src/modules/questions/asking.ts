import { randomUUID } from 'node:crypto';
import type { NewQuestion, QuestionChanges } from '@hanin/contract/questions';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { insertOnce } from '../../platform/database/insert-once';
import { searchFields } from '../../platform/database/search';
import { dropCards } from '../chat/retraction';
import { attachPhotos, releasePhotos } from '../media/photos';
import { standingOf } from '../members/cards';
import { retractNotifications } from '../notifications/notify';
import { regionOf } from '../regions/catalogue';
import { lockQuestion, ownedBy } from './authorship';
import { creditHelpfulAnswer, tellGuides } from './guides';
import { announceQuestion, retractAnswerNotices } from './notices';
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
    const { title, body } = { ...ownedBy(userId, await lockQuestion(ctx, id)), ...changes };
    await ctx.db
      .update(questions)
      .set({ ...changes, ...searchFields(title, body), editedAt: ctx.clock.now() })
      .where(eq(questions.id, id));
    if (changes.photoUrl !== undefined)
      await attachPhotos(ctx, userId, { kind: 'question', id }, changes.photoUrl === null ? [] : [changes.photoUrl]);
    announceQuestion(ctx, [userId]);
  });
}

/** The helpful mark goes with it, so that no score rests on something that nobody can read. */
export function deleteQuestion(ctx: Context, userId: string, id: string): Promise<void> {
  return ctx.transaction(async () => {
    const { helpfulAnswerId } = ownedBy(userId, await lockQuestion(ctx, id));
    await retractNotifications(ctx, `question:${id}`);
    await retractAnswerNotices(ctx, id);
    await dropCards(ctx, [`/questions/${id}`]);
    await ctx.db.delete(questions).where(eq(questions.id, id));
    if (helpfulAnswerId) await creditHelpfulAnswer(ctx, id, null);
    await releasePhotos(ctx, { kind: 'question', id });
    announceQuestion(ctx, [userId]);
  });
}
