import type { Home } from '@hanin/contract/home';
import type { QuestionCard } from '@hanin/contract/questions';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ListRow';
import { QuestionRow } from '@/features/questions/QuestionRow';
import { questionStrings } from '@/features/questions/strings';
import { useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { Preview, without } from './Preview';
import { homeStrings } from './strings';

const rows = (questions: QuestionCard[]): ReactElement[] =>
  questions.map((question) => <QuestionRow key={question.id} question={question} />);

export function WaitingQuestions({ home }: { home: Home }): ReactElement {
  return (
    <Preview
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
      title={useStrings(homeStrings)(isPlanner ? 'planners' : 'travellers')}
      more={['QuestionList', isPlanner ? { askedAs: 'planning' } : { audience: 'travellers' }]}
    >
      {rows(without(home.peerQuestions, home.helpfulQuestions))}
    </Preview>
  );
}

export function GuideInvitation(): ReactElement {
  return (
    <ListRow
      icon="hand-left-outline"
      label={useStrings(questionStrings)('beGuide')}
      detail={useStrings(homeStrings)('guideHint')}
      onPress={() => push('GuideSettings')}
    />
  );
}
