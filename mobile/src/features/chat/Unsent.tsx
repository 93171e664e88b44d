import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { openMenu } from '@/components/overlays/store';
import { Text } from '@/components/Text';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useIsOnline } from '@/services/connectivity';
import { spacing } from '@/theme/metrics';
import { Bubble } from './Bubble';
import { useChatClient } from './ChatProvider';
import { copyItem } from './message-menu';
import { isFor, type OutboxEntry } from './outbox';
import { SendState } from './SendState';

const strings = defineStrings({
  resend: ['다시 보내기', 'Send again'],
  cancel: ['보내기 취소', 'Cancel sending'],
  uploadFailed: ['사진을 올리지 못했어요.', 'The photo could not be uploaded.'],
  retrying: ['사진이 올라가지 않아 다시 시도하고 있어요.', 'The upload failed, and is being tried again.'],
});

const UnsentRow = memo(function UnsentRow({
  entry,
  isClosed,
}: {
  entry: OutboxEntry;
  isClosed?: boolean;
}): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const { outbox } = useChatClient();
  const isOnline = useIsOnline();
  const { clientId, roomId, replyToSeq, state, text, localPhotos } = entry;
  const isRefused = state === 'refused';
  const copy = text ? copyItem(text) : undefined;
  const discard = { label: isRefused ? tCommon('delete') : t('cancel'), onPress: () => outbox.discard(clientId) };
  const problem = isRefused ? (entry.reason ?? t('uploadFailed')) : !!entry.failedUploads && t('retrying');
  return (
    <View style={styles.row}>
      <Bubble
        isOwn
        text={text}
        hasMentions={!!entry.mentions || entry.mentionsEveryone}
        photoUrls={localPhotos}
        replyTo={roomId && replyToSeq ? { roomId, seq: replyToSeq } : undefined}
        aside={<SendState state={state} />}
        onMenu={() => openMenu([copy, { ...discard, icon: 'trash-outline', danger: true }], tCommon('message'))}
      />
      <View style={styles.below}>
        {!!problem && (
          <Text as="detail" tone={isRefused ? 'danger' : 'muted'}>
            {problem}
          </Text>
        )}
        {/* A text that is on its way is gone too soon for buttons, and has them in its menu. */}
        {(isRefused || !isOnline || !!localPhotos) && (
          <Row wrap gap="xs">
            {isRefused && !isClosed && (
              <Button small kind="quiet" label={t('resend')} onPress={() => outbox.retry(clientId)} />
            )}
            {isRefused && copy && <Button small kind="quiet" label={copy.label} onPress={copy.onPress} />}
            <Button small kind="quiet" {...discard} />
          </Row>
        )}
      </View>
    </View>
  );
});

interface Props {
  roomId: string | undefined;
  peerId?: string;
  /** The member is no longer in the room, so sending again would be no use. */
  isClosed?: boolean;
}

/** A room's part of the outbox. It stands apart from the history, so that a new bubble does not wait for the whole list. */
export function Unsent({ roomId, peerId, isClosed }: Props): ReactElement {
  const entries = useStore(useChatClient().outbox.store).filter(isFor(roomId, peerId));
  return (
    <View>
      {entries.map((entry) => (
        <UnsentRow key={entry.clientId} entry={entry} isClosed={isClosed} />
      ))}
    </View>
  );
}

/** For a room with no history to show: its unsent messages if it has any, and otherwise the children. */
export function UnsentOr({ roomId, peerId, children }: Props & { children: ReactNode }): ReactNode {
  const hasUnsent = useStore(useChatClient().outbox.store, (entries) => entries.some(isFor(roomId, peerId)));
  if (!hasUnsent) return children;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.alone}>
      <Unsent roomId={roomId} peerId={peerId} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 3 },
  below: { alignItems: 'flex-end' },
  alone: { padding: spacing.lg },
});
