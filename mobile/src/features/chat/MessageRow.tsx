import type { Message } from '@hanin/contract/chat';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Avatar } from '@/features/members/Avatar';
import { useNameOf } from '@/features/members/strings';
import { ScamWarning } from '@/features/safety/ScamWarning';
import { useDates } from '@/i18n/dates';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { push } from '@/navigation/navigate';
import { spacing } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Bubble } from './Bubble';
import type { MessageRowModel } from './message-rows';
import { SubjectLink } from './SubjectLink';
import { messageText } from './wording';

const AVATAR = 32;

const strings = defineStrings({
  newMessages: ['여기부터 새 메시지', 'New messages'],
  unreadBy: ['{count}명 안 읽음', 'Unread by {count}'],
  profile: ['{name} 님의 프로필', "{name}'s profile"],
});

interface Props extends MessageRowModel {
  isOwn: boolean;
  showsName: boolean;
  isGuarded: boolean;
  onMenu: (message: Message) => void;
}

function Sent({
  message,
  local,
  startsRun,
  showsTime,
  unreadBy,
  scam,
  isOwn,
  showsName,
  isGuarded,
  onMenu,
}: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings(strings);
  const dates = useDates();
  const language = useLanguage();
  const name = useNameOf()(message.sender);
  const { roomId, replyToSeq, sender } = message;
  const isGone = message.state !== 'shown';
  const aside = (
    <>
      {unreadBy > 0 && !isGone && (
        <Text as="kicker" tone="amber" role="img" aria-label={t('unreadBy', { count: unreadBy })}>
          {unreadBy}
        </Text>
      )}
      {showsTime && (
        <Text as="caption" tone="muted">
          {dates.time(local)}
        </Text>
      )}
    </>
  );
  return (
    <View style={[styles.row, startsRun && styles.runStart]}>
      {!isOwn && (
        <View style={styles.gutter}>
          {startsRun && (
            <Touchable
              role="link"
              aria-label={t('profile', { name })}
              hitSlop={6}
              disabled={!sender?.nickname}
              onPress={() => sender && push('MemberProfile', { id: sender.id })}
            >
              <Avatar member={sender} size={AVATAR} />
            </Touchable>
          )}
        </View>
      )}
      <Column fill gap="xs">
        {!isOwn && startsRun && showsName && (
          <Text as="caption" tone="muted" numberOfLines={1}>
            {name}
          </Text>
        )}
        {message.about && <SubjectLink card={message.about} isOwn={isOwn} />}
        <Bubble
          text={isGone ? messageText(message, language) : message.text}
          photoUrl={message.photoUrl}
          replyTo={replyToSeq === null ? undefined : { roomId, seq: replyToSeq }}
          isOwn={isOwn}
          isGuarded={isGuarded && !isOwn}
          isGone={isGone}
          aside={aside}
          onMenu={isGone ? undefined : () => onMenu(message)}
        />
        {scam && <ScamWarning scam={scam} />}
      </Column>
    </View>
  );
}

/** One message, with the dividers above it. */
export const MessageRow = memo(function MessageRow(props: Props): ReactElement {
  const { message, local, startsDay, isFirstUnread } = props;
  const styles = useStyles();
  const t = useStrings(strings);
  const dates = useDates();
  const language = useLanguage();
  return (
    <View>
      {startsDay && (
        <Text as="detail" tone="muted" center style={styles.divider}>
          {dates.longDay(local)}
        </Text>
      )}
      {isFirstUnread && message.seq > 1 && (
        <Row style={styles.divider}>
          <View style={styles.rule} />
          <Text as="kicker" tone="accent">
            {t('newMessages')}
          </Text>
          <View style={styles.rule} />
        </Row>
      )}
      {message.system ? (
        <Text as="caption" tone="muted" center style={styles.divider}>
          {messageText(message, language)}
        </Text>
      ) : (
        <Sent {...props} />
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', gap: spacing.sm, paddingTop: 6 },
  runStart: { paddingTop: spacing.md },
  gutter: { width: AVATAR },
  divider: { paddingTop: spacing.md },
  rule: { flex: 1, height: 1, backgroundColor: palette.accent },
}));
