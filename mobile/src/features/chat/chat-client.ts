import type { Message, Outgoing } from '@hanin/contract/chat';
import { commonErrors } from '@hanin/contract/errors';
import { createStore } from 'zustand/vanilla';
import type { MemberStorage } from '@/services/member-storage';
import type { ChatTransport } from './transport';

const PAGE = 50;
const RETRY_MS = 3000;
const PASSING_ERRORS = [commonErrors.internal.code, commonErrors.unavailable.code, commonErrors.rate_limited.code];

export interface Timeline {
  /** In seq order. */
  messages: Message[];
  /** The cursor: nothing is missing up to this seq. */
  throughSeq: number;
  hasOlder: boolean;
}

export interface OutboxEntry extends Outgoing {
  order: number;
  /** Waiting entries go out in order. A refused one stays until it is retried or discarded. */
  state: 'waiting' | 'refused';
  reason?: string;
}

export interface ChatState {
  timelines: Record<string, Timeline | undefined>;
  outbox: OutboxEntry[];
}

function merge(known: Message[], more: Message[]): Message[] {
  return [...new Map([...known, ...more].map((message) => [message.seq, message])).values()].sort(
    (a, b) => a.seq - b.seq,
  );
}

/** Chat as a plain state machine. React subscribes to `store`. */
export class ChatClient {
  readonly store = createStore<ChatState>(() => ({ timelines: {}, outbox: [] }));
  private readonly syncs = new Map<string, Promise<void>>();
  private isFlushing = false;
  private retry?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly transport: ChatTransport,
    private readonly storage: MemberStorage,
  ) {
    this.store.setState({ outbox: storage.list<OutboxEntry>('outbox/').sort((a, b) => a.order - b.order) });
  }

  /** Returns the function that stops it. */
  start(): () => void {
    const stops = [
      this.transport.onMessage((message) => this.receive(message)),
      this.transport.onConnect(() => this.resume()),
    ];
    this.resume();
    return () => {
      clearTimeout(this.retry);
      for (const stop of stops) stop();
    };
  }

  /** Loads the latest messages, or all that follow the cursor. Calls for one room run in turn. */
  sync(roomId: string): Promise<void> {
    const next = (this.syncs.get(roomId) ?? Promise.resolve()).then(() => this.catchUp(roomId)).catch(() => undefined);
    this.syncs.set(roomId, next);
    return next;
  }

  async loadOlder(roomId: string): Promise<void> {
    const timeline = this.timelineOf(roomId);
    if (!timeline?.hasOlder) return;
    const page = await this.transport
      .fetchMessages(roomId, { before: timeline.messages[0]?.seq, limit: PAGE })
      .catch(() => null);
    if (page) this.absorb(roomId, page.items, { hasOlder: page.nextCursor !== null });
  }

  send(outgoing: Outgoing): void {
    this.put({ ...outgoing, order: (this.store.getState().outbox.at(-1)?.order ?? 0) + 1, state: 'waiting' });
    void this.flush();
  }

  discard(clientId: string): void {
    this.store.setState(({ outbox }) => ({ outbox: outbox.filter((entry) => entry.clientId !== clientId) }));
    void this.storage.remove(`outbox/${clientId}`);
  }

  private timelineOf(roomId: string): Timeline | undefined {
    return this.store.getState().timelines[roomId];
  }

  private resume(): void {
    for (const roomId of this.syncs.keys()) void this.sync(roomId);
    void this.flush();
  }

  private receive(message: Message): void {
    const timeline = this.timelineOf(message.roomId);
    // A message that jumps the cursor is not shown out of turn: the catch-up brings it with the rest.
    if (timeline && message.seq <= timeline.throughSeq + 1)
      this.absorb(message.roomId, [message], { throughSeq: message.seq });
    else if (this.syncs.has(message.roomId)) void this.sync(message.roomId);
  }

  private async catchUp(roomId: string): Promise<void> {
    for (let more = true; more;) {
      const after = this.timelineOf(roomId)?.throughSeq;
      const { items, throughSeq, nextCursor } = await this.transport.fetchMessages(roomId, { after, limit: PAGE });
      this.absorb(roomId, items, { throughSeq, hasOlder: after === undefined ? nextCursor !== null : undefined });
      more = after !== undefined && nextCursor !== null;
    }
  }

  private absorb(roomId: string, more: Message[], { throughSeq = 0, hasOlder }: Partial<Timeline>): void {
    const known = this.timelineOf(roomId) ?? { messages: [], throughSeq: 0, hasOlder: false };
    const timeline = {
      messages: merge(known.messages, more),
      throughSeq: Math.max(known.throughSeq, throughSeq),
      hasOlder: hasOlder ?? known.hasOlder,
    };
    this.store.setState(({ timelines }) => ({ timelines: { ...timelines, [roomId]: timeline } }));
    for (const { clientId } of this.store.getState().outbox)
      if (more.some((message) => message.clientId === clientId)) this.discard(clientId);
  }

  private put(entry: OutboxEntry): void {
    this.store.setState(({ outbox }) => ({
      outbox: [...outbox.filter(({ clientId }) => clientId !== entry.clientId), entry].sort(
        (a, b) => a.order - b.order,
      ),
    }));
    void this.storage.set(`outbox/${entry.clientId}`, entry);
  }

  /** Sends one at a time, so that order holds. Without an answer it sends again; the server drops the repeat. */
  private async flush(): Promise<void> {
    const entry = this.store.getState().outbox.find(({ state }) => state === 'waiting');
    if (this.isFlushing || !entry) return;
    clearTimeout(this.retry);
    this.isFlushing = true;
    const ack = await this.transport.send(entry).catch(() => null);
    this.isFlushing = false;

    if (!ack || ('error' in ack && PASSING_ERRORS.includes(ack.error.code))) {
      this.retry = setTimeout(() => void this.flush(), RETRY_MS);
      return;
    }
    if ('error' in ack) this.put({ ...entry, state: 'refused', reason: ack.error.message });
    else {
      this.receive(ack.message);
      this.discard(entry.clientId);
    }
    await this.flush();
  }
}
