import { answerRoutes, QUESTION_LIMITS, type Answer } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { EditTextSheet, TextSheet } from '@/components/form/TextSheet';
import { defineStrings, useStrings } from '@/i18n/strings';
import { createEditable } from '@/lib/create-once';
import { api } from '@/services/api';
import { refreshResources } from '@/services/query-client';

export const answerStrings = defineStrings({
  answer: ['답변하기', 'Answer'],
  label: ['내 답변', 'Your answer'],
  send: ['답변 올리기', 'Post answer'],
});

function show(answer: Answer): Answer {
  void refreshResources(['answers', 'questions', 'home']);
  return answer;
}

interface Props {
  questionId: string;
  /** The answer to edit. Left out, the sheet writes a new one. */
  answer?: Answer;
  onClose: () => void;
}

export function AnswerSheet({ questionId, answer, onClose }: Props): ReactElement {
  const t = useStrings(answerStrings);
  const sheet = { title: t('answer'), label: t('label'), limit: QUESTION_LIMITS.answer, onClose };
  if (!answer) {
    return (
      <TextSheet
        {...sheet}
        draftKey={`answer/${questionId}`}
        submitLabel={t('send')}
        submit={(body, id) => createEditable(answerRoutes, { id, questionId, body }).then(show)}
      />
    );
  }
  const params = { id: answer.id };
  return (
    <EditTextSheet
      {...sheet}
      draftKey={`answer/${answer.id}`}
      item={answer}
      textOf={({ body }) => body}
      read={() => api(answerRoutes.detail, { params })}
      write={(body, version) => api(answerRoutes.update, { params, body: { body, version } }).then(show)}
    />
  );
}
