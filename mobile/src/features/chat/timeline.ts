import { CHANGES_LIMIT, type Message, type MessagePage } from '@hanin/contract/chat';
import { countsAsUnread } from '@hanin/contract/messages';

/** What the device holds of one room: an unbroken stretch of its history. */
export interface Timeline {
  roomId: string;
  /** In seq order. Any above the cursor came early, and wait for the catch-up. */
  messages: Message[];
  /** The cursor: nothing is missing between the first message and this seq. */
  throughSeq: number;
  /** The messages have every change up to this revision of the room. */
  revision: number;
  hasOlder: boolean;
  /** The stretch stops short of the room's end, so live messages are only counted. */
  hasNewer: boolean;
  /** How many unread messages follow the stretch. */
  unreadBeyond: number;
}

/** The first and last messages on screen. */
export interface Span {
  firstSeq: number;
  lastSeq: number;
}

/** Once a side of the screen has more than `most` messages, it is cut back to `kept`. */
const OFF_SCREEN = { most: 150, kept: 75 };

export function emptyTimeline(roomId: string, throughSeq: number): Timeline {
  return { roomId, messages: [], throughSeq, revision: 0, hasOlder: throughSeq > 1, hasNewer: false, unreadBeyond: 0 };
}

/** Fills in the fields that version 1.0.0 did not save. */
export function fromSaved(saved: Timeline): Timeline {
  const upgraded = (message: Message): Message =>
    Object.assign(
      { revision: 0, photoUrls: message.photoUrl ? [message.photoUrl] : [], mentions: [], reactions: [] },
      message,
    );
  return { ...emptyTimeline(saved.roomId, 0), ...saved, messages: saved.messages.map(upgraded) };
}

/** A page can be older than a live event. A deletion is final, and otherwise the higher revision wins. */
function later(held: Message | undefined, arrived: Message): Message {
  if (!held || arrived.state === 'deleted') return arrived;
  return held.state === 'deleted' || held.revision > arrived.revision ? held : arrived;
}

export function withMessages(timeline: Timeline, more: Message[]): Timeline {
  const [first] = more;
  if (!first) return timeline;
  if (more.length === 1 && first.seq > (timeline.messages.at(-1)?.seq ?? 0))
    return { ...timeline, messages: [...timeline.messages, first] };
  const bySeq = new Map(timeline.messages.map((message) => [message.seq, message]));
  for (const message of more) bySeq.set(message.seq, later(bySeq.get(message.seq), message));
  return { ...timeline, messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq) };
}

/** Whether a message belongs in the stretch. Taking in any other would leave a hole. */
export function reaches({ messages, hasNewer, throughSeq }: Timeline, seq: number): boolean {
  return seq >= (messages[0]?.seq ?? Infinity) && (!hasNewer || seq <= throughSeq);
}

/** With `hasNewer`, messages that came early can no longer join on. */
function endingAt(timeline: Timeline, page: MessagePage, hasNewer: boolean): Timeline {
  const { messages, throughSeq } = timeline;
  return {
    ...timeline,
    messages: hasNewer ? messages.filter(({ seq }) => seq <= throughSeq) : messages,
    revision: page.revision,
    hasNewer,
    unreadBeyond: hasNewer ? page.unreadBeyond : 0,
  };
}

export function withNextPage(timeline: Timeline, page: MessagePage, hasNewer: boolean): Timeline {
  const changed = page.changed.filter(({ seq }) => reaches(timeline, seq));
  const { messages } = withMessages(timeline, [...changed, ...page.items]);
  // A full list of changes was cut short, so the messages before it may be out of date.
  const trustedFrom = changed.length === CHANGES_LIMIT ? (changed.at(-1)?.seq ?? 0) : 0;
  const extended = {
    ...timeline,
    messages: trustedFrom > 0 ? messages.filter(({ seq }) => seq >= trustedFrom) : messages,
    hasOlder: timeline.hasOlder || trustedFrom > 0,
    throughSeq: Math.max(timeline.throughSeq, page.throughSeq),
  };
  return endingAt(extended, page, hasNewer);
}

/** Starts again from one page, keeping what has arrived since the server read it. */
export function fromPage(roomId: string, known: Timeline | undefined, page: MessagePage, hasNewer: boolean): Timeline {
  const onPage = new Set(page.items.map(({ seq }) => seq));
  const messages = (known?.messages ?? []).filter(({ seq }) => seq > page.throughSeq || onPage.has(seq));
  const kept = { ...emptyTimeline(roomId, page.throughSeq), messages, hasOlder: page.hasOlder };
  return endingAt(withMessages(kept, page.items), page, hasNewer);
}

/** Moves the cursor over the messages that follow it without a gap. */
export function advanced(timeline: Timeline): Timeline {
  let { throughSeq } = timeline;
  for (const { seq } of timeline.messages) if (seq === throughSeq + 1) throughSeq = seq;
  return throughSeq === timeline.throughSeq ? timeline : { ...timeline, throughSeq };
}

export function hasGap({ messages, throughSeq }: Timeline): boolean {
  return (messages.at(-1)?.seq ?? 0) > throughSeq;
}

export function trimmed(timeline: Timeline, keep: number): Timeline {
  const cut = timeline.messages.filter(({ seq }) => seq <= timeline.throughSeq).length - keep;
  return cut > 0 ? { ...timeline, messages: timeline.messages.slice(cut), hasOlder: true } : timeline;
}

/** Lets go of messages far from the screen, so that reading thousands costs no more than reading a few hundred. */
export function trimmedAround(timeline: Timeline, span: Span, isUnread: (message: Message) => boolean): Timeline {
  const above = timeline.messages.filter(({ seq }) => seq < span.firstSeq).length;
  const below = timeline.messages.filter(({ seq }) => seq > span.lastSeq && seq <= timeline.throughSeq);
  const near =
    above > OFF_SCREEN.most
      ? { ...timeline, messages: timeline.messages.slice(above - OFF_SCREEN.kept), hasOlder: true }
      : timeline;
  const throughSeq = below.length > OFF_SCREEN.most ? below[OFF_SCREEN.kept]?.seq : undefined;
  if (throughSeq === undefined) return near;
  return {
    ...near,
    messages: near.messages.filter(({ seq }) => seq <= throughSeq),
    throughSeq,
    hasNewer: true,
    unreadBeyond: near.unreadBeyond + near.messages.filter((each) => each.seq > throughSeq && isUnread(each)).length,
  };
}

/** A message that came early is not shown out of turn, unless it is the reader's own and so was showing already. */
export function shownMessages(timeline: Timeline | undefined, readerId: string): Message[] {
  return timeline?.messages.filter(({ seq, senderId }) => seq <= timeline.throughSeq || senderId === readerId) ?? [];
}

/** What follows a read mark. Undefined if the mark lies outside the stretch, so that the device cannot tell. */
export function unreadAfter(
  timeline: Timeline | undefined,
  readSeq: number,
  readerId: string,
): { firstSeq: number | undefined; count: number } | undefined {
  if (!timeline || (timeline.hasOlder && (timeline.messages[0]?.seq ?? Infinity) > readSeq + 1)) return undefined;
  if (timeline.hasNewer && readSeq > timeline.throughSeq) return undefined;
  const held = shownMessages(timeline, readerId).filter((each) => each.seq > readSeq && countsAsUnread(each, readerId));
  return { firstSeq: held[0]?.seq, count: held.length + timeline.unreadBeyond };
}
