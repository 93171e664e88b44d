import { answerRoutes, questionRoutes, type QuestionDetail, type Reply } from '@hanin/contract/questions';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { BottomBar, Screen } from '@/components/layout/Screen';
import { Column, Divider } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { LinkedText } from '@/components/LinkedText';
import { Blank } from '@/components/state/Blank';
import { Loaded, shownData } from '@/components/state/Loaded';
import { PagedList } from '@/components/state/PagedList';
import { Text } from '@/components/Text';
import { PhotoStrip } from '@/features/media/PhotoStrip';
import { useMe } from '@/features/members/me';
import { MemberLine } from '@/features/members/MemberLine';
import { AnswerRow } from '@/features/questions/AnswerRow';
import { AnswerSheet, answerStrings } from '@/features/questions/AnswerSheet';
import { FollowQuestion } from '@/features/questions/FollowQuestion';
import { QuestionMenu } from '@/features/questions/QuestionMenu';
import { questionStrings } from '@/features/questions/strings';
import { useWrittenWhen } from '@/features/questions/written-when';
import { useRegion } from '@/features/regions/regions';
import { HiddenNotice } from '@/features/safety/HiddenNotice';
import { SaveButton } from '@/features/saved/SaveButton';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi, usePagedApi } from '@/lib/queries';
import { useParams } from '@/navigation/params';
import { spacing } from '@/theme/metrics';

const strings = defineStrings({
  none: ['아직 답변이 없어요', 'No answers yet'],
  noneHint: ['알고 있는 것을 나눠 주세요. 짧아도 도움이 돼요.', 'Share what you know. Even a line helps.'],
  ownHint: ['답변이 달리면 알려 드릴게요.', 'We will tell you when someone answers.'],
  asked: ['거주민 {count}명에게 알렸어요.', '{count} residents were asked.', '1 resident was asked.'],
  nobodyAsked: [
    '알림을 받을 수 있는 거주민이 없었어요. 질문은 목록에 남아 누구나 답할 수 있어요.',
    'No resident could be notified. Your question stays in the list, where anyone can answer it.',
  ],
  selfDeclared: ['거주민 표시는 회원이 직접 밝힌 정보예요.', 'The resident tag is self-declared.'],
});

function Asked({ question }: { question: QuestionDetail }): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const region = useRegion(question.regionId);
  const reach = question.countryWide && tQuestion('wholeCountry', { country: region?.countryName ?? '' });
  const isOwn = question.author.id === useMe().id;
  const count = question.askedCount;
  return (
    <Column gap="md" style={{ paddingTop: spacing.md }}>
      {question.underReview && <HiddenNotice />}
      <Column>
        <Text as="kicker" tone="accent">
          {[region?.name, reach, tQuestion(question.audience), tQuestion(question.topic)].filter(Boolean).join(' · ')}
        </Text>
        <Text as="headline" role="heading">
          {question.title || tQuestion('erased')}
        </Text>
      </Column>
      <MemberLine member={question.author} detail={useWrittenWhen(question)} />
      {!!question.body && <LinkedText selectable text={question.body} />}
      <PhotoStrip urls={question.photoUrl ? [question.photoUrl] : []} />
      {count !== null && question.answerCount === 0 && (
        <Callout
          icon="notifications-outline"
          tint={count > 0 ? 'green' : 'grey'}
          text={t(count > 0 ? 'asked' : 'nobodyAsked', { count })}
        />
      )}
      {!isOwn && <FollowQuestion question={question} />}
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
  const myId = useMe().id;
  const isOwn = question?.author.id === myId;
  const [writing, setWriting] = useState<{ answer?: Reply; parentId?: string }>();

  const actions = question && (
    <>
      {!!question.title && !question.underReview && <SaveButton type="question" id={question.id} />}
      <QuestionMenu question={question} />
    </>
  );
  const footer = question && (
    <BottomBar>
      <Button
        needsServer
        kind={isOwn ? 'outline' : 'primary'}
        label={tAnswer('answer')}
        onPress={() => setWriting({})}
      />
    </BottomBar>
  );
  return (
    <Screen header={<TitleBar actions={actions} />} footer={footer}>
      <Loaded query={query}>
        {(shown) => (
          <PagedList
            flush
            query={answers}
            header={<Asked question={shown} />}
            empty={
              <Blank icon="chatbubble-ellipses-outline" title={t('none')} hint={t(isOwn ? 'ownHint' : 'noneHint')} />
            }
            renderItem={(answer) => (
              <AnswerRow answer={answer} replies={answer.replies} question={shown} onWrite={setWriting} />
            )}
          />
        )}
      </Loaded>
      {writing && <AnswerSheet questionId={id} {...writing} onClose={() => setWriting(undefined)} />}
    </Screen>
  );
}
