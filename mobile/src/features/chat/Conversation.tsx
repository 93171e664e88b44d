import { chatErrors, type Subject } from '@hanin/contract/chat';
import { commonErrors } from '@hanin/contract/errors';
import type { MemberCard } from '@hanin/contract/members';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as uuid } from 'uuid';
import { useStore } from 'zustand';
import { BottomBar, Screen } from '@/components/layout/Screen';
import { Blank } from '@/components/state/Blank';
import { Text } from '@/components/Text';
import { confirmBlock } from '@/features/blocks/block';
import { SessionBar } from '@/features/meetups/SessionBar';
import { useMe } from '@/features/members/me';
import { useNameOf } from '@/features/members/strings';
import { openReport } from '@/features/safety/report';
import { useLanguage } from '@/i18n/language';
import { defineStrings, useStrings } from '@/i18n/strings';
import { spacing } from '@/theme/metrics';
import { AttachButton } from './AttachButton';
import { BannedPeerBar } from './BannedPeerBar';
import { useChatClient } from './ChatProvider';
import { Composer } from './Composer';
import { readDraftParts, setReplyTo } from './drafts';
import { MessageList } from './MessageList';
import type { Written } from './outbox';
import { PinnedNotice } from './PinnedNotice';
import { Responders, type RespondersOf } from './Responders';
import { RoomContext, type RoomScope } from './room-context';
import { RoomHeader } from './RoomHeader';
import { StrangerCard } from './StrangerCard';
import { UnsentOr } from './Unsent';
import { useReadingPlace } from './useReadingPlace';
import type { ShownRoom } from './useRoom';
import { useRoomTitle } from './wording';

const NONE: never[] = [];

const strings = defineStrings({
  typing: ['{name} 님이 입력 중…', '{name} is typing…'],
  empty: ['먼저 인사를 건네 보세요', 'Say hello'],
  emptyDirect: ['친구 추가 없이 바로 대화할 수 있어요.', 'There is no need to be friends first.'],
  emptyAbout: ['보고 있던 글이 첫 메시지에 함께 표시돼요.', 'Your first message will show what it is about.'],
});

function Typing({ roomId, peer }: { roomId: string; peer: MemberCard }): ReactElement | null {
  const t = useStrings(strings);
  const name = useNameOf()(peer);
  if (!useStore(useChatClient().presence, ({ typing }) => typing[roomId])) return null;
  return (
    <Text as="caption" tone="muted" aria-live="polite" style={styles.typing}>
      {t('typing', { name })}
    </Text>
  );
}

interface Props {
  /** Both are undefined before a direct room's first message, and the id is known a moment before the room. */
  roomId: string | undefined;
  room: ShownRoom | undefined;
  peer: MemberCard | null;
  /** Goes with the next message. */
  about?: Subject;
  /** Why nothing can be sent. */
  obstacle?: string | null;
}

/** The screen of a room of any kind. */
export function Conversation({ roomId, room, peer, about, obstacle }: Props): ReactElement {
  const t = useStrings(strings);
  const language = useLanguage();
  const { suspendedUntil } = useMe();
  const client = useChatClient();
  const place = useReadingPlace(roomId);
  const roomTitle = useRoomTitle(room ?? { kind: 'direct', title: '', regionId: null, peer });
  const subject = useRef(about);
  const [responders, setResponders] = useState<RespondersOf>();
  const draftId = peer?.id ?? roomId ?? '';

  function queue(content: Partial<Written>): string {
    const clientId = uuid();
    const to = roomId ? { roomId, peerId: peer?.id } : { toUserId: peer?.id };
    const { replyToSeq } = readDraftParts(draftId);
    client.outbox.add({ ...content, clientId, ...to, roomTitle, replyToSeq, about: subject.current });
    return clientId;
  }
  function finishSending(): void {
    subject.current = undefined;
    setReplyTo(draftId, undefined);
    place?.jumpToEnd();
  }

  const refusal = suspendedUntil ? commonErrors.suspended : peer?.nickname === null ? chatErrors.recipient_gone : null;
  const closedBecause = refusal?.[language] ?? obstacle;
  const footer = room?.peerBanned ? (
    <BannedPeerBar room={room} />
  ) : closedBecause ? (
    <BottomBar>
      <Text as="detail" tone="muted" center>
        {closedBecause}
      </Text>
    </BottomBar>
  ) : (
    <>
      {peer && roomId && <Typing roomId={roomId} peer={peer} />}
      <Composer
        draftId={draftId}
        roomId={roomId}
        canMention={!peer}
        attachButton={
          <AttachButton
            groupId={room?.kind === 'group' ? room.id : undefined}
            onPicking={() => queue({ isPicking: true })}
            onPicked={finishSending}
          />
        }
        onType={() => peer && roomId && client.noteTyping(roomId)}
        onSend={(content) => {
          queue(content);
          finishSending();
        }}
      />
    </>
  );
  const hint = about ? t('emptyAbout') : peer ? t('emptyDirect') : undefined;
  const isNew = !closedBecause && !room?.lastMessage;
  const empty = isNew ? <Blank icon="chatbubble-ellipses-outline" title={t('empty')} hint={hint} /> : undefined;
  const noticeSeq = room?.noticeSeq;
  const scope: RoomScope = {
    organisers: room?.organisers ?? NONE,
    canWrite: !closedBecause,
    reply: ({ seq }) => setReplyTo(draftId, seq),
    followQuote: (seq) => place?.jumpTo(seq, { canReturn: true }),
    showResponders: (message, kind) => setResponders({ message, kind }),
  };

  return (
    <RoomContext value={scope}>
      <Screen header={<RoomHeader room={room} peer={peer} />} footer={footer}>
        {!!room?.meetupId && <SessionBar meetupId={room.meetupId} />}
        {!!room?.notice && (
          <PinnedNotice text={room.notice} onJump={noticeSeq ? () => scope.followQuote(noticeSeq) : undefined} />
        )}
        {room?.stranger && !room.peerBanned && peer && (
          <View style={styles.stranger}>
            <StrangerCard
              stranger={room.stranger}
              onBlock={() => void confirmBlock(peer)}
              onReport={() => openReport({ targetType: 'user', targetId: peer.id, roomId })}
            />
          </View>
        )}
        {place ? (
          <MessageList
            place={place}
            peerId={peer?.id}
            readers={room?.readers ?? NONE}
            // Until the room says otherwise, the other member counts as a stranger.
            isGuarded={!!peer && (room?.isRequest ?? true)}
            empty={empty}
          />
        ) : (
          <UnsentOr roomId={undefined} peerId={peer?.id}>
            {empty}
          </UnsentOr>
        )}
        {responders && <Responders {...responders} onClose={() => setResponders(undefined)} />}
      </Screen>
    </RoomContext>
  );
}

const styles = StyleSheet.create({
  stranger: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  typing: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
