import { chatEvents, type Message, type Outgoing } from '@hanin/contract/chat';
import { ServerRefusal } from '@hanin/contract/client';
import { commonErrors } from '@hanin/contract/errors';
import { createStore } from 'zustand/vanilla';
import type { ChatDevice } from './transport';

const TRANSIENT_ERRORS = [
  commonErrors.internal,
  commonErrors.unavailable,
  commonErrors.storage_full,
  commonErrors.rate_limited,
  commonErrors.unauthenticated,
].map(({ code }) => code);

/** An upload that fails this often on a working connection gives way to the messages behind it. */
const UPLOAD_ATTEMPTS = 3;

export interface Written extends Outgoing {
  /** Photos on the device. Each gets its place in `photoUrls` once it is uploaded. */
  localPhotos?: string[];
  /** The picker is still handing over the photos, and the entry keeps their place in the line. */
  isPicking?: boolean;
  /** The other member of a direct room. It ties the entry to earlier ones, written before the room existed. */
  peerId?: string;
  /** Names the room in Chats if the server does not list it. */
  roomTitle?: string;
}

export interface OutboxEntry extends Written {
  order: number;
  /** A room's waiting entries go out in order. A refused one holds up no other, and stays until it is retried or discarded. */
  state: 'waiting' | 'refused';
  /** What the server said. An entry that is refused without one has a photo that could not be uploaded. */
  reason?: string;
  failedUploads?: number;
}

/** Whether an entry is for this room or, before there is one, for this member. */
export function isFor(roomId: string | undefined, peerId: string | undefined): (entry: OutboxEntry) => boolean {
  return (entry) => (entry.roomId ? entry.roomId === roomId : entry.toUserId === peerId);
}

const inOrder = (entries: OutboxEntry[]): OutboxEntry[] => entries.sort((a, b) => a.order - b.order);

/** In version 1.0.0 an entry had one photo at most. */
function fromSaved({ localPhoto, ...entry }: OutboxEntry & { localPhoto?: string }): OutboxEntry {
  const { photoUrl, ...rest } = entry;
  return localPhoto ? { ...rest, localPhotos: [localPhoto], photoUrls: photoUrl ? [photoUrl] : [] } : entry;
}

function outgoingOf(entry: OutboxEntry): Outgoing {
  const { localPhotos, isPicking, peerId, roomTitle, order, state, reason, failedUploads, ...outgoing } = entry;
  return outgoing;
}

/** Messages that the server has not yet acknowledged. They outlive a restart, and no room waits for another. */
export class Outbox {
  readonly store = createStore<OutboxEntry[]>(() => []);
  private isRunning = false;
  /** By client id: the entries that are being uploaded or sent, and those that wait to be tried again. */
  private readonly underWay = new Map<string, AbortController>();
  private readonly retries = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(
    private readonly device: ChatDevice,
    private readonly onStored: (message: Message) => void,
  ) {
    this.store.setState(inOrder(device.storage.list<OutboxEntry>('outbox/').map(fromSaved)), true);
  }

  resume(): void {
    this.pause();
    this.isRunning = true;
    this.flush();
  }

  pause(): void {
    this.isRunning = false;
    for (const timer of this.retries.values()) clearTimeout(timer);
    this.retries.clear();
  }

  add(written: Written): void {
    this.put({ ...written, order: (this.store.getState().at(-1)?.order ?? 0) + 1, state: 'waiting', failedUploads: 0 });
  }

  /** Gives an entry that `isPicking` its photos. Without any, it is discarded. */
  finishPicking(clientId: string, localPhotos: string[]): void {
    if (localPhotos.length > 0) this.update(clientId, { localPhotos, isPicking: false });
    else this.discard(clientId);
  }

  /** Goes to the back of the line. Its photos are uploaded again, as an unused upload does not last. */
  retry(clientId: string): void {
    const entry = this.find(clientId);
    if (entry) this.add({ ...entry, photoUrls: undefined });
  }

  /** If the server has the message already, it still arrives in the history. */
  discard(clientId: string): void {
    this.underWay.get(clientId)?.abort();
    this.store.setState((entries) => entries.filter((entry) => entry.clientId !== clientId), true);
    void this.device.storage.remove(`outbox/${clientId}`);
    this.flush();
  }

  find(clientId: string): OutboxEntry | undefined {
    return this.store.getState().find((entry) => entry.clientId === clientId);
  }

  /** The first waiting entry of each room. These are the only ones that the server may have already. */
  heads(): OutboxEntry[] {
    const taken = new Set<string>();
    return this.store.getState().filter(({ state, roomId, toUserId, peerId }) => {
      if (state !== 'waiting') return false;
      const names = [roomId, toUserId, peerId].filter((name) => name !== undefined);
      const isFirst = !names.some((name) => taken.has(name));
      for (const name of names) taken.add(name);
      return isFirst;
    });
  }

  private put(entry: OutboxEntry): void {
    this.store.setState(
      (entries) => inOrder([...entries.filter(({ clientId }) => clientId !== entry.clientId), entry]),
      true,
    );
    if (!entry.isPicking) void this.device.storage.set(`outbox/${entry.clientId}`, entry);
    this.flush();
  }

  /** An entry that was discarded, or has arrived by another way, stays gone. */
  private update(clientId: string, change: Partial<OutboxEntry>): void {
    const entry = this.find(clientId);
    if (entry) this.put({ ...entry, ...change });
  }

  private flush(): void {
    if (!this.isRunning || !this.device.transport.isConnected()) return;
    for (const entry of this.heads()) {
      const { clientId } = entry;
      if (entry.isPicking || this.underWay.has(clientId) || this.retries.has(clientId)) continue;
      const cancelling = new AbortController();
      this.underWay.set(clientId, cancelling);
      const photo = entry.localPhotos?.[entry.photoUrls?.length ?? 0];
      void (photo ? this.upload(entry, photo, cancelling.signal) : this.send(entry))
        .catch((error: unknown) => this.fail(entry, error, !!photo))
        .finally(() => {
          this.underWay.delete(clientId);
          this.flush();
        });
    }
  }

  private async upload({ clientId, photoUrls = [] }: OutboxEntry, photo: string, signal: AbortSignal): Promise<void> {
    const url = await this.device.transport.upload(photo, signal);
    this.update(clientId, { photoUrls: [...photoUrls, url], failedUploads: 0 });
  }

  private async send(entry: OutboxEntry): Promise<void> {
    const ack = await this.device.transport.emit(chatEvents.send, outgoingOf(entry));
    if ('error' in ack) throw new ServerRefusal(0, ack.error);
    this.onStored(ack.message);
    this.discard(entry.clientId);
  }

  /** Without an answer the entry is sent again, and the server drops the repeat. */
  private fail(entry: OutboxEntry, error: unknown, wasUploading: boolean): void {
    const { clientId } = entry;
    const refusal = error instanceof ServerRefusal ? error : undefined;
    const failedUploads = (entry.failedUploads ?? 0) + Number(wasUploading && this.device.transport.isConnected());
    if ((refusal && !TRANSIENT_ERRORS.includes(refusal.code)) || failedUploads >= UPLOAD_ATTEMPTS)
      return this.update(clientId, {
        state: 'refused',
        reason: refusal && (Object.values(refusal.fields)[0] ?? refusal.message),
      });
    const retry = (): void => {
      this.retries.delete(clientId);
      this.flush();
    };
    if (this.isRunning) this.retries.set(clientId, setTimeout(retry, this.device.retryMs));
    if (wasUploading) this.update(clientId, { failedUploads });
  }
}
