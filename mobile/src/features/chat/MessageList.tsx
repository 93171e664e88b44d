import type { Reader } from '@hanin/contract/chat';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { Blank } from '@/components/state/Blank';
import { Skeleton } from '@/components/state/Skeleton';
import { commonStrings } from '@/i18n/common';
import { DEVICE_ZONE } from '@/i18n/dates';
import { useStrings } from '@/i18n/strings';
import { useIsOnline } from '@/services/connectivity';
import { spacing } from '@/theme/metrics';
import { useChatClient } from './ChatProvider';
import { JumpButtons } from './JumpButtons';
import { toRows, type MessageRowModel } from './message-rows';
import { MessageRow } from './MessageRow';
import type { ReadingPlace } from './reading-place';
import { Scroller } from './Scroller';
import { shownMessages } from './timeline';
import { Unsent, UnsentOr } from './Unsent';

/** Keeps a little of what came before in view, above the message that the list starts at. */
const HEADROOM = 2 * spacing.block;

const keyOf = ({ message }: MessageRowModel): string => message.id;

interface Props {
  place: ReadingPlace;
  peerId: string | undefined;
  readers: Reader[];
  isGuarded: boolean;
  empty?: ReactElement;
}

export function MessageList({ place, peerId, readers, isGuarded, empty }: Props): ReactElement {
  const t = useStrings(commonStrings);
  const { roomId } = place;
  const { userId, timelines, presence } = useChatClient();
  const isOnline = useIsOnline();
  const timeline = useStore(timelines.store, (all) => all[roomId]);
  const reads = useStore(presence, (state) => state.reads[roomId]);
  const [start, dividerSeq, highlightSeq, isOnScreen] = useStore(
    place.store,
    useShallow((state) => [state.start, state.dividerSeq, state.highlightSeq, state.isOnScreen] as const),
  );

  const rows = toRows(shownMessages(timeline, userId), {
    readerId: userId,
    timeZone: DEVICE_ZONE,
    readers: readers.map((reader) => ({ ...reader, readSeq: Math.max(reader.readSeq, reads?.[reader.userId] ?? 0) })),
    dividerSeq,
    warnsOfScams: !!peerId,
  });

  if (!start || rows.length === 0) {
    const waiting = isOnline ? (
      <Skeleton shape="bubbles" />
    ) : (
      <Blank icon="cloud-offline-outline" title={t('unreachable')} />
    );
    return (
      <UnsentOr roomId={roomId} peerId={peerId}>
        {empty ?? (!start && waiting)}
      </UnsentOr>
    );
  }

  return (
    <View style={styles.fill}>
      <Scroller
        key={start.key}
        testID="messages"
        rows={rows}
        keyOf={keyOf}
        renderRow={(row) => (
          <MessageRow
            // A phone's list reuses its rows, and a photo that was uncovered in one message must not be in the next.
            key={row.message.id}
            {...row}
            isHighlighted={row.message.seq === highlightSeq}
            showsName={!peerId}
            isGuarded={isGuarded}
          />
        )}
        startIndex={rows.findIndex(({ lastSeq }) => lastSeq >= (start.seq ?? Infinity))}
        headroom={start.showsContext ? HEADROOM : 0}
        followsEnd={isOnScreen && !timeline?.hasNewer}
        footer={
          <View style={styles.footer}>
            {timeline?.hasNewer && isOnline && <ActivityIndicator aria-label={t('loading')} />}
            <Unsent roomId={roomId} peerId={peerId} />
          </View>
        }
        onView={(first, last, isAtEnd) => place.see({ firstSeq: first.message.seq, lastSeq: last.lastSeq, isAtEnd })}
      />
      <JumpButtons place={place} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
