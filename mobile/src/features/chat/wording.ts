import type { Message, Room } from '@hanin/contract/chat';
import { say, type Language } from '@hanin/contract/language';
import { useNameOf } from '@/features/members/strings';
import { useRegion } from '@/features/regions/regions';
import { safetyStrings } from '@/features/safety/strings';
import { commonStrings } from '@/i18n/common';
import { defineStrings, useStrings } from '@/i18n/strings';

export const chatStrings = defineStrings({
  deleted: ['삭제된 메시지예요', 'This message was deleted'],
  hidden: ['신고되어 가려진 메시지예요', 'This message was hidden after reports'],
  photo: ['사진', 'Photo'],
  lounge: ['{city} 여행자 라운지', "{city} travellers' lounge"],
  muted: ['알림 꺼짐', 'Muted'],
  members: ['대화 상대', 'Members'],
});

/** What a message says, for its bubble, a preview or a quote. */
export function messageText({ system, sender, state, text }: Message, language: Language): string {
  const t = chatStrings[language];
  if (system) return say(system, language, { name: sender?.nickname ?? commonStrings[language]('deletedUser') });
  return state === 'shown' ? (text ?? t('photo')) : t(state);
}

export function useRoomTitle(
  room: Pick<Room, 'kind' | 'title' | 'regionId' | 'peer'> & { peerBanned?: boolean },
): string {
  const t = useStrings(chatStrings);
  const tSafety = useStrings(safetyStrings);
  const nameOf = useNameOf();
  const region = useRegion(room.regionId ?? undefined);
  if (room.kind === 'direct') return room.peerBanned ? tSafety('bannedMember') : nameOf(room.peer);
  return room.kind === 'lounge' && region ? t('lounge', { city: region.name }) : room.title;
}
