import type { MeetupCard } from '@hanin/contract/meetups';
import { dayWithWeekday, wallClock } from '@hanin/contract/time';
import { useDates } from '@/i18n/dates';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { meetupStrings } from './strings';

type Start = Pick<MeetupCard, 'startAt' | 'timeZone'>;

/** Gives a start on its region's clock: "오늘 오후 7:00" or "1월 9일 (토) 오후 7:00". */
export function useStartOf(): (start: Start) => string {
  const dates = useDates();
  const now = useNow();
  return ({ startAt, timeZone }) => {
    const start = wallClock(startAt, timeZone);
    return `${dates.nearDay(start, timeZone, now) ?? dates.day(start)} ${dates.time(start)}`;
  };
}

/** Gives a start's day in its region: "1월 9일". */
export function useDayOf(): (start: Start) => string {
  const dates = useDates();
  return ({ startAt, timeZone }) => dates.shortDay(wallClock(startAt, timeZone));
}

/** "번개", or "매주 토요일". */
export function useRhythm({ weekday }: { weekday: number | null }): string {
  const t = useStrings(meetupStrings);
  const dates = useDates();
  return weekday === null ? t('oneOff') : t('every', { weekday: dates.weekday(dayWithWeekday(weekday)) });
}
