import { memo, useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/Button';
import { Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';
import { spacing } from '@/theme/metrics';
import { Bubble } from './Bubble';
import { useChatClient } from './ChatProvider';
import { isFor, type OutboxEntry } from './outbox';
import { SendState } from './SendState';

const strings = defineStrings({ resend: ['다시 보내기', 'Send again'] });

const UnsentRow = memo(function UnsentRow({ entry }: { entry: OutboxEntry }): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const { outbox } = useChatClient();
  const { clientId, roomId, replyToSeq, state } = entry;
  return (
    <View style={styles.row}>
      <Bubble
        isOwn
        text={entry.text}
        photoUrl={entry.localPhoto}
        replyTo={roomId && replyToSeq ? { roomId, seq: replyToSeq } : undefined}
        aside={<SendState state={state} />}
      />
      {state === 'refused' && (
        <View style={styles.refusal}>
          <Text as="detail" tone="danger">
            {entry.reason}
          </Text>
          <Row gap="xs">
            <Button kind="quiet" label={t('resend')} onPress={() => outbox.retry(clientId)} />
            <Button kind="quiet" label={tCommon('delete')} onPress={() => outbox.discard(clientId)} />
          </Row>
        </View>
      )}
    </View>
  );
});

interface Props {
  roomId: string | undefined;
  peerId?: string;
  onAdded?: () => void;
}

/** A room's part of the outbox. It stands apart from the history, so that a new bubble does not wait for the whole list. */
export function Unsent({ roomId, peerId, onAdded }: Props): ReactElement {
  const entries = useStore(useChatClient().outbox.store).filter(isFor(roomId, peerId));
  const newest = entries.at(-1)?.clientId;
  const announce = useEffectEvent(() => onAdded?.());
  useEffect(() => {
    if (newest) announce();
  }, [newest]);
  return (
    <View>
      {entries.map((entry) => (
        <UnsentRow key={entry.clientId} entry={entry} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: 6 },
  refusal: { alignItems: 'flex-end', paddingTop: spacing.xs },
});
