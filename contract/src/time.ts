import * as z from 'zod';
import { readDate, readDateTime, type DateReading } from './typed-dates';
import { problem } from './validation';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A moment in a response: the server hands in a Date, clients read ISO 8601 in UTC. */
export const Instant = z
  .date()
  .transform((date) => date.toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

/** Whether the text is a real date in exactly the form `2027-07-10`. */
export function isCalendarDate(value: string): boolean {
  return readDate(value) === value;
}

/** A string that is rewritten in its standard form, or refused with the reason why it could not be read. */
function typed(read: (text: string) => DateReading): z.ZodString {
  return z
    .string()
    .overwrite((text) => {
      const reading = read(text);
      return typeof reading === 'string' ? reading : text;
    })
    .superRefine((text, context) => {
      const reading = read(text);
      if (typeof reading !== 'string') context.addIssue({ code: 'custom', ...problem(reading) });
    });
}

/** `2027-07-10`, from any spelling that can mean only that day. */
export const LocalDate = typed(readDate);

/** `2027-07-10T19:00`, on the wall clock of a region. */
export const LocalDateTime = typed(readDateTime);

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

function readWallClock(at: Date, timeZone: string): string {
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
  const part = Object.fromEntries(format.formatToParts(at).map(({ type, value }) => [type, value]));
  return `${part.year}-${part.month}-${part.day}T${part.hour === '24' ? '00' : part.hour}:${part.minute}`;
}

/** `Intl` is slow, and the same few minutes are asked for again and again. */
const wallClocks = new Map<string, string>();
const WALL_CLOCKS_KEPT = 2000;

/** The wall clock of a zone at a moment, as `2027-07-10T19:00`. */
export function wallClock(at: number | string | Date, timeZone: string): string {
  const moment = new Date(at);
  const key = `${Math.floor(moment.getTime() / MINUTE)} ${timeZone}`;
  const reading = wallClocks.get(key) ?? readWallClock(moment, timeZone);
  if (wallClocks.size >= WALL_CLOCKS_KEPT) wallClocks.clear();
  wallClocks.set(key, reading);
  return reading;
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

/** Some day that has this weekday, for putting the weekday into words. */
export function dayWithWeekday(weekday: number): string {
  return addDays('2023-01-01', weekday);
}
