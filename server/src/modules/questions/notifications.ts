import { linkTo } from '@hanin/contract/content';
import type { Localized } from '@hanin/contract/language';
import { excerpt } from '@hanin/contract/text';
import type { Context } from '../../platform/context';
import { notify, type NewNotification } from '../notifications/notify';
import { type Question } from './tables';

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
  notification: Pick<NewNotification, 'to' | 'text' | 'actorId' | 'about' | 'once'>,
): Promise<void> {
  await notify(ctx, {
    ...notification,
    kind: 'question',
    slots: { title: excerpt(question.title, TITLE_LENGTH) },
    link: linkTo('question', question.id),
  });
}

export function announceQuestion(ctx: Context, userIds: string[]): void {
  ctx.live.refresh(userIds, ['questions', 'answers', 'home']);
}
