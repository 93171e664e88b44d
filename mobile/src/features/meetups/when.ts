import type { MeetupCard } from '@hanin/contract/meetups';
import { wallClock } from '@hanin/contract/time';
import { useDates } from '@/i18n/dates';
import { useNow } from '@/lib/useNow';

/** Gives a meetup's start on its region's clock: "오늘 오후 7:00" or "1월 9일 (토) 오후 7:00". */
export function useStartOf(): (meetup: MeetupCard) => string {
  const dates = useDates();
  const now = useNow();
  return ({ startAt, timeZone }) => {
    const start = wallClock(startAt, timeZone);
    return `${dates.nearDay(start, timeZone, now) ?? dates.day(start)} ${dates.time(start)}`;
  };
}
