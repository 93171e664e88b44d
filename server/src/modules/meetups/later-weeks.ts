import { MEETUP_LIMITS } from '@hanin/contract/meetups';
import { addDays, DAY, wallClock, weekdayOf } from '@hanin/contract/time';
import { later } from '../../platform/clock';
import { cursorOf, parseCursor, type Paging } from '../../platform/paging';
import { endOfDay } from '../regions/wall-clock';
import { REFERENCE_SUNDAY } from './tables';

/** Every weekly group has sessions for at least this long, so nearer days need no search by weekday. */
const ALWAYS_BOOKABLE = (MEETUP_LIMITS.weeksAhead - 3) * 7 * DAY;

/** A stretch of the reference week, from `startAt` or the cursor up to `until`. */
type Span = Pick<Paging, 'cursor' | 'startAt'> & { until: Date };

const inReferenceWeek = (day: string, time = '00:00'): Date =>
  new Date(`${addDays(REFERENCE_SUNDAY, weekdayOf(day))}T${time}Z`);

/** What a page still has to read of a range's first seven days: two spans if they pass a Saturday night. */
export function laterWeekSpans(
  now: Date,
  timeZone: string,
  { from, to, cursor }: { from: string; to?: string; cursor?: string },
): Span[] {
  const last = cursor ? parseCursor(cursor) : undefined;
  const [lastDay = '', lastTime] = last ? wallClock(last.at, timeZone).split('T') : [];
  const days = [0, 1, 2, 3, 4, 5, 6]
    .map((offset) => addDays(from, offset))
    .filter((day) => day >= lastDay && (!to || day <= to) && endOfDay(day, timeZone) > later(now, ALWAYS_BOOKABLE));

  const spans: Span[] = [];
  for (const day of days) {
    const until = later(inReferenceWeek(day), DAY);
    const open = weekdayOf(day) > 0 && spans.at(-1);
    if (open) open.until = until;
    else if (last && day === lastDay) spans.push({ cursor: cursorOf(inReferenceWeek(day, lastTime), last.id), until });
    else spans.push({ startAt: inReferenceWeek(day), until });
  }
  return spans;
}
