import type { MessagePage } from '@hanin/contract/chat';
import type { Ack, ClientEvent, ServerEvent } from '@hanin/contract/events';
import type * as z from 'zod';

/** All that the chat client knows of the network. Each `on…` returns the function that stops it. */
export interface ChatTransport {
  isConnected(): boolean;
  onConnect(listener: () => void): () => void;
  on<E extends ServerEvent>(event: E, listener: (payload: z.output<E['payload']>) => void): () => void;
  /** Rejects when there is no answer, in which case the server may or may not have acted. */
  emit<E extends ClientEvent>(event: E, payload: z.input<E['payload']>): Promise<Ack<E>>;
  /** This and `upload` reject with an `ServerRefusal` when the server refuses. */
  fetchMessages(roomId: string, range: { after?: number; before?: number; limit: number }): Promise<MessagePage>;
  upload(localUri: string): Promise<string>;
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
