import {
  answerRoutes,
  QUESTION_LIMITS,
  questionRoutes,
  type Answer,
  type QuestionCard,
} from '@hanin/contract/questions';
import { useState, type ReactElement } from 'react';
import { v4 as uuid } from 'uuid';
import { Button } from '@/components/Button';
import { TextSheet } from '@/components/form/TextSheet';
import { BottomBar, Screen } from '@/components/layout/Screen';
import { Column, Divider } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { Loaded, shownData } from '@/components/state/Loaded';
import { PagedList } from '@/components/state/PagedList';
import { Text } from '@/components/Text';
import { PhotoStrip } from '@/features/media/PhotoStrip';
import { MemberLine } from '@/features/members/MemberLine';
import { AnswerRow } from '@/features/questions/AnswerRow';
import { QuestionMenu } from '@/features/questions/QuestionMenu';
import { questionStrings } from '@/features/questions/strings';
import { useWrittenWhen } from '@/features/questions/written-when';
import { useRegion } from '@/features/regions/regions';
import { HiddenNotice } from '@/features/safety/HiddenNotice';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi, usePagedApi } from '@/lib/queries';
import { useParams } from '@/navigation/params';
import { api } from '@/services/api';
import { refreshResources } from '@/services/query-client';
import { spacing } from '@/theme/metrics';

const strings = defineStrings({
  answer: ['답변하기', 'Answer'],
  label: ['내 답변', 'Your answer'],
  send: ['답변 올리기', 'Post answer'],
  none: ['아직 답변이 없어요', 'No answers yet'],
  noneHint: ['알고 있는 것을 나눠 주세요. 짧아도 도움이 돼요.', 'Share what you know. Even a line helps.'],
  selfDeclared: ['거주민 표시는 회원이 직접 밝힌 정보예요.', 'The resident tag is self-declared.'],
});

function Asked({ question }: { question: QuestionCard }): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const region = useRegion(question.regionId);
  return (
    <Column gap="md" style={{ paddingTop: spacing.md }}>
      {question.underReview && <HiddenNotice />}
      <Column>
        <Text as="kicker" tone="accent">
          {[region?.name, tQuestion(question.audience), tQuestion(question.topic)].filter(Boolean).join(' · ')}
        </Text>
        <Text as="headline" role="heading">
          {question.title || tQuestion('erased')}
        </Text>
      </Column>
      <MemberLine member={question.author} detail={useWrittenWhen(question)} />
      {!!question.body && <Text selectable>{question.body}</Text>}
      <PhotoStrip urls={question.photoUrl ? [question.photoUrl] : []} />
      <Divider />
      {question.answerCount > 0 && (
        <Column>
          <Text as="heading" role="heading" aria-level={2}>
            {tQuestion('answers', { count: question.answerCount })}
          </Text>
          <Text as="caption" tone="muted">
            {t('selfDeclared')}
          </Text>
        </Column>
      )}
    </Column>
  );
}

export function QuestionPage(): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const { id } = useParams<'QuestionPage'>();
  const query = useApi(questionRoutes.detail, { params: { id } });
  const answers = usePagedApi(answerRoutes.list, { query: { questionId: id } });
  const question = shownData(query);
  /** The answer being written. A new one has no body yet. */
  const [writing, setWriting] = useState<Pick<Answer, 'id'> & Partial<Answer>>();

  async function save(body: string): Promise<void> {
    const stored = writing?.body
      ? writing
      : await api(answerRoutes.create, { body: { id: writing?.id, questionId: id, body } });
    // Also after a repeat, which gives the first version of an answer.
    if (stored.body !== body) await api(answerRoutes.update, { params: { id: stored.id }, body: { body } });
    void refreshResources(['answers', 'questions', 'home']);
  }

  const footer = question && (
    <BottomBar>
      <Button needsServer label={t('answer')} onPress={() => setWriting({ id: uuid() })} />
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar actions={question && <QuestionMenu question={question} />} />} footer={footer}>
      <Loaded query={query}>
        {(shown) => (
          <PagedList
            flush
            query={answers}
            header={<Asked question={shown} />}
            empty={<Blank icon="chatbubble-ellipses-outline" title={t('none')} hint={t('noneHint')} />}
            renderItem={(answer) => <AnswerRow answer={answer} question={shown} onEdit={() => setWriting(answer)} />}
          />
        )}
      </Loaded>
      {writing && (
        <TextSheet
          title={t('answer')}
          label={t('label')}
          limit={QUESTION_LIMITS.answer}
          initial={writing.body}
          draftKey={`answer/${writing.body ? writing.id : id}`}
          submitLabel={writing.body ? tCommon('save') : t('send')}
          submit={save}
          onClose={() => setWriting(undefined)}
        />
      )}
    </Screen>
  );
}
