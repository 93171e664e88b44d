import { addDays } from '@hanin/contract/time';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

/** The same few days are asked for all the time, and each conversion costs as much as a small query. */
const moments = new LRUCache<string, number>({ max: 10_000 });

/** The moment that a zone's wall clock shows a time. An hour that daylight saving skips moves forward. */
export function momentOf(local: string, timeZone: string): Date {
  const key = `${local} ${timeZone}`;
  const moment = moments.get(key) ?? Temporal.PlainDateTime.from(local).toZonedDateTime(timeZone).epochMilliseconds;
  moments.set(key, moment);
  return new Date(moment);
}

/** A calendar day in a zone, from its first moment up to the next day's. */
export function daySpan(day: string, timeZone: string): { from: Date; until: Date } {
  return { from: momentOf(day, timeZone), until: momentOf(addDays(day, 1), timeZone) };
}
