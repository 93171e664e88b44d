import { createHash } from 'node:crypto';
import { commonErrors } from '@hanin/contract/errors';
import type { Localized } from '@hanin/contract/language';
import { getTableName } from 'drizzle-orm';
import type { Logger } from 'pino';
import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Cluster } from './cluster/cluster';
import { createPool } from './database/postgres';
import { Refusal } from './refusal';
import type { Settings } from './settings';
import { rateCounts } from './tables';

/** A limit on the rate of requests. Product rules, such as two urgent posts a day, are enforced by their modules. */
export interface RateRule {
  name: string;
  points: number;
  seconds: number;
}

export const READ_RATE: RateRule = { name: 'read', points: 600, seconds: 30 };
/** For reads that need no sign-in. It is per address, and many members can share one. */
export const PUBLIC_READ_RATE: RateRule = { name: 'public-read', points: 3000, seconds: 30 };
/** Per address, for calls whose sign-in is missing or has ended. */
export const STRANGER_RATE: RateRule = { name: 'stranger', points: 600, seconds: 30 };
export const WRITE_RATE: RateRule = { name: 'write', points: 120, seconds: 60 };
export const EVENT_RATE: RateRule = { name: 'event', points: 300, seconds: 30 };
export const CONNECT_RATE: RateRule = { name: 'connect', points: 120, seconds: 60 };

/** Rules with at least this long a period, such as the one for password guesses, are counted exactly in PostgreSQL. */
const STORED_FROM_SECONDS = 600;
/** Shorter rules are counted in memory, and each process tells the others its counts this often. */
const SHARE_EVERY_MS = 100;

export interface RateLimiter {
  /** Counts one use, and refuses with 429 past the rule's limit. */
  consume(rule: RateRule, key: string): Promise<void>;
  close(): Promise<void>;
}

const RELATIVE = { ko: new Intl.RelativeTimeFormat('ko'), en: new Intl.RelativeTimeFormat('en') };

function after(seconds: number): Localized {
  const wait = seconds < 90 ? ([seconds, 'second'] as const) : ([Math.ceil(seconds / 60), 'minute'] as const);
  return { ko: RELATIVE.ko.format(wait[0], wait[1]), en: RELATIVE.en.format(wait[0], wait[1]) };
}

type Tally = [rule: RateRule, key: string, uses: number];

export function createRateLimiter(settings: Settings, cluster: Cluster, log: Logger): RateLimiter {
  // The limiter has its own connections, so that a request is still counted if its transaction rolls back.
  const pool = settings.DATABASE_URL ? createPool(settings.DATABASE_URL, 2, log) : undefined;
  const limiters = new Map<string, RateLimiterMemory | RateLimiterPostgres>();
  const unshared = new Map<string, Tally>();
  const isStored = (rule: RateRule): boolean => !!pool && rule.seconds >= STORED_FROM_SECONDS;

  function limiterOf(rule: RateRule): RateLimiterMemory | RateLimiterPostgres {
    let limiter = limiters.get(rule.name);
    if (limiter) return limiter;
    const points = Math.ceil(rule.points * settings.RATE_LIMIT_SCALE);
    const options = { keyPrefix: rule.name, points, duration: rule.seconds };
    limiter = isStored(rule)
      ? new RateLimiterPostgres({
          ...options,
          storeClient: pool,
          storeType: 'pool',
          tableName: getTableName(rateCounts),
          tableCreated: true,
          inMemoryBlockOnConsumed: points + 1,
        })
      : new RateLimiterMemory(options);
    limiters.set(rule.name, limiter);
    return limiter;
  }

  function share(): void {
    cluster.publish('rates', [...unshared.values()]);
    unshared.clear();
  }

  function tally(rule: RateRule, key: string): void {
    if (unshared.size === 0) setTimeout(share, SHARE_EVERY_MS).unref();
    const id = `${rule.name} ${key}`;
    unshared.set(id, [rule, key, (unshared.get(id)?.[2] ?? 0) + 1]);
  }

  cluster.subscribe<Tally[]>('rates', (tallies) => {
    for (const [rule, key, uses] of tallies) void limiterOf(rule).penalty(key, uses);
  });

  return {
    async consume(rule, key) {
      try {
        // A stored key is hashed, because it may contain an email address and an IP address.
        await limiterOf(rule).consume(isStored(rule) ? createHash('sha256').update(key).digest('base64url') : key);
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const seconds = Math.ceil(outcome.msBeforeNext / 1000);
        throw new Refusal(commonErrors.rate_limited, { slots: { seconds, when: after(seconds) } });
      }
      if (cluster.peerCount() > 0 && !isStored(rule)) tally(rule, key);
    },
    close: async () => pool?.end(),
  };
}
