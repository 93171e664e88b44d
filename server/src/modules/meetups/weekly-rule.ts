import { MEETUP_LIMITS, meetupErrors } from '@hanin/contract/meetups';
import { addDays, DAY, localDay, weekdayOf } from '@hanin/contract/time';
import { later } from '../../platform/clock';
import { Refusal } from '../../platform/refusal';
import { regionOf } from '../regions/catalogue';
import { momentOf } from '../regions/wall-clock';
import type { Meetup, Session } from './tables';

type Rule = Pick<Meetup, 'weekday' | 'localTime' | 'regionId'>;

/** The first day on or after this one that has the weekday. A one-off has no weekday, and keeps the day. */
function firstDayFrom(day: string, weekday: number | null): string {
  return addDays(day, weekday === null ? 0 : (weekday - weekdayOf(day) + 7) % 7);
}

/** The rule's first start on or after a day. It follows the wall clock through daylight saving. */
export function occurrenceFrom(day: string, { weekday, localTime, regionId }: Rule): Date {
  return momentOf(`${firstDayFrom(day, weekday)}T${localTime}`, regionOf(regionId).timeZone);
}

/** The first day after `lastDay` on which a weekly rule gives a start that is still to come. */
export function nextUsualDay(now: Date, rule: Rule, lastDay = '1970-01-01'): string {
  const [today, following] = [localDay(now, regionOf(rule.regionId).timeZone), addDays(lastDay, 1)];
  const day = firstDayFrom(following > today ? following : today, rule.weekday);
  return occurrenceFrom(day, rule) > now ? day : addDays(day, 7);
}

export function requireBookable(now: Date, startAt: Date): void {
  if (startAt <= now) throw new Refusal(meetupErrors.start_in_past, { field: 'startLocal' });
  if (startAt > later(now, MEETUP_LIMITS.daysAhead * DAY))
    throw new Refusal(meetupErrors.start_too_far, { field: 'startLocal' });
}

/** The weekly rule and the first day that a host's choice stands for. */
export function ruleOf(
  now: Date,
  { type, regionId }: Pick<Meetup, 'type' | 'regionId'>,
  startLocal: string,
  chosenWeekday?: number | null,
): { rule: Rule; firstDay: string } {
  const weekday = type === 'recurring' ? (chosenWeekday ?? weekdayOf(startLocal)) : null;
  const rule = { weekday, localTime: startLocal.slice(11), regionId };
  const firstDay = firstDayFrom(startLocal.slice(0, 10), weekday);
  requireBookable(now, occurrenceFrom(firstDay, rule));
  return { rule, firstDay };
}

type Week = Pick<Session, 'usualDay' | 'state' | 'isEdited'>;

export const followsGroup = ({ state, isEdited }: Week): boolean => state === 'scheduled' && !isEdited;

/**
 * The usual day of each coming session once the group meets weekly from `firstDay`. Sessions that were cancelled or
 * edited singly keep their week, so that no other session lands on it. The others fill the free weeks in their order.
 */
export function usualDaysFrom(firstDay: string, weeks: Week[]): string[] {
  const daysTo = ({ usualDay }: Week): number => Math.round((Date.parse(firstDay) - Date.parse(usualDay)) / DAY);
  // The host is moving the first ordinary session, or one before it: whichever is nearest to the chosen day.
  const [move = 0] = weeks
    .slice(0, weeks.findIndex(followsGroup) + 1 || undefined)
    .map(daysTo)
    .sort((a, b) => Math.abs(a) - Math.abs(b));
  const kept = weeks.map((week) => (followsGroup(week) ? null : addDays(week.usualDay, move % 7)));
  const free = weeks.map((_, index) => addDays(firstDay, 7 * index)).filter((day) => !kept.includes(day));
  return kept.map((day) => day ?? free.shift() ?? firstDay);
}
