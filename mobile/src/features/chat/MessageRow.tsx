import type { Message, SubjectCard } from '@hanin/contract/chat';
import { router, type Href } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/layout/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Avatar } from '@/features/members/Avatar';
import { useNameOf } from '@/features/members/strings';
import { useDates } from '@/i18n/dates';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { radius, space } from '@/theme/metrics';
import { themedStyles } from '@/theme/styles';
import { Bubble } from './Bubble';
import type { MessageRowModel } from './message-rows';
import { wordsOf } from './wording';

const AVATAR = 32;

const strings = defineStrings({
  newMessages: ['여기부터 새 메시지', 'New messages'],
  unreadBy: ['{count}명 안 읽음', 'Unread by {count}'],
  profile: ['{name} 님의 프로필', "{name}'s profile"],
  meetup: ['이 모임에 대해', 'About this meetup'],
  listing: ['이 글에 대해', 'About this listing'],
  answer: ['이 답변에 대해', 'About this answer'],
  exchange: [
    '개인 간 환전은 사기가 잦아요. 먼저 송금하지 마세요.',
    'Private currency exchange is often a scam. Never send money first.',
  ],
  deposit: [
    '직접 보기 전에는 돈이나 신분증을 보내지 마세요.',
    'Do not send money or ID before you have seen it in person.',
  ],
  job: ['고수익이나 비자를 약속하는 제안은 사기일 수 있어요.', 'Promises of high pay or a visa can be a scam.'],
  parcel: ['남의 짐을 대신 옮기면 범죄에 휘말릴 수 있어요.', "Carrying someone's parcel can make you part of a crime."],
  checkout: [
    '다른 앱이나 결제 링크로 이끌면 조심하세요. 인증번호는 알려 주지 마세요.',
    'Be wary of other apps and payment links. Never share a verification code.',
  ],
  officials: [
    '공관이나 수사기관은 채팅으로 돈이나 개인정보를 요구하지 않아요.',
    'Officials never ask for money or personal details by chat.',
  ],
});

function About({ card, isOwn }: { card: SubjectCard; isOwn: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="link"
      onPress={() => router.push(card.link as Href)}
      style={[styles.about, isOwn && styles.ownAbout]}
    >
      <Text as="kicker" tone="accent">
        {useStrings(strings)(card.type)}
      </Text>
      <Text as="label" numberOfLines={2}>
        {card.title}
      </Text>
    </Touchable>
  );
}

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
      {unreadBy > 0 && (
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
              onPress={() => router.push(`/users/${sender?.id}`)}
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
        {message.about && <About card={message.about} isOwn={isOwn} />}
        <Bubble
          text={isGone ? wordsOf(message, language) : message.text}
          photoUrl={message.photoUrl}
          replyTo={replyToSeq === null ? undefined : { roomId, seq: replyToSeq }}
          isOwn={isOwn}
          isGuarded={isGuarded && !isOwn}
          isGone={isGone}
          aside={aside}
          onMenu={isGone ? undefined : () => onMenu(message)}
        />
        {scam && (
          <Row style={styles.warning}>
            <Icon name="shield-outline" size={15} tone="amber" />
            <Text as="caption" tone="amber" fill>
              {t(scam)}
            </Text>
          </Row>
        )}
      </Column>
    </View>
  );
}

/** One message, with the dividers above it. */
export const MessageRow = memo(function MessageRow(props: Props): ReactElement {
  const { message, local, startsDay, startsUnread } = props;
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
      {startsUnread && (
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
          {wordsOf(message, language)}
        </Text>
      ) : (
        <Sent {...props} />
      )}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', gap: space.sm, paddingTop: 6 },
  runStart: { paddingTop: space.md },
  gutter: { width: AVATAR },
  divider: { paddingTop: space.md },
  rule: { flex: 1, height: 1, backgroundColor: palette.accent },
  warning: {
    padding: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: palette.amberSoft,
  },
  about: {
    alignSelf: 'flex-start',
    maxWidth: '78%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.card,
  },
  ownAbout: { alignSelf: 'flex-end' },
}));
