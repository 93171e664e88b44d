import type { Language } from '@hanin/contract/language';
import { addDays, DAY, HOUR, localDay, MINUTE, wallClock } from '@hanin/contract/time';
import { deviceZone } from './device';
import { useLanguage } from './language';
import { defineStrings } from './strings';

const strings = defineStrings({
  today: ['오늘', 'Today'],
  tomorrow: ['내일', 'Tomorrow'],
  yesterday: ['어제', 'Yesterday'],
  morning: ['오전 {time}', '{time} AM'],
  afternoon: ['오후 {time}', '{time} PM'],
  hours: ['{count}시간', '{count} hr'],
  minutes: ['{count}분', '{count} min'],
  justNow: ['방금', 'Just now'],
  ago: ['{span} 전', '{span} ago'],
  days: ['{count}일', '{count} days', '1 day'],
});

export const DEVICE_ZONE = deviceZone();

/** `local` is a wall-clock string: `2027-01-09` or `2027-01-09T10:00`. See `wallClock` in the contract. */
interface Dates {
  /** 오전 10:00 */
  time(local: string): string;
  /** 1월 9일 (토) */
  day(local: string): string;
  /** 1월 9일 (토) 오전 10:00 */
  dayTime(local: string): string;
  /** 1월 9일 토요일 */
  longDay(local: string): string;
  /** 2027년 1월 */
  month(local: string): string;
  /** 1월 */
  shortMonth(local: string): string;
  /** 1월 9일 */
  shortDay(local: string): string;
  /** 토 */
  shortWeekday(local: string): string;
  /** 토요일 */
  weekday(local: string): string;
  /** 오늘, 내일 or 어제 in that zone, if it is one of them. */
  nearDay(local: string, timeZone: string, now: number): string | undefined;
  /** 1시간 30분 */
  duration(minutes: number): string;
  /** 1월 9일 (토) 오전 10:00, for an instant, in the device's zone. */
  moment(instant: string): string;
  /** 12분 전, and a date once it is a week old. */
  ago(instant: string, now: number): string;
}

function createDates(language: Language): Dates {
  const t = strings[language];
  const dateAs = (options: Intl.DateTimeFormatOptions): ((local: string) => string) => {
    let format: Intl.DateTimeFormat | undefined;
    return (local) =>
      (format ??= new Intl.DateTimeFormat(language, { ...options, timeZone: 'UTC' })).format(
        new Date(`${local.slice(0, 10)}T00:00Z`),
      );
  };
  const day = dateAs({ month: 'short', day: 'numeric', weekday: 'short' });

  const dates: Dates = {
    day,
    dayTime: (local) => `${day(local)} ${dates.time(local)}`,
    moment: (instant) => dates.dayTime(wallClock(instant, DEVICE_ZONE)),
    longDay: dateAs({ month: 'long', day: 'numeric', weekday: 'long' }),
    month: dateAs({ year: 'numeric', month: 'long' }),
    shortMonth: dateAs({ month: 'short' }),
    shortDay: dateAs({ month: 'short', day: 'numeric' }),
    shortWeekday: dateAs({ weekday: 'short' }),
    weekday: dateAs({ weekday: 'long' }),
    time(local) {
      const hour = Number(local.slice(11, 13));
      return t(hour < 12 ? 'morning' : 'afternoon', { time: `${hour % 12 || 12}:${local.slice(14, 16)}` });
    },
    nearDay(local, timeZone, now) {
      const today = localDay(now, timeZone);
      const name = (['yesterday', 'today', 'tomorrow'] as const).find((_name, index) =>
        local.startsWith(addDays(today, index - 1)),
      );
      return name && t(name);
    },
    duration: (minutes) =>
      [
        minutes >= 60 && t('hours', { count: Math.floor(minutes / 60) }),
        minutes % 60 > 0 && t('minutes', { count: minutes % 60 }),
      ]
        .filter(Boolean)
        .join(' '),
    ago(instant, now) {
      const age = now - Date.parse(instant);
      if (age < MINUTE) return t('justNow');
      if (age >= 7 * DAY) return day(wallClock(instant, DEVICE_ZONE));
      const [unit, size] =
        age < HOUR ? (['minutes', MINUTE] as const) : age < DAY ? (['hours', HOUR] as const) : (['days', DAY] as const);
      return t('ago', { span: t(unit, { count: Math.floor(age / size) }) });
    },
  };
  return dates;
}

export const DATES: Record<Language, Dates> = { ko: createDates('ko'), en: createDates('en') };

export function useDates(): Dates {
  return DATES[useLanguage()];
}
