import type { Home } from '@hanin/contract/home';
import { PLAN_LIMITS, type Trip } from '@hanin/contract/plans';
import { wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, ChipGroup } from '@/components/Chip';
import { Column, Row } from '@/components/layout/Stack';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { dotted } from '@/features/meetups/strings';
import { useMe } from '@/features/members/me';
import { STANDING_LOOKS } from '@/features/members/StandingTag';
import { memberStrings } from '@/features/members/strings';
import { useTrips } from '@/features/plans/queries';
import { planStrings } from '@/features/plans/strings';
import { useMoveLabel } from '@/features/plans/wording';
import { useRegion } from '@/features/regions/regions';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { corner, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { TINTS } from '@/theme/tints';
import { DestinationTiles, Itinerary } from './PlanTiles';

const strings = defineStrings({
  daysToGo: ['출발까지 {count}일', '{count} days to go', '1 day to go'],
  underWay: ['여행 중', 'You are here'],
  looking: ['둘러보는 중', 'Just looking'],
  atHome: ['우리 동네', 'Your home city'],
  local: ['현지 {time}', '{time} there'],
  editTrips: ['일정 고치기', 'Edit trips'],
  addDates: ['여행 날짜 적기', 'Add your dates'],
  addMove: ['이주 준비 시작', 'Plan a move here'],
});

/** Who the member is in this region, and the other cities in their plans. */
export function PlansCard({ home, onPickTrip }: { home: Home; onPickTrip: (trip: Trip) => void }): ReactElement | null {
  const t = useStrings(strings);
  const tPlan = useStrings(planStrings);
  const tMember = useStrings(memberStrings);
  const palette = usePalette();
  const dates = useDates();
  const moveLabel = useMoveLabel();
  const now = useNow();
  const { regionId, standing, stay } = home;
  const { trips, destinations, newInTown } = useMe();
  const trip = useTrips().find((each) => each.regionId === regionId && each.to === stay?.to && each.phase !== 'past');
  const destination = destinations.find((each) => each.regionId === regionId);
  const there = wallClock(now, useRegion(regionId)?.timeZone ?? DEVICE_ZONE);
  const isLooking = standing === 'traveller' && !trip;
  // A quiet city's Home opens with its invitation, unless there is something to say here.
  if (standing === 'resident' && home.quiet && !newInTown && trips.length + destinations.length === 0) return null;

  const facts = dotted(
    standing === 'resident' && (newInTown ? tMember('newInTown') : t('atHome')),
    isLooking && t('looking'),
    destination
      ? moveLabel(destination)
      : trip && (trip.phase === 'ahead' ? t('daysToGo', { count: trip.daysToGo }) : t('underWay')),
    there !== wallClock(now, DEVICE_ZONE) && t('local', { time: dates.time(there) }),
  );
  const look = STANDING_LOOKS[standing];
  return (
    <Column style={[styles.card, { backgroundColor: palette[TINTS[look.tint][1]] }]}>
      <Row wrap style={styles.heading}>
        <Tag {...look} onTint label={tMember(standing)} />
        <Text as="detail" tone="muted" style={styles.facts}>
          {facts}
        </Text>
        <Touchable style={styles.action} onPress={() => (destination ? push('CompareCities') : push('MyPlans'))}>
          <Text as="detail" tone="accent">
            {destination ? tPlan('compare') : trip ? t('editTrips') : tPlan('plans')}
          </Text>
        </Touchable>
      </Row>
      {destination && <DestinationTiles isPlanner />}
      <Itinerary shownId={trip?.id} onPick={onPickTrip} />
      {!destination && <DestinationTiles isPlanner={false} />}
      {isLooking && (
        <ChipGroup>
          {trips.length < PLAN_LIMITS.trips && (
            <Chip icon="calendar-outline" label={t('addDates')} onPress={() => push('TripForm', { regionId })} />
          )}
          {destinations.length < PLAN_LIMITS.destinations && (
            <Chip icon="map-outline" label={t('addMove')} onPress={() => push('DestinationForm', { regionId })} />
          )}
        </ChipGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, gap: 10, borderRadius: corner.large },
  heading: { justifyContent: 'space-between' },
  facts: { flexGrow: 1, flexShrink: 1, flexBasis: 100 },
  // The target reaches into the card's padding, so the heading stays one line high.
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    marginVertical: -10,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
