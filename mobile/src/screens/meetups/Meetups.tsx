import { MEETUP_TYPES, meetupRoutes, type MeetupCard } from '@hanin/contract/meetups';
import { STANDINGS } from '@hanin/contract/members';
import { isCalendarDate, localDay } from '@hanin/contract/time';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { FloatingButton } from '@/components/FloatingButton';
import { useHeaderSearch } from '@/components/form/useHeaderSearch';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { DayHeading } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { Blank } from '@/components/state/Blank';
import { itemsOf, PagedList } from '@/components/state/PagedList';
import { FollowCategory } from '@/features/meetups/FollowCategory';
import { FilterBar, type Filters } from '@/features/meetups/list/FilterBar';
import { MeetupRow } from '@/features/meetups/MeetupRow';
import { meetupStrings } from '@/features/meetups/strings';
import { useMe } from '@/features/members/me';
import { useRegion } from '@/features/regions/regions';
import { savedStrings } from '@/features/saved/SaveButton';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';
import { useRefetchOnReturn } from '@/lib/useRefetchOnReturn';
import { push } from '@/navigation/navigate';
import { useParams, useSetParams } from '@/navigation/params';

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
const asDay = (text: string | undefined): string | undefined => (text && isCalendarDate(text) ? text : undefined);

export function Meetups(): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const dates = useDates();
  const now = useNow();
  // The type, the days and the city of a trip are in the address so that other screens can link to them.
  const params = useParams<'Meetups'>();
  const setParams = useSetParams<'Meetups'>();
  const { currentRegionId } = useMe();
  const regionId = useRegion(params.regionId)?.id ?? currentRegionId;
  const region = useRegion(regionId);
  const [chosen, setChosen] = useState<Filters>({});
  const filters = {
    ...chosen,
    type: MEETUP_TYPES.find((type) => type === params.type),
    from: asDay(params.from),
    to: asDay(params.to),
  };
  const { q, ...search } = useHeaderSearch(t('searchHint'));
  const meetups = usePagedApi(meetupRoutes.list, { query: { regionId, q, ...filters } }, { meta: { persist: !q } });
  useRefetchOnReturn(meetups);

  function setFilters({ from, to, type, ...others }: Filters): void {
    setChosen(others);
    if (from !== filters.from || to !== filters.to || type !== filters.type)
      setParams({ from, to, type, regionId: from ? params.regionId : undefined });
  }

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
  const city =
    region && regionId !== currentRegionId ? (
      <Button
        small
        kind="quiet"
        icon="close"
        label={region.name}
        onPress={() => setParams({ regionId: undefined, from: undefined, to: undefined })}
      />
    ) : (
      region?.name
    );
  const actions = (
    <>
      <Button small kind="quiet" label={tMeetup('mine')} onPress={() => push('MyMeetups')} />
      <IconButton
        icon="bookmark-outline"
        size={22}
        label={useStrings(savedStrings)('saved')}
        onPress={() => push('Saved')}
      />
      {search.button}
    </>
  );
  const offersForMe = !!itemsOf({ query: meetups })?.some(({ audiences }) => audiences.length < STANDINGS.length);
  return (
    <Screen header={<PageHeader title={t('title')} beside={city} actions={actions} />}>
      <Column gap="xs">
        {search.box}
        <FilterBar value={filters} timeZone={region?.timeZone} offersForMe={offersForMe} onChange={setFilters} />
        {filters.category && (
          <Column inset>
            <FollowCategory regionId={regionId} category={filters.category} />
          </Column>
        )}
      </Column>
      <PagedList
        flush
        skeleton="coverRows"
        query={meetups}
        empty={empty}
        renderItem={(meetup, previous) => (
          <>
            {(!previous || dayOf(previous) !== dayOf(meetup)) && (
              <DayHeading label={dates.nearDay(dayOf(meetup), meetup.timeZone, now) ?? dates.longDay(dayOf(meetup))} />
            )}
            <MeetupRow meetup={meetup} underDay />
          </>
        )}
      />
      <FloatingButton label={tMeetup('create')} onPress={() => push('CreateMeetup', { regionId: params.regionId })} />
    </Screen>
  );
}
