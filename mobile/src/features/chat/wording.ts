import type { Message, Room } from '@hanin/contract/chat';
import { say, type Language } from '@hanin/contract/language';
import type { Bill } from '@hanin/contract/messages';
import { localDay, wallClock } from '@hanin/contract/time';
import { useNameOf } from '@/features/members/strings';
import { useRegion } from '@/features/regions/regions';
import { safetyStrings } from '@/features/safety/strings';
import { commonStrings } from '@/i18n/common';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { defineStrings, useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';

export const chatStrings = defineStrings({
  deleted: ['삭제된 메시지예요', 'This message was deleted'],
  hidden: ['신고되어 가려진 메시지예요', 'This message was hidden after reports'],
  takenDown: ['운영진이 가린 메시지예요', 'A host took this message down'],
  unseen: ['볼 수 없는 메시지예요', 'This message is not available'],
  photo: ['사진', 'Photo'],
  album: ['사진 {count}장', '{count} photos'],
  notice: ['공지', 'Notice'],
  poll: ['투표', 'Poll'],
  billOpen: ['정산 · {total}명 중 {settled}명 완료', 'Bill · {settled} of {total} settled'],
  billSettled: ['정산 · 모두 완료', 'Bill · all settled'],
  joined: ['{name} 님 외 {count}명이 들어왔어요', '{name} and {count} others joined', '{name} and one other joined'],
  left: ['{name} 님 외 {count}명이 나갔어요', '{name} and {count} others left', '{name} and one other left'],
  host: ['호스트', 'Host'],
  cohost: ['운영진', 'Co-host'],
  unnamed: ['알 수 없는 회원', 'Unknown member'],
  untitled: ['보내지 못한 대화', 'Unsent messages'],
  reactions: ['반응한 사람', 'Who reacted'],
  votes: ['투표한 사람', 'Who voted'],
  createPoll: ['투표 만들기', 'Create a poll'],
  splitBill: ['정산하기', 'Split a bill'],
  search: ['대화에서 찾기', 'Search this chat'],
  showInChat: ['대화에서 보기', 'Show in the chat'],
  lounge: ['{city} 여행자 라운지', "{city} travellers' lounge"],
  muted: ['알림 꺼짐', 'Muted'],
  members: ['대화 상대', 'Members'],
});

export function billProgress({ shares }: Bill, language: Language): string {
  const settled = shares.filter(({ state }) => state === 'confirmed').length;
  return chatStrings[language](settled === shares.length ? 'billSettled' : 'billOpen', {
    settled,
    total: shares.length,
  });
}

/** What a message says, for its bubble, a preview or a quote. */
export function messageText(message: Message, language: Language): string {
  const { system, sender, state, takenDown, text, photoUrls, kind, bill } = message;
  const t = chatStrings[language];
  if (system) return say(system, language, { name: sender?.nickname ?? commonStrings[language]('deletedUser') });
  if (state !== 'shown') return t(state === 'hidden' && takenDown ? 'takenDown' : state);
  if (bill) return billProgress(bill, language);
  if (kind === 'poll' || kind === 'notice') return `${t(kind)} · ${text}`;
  return text ?? (photoUrls.length > 1 ? t('album', { count: photoUrls.length }) : t('photo'));
}

/** One line for a run of joins and leaves. */
export function foldedText(run: Message[], language: Language): string {
  const parts = (['joined', 'left'] as const).flatMap((kind) => {
    const lines = run.filter((message) => message.kind === kind);
    const count = new Set(lines.map(({ senderId }) => senderId)).size - 1;
    if (!lines[0]) return [];
    const name = lines[0].sender?.nickname ?? commonStrings[language]('deletedUser');
    return count === 0 ? messageText(lines[0], language) : chatStrings[language](kind, { name, count });
  });
  return parts.join(' · ');
}

/** Gives the time for a message from today, and otherwise its day. */
export function useSentWhen(): (instant: string) => string {
  const dates = useDates();
  const now = useNow();
  return (instant) => {
    const local = wallClock(instant, DEVICE_ZONE);
    if (local.startsWith(localDay(now, DEVICE_ZONE))) return dates.time(local);
    return dates.nearDay(local, DEVICE_ZONE, now) ?? dates.day(local);
  };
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
