import type { MeetupCard } from '@hanin/contract/meetups';
import { wallClock } from '@hanin/contract/time';
import { useDates } from '@/i18n/dates';
import { useStrings } from '@/i18n/strings';
import { meetupStrings } from './strings';

/** "운동 · 번개" or "운동 · 매주 토요일". */
export function useKindOf(meetup: MeetupCard): string {
  const t = useStrings(meetupStrings);
  const weekday = useDates().weekday(wallClock(meetup.startAt, meetup.timeZone));
  return `${t(meetup.category)} · ${meetup.type === 'oneOff' ? t('oneOff') : t('every', { weekday })}`;
}
