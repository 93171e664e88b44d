import { chatRoutes, type Message, type Room } from '@hanin/contract/chat';
import { mentionsMember } from '@hanin/contract/messages';
import { excerpt } from '@hanin/contract/text';
import { announce, type Announcement } from '@/features/notifications/announce';
import { currentLanguage } from '@/i18n/language';
import { api } from '@/services/api';
import { listedRoom } from './rooms';
import { messageText } from './wording';

const PREVIEW_LENGTH = 100;

export function messageAnnouncement(message: Message, room: Pick<Room, 'kind' | 'title'>): Announcement {
  return {
    id: message.id,
    title: [message.sender?.nickname, room.kind === 'group' && room.title].filter(Boolean).join(' · '),
    body: excerpt(messageText(message, currentLanguage()), PREVIEW_LENGTH),
    link: `/rooms/${message.roomId}`,
  };
}

/** Raises a local notification for someone else's message, unless its room is muted and it does not mention the member. */
export async function alertAbout(message: Message, userId: string): Promise<void> {
  const { roomId, kind } = message;
  // A notice has a notification of its own.
  if (kind === 'notice') return;
  const room =
    listedRoom(({ id }) => id === roomId) ?? (await api(chatRoutes.room, { params: { id: roomId } }).catch(() => null));
  if (!room || (room.muted && !mentionsMember(message, userId))) return;
  await announce('message', messageAnnouncement(message, room));
}
