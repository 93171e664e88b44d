import type { CalendarEntry } from './calendar';
import { saveFile } from './save-file';

export async function addToCalendar({ id, title, startAt, durationMin, location, url }: CalendarEntry): Promise<void> {
  const { createEvent } = await import('ics');
  const { value, error } = createEvent({
    uid: id,
    title,
    location,
    description: url,
    start: Date.parse(startAt),
    startInputType: 'utc',
    duration: { minutes: durationMin },
  });
  if (!value) throw error;
  await saveFile('meetup.ics', 'text/calendar', value);
}
