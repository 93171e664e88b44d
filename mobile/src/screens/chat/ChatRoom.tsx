import type { ReactElement } from 'react';
import { ClosedRoom } from '@/features/chat/ClosedRoom';
import { Conversation } from '@/features/chat/Conversation';
import { useExitOnBlock } from '@/features/chat/useExitOnBlock';
import { useRoom } from '@/features/chat/useRoom';
import { useParams } from '@/navigation/params';

export function ChatRoom(): ReactElement {
  const { id } = useParams<'ChatRoom'>();
  const { room, query } = useRoom(id);
  useExitOnBlock(room?.peer?.id);
  if (!room) return <ClosedRoom query={query} roomId={id} />;
  return <Conversation key={id} roomId={id} room={room} peer={room.peer} />;
}
