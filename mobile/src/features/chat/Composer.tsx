import { MESSAGE_LIMIT } from '@hanin/contract/chat';
import { cleanText, countCharacters, withoutInvisible } from '@hanin/contract/text';
import { useEffect, useRef, type ReactElement } from 'react';
import { View, type TextInputInstance } from 'react-native';
import { Input } from '@/components/form/Input';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { pickPhotos } from '@/features/media/pick-photos';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useTextDraft } from '@/lib/useTextDraft';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { useFitToText, useSendOnEnter } from './composer-field';
import type { Written } from './outbox';
import { Quote } from './Quote';

const PHOTOS_AT_ONCE = 10;
const COUNTER_FROM = 0.9 * MESSAGE_LIMIT.max;

const strings = defineStrings({
  message: ['메시지 보내기', 'Write a message'],
  send: ['전송', 'Send'],
  photo: ['사진 보내기', 'Send a photo'],
  cancelReply: ['답장 취소', 'Cancel the reply'],
});

interface Props {
  /** Names the draft: the room's id, or the other member's in a direct room. */
  draftId: string;
  replyTo?: { roomId: string; seq: number };
  onCancelReply: () => void;
  onType: () => void;
  onSend: (content: Pick<Written, 'text' | 'localPhoto'>) => void;
}

const isSendable = (text: string): boolean =>
  withoutInvisible(text).trim() !== '' && countCharacters(text) <= MESSAGE_LIMIT.max;

/** The typed text lives here alone, so that typing draws nothing else again. */
export function Composer({ draftId, replyTo, onCancelReply, onType, onSend }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const input = useRef<TextInputInstance>(null);
  const [text, setText] = useTextDraft(`chat-draft/${draftId}`);
  const count = countCharacters(text);

  function write(typed: string): void {
    setText(typed);
    if (typed) onType();
  }
  function send(typed: string): void {
    const cleaned = cleanText(typed);
    if (!isSendable(cleaned)) return;
    onSend({ text: cleaned });
    write('');
  }
  async function sendPhotos(): Promise<void> {
    for (const localPhoto of await pickPhotos(PHOTOS_AT_ONCE)) onSend({ localPhoto });
  }
  useSendOnEnter(input, send);
  useFitToText(input, text);
  useEffect(() => {
    if (replyTo) input.current?.focus();
  }, [replyTo]);

  return (
    <View style={styles.frame}>
      {replyTo && (
        <Row style={styles.reply}>
          <Column fill>
            <Quote {...replyTo} tone="muted" />
          </Column>
          <IconButton icon="close" size={20} tone="muted" label={t('cancelReply')} onPress={onCancelReply} />
        </Row>
      )}
      {count >= COUNTER_FROM && (
        <Text as="caption" tone={count > MESSAGE_LIMIT.max ? 'danger' : 'muted'} style={styles.counter}>
          {count} / {MESSAGE_LIMIT.max}
        </Text>
      )}
      <View style={styles.bar}>
        <IconButton icon="image-outline" tone="muted" label={t('photo')} onPress={() => void sendPhotos()} />
        <Input
          ref={input}
          multiline
          aria-label={t('message')}
          placeholder={t('message')}
          value={text}
          onChangeText={write}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up-circle"
          size={34}
          tone="accent"
          label={t('send')}
          disabled={!isSendable(text)}
          onPress={() => send(text)}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { padding: spacing.sm, borderTopWidth: 1, borderColor: palette.hairline },
  reply: { paddingLeft: spacing.md, paddingBottom: spacing.xs },
  counter: { alignSelf: 'flex-end', paddingRight: spacing.md },
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.xs },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    lineHeight: 22,
    borderWidth: 0,
    borderRadius: TOUCH_TARGET / 2,
    backgroundColor: palette.sunken,
  },
}));
