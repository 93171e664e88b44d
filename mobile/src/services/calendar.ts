import { knownZone } from '@hanin/contract/time';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

export interface CalendarEntry {
  id: string;
  title: string;
  startAt: string;
  durationMin: number;
  timeZone: string;
  weekly?: boolean;
  location?: string;
  url: string;
}

/** Opens the system's own event sheet. Only iOS before 17 asks for calendar access to do that. */
export async function addToCalendar(entry: CalendarEntry): Promise<void> {
  const { title, startAt, durationMin, timeZone, weekly, location, url } = entry;
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17) await Calendar.requestCalendarPermissionsAsync();
  const startDate = new Date(startAt);
  await Calendar.createEventInCalendarAsync({
    title,
    startDate,
    endDate: new Date(startDate.getTime() + durationMin * 60_000),
    timeZone: knownZone(timeZone),
    location,
    notes: url,
    ...(weekly && { recurrenceRule: { frequency: Calendar.Frequency.WEEKLY } }),
  });
}
