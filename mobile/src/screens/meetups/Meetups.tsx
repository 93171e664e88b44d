import { meetupRoutes, type MeetupCard } from '@hanin/contract/meetups';
import { localDay } from '@hanin/contract/time';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { FloatingButton } from '@/components/FloatingButton';
import { useHeaderSearch } from '@/components/form/useHeaderSearch';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { Text } from '@/components/Text';
import { FilterBar, type Filters } from '@/features/meetups/FilterBar';
import { MeetupTile } from '@/features/meetups/MeetupTile';
import { meetupStrings } from '@/features/meetups/strings';
import { useMe } from '@/features/members/me';
import { useRegion } from '@/features/regions/regions';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { useRefetchOnReturn } from '@/lib/useRefetchOnReturn';
import { push } from '@/navigation/navigate';

const strings = defineStrings({
  title: ['모임', 'Meetups'],
  searchHint: ['등산, 맛집, 보드게임', 'Hiking, food, board games'],
  empty: ['아직 모임이 없어요', 'No meetups yet'],
  noMatch: ['조건에 맞는 모임이 없어요', 'No meetups match'],
  noMatchHint: ['조건을 바꾸거나 직접 모임을 열어 보세요.', 'Change the filters, or start one yourself.'],
  clear: ['필터 지우기', 'Clear filters'],
  emptyHint: ['+ 버튼을 눌러 첫 번개를 열어 보세요.', 'Tap + to start the first one.'],
});

const dayOf = (meetup: MeetupCard): string => localDay(meetup.startAt, meetup.timeZone);
const create = (): void => push('CreateMeetup');

export function Meetups(): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dates = useDates();
  const now = useNow();
  const regionId = useMe().currentRegionId;
  const region = useRegion(regionId);
  const [filters, setFilters] = useState<Filters>({});
  const { q, ...search } = useHeaderSearch(t('searchHint'));
  const meetups = usePagedApi(meetupRoutes.list, { query: { regionId, q, ...filters } }, { meta: { persist: !q } });
  useRefetchOnReturn(meetups);

  const isFiltered = Object.values(filters).some(Boolean);
  const isNarrowed = isFiltered || !!q;
  const empty = (
    <Blank
      icon="people-outline"
      title={t(isNarrowed ? 'noMatch' : 'empty')}
      hint={t(isNarrowed ? 'noMatchHint' : 'emptyHint')}
      action={isFiltered ? { label: t('clear'), onPress: () => setFilters({}) } : undefined}
    />
  );
  const header = (
    <PageHeader
      title={t('title')}
      below={
        <Text as="detail" tone="muted">
          {region?.name ?? ' '}
        </Text>
      }
      actions={
        <>
          <Button kind="quiet" label={tMeetup('mine')} onPress={() => push('MyMeetups')} />
          {search.button}
        </>
      }
    />
  );
  return (
    <Screen header={header}>
      <Column gap="sm">
        {search.box}
        <FilterBar value={filters} onChange={setFilters} />
      </Column>
      <PagedList
        query={meetups}
        empty={empty}
        renderItem={(meetup, previous) => (
          <Column gap="sm">
            {(!previous || dayOf(previous) !== dayOf(meetup)) && (
              <Text as="kicker" tone="muted" role="heading" aria-level={2}>
                {dates.nearDay(dayOf(meetup), meetup.timeZone, now) ?? dates.longDay(dayOf(meetup))}
              </Text>
            )}
            <MeetupTile meetup={meetup} underDay />
          </Column>
        )}
      />
      <FloatingButton label={tMeetup('create')} onPress={create} />
    </Screen>
  );
}
