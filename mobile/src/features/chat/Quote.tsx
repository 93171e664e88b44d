import { chatRoutes } from '@hanin/contract/chat';
import { excerpt } from '@hanin/contract/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNameOf } from '@/features/members/strings';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useApi } from '@/lib/queries';
import { spacing } from '@/theme/metrics';
import type { Tone } from '@/theme/palette';
import { usePalette } from '@/theme/styles';
import { useChatClient } from './ChatProvider';
import { NEVER_SAVED } from './rooms';
import { chatStrings, messageText } from './wording';

const strings = defineStrings({
  replyTo: ['{name} 님에게 답장', 'Reply to {name}'],
  reply: ['답장', 'Reply'],
});

interface Props {
  roomId: string;
  seq: number;
  tone: Tone;
  /** Leads to the quoted message. */
  onPress?: () => void;
}

/** The message that a reply answers, from the loaded history or else from the server, which may withhold it. */
export function Quote({ roomId, seq, tone, onPress }: Props): ReactElement {
  const t = useStrings(strings);
  const tChat = useStrings(chatStrings);
  const nameOf = useNameOf();
  const language = useLanguage();
  const held = useStore(useChatClient().timelines.store, (all) =>
    all[roomId]?.messages.find((each) => each.seq === seq),
  );
  const fetched = useApi(
    chatRoutes.messages,
    { params: { id: roomId }, query: { before: seq + 1, limit: 1 } },
    { enabled: !held, ...NEVER_SAVED },
  );
  const original = held ?? fetched.data?.items.find((each) => each.seq === seq);
  const quote = (
    <View style={[styles.quote, { borderColor: usePalette()[tone] }]}>
      <Text as="kicker" tone={tone} numberOfLines={1}>
        {original ? t('replyTo', { name: nameOf(original.sender) }) : t('reply')}
      </Text>
      <Text as="detail" tone={tone} numberOfLines={1}>
        {original ? excerpt(messageText(original, language), 60) : fetched.isLoading ? '…' : tChat('unseen')}
      </Text>
    </View>
  );
  return onPress && original ? (
    <Touchable role="link" hitSlop={2} onPress={onPress}>
      {quote}
    </Touchable>
  ) : (
    quote
  );
}

const styles = StyleSheet.create({ quote: { borderLeftWidth: 2, paddingLeft: spacing.sm, marginVertical: 2 } });
