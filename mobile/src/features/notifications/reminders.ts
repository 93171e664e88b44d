import type { Language } from '@hanin/contract/language';
import type { MeetupType } from '@hanin/contract/meetups';
import { linkToSession } from '@hanin/contract/sessions';
import { DAY, HOUR, wallClock } from '@hanin/contract/time';
import { DATES } from '@/i18n/dates';
import { defineStrings } from '@/i18n/strings';
import type { ScheduledPush } from '@/services/push-types';

const strings = defineStrings({
  dayBefore: ['{day} {time}에 만나요.', 'See you on {day} at {time}.'],
  soon: ['{day} {time}에 시작해요.', 'Starts at {time} on {day}.'],
});

const LEADS = [
  ['dayBefore', DAY],
  ['soon', 2 * HOUR],
] as const;

interface UpcomingSession {
  id: string;
  meetupId: string;
  type: MeetupType;
  title: string;
  startAt: string;
  timeZone: string;
}

/**
 * The reminders of the sessions that have not started. They state the day and time in the region, which stays true
 * if Android delivers one late. They never name the place, because a lock screen shows them.
 */
export function remindersFor(sessions: UpcomingSession[], language: Language, now: number): ScheduledPush[] {
  const dates = DATES[language];
  return sessions
    .filter(({ startAt }) => Date.parse(startAt) > now)
    .flatMap(({ id, meetupId, type, title, startAt, timeZone }) => {
      const local = wallClock(startAt, timeZone);
      return LEADS.map(([wording, lead]) => ({
        at: Date.parse(startAt) - lead,
        title,
        body: strings[language](wording, { day: dates.day(local), time: dates.time(local) }),
        link: linkToSession({ id: meetupId, type }, id),
      }));
    });
}
