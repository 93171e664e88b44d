import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useStrings } from '@/i18n/strings';
import { useChatClient } from './ChatProvider';
import { isFor, type OutboxEntry } from './outbox';
import { roomIn } from './room-list-patches';
import { RoomRow } from './RoomRow';
import { useRooms } from './rooms';
import { chatStrings } from './wording';

/**
 * One unsent message for each room that the list lacks, latest first: a first message has made no room yet,
 * and a group that removed the member is no longer listed.
 */
export function useUnlistedEntries(): OutboxEntry[] {
  const pages = useRooms().data?.pages;
  const entries = useStore(useChatClient().outbox.store);
  const byRoom = new Map(entries.map((entry) => [entry.roomId ?? entry.toUserId, entry]));
  return [...byRoom.values()].filter((entry) => !roomIn(pages, ({ id, peer }) => isFor(id, peer?.id)(entry))).reverse();
}

export function UnlistedRow({ entry: { roomId, toUserId = '', roomTitle } }: { entry: OutboxEntry }): ReactElement {
  const t = useStrings(chatStrings);
  const title = roomTitle ?? t('untitled');
  if (roomId)
    return (
      <RoomRow
        room={{ id: roomId, kind: 'group', title, regionId: null, peer: null }}
        to={['ChatRoom', { id: roomId }]}
      />
    );
  const peer = { id: toUserId, nickname: title, photoUrl: null, standing: 'traveller' } as const;
  return <RoomRow room={{ kind: 'direct', title, regionId: null, peer }} to={['DirectRoom', { userId: toUserId }]} />;
}
