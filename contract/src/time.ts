import * as z from 'zod';
import { problem } from './validation';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A moment in a response: the server hands in a Date, clients read ISO 8601 in UTC. */
export const Instant = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

export function isCalendarDate(value: string): boolean {
  return /^(19|2\d)\d\d-/.test(value) && z.regexes.date.test(value);
}

const NO_SUCH_DATE = problem({ ko: '달력에 없는 날짜나 시간이에요.', en: 'That is not a real date or time.' });

/** `2027-07-10` */
export const LocalDate = z.string().refine(isCalendarDate, NO_SUCH_DATE);

/** `2027-07-10T19:00`, on the wall clock of a region. */
export const LocalDateTime = z
  .string()
  .refine(
    (value) => isCalendarDate(value.slice(0, 10)) && /^T([01]\d|2[0-3]):[0-5]\d$/.test(value.slice(10)),
    NO_SUCH_DATE,
  );

/** Zones of our regions that an older phone may not know, each with an older name that keeps the same time. */
const EQUIVALENT_ZONES: Readonly<Record<string, string>> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
};

function isKnownZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The name under which this device knows a zone. Undefined, which stands for the device's own zone, if it has none. */
export function knownZone(timeZone: string): string | undefined {
  return [timeZone, EQUIVALENT_ZONES[timeZone]].find((name) => name && isKnownZone(name));
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** The wall clock of a zone at a moment, as `2027-07-10T19:00`. */
export function wallClock(at: number | string | Date, timeZone: string): string {
  let format = formats.get(timeZone);
  if (!format) {
    // Numeric en-US parts are the ones that every engine, Hermes on iOS included, splits alike.
    const two = '2-digit';
    format = new Intl.DateTimeFormat('en-US', {
      timeZone: knownZone(timeZone),
      hour12: false,
      year: 'numeric',
      month: two,
      day: two,
      hour: two,
      minute: two,
    });
    formats.set(timeZone, format);
  }
  const part = Object.fromEntries(format.formatToParts(new Date(at)).map(({ type, value }) => [type, value]));
  return `${part.year}-${part.month}-${part.day}T${part.hour === '24' ? '00' : part.hour}:${part.minute}`;
}

export function localDay(at: number | string | Date, timeZone: string): string {
  return wallClock(at, timeZone).slice(0, 10);
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(`${day}T00:00Z`) + days * DAY).toISOString().slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(day: string): number {
  return new Date(`${day.slice(0, 10)}T00:00Z`).getUTCDay();
}
