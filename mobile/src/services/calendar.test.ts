import { afterEach, expect, jest, test } from '@jest/globals';
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { addToCalendar } from './calendar';

jest.mock('expo-calendar/legacy', () => ({
  Frequency: { WEEKLY: 'weekly' },
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: jest.fn(),
}));
afterEach(() => void jest.clearAllMocks());

const entry = {
  weeks: 1,
  title: '러닝; 그리고 커피',
  startAt: '2027-07-10T17:00:00.000Z',
  durationMin: 90,
  timeZone: 'Europe/Berlin',
  location: '마우어파크 북문',
  url: 'https://hanin.example/meetups/1',
};

test("the system sheet gets the session in the region's zone", async () => {
  await addToCalendar(entry);
  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
    title: entry.title,
    startDate: new Date('2027-07-10T17:00Z'),
    endDate: new Date('2027-07-10T18:30Z'),
    timeZone: 'Europe/Berlin',
    location: entry.location,
    notes: entry.url,
  });
});

test('a run of weeks repeats that many times', async () => {
  await addToCalendar({ ...entry, weeks: 3 });
  expect(Calendar.createEventInCalendarAsync).toHaveBeenCalledWith(
    expect.objectContaining({ timeZone: 'Europe/Berlin', recurrenceRule: { frequency: 'weekly', occurrence: 3 } }),
  );
});

test.each(['16.7', '17.0'])('only iOS before 17 is asked for calendar access (version %s)', async (version) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
  await addToCalendar(entry);
  const asks = Platform.OS === 'ios' && version === '16.7';
  expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalledTimes(asks ? 1 : 0);
});
