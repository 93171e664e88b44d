import { blockEvents } from '@hanin/contract/blocks';
import { chatEvents } from '@hanin/contract/chat';
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { toast } from '@/components/overlays/store';
import { applyBlockChange, onBlockChange } from '@/features/blocks/block-changes';
import { useMe } from '@/features/members/me';
import { keepBannedContentOff } from '@/features/safety/banned-members';
import { defineStrings, stringsNow } from '@/i18n/strings';
import { storageOf } from '@/services/member-storage';
import { onServerEvent } from '@/services/socket';
import { alertAbout } from './alerts';
import { ChatClient } from './chat-client';
import { forgetMessagesOf } from './forget-banned';
import type { OutboxEntry } from './outbox';
import { messageArrived, messageChanged, roomRead } from './room-list-patches';
import { keepRoomsPatched, patchRooms } from './rooms';
import { socketTransport } from './socket-transport';

const RETRY_MS = 3000;

const strings = defineStrings({ refused: ['보내지 못한 메시지가 있어요', 'A message could not be sent'] });

const ChatContext = createContext<ChatClient | null>(null);

const countRefused = (entries: OutboxEntry[]): number => entries.filter(({ state }) => state === 'refused').length;

/** Runs the client, and ties it to the Chats list, notifications and blocks. */
function run(client: ChatClient, userId: string): () => void {
  const stops = [
    client.start(),
    keepRoomsPatched(),
    onServerEvent(chatEvents.arrived, (message) => {
      patchRooms(messageArrived(message, userId));
      if (!message.system && message.senderId !== userId && !client.isWatching(message.roomId))
        void alertAbout(message, userId);
    }),
    onServerEvent(chatEvents.changed, (message) => patchRooms(messageChanged(message))),
    onServerEvent(chatEvents.wasRead, (mark) => mark.userId === userId && patchRooms(roomRead(mark))),
    onServerEvent(blockEvents.changed, applyBlockChange),
    onBlockChange((change) => client.timelines.applyBlock(change)),
    keepBannedContentOff(userId, (memberIds) => forgetMessagesOf(client.timelines, memberIds)),
    // The member may have left the room by the time that the refusal comes.
    client.outbox.store.subscribe(
      (now, before) => countRefused(now) > countRefused(before) && toast(stringsNow(strings)('refused')),
    ),
  ];
  return () => stops.forEach((stop) => stop());
}

export function ChatProvider({ children }: { children: ReactNode }): ReactElement {
  const { id } = useMe();
  const [client] = useState(
    () => new ChatClient(id, { transport: socketTransport, storage: storageOf(id), retryMs: RETRY_MS }),
  );
  useEffect(() => run(client, id), [client, id]);
  return <ChatContext value={client}>{children}</ChatContext>;
}

export function useChatClient(): ChatClient {
  const client = use(ChatContext);
  if (!client) throw new Error('useChatClient is for screens under the member layout');
  return client;
}
