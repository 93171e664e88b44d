import { chatEvents, type Message, type Outgoing } from '@hanin/contract/chat';
import { ServerRefusal } from '@hanin/contract/client';
import { commonErrors } from '@hanin/contract/errors';
import { createStore } from 'zustand/vanilla';
import type { ChatDevice } from './transport';

const PASSING_ERRORS = [
  commonErrors.internal,
  commonErrors.unavailable,
  commonErrors.storage_full,
  commonErrors.rate_limited,
  commonErrors.unauthenticated,
].map(({ code }) => code);

export interface Written extends Outgoing {
  /** A photo on the device, which gets its `photoUrl` when its turn comes. */
  localPhoto?: string;
}

export interface OutboxEntry extends Written {
  order: number;
  /** Waiting entries go out in order. A refused one holds up no other, and stays until it is retried or discarded. */
  state: 'waiting' | 'refused';
  reason?: string;
}

/** Whether an entry is for this room or, before there is one, for this member. */
export function isFor(roomId: string | undefined, peerId: string | undefined): (entry: OutboxEntry) => boolean {
  return (entry) => (entry.roomId ? entry.roomId === roomId : entry.toUserId === peerId);
}

const inOrder = (entries: OutboxEntry[]): OutboxEntry[] => entries.sort((a, b) => a.order - b.order);

/** Messages that the server has not yet acknowledged. They outlive a restart. */
export class Outbox {
  readonly store = createStore<OutboxEntry[]>(() => []);
  private isRunning = false;
  private isSending = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly device: ChatDevice,
    private readonly onStored: (message: Message) => void,
  ) {
    this.store.setState(inOrder(device.storage.list<OutboxEntry>('outbox/')), true);
  }

  resume(): void {
    this.isRunning = true;
    void this.flush();
  }

  pause(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  add(written: Written): void {
    this.put({ ...written, order: (this.store.getState().at(-1)?.order ?? 0) + 1, state: 'waiting' });
    void this.flush();
  }

  /** Goes to the back of the line. The photo is uploaded again, as an unused upload does not last. */
  retry(clientId: string): void {
    const entry = this.find(clientId);
    if (entry) this.add({ ...entry, photoUrl: entry.localPhoto ? undefined : entry.photoUrl });
  }

  discard(clientId: string): void {
    this.store.setState((entries) => entries.filter((entry) => entry.clientId !== clientId), true);
    void this.device.storage.remove(`outbox/${clientId}`);
  }

  find(clientId: string): OutboxEntry | undefined {
    return this.store.getState().find((entry) => entry.clientId === clientId);
  }

  /** The only entry that the server may have already. */
  next(): OutboxEntry | undefined {
    return this.store.getState().find(({ state }) => state === 'waiting');
  }

  private put(entry: OutboxEntry): void {
    this.store.setState(
      (entries) => inOrder([...entries.filter(({ clientId }) => clientId !== entry.clientId), entry]),
      true,
    );
    void this.device.storage.set(`outbox/${entry.clientId}`, entry);
  }

  /** An entry that was discarded, or has arrived by another way, stays gone. */
  private update(clientId: string, change: Partial<OutboxEntry>): void {
    const entry = this.find(clientId);
    if (entry) this.put({ ...entry, ...change });
  }

  /** Takes an entry one step on. Rejects when the outcome is unknown. */
  private async advance({ localPhoto, order, state, reason, ...outgoing }: OutboxEntry): Promise<void> {
    const { transport } = this.device;
    if (localPhoto && !outgoing.photoUrl)
      return this.update(outgoing.clientId, { photoUrl: await transport.upload(localPhoto) });
    const ack = await transport.emit(chatEvents.send, outgoing);
    if ('error' in ack) throw new ServerRefusal(0, ack.error);
    this.onStored(ack.message);
    this.discard(outgoing.clientId);
  }

  /** One at a time, so that order holds. Without an answer it sends again, and the server drops the repeat. */
  private async flush(): Promise<void> {
    if (this.isSending) return;
    clearTimeout(this.retryTimer);
    this.isSending = true;
    while (this.isRunning && this.device.transport.isConnected()) {
      const entry = this.next();
      if (!entry) break;
      try {
        await this.advance(entry);
      } catch (error) {
        if (!(error instanceof ServerRefusal) || PASSING_ERRORS.includes(error.code)) {
          this.retryTimer = setTimeout(() => void this.flush(), this.device.retryMs);
          break;
        }
        this.update(entry.clientId, { state: 'refused', reason: Object.values(error.fields)[0] ?? error.message });
      }
    }
    this.isSending = false;
  }
}
