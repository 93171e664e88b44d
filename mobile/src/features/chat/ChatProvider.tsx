import { chatEvents } from '@hanin/contract/chat';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { memberStorage } from '@/services/member-storage';
import { refreshTopics } from '@/services/query-client';
import { onServerEvent } from '@/services/socket';
import { ChatClient, type ChatState } from './chat-client';
import { socketTransport } from './socket-transport';

const ChatContext = createContext<ChatClient | null>(null);
const refreshRooms = (): void => void refreshTopics(['rooms']);

export function ChatProvider({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(() => new ChatClient(socketTransport, memberStorage));
  useEffect(() => client.start(), [client]);
  useEffect(() => onServerEvent(chatEvents.arrived, refreshRooms), []);
  useEffect(() => onServerEvent(chatEvents.wasRead, refreshRooms), []);
  return <ChatContext value={client}>{children}</ChatContext>;
}

export function useChatClient(): ChatClient {
  const client = use(ChatContext);
  if (!client) throw new Error('useChatClient is for screens under the member layout');
  return client;
}

export function useChatState<Slice>(select: (state: ChatState) => Slice): Slice {
  return useStore(useChatClient().store, select);
}
