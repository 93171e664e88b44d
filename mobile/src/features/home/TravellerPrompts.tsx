import { audienceRoutes } from '@hanin/contract/audiences';
import type { Home } from '@hanin/contract/home';
import { localDay } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Column } from '@/components/layout/Stack';
import { ListRow } from '@/components/ListRow';
import { showChangedAccount } from '@/features/members/changed-account';
import { useMe } from '@/features/members/me';
import { useRegion } from '@/features/regions/regions';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { PromptCard } from './PromptCard';

const strings = defineStrings({
  tripOver: ['{city} 여행은 어땠나요?', 'How was {city}?'],
  tripOverHint: ['적어 둔 여행 날짜가 지났어요.', 'The last day of your trip has passed.'],
  goHome: ['{city} 홈으로 돌아가기', 'Go back home to {city}'],
  addDates: ['여행 날짜 적기', 'Add your dates'],
  addDatesHint: ['머무는 동안 열리는 모임을 골라 드려요', 'See the meetups during your stay'],
  lounge: ['여행자 라운지', "Travellers' lounge"],
  loungeHint: ['{count}명 참여 중 · 알림은 꺼진 채로 시작해요', '{count} inside · starts muted'],
  loungeEmpty: ['이 도시의 여행자끼리 나누는 채팅이에요', 'A group chat for travellers in this city'],
  loungeJoined: ['나를 포함해 {count}명 참여 중', '{count} inside, including you'],
});

export function TripOver(): ReactElement | null {
  const t = useStrings(strings);
  const { trip, homeRegionId } = useMe();
  const now = useNow();
  const visited = useRegion(trip?.regionId);
  const homeCity = { city: useRegion(homeRegionId)?.name ?? '' };
  const endTrip = useAction(audienceRoutes.endTrip, { onDone: showChangedAccount });
  if (!trip || !visited || localDay(now, visited.timeZone) <= trip.to) return null;
  return (
    <PromptCard title={t('tripOver', { city: visited.name })} hint={t('tripOverHint')}>
      <Button needsServer label={t('goHome', homeCity)} busy={endTrip.isPending} onPress={() => endTrip.mutate({})} />
    </PromptCard>
  );
}

export function TravellerLinks({ home: { lounge, regionId } }: { home: Home }): ReactElement | null {
  const t = useStrings(strings);
  const { trip } = useMe();
  const open = ({ roomId }: { roomId: string }): void => push('ChatRoom', { id: roomId });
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
          onPress={() => push('EditWhereabouts', { as: 'traveller' })}
        />
      )}
    </Column>
  );
}
