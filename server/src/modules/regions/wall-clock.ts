import { addDays } from '@hanin/contract/time';
import { Temporal } from 'temporal-polyfill';

/** The moment that a zone's wall clock shows a time. An hour that daylight saving skips moves forward. */
export function momentOf(local: string, timeZone: string): Date {
  return new Date(Temporal.PlainDateTime.from(local).toZonedDateTime(timeZone).epochMilliseconds);
}

/** A calendar day in a zone, from its first moment up to the next day's. */
export function daySpan(day: string, timeZone: string): { from: Date; until: Date } {
  return { from: momentOf(day, timeZone), until: momentOf(addDays(day, 1), timeZone) };
}
