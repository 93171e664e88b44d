import type { Message, MessagePage, MessageRange } from '@hanin/contract/chat';
import { ServerRefusal } from '@hanin/contract/client';
import { createStore } from 'zustand/vanilla';
import {
  advanced,
  emptyTimeline,
  fromPage,
  fromSaved,
  hasGap,
  reaches,
  trimmed,
  trimmedAround,
  withMessages,
  withNextPage,
  type Span,
  type Timeline,
} from './timeline';
import type { ChatDevice } from './transport';

const PAGE = 50;
/** A room that nobody is reading, and that is more pages behind than this, starts again from its latest page. */
const CATCH_UP_PAGES = 6;
const SAVE_AFTER_MS = 500;
const KEPT = { rooms: 30, messages: PAGE };

/** Replaces what is held with one page. That also renews photo signatures, and drops what may no longer be shown. */
export interface Jump {
  /** Empty for the latest page. */
  range: Pick<MessageRange, 'around' | 'unreadAfter'>;
  onLoaded?(page: MessagePage): void;
  /** Without this, a failed jump is tried again. */
  onFailed?(): 'retry' | 'drop';
}

/** `catchUp` fetches changes, and also what follows the cursor unless the stretch stops short of the room's end. */
type Need = 'catchUp' | 'older' | 'newer' | Jump;

/** The screen that shows a room. */
export interface Reader {
  span(): Span | undefined;
  isUnread(message: Message): boolean;
  /** The jump that loads the messages on screen again. */
  reload(): Jump;
}

const LATEST: Jump = { range: {} };

const lastActive = ({ messages }: Timeline): number => Date.parse(messages.at(-1)?.createdAt ?? '') || 0;

/** Every room's history on this device, kept in step with the server. */
export class Timelines {
  readonly store = createStore<Record<string, Timeline | undefined>>(() => ({}));
  /** What each room has yet to fetch, in order. */
  private readonly needs = new Map<string, Need[]>();
  private readonly fetching = new Map<string, Promise<void>>();
  /** Rooms that have caught up on this connection. In any other, a live message waits for the catch-up. */
  private readonly inStep = new Set<string>();
  private opened: { roomId: string; reader?: Reader }[] = [];
  private readonly unsaved = new Map<string, ReturnType<typeof setTimeout>>();
  private retry?: ReturnType<typeof setTimeout>;

  constructor(private readonly device: ChatDevice) {
    const saved = device.storage.list<Timeline>('timeline/');
    this.store.setState(Object.fromEntries(saved.map((timeline) => [timeline.roomId, fromSaved(timeline)])));
  }

  get(roomId: string): Timeline | undefined {
    return this.store.getState()[roomId];
  }

  /** Keeps the room loaded until the returned function is called. */
  open(roomId: string, reader?: Reader): () => void {
    const entry = { roomId, reader };
    this.opened.push(entry);
    this.reload(roomId);
    return () => void (this.opened = this.opened.filter((each) => each !== entry));
  }

  /** Resolves when the room has nothing more to fetch, or a fetch has failed and waits for its retry. */
  request(roomId: string, need: Need): Promise<void> {
    this.note(roomId, need);
    const running = this.fetching.get(roomId) ?? this.fetchAll(roomId);
    this.fetching.set(roomId, running);
    return running;
  }

  /** The fetch that is under way, if there is one. */
  fetchOf(roomId: string): Promise<void> | undefined {
    return this.fetching.get(roomId);
  }

  awaitsRetry(roomId: string): boolean {
    return this.needs.has(roomId) && !this.fetching.has(roomId);
  }

  /** After a connect. A room that is not open catches up when it is opened or its next message comes. */
  resume(): void {
    this.inStep.clear();
    for (const roomId of this.activeRooms()) void this.request(roomId, 'catchUp');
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
    if (timeline) void this.device.storage.set(`timeline/${roomId}`, this.asKept(timeline));
  }

