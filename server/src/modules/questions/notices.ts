import type { Localized } from '@hanin/contract/language';
import { excerpt } from '@hanin/contract/text';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { notify, retractNotifications, type Notice } from '../notifications/notify';
import { answers, type Question } from './tables';

const TITLE_LENGTH = 40;

export const NEWS = {
  asked: { ko: '{name} 님이 거주민에게 물었어요: {title}', en: '{name} asked residents: {title}' },
  answered: { ko: '{name} 님이 내 질문에 답했어요: {title}', en: '{name} answered your question: {title}' },
  helpful: {
    ko: '{name} 님이 내 답변을 도움이 된 답변으로 골랐어요: {title}',
    en: '{name} marked your answer as helpful: {title}',
  },
} satisfies Record<string, Localized>;

export async function tell(
  ctx: Context,
  question: Pick<Question, 'id' | 'title'>,
  notice: Pick<Notice, 'to' | 'text' | 'actorId' | 'about' | 'once'>,
): Promise<void> {
  await notify(ctx, {
    ...notice,
    kind: 'question',
    slots: { title: excerpt(question.title, TITLE_LENGTH) },
    link: `/questions/${question.id}`,
  });
}

export async function retractAnswerNotices(ctx: Context, questionId: string): Promise<void> {
  const given = await ctx.db.select({ id: answers.id }).from(answers).where(eq(answers.questionId, questionId));
  for (const { id } of given) await retractNotifications(ctx, `answer:${id}`);
}

export function announceQuestion(ctx: Context, userIds: string[]): void {
  ctx.live.refresh(userIds, ['questions', 'answers', 'home']);
}
