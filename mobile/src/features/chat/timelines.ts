import type { Message } from '@hanin/contract/chat';
import { ServerRefusal } from '@hanin/contract/client';
import { createStore } from 'zustand/vanilla';
import {
  advanced,
  fromLatestPage,
  hasGap,
  trimmed,
  withChanges,
  withMessages,
  withNextPage,
  type Timeline,
} from './timeline';
import type { ChatDevice } from './transport';

const PAGE = 50;
/** Beyond this many pages behind, the latest page comes first and the rest loads as older history. */
const CATCH_UP_PAGES = 6;
const SAVE_AFTER_MS = 500;
const KEPT = { rooms: 30, messages: PAGE };

/** `next` is what follows the cursor. `latest` also renews photo signatures, and drops what may no longer be shown. */
type Need = 'next' | 'latest';

const lastActive = ({ messages }: Timeline): number => Date.parse(messages.at(-1)?.createdAt ?? '') || 0;

/** Every room's history on this device, kept in step with the server. */
export class Timelines {
  readonly store = createStore<Record<string, Timeline | undefined>>(() => ({}));
  private readonly needs = new Map<string, Need>();
  private readonly fetching = new Set<string>();
  private readonly fetchingOlder = new Set<string>();
  /** Rooms caught up on this connection. Only there may a live message move the cursor past a missed deletion. */
  private readonly inStep = new Set<string>();
  private readonly opened: string[] = [];
  private readonly unsaved = new Map<string, ReturnType<typeof setTimeout>>();
  private retry?: ReturnType<typeof setTimeout>;

  constructor(private readonly device: ChatDevice) {
    const saved = device.storage.list<Timeline>('timeline/');
    this.store.setState(Object.fromEntries(saved.map((timeline) => [timeline.roomId, timeline])));
  }

  /** A screen shows the room until the returned function is called. */
  open(roomId: string): () => void {
    this.opened.push(roomId);
    this.request(roomId, 'latest');
    return () => void this.opened.splice(this.opened.indexOf(roomId), 1);
  }

  /** After a connect. A room that is not open catches up when it is opened or its next message comes. */
  resume(): void {
    this.inStep.clear();
    for (const roomId of new Set([...this.opened, ...this.fetching, ...this.needs.keys()]))
      this.request(roomId, 'next');
  }

  pause(): void {
    clearTimeout(this.retry);
    for (const roomId of this.unsaved.keys()) this.save(roomId);
  }

  /** Writes a room's recent history to the device now. Otherwise that waits a moment, as more may follow. */
  save(roomId: string): void {
    clearTimeout(this.unsaved.get(roomId));
    this.unsaved.delete(roomId);
    const timeline = this.get(roomId);
    if (timeline) void this.device.storage.set(`timeline/${roomId}`, trimmed(timeline, KEPT.messages));
  }

  receive(message: Message): void {
    const { roomId, seq } = message;
    const known = this.get(roomId);
    // A late acknowledgement can be older than all that is held. It is in the history above.
    if (known?.hasOlder && seq < (known.messages[0]?.seq ?? 0) && seq <= known.throughSeq) return;
    const merged = withMessages(known ?? { roomId, messages: [], throughSeq: seq, hasOlder: seq > 1 }, [message]);
    const timeline = this.inStep.has(roomId) ? advanced(merged) : merged;
    this.put(timeline);
    if (!known) this.request(roomId, 'latest');
    else if (!this.fetching.has(roomId) && (hasGap(timeline) || !this.inStep.has(roomId))) this.request(roomId, 'next');
  }

  change(message: Message): void {
    const known = this.get(message.roomId);
    if (known) this.put(withChanges(known, [message]));
  }

  /** A room on screen reloads, and any other loses its saved copy. */
  outdate(roomId: string): void {
    if (this.opened.includes(roomId) || this.fetching.has(roomId)) this.request(roomId, 'latest');
    else this.forget(roomId);
  }