  receive(message: Message): void {
    const { roomId, seq } = message;
    const known = this.get(roomId);
    const isFetching = this.fetching.has(roomId);
    // A late acknowledgement can be older than all that is held. It is in the history above.
    if (known?.hasOlder && seq < (known.messages[0]?.seq ?? 0) && seq <= known.throughSeq) return;
    // During a fetch the message is kept all the same, because the page may reach the room's end without it.
    if (known?.hasNewer && seq > known.throughSeq && !isFetching) {
      if (this.readerOf(roomId)?.isUnread(message)) this.put({ ...known, unreadBeyond: known.unreadBeyond + 1 });
      return;
    }
    const merged = withMessages(known ?? emptyTimeline(roomId, seq), [message]);
    const timeline = this.inStep.has(roomId) ? advanced(merged) : merged;
    this.put(timeline);
    if (!known && !isFetching) this.reload(roomId);
    else if (!isFetching && (hasGap(timeline) || !this.inStep.has(roomId))) void this.request(roomId, 'catchUp');
  }

  change(message: Message): void {
    const { roomId, seq } = message;
    const known = this.get(roomId);
    if (known && reaches(known, seq)) this.receive(message);
    // The page on its way may hold this message as it was before.
    else if (this.fetching.has(roomId)) this.note(roomId, 'catchUp');
  }

  /** A room on screen reloads, and any other loses its saved copy. */
  outdate(roomId: string): void {
    if (this.activeRooms().has(roomId)) this.reload(roomId);
    else this.forget(roomId);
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
    for (const roomId of this.activeRooms()) this.reload(roomId);
  }

  private all(): Timeline[] {
    return Object.values(this.store.getState()).filter((timeline) => !!timeline);
  }

  private activeRooms(): Set<string> {
    return new Set([...this.opened.map(({ roomId }) => roomId), ...this.fetching.keys(), ...this.needs.keys()]);
  }

  private isOpen(roomId: string): boolean {
    return this.opened.some((each) => each.roomId === roomId);
  }

  private readerOf(roomId: string): Reader | undefined {
    return this.opened.findLast((each) => each.roomId === roomId)?.reader;
  }

  private reload(roomId: string): void {
    void this.request(roomId, this.readerOf(roomId)?.reload() ?? LATEST);
  }

  /** A room that was left half read keeps more, so that the place is still there offline. */
  private asKept(timeline: Timeline): Timeline {
    return trimmed(timeline, timeline.hasNewer ? 2 * KEPT.messages : KEPT.messages);
  }

  private put(timeline: Timeline): void {
    const { roomId } = timeline;
    if (!this.get(roomId)) {
      const closed = this.all().filter((each) => !this.isOpen(each.roomId));
      for (const old of closed.sort((a, b) => lastActive(b) - lastActive(a)).slice(KEPT.rooms)) this.forget(old.roomId);
    }
    if (!this.unsaved.has(roomId))
      this.unsaved.set(
        roomId,
        setTimeout(() => this.save(roomId), SAVE_AFTER_MS),
      );
    const reader = this.readerOf(roomId);
    const span = reader?.span();
    const near = reader && span ? trimmedAround(timeline, span, (message) => reader.isUnread(message)) : timeline;
    this.store.setState({ [roomId]: this.isOpen(roomId) ? near : this.asKept(timeline) });
  }

  /** A jump makes the needs before it pointless. */
  private note(roomId: string, need: Need): void {
    if (need !== 'older') this.inStep.delete(roomId);
    const earlier = typeof need === 'string' ? (this.needs.get(roomId) ?? []) : [];
    this.needs.set(roomId, [...new Set([...earlier, need])]);
  }

  private takeNeed(roomId: string): Need | undefined {
    const [need, ...rest] = this.needs.get(roomId) ?? [];
    if (rest.length > 0) this.needs.set(roomId, rest);
    else this.needs.delete(roomId);
    return need;
  }

  private isJumpWaiting(roomId: string): boolean {
    return typeof this.needs.get(roomId)?.[0] === 'object';
  }

