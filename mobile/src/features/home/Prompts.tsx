import { audienceRoutes } from '@hanin/contract/audiences';
import type { Home } from '@hanin/contract/home';
import { localDay } from '@hanin/contract/time';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { confirm, toast } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { meetupStrings } from '@/features/meetups/strings';
import { adoptMe } from '@/features/members/adopt-me';
import { useMe } from '@/features/members/me';
import { questionStrings } from '@/features/questions/strings';
import { useRegion } from '@/features/regions/regions';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { useNow } from '@/lib/useNow';

const strings = defineStrings({
  quiet: ['{city}의 다음 모임을 열어 보세요', 'Start something in {city}'],
  quietTrip: ['머무는 동안 열리는 모임이 아직 없어요', 'No meetups during your stay yet'],
  quietHint: [
    '밥 한 끼 번개나 짧은 질문 하나면 시작할 수 있어요.',
    'A meal together or one short question is enough to begin.',
  ],
  tripOver: ['{city} 여행은 어땠나요?', 'How was {city}?'],
  tripOverHint: ['적어 둔 여행 날짜가 지났어요.', 'The last day of your trip has passed.'],
  goHome: ['{city} 홈으로 돌아가기', 'Go back home to {city}'],
  addDates: ['여행 날짜 적기', 'Add your dates'],
  addDatesHint: ['머무는 동안 열리는 모임을 골라 드려요', 'See the meetups during your stay'],
  lounge: ['여행자 라운지', "Travellers' lounge"],
  loungeHint: ['{count}명 참여 중 · 알림은 꺼진 채로 시작해요', '{count} inside · starts muted'],
  loungeEmpty: ['이 도시의 여행자끼리 나누는 채팅이에요', 'A group chat for travellers in this city'],
  loungeJoined: ['나를 포함해 {count}명 참여 중', '{count} inside, including you'],
  arrived: ['도착했어요', "I've arrived"],
  arrivedHint: ['{city} 거주민으로 시작해요', 'Start as a resident of {city}'],
  arriveTitle: ['{city}에 도착했나요?', 'Have you arrived in {city}?'],
  arriveEffect: [
    '사는 도시가 바뀌고 90일 동안 새 이웃으로 표시돼요. 사는 도시는 30일에 한 번만 바꿀 수 있어요.',
    'It becomes your home, and you show as new in town for 90 days. Your home can change once in 30 days.',
  ],
  welcome: ['{city}에 오신 걸 환영해요!', 'Welcome to {city}!'],
  guideHint: ['여행자와 이주를 준비하는 분들을 도와주세요', 'Help travellers and those planning a move'],
});

function Prompt({ title, hint, children }: { title: string; hint: string; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Text as="title">{title}</Text>
      <Text as="detail" tone="muted">
        {hint}
      </Text>
      {children}
    </Card>
  );
}

function useCity(regionId: string | undefined): { city: string } {
  return { city: useRegion(regionId)?.name ?? '' };
}

export function FirstStep({ home }: { home: Home }): ReactElement | null {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const tQuestion = useStrings(questionStrings);
  const city = useCity(home.regionId);
  if (home.upcomingMeetups.length > 0) return null;
  return (
    <Prompt title={home.duringTrip ? t('quietTrip') : t('quiet', city)} hint={t('quietHint')}>
      <Row>
        <Button fill needsServer label={tMeetup('create')} onPress={() => router.push('/meetups/new')} />
        <Button
          fill
          needsServer
          kind="outline"
          label={tQuestion('ask')}
          onPress={() => router.push('/questions/new')}
        />
      </Row>
    </Prompt>
  );
}

export function TripOver(): ReactElement | null {
  const t = useStrings(strings);
  const { trip, homeRegionId } = useMe();
  const now = useNow();
  const visited = useRegion(trip?.regionId);
  const homeCity = useCity(homeRegionId);
  const endTrip = useAction(audienceRoutes.endTrip, { onDone: adoptMe });
  if (!trip || !visited || localDay(now, visited.timeZone) <= trip.to) return null;
  return (
    <Prompt title={t('tripOver', { city: visited.name })} hint={t('tripOverHint')}>
      <Button needsServer label={t('goHome', homeCity)} busy={endTrip.isPending} onPress={() => endTrip.mutate({})} />
    </Prompt>
  );
}

export function TravellerLinks({ home: { lounge, regionId } }: { home: Home }): ReactElement | null {
  const t = useStrings(strings);
  const { trip } = useMe();
  const open = ({ roomId }: { roomId: string }): void => router.push(`/rooms/${roomId}`);
  const enter = useAction(audienceRoutes.enterLounge, { refresh: ['home', 'rooms'], onDone: open });
  if (!lounge) return null;
  const { roomId, memberCount: count } = lounge;
  return (
    <Column>
      <ListRow
        icon="chatbubbles-outline"
        label={t('lounge')}
        detail={t(roomId ? 'loungeJoined' : count > 0 ? 'loungeHint' : 'loungeEmpty', { count })}
        disabled={enter.isPending}
        onPress={() => (roomId ? open({ roomId }) : enter.mutate({ body: { regionId } }))}
      />
      {trip?.regionId !== regionId && (
        <ListRow
          icon="calendar-outline"
          label={t('addDates')}
          detail={t('addDatesHint')}
          onPress={() => router.push('/whereabouts/edit?as=traveller')}
        />
      )}
    </Column>
  );
}

export function Arrival({ home }: { home: Home }): ReactElement {
  const t = useStrings(strings);
  const city = useCity(home.regionId);
  const arrive = useAction(audienceRoutes.arrive, {
    onDone(me) {
      adoptMe(me);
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

export function GuideInvitation(): ReactElement {
  return (
    <ListRow
      icon="hand-left-outline"
      label={useStrings(questionStrings)('beGuide')}
      detail={useStrings(strings)('guideHint')}
      onPress={() => router.push('/settings/guide')}
    />
  );
}
