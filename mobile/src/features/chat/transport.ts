import type { Message, MessagePage, MessageRange } from '@hanin/contract/chat';
import type { Ack, ClientEvent, ServerEvent } from '@hanin/contract/events';
import type * as z from 'zod';

/** A reaction to a message, or a vote in its poll. */
export type Response = { emoji: string | null } | { choices: number[] };

/** All that the chat client knows of the network. Each `on…` returns the function that stops it. */
export interface ChatTransport {
  isConnected(): boolean;
  onConnect(listener: () => void): () => void;
  on<E extends ServerEvent>(event: E, listener: (payload: z.output<E['payload']>) => void): () => void;
  /** Rejects when there is no answer, in which case the server may or may not have acted. */
  emit<E extends ClientEvent>(event: E, payload: z.input<E['payload']>): Promise<Ack<E>>;
  /** These three reject with a `ServerRefusal` when the server refuses. */
  fetchMessages(roomId: string, range: MessageRange): Promise<MessagePage>;
  upload(localUri: string, signal: AbortSignal): Promise<string>;
  respond(messageId: string, response: Response): Promise<Message>;
}

/** What the client keeps across restarts. Reads are immediate. */
export interface ChatStorage {
  list<Value>(prefix: string): Value[];
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

export interface ChatDevice {
  transport: ChatTransport;
  storage: ChatStorage;
  /** The wait before trying again after a failure that left the connection up. */
  retryMs: number;
}
