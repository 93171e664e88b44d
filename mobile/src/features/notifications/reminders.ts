import type { Language } from '@hanin/contract/language';
import { DAY, HOUR, wallClock } from '@hanin/contract/time';
import { DATES } from '@/i18n/dates';
import { defineStrings } from '@/i18n/strings';
import type { ScheduledPush } from '@/services/push-types';

const strings = defineStrings({
  dayBefore: ['{day} {time}에 만나요.', 'See you on {day} at {time}.'],
  soon: ['2시간 뒤, {time}에 시작해요.', 'Starts in two hours, at {time}.'],
});

const LEADS = [
  ['dayBefore', DAY],
  ['soon', 2 * HOUR],
] as const;

interface UpcomingSession {
  meetupId: string;
  title: string;
  startAt: string;
  timeZone: string;
}

/** The reminders still to come. They give the region's time and never the place, as a lock screen shows them. */
export function remindersFor(sessions: UpcomingSession[], language: Language, now: number): ScheduledPush[] {
  const dates = DATES[language];
  return sessions
    .flatMap(({ meetupId, title, startAt, timeZone }) => {
      const local = wallClock(startAt, timeZone);
      return LEADS.map(([wording, lead]) => ({
        at: Date.parse(startAt) - lead,
        title,
        body: strings[language](wording, { day: dates.day(local), time: dates.time(local) }),
        link: `/meetups/${meetupId}`,
      }));
    })
    .filter(({ at }) => at > now);
}
