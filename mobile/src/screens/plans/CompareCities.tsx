import { destinationRoutes, FACT_CAPS, PLAN_LIMITS, type CityFacts } from '@hanin/contract/plans';
import { formatPrice } from '@hanin/contract/prices';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Callout } from '@/components/Callout';
import { Body, Screen } from '@/components/layout/Screen';
import { Column, Divider, Row } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { Loaded } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { planStrings } from '@/features/plans/strings';
import { cappedCount } from '@/features/plans/wording';
import { useRegionFinder } from '@/features/regions/regions';
import { useSwitchRegion } from '@/features/regions/switching';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { push } from '@/navigation/navigate';
import { corner, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';

const strings = defineStrings({
  residents: ['거주민', 'Residents'],
  meetups: ['다가오는 모임', 'Coming meetups'],
  answeredQuestions: ['답변이 달린 질문', 'Answered questions'],
  openJobs: ['모집 중인 구인구직 글', 'Open job listings'],
  rents: ['올라온 임대료', 'Listed rents'],
  rentCount: ['매물 {listings}건 기준', 'Listings: {listings}'],
  noRents: ['매물 없음', 'None listed'],
  source: [
    '이 앱의 회원과 글만 센 숫자예요. 도시 전체의 통계나 시세가 아니고, 임대료에는 크기와 기간이 다른 집이 섞여 있어요.',
    "These count only this app's members and posts, not the whole city or its market. The rents mix homes of any size and period.",
  ],
  empty: ['비교할 도시가 없어요', 'No cities to compare'],
  emptyHint: ['마음에 둔 도시를 세 곳까지 나란히 볼 수 있어요.', 'Add up to three, and see them side by side.'],
});

function Comparison({ cities }: { cities: CityFacts[] }): ReactElement {
  const t = useStrings(strings);
  const tPlan = useStrings(planStrings);
  const styles = useStyles();
  const findRegion = useRegionFinder();
  const switchTo = useSwitchRegion();
  const nameOf = ({ regionId }: CityFacts): string => findRegion(regionId)?.name ?? '';

  function rentsOf({ rents }: CityFacts): string[] {
    if (!rents) return ['–', t('noRents')];
    const range = [...new Set([rents.min, rents.max])].map((price) => formatPrice(price, rents.currency)).join(' – ');
    return [range, t('rentCount', { listings: cappedCount(rents.count, FACT_CAPS.items) })];
  }

  const factRow = (label: string, linesOf: (city: CityFacts) => string[]): ReactElement => (
    <Column key={label} gap="xs">
      <Text as="kicker" tone="muted" center role="heading" aria-level={2}>
        {label}
      </Text>
      <Row style={styles.row}>
        {cities.map((city) => {
          const lines = linesOf(city);
          return (
            <View
              key={city.regionId}
              accessible
              role="group"
              aria-label={[nameOf(city), ...lines].join(', ')}
              style={styles.cell}
            >
              <Text as="heading" center>
                {lines[0]}
              </Text>
              {!!lines[1] && (
                <Text as="caption" tone="muted" center>
                  {lines[1]}
                </Text>
              )}
            </View>
          );
        })}
      </Row>
      <Divider />
    </Column>
  );

  return (
    <>
      <Row style={styles.row}>
        {cities.map((city) => (
          <Touchable
            key={city.regionId}
            aria-label={tPlan('look', { city: nameOf(city) })}
            style={[styles.cell, styles.city]}
            onPress={() => {
              switchTo(city.regionId);
              push('Home');
            }}
          >
            <Text as="rowTitle" center>
              {nameOf(city)}
            </Text>
          </Touchable>
        ))}
      </Row>
      {factRow(t('residents'), ({ residents }) => [cappedCount(residents, FACT_CAPS.residents)])}
      {(['meetups', 'answeredQuestions', 'openJobs'] as const).map((fact) =>
        factRow(t(fact), (city) => [cappedCount(city[fact], FACT_CAPS.items)]),
      )}
      {factRow(t('rents'), rentsOf)}
      <Callout text={t('source')} />
    </>
  );
}

export function CompareCities(): ReactElement {
  const t = useStrings(strings);
  const tPlan = useStrings(planStrings);
  const query = useApi(destinationRoutes.facts, {});
  return (
    <Screen header={<TitleBar title={tPlan('compare')} />}>
      <Loaded query={query} skeleton="textRows">
        {({ items }) => (
          <Body>
            {items.length > 0 ? (
              <Comparison cities={items} />
            ) : (
              <Blank icon="map-outline" title={t('empty')} hint={t('emptyHint')} />
            )}
            {items.length < PLAN_LIMITS.destinations && (
              <Column>
                <Button
                  kind="outline"
                  icon="add"
                  label={tPlan('addDestination')}
                  onPress={() => push('DestinationForm')}
                />
              </Column>
            )}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { alignItems: 'stretch' },
  cell: { flex: 1, minWidth: 0, paddingBottom: spacing.sm },
  city: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    padding: spacing.sm,
    borderRadius: corner.small,
    backgroundColor: palette.amberFill,
  },
}));
