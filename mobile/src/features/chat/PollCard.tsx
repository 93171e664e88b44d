import type { Message, Poll } from '@hanin/contract/messages';
import { use, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { spacing, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { CardHeading } from './CardHeading';
import { useChatClient } from './ChatProvider';
import { respond } from './respond';
import { RoomContext } from './room-context';
import { chatStrings } from './wording';

const strings = defineStrings({
  closes: ['{when} 마감', 'Closes {when}'],
  closed: ['마감됨', 'Closed'],
  multiple: ['여러 개 선택', 'Choose several'],
  voters: ['{count}명 참여', '{count} voted'],
});

export function isPollClosed({ closed, closesAt }: Poll, now: number): boolean {
  return closed || (closesAt !== null && Date.parse(closesAt) <= now);
}

function markOf(multiple: boolean, mine: boolean): IconName {
  if (multiple) return mine ? 'checkbox' : 'square-outline';
  return mine ? 'checkmark-circle' : 'ellipse-outline';
}

export function PollCard({
  message,
  poll,
  onMenu,
}: {
  message: Message;
  poll: Poll;
  onMenu: () => void;
}): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const tChat = useStrings(chatStrings);
  const dates = useDates();
  const client = useChatClient();
  const { canWrite, showResponders } = use(RoomContext);
  const { choices, multiple, closesAt, voterCount } = poll;
  const isClosed = isPollClosed(poll, useNow());
  const canVote = canWrite && !isClosed;
  const deadline = isClosed ? t('closed') : closesAt && t('closes', { when: dates.moment(closesAt) });

  function toggle(tapped: number): void {
    const staysChosen = (mine: boolean, position: number): boolean => (position === tapped ? !mine : multiple && mine);
    respond(client, message.id, {
      choices: choices.flatMap(({ mine }, position) => (staysChosen(mine, position) ? position : [])),
    });
  }

  return (
    <>
      <CardHeading
        kicker={[tChat('poll'), deadline].filter(Boolean).join(' · ')}
        title={message.text ?? ''}
        onMenu={onMenu}
      />
      {choices.map(({ text, count, mine }, position) => {
        const bar = (
          <View style={styles.bar}>
            <View style={[styles.share, mine && styles.myShare, { width: `${(100 * count) / (voterCount || 1)}%` }]} />
            {(canVote || mine) && <Icon name={markOf(multiple, mine)} size={16} tone={mine ? 'accent' : 'muted'} />}
            <Text fill>{text}</Text>
            <Text as="label">{count}</Text>
          </View>
        );
        return canVote ? (
          <Touchable
            key={position}
            role="checkbox"
            aria-checked={mine}
            onPress={() => toggle(position)}
            style={styles.target}
          >
            {bar}
          </Touchable>
        ) : (
          <View key={position} style={styles.target}>
            {bar}
          </View>
        );
      })}
      <Touchable onPress={() => showResponders(message, 'votes')} style={[styles.target, styles.voters]}>
        <Text as="detail" tone="muted">
          {[t('voters', { count: voterCount }), multiple && t('multiple')].filter(Boolean).join(' · ')}
        </Text>
      </Touchable>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { minHeight: TOUCH_TARGET, paddingVertical: 3, justifyContent: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    overflow: 'hidden',
    borderRadius: spacing.sm,
    borderWidth: 1,
    borderColor: palette.hairline,
  },
  share: { position: 'absolute', top: 0, bottom: 0, left: 0, backgroundColor: palette.warm },
  myShare: { backgroundColor: palette.accent, opacity: 0.2 },
  voters: { marginTop: -3 },
}));
