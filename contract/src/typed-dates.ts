import * as z from 'zod';
import type { Localized } from './language';
import { withoutInvisible } from './text';

/** The standard form of what was typed, or a sentence that says why it has none. */
export type DateReading = string | Localized;

const MAX_LENGTH = 60;

const PROBLEMS = {
  unreadable: {
    ko: '네 자리 연도, 월, 일 순서로 날짜를 써 주세요. 예: 19950301',
    en: 'Write the date as four-digit year, month, day, like 19950301.',
  },
  shortYear: {
    ko: '연도를 네 자리로, 맨 앞에 써 주세요. 예: 19950301',
    en: 'Write the year first, with all four digits, like 19950301.',
  },
  ambiguous: {
    ko: '어느 쪽이 월이고 일인지 알 수 없어요. 19950301처럼 연도, 월, 일 순서로 써 주세요.',
    en: 'We cannot tell the month from the day. Write year, month, day, like 19950301.',
  },
  lunar: { ko: '음력이 아닌 양력 날짜로 써 주세요.', en: 'Write the date in the solar calendar, not the lunar one.' },
  noSuchDate: { ko: '달력에 없는 날짜나 시간이에요.', en: 'That is not a real date or time.' },
  noTime: { ko: '날짜와 시간을 모두 정해 주세요.', en: 'Give both a date and a time, like 2027-07-10 19:00.' },
  hasZone: { ko: '시간대 표시 없이 현지 시간으로 써 주세요.', en: 'Write the local time, without a time zone.' },
} satisfies Record<string, Localized>;

const MONTHS = 'january february march april may june july august september october november december'.split(' ');

const YEAR_FIRST = /^(\d{4})(?:[-./ ]?(\d\d) ?(\d\d)|[-./,년年 ]+(\d\d?)[-./,월月 ]+(\d\d?))[.일日생 ]*$/;
const YEAR_LAST = /^(\d\d?)[-./ ]+(\d\d?)[-./, ]+(\d{4})\.?$/;
const NAMED_MONTH = /^(?:([a-z]{3,})[-. ]*(\d\d?)|(\d\d?)[-. ]*([a-z]{3,}))[-., ]+(\d{4})$/;
const SHORT_YEAR = /^(\d{6}|\d\d?\D+\d\d?\D+\d\d?\D*)$/;
const WEEKDAY =
  /\([월화수목금토일]\)|\(?([월화수목금토일]요일|\b(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?\b)[).,]*/;
const TIME =
  /[t 일](?:(오전|아침|오후|저녁|[ap]m) ?)?(\d\d?)(?:[:h](\d\d)(?::00(?:\.0+)?)?|시(?: ?(\d\d?)분?| ?(반))?|(?= ?[ap]m))(?: ?([ap]m))?$/;
const AFTER_NOON = ['오후', '저녁', 'pm'];

function tidy(text: string): string {
  return withoutInvisible(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‐-―−_\\·・。ー\u1173\u119e]/g, '-') // The last two are Hangul's ㅡ and ㆍ.
    .replace(/([ap])\.m\.?/, '$1m')
    .replace(')', ') ')
    .replace(/\s+/g, ' ')
    .trim();
}

const twoDigits = (part: string | number): string => String(part).padStart(2, '0');

function calendarDate(...yearMonthDay: (string | number)[]): DateReading {
  const date = yearMonthDay.map(twoDigits).join('-');
  return /^(19|2\d)/.test(date) && z.regexes.date.test(date) ? date : PROBLEMS.noSuchDate;
}

/** Reads 19950325, 1995. 3. 25., 1995년 3월 25일, 25/03/1995 and March 25, 1995 alike. It never guesses at 01/03/1995. */
export function readDate(typed: string): DateReading {
  if (typed.length > MAX_LENGTH) return PROBLEMS.unreadable;
  const text = tidy(typed)
    .replace(WEEKDAY, '')
    .replace(/\(?양력\)?/, '')
    .replace(/(\d)(st|nd|rd|th)\b( of)?/, '$1')
    .trim();
  if (/음력|\(음\)/.test(text)) return PROBLEMS.lunar;

  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) {
    const date = calendarDate(...yearFirst.slice(1).filter(Boolean));
    // Eight digits that make no date, such as 01031995, are most often in another order.
    return typeof date !== 'string' && /^\d{4}(19|20)\d\d$/.test(text) ? PROBLEMS.unreadable : date;
  }

  const [first, second, year] = YEAR_LAST.exec(text)?.slice(1).map(Number) ?? [];
  if (first && second && year) {
    const [month, day] = [Math.min(first, second), Math.max(first, second)];
    return day > 12 || day === month ? calendarDate(year, month, day) : PROBLEMS.ambiguous;
  }

  const named = NAMED_MONTH.exec(text);
  const month = named ? MONTHS.findIndex((name) => name.startsWith(named[1] ?? named[4] ?? '')) + 1 : 0;
  if (named && month) return calendarDate(named[5] ?? '', month, named[2] ?? named[3] ?? '');

  if (/^\d{7}$/.test(text)) return PROBLEMS.ambiguous;
  return SHORT_YEAR.test(text) ? PROBLEMS.shortYear : PROBLEMS.unreadable;
}

/** Reads a date followed by a time such as 19:30, 7:30 PM or 오후 7시 30분. */
export function readDateTime(typed: string): DateReading {
  if (typed.length > MAX_LENGTH) return PROBLEMS.noTime;
  const text = tidy(typed);
  if (/:[\d.]+ ?(z|utc|[+-]\d\d:?\d\d)$/.test(text)) return PROBLEMS.hasZone;
  const time = TIME.exec(text);
  if (!time?.index) return PROBLEMS.noTime;
  const date = readDate(text.slice(0, time.index).replace(/,$/, ''));
  if (typeof date !== 'string') return date;

  const [, halfOfDayBefore, typedHour, afterColon, koreanMinutes, halfPast, halfOfDayAfter] = time;
  const halfOfDay = halfOfDayBefore ?? halfOfDayAfter;
  const minute = halfPast ? 30 : Number(afterColon ?? koreanMinutes ?? 0);
  let hour = Number(typedHour);
  // 저녁 12시 is not noon, and could be either end of the day.
  const lastHour = halfOfDay === '저녁' ? 11 : halfOfDay ? 12 : 23;
  if (hour > lastHour || minute > 59) return PROBLEMS.noSuchDate;
  if (halfOfDay) hour = (hour % 12) + (AFTER_NOON.includes(halfOfDay) ? 12 : 0);
  return `${date}T${twoDigits(hour)}:${twoDigits(minute)}`;
}
