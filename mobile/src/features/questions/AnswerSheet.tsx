import { answerRoutes, QUESTION_LIMITS, type Reply } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { EditTextSheet, TextSheet } from '@/components/form/TextSheet';
import { defineStrings, useStrings } from '@/i18n/strings';
import { createEditable } from '@/lib/create-once';
import { api } from '@/services/api';
import { refreshResources } from '@/services/query-client';

export const answerStrings = defineStrings({
  answer: ['답변하기', 'Answer'],
  label: ['내 답변', 'Your answer'],
  reply: ['답글', 'Reply'],
  replyLabel: ['내 답글', 'Your reply'],
  sendReply: ['답글 올리기', 'Post reply'],
  send: ['답변 올리기', 'Post answer'],
});

function show(answer: Reply): Reply {
  void refreshResources(['answers', 'questions', 'home']);
  return answer;
}

interface Props {
  questionId: string;
  /** The answer to edit. Left out, the sheet writes a new one. */
  answer?: Reply;
  /** What a new reply is to. */
  parentId?: string;
  onClose: () => void;
}

export function AnswerSheet({ questionId, answer, parentId, onClose }: Props): ReactElement {
  const t = useStrings(answerStrings);
  const isReply = !!(parentId ?? answer?.parentId);
  const sheet = {
    title: t(isReply ? 'reply' : 'answer'),
    label: t(isReply ? 'replyLabel' : 'label'),
    limit: QUESTION_LIMITS.answer,
    onClose,
  };
  if (!answer) {
    return (
      <TextSheet
        {...sheet}
        draftKey={parentId ? `reply/${parentId}` : `answer/${questionId}`}
        submitLabel={t(isReply ? 'sendReply' : 'send')}
        submit={(body, id) => createEditable(answerRoutes, { id, questionId, parentId, body }).then(show)}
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
