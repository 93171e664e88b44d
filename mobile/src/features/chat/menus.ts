import { attendanceRoutes } from '@hanin/contract/attendances';
import { chatRoutes, DELETE_WITHIN_MS, type Message, type Room } from '@hanin/contract/chat';
import { meetupRoutes } from '@hanin/contract/meetups';
import type { MemberCard } from '@hanin/contract/members';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';
import { confirm, openMenu, toast } from '@/components/overlays/store';
import { blockStrings, confirmBlock } from '@/features/blocks/block';
import { openReport, safetyItems } from '@/features/safety/report';
import { commonStrings } from '@/i18n/common';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { api, messageOf } from '@/services/api';
import { refreshTopics } from '@/services/query-client';
import { chatStrings } from './wording';

const strings = defineStrings({
  mute: ['알림 끄기', 'Mute'],
  unmute: ['알림 켜기', 'Unmute'],
  hide: ['채팅방 숨기기', 'Hide this chat'],
  hidden: ['새 메시지가 오면 다시 보여요.', 'It comes back with the next message.'],
  leave: ['나가기', 'Leave'],
  leaveLounge: ['라운지에서 나갈까요?', 'Leave the lounge?'],
  leaveLoungeEffect: [
    '지난 대화는 다시 들어와도 볼 수 없어요.',
    'You will not see its history again, even if you return.',
  ],
  leaveMeetup: ['모임에서 나갈까요?', 'Leave this meetup?'],
  leaveMeetupEffect: [
    '채팅방을 나가면 모임 참가도 취소돼요.',
    'Leaving the chat also gives up your place in the meetup.',
  ],
  hostStays: [
    '호스트는 나갈 수 없어요. 모임 관리에서 모임을 취소할 수 있어요.',
    'The host cannot leave, but can cancel the meetup.',
  ],
  message: ['메시지', 'Message'],
  reply: ['답장', 'Reply'],
  copy: ['복사', 'Copy'],
  copied: ['복사했어요.', 'Copied.'],
  delete: ['모두에게서 삭제', 'Delete for everyone'],
  askDelete: ['모두에게서 삭제할까요?', 'Delete for everyone?'],
});

/** Runs a change behind a menu item: a failure shows as a toast, and the rooms are brought up to date. */
function attempt(change: () => Promise<unknown>): () => void {
  return () =>
    void change().then(
      () => refreshTopics(['rooms']),
      (error: unknown) => toast(messageOf(error)),
    );
}

const toChats = (): void => router.dismissTo('/chats');

export async function blockFromRoom(peer: MemberCard): Promise<void> {
  if (await confirmBlock(peer)) toChats();
}

export function reportFromRoom(peer: MemberCard, roomId: string): void {
  openReport({ targetType: 'user', targetId: peer.id, roomId });
}

async function leave({ id, meetupId }: Room): Promise<void> {
  const t = stringsNow(strings);
  const viewer = meetupId ? (await api(meetupRoutes.detail, { params: { id: meetupId } })).viewer : null;
  if (viewer?.isHost) return toast(t('hostStays'));
  const what = viewer ? 'leaveMeetup' : 'leaveLounge';
  if (!(await confirm({ title: t(what), message: t(`${what}Effect`), confirmLabel: t('leave'), danger: true }))) return;
  await api(viewer ? attendanceRoutes.leave : chatRoutes.leave, { params: { id: viewer?.attendanceId ?? id } });
  toChats();
}

export function openRoomMenu(room: Room): void {
  const t = stringsNow(strings);
  const { id, muted, peer, meetupId } = room;
  const params = { id };
  const report = { label: stringsNow(commonStrings)('report'), icon: 'flag-outline' } as const;
  openMenu([
    !peer && {
      label: stringsNow(chatStrings)('members'),
      icon: 'people-outline',
      onPress: () => router.push(`/rooms/${id}/members`),
    },
    {
      label: t(muted ? 'unmute' : 'mute'),
      icon: muted ? 'notifications-outline' : 'notifications-off-outline',
      onPress: attempt(() => api(chatRoutes.mute, { params, body: { muted: !muted } })),
    },
    peer && {
      label: t('hide'),
      icon: 'eye-off-outline',
      onPress: attempt(async () => {
        await api(chatRoutes.hide, { params });
        toChats();
        toast(t('hidden'));
      }),
    },
    peer && { ...report, onPress: () => reportFromRoom(peer, id) },
    !!meetupId && { ...report, onPress: () => openReport({ targetType: 'meetup', targetId: meetupId }) },
    !!peer?.nickname && {
      label: stringsNow(blockStrings)('block'),
      icon: 'ban-outline',
      danger: true,
      onPress: () => void blockFromRoom(peer),
    },
    !peer && { label: t('leave'), icon: 'exit-outline', danger: true, onPress: attempt(() => leave(room)) },
  ]);
}

export function openMessageMenu(message: Message, readerId: string, onReply: () => void): void {
  const t = stringsNow(strings);
  const { id, text, sender, createdAt } = message;
  const isOwn = sender?.id === readerId;
  openMenu(
    [
      { label: t('reply'), icon: 'arrow-undo-outline', onPress: onReply },
      !!text && {
        label: t('copy'),
        icon: 'copy-outline',
        onPress: () =>
          void setStringAsync(text).then((isCopied) =>
            toast(isCopied ? t('copied') : stringsNow(commonStrings)('failed')),
          ),
      },
      isOwn &&
        Date.now() - Date.parse(createdAt) < DELETE_WITHIN_MS && {
          label: t('delete'),
          icon: 'trash-outline',
          danger: true,
          onPress: attempt(async () => {
            if (
              await confirm({ title: t('askDelete'), confirmLabel: stringsNow(commonStrings)('delete'), danger: true })
            )
              await api(chatRoutes.deleteMessage, { params: { id } });
          }),
        },
      ...(sender ? safetyItems({ targetType: 'message', targetId: id, author: sender }) : []),
    ],
    t('message'),
  );
}
