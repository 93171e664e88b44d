import { EventEmitter } from 'node:events';
import type { Message, Outgoing } from '@hanin/contract/chat';
import type { ErrorDetail } from '@hanin/contract/errors';
import type { ChatStorage, ChatTransport } from '../src/features/chat/transport';

export function memoryStorage(): ChatStorage {
  const values = new Map<string, string>();
  return {
    list: (prefix) => [...values].filter(([key]) => key.startsWith(prefix)).map(([, json]) => JSON.parse(json)),
    set: async (key, value) => void values.set(key, JSON.stringify(value)),
    remove: async (key) => void values.delete(key),
  };
}

export const ROOM_ID = 'room';

/** The in-process stand-in for the socket: one room, the same events, and a network that a test controls. */
export class EmitterTransport implements ChatTransport {
  readonly stored: Message[] = [];
  connected = true;
  losesAnswers = false;
  refusal?: ErrorDetail;
  private readonly events = new EventEmitter();
  private readonly changedAt = new Map<number, number>();

  isConnected = () => this.connected;
  onConnect = (listener: () => void) => this.on({ name: 'connect' }, listener);
  upload = async (localUri: string) => `/media/${localUri}`;

  on({ name }: { name: string }, listener: (payload: never) => void) {
    this.events.on(name, listener as () => void);
    return () => void this.events.off(name, listener as () => void);
  }

  async emit({ name }: { name: string }, payload: unknown): Promise<never> {
    if (!this.connected) throw new Error('Not connected');
    if (name !== 'message:send') return { ok: true } as never;
    if (this.refusal) return { error: this.refusal } as never;
    const { clientId, text = null, photoUrl = null } = payload as Outgoing;
    const message =
      this.stored.find((each) => each.clientId === clientId) ?? this.post({ senderId: 'me', clientId, text, photoUrl });
    if (this.losesAnswers) throw new Error('No answer');
    return { message } as never;
  }

  async fetchMessages(
    _roomId: string,
    { after, before = Infinity, limit }: { after?: number; before?: number; limit: number },
  ) {
    if (!this.connected || this.losesAnswers) throw new Error('No answer');
    const range = this.stored.filter(({ seq }) => seq > (after ?? 0) && seq < before);
    const items = after === undefined ? range.slice(-limit) : range.slice(0, limit);
    const changed = this.stored.filter(
      ({ seq }) => after !== undefined && seq <= after && (this.changedAt.get(seq) ?? -1) >= after,
    );
    return {
      items,
      changed,
      nextCursor: range.length > limit ? 'more' : null,
      throughSeq: items.at(-1)?.seq ?? after ?? 0,
    };
  }

  reconnect() {
    this.connected = true;
    this.events.emit('connect');
  }

  /** Stores a message, and delivers it if the network allows. */
  post(fields: Partial<Message>): Message {
    const seq = this.stored.length + 1;
    const message: Message = {
      ...{
        id: `id-${seq}`,
        roomId: ROOM_ID,
        seq,
        clientId: `client-${seq}`,
        senderId: 'other',
        sender: null,
        state: 'shown',
      },
      ...{
        text: null,
        photoUrl: null,
        replyToSeq: null,
        about: null,
        system: null,
        createdAt: '2027-01-06T09:00:00.000Z',
      },
      ...fields,
    };
    this.stored.push(message);
    if (this.connected && !this.losesAnswers) this.events.emit('message:new', message);
    return message;
  }

  /** Deletes a message without telling the client. */
  deleteUnannounced(seq: number) {
    this.stored[seq - 1] = { ...this.stored[seq - 1]!, state: 'deleted', text: null };
    this.changedAt.set(seq, this.stored.length);
  }
}
