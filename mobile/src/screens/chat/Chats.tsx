import type { Room } from '@hanin/contract/chat';
import { excerpt } from '@hanin/contract/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { PageHeader } from '@/components/layout/PageHeader';
import { Screen } from '@/components/layout/Screen';
import { Column, Row } from '@/components/layout/Stack';
import { EmptyState } from '@/components/state/EmptyState';
import { PagedList } from '@/components/state/PagedList';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useRooms, useWordsOf } from '@/features/chat/rooms';
import { Avatar } from '@/features/members/Avatar';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { space } from '@/theme/metrics';

const strings = defineStrings({
  title: ['채팅', 'Chats'],
  empty: ['아직 대화가 없어요', 'No chats yet'],
  emptyHint: ['모임에 참가하면 채팅방이 바로 열려요.', 'Join a meetup and its chat opens here.'],
  browse: ['모임 둘러보기', 'Browse meetups'],
});

function RoomRow({ room }: { room: Room }): ReactElement {
  const wordsOf = useWordsOf();
  const ago = useDates().ago(room.lastMessageAt, useNow());
  return (
    <Touchable role="link" onPress={() => router.push(`/rooms/${room.id}`)} style={styles.row}>
      <Avatar member={{ nickname: room.title, photoUrl: null }} size={48} />
      <Column fill>
        <Row>
          <Text as="label" numberOfLines={1} fill>
            {room.title}
          </Text>
          <Text as="caption" tone="muted">
            {ago}
          </Text>
        </Row>
        <Row>
          <Text as="detail" tone="muted" numberOfLines={1} fill>
            {room.lastMessage && excerpt(wordsOf(room.lastMessage), 80)}
          </Text>
          <CountBadge count={room.unread} />
        </Row>
      </Column>
    </Touchable>
  );
}

export function Chats(): ReactElement {
  const t = useStrings(strings);
  const empty = (
    <EmptyState
      icon="chatbubbles-outline"
      title={t('empty')}
      hint={t('emptyHint')}
      action={{ label: t('browse'), onPress: () => router.navigate('/meetups') }}
    />
  );
  return (
    <Screen header={<PageHeader title={t('title')} />}>
      <PagedList flush query={useRooms()} renderItem={(room) => <RoomRow room={room} />} empty={empty} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
});
