import type { Days, Destination } from '@hanin/contract/plans';
import { wallClock } from '@hanin/contract/time';
import { DEVICE_ZONE, useDates } from '@/i18n/dates';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
import { useNow } from '@/lib/useNow';
import { planStrings } from './strings';

/** Gives "2.10 – 2.12", or "2.11 (목)" for a single day. */
export function useDaysLabel(): (days: Days) => string {
  const dates = useDates();
  const isKorean = useLanguage() === 'ko';
  const short = (day: string): string =>
    isKorean ? `${Number(day.slice(5, 7))}.${Number(day.slice(8, 10))}` : dates.shortDay(day);
  return ({ from, to }) =>
    from === to ? `${short(from)} (${dates.shortWeekday(from)})` : `${short(from)} – ${short(to)}`;
}

/** Gives "9월 이주 예정", with the year when the month alone could mean two. */
export function useMoveLabel(): (destination: Destination) => string {
  const t = useStrings(planStrings);
  const dates = useDates();
  const today = wallClock(useNow(), DEVICE_ZONE);
  const aYearOn = `${Number(today.slice(0, 4)) + 1}${today.slice(4, 7)}`;
  return ({ moveMonth }) => {
    if (!moveMonth) return t('undecided');
    const first = `${moveMonth}-01`;
    return t('moving', { month: moveMonth < aYearOn ? dates.shortMonth(first) : dates.month(first) });
  };
}

/** A count that the server stopped at `cap`. */
export function cappedCount(count: number, cap: number): string {
  return count < cap ? String(count) : `${cap}+`;
}
