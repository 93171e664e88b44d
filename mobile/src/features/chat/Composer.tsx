import { MESSAGE_LIMIT, Outgoing } from '@hanin/contract/chat';
import { countCharacters } from '@hanin/contract/text';
import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { v4 as uuid } from 'uuid';
import { Input } from '@/components/form/Input';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { defineStrings, useStrings } from '@/i18n/strings';
import { space, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { useChatClient } from './ChatProvider';
import { useSendOnEnter } from './send-on-enter';

const strings = defineStrings({ message: ['메시지 보내기', 'Write a message'], send: ['전송', 'Send'] });

export function Composer({ roomId }: { roomId: string }): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const client = useChatClient();
  const input = useRef<TextInput>(null);
  const [text, setText] = useState('');
  const count = countCharacters(text);

  function send(typed: string): void {
    const outgoing = Outgoing.safeParse({ roomId, clientId: uuid(), text: typed }).data;
    if (!outgoing) return;
    client.send(outgoing);
    setText('');
  }
  useSendOnEnter(input, send);

  return (
    <View style={styles.bar}>
      <Input
        ref={input}
        multiline
        aria-label={t('message')}
        placeholder={t('message')}
        value={text}
        onChangeText={setText}
        style={styles.input}
      />
      {count > MESSAGE_LIMIT.max && (
        <Text as="caption" tone="danger">
          {count} / {MESSAGE_LIMIT.max}
        </Text>
      )}
      <IconButton
        icon="arrow-up-circle"
        size={34}
        tone="accent"
        label={t('send')}
        disabled={text.trim() === '' || count > MESSAGE_LIMIT.max}
        onPress={() => send(text)}
      />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    padding: space.sm,
    paddingLeft: space.lg,
    borderTopWidth: 1,
    borderColor: palette.hairline,
  },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 120,
    paddingVertical: 10,
    borderWidth: 0,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.sunken,
  },
}));
