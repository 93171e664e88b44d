import { chatRoutes } from '@hanin/contract/chat';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { useApi } from '@/lib/queries';
import { useChatClient } from './ChatProvider';
import { roomIn } from './room-list-patches';
import { RoomRow } from './RoomRow';
import { useRooms } from './rooms';

/** The members whose first message is still in the outbox, latest first. The server lists no room for them yet. */
export function usePeersWithoutRoom(): string[] {
  const pages = useRooms().data?.pages;
  const recipients = useStore(
    useChatClient().outbox.store,
    useShallow((entries) => entries.flatMap(({ toUserId }) => toUserId ?? [])),
  );
  return [...new Set(recipients)].filter((id) => !roomIn(pages, ({ peer }) => peer?.id === id)).reverse();
}

export function FirstMessageRow({ userId }: { userId: string }): ReactElement | null {
  const { data, isPending } = useApi(chatRoutes.roomWith, { params: { userId } });
  if (isPending) return null;
  const peer = data?.peer ?? { id: userId, nickname: null, photoUrl: null, standing: 'traveller' };
  return <RoomRow room={{ kind: 'direct', title: '', regionId: null, peer }} to={['DirectRoom', { userId }]} />;
}
