import { afterEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { clearQueries, persistOptions, queryClient } from './query-client';

jest.useFakeTimers();
persistQueryClientSubscribe({ queryClient, ...persistOptions });
afterEach(clearQueries);

async function saved(): Promise<string> {
  await jest.advanceTimersByTimeAsync(1000);
  return (await AsyncStorage.getItem('queries')) ?? '';
}

test('the saved copy stays within what Android can read, and drops the oldest feeds first', async () => {
  await queryClient.prefetchQuery({ queryKey: ['regions'], queryFn: () => 'cities', meta: { constant: true } });
  for (let feed = 0; feed < 10; feed += 1) {
    jest.advanceTimersByTime(1);
    queryClient.setQueryData([`feed-${feed}`], '가'.repeat(100_000));
  }
  const json = await saved();
  expect(Buffer.byteLength(json)).toBeLessThan(2 * 1024 * 1024);
  const keys = JSON.parse(json).clientState.queries.map(({ queryKey }) => queryKey[0]);
  expect(keys).toEqual(['regions', 'feed-9', 'feed-8', 'feed-7', 'feed-6', 'feed-5', 'feed-4']);
});

test('a save that was waiting at sign-out writes nothing of the member', async () => {
  queryClient.setQueryData(['me'], '서아');
  await clearQueries();
  expect(await saved()).not.toContain('서아');
});
