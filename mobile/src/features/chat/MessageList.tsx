import type { Message } from '@hanin/contract/chat';
import { wallClock } from '@hanin/contract/time';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useMe } from '@/features/members/me';
import { commonStrings } from '@/i18n/common';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { space } from '@/theme/metrics';
import { Bubble } from './Bubble';
import type { OutboxEntry } from './chat-client';
import { useChatClient, useChatState } from './ChatProvider';
import { useWordsOf } from './rooms';

const strings = defineStrings({ sending: ['보내는 중', 'Sending'] });

function Sent({ message }: { message: Message }): ReactElement {
  const me = useMe();
  const dates = useDates();
  const words = useWordsOf()(message);
  if (message.system) {
    return (
      <Text as="detail" tone="muted" center style={styles.system}>
        {words}
      </Text>
    );
  }
  const time = (
    <Text as="caption" tone="muted">
      {dates.time(wallClock(message.createdAt, DEVICE_ZONE))}
    </Text>
  );
  return <Bubble text={words} from={message.senderId === me.id ? undefined : message.sender} aside={time} />;
}

function Unsent({ entry }: { entry: OutboxEntry }): ReactElement {
  const t = useStrings(strings);
  const tCommon = useStrings(commonStrings);
  const client = useChatClient();
  const isRefused = entry.state === 'refused';
  const state = (
    <Text as="caption" tone={isRefused ? 'danger' : 'muted'}>
      {isRefused ? entry.reason : t('sending')}
    </Text>
  );
  return (
    <>
      {isRefused && <Button kind="quiet" label={tCommon('delete')} onPress={() => client.discard(entry.clientId)} />}
      <Bubble text={entry.text} aside={state} />
    </>
  );
}

export function MessageList({ roomId }: { roomId: string }): ReactElement {
  const client = useChatClient();
  const messages = useChatState((state) => state.timelines[roomId]?.messages);
  const outbox = useChatState((state) => state.outbox);
  const rows = [...(messages ?? []), ...outbox.filter((entry) => entry.roomId === roomId)].reverse();
  return (
    <FlatList
      inverted
      data={rows}
      keyExtractor={(row) => ('id' in row ? row.id : row.clientId)}
      renderItem={({ item }) => ('id' in item ? <Sent message={item} /> : <Unsent entry={item} />)}
      onEndReached={() => void client.loadOlder(roomId)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: space.lg, paddingVertical: space.md },
  system: { paddingVertical: space.sm },
});
