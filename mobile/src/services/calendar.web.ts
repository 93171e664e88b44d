import { wallClock } from '@hanin/contract/time';
import type { CalendarEntry } from './calendar';
import { saveFile } from './save-file';

export async function addToCalendar(entry: CalendarEntry): Promise<void> {
  const { id, title, startAt, durationMin, timeZone, weekly, location, url } = entry;
  const { createEvent } = await import('ics');
  const { value, error } = createEvent({
    uid: id,
    title,
    location,
    description: url,
    start: Date.parse(startAt),
    startInputType: 'utc',
    duration: { minutes: durationMin },
    ...(weekly && { recurrenceRule: 'FREQ=WEEKLY' }),
  });
  if (!value) throw error;
  // The library writes no zones, and a weekly start in UTC would slip by an hour with daylight saving.
  const zonedStart = `DTSTART;TZID=${timeZone}:${wallClock(startAt, timeZone).replace(/[-:]/g, '')}00`;
  await saveFile('meetup.ics', 'text/calendar', weekly ? value.replace(/^DTSTART:\w+/m, zonedStart) : value);
}
