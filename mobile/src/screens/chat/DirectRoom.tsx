import { chatRoutes, Subject } from '@hanin/contract/chat';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useChatClient } from '@/features/chat/ChatProvider';
import { ClosedRoom } from '@/features/chat/ClosedRoom';
import { Conversation } from '@/features/chat/Conversation';
import { roomIn } from '@/features/chat/room-list-patches';
import { useRooms } from '@/features/chat/rooms';
import { savedCardOf } from '@/features/chat/saved-cards';
import { useExitOnBlock } from '@/features/chat/useExitOnBlock';
import { useRoom } from '@/features/chat/useRoom';
import { useApi } from '@/lib/queries';
import { useParams } from '@/navigation/params';
import { isWithheld } from '@/services/query-client';

/** The room with a member. It becomes the real room in place, so that the first message keeps the keyboard up. */
export function DirectRoom(): ReactElement {
  const { userId, ...subject } = useParams<'DirectRoom'>();
  const lookup = useApi(chatRoutes.roomWith, { params: { userId } });
  const listed = roomIn(useRooms().data?.pages, ({ peer }) => peer?.id === userId);
  const made = useStore(useChatClient().presence, ({ directRooms }) => directRooms[userId]);
  const roomId = lookup.data?.roomId ?? listed?.id ?? made;
  const { room } = useRoom(roomId);
  const peer = isWithheld(lookup.error) ? undefined : (room?.peer ?? lookup.data?.peer ?? savedCardOf(userId));
  useExitOnBlock(userId);
  if (!peer) return <ClosedRoom query={lookup} roomId={roomId} peerId={userId} />;
  return (
    <Conversation
      key={userId}
      roomId={roomId}
      room={room}
      peer={peer}
      about={Subject.safeParse(subject).data}
      obstacle={roomId ? null : lookup.data?.obstacle}
    />
  );
}
