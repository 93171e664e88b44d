import type { Message } from '@hanin/contract/chat';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { corner, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { useChatClient } from './ChatProvider';
import { respond } from './respond';
import { RoomContext } from './room-context';

const OFFERED = ['❤️', '👍', '✅', '😂', '😮', '😢'];

/** The counts under a message. A tap adds or removes yours, and a long press shows who gave them. */
export function Reactions({ message, isOwn }: { message: Message; isOwn: boolean }): ReactElement {
  const styles = useStyles();
  const client = useChatClient();
  const { canWrite, showResponders } = use(RoomContext);
  const showWho = (): void => showResponders(message, 'reactions');
  return (
    <View style={[styles.counts, isOwn && styles.ownCounts]}>
      {message.reactions.map(({ emoji, count, mine }) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={mine}
          onPress={canWrite ? () => respond(client, message.id, { emoji: mine ? null : emoji }) : showWho}
          onLongPress={showWho}
          style={styles.target}
        >
          <View style={[styles.chip, mine && styles.mine]}>
            <Text as="caption">{`${emoji} ${count}`}</Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

/** The row at the top of a message's menu. Choosing your present reaction gives null. */
export function ReactionPicker({
  message,
  onPick,
}: {
  message: Message;
  onPick: (emoji: string | null) => void;
}): ReactElement {
  const styles = useStyles();
  const present = message.reactions.find(({ mine }) => mine)?.emoji;
  return (
    <View style={styles.picker}>
      {OFFERED.map((emoji) => (
        <Touchable
          key={emoji}
          role="checkbox"
          aria-checked={emoji === present}
          onPress={() => onPick(emoji === present ? null : emoji)}
          style={[styles.chip, styles.choice, emoji === present && styles.mine]}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  // The targets are taller than the chips, and the margins take most of the difference back.
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    marginTop: -10,
    marginBottom: -8,
    pointerEvents: 'box-none',
  },
  ownCounts: { justifyContent: 'flex-end' },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  mine: { borderColor: palette.accent, backgroundColor: palette.accentFill },
  picker: { flexDirection: 'row', justifyContent: 'space-between', paddingBottom: spacing.sm },
  choice: { width: TOUCH_TARGET, height: TOUCH_TARGET, paddingHorizontal: 0 },
  emoji: { fontSize: 22, lineHeight: 30 },
}));
