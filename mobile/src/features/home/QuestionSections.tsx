import type { Home } from '@hanin/contract/home';
import { TOPICS, type QuestionCard } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipStrip } from '@/components/Chip';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { QuestionRow } from '@/features/questions/QuestionRow';
import { questionStrings } from '@/features/questions/strings';
import { useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import type { ParamsOf } from '@/navigation/types';
import { spacing } from '@/theme/metrics';
import { Arrival } from './PlannerPrompts';
import { Preview, without } from './Preview';
import { homeStrings } from './strings';

const browse = (params: ParamsOf<'QuestionList'>): void => push('QuestionList', params);
const rows = (questions: QuestionCard[]): ReactElement[] =>
  questions.map((question) => <QuestionRow key={question.id} question={question} />);

export function WaitingQuestions({ home }: { home: Home }): ReactElement {
  return (
    <Preview
      flush
      title={useStrings(homeStrings)('waiting')}
      more={['QuestionList', { audience: 'residents', unanswered: 'true' }]}
    >
      {rows(without(home.unansweredQuestions, home.peerQuestions))}
    </Preview>
  );
}

export function PeerQuestions({ home }: { home: Home }): ReactElement {
  const isPlanner = home.standing === 'planning';
  return (
    <Preview
      flush
      title={useStrings(homeStrings)(isPlanner ? 'planners' : 'travellers')}
      more={['QuestionList', isPlanner ? { askedAs: 'planning' } : { audience: 'travellers' }]}
    >
      {rows(without(home.peerQuestions, home.helpfulQuestions))}
    </Preview>
  );
}

/** The destination's helpful answers, by topic. */
export function MovingAdvice({ home }: { home: Home }): ReactElement {
  const t = useStrings(homeStrings);
  const tQuestion = useStrings(questionStrings);
  return (
    <Section title={t('moving')} action={{ label: t('byTopic'), onPress: () => browse({ helpful: 'true' }) }}>
      <Column>
        <View style={{ marginHorizontal: -spacing.gutter }}>
          <ChipStrip>
            {TOPICS.map((topic) => (
              <Chip key={topic} label={tQuestion(topic)} onPress={() => browse({ helpful: 'true', topic })} />
            ))}
          </ChipStrip>
        </View>
        {rows(home.helpfulQuestions)}
        <ListRow icon="people-outline" label={tQuestion('guides')} onPress={() => push('Guides')} />
        <Arrival home={home} />
      </Column>
    </Section>
  );
}
