import { linkTo } from '@hanin/contract/content';
import type { Localized } from '@hanin/contract/language';
import { excerpt } from '@hanin/contract/text';
import type { Context } from '../../platform/context';
import { aboutItem, notify, type NewNotification } from '../notifications/notify';
import { type Question } from './tables';

const TITLE_LENGTH = 40;

export const NEWS = {
  asked: { ko: '{name} 님이 거주민에게 물었어요: {title}', en: '{name} asked residents: {title}' },
  answered: { ko: '{name} 님이 내 질문에 답했어요: {title}', en: '{name} answered your question: {title}' },
  answeredFollowed: {
    ko: '{name} 님이 내가 지켜보는 질문에 답했어요: {title}',
    en: '{name} answered a question that you follow: {title}',
  },
  helpful: {
    ko: '{name} 님이 내 답변을 도움이 된 답변으로 골랐어요: {title}',
    en: '{name} marked your answer as helpful: {title}',
  },
} satisfies Record<string, Localized>;

type Quoted = Pick<Question, 'id' | 'title'>;
type News = Pick<NewNotification, 'text' | 'actorId' | 'about' | 'once'>;

/** A notification that quotes a question's title and leads to it. */
export function newsOf(question: Quoted, news: News): Omit<NewNotification, 'to'> {
  const slots = { title: excerpt(question.title, TITLE_LENGTH) };
  return { ...news, kind: 'question', slots, link: linkTo('question', question.id) };
}

export function tell(ctx: Context, question: Quoted, { to, ...news }: News & { to: string[] }): Promise<void> {
  return notify(ctx, { ...newsOf(question, news), to });
}

/** It leaves out the title, since the members who are told may be in a block with the asker. */
export function tellOfReply(
  ctx: Context,
  to: string[],
  reply: { id: string; questionId: string; authorId: string },
): Promise<void> {
  return notify(ctx, {
    to,
    kind: 'question',
    text: { ko: '{name} 님이 내 글에 답글을 달았어요.', en: '{name} replied to you.' },
    link: linkTo('question', reply.questionId),
    actorId: reply.authorId,
    about: aboutItem('answer', reply.id),
  });
}

export function refreshQuestionScreens(ctx: Context, userIds: string[]): void {
  ctx.live.refresh(userIds, ['questions', 'answers', 'home']);
}
