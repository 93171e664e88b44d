import { audienceRoutes } from '@hanin/contract/audiences';
import { destinationRoutes, type CityFacts, type Trip } from '@hanin/contract/plans';
import type { Resource } from '@hanin/contract/resources';
import { DAY, localDay, MINUTE } from '@hanin/contract/time';
import { confirm, toast } from '@/components/overlays/store';
import { showChangedAccount } from '@/features/members/changed-account';
import { useMe } from '@/features/members/me';
import { useRegionFinder } from '@/features/regions/regions';
import { DEVICE_ZONE } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useAction, useApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { goBack, push } from '@/navigation/navigate';
import { refreshResources } from '@/services/query-client';
import { planStrings } from './strings';

const strings = defineStrings({
  arriveTitle: ['{city}에 도착했나요?', 'Have you arrived in {city}?'],
  arriveEffect: [
    '사는 도시가 바뀌고 90일 동안 새 이웃으로 표시돼요. 저장한 글은 그대로 남아요. 사는 도시는 30일에 한 번만 바꿀 수 있어요.',
    'It becomes your home, and you show as new in town for 90 days. You keep what you saved. Your home can change once in 30 days.',
  ],
  welcome: ['{city}에 오신 걸 환영해요! 정기 모임부터 둘러보세요.', 'Welcome to {city}! Start with its weekly groups.'],
});

export const PLAN_RESOURCES: Resource[] = ['me', 'home', 'trips', 'destinations'];

export function closePlanForm(): void {
  void refreshResources(PLAN_RESOURCES);
  goBack();
}

interface TripOnCalendar extends Trip {
  city: string;
  phase: 'past' | 'underWay' | 'ahead';
  daysToGo: number;
}

/** The member's trips in order, recent ones included. Each is judged by today's date in its own city. */
export function useTrips(): TripOnCalendar[] {
  const { pastTrips, trips } = useMe();
  const findRegion = useRegionFinder();
  const now = useNow();
  return [...pastTrips, ...trips].map((trip) => {
    const region = findRegion(trip.regionId);
    const today = localDay(now, region?.timeZone ?? DEVICE_ZONE);
    const phase = trip.to < today ? 'past' : trip.from <= today ? 'underWay' : 'ahead';
    return { ...trip, city: region?.name ?? '', phase, daysToGo: (Date.parse(trip.from) - Date.parse(today)) / DAY };
  });
}

/** Gives a function that finds a destination's facts, once they have loaded. Home does not wait for them. */
export function useCityFacts(enabled = true): (regionId: string) => CityFacts | undefined {
  const { data } = useApi(destinationRoutes.facts, {}, { enabled, staleTime: MINUTE });
  return (regionId) => data?.items.find((facts) => facts.regionId === regionId);
}

/** Gives a function that asks whether the member has arrived, makes the city their home and opens its groups. */
export function useArrival(): (regionId: string) => void {
  const t = useStrings(strings);
  const tPlan = useStrings(planStrings);
  const findRegion = useRegionFinder();
  const cityOf = (regionId: string): { city: string } => ({ city: findRegion(regionId)?.name ?? '' });
  const arrive = useAction(audienceRoutes.arriveIn, {
    onDone(me) {
      showChangedAccount(me);
      push('Meetups', { type: 'recurring' });
      toast(t('welcome', cityOf(me.homeRegionId)));
    },
  });
  return (regionId) => {
    const question = {
      title: t('arriveTitle', cityOf(regionId)),
      message: t('arriveEffect'),
      confirmLabel: tPlan('arrived'),
    };
    void confirm(question).then((yes) => yes && arrive.mutate({ params: { regionId } }));
  };
}
