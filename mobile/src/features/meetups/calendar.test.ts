import { expect, jest, test } from '@jest/globals';
import { weeklyRuns } from './calendar';

jest.mock('@/services/api', () => ({}));
jest.mock('@/services/calendar', () => ({}));

const at = (startAt, name = '북문') => ({ startAt, timeZone: 'Europe/Berlin', durationMin: 60, place: { name } });

test('a run of weeks lasts through daylight saving, and ends at a skipped week or another place', () => {
  const sessions = [
    at('2027-03-20T18:00Z'),
    at('2027-03-27T18:00Z'),
    at('2027-04-03T17:00Z'),
    at('2027-04-17T17:00Z'),
    at('2027-04-24T17:00Z', '남문'),
  ];
  expect(weeklyRuns(sessions)).toEqual([
    { first: sessions[0], weeks: 3 },
    { first: sessions[3], weeks: 1 },
    { first: sessions[4], weeks: 1 },
  ]);
});