  async loadOlder(roomId: string): Promise<void> {
    const before = this.get(roomId)?.messages[0]?.seq;
    if (!this.get(roomId)?.hasOlder || this.fetchingOlder.has(roomId)) return;
    this.fetchingOlder.add(roomId);
    const page = await this.device.transport.fetchMessages(roomId, { before, limit: PAGE }).catch(() => null);
    this.fetchingOlder.delete(roomId);
    const known = this.get(roomId);
    // If the history was replaced meanwhile, this page would not join on to it.
    if (page && known && known.messages[0]?.seq === before)
      this.put({ ...withMessages(known, page.items), hasOlder: page.nextCursor !== null });
  }

  forget(roomId: string): void {
    this.inStep.delete(roomId);
    this.store.setState(({ [roomId]: _gone, ...rest }) => rest, true);
    void this.device.storage.remove(`timeline/${roomId}`);
  }

  /** A block takes the member's messages off the device. Open rooms reload, which brings them back after an unblock. */
  applyBlock({ userId, blocked }: { userId: string; blocked: boolean }): void {
    for (const timeline of blocked ? this.all() : []) {
      const messages = timeline.messages.filter(({ senderId, system }) => senderId !== userId || system);
      if (messages.length < timeline.messages.length) this.put({ ...timeline, messages });
    }
    for (const roomId of new Set([...this.opened, ...this.fetching])) this.request(roomId, 'latest');
  }

  private get(roomId: string): Timeline | undefined {
    return this.store.getState()[roomId];
  }

  private all(): Timeline[] {
    return Object.values(this.store.getState()).filter((timeline) => !!timeline);
  }

  private put(timeline: Timeline): void {
    const { roomId } = timeline;
    if (!this.get(roomId)) {
      const closed = this.all().filter((each) => !this.opened.includes(each.roomId));
      for (const old of closed.sort((a, b) => lastActive(b) - lastActive(a)).slice(KEPT.rooms)) this.forget(old.roomId);
    }
    if (!this.unsaved.has(roomId))
      this.unsaved.set(
        roomId,
        setTimeout(() => this.save(roomId), SAVE_AFTER_MS),
      );
    this.store.setState({ [roomId]: this.opened.includes(roomId) ? timeline : trimmed(timeline, KEPT.messages) });
  }

  private note(roomId: string, need: Need): void {
    this.inStep.delete(roomId);
    if (this.needs.get(roomId) !== 'latest') this.needs.set(roomId, need);
  }

  private request(roomId: string, need: Need): void {
    this.note(roomId, need);
    if (!this.fetching.has(roomId)) void this.catchUp(roomId);
  }

  /** One fetch at a time for each room, for as long as there is a need. */
  private async catchUp(roomId: string): Promise<void> {
    this.fetching.add(roomId);
    for (let need, pages = 1; (need = this.needs.get(roomId)); pages += 1) {
      this.needs.delete(roomId);
      try {
        await this.fetch(roomId, need, pages < CATCH_UP_PAGES ? 'next' : 'latest');
      } catch (error) {
        if (error instanceof ServerRefusal && error.status === 404) this.forget(roomId);
        else {
          this.note(roomId, need);
          this.retryLater();
          break;
        }
      }
    }
    this.fetching.delete(roomId);
  }

  private async fetch(roomId: string, need: Need, ifBehind: Need): Promise<void> {
    const after = need === 'next' ? this.get(roomId)?.throughSeq : undefined;
    const page = await this.device.transport.fetchMessages(roomId, { after, limit: PAGE });
    const known = this.get(roomId);
    if (after !== undefined && !known) return;
    const fetched = known && after !== undefined ? withNextPage(known, page) : fromLatestPage(roomId, known, page);
    if (after !== undefined && page.nextCursor !== null) this.note(roomId, ifBehind);
    const timeline = this.needs.has(roomId) ? fetched : advanced(fetched);
    this.put(timeline);
    if (hasGap(timeline)) this.note(roomId, 'next');
    if (!this.needs.has(roomId)) this.inStep.add(roomId);
  }

  /** Without a connection there is nothing to wait for but `resume`. */
  private retryLater(): void {
    clearTimeout(this.retry);
    if (!this.device.transport.isConnected()) return;
    this.retry = setTimeout(() => {
      for (const [roomId, need] of [...this.needs]) this.request(roomId, need);
    }, this.device.retryMs);
  }
}
