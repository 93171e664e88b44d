import { and, eq } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import { users } from '../members/tables';
import { visibleTo } from '../members/visibility';
import { retractNotifications } from '../notifications/notify';
import { findAnswer } from './answer-lists';
import { setAnswerHidden } from './answering';
import { announceQuestion, retractAnswerNotices } from './notices';
import { answers, questions } from './tables';

export const questionContent: ContentKind = {
  type: 'question',
  async snapshot(ctx, _reporter, id) {
    const [question] = await ctx.db.select().from(questions).where(eq(questions.id, id));
    if (!question) return null;
    const { authorId, title, body, photoUrl } = question;
    return { authorId, text: `${title}\n\n${body}`.trim(), photoUrls: photoUrl ? [photoUrl] : [] };
  },
  async setHidden(ctx, id, hidden) {
    const [question] = await ctx.db.update(questions).set({ hidden }).where(eq(questions.id, id)).returning();
    if (!question) return;
    if (hidden) {
      await retractNotifications(ctx, `question:${id}`);
      await retractAnswerNotices(ctx, id);
    }
    announceQuestion(ctx, [question.authorId]);
  },
};

export const answerContent: ContentKind = {
  type: 'answer',
  async snapshot(ctx, _reporter, id) {
    const [answer] = await ctx.db.select().from(answers).where(eq(answers.id, id));
    return answer ? { authorId: answer.authorId, text: answer.body, photoUrls: [] } : null;
  },
  async card(ctx, viewer, id) {
    const answer = await findAnswer(ctx, viewer.id, id);
    if (!answer) return null;
    const [question] = await ctx.db
      .select({ title: questions.title })
      .from(questions)
      .innerJoin(users, eq(users.id, questions.authorId))
      .where(and(eq(questions.id, answer.questionId), visibleTo(viewer.id, questions.hidden)));
    return question ? { title: question.title, link: `/questions/${answer.questionId}` } : null;
  },
  setHidden: setAnswerHidden,
};
