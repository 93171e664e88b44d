import type { chatEvents, Message, MessagePage, Outgoing } from '@hanin/contract/chat';
import type { Ack } from '@hanin/contract/events';

/** All that the chat client knows of the network. Each `on…` returns the function that stops it. */
export interface ChatTransport {
  onConnect(listener: () => void): () => void;
  onMessage(listener: (message: Message) => void): () => void;
  /** Rejects when there is no answer, in which case the message may or may not be stored. */
  send(outgoing: Outgoing): Promise<Ack<typeof chatEvents.send>>;
  fetchMessages(roomId: string, range: { after?: number; before?: number; limit: number }): Promise<MessagePage>;
}
