import { ALBUM_LIMIT, MESSAGE_LIMIT } from '@hanin/contract/chat';
import { cleanText, countCharacters, withoutInvisible } from '@hanin/contract/text';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type TextInputInstance } from 'react-native';
import { Input } from '@/components/form/Input';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { preparePhotos } from '@/features/media/pick-photos';
import { defineStrings, useStrings } from '@/i18n/strings';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { AttachedPhotos } from './AttachedPhotos';
import { useFitToText, usePastedPhotos, useSendOnEnter } from './composer-field';
import { changeDraftParts, changePhotos, setReplyTo, useDraftParts, useDraftText } from './drafts';
import { MentionPicker, type MentionPickerHandle } from './MentionPicker';
import { endOfEdit, mentionBeingTyped, mentionsIn, mentionWord } from './mentions';
import type { Written } from './outbox';
import { Quote } from './Quote';

const COUNTER_FROM = 0.9 * MESSAGE_LIMIT.max;

const strings = defineStrings({
  message: ['메시지 보내기', 'Write a message'],
  send: ['전송', 'Send'],
  cancelReply: ['답장 취소', 'Cancel the reply'],
});

interface Props {
  /** Names the draft: the room's id, or the other member's in a direct room. */
  draftId: string;
  roomId: string | undefined;
  canMention: boolean;
  attachButton: ReactNode;
  onType: () => void;
  onSend: (content: Partial<Written>) => void;
}

const isBlank = (text: string): boolean => withoutInvisible(text).trim() === '';

/** The typed text lives here alone, so that typing draws nothing else again. */
export function Composer({ draftId, roomId, canMention, attachButton, onType, onSend }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const input = useRef<TextInputInstance>(null);
  const picker = useRef<MentionPickerHandle>(null);
  const [text, setText] = useDraftText(draftId);
  const { replyToSeq, mentions, photos } = useDraftParts(draftId);
  const [cursor, setCursor] = useState(0);
  const count = countCharacters(text);
  const typedMention = canMention ? mentionBeingTyped(text, cursor) : undefined;
  const isSendable = (typed: string): boolean =>
    (!isBlank(typed) || !!photos) && countCharacters(typed) <= MESSAGE_LIMIT.max;

  function write(typed: string): void {
    setCursor(endOfEdit(text, typed));
    setText(typed);
    if (typed) onType();
    else changeDraftParts(draftId, () => ({ mentions: undefined }));
  }
  function send(typed: string): void {
    const cleaned = cleanText(typed);
    if (!isSendable(cleaned)) return;
    onSend({ text: isBlank(cleaned) ? undefined : cleaned, localPhotos: photos, ...mentionsIn(cleaned, mentions) });
    changePhotos(draftId, () => []);
    write('');
  }
  function mention(id: string, nickname: string): void {
    const word = mentionWord(nickname);
    changeDraftParts(draftId, (parts) => ({ mentions: { ...parts.mentions, [word]: id } }));
    setText(`${text.slice(0, cursor - `@${typedMention}`.length)}${word} ${text.slice(cursor)}`);
    setCursor(0);
    input.current?.focus();
  }
  useSendOnEnter(input, (typed) => picker.current?.pickFirst() || send(typed));
  useFitToText(input, text);
  usePastedPhotos(input, async (sources) => {
    const added = await preparePhotos(sources, ALBUM_LIMIT - (photos?.length ?? 0));
    changePhotos(draftId, (present) => [...present, ...added].slice(0, ALBUM_LIMIT));
  });
  useEffect(() => {
    if (replyToSeq) input.current?.focus();
  }, [replyToSeq]);

  return (
    <View style={styles.frame}>
      {!!roomId && typedMention !== undefined && (
        <MentionPicker ref={picker} roomId={roomId} typed={typedMention} onPick={mention} />
      )}
      {!!roomId && !!replyToSeq && (
        <Row style={styles.reply}>
          <Column fill>
            <Quote roomId={roomId} seq={replyToSeq} tone="muted" />
          </Column>
          <IconButton
            icon="close"
            size={20}
            tone="muted"
            label={t('cancelReply')}
            onPress={() => setReplyTo(draftId, undefined)}
          />
        </Row>
      )}
      {photos && (
        <AttachedPhotos
          photos={photos}
          onRemove={(photo) => changePhotos(draftId, (present) => present.filter((each) => each !== photo))}
        />
      )}
      {count >= COUNTER_FROM && (
        <Text as="caption" tone={count > MESSAGE_LIMIT.max ? 'danger' : 'muted'} style={styles.counter}>
          {count} / {MESSAGE_LIMIT.max}
        </Text>
      )}
      <View style={styles.bar}>
        {attachButton}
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