  /** One fetch at a time for each room, for as long as there is a need. */
  private async fetchAll(roomId: string): Promise<void> {
    for (let need, pages = 1; (need = this.takeNeed(roomId)); pages += 1) {
      try {
        await this.fetch(roomId, need, pages < CATCH_UP_PAGES ? 'catchUp' : LATEST);
      } catch (error) {
        if (error instanceof ServerRefusal && error.status === 404) this.forget(roomId);
        else if (!this.isJumpWaiting(roomId)) {
          const isDropped = typeof need === 'object' && need.onFailed?.() === 'drop';
          this.needs.set(roomId, [...new Set([isDropped ? 'catchUp' : need, ...(this.needs.get(roomId) ?? [])])]);
          this.retryLater();
          break;
        }
      }
    }
    this.fetching.delete(roomId);
  }

  private async fetch(roomId: string, need: Need, ifBehind: Need): Promise<void> {
    const known = this.get(roomId);
    if (typeof need === 'object') await this.fetchJump(roomId, need);
    else if (!known) await this.fetchJump(roomId, this.readerOf(roomId)?.reload() ?? LATEST);
    else if (need === 'older') await this.fetchOlder(known);
    else await this.fetchNext(known, need === 'catchUp' && known.hasNewer, ifBehind);

    const fetched = this.get(roomId);
    if (!fetched || this.needs.get(roomId)?.some((each) => each !== 'older')) return;
    const timeline = advanced(fetched);
    if (timeline !== fetched) this.put(timeline);
    if (hasGap(timeline)) this.note(roomId, 'catchUp');
    else this.inStep.add(roomId);
  }

  private async fetchJump(roomId: string, { range, onLoaded }: Jump): Promise<void> {
    const page = await this.device.transport.fetchMessages(roomId, { ...range, limit: PAGE });
    if (this.isJumpWaiting(roomId)) return;
    // On the latest page, the cursor leads to older messages.
    const isLatest = range.around === undefined && page.firstUnreadSeq === null;
    this.put(fromPage(roomId, this.get(roomId), page, !isLatest && page.nextCursor !== null));
    onLoaded?.(page);
  }

  private async fetchOlder({ roomId, messages, hasOlder }: Timeline): Promise<void> {
    if (!hasOlder) return;
    const before = messages[0]?.seq;
    const page = await this.device.transport.fetchMessages(roomId, { before, limit: PAGE });
    const known = this.get(roomId);
    // If the start was trimmed meanwhile, this page would not join on to it.
    if (known && known.messages[0]?.seq === before)
      this.put({ ...withMessages(known, page.items), hasOlder: page.hasOlder });
  }

  private async fetchNext(
    { roomId, throughSeq: after, revision }: Timeline,
    isChangesOnly: boolean,
    ifBehind: Need,
  ): Promise<void> {
    const range = { after, before: isChangesOnly ? after + 1 : undefined, changedAfter: revision, limit: PAGE };
    const page = await this.device.transport.fetchMessages(roomId, range);
    const known = this.get(roomId);
    if (!known) return;
    // The end was trimmed meanwhile, so this page does not join on to it.
    if (known.throughSeq < after) return this.note(roomId, 'catchUp');
    const isBehind = page.nextCursor !== null;
    // A reader gets the following pages by scrolling to them.
    const hasNewer = isChangesOnly || (isBehind && !!this.readerOf(roomId));
    this.put(withNextPage(known, page, hasNewer));
    if (isBehind && !hasNewer) this.note(roomId, ifBehind);
  }

  /** Without a connection there is nothing to wait for but `resume`. */
  private retryLater(): void {
    clearTimeout(this.retry);
    if (!this.device.transport.isConnected()) return;
    this.retry = setTimeout(() => {
      for (const roomId of [...this.needs.keys()]) void this.request(roomId, 'catchUp');
    }, this.device.retryMs);
  }
}
