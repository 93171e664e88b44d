import { UNREAD_CAP } from '@hanin/contract/chat';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { defineStrings, useStrings } from '@/i18n/strings';
import { corner, spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { useChatClient } from './ChatProvider';
import type { ReadingPlace } from './reading-place';
import { useListedRoom } from './rooms';
import { unreadAfter } from './timeline';

const strings = defineStrings({
  latest: ['최신 메시지로', 'Jump to latest'],
  remaining: ['새 메시지 {count}', '{count} new'],
  mention: ['나를 언급한 메시지', 'You were mentioned'],
  back: ['읽던 곳으로', 'Back to where you were'],
});

interface PillProps {
  icon: IconName;
  text?: string;
  label?: string;
  onPress: () => void;
}

function Pill({ icon, text, label = text, onPress }: PillProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      <View style={styles.pill}>
        <Icon name={icon} size={15} tone="page" />
        {!!text && (
          <Text as="detail" tone="page">
            {text}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** The buttons that float over the messages: back from a quote, on to a mention, and down to the end. */
export function JumpButtons({ place }: { place: ReadingPlace }): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const { userId, timelines } = useChatClient();
  const { readSeq, returnSeq, isAtEnd, isReading, isOnScreen } = useStore(place.store);
  const known = useStore(timelines.store, (all) => unreadAfter(all[place.roomId], readSeq, userId)?.count);
  const room = useListedRoom(place.roomId);
  const [visitedSeq, setVisitedSeq] = useState(0);
  const count = known ?? room?.unread ?? 0;
  const mentionSeq = room?.mentionSeq ?? 0;
  const remaining =
    count > 0 ? t('remaining', { count: count < UNREAD_CAP ? count : `${UNREAD_CAP - 1}+` }) : undefined;

  function visitMention(): void {
    setVisitedSeq(mentionSeq);
    place.jumpTo(mentionSeq, { canReturn: true });
  }

  return (
    <View style={styles.corner}>
      {mentionSeq > Math.max(readSeq, visitedSeq) && !isAtEnd && (
        <Pill icon="at" text={t('mention')} onPress={visitMention} />
      )}
      {returnSeq !== undefined && <Pill icon="return-down-back" text={t('back')} onPress={() => place.goBack()} />}
      {(!isAtEnd || (count > 0 && isOnScreen && !isReading)) && (
        <Pill
          icon="chevron-down"
          text={remaining}
          label={remaining ? `${remaining}, ${t('latest')}` : t('latest')}
          onPress={() => place.jumpToEnd()}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  corner: { position: 'absolute', right: spacing.lg, bottom: 6, alignItems: 'flex-end', pointerEvents: 'box-none' },
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    paddingHorizontal: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: corner.round,
    backgroundColor: palette.text,
  },
}));
