import type { Room } from '@hanin/contract/chat';
import { excerpt } from '@hanin/contract/text';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Avatar } from '@/features/members/Avatar';
import { useDates } from '@/i18n/dates';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { radius, space } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { chatStrings, useRoomTitle, wordsOf } from './wording';

const FACE = 48;

export function RoomRow({ room }: { room: Room }): ReactElement {
  const t = useStrings(chatStrings);
  const language = useLanguage();
  const palette = usePalette();
  const title = useRoomTitle(room);
  const { lastMessage, peer } = room;
  const ago = useDates().ago(lastMessage?.createdAt ?? room.lastMessageAt, useNow());
  const isLounge = room.kind === 'lounge';
  return (
    <Touchable role="link" onPress={() => router.push(`/rooms/${room.id}`)} style={styles.row}>
      {peer ? (
        <Avatar member={peer} size={FACE} />
      ) : (
        <View style={[styles.face, { backgroundColor: isLounge ? palette.skySoft : palette.warm }]}>
          <Icon name={isLounge ? 'airplane-outline' : 'people-outline'} size={22} tone={isLounge ? 'sky' : 'amber'} />
        </View>
      )}
      <Column fill>
        <Row>
          <Row fill gap="xs">
            <Text as="label" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {!peer && (
              <Text as="detail" tone="muted">
                {room.memberCount}
              </Text>
            )}
            {room.muted && (
              <View role="img" aria-label={t('muted')}>
                <Icon name="notifications-off-outline" size={14} tone="muted" />
              </View>
            )}
          </Row>
          <Text as="caption" tone="muted">
            {ago}
          </Text>
        </Row>
        <Row>
          <Text as="detail" tone="muted" numberOfLines={1} fill>
            {lastMessage && excerpt(wordsOf(lastMessage, language), 80)}
          </Text>
          <CountBadge count={room.unread} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  face: { width: FACE, height: FACE, borderRadius: radius.card, alignItems: 'center', justifyContent: 'center' },
  title: { flexShrink: 1 },
});
