import { refreshResources } from './query-client';
import { refreshSoon } from './refresh-soon';

jest.mock('./query-client', () => ({ refreshResources: jest.fn() }));
jest.useFakeTimers();

test('a burst of signals refetches at its start and once after it, and holds up no other resource', () => {
  for (let signal = 0; signal < 30; signal += 1) refreshSoon(['meetups']);
  refreshSoon(['meetups', 'rooms']);
  jest.advanceTimersByTime(5000);
  expect(jest.mocked(refreshResources).mock.calls).toEqual([[['meetups']], [['rooms']], [['meetups']]]);
});
