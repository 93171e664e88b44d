import { FACT_CAPS, PLAN_LIMITS, type Trip } from '@hanin/contract/plans';
import { useRef, type ReactElement } from 'react';
import { ScrollView, type ScrollViewInstance } from 'react-native';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMe } from '@/features/members/me';
import { memberStrings } from '@/features/members/strings';
import { useCityFacts, useTrips } from '@/features/plans/queries';
import { planStrings } from '@/features/plans/strings';
import { cappedCount, useDaysLabel } from '@/features/plans/wording';
import { useRegionFinder } from '@/features/regions/regions';
import { useSwitchRegion } from '@/features/regions/switching';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { playSelectionHaptic } from '@/services/haptics';
import { corner, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { useIsWide } from '@/theme/window-width';

const strings = defineStrings({ residents: ['거주민 {residents}명', 'Residents: {residents}'] });

const TILE_WIDTH = 112;

interface TileProps {
  city: string;
  detail: string;
  isShown: boolean;
  onPress: () => void;
}

function CityTile({ city, detail, isShown, onPress }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-current={isShown}
      style={[styles.tile, isShown && styles.shown]}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <Text as="label">{city}</Text>
      <Text as="detail">{detail}</Text>
    </Touchable>
  );
}

function AddTile({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Touchable aria-label={label} feedback="wash" style={useStyles().add} onPress={onPress}>
      <Icon name="add" size={18} tone="muted" />
    </Touchable>
  );
}

/** The trips ahead, in order. A tap shows that city's Home for those days. */
export function Itinerary({
  shownId,
  onPick,
}: {
  shownId?: string;
  onPick: (trip: Trip) => void;
}): ReactElement | null {
  const tPlan = useStrings(planStrings);
  const styles = useStyles();
  const daysLabel = useDaysLabel();
  const isWide = useIsWide();
  const strip = useRef<ScrollViewInstance>(null);
  const trips = useTrips().filter(({ phase }) => phase !== 'past');
  if (trips.length === 0) return null;
  return (
    <ScrollView ref={strip} horizontal showsHorizontalScrollIndicator={isWide} contentContainerStyle={styles.strip}>
      {trips.map((trip, index) => (
        <Row
          key={trip.id}
          gap="xs"
          style={styles.stop}
          onLayout={({ nativeEvent: { layout } }) => {
            if (trip.id === shownId && index > 1)
              strip.current?.scrollTo({ x: layout.x - TILE_WIDTH, animated: false });
          }}
        >
          {index > 0 && <Icon name="arrow-forward" size={14} />}
          <CityTile
            city={trip.city}
            detail={daysLabel(trip)}
            isShown={trip.id === shownId}
            onPress={() => onPick(trip)}
          />
        </Row>
      ))}
      {trips.length < PLAN_LIMITS.trips && <AddTile label={tPlan('addTrip')} onPress={() => push('TripForm')} />}
    </ScrollView>
  );
}

export function DestinationTiles({ isPlanner }: { isPlanner: boolean }): ReactElement | null {
  const t = useStrings(strings);
  const tPlan = useStrings(planStrings);
  const tMember = useStrings(memberStrings);
  const styles = useStyles();
  const findRegion = useRegionFinder();
  const factsOf = useCityFacts(isPlanner);
  const switchTo = useSwitchRegion();
  const { destinations, currentRegionId } = useMe();
  if (destinations.length === 0) return null;
  return (
    <Row wrap style={styles.destinations}>
      {destinations.map(({ regionId }) => {
        const facts = isPlanner && factsOf(regionId);
        return (
          <CityTile
            key={regionId}
            city={findRegion(regionId)?.name ?? ''}
            detail={
              facts
                ? t('residents', { residents: cappedCount(facts.residents, FACT_CAPS.residents) })
                : tMember('planning')
            }
            isShown={regionId === currentRegionId}
            onPress={() => switchTo(regionId)}
          />
        );
      })}
      {isPlanner && destinations.length === 1 && (
        <AddTile label={tPlan('addDestination')} onPress={() => push('DestinationForm')} />
      )}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  stop: { flexGrow: 1 },
  destinations: { rowGap: spacing.sm },
  tile: {
    flexGrow: 1,
    minWidth: TILE_WIDTH,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: corner.small,
    borderWidth: 1.5,
    borderColor: palette.card,
    backgroundColor: palette.card,
  },
  shown: { borderColor: palette.text },
  add: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.small,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: palette.muted,
  },
}));
