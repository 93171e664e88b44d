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

/** The moment that a calendar day ends in a zone, which is the next day's first. */
export function endOfDay(day: string, timeZone: string): Date {
  return momentOf(addDays(day, 1), timeZone);
}
