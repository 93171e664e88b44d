import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Body, Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Loaded } from '@/components/state/Loaded';
import { Conversation } from '@/features/chat/Conversation';
import { Unsent } from '@/features/chat/Unsent';
import { useExitOnBlock } from '@/features/chat/useExitOnBlock';
import { useRoom } from '@/features/chat/useRoom';

export function ChatRoom(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { room, query } = useRoom(id);
  useExitOnBlock(room?.peer?.id);
  if (room) return <Conversation key={id} roomId={id} room={room} peer={room.peer} />;
  // What a removed member had written is still theirs to see and discard.
  return (
    <Screen header={<TopBar />}>
      <Body>
        <Loaded query={query}>{() => null}</Loaded>
        <Unsent roomId={id} />
      </Body>
    </Screen>
  );
}
