import type { Message, MessagePage } from '@hanin/contract/chat';

/** What the device holds of one room. */
export interface Timeline {
  roomId: string;
  /** In seq order. Any above the cursor came early, and wait for the catch-up. */
  messages: Message[];
  /** The cursor: nothing is missing between the first message and this seq. */
  throughSeq: number;
  hasOlder: boolean;
}

/** A deletion is final, so it wins against a page that was read before it. */
export function withMessages(timeline: Timeline, more: Message[]): Timeline {
  const [first] = more;
  if (first && more.length === 1 && first.seq > (timeline.messages.at(-1)?.seq ?? 0))
    return { ...timeline, messages: [...timeline.messages, first] };
  const bySeq = new Map(timeline.messages.map((message) => [message.seq, message]));
  for (const message of more)
    if (message.state === 'deleted' || bySeq.get(message.seq)?.state !== 'deleted') bySeq.set(message.seq, message);
  return { ...timeline, messages: [...bySeq.values()].sort((a, b) => a.seq - b.seq) };
}

/** Takes in changes only to messages that it holds, as others would leave a hole. */
export function withChanges(timeline: Timeline, changed: Message[]): Timeline {
  const first = timeline.messages[0]?.seq ?? Infinity;
  const held = changed.filter(({ seq }) => seq >= first);
  return held.length > 0 ? withMessages(timeline, held) : timeline;
}

export function withNextPage(timeline: Timeline, page: MessagePage): Timeline {
  const throughSeq = Math.max(timeline.throughSeq, page.throughSeq);
  return { ...withChanges(withMessages(timeline, page.items), page.changed), throughSeq };
}

/** Starts again from the latest page, keeping what has arrived since the server read it. */
export function fromLatestPage(roomId: string, known: Timeline | undefined, page: MessagePage): Timeline {
  const onPage = new Set(page.items.map(({ seq }) => seq));
  const messages = (known?.messages ?? []).filter(({ seq }) => seq > page.throughSeq || onPage.has(seq));
  return withMessages(
    { roomId, messages, throughSeq: page.throughSeq, hasOlder: page.nextCursor !== null },
    page.items,
  );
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

/** A message that came early is not shown out of turn, unless it is the reader's own and so was showing already. */
export function shownMessages(timeline: Timeline | undefined, readerId: string, through = Infinity): Message[] {
  const last = Math.min(timeline?.throughSeq ?? 0, through);
  return (timeline?.messages ?? []).filter(({ seq, senderId }) => seq <= last || senderId === readerId);
}
