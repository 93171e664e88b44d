import type { Home } from '@hanin/contract/home';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { meetupStrings } from '@/features/meetups/strings';
import { questionStrings } from '@/features/questions/strings';
import { useRegion } from '@/features/regions/regions';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { PromptCard } from './PromptCard';

const strings = defineStrings({
  quiet: ['{city}의 다음 모임을 열어 보세요', 'Start something in {city}'],
  quietTrip: ['머무는 동안 열리는 모임이 아직 없어요', 'No meetups during your stay yet'],
  quietHint: [
    '밥 한 끼 번개나 짧은 질문 하나면 시작할 수 있어요.',
    'A meal together or one short question is enough to begin.',
  ],
  guideHint: ['여행자와 이주를 준비하는 분들을 도와주세요', 'Help travellers and those planning a move'],
});

export function FirstStep({ home }: { home: Home }): ReactElement | null {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const tQuestion = useStrings(questionStrings);
  const city = { city: useRegion(home.regionId)?.name ?? '' };
  if (home.upcomingMeetups.length > 0) return null;
  return (
    <PromptCard title={home.duringTrip ? t('quietTrip') : t('quiet', city)} hint={t('quietHint')}>
      <Row>
        <Button fill needsServer label={tMeetup('create')} onPress={() => push('CreateMeetup')} />
        <Button fill needsServer kind="outline" label={tQuestion('ask')} onPress={() => push('AskQuestion')} />
      </Row>
    </PromptCard>
  );
}

export function GuideInvitation(): ReactElement {
  return (
    <ListRow
      icon="hand-left-outline"
      label={useStrings(questionStrings)('beGuide')}
      detail={useStrings(strings)('guideHint')}
      onPress={() => push('GuideSettings')}
    />
  );
}
