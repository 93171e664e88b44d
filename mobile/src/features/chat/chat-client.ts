import { chatEvents, type Message } from '@hanin/contract/chat';
import { createStore } from 'zustand/vanilla';
import { Outbox, type OutboxEntry } from './outbox';
import { Responses } from './responses';
import { Timelines } from './timelines';
import type { ChatDevice } from './transport';

const TYPING = { sendEveryMs: 3000, showForMs: 5000 };

interface ReadMark {
  roomId: string;
  seq: number;
}

/** What is known only while the app runs. */
interface Presence {
  /** By room, then member: the read marks that have come since the app started. */
  reads: Record<string, Record<string, number> | undefined>;
  typing: Record<string, boolean | undefined>;
  /** By member: the room that a first message made. */
  directRooms: Record<string, string | undefined>;
}

/** Chat as a plain state machine, which knows nothing of React. Screens subscribe to its stores. */
export class ChatClient {
  readonly timelines: Timelines;
  readonly outbox: Outbox;
  readonly responses: Responses;
  readonly presence = createStore<Presence>(() => ({ reads: {}, typing: {}, directRooms: {} }));
  private readonly unsentReads: Map<string, number>;
  private readonly typingTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private typedAt = 0;
  private watched: string | null = null;

  constructor(
    readonly userId: string,
    private readonly device: ChatDevice,
  ) {
    this.timelines = new Timelines(device);
    this.outbox = new Outbox(device, (message) => this.receive(message));
    this.responses = new Responses(device.transport, (message) => this.timelines.change(message));
    // Marks stay on the device after they are sent, because the saved Chats list can lag behind them.
    const marks = device.storage.list<ReadMark & { isSent?: boolean }>('read/');
    this.unsentReads = new Map(marks.filter(({ isSent }) => !isSent).map(({ roomId, seq }) => [roomId, seq]));
    this.presence.setState({ reads: Object.fromEntries(marks.map(({ roomId, seq }) => [roomId, { [userId]: seq }])) });
  }

  /** Returns the function that stops it. */
  start(): () => void {
    const { transport } = this.device;
    const stops = [
      transport.onConnect(() => this.resume()),
      transport.on(chatEvents.arrived, (message) => this.receive(message)),
      transport.on(chatEvents.changed, (message) => this.timelines.change(message)),
      transport.on(chatEvents.outdated, ({ roomId }) => this.timelines.outdate(roomId)),
      transport.on(chatEvents.closed, ({ roomId }) => this.timelines.forget(roomId)),
      transport.on(chatEvents.typing, ({ roomId }) => this.setTyping(roomId, true)),
      transport.on(chatEvents.wasRead, ({ userId, ...mark }) => this.noteRead(userId, mark)),
      this.timelines.store.subscribe(() => this.outbox.heads().forEach((entry) => this.settle(entry))),
    ];
    this.resume();
    return () => {
      this.outbox.pause();
      this.timelines.pause();
      for (const timer of this.typingTimers.values()) clearTimeout(timer);
      for (const stop of stops) stop();
    };
  }

  /** The room is on screen until the returned function is called. */
  watch(roomId: string): () => void {
    this.watched = roomId;
    this.signal(chatEvents.enter, roomId);
    return () => {
      if (this.watched === roomId) this.watched = null;
      this.signal(chatEvents.exit, roomId);
    };
  }

  isWatching(roomId: string): boolean {
    return this.watched === roomId;
  }

  /** The furthest mark that this app has made or heard of. */
  readSeqOf(roomId: string): number {
    return this.presence.getState().reads[roomId]?.[this.userId] ?? 0;
  }

  /** A mark made offline is sent after the next connect. */
  markRead(roomId: string, seq: number): void {
    if (seq < (this.unsentReads.get(roomId) ?? 0)) return;
    this.unsentReads.set(roomId, seq);
    this.noteRead(this.userId, { roomId, seq });
    void this.device.storage.set(`read/${roomId}`, { roomId, seq });
    this.device.transport.emit(chatEvents.markRead, { roomId, seq }).then(
      () => {
        if (this.unsentReads.get(roomId) !== seq) return;
        this.unsentReads.delete(roomId);
        void this.device.storage.set(`read/${roomId}`, { roomId, seq, isSent: true });
      },
      () => undefined,
    );
  }

  noteTyping(roomId: string): void {
    if (Date.now() - this.typedAt < TYPING.sendEveryMs) return;
    this.typedAt = Date.now();
    this.signal(chatEvents.type, roomId);
  }

  private resume(): void {
    this.timelines.resume();
    this.outbox.resume();
    for (const [roomId, seq] of this.unsentReads) this.markRead(roomId, seq);
    if (this.watched) this.signal(chatEvents.enter, this.watched);
  }

  private noteRead(userId: string, { roomId, seq }: ReadMark): void {
    if (seq > (this.presence.getState().reads[roomId]?.[userId] ?? 0))
      this.presence.setState(({ reads }) => ({ reads: { ...reads, [roomId]: { ...reads[roomId], [userId]: seq } } }));
  }

  private receive(message: Message): void {
    this.timelines.receive(message);
    if (message.senderId === this.userId) this.typedAt = 0;
    else this.setTyping(message.roomId, false);
  }

  /**
   * Takes a waiting message out of the outbox once the history has it, so that it never shows twice.
   * If its acknowledgement was lost, a live event or a catch-up brings it first.
   */
  private settle(entry: OutboxEntry): void {
    const { clientId, toUserId } = entry;
    const all = this.timelines.store.getState();
    const roomId = (entry.roomId ? [entry.roomId] : Object.keys(all)).find((id) =>
      all[id]?.messages.some((message) => message.clientId === clientId && message.senderId === this.userId),
    );
    if (!roomId) return;
    if (toUserId)
      this.presence.setState(({ directRooms }) => ({ directRooms: { ...directRooms, [toUserId]: roomId } }));
    this.timelines.save(roomId);
    this.outbox.discard(clientId);
  }

  private setTyping(roomId: string, isTyping: boolean): void {
    clearTimeout(this.typingTimers.get(roomId));
    if (isTyping)
      this.typingTimers.set(
        roomId,
        setTimeout(() => this.setTyping(roomId, false), TYPING.showForMs),
      );
    if (isTyping !== !!this.presence.getState().typing[roomId])
      this.presence.setState(({ typing }) => ({ typing: { ...typing, [roomId]: isTyping } }));
  }

  /** For events whose loss does no harm. */
  private signal(event: (typeof chatEvents)['enter' | 'exit' | 'type'], roomId: string): void {
    this.device.transport.emit(event, { roomId }).catch(() => undefined);
  }
}
