import { audienceRoutes } from '@hanin/contract/audiences';
import type { Home } from '@hanin/contract/home';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { confirm, toast } from '@/components/overlays/store';
import { showChangedAccount } from '@/features/members/changed-account';
import { useMe } from '@/features/members/me';
import { questionStrings } from '@/features/questions/strings';
import { useRegion } from '@/features/regions/regions';
import { useSwitchRegion } from '@/features/regions/switching';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { PromptCard } from './PromptCard';

const strings = defineStrings({
  arrived: ['도착했어요', "I've arrived"],
  arrivedHint: ['{city} 거주민으로 시작해요', 'Start as a resident of {city}'],
  arriveTitle: ['{city}에 도착했나요?', 'Have you arrived in {city}?'],
  arriveEffect: [
    '사는 도시가 바뀌고 90일 동안 새 이웃으로 표시돼요. 사는 도시는 30일에 한 번만 바꿀 수 있어요.',
    'It becomes your home, and you show as new in town for 90 days. Your home can change once in 30 days.',
  ],
  welcome: ['{city}에 오신 걸 환영해요!', 'Welcome to {city}!'],
  ask: ['{city}에 사는 분들께 물어보세요', 'Ask those who live in {city}'],
  askHint: ['비자, 집, 학교, 무엇이든 좋아요.', 'Visas, housing, schools: anything goes.'],
  resume: ['{city} 이주 준비로 돌아가기', 'Back to planning for {city}'],
});

/** Stands in for the advice that a quiet city does not have yet. */
export function FirstQuestion({ home }: { home: Home }): ReactElement | null {
  const t = useStrings(strings);
  const tQuestion = useStrings(questionStrings);
  const city = useRegion(home.regionId)?.name ?? '';
  if (home.helpfulQuestions.length > 0) return null;
  return (
    <PromptCard title={t('ask', { city })} hint={t('askHint')}>
      <Button needsServer label={tQuestion('ask')} onPress={() => push('AskQuestion')} />
    </PromptCard>
  );
}

export function Arrival({ home }: { home: Home }): ReactElement {
  const t = useStrings(strings);
  const city = { city: useRegion(home.regionId)?.name ?? '' };
  const arrive = useAction(audienceRoutes.arrive, {
    onDone(me) {
      showChangedAccount(me);
      toast(t('welcome', city));
    },
  });

  async function confirmArrival(): Promise<void> {
    if (await confirm({ title: t('arriveTitle', city), message: t('arriveEffect'), confirmLabel: t('arrived') }))
      arrive.mutate({});
  }

  return (
    <ListRow
      icon="flag-outline"
      label={t('arrived')}
      detail={t('arrivedHint', city)}
      disabled={arrive.isPending}
      onPress={() => void confirmArrival()}
    />
  );
}

/** For a planner who is looking at their home region. */
export function BackToPlanning(): ReactElement | null {
  const t = useStrings(strings);
  const destination = useRegion(useMe().destinations[0]?.regionId);
  const switchTo = useSwitchRegion();
  if (!destination) return null;
  return (
    <ListRow
      icon="map-outline"
      label={t('resume', { city: destination.name })}
      onPress={() => switchTo(destination.id)}
    />
  );
}
