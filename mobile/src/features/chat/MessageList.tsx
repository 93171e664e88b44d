import type { Message, Reader } from '@hanin/contract/chat';
import { useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMe } from '@/features/members/me';
import { commonStrings } from '@/i18n/common';
import { DEVICE_ZONE } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useIsOnline } from '@/services/connectivity';
import { corner, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { useChatClient } from './ChatProvider';
import { toRows, type MessageRowModel, type UnreadRange } from './message-rows';
import { MessageRow } from './MessageRow';
import { isFor } from './outbox';
import { shownMessages } from './timeline';
import { Unsent } from './Unsent';
import { useOpenAtFirstUnread } from './useOpenAtFirstUnread';
import { useMarkAsRead } from './useMarkAsRead';

/** How far above the end the reader counts as having left it. */
const AWAY_PX = 80;
/** Every platform stops a scroll at the end of the content, which spares measuring it. */
const PAST_THE_END = 1_000_000;
const FIRST_ROWS = 16;

const strings = defineStrings({
  latest: ['최신 메시지로', 'Jump to latest'],
  arrived: ['새 메시지 {count}개', '{count} new messages', '1 new message'],
});

const keyOf = ({ message }: MessageRowModel): string => message.id;

interface Props {
  /** Undefined before a direct room's first message. */
  roomId: string | undefined;
  peerId: string | undefined;
  readers: Reader[];
  unread: UnreadRange | null;
  isGuarded: boolean;
  onMenu: (message: Message) => void;
  empty?: ReactElement;
}

export function MessageList({ roomId, peerId, readers, unread, isGuarded, onMenu, empty }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const me = useMe();
  const client = useChatClient();
  const list = useRef<FlatList<MessageRowModel>>(null);
  const timeline = useStore(client.timelines.store, (all) => all[roomId ?? '']);
  const reads = useStore(client.presence, (presence) => presence.reads[roomId ?? '']);

  // The list is inverted, so older messages never move it. Newer ones wait while the reader is away from the end.
  const [heldAt, setHeldAt] = useState<number>();
  const shown = shownMessages(timeline, me.id, heldAt);
  const waiting = shownMessages(timeline, me.id).length - shown.length;
  useMarkAsRead(roomId, heldAt ?? timeline?.throughSeq);

  const jump = (): void => list.current?.scrollToOffset({ offset: 0, animated: false });

  const rows = toRows(shown, {
    readerId: me.id,
    timeZone: DEVICE_ZONE,
    readers: readers.map(({ userId, readSeq }) => ({ userId, readSeq: Math.max(readSeq, reads?.[userId] ?? 0) })),
    unread,
    warnsOfScams: !!peerId,
  }).reverse();
  const opening = useOpenAtFirstUnread(timeline, unread, rows);
  const isLoading = useIsOnline() && !!roomId && !timeline;
  const isEmpty = useStore(client.outbox.store, (entries) => rows.length === 0 && !entries.some(isFor(roomId, peerId)));
  if (isEmpty && empty) return empty;

  // While seeking, this keeps a little of what was read in view above the first unread message.
  const headroom = (
    <View style={styles.headroom}>{isLoading && <ActivityIndicator aria-label={tCommon('loading')} />}</View>
  );

  function seek(): void {
    if (!opening.isSeeking) return;
    list.current?.scrollToOffset({ offset: PAST_THE_END, animated: false });
    opening.settle();
  }
  function follow(offset: number): void {
    if (offset <= AWAY_PX) return setHeldAt(undefined);
    setHeldAt(heldAt ?? timeline?.throughSeq);
    opening.settle();
  }

  return (
    <View style={styles.fill}>
      <FlatList
        // A list takes the number of its first rows only as it mounts.
        key={opening.span === undefined ? 'latest' : 'unread'}
        ref={list}
        inverted
        testID="messages"
        data={opening.isSeeking ? rows.slice(0, opening.span) : rows}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            isOwn={item.message.senderId === me.id}
            showsName={!peerId}
            isGuarded={isGuarded}
            onMenu={onMenu}
          />
        )}
        ListHeaderComponent={<Unsent roomId={roomId} peerId={peerId} onAdded={() => heldAt !== undefined && jump()} />}
        ListFooterComponent={isLoading || opening.isSeeking ? headroom : undefined}
        initialNumToRender={Math.max(FIRST_ROWS, opening.span ?? 0)}
        windowSize={5}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => follow(nativeEvent.contentOffset.y)}
        onContentSizeChange={seek}
        onEndReached={() => void (roomId && !opening.isSeeking && client.timelines.loadOlder(roomId))}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {heldAt !== undefined && (
        <Touchable aria-label={t('latest')} onPress={jump} style={styles.jump}>
          {waiting > 0 && (
            <Text as="kicker" tone="accent">
              {t('arrived', { count: waiting })}
            </Text>
          )}
          <Icon name="arrow-down" size={18} tone="accent" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  headroom: { height: 2 * spacing.block, justifyContent: 'center' },
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  jump: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
}));
