import { knownZone } from '@hanin/contract/time';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

interface CalendarEntry {
  title: string;
  startAt: string;
  durationMin: number;
  timeZone: string;
  /** How many weeks in a row it takes place. */
  weeks: number;
  location?: string;
  url: string;
}

/**
 * Opens the system's own event sheet. Only iOS before 17 asks for calendar access to do that.
 * Returns false if the member cancelled, which Android does not report.
 */
export async function addToCalendar(entry: CalendarEntry): Promise<boolean> {
  const { title, startAt, durationMin, timeZone, weeks, location, url } = entry;
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) await Calendar.requestCalendarPermissionsAsync();
  const startDate = new Date(startAt);
  const { action } = await Calendar.createEventInCalendarAsync({
    title,
    startDate,
    endDate: new Date(startDate.getTime() + durationMin * 60_000),
    timeZone: knownZone(timeZone),
    location,
    notes: url,
    ...(weeks > 1 && { recurrenceRule: { frequency: Calendar.Frequency.WEEKLY, occurrence: weeks } }),
  });
  return action !== 'canceled';
}
