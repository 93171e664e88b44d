import { LRUCache } from 'lru-cache';

/** The longest that an event waits for earlier ones. After that it is delivered, and apps fetch whatever is missing. */
const GAP_WAIT_MS = 1000;
/** How long the first event seen in a stream waits, in case an earlier one is still on its way. */
const FIRST_WAIT_MS = 200;

/** An event's place in a stream whose events are numbered 1, 2, 3… as they commit. */
export interface Position {
  stream: string;
  seq: number;
}

interface Stream {
  next?: number;
  held: Map<number, () => void>;
}

export interface Sequencer {
  follows(stream: string): boolean;
  /** Runs `deliver` once those before it in the stream have run. */
  add(position: Position, deliver: () => void): void;
}

/** Puts events back in order. They can arrive out of order, because those from another process take longer. */
export function createSequencer(): Sequencer {
  const streams = new LRUCache<string, Stream>({ max: 50_000 });

  function release(stream: Stream, from: number): void {
    for (stream.next = from; stream.held.has(stream.next); stream.next += 1) {
      stream.held.get(stream.next)?.();
      stream.held.delete(stream.next);
    }
  }

  function releaseLowest(stream: Stream): void {
    release(stream, Math.min(...stream.held.keys()));
  }

  function hold(stream: Stream, seq: number): void {
    if (stream.next === undefined && stream.held.size === 1)
      setTimeout(() => stream.next === undefined && releaseLowest(stream), FIRST_WAIT_MS).unref();
    setTimeout(() => {
      while (stream.held.has(seq)) releaseLowest(stream);
    }, GAP_WAIT_MS).unref();
  }

  return {
    follows: (name) => streams.has(name),
    add({ stream: name, seq }, deliver) {
      const stream: Stream = streams.get(name) ?? { held: new Map() };
      streams.set(name, stream);
      if (stream.next !== undefined && seq < stream.next) return deliver();
      stream.held.set(seq, deliver);
      if (seq === (stream.next ?? 1)) release(stream, seq);
      else hold(stream, seq);
    },
  };
}
