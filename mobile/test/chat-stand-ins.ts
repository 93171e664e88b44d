import { EventEmitter } from 'node:events';
import type { Message, MessagePage, MessageRange, Outgoing } from '@hanin/contract/chat';
import type { ErrorDetail } from '@hanin/contract/errors';
import { countsAsUnread } from '@hanin/contract/messages';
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
  readSeq = 0;
  refusal?: ErrorDetail;
  private readonly events = new EventEmitter();
  private revision = 0;

  isConnected = () => this.connected;
  onConnect = (listener: () => void) => this.on({ name: 'connect' }, listener);
  upload = async (localUri: string) => `/media/${localUri}`;

  respond: ChatTransport['respond'] = () => Promise.reject(new Error('No answer'));

  on({ name }: { name: string }, listener: (payload: never) => void) {
    this.events.on(name, listener as () => void);
    return () => void this.events.off(name, listener as () => void);
  }

  async emit({ name }: { name: string }, payload: unknown): Promise<never> {
    if (!this.connected) throw new Error('Not connected');
    if (name === 'read') this.readSeq = Math.max(this.readSeq, Math.min((payload as Message).seq, this.stored.length));
    if (name !== 'message:send') return { ok: true } as never;
    if (this.refusal) return { error: this.refusal } as never;
    const { clientId, text = null, photoUrls = [] } = payload as Outgoing;
    const message =
      this.stored.find((each) => each.clientId === clientId) ??
      this.post({ senderId: 'me', clientId, text, photoUrls });
    if (this.losesAnswers) throw new Error('No answer');
    return { message } as never;
  }

  async fetchMessages(_roomId: string, range: MessageRange): Promise<MessagePage> {
    if (!this.connected || this.losesAnswers) throw new Error('No answer');
    const { after, before = Infinity, around, unreadAfter, changedAfter = 0, limit } = range;
    const unreadPast = (seq: number) =>
      this.stored.filter((each) => each.seq > Math.max(seq, this.readSeq) && countsAsUnread(each, 'me'));
    const firstUnreadSeq = unreadAfter === undefined ? null : (unreadPast(unreadAfter)[0]?.seq ?? null);
    const split = after ?? Math.min((firstUnreadSeq ?? around ?? before) - 1, this.stored.length);
    const isForwards = (after ?? firstUnreadSeq ?? around) !== undefined;
    const throughSeq = isForwards ? Math.min(split + limit, before - 1, this.stored.length) : split;
    const start = after ?? Math.max(0, split - Math.max(limit / 2, limit - throughSeq + split));
    const hasMore = isForwards ? throughSeq < Math.min(before - 1, this.stored.length) : start > 0;
    return {
      items: this.stored.slice(start, throughSeq),
      changed: this.stored.filter(({ seq, revision }) => seq <= (after ?? 0) && revision > changedAfter),
      nextCursor: hasMore ? 'more' : null,
      throughSeq,
      revision: this.revision,
      hasOlder: after === undefined && start > 0,
      readSeq: this.readSeq,
      firstUnreadSeq,
      unreadBeyond: isForwards ? unreadPast(throughSeq).length : 0,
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
        revision: 0,
        photoUrl: null,
        photoUrls: [],
        mentions: [],
        reactions: [],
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
    this.stored[seq - 1] = { ...this.stored[seq - 1]!, state: 'deleted', text: null, revision: ++this.revision };
  }
}
