import { commonErrors } from '@hanin/contract/errors';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './refusal';

/** A cap on request rate. Product rules, such as two urgent posts a day, are not these. */
export interface RateRule {
  name: string;
  points: number;
  seconds: number;
}

export const WRITE_RATE: RateRule = { name: 'write', points: 120, seconds: 60 };
export const EVENT_RATE: RateRule = { name: 'event', points: 300, seconds: 30 };

export interface RateLimiter {
  /** Counts one use, and refuses with 429 past the rule's limit. */
  consume(rule: RateRule, key: string): Promise<void>;
}

export function createRateLimiter(scale: number): RateLimiter {
  const limiters = new Map<string, RateLimiterMemory>();
  return {
    async consume({ name, points, seconds }, key) {
      let limiter = limiters.get(name);
      if (!limiter) {
        limiter = new RateLimiterMemory({ points: Math.ceil(points * scale), duration: seconds });
        limiters.set(name, limiter);
      }
      try {
        await limiter.consume(key);
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        throw new Refusal(commonErrors.rate_limited, { slots: { seconds: Math.ceil(outcome.msBeforeNext / 1000) } });
      }
    },
  };
}
