import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { useMe } from '@/features/members/me';
import { useTrips } from '@/features/plans/queries';
import { planStrings } from '@/features/plans/strings';
import { useRegion } from '@/features/regions/regions';
import { useSwitchRegion } from '@/features/regions/switching';
import { defineStrings, useStrings } from '@/i18n/strings';
import { memberStorage } from '@/services/member-storage';
import { PromptCard } from './PromptCard';

const strings = defineStrings({
  begun: ['{city} 여행이 시작됐어요', 'Your trip to {city} has begun'],
  begunHint: ['그곳의 모임과 동행, 동네 소식을 볼까요?', 'See its meetups, companions and news?'],
  over: ['{city} 여행은 어땠나요?', 'How was {city}?'],
  overHint: ['적어 둔 여행 날짜가 지났어요.', 'The last day of your trip has passed.'],
  goHome: ['{city} 홈으로 돌아가기', 'Go back home to {city}'],
  stay: ['괜찮아요', 'No, thanks'],
});

/** The last offer that this device's member declined or no longer needs. */
const SETTLED_KEY = 'settled-trip-offer';

/** Offers a trip's city once the trip has begun, and home once it is over. The app never switches by itself. */
export function TripOffer(): ReactElement | null {
  const t = useStrings(strings);
  const tPlan = useStrings(planStrings);
  const switchTo = useSwitchRegion();
  const { homeRegionId, currentRegionId } = useMe();
  const homeCity = useRegion(homeRegionId)?.name ?? '';
  const trips = useTrips();
  const underWay = trips.findLast(({ phase }) => phase === 'underWay');
  const trip = underWay ?? trips.findLast(({ phase }) => phase === 'past');
  const offer = trip && `${trip.id} ${trip.phase}`;
  const offeredId = underWay?.regionId ?? homeRegionId;
  const isThere = offeredId === currentRegionId;
  const [settled, setSettled] = useState(() => memberStorage.get<string>(SETTLED_KEY));
  const isSettled = isThere || settled === offer;
  useEffect(() => {
    if (offer && isSettled) void memberStorage.set(SETTLED_KEY, offer);
  }, [offer, isSettled]);
  if (!trip || isSettled) return null;

  const { city } = trip;
  return (
    <PromptCard title={t(underWay ? 'begun' : 'over', { city })} hint={t(underWay ? 'begunHint' : 'overHint')}>
      <Row>
        <Button fill kind="outline" label={t('stay')} onPress={() => setSettled(offer)} />
        <Button
          fill={2}
          needsServer
          label={underWay ? tPlan('look', { city }) : t('goHome', { city: homeCity })}
          onPress={() => switchTo(offeredId)}
        />
      </Row>
    </PromptCard>
  );
}
