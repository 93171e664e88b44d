import type { Home } from '@hanin/contract/home';
import { TOPICS, type QuestionCard } from '@hanin/contract/questions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipStrip } from '@/components/Chip';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { QuestionRow } from '@/features/questions/QuestionRow';
import { questionStrings } from '@/features/questions/strings';
import { commonStrings } from '@/i18n/common';
import { useStrings } from '@/i18n/strings';
import { space } from '@/theme/metrics';
import { Arrival } from './Prompts';
import { homeStrings } from './strings';

const browse = (params: Record<string, string>): void => router.push({ pathname: '/questions', params });
const rows = (questions: QuestionCard[]): ReactElement[] =>
  questions.map((question) => <QuestionRow key={question.id} question={question} />);

function QuestionSection({
  title,
  questions,
  filters,
}: {
  title: string;
  questions: QuestionCard[];
  filters: Record<string, string>;
}): ReactElement | null {
  const tCommon = useStrings(commonStrings);
  if (questions.length === 0) return null;
  return (
    <Section title={title} action={{ label: tCommon('more'), onPress: () => browse(filters) }}>
      <Column>{rows(questions)}</Column>
    </Section>
  );
}

export function WaitingQuestions({ home }: { home: Home }): ReactElement {
  const questions = home.unansweredQuestions.filter(({ id }) => !home.peerQuestions.some((peer) => peer.id === id));
  return (
    <QuestionSection
      title={useStrings(homeStrings)('waiting')}
      questions={questions}
      filters={{ audience: 'residents', unanswered: 'true' }}
    />
  );
}

export function PeerQuestions({ home }: { home: Home }): ReactElement {
  const t = useStrings(homeStrings);
  const questions = home.peerQuestions.filter(({ id }) => !home.helpfulQuestions.some((helpful) => helpful.id === id));
  return home.standing === 'planning' ? (
    <QuestionSection title={t('planners')} questions={questions} filters={{ askedAs: 'planning' }} />
  ) : (
    <QuestionSection title={t('travellers')} questions={questions} filters={{ audience: 'travellers' }} />
  );
}

/** The destination's helpful answers, by topic. */
export function MovingAdvice({ home }: { home: Home }): ReactElement {
  const t = useStrings(homeStrings);
  const tQuestion = useStrings(questionStrings);
  return (
    <Section title={t('moving')} action={{ label: t('byTopic'), onPress: () => browse({ helpful: 'true' }) }}>
      <Column>
        <View style={{ marginHorizontal: -space.gutter }}>
          <ChipStrip>
            {TOPICS.map((topic) => (
              <Chip key={topic} label={tQuestion(topic)} onPress={() => browse({ helpful: 'true', topic })} />
            ))}
          </ChipStrip>
        </View>
        {rows(home.helpfulQuestions)}
        <ListRow icon="people-outline" label={tQuestion('guides')} onPress={() => router.push('/guides')} />
        <Arrival home={home} />
      </Column>
    </Section>
  );
}
