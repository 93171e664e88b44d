import type { Days, Destination } from '@hanin/contract/plans';
import { useDates } from '@/i18n/dates';
import { useLanguage } from '@/i18n/language';
import { useStrings } from '@/i18n/strings';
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

/** Gives "2027년 9월 이주 예정". */
export function useMoveLabel(): (destination: Destination) => string {
  const t = useStrings(planStrings);
  const dates = useDates();
  return ({ moveMonth }) => (moveMonth ? t('moving', { month: dates.month(`${moveMonth}-01`) }) : t('undecided'));
}

/** A count that the server stopped at `cap`. */
export function cappedCount(count: number, cap: number): string {
  return count < cap ? String(count) : `${cap}+`;
}
