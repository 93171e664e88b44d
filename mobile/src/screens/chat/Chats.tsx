import type { Room, RoomFilter } from '@hanin/contract/chat';
import { useState, type ReactElement } from 'react';
import { Chip, ChipStrip } from '@/components/Chip';
import { FilterChips } from '@/components/FilterChips';
import { useHeaderSearch } from '@/components/form/useHeaderSearch';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { Divider } from '@/components/layout/Stack';
import { Blank } from '@/components/state/Blank';
import { itemsOf, PagedList } from '@/components/state/PagedList';
import { useChatClient } from '@/features/chat/ChatProvider';
import { openRowMenu } from '@/features/chat/room-menu';
import { RoomRow } from '@/features/chat/RoomRow';
import { useRooms } from '@/features/chat/rooms';
import { SearchResults } from '@/features/chat/SearchResults';
import { UnlistedRow, useUnlistedEntries } from '@/features/chat/UnlistedRooms';
import { meetupStrings } from '@/features/meetups/strings';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';

const REQUESTS_SHOWN = 3;
const FILTERS = ['groups', 'direct', 'unread'] as const;

const strings = defineStrings({
  title: ['채팅', 'Chats'],
  search: ['모든 대화에서 찾기', 'Search all chats'],
  groups: ['그룹', 'Groups'],
  direct: ['1:1', 'One-to-one'],
  unread: ['안 읽음', 'Unread'],
  requests: ['메시지 요청', 'Requests'],
  empty: ['아직 대화가 없어요', 'No chats yet'],
  emptyHint: [
    '모임에 참가하면 채팅방이 바로 열려요. 프로필에서 1:1 메시지도 보낼 수 있어요.',
    'Join a meetup and its chat opens here, or message anyone from their profile.',
  ],
  noneMatch: ['여기에 해당하는 대화가 없어요', 'No chats of this kind'],
  showAll: ['모든 대화 보기', 'Show all chats'],
});

function ListedRow({ room }: { room: Room }): ReactElement {
  const client = useChatClient();
  return <RoomRow room={room} to={['ChatRoom', { id: room.id }]} onMenu={() => openRowMenu(client, room)} />;
}

function RoomList(): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const tMeetup = useStrings(meetupStrings);
  const [filter, setFilter] = useState<RoomFilter>();
  const query = useRooms(filter);
  const unlisted = useUnlistedEntries();
  // Messages from strangers wait above the list until they are answered.
  const standsApart = (room: Room): boolean => room.isRequest && filter !== 'requests';
  const requests = itemsOf({ query, keep: standsApart })?.slice(0, REQUESTS_SHOWN) ?? [];
  const requestCount = query.data?.pages[0]?.requestCount ?? 0;
  const showAll = (): void => setFilter(undefined);

  const header = (
    <>
      {unlisted.map((entry) => (
        <UnlistedRow key={entry.clientId} entry={entry} />
      ))}
      {requests.length > 0 && (
        <Section
          flush
          title={t('requests')}
          count={requestCount}
          action={
            requestCount > requests.length
              ? { label: tCommon('more'), onPress: () => setFilter('requests') }
              : undefined
          }
        >
          {requests.map((room) => (
            <ListedRow key={room.id} room={room} />
          ))}
          <Divider />
        </Section>
      )}
    </>
  );
  const empty = filter ? (
    <Blank icon="chatbubbles-outline" title={t('noneMatch')} action={{ label: t('showAll'), onPress: showAll }} />
  ) : (
    <Blank
      icon="chatbubbles-outline"
      title={t('empty')}
      hint={t('emptyHint')}
      action={{ label: tMeetup('browse'), onPress: () => push('Meetups') }}
    />
  );
  return (
    <>
      <ChipStrip>
        <Chip label={tCommon('all')} selected={!filter} onPress={showAll} />
        <FilterChips<RoomFilter>
          values={requestCount > 0 || filter === 'requests' ? [...FILTERS, 'requests'] : FILTERS}
          value={filter}
          labelOf={t}
          onChange={setFilter}
        />
      </ChipStrip>
      <PagedList
        flush
        query={query}
        skeleton="avatarRows"
        keep={(room) => !standsApart(room)}
        header={header}
        renderItem={(room) => <ListedRow room={room} />}
        empty={unlisted.length + requests.length > 0 ? <></> : empty}
      />
    </>
  );
}

export function Chats(): ReactElement {
  const t = useStrings(strings);
  const { q, button, box } = useHeaderSearch(t('search'));
  return (
    <Screen header={<PageHeader title={t('title')} actions={button} />}>
      {box}
      {q ? <SearchResults q={q} /> : <RoomList />}
    </Screen>
  );
}
