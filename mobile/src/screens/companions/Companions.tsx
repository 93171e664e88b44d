import { companionRoutes } from '@hanin/contract/companions';
import type { Days } from '@hanin/contract/plans';
import { useState, type ReactElement } from 'react';
import { Chip, ChipStrip } from '@/components/Chip';
import { Body, Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { TitleBar } from '@/components/layout/TitleBar';
import { Blank } from '@/components/state/Blank';
import { CommunityList } from '@/components/state/CommunityList';
import { Loaded } from '@/components/state/Loaded';
import { CompanionRow } from '@/features/companions/CompanionRow';
import { companionStrings } from '@/features/companions/strings';
import { useMe } from '@/features/members/me';
import { useDaysLabel } from '@/features/plans/wording';
import { useRegion, useRegionFinder } from '@/features/regions/regions';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi, usePagedApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { push } from '@/navigation/navigate';
import { useParams } from '@/navigation/params';

const strings = defineStrings({
  title: ['{city} 동행', 'Companions in {city}'],
  all: ['모든 날짜', 'Any day'],
  mine: ['내가 올린 글', 'My posts'],
  empty: ['아직 동행을 찾는 글이 없어요', 'Nobody is looking for company yet'],
  noOverlap: ['날짜가 겹치는 동행이 아직 없어요', 'No posts on your days yet'],
  noneOwn: ['올린 동행 글이 없어요', 'You have no companion posts'],
});

const write = (): void => push('WriteCompanion');

function RegionPosts({ regionId, days }: { regionId: string; days: Days | undefined }): ReactElement {
  const t = useStrings(strings);
  const tCompanion = useStrings(companionStrings);
  const now = useNow();
  const posts = usePagedApi(companionRoutes.list, { query: { regionId, from: days?.from, to: days?.to } });
  return (
    <CommunityList
      flush
      skeleton="avatarRows"
      query={posts}
      keep={({ endsAt }) => Date.parse(endsAt) > now}
      empty={{ icon: 'airplane-outline', title: t(days ? 'noOverlap' : 'empty'), hint: tCompanion('seekHint') }}
      create={{ label: tCompanion('seek'), onPress: write }}
      renderItem={(post) => <CompanionRow post={post} />}
    />
  );
}

function OwnPosts(): ReactElement {
  const t = useStrings(strings);
  const tCompanion = useStrings(companionStrings);
  const findRegion = useRegionFinder();
  const action = { label: tCompanion('seek'), needsServer: true, onPress: write };
  return (
    <Loaded query={useApi(companionRoutes.mine, {})} skeleton="avatarRows">
      {({ items }) => (
        <Body>
          <Column>
            {items.length === 0 && (
              <Blank icon="airplane-outline" title={t('noneOwn')} hint={tCompanion('seekHint')} action={action} />
            )}
            {items.map((post) => (
              <CompanionRow key={post.id} post={post} city={findRegion(post.regionId)?.name} />
            ))}
          </Column>
        </Body>
      )}
    </Loaded>
  );
}

/** The current region's companion posts. It opens on the days of the trip that ends on `to`. */
export function Companions(): ReactElement {
  const t = useStrings(strings);
  const daysLabel = useDaysLabel();
  const { to } = useParams<'Companions'>();
  const { currentRegionId: regionId, trips } = useMe();
  const tripsHere = trips.filter((trip) => trip.regionId === regionId);
  const [shown, setShown] = useState(tripsHere.find((trip) => trip.to === to)?.id ?? 'all');
  const chip = (key: string, label: string): ReactElement => (
    <Chip key={key} label={label} selected={shown === key} onPress={() => setShown(key)} />
  );
  return (
    <Screen header={<TitleBar title={t('title', { city: useRegion(regionId)?.name ?? '' })} />}>
      <ChipStrip first>
        {tripsHere.map((trip) => chip(trip.id, daysLabel(trip)))}
        {chip('all', t('all'))}
        {chip('mine', t('mine'))}
      </ChipStrip>
      {shown === 'mine' ? (
        <OwnPosts />
      ) : (
        <RegionPosts regionId={regionId} days={tripsHere.find(({ id }) => id === shown)} />
      )}
    </Screen>
  );
}
