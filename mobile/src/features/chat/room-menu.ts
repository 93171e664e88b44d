import { chatRoutes, type Room } from '@hanin/contract/chat';
import { openMenu, toast } from '@/components/overlays/store';
import { openReport, safetyItems } from '@/features/safety/report';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { backTo, push } from '@/navigation/navigate';
import { api } from '@/services/api';
import { attempt } from './attempt';
import { leaveRoom } from './leave-room';
import { chatStrings } from './wording';

const strings = defineStrings({
  mute: ['알림 끄기', 'Mute'],
  unmute: ['알림 켜기', 'Unmute'],
  hide: ['채팅방 숨기기', 'Hide this chat'],
  hidden: ['채팅방을 숨겼어요. 새 메시지가 오면 다시 보여요.', 'Chat hidden. It comes back with the next message.'],
  leave: ['나가기', 'Leave'],
  reportMeetup: ['모임 신고', 'Report the meetup'],
  reportMember: ['회원 신고·차단', 'Report or block a member'],
});

const toChats = (): void => backTo('Chats');

export function openRoomMenu(room: Room): void {
  const t = stringsNow(strings);
  const { id, muted, peer, meetupId } = room;
  const params = { id };
  const showMembers = (): void => push('RoomMembers', { id });
  openMenu([
    !peer && { label: stringsNow(chatStrings)('members'), icon: 'people-outline', onPress: showMembers },
    {
      label: t(muted ? 'unmute' : 'mute'),
      icon: muted ? 'notifications-outline' : 'notifications-off-outline',
      onPress: attempt(() => api(chatRoutes.mute, { params, body: { muted: !muted } })),
    },
    {
      label: t('hide'),
      icon: 'eye-off-outline',
      onPress: attempt(async () => {
        await api(chatRoutes.hide, { params });
        toChats();
        toast(t('hidden'));
      }),
    },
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
      onPress: attempt(async () => (await leaveRoom(room)) && toChats()),
    },
  ]);
}
