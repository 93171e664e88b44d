import type { ReactElement } from 'react';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { Blank } from '@/components/state/Blank';
import { PagedList } from '@/components/state/PagedList';
import { FirstMessageRow, usePeersWithoutRoom } from '@/features/chat/FirstMessages';
import { RoomRow } from '@/features/chat/RoomRow';
import { useRooms } from '@/features/chat/rooms';
import { meetupStrings } from '@/features/meetups/strings';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';

const strings = defineStrings({
  title: ['채팅', 'Chats'],
  empty: ['아직 대화가 없어요', 'No chats yet'],
  emptyHint: [
    '모임에 참가하면 채팅방이 바로 열려요. 프로필에서 1:1 메시지도 보낼 수 있어요.',
    'Join a meetup and its chat opens here, or message anyone from their profile.',
  ],
});

export function Chats(): ReactElement {
  const t = useStrings(strings);
  const tMeetup = useStrings(meetupStrings);
  const awaited = usePeersWithoutRoom();
  const empty = (
    <Blank
      icon="chatbubbles-outline"
      title={t('empty')}
      hint={t('emptyHint')}
      action={{ label: tMeetup('browse'), onPress: () => push('Meetups') }}
    />
  );
  return (
    <Screen header={<PageHeader title={t('title')} />}>
      <PagedList
        flush
        query={useRooms()}
        header={
          <>
            {awaited.map((userId) => (
              <FirstMessageRow key={userId} userId={userId} />
            ))}
          </>
        }
        renderItem={(room) => <RoomRow room={room} to={['ChatRoom', { id: room.id }]} />}
        empty={awaited.length > 0 ? <></> : empty}
      />
    </Screen>
  );
}
