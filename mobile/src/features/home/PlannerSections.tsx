import type { Home } from '@hanin/contract/home';
import { CHECKLIST_TOPICS, FACT_CAPS, type ChecklistTopic } from '@hanin/contract/plans';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Icon, type IconName } from '@/components/Icon';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMe } from '@/features/members/me';
import { useArrival, useCityFacts } from '@/features/plans/queries';
import { planStrings } from '@/features/plans/strings';
import { cappedCount } from '@/features/plans/wording';
import { GuideRow } from '@/features/questions/GuideRow';
import { HelpfulAnswerRow } from '@/features/questions/HelpfulAnswerRow';
import { questionStrings } from '@/features/questions/strings';
import { useRegion } from '@/features/regions/regions';
import { savedStrings, useSavedIds } from '@/features/saved/SaveButton';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { corner, spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { useIsWide } from '@/theme/window-width';
import { Preview } from './Preview';
import { PromptCard } from './PromptCard';
import { homeStrings } from './strings';

const strings = defineStrings({
  checklist: ['준비할 일', 'To prepare'],
  answers: ['답변 {answers}', 'Answers: {answers}'],
  done: ['준비 완료', 'Done'],
  answered: ['거주민이 답했어요', 'Residents answered'],
  ask: ['{city}에 사는 분들께 물어보세요', 'Ask those who live in {city}'],
  askHint: ['비자, 집, 학교, 무엇이든 좋아요.', 'Visas, housing, schools: anything goes.'],
  arrivedHint: ['{city} 거주민으로 시작해요', 'Start as a resident of {city}'],
  arrivalLocked: ['사는 도시는 {time}부터 다시 바꿀 수 있어요.', 'Your home city can change again from {time}.'],
});

const ICONS: Record<ChecklistTopic, IconName> = {
  visa: 'document-text-outline',
  housing: 'home-outline',
  work: 'briefcase-outline',
  school: 'school-outline',
  money: 'card-outline',
  health: 'medkit-outline',
};

export function Checklist({ home: { regionId } }: { home: Home }): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const tSaved = useStrings(savedStrings);
  const styles = useStyles();
  const isWide = useIsWide();
  const facts = useCityFacts()(regionId);
  const savedCount = useSavedIds().length;
  const done = useMe().destinations.find((each) => each.regionId === regionId)?.doneTopics ?? [];
  return (
    <Section
      title={t('checklist')}
      count={`${done.length} / ${CHECKLIST_TOPICS.length}`}
      action={{ label: `${tSaved('saved')} ${savedCount || ''}`.trim(), onPress: () => push('Saved') }}
    >
      <View style={styles.grid}>
        {CHECKLIST_TOPICS.map((topic) => {
          const answers = facts && t('answers', { answers: cappedCount(facts.helpfulAnswers[topic], FACT_CAPS.items) });
          const isDone = done.includes(topic);
          return (
            <Touchable
              key={topic}
              aria-label={[tQuestion(topic), answers, isDone && t('done')].filter(Boolean).join(' ')}
              style={[styles.item, isWide && styles.third]}
              onPress={() => push('ChecklistItem', { topic })}
            >
              <Row style={styles.icons}>
                <Icon name={ICONS[topic]} tone="amber" />
                {isDone && <Icon name="checkmark-circle" size={18} tone="accent" />}
              </Row>
              <Text as="label">{tQuestion(topic)}</Text>
              <Text as="detail" tone="muted">
                {answers ?? ' '}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

export function Advice({ home: { regionId, helpfulQuestions, guides } }: { home: Home }): ReactElement {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const city = useRegion(regionId)?.name ?? '';
  const isAllByResidents = helpfulQuestions.every(({ helpful }) => helpful?.standing === 'resident');
  return (
    <>
      {helpfulQuestions.length === 0 && (
        <PromptCard title={t('ask', { city })} hint={t('askHint')}>
          <Button needsServer label={tQuestion('ask')} onPress={() => push('AskQuestion')} />
        </PromptCard>
      )}
      <Preview
        title={isAllByResidents ? t('answered') : tQuestion('helpful')}
        more={['QuestionList', { helpful: 'true' }]}
      >
        {helpfulQuestions.map((question) => (
          <HelpfulAnswerRow key={question.id} question={question} />
        ))}
      </Preview>
      <Preview title={useStrings(homeStrings)('guides')} more={['Guides']}>
        {guides.map((guide) => (
          <GuideRow key={guide.id} guide={guide} />
        ))}
      </Preview>
    </>
  );
}

export function Arrival({ home: { regionId } }: { home: Home }): ReactElement {
  const t = useStrings(strings);
  const tPlan = useStrings(planStrings);
  const dates = useDates();
  const arrive = useArrival();
  const city = useRegion(regionId)?.name ?? '';
  const { homeLockedUntil } = useMe();
  return (
    <Column>
      <ListRow
        icon="flag-outline"
        label={tPlan('arrived')}
        detail={
          homeLockedUntil ? t('arrivalLocked', { time: dates.moment(homeLockedUntil) }) : t('arrivedHint', { city })
        }
        disabled={!!homeLockedUntil}
        onPress={() => arrive(regionId)}
      />
      <ListRow icon="map-outline" label={tPlan('plans')} detail={tPlan('plansHint')} onPress={() => push('MyPlans')} />
    </Column>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Three to a row, and fewer when large text needs the room.
  item: {
    flexGrow: 1,
    minWidth: '30%',
    maxWidth: '100%',
    padding: 10,
    borderRadius: corner.large,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  third: { flexBasis: '30%' },
  icons: { justifyContent: 'space-between', marginBottom: 2 },
}));
