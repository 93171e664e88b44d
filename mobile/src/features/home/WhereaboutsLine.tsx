import { wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMe } from '@/features/members/me';
import { StandingTag } from '@/features/members/StandingTag';
import { memberStrings } from '@/features/members/strings';
import { useRegion } from '@/features/regions/regions';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';

const strings = defineStrings({
  edit: ['내 상태 바꾸기', 'Change your status'],
  moving: ['{month} 이주 예정', 'Moving in {month}'],
  local: ['현지 {time}', '{time} there'],
});

/** Who the member is in this region, under Home's title. */
export function WhereaboutsLine(): ReactElement {
  const t = useStrings(strings);
  const tMember = useStrings(memberStrings);
  const dates = useDates();
  const now = useNow();
  const { standing, currentRegionId, trip, moveMonth, newInTown } = useMe();
  const there = wallClock(now, useRegion(currentRegionId)?.timeZone ?? DEVICE_ZONE);
  const facts = [
    standing === 'resident' && newInTown && tMember('newInTown'),
    standing === 'planning' && moveMonth && t('moving', { month: dates.month(`${moveMonth}-01`) }),
    standing === 'traveller' && trip?.regionId === currentRegionId && `${dates.day(trip.from)} – ${dates.day(trip.to)}`,
    there !== wallClock(now, DEVICE_ZONE) && t('local', { time: dates.time(there) }),
  ];
  return (
    <Touchable accessibilityHint={t('edit')} onPress={() => push('EditWhereabouts')} style={styles.line}>
      <Row gap="xs">
        <StandingTag standing={standing} />
        <Text as="detail" tone="muted" style={styles.facts}>
          {facts.filter(Boolean).join(' · ') || t('edit')}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The target reaches into the header's padding, so the line keeps its place.
  line: { maxWidth: '100%', minHeight: TOUCH_TARGET, paddingTop: spacing.xs, marginBottom: -spacing.md },
  facts: { flexShrink: 1 },
});
