import { wallClock } from '@hanin/contract/time';
import { useDates } from '@/i18n/dates';
import { defineStrings } from '@/i18n/strings';

export const trustStrings = defineStrings({
  rate: ['호스트 평가하기', 'Rate the host'],
  noShows: ['불참 표시하기', 'Mark no-shows'],
  stars: ['별 {count}개', '{count} stars', '1 star'],
});

/** Gives "1월 9일 (토) 오후 8:00" in the session's own zone. */
export function useMoment(): (instant: string, timeZone: string) => string {
  const dates = useDates();
  return (instant, timeZone) => {
    const local = wallClock(instant, timeZone);
    return `${dates.day(local)} ${dates.time(local)}`;
  };
}
