import { addDays, localDay, weekdayOf } from '@hanin/contract/time';
import { regionOf } from '../regions/catalogue';
import { momentOf } from '../regions/wall-clock';
import { endOf } from './state';
import type { Meetup } from './tables';

type Rule = Pick<Meetup, 'weekday' | 'localTime' | 'regionId'>;

/** A weekly group's first session on or after a day. It follows the wall clock through daylight saving. */
export function occurrenceFrom(day: string, { weekday, localTime, regionId }: Rule): Date {
  const daysAhead = weekday === null ? 0 : (weekday - weekdayOf(day) + 7) % 7;
  return momentOf(`${addDays(day, daysAhead)}T${localTime}`, regionOf(regionId).timeZone);
}

/** The start of the group's session after the one at `startAt`, leaving out weeks that are already over. */
export function nextSessionStart(now: Date, group: Rule & Pick<Meetup, 'startAt' | 'durationMin'>): Date {
  const { timeZone } = regionOf(group.regionId);
  const afterLast = addDays(localDay(group.startAt, timeZone), 2);
  const recently = addDays(localDay(now, timeZone), -2);
  const next = { ...group, startAt: occurrenceFrom(afterLast > recently ? afterLast : recently, group) };
  return endOf(next) > now ? next.startAt : nextSessionStart(now, next);
}
