import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';

const lines = new LRUCache<string, LimitFunction>({ max: 10_000, memoMethod: () => pLimit(1) });

/** Runs `work` once all earlier work under the same key has ended. */
export function inTurn<Result>(key: string, work: () => Promise<Result>): Promise<Result> {
  return lines.memo(key)(work);
}
