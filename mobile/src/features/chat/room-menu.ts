import { chatRoutes, type Room } from '@hanin/contract/chat';
import { openMenu, toast, type MenuItem } from '@/components/overlays/store';
import { openReport, safetyItems } from '@/features/safety/report';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { backTo, push } from '@/navigation/navigate';
import { api } from '@/services/api';
import type { ChatClient } from './chat-client';
import { menuAction } from './menu-action';
import { leaveRoom } from './leave-room';
import { roomRead } from './room-list-patches';
import { listedRoom, patchRooms } from './rooms';
import { chatStrings } from './wording';

const strings = defineStrings({
  shared: ['사진·링크 모아 보기', 'Photos and links'],
  sharedInGroup: ['사진·링크·공지 모아 보기', 'Photos, links and notices'],
  markRead: ['모두 읽음으로 표시', 'Mark all read'],
  pin: ['맨 위에 고정', 'Pin to the top'],
  unpin: ['고정 풀기', 'Unpin'],
  mute: ['알림 끄기', 'Mute'],
  unmute: ['알림 켜기', 'Unmute'],
  hide: ['채팅방 숨기기', 'Hide this chat'],
  hidden: ['채팅방을 숨겼어요. 새 메시지가 오면 다시 보여요.', 'Chat hidden. It comes back with the next message.'],
  leave: ['나가기', 'Leave'],
  reportMeetup: ['모임 신고', 'Report the meetup'],
  reportMember: ['회원 신고·차단', 'Report or block a member'],
});

const toChats = (): void => backTo('Chats');

/** What can be done to a room without opening it. */
function listItems(client: ChatClient, room: Room): (MenuItem | false)[] {
  const t = stringsNow(strings);
  // Live events keep the list's copy of the room up to date.
  const { id, muted, pinned, unread, lastSeq } = listedRoom((each) => each.id === room.id) ?? room;
  const params = { id };
  return [
    unread > 0 && {
      label: t('markRead'),
      icon: 'checkmark-done-outline',
      onPress() {
        client.markRead(id, lastSeq);
        patchRooms(roomRead({ roomId: id, seq: lastSeq }));
      },
    },
    {
      label: t(pinned ? 'unpin' : 'pin'),
      icon: 'pin-outline',
      onPress: menuAction(() => api(chatRoutes.pin, { params, body: { pinned: !pinned } })),
    },
    {
      label: t(muted ? 'unmute' : 'mute'),
      icon: muted ? 'notifications-outline' : 'notifications-off-outline',
      onPress: menuAction(() => api(chatRoutes.mute, { params, body: { muted: !muted } })),
    },
    {
      label: t('hide'),
      icon: 'eye-off-outline',
      onPress: menuAction(async () => {
        await api(chatRoutes.hide, { params });
        toChats();
        toast(t('hidden'));
      }),
    },
  ];
}

export function openRowMenu(client: ChatClient, room: Room): void {
  openMenu(listItems(client, room));
}

export function openRoomMenu(client: ChatClient, room: Room): void {
  const t = stringsNow(strings);
  const { id, peer, meetupId } = room;
  const showMembers = (): void => push('RoomMembers', { id });
  openMenu([
    !peer && { label: stringsNow(chatStrings)('members'), icon: 'people-outline', onPress: showMembers },
    {
      label: t(meetupId ? 'sharedInGroup' : 'shared'),
      icon: 'images-outline',
      onPress: () => push('RoomShared', { id }),
    },
    ...listItems(client, room),
    ...(peer ? safetyItems({ targetType: 'user', targetId: peer.id, roomId: id, author: peer }) : []),
    !peer && { label: t('reportMember'), icon: 'ban-outline', onPress: showMembers },
    !!meetupId && {
      label: t('reportMeetup'),
      icon: 'flag-outline',
      onPress: () => openReport({ targetType: 'meetup', targetId: meetupId, roomId: id }),
    },
    !peer && {
      label: t('leave'),
      icon: 'exit-outline',
      danger: true,
      onPress: menuAction(async () => (await leaveRoom(room)) && toChats()),
    },
  ]);
}
