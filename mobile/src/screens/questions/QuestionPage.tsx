import { answerRoutes, questionRoutes, type Answer, type QuestionCard } from '@hanin/contract/questions';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { BottomBar, Screen } from '@/components/layout/Screen';
import { Column, Divider } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { LinkedText } from '@/components/LinkedText';
import { Blank } from '@/components/state/Blank';
import { Loaded, shownData } from '@/components/state/Loaded';
import { PagedList } from '@/components/state/PagedList';
import { Text } from '@/components/Text';
import { PhotoStrip } from '@/features/media/PhotoStrip';
import { MemberLine } from '@/features/members/MemberLine';
import { AnswerRow } from '@/features/questions/AnswerRow';
import { AnswerSheet, answerStrings } from '@/features/questions/AnswerSheet';
import { QuestionMenu } from '@/features/questions/QuestionMenu';
import { questionStrings } from '@/features/questions/strings';
import { useWrittenWhen } from '@/features/questions/written-when';
import { useRegion } from '@/features/regions/regions';
import { HiddenNotice } from '@/features/safety/HiddenNotice';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi, usePagedApi } from '@/lib/queries';
import { useParams } from '@/navigation/params';
import { spacing } from '@/theme/metrics';

const strings = defineStrings({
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
      {!!question.body && <LinkedText selectable text={question.body} />}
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
  const tAnswer = useStrings(answerStrings);
  const { id } = useParams<'QuestionPage'>();
  const query = useApi(questionRoutes.detail, { params: { id } });
  const answers = usePagedApi(answerRoutes.list, { query: { questionId: id } });
  const question = shownData(query);
  const [writing, setWriting] = useState<{ answer?: Answer }>();

  const footer = question && (
    <BottomBar>
      <Button needsServer label={tAnswer('answer')} onPress={() => setWriting({})} />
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
            renderItem={(answer) => (
              <AnswerRow answer={answer} question={shown} onEdit={() => setWriting({ answer })} />
            )}
          />
        )}
      </Loaded>
      {writing && <AnswerSheet questionId={id} answer={writing.answer} onClose={() => setWriting(undefined)} />}
    </Screen>
  );
}
