import {
  answerRoutes,
  questionRoutes,
  type Answer,
  type NewQuestion,
  type QuestionCard,
} from '@hanin/contract/questions';
import type { TestMember } from './test-server';

type Member = Pick<TestMember, 'call'>;

/** A visa question for Berlin's residents, unless told otherwise. */
export function askQuestion(member: Member, fields: Partial<NewQuestion> = {}): Promise<QuestionCard> {
  return member.call(questionRoutes.create, {
    body: {
      regionId: 'de-berlin',
      audience: 'residents',
      topic: 'visa',
      title: '안멜둥 예약이 없을 때는 어떻게 하나요?',
      ...fields,
    },
  });
}

export function answerQuestion(
  member: Member,
  question: { id: string },
  body = '아침 8시에 취소 자리가 풀려요.',
): Promise<Answer> {
  return member.call(answerRoutes.create, { body: { questionId: question.id, body } });
}

export function markHelpful(asker: Member, answer: Pick<Answer, 'id' | 'questionId'>): Promise<QuestionCard> {
  return asker.call(questionRoutes.markHelpful, { params: { id: answer.questionId }, body: { answerId: answer.id } });
}
