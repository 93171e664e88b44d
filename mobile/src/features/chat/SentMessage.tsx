import { use, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/layout/Stack';
import { Tag } from '@/components/Tag';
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
import { BillCard } from './BillCard';
import { Bubble } from './Bubble';
import { useChatClient } from './ChatProvider';
import { openMessageMenu } from './message-menu';
import type { MessageRowModel } from './message-rows';
import { PollCard } from './PollCard';
import { Reactions } from './Reactions';
import { roleOf, RoomContext } from './room-context';
import { withPending } from './responses';
import { SubjectLink } from './SubjectLink';
import { chatStrings, messageText } from './wording';

const AVATAR = 32;

const strings = defineStrings({
  unreadBy: ['{count}명 안 읽음', 'Unread by {count}'],
  profile: ['{name} 님의 프로필', "{name}'s profile"],
  photoMenu: ['사진 메뉴', 'Photo menu'],
});

export interface SentProps extends MessageRowModel {
  showsName: boolean;
  isGuarded: boolean;
}

/** A member's message, with its sender, time and reactions. */
export function SentMessage({
  message: stored,
  local,
  startsRun,
  showsTime,
  unreadBy,
  scam,
  showsName,
  isGuarded,
}: SentProps): ReactElement {
  const t = useStrings(strings);
  const tChat = useStrings(chatStrings);
  const dates = useDates();
  const language = useLanguage();
  const client = useChatClient();
  const scope = use(RoomContext);
  const pending = useStore(
    client.responses.store,
    useShallow((all) => all.filter(({ messageId }) => messageId === stored.id)),
  );
  const message = withPending(stored, pending);
  const { roomId, replyToSeq, sender, poll, bill } = message;
  const name = useNameOf()(sender);
  const role = roleOf(scope.organisers, message.senderId);
  const isOwn = message.senderId === client.userId;
  const isGone = message.state !== 'shown';
  // What a host took down can still be reported.
  const hasMenu = !isGone || (message.state === 'hidden' && !!message.takenDown && !isOwn);
  const onMenu = (): void => openMessageMenu(client, message, scope);

  const card = poll ? (
    <PollCard message={message} poll={poll} onMenu={onMenu} />
  ) : (
    bill && <BillCard message={message} bill={bill} onMenu={onMenu} />
  );
  const aside = (
    <>
      {message.photoUrls.length > 0 && !message.text && (
        <IconButton icon="ellipsis-horizontal" size={16} tone="muted" label={t('photoMenu')} onPress={onMenu} />
      )}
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
          <Row gap="xs">
            <Text as="caption" tone="muted" numberOfLines={1} style={styles.name}>
              {name}
            </Text>
            {role && <Tag tint="green" label={tChat(role)} />}
          </Row>
        )}
        {message.about && <SubjectLink card={message.about} isOwn={isOwn} />}
        <Bubble
          text={isGone ? messageText(message, language) : message.text}
          kicker={message.kind === 'notice' && !isGone ? tChat('notice') : undefined}
          hasMentions={message.mentions.length > 0 || message.mentionsEveryone}
          photoUrls={message.photoUrls}
          replyTo={
            replyToSeq === null ? undefined : { roomId, seq: replyToSeq, onPress: () => scope.followQuote(replyToSeq) }
          }
          card={card}
          isOwn={isOwn}
          startsRun={startsRun}
          isGuarded={isGuarded && !isOwn}
          isGone={isGone}
          aside={aside}
          onMenu={hasMenu ? onMenu : undefined}
        />
        {message.reactions.length > 0 && <Reactions message={message} isOwn={isOwn} />}
        {scam && <ScamWarning scam={scam} />}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  runStart: { paddingTop: spacing.xs },
  gutter: { width: AVATAR },
  name: { flexShrink: 1 },
});
