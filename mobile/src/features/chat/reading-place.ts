import type { Message, MessagePage } from '@hanin/contract/chat';
import { countsAsUnread } from '@hanin/contract/messages';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ChatClient } from './chat-client';
import { unreadAfter, type Span, type Timeline } from './timeline';
import type { Jump, Reader } from './timelines';

/** A busy room is marked read at most this often. */
const MARK_EVERY_MS = 300;
const HIGHLIGHT_MS = 2500;
/** The next page loads once fewer messages than this are left beyond the screen. */
const LOAD_WITHIN = 20;
/** If more than this come at once, following them would scroll some past unseen. */
const MOST_FOLLOWED = 3;

interface PlaceState {
  /** Where the list starts: at a message, or else at the end. A new key starts it afresh. Null until that is known. */
  start: { key: number; seq?: number; showsContext?: boolean } | null;
  /** The "new messages" line stands above this message. */
  dividerSeq?: number;
  highlightSeq?: number;
  /** Where the member was before they followed a quote. */
  returnSeq?: number;
  readSeq: number;
  isAtEnd: boolean;
  /** The room's screen is in front, and so is the app. */
  isOnScreen: boolean;
  /** The read mark follows the screen. After a jump it does not, until no unread message is left above the screen. */
  isReading: boolean;
}

interface Listeners {
  /** `unread` is how many messages remain, if the device can tell. */
  onRead(seq: number, unread: number | undefined): void;
  onJumpFailed(cause: 'unreachable' | 'unseen'): void;
}

/** Where a member is in one room: where it opens, where jumps lead, and how far they have read. */
export class ReadingPlace implements Reader {
  readonly store: StoreApi<PlaceState>;
  private seen: Span | undefined;
  /** The marks that were sent before the server said where the room opens. */
  private readonly earlyMarks = new Set<number>();
  private isAwaitingPage = false;
  private wasLeftAtEnd = false;
  private jump: Jump | undefined;
  private markTimer: ReturnType<typeof setTimeout> | undefined;
  private highlightTimer: ReturnType<typeof setTimeout> | undefined;

  /** Starts from what the device holds, if that includes the place. `readSeq` may be out of date. */
  constructor(
    private readonly client: ChatClient,
    readonly roomId: string,
    readSeq: number,
    private readonly listeners: Listeners,
  ) {
    const known = { readSeq: Math.max(readSeq, client.readSeqOf(roomId)), isAtEnd: false, isReading: false };
    this.store = createStore<PlaceState>(() => ({ ...known, isOnScreen: false, start: null }));
    if (!this.showFirstUnread() && this.unread() && !this.timeline()?.hasNewer) this.show(undefined);
  }

  /** Asks the server for the first unread message. Returns the function that closes the room. */
  open(): () => void {
    const { timelines } = this.client;
    this.setJump(
      { unreadAfter: this.state().readSeq },
      (page) => this.land(page),
      () => {
        if (!this.state().start && this.timeline()) this.show(undefined);
        return 'retry';
      },
    );
    const close = timelines.open(this.roomId, this);
    const unsubscribe = timelines.store.subscribe((_all, before) => this.follow(before[this.roomId]));
    // The mark also moves with "Mark all read", and on the member's other devices.
    const stopFollowingMark = this.client.presence.subscribe(() =>
      this.store.setState(({ readSeq }) => ({ readSeq: Math.max(readSeq, this.client.readSeqOf(this.roomId)) })),
    );
    return () => {
      stopFollowingMark();
      clearTimeout(this.highlightTimer);
      this.sendMark();
      unsubscribe();
      close();
    };
  }

  setOnScreen(isOnScreen: boolean): void {
    this.store.setState({ isOnScreen });
    if (!isOnScreen) {
      this.wasLeftAtEnd = this.state().isAtEnd;
      this.store.setState({ isReading: false });
      this.sendMark();
    } else if (!this.wasLeftAtEnd || this.jump || !this.showFirstUnread()) this.read();
  }

  /** The list reports what is on screen. */
  see({ isAtEnd: isAtListEnd, ...span }: Span & { isAtEnd: boolean }): void {
    this.seen = span;
    const isAtEnd = isAtListEnd && !this.timeline()?.hasNewer;
    const { returnSeq } = this.state();
    const isBack = returnSeq !== undefined && returnSeq >= span.firstSeq && returnSeq <= span.lastSeq;
    this.store.setState({ isAtEnd, returnSeq: isBack ? undefined : returnSeq });
    this.read();
  }

  /** Shows a message and highlights it. With `canReturn`, `goBack` leads to the present place. */
  jumpTo(seq: number, { canReturn = false } = {}): void {
    const here = this.state().isAtEnd ? this.seen?.lastSeq : this.seen?.firstSeq;
    const returnSeq = canReturn ? (this.state().returnSeq ?? here) : undefined;
    this.goTo(seq, () => {
      this.show(seq, true);
      this.store.setState({ highlightSeq: seq, returnSeq });
      clearTimeout(this.highlightTimer);
      this.highlightTimer = setTimeout(() => this.store.setState({ highlightSeq: undefined }), HIGHLIGHT_MS);
      if (!this.holds(seq)) this.listeners.onJumpFailed('unseen');
    });
  }

  goBack(): void {
    const { returnSeq } = this.state();
    if (returnSeq !== undefined) this.goTo(returnSeq, () => this.show(returnSeq));
  }

  /** The member chose to skip what lies between, so it counts as read. */
  jumpToEnd(): void {
    const arrive = (): void => {
      if (!this.state().isAtEnd) this.show(undefined);
      if (!this.jump) this.store.setState({ isReading: true });
      this.read();
    };
    if (!this.timeline()?.hasNewer) return arrive();
    this.load({}, arrive, () => this.show(undefined));
  }

