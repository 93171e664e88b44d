import { wallClock } from '@hanin/contract/time';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMe } from '@/features/members/me';
import { StandingTag } from '@/features/members/StandingTag';
import { useRegion } from '@/features/regions/regions';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { space } from '@/theme/metrics';

const strings = defineStrings({
  edit: ['내 상태와 도시 바꾸기', 'Change your status and cities'],
  moving: ['{month} 이주 예정', 'Moving in {month}'],
  local: ['현지 {time}', '{time} there'],
  newInTown: ['새 이웃', 'New in town'],
});

/** Who the member is in this region, under Home's title. */
export function WhereaboutsLine(): ReactElement {
  const t = useStrings(strings);
  const dates = useDates();
  const now = useNow();
  const { standing, currentRegionId, trip, moveMonth, newInTown } = useMe();
  const there = wallClock(now, useRegion(currentRegionId)?.timeZone ?? DEVICE_ZONE);
  const facts = [
    standing === 'resident' && newInTown && t('newInTown'),
    standing === 'planning' && moveMonth && t('moving', { month: dates.month(`${moveMonth}-01`) }),
    standing === 'traveller' && trip?.regionId === currentRegionId && `${dates.day(trip.from)} – ${dates.day(trip.to)}`,
    there !== wallClock(now, DEVICE_ZONE) && t('local', { time: dates.time(there) }),
  ];
  return (
    <Touchable
      accessibilityHint={t('edit')}
      hitSlop={{ top: space.sm, bottom: space.lg }}
      onPress={() => router.push('/whereabouts/edit')}
      style={{ maxWidth: '100%' }}
    >
      <Row wrap gap="xs">
        <StandingTag standing={standing} />
        <Text as="detail" tone="muted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <Icon name="chevron-forward" size={14} tone="muted" />
      </Row>
    </Touchable>
  );
}
