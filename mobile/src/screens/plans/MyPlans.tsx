import type { ReactElement } from 'react';
import { Callout } from '@/components/Callout';
import { HairlineRow } from '@/components/HairlineRow';
import { Body, Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { TitleBar } from '@/components/layout/TitleBar';
import { IconTile } from '@/components/Tiles';
import { useMe } from '@/features/members/me';
import { DestinationList } from '@/features/plans/DestinationList';
import { planStrings } from '@/features/plans/strings';
import { TripList } from '@/features/plans/TripList';
import { useRegion } from '@/features/regions/regions';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';

const strings = defineStrings({
  change: ['바꾸기', 'Change'],
  resident: ['여기서 거주민으로 표시돼요.', 'You show as a resident here.'],
  looking: [
    '홈에서 다른 도시를 둘러봐도 계획은 바뀌지 않고, 어디를 보는지는 아무에게도 보이지 않아요.',
    'Looking at another city on Home changes none of this, and nobody sees where you look.',
  ],
});

export function MyPlans(): ReactElement {
  const t = useStrings(strings);
  const tPlan = useStrings(planStrings);
  const dates = useDates();
  const { homeRegionId, homeLockedUntil } = useMe();
  const change = { label: t('change'), onPress: () => push('ChangeHome') };
  return (
    <Screen header={<TitleBar title={tPlan('plans')} />}>
      <Body>
        <Section flush title={tPlan('home')} action={homeLockedUntil ? undefined : change}>
          <HairlineRow
            start={<IconTile name="home-outline" />}
            title={useRegion(homeRegionId)?.name}
            detail={homeLockedUntil ? tPlan('homeLocked', { time: dates.moment(homeLockedUntil) }) : t('resident')}
          />
        </Section>
        <TripList />
        <DestinationList />
        <Callout icon="eye-off-outline" text={t('looking')} />
      </Body>
    </Screen>
  );
}
