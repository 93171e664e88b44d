import type { Room } from '@hanin/contract/chat';
import { excerpt } from '@hanin/contract/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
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
import { push } from '@/navigation/navigate';
import type { Target } from '@/navigation/types';
import { corner, spacing } from '@/theme/metrics';
import { usePalette } from '@/theme/styles';
import { useChatClient } from './ChatProvider';
import { isFor } from './outbox';
import { SendState } from './SendState';
import { chatStrings, useRoomTitle, messageText } from './wording';

const FACE = 48;
const PREVIEW_LENGTH = 80;

/** A direct room that is not listed yet has nothing but its peer. */
type RowRoom = Pick<Room, 'kind' | 'title' | 'regionId' | 'peer'> & Partial<Room>;

/** A message that has not gone out stands in for the last one. */
export function RoomRow({ room, to }: { room: RowRoom; to: Target }): ReactElement {
  const t = useStrings(chatStrings);
  const language = useLanguage();
  const palette = usePalette();
  const dates = useDates();
  const now = useNow();
  const title = useRoomTitle(room);
  const { id, lastMessage, peer } = room;
  const unsent = useStore(useChatClient().outbox.store, (entries) => entries.filter(isFor(id, peer?.id)).at(-1));
  const preview = unsent ? (unsent.text ?? t('photo')) : lastMessage ? messageText(lastMessage, language) : '';
  const activeAt = lastMessage?.createdAt ?? room.lastMessageAt;
  const isLounge = room.kind === 'lounge';
  return (
    <Touchable feedback="row" role="link" onPress={() => push(...to)} style={styles.row}>
      {peer ? (
        <Avatar member={peer} size={FACE} />
      ) : (
        <View style={[styles.face, { backgroundColor: isLounge ? palette.skyFill : palette.warm }]}>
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
          {unsent ? (
            <SendState state={unsent.state} />
          ) : (
            <Text as="caption" tone="muted">
              {activeAt && dates.ago(activeAt, now)}
            </Text>
          )}
        </Row>
        <Row>
          <Text as="detail" tone="muted" numberOfLines={1} fill>
            {excerpt(preview, PREVIEW_LENGTH)}
          </Text>
          <CountBadge count={room.unread ?? 0} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  face: { width: FACE, height: FACE, borderRadius: corner.large, alignItems: 'center', justifyContent: 'center' },
  title: { flexShrink: 1 },
});
