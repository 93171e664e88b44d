import { linkTo } from '@hanin/contract/content';
import { excerpt } from '@hanin/contract/text';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { ContentKind } from '../../platform/content';
import { byAuthorIn, cardsFrom, searchIn, type ContentSource } from '../../platform/content-lists';
import { retractNotificationsAbout } from '../notifications/notify';
import { answerIdsOf } from './answer-lists';
import { setAnswerHidden } from './answering';
import { answerIsVisible, EXCERPT_LENGTH, isListed } from './lists';
import { eraseAnswers, eraseQuestions } from './member-data';
import { refreshQuestionScreens } from './notifications';
import { answers, questions } from './tables';

const source: ContentSource<typeof questions> = {
  type: 'question',
  table: questions,
  title: questions.title,
  isVisible: isListed,
};

export const questionContent: ContentKind = {
  type: 'question',
  cards: cardsFrom(source),
  search: searchIn(source),
  byAuthor: byAuthorIn(source),
  writtenBy: (userId) => ({ key: questions.id, where: eq(questions.authorId, userId) }),
  eraseByAuthor: eraseQuestions,
  moderation: {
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
        await retractNotificationsAbout(ctx, 'question', [id]);
        await retractNotificationsAbout(ctx, 'answer', await answerIdsOf(ctx, id));
      }
      refreshQuestionScreens(ctx, [question.authorId]);
    },
  },
};

export const answerContent: ContentKind = {
  type: 'answer',
  // An answer's card shows and opens its question.
  async cards(ctx, viewerId, ids) {
    const rows = await ctx.db
      .select({ id: answers.id, title: questions.title, body: answers.body, questionId: questions.id })
      .from(answers)
      .innerJoin(questions, eq(questions.id, answers.questionId))
      .where(and(inArray(answers.id, ids), ne(answers.body, ''), answerIsVisible, isListed))
      .execute({ viewerId });
    return rows.map(({ id, title, body, questionId }) => ({
      type: 'answer',
      id,
      title,
      excerpt: excerpt(body, EXCERPT_LENGTH),
      link: linkTo('question', questionId),
    }));
  },
  eraseByAuthor: eraseAnswers,
  moderation: {
    async snapshot(ctx, _reporter, id) {
      const [answer] = await ctx.db.select().from(answers).where(eq(answers.id, id));
      if (!answer) return null;
      return {
        authorId: answer.authorId,
        text: answer.body,
        photoUrls: [],
        link: linkTo('question', answer.questionId),
      };
    },
    setHidden: setAnswerHidden,
  },
};
