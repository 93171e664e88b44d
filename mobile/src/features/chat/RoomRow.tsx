import type { Room } from '@hanin/contract/chat';
import { excerpt } from '@hanin/contract/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CountBadge } from '@/components/CountBadge';
import { Icon, type IconName } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Cover } from '@/features/media/Cover';
import { Avatar } from '@/features/members/Avatar';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import type { Target } from '@/navigation/types';
import { spacing } from '@/theme/metrics';
import { useChatClient } from './ChatProvider';
import { useDraftText } from './drafts';
import { isFor } from './outbox';
import { badgeOf } from './room-list-patches';
import { SendState } from './SendState';
import { chatStrings, messageText, useRoomTitle, useSentWhen } from './wording';

const FACE = 48;
const PREVIEW_LENGTH = 80;

const strings = defineStrings({ pinned: ['맨 위에 고정됨', 'Pinned'], draft: ['작성 중', 'Draft'] });

/** A room that the server does not list has little more than a name. */
type RowRoom = Pick<Room, 'kind' | 'title' | 'regionId' | 'peer'> & Partial<Room>;

function Mark({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View role="img" aria-label={label}>
      <Icon name={icon} size={14} tone="muted" />
    </View>
  );
}

/** A message that has not gone out, or else a draft, stands in for the last one. */
export function RoomRow({ room, to, onMenu }: { room: RowRoom; to: Target; onMenu?: () => void }): ReactElement {
  const t = useStrings(strings);
  const tChat = useStrings(chatStrings);
  const language = useLanguage();
  const sentWhen = useSentWhen();
  const title = useRoomTitle(room);
  const { id, kind, lastMessage, lastMessageAt, peer } = room;
  const unsent = useStore(useChatClient().outbox.store, (entries) => entries.filter(isFor(id, peer?.id)).at(-1));
  const [draft] = useDraftText(peer?.id ?? id ?? '');
  const showsDraft = !unsent && draft.trim() !== '';
  const latest = unsent ? (unsent.text ?? tChat('photo')) : lastMessage ? messageText(lastMessage, language) : '';
  return (
    <Touchable feedback="row" role="link" onPress={() => push(...to)} onLongPress={onMenu} style={styles.row}>
      {peer ? (
        <Avatar member={peer} size={FACE} />
      ) : (
        <Cover meetup={room.cover ?? { category: kind === 'lounge' ? 'travel' : 'social' }} size={FACE} />
      )}
      <Column fill>
        <Row>
          <Row fill gap="xs">
            <Text as="label" numberOfLines={1} style={styles.title}>
              {title}
            </Text>
            {room.pinned && <Mark icon="pin" label={t('pinned')} />}
            {room.muted && <Mark icon="notifications-off-outline" label={tChat('muted')} />}
          </Row>
          {unsent ? (
            <SendState state={unsent.state} />
          ) : (
            <Text as="caption" tone="muted">
              {lastMessageAt && sentWhen(lastMessageAt)}
            </Text>
          )}
        </Row>
        <Row>
          <Text as="detail" tone="muted" numberOfLines={1} fill>
            {showsDraft && <Text as="detail" tone="danger">{`${t('draft')} `}</Text>}
            {excerpt(showsDraft ? draft : latest, PREVIEW_LENGTH)}
          </Text>
          <CountBadge count={badgeOf(room)} prefix={room.unreadMentions ? '@ ' : undefined} />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
  title: { flexShrink: 1 },
});
