import { chatEvents, chatRoutes } from '@hanin/contract/chat';
import { useIsFocused } from '@react-navigation/native';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Loaded, shownData } from '@/components/state/Loaded';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useChatClient, useChatState } from '@/features/chat/ChatProvider';
import { Composer } from '@/features/chat/Composer';
import { MessageList } from '@/features/chat/MessageList';
import { useApi } from '@/lib/queries';
import { emit } from '@/services/socket';

export function ChatRoom(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const client = useChatClient();
  const query = useApi(chatRoutes.room, { params: { id } });
  const room = shownData(query);
  const seq = useChatState((state) => state.timelines[id]?.throughSeq);
  const isFocused = useIsFocused();

  useEffect(() => void client.sync(id), [client, id]);
  useEffect(() => {
    if (isFocused && seq) emit(chatEvents.markRead, { roomId: id, seq }).catch(() => undefined);
  }, [id, isFocused, seq]);

  const title = room && (
    <Touchable role="link" onPress={() => router.navigate(`/meetups/${room.meetupId}`)}>
      <Text as="heading" numberOfLines={1}>
        {room.title}
      </Text>
    </Touchable>
  );
  return (
    <Screen header={<TopBar title={title} />} footer={room && <Composer roomId={id} />}>
      <Loaded query={query}>{() => <MessageList roomId={id} />}</Loaded>
    </Screen>
  );
}
