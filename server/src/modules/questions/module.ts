import { answerRoutes, guideRoutes, questionRoutes } from '@hanin/contract/questions';
import { eq } from 'drizzle-orm';
import { done, handle, type Module } from '../../platform/module';
import { orRefuse } from '../../platform/refusal';
import { findAnswer, listAnswers } from './answer-lists';
import { answer, deleteAnswer, editAnswer, markHelpful } from './answering';
import { ask, deleteQuestion, editQuestion } from './asking';
import { answerContent, questionContent } from './content';
import { listGuides, readGuideTopics, saveGuideTopics, stopGuidingOldHome } from './guides';
import { listQuestions, readQuestion } from './lists';
import { exportWritings } from './member-data';
import { listSimilar } from './similar';
import { guides } from './tables';

export const questionsModule: Module = {
  name: 'questions',
  routes: [
    handle(questionRoutes.list, ({ ctx, viewer, query }) => listQuestions(ctx, viewer, query)),
    handle(questionRoutes.similar, async ({ ctx, viewer, query }) => ({
      items: await listSimilar(ctx, viewer, query),
      nextCursor: null,
    })),
    handle(questionRoutes.detail, ({ ctx, viewer, params }) => readQuestion(ctx, viewer.id, params.id)),
    handle(questionRoutes.create, async ({ ctx, viewer, body }) =>
      readQuestion(ctx, viewer.id, await ask(ctx, viewer.id, body)),
    ),
    handle(questionRoutes.update, async ({ ctx, viewer, params, body }) => {
      await editQuestion(ctx, viewer.id, params.id, body);
      return readQuestion(ctx, viewer.id, params.id);
    }),
    handle(questionRoutes.remove, ({ ctx, viewer, params }) => deleteQuestion(ctx, viewer.id, params.id).then(done)),
    handle(questionRoutes.markHelpful, async ({ ctx, viewer, params, body }) => {
      await markHelpful(ctx, viewer.id, params.id, body.answerId);
      return readQuestion(ctx, viewer.id, params.id);
    }),
    handle(answerRoutes.list, ({ ctx, viewer, query }) => listAnswers(ctx, viewer.id, query)),
    handle(answerRoutes.detail, async ({ ctx, viewer, params }) => {
      const shown = orRefuse(await findAnswer(ctx, viewer.id, params.id));
      // This refuses the answer too if its question is out of the member's sight.
      await readQuestion(ctx, viewer.id, shown.questionId);
      return shown;
    }),
    handle(answerRoutes.create, async ({ ctx, viewer, body }) =>
      orRefuse(await findAnswer(ctx, viewer.id, await answer(ctx, viewer.id, body))),
    ),
    handle(answerRoutes.update, async ({ ctx, viewer, params, body }) => {
      await editAnswer(ctx, viewer.id, params.id, body);
      return orRefuse(await findAnswer(ctx, viewer.id, params.id));
    }),
    handle(answerRoutes.remove, ({ ctx, viewer, params }) => deleteAnswer(ctx, viewer.id, params.id).then(done)),
    handle(guideRoutes.list, ({ ctx, viewer, query }) => listGuides(ctx, viewer, query)),
    handle(guideRoutes.mine, async ({ ctx, viewer }) => ({ topics: await readGuideTopics(ctx, viewer.id) })),
    handle(guideRoutes.save, async ({ ctx, viewer, body }) => ({
      topics: await saveGuideTopics(ctx, viewer.id, body.topics),
    })),
  ],
  content: [questionContent, answerContent],
  async profileChanged(ctx, userId, { homeRegionId }) {
    if (homeRegionId) await stopGuidingOldHome(ctx, userId, homeRegionId);
  },
  async erase(ctx, userId) {
    await ctx.db.delete(guides).where(eq(guides.userId, userId));
  },
  exportData: exportWritings,
};
