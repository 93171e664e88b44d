import { CATEGORIES, MEETUP_TYPES, meetupRoutes, type Category, type MeetupCard } from '@hanin/contract/meetups';
import { localDay } from '@hanin/contract/time';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Chip, ChipStrip } from '@/components/Chip';
import { FloatingButton } from '@/components/FloatingButton';
import { SearchBox } from '@/components/form/SearchBox';
import { IconButton } from '@/components/IconButton';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { Segments } from '@/components/Segments';
import { EmptyState } from '@/components/state/EmptyState';
import { PagedList } from '@/components/state/PagedList';
import { Text } from '@/components/Text';
import { DateFilter } from '@/features/meetups/DateFilter';
import { MeetupTile } from '@/features/meetups/MeetupTile';
import { meetupStrings } from '@/features/meetups/strings';
import { useMe } from '@/features/members/me';
import { useRegion } from '@/features/regions/regions';
import { commonStrings } from '@/i18n/common';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { usePagedApi } from '@/lib/queries';
import { useNow } from '@/lib/useNow';

const strings = defineStrings({
  title: ['모임', 'Meetups'],
  searchHint: ['등산, 맛집, 보드게임', 'Hiking, food, board games'],
  hasSpots: ['자리 있음', 'Has spots'],
  forMe: ['나를 위한', 'For me'],
  empty: ['아직 모임이 없어요', 'No meetups yet'],
  noMatch: ['조건에 맞는 모임이 없어요', 'No meetups match'],
  emptyHint: ['먼저 번개를 열어 보세요. 30초면 돼요.', 'Start one yourself. It takes half a minute.'],
});

const TYPES = ['all', ...MEETUP_TYPES] as const;
const dayOf = (meetup: MeetupCard): string => localDay(meetup.startAt, meetup.timeZone);
const create = (): void => router.push('/meetups/new');

export function Meetups(): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const tCommon = useStrings(commonStrings);
  const dates = useDates();
  const now = useNow();
  const regionId = useMe().currentRegionId;
  const region = useRegion(regionId);
  const [type, setType] = useState<(typeof TYPES)[number]>('all');
  const [category, setCategory] = useState<Category>();
  const [date, setDate] = useState<string>();
  const [isSearching, setSearching] = useState(false);
  const [q, setQ] = useState('');
  const [hasSpots, setHasSpots] = useState(false);
  const [forMe, setForMe] = useState(false);
  const filters = { type: type === 'all' ? undefined : type, category, date, q, hasSpots, forMe };
  const meetups = usePagedApi(meetupRoutes.list, {
    query: { regionId, ...filters },
  });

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
          <Button kind="quiet" label={tMeetup('mine')} onPress={() => router.push('/meetups/mine')} />
          <IconButton
            icon={isSearching ? 'close' : 'search-outline'}
            label={tCommon(isSearching ? 'close' : 'search')}
            onPress={() => setSearching(!isSearching)}
          />
        </>
      }
    />
  );
  return (
    <Screen header={header}>
      <Column gap="sm">
        {isSearching && <SearchBox placeholder={t('searchHint')} onSearch={setQ} />}
        <Segments
          values={TYPES}
          value={type}
          onChange={setType}
          labelOf={(each) => (each === 'all' ? tCommon('all') : tMeetup(each))}
        />
        <ChipStrip>
          {region && <DateFilter timeZone={region.timeZone} value={date} onChange={setDate} />}
          {CATEGORIES.map((each) => (
            <Chip
              key={each}
              label={tMeetup(each)}
              selected={each === category}
              onPress={() => setCategory(each === category ? undefined : each)}
            />
          ))}
          <Chip label={t('hasSpots')} selected={hasSpots} onPress={() => setHasSpots(!hasSpots)} />
          <Chip label={t('forMe')} selected={forMe} onPress={() => setForMe(!forMe)} />
        </ChipStrip>
      </Column>
      <PagedList
        query={meetups}
        empty={
          <EmptyState
            icon="people-outline"
            title={t(Object.values(filters).some(Boolean) ? 'noMatch' : 'empty')}
            hint={t('emptyHint')}
          />
        }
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