  span(): Span | undefined {
    return this.jump ? undefined : this.seen;
  }

  isUnread(message: Message): boolean {
    return message.seq > this.state().readSeq && countsAsUnread(message, this.client.userId);
  }

  reload(): Jump {
    return this.jump ?? { range: { around: this.seen?.firstSeq ?? this.state().start?.seq } };
  }

  private state(): PlaceState {
    return this.store.getState();
  }

  private timeline(): Timeline | undefined {
    return this.client.timelines.get(this.roomId);
  }

  private unread(): ReturnType<typeof unreadAfter> {
    return unreadAfter(this.timeline(), this.state().readSeq, this.client.userId);
  }

  private holds(seq: number): boolean {
    const timeline = this.timeline();
    return !!timeline && seq <= timeline.throughSeq && timeline.messages.some((message) => message.seq === seq);
  }

  private show(seq: number | undefined, showsContext = false): void {
    this.seen = undefined;
    this.wasLeftAtEnd = false;
    const start = { key: (this.state().start?.key ?? 0) + 1, seq, showsContext };
    this.store.setState({ start, isAtEnd: seq === undefined, isReading: false, returnSeq: undefined });
  }

  /** Says whether the device holds the first unread message. */
  private showFirstUnread(): boolean {
    const dividerSeq = this.unread()?.firstSeq;
    if (dividerSeq === undefined) return false;
    this.show(dividerSeq, true);
    this.store.setState({ dividerSeq });
    return true;
  }

  private setJump(range: Jump['range'], onLoaded: (page: MessagePage) => void, onFailed: Jump['onFailed']): Jump {
    return (this.jump = {
      range,
      onFailed,
      onLoaded: (page) => {
        this.jump = undefined;
        onLoaded(page);
      },
    });
  }

  /** A jump that fails is not tried again, since it would take the member away later without warning. */
  private load(range: Jump['range'], onLoaded: () => void, onFailed: () => void): void {
    const jump = this.setJump(range, onLoaded, () => {
      if (!this.timeline()) return 'retry';
      this.jump = undefined;
      if (!this.state().start) this.show(undefined);
      onFailed();
      return 'drop';
    });
    void this.client.timelines.request(this.roomId, jump);
  }

  private goTo(seq: number, arrive: () => void): void {
    if (!this.jump && this.holds(seq)) arrive();
    else
      this.load({ around: seq }, arrive, () =>
        this.holds(seq) ? arrive() : this.listeners.onJumpFailed('unreachable'),
      );
  }

  /** The server has said where the unread messages begin. The list moves only if the saved copy had it wrong. */
  private land({ readSeq, firstUnreadSeq, throughSeq }: MessagePage): void {
    const { start, dividerSeq, readSeq: assumed } = this.state();
    const wasReadElsewhere = dividerSeq !== undefined && readSeq >= dividerSeq && !this.earlyMarks.has(readSeq);
    this.store.setState({ readSeq: Math.max(assumed, firstUnreadSeq === null ? throughSeq : firstUnreadSeq - 1) });
    if (dividerSeq !== undefined && !wasReadElsewhere) return this.read();
    if (this.showFirstUnread()) return;
    this.store.setState({ dividerSeq: undefined });
    if (!start || wasReadElsewhere) this.show(undefined);
  }

  /** A catch-up brings all that was missed in one step, and the member starts from the first of it. */
  private follow(before: Timeline | undefined): void {
    const hasGrown = !!before && (this.timeline()?.throughSeq ?? 0) > before.throughSeq;
    const { isAtEnd, isReading } = this.state();
    if (hasGrown && isAtEnd && isReading && !this.jump && (this.unread()?.count ?? 0) > MOST_FOLLOWED)
      this.showFirstUnread();
  }

  /** Marks what is on screen as read. */
  private read(): void {
    const [seen, timeline] = [this.seen, this.timeline()];
    if (!this.state().isOnScreen || !seen || !timeline) return;
    const unread = this.unread();
    if (unread && (unread.firstSeq ?? Infinity) >= seen.firstSeq) this.store.setState({ isReading: true });
    const readSeq = Math.min(seen.lastSeq, timeline.throughSeq);
    if (this.state().isReading && readSeq > this.state().readSeq) {
      this.store.setState({ readSeq });
      this.markTimer ??= setTimeout(() => this.sendMark(), MARK_EVERY_MS);
    }
    this.loadMore(seen, timeline);
  }

  /** Looks again after each fetch, since the screen may have moved meanwhile, or the page may have been short. */
  private loadMore(seen: Span, { messages, hasNewer, hasOlder }: Timeline): void {
    const { timelines } = this.client;
    const isNear = (isBeyond: (message: Message) => boolean): boolean => messages.filter(isBeyond).length < LOAD_WITHIN;
    const wantsNewer = hasNewer && isNear(({ seq }) => seq > seen.lastSeq);
    const wantsOlder = hasOlder && isNear(({ seq }) => seq < seen.firstSeq);
    if (!(wantsNewer || wantsOlder) || this.isAwaitingPage || timelines.awaitsRetry(this.roomId)) return;
    this.isAwaitingPage = true;
    void (timelines.fetchOf(this.roomId) ?? timelines.request(this.roomId, wantsNewer ? 'newer' : 'older')).then(() => {
      this.isAwaitingPage = false;
      this.read();
    });
  }

  private sendMark(): void {
    if (this.markTimer === undefined) return;
    clearTimeout(this.markTimer);
    this.markTimer = undefined;
    const { readSeq } = this.state();
    if (this.jump) this.earlyMarks.add(readSeq);
    this.client.markRead(this.roomId, readSeq);
    this.listeners.onRead(readSeq, this.unread()?.count);
  }
}
