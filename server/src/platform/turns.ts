import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';

type InTurn = <Result>(key: string, work: () => Promise<Result>) => Promise<Result>;

/** Makes a function that runs only so many pieces of work at once under each key. The rest wait in order. */
export function takingTurns(atOnce: number): InTurn {
  const lines = new LRUCache<string, LimitFunction>({ max: 10_000, memoMethod: () => pLimit(atOnce) });
  return (key, work) => lines.memo(key)(work);
}
