import { afterEach, expect, jest, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore } from '@tanstack/react-query-persist-client';
import { clearQueries, keepQueriesSaved, persistOptions, queryClient } from './query-client';

jest.useFakeTimers();
keepQueriesSaved();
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

async function restored(): Promise<QueryClient> {
  const client = new QueryClient();
  await persistQueryClientRestore({ ...persistOptions, queryClient: client });
  return client;
}

test('a cache of the current format is restored whole', async () => {
  queryClient.setQueryData(['home', '/home', {}], 'sample feed');
  await saved();
  expect((await restored()).getQueryData(['home', '/home', {}])).toBe('sample feed');
});

test('a cache from version 1.0.0 keeps only the account and the regions, which an offline start needs', async () => {
  const me = {
    id: '0b0e3f0c-5f0a-4a53-9a55-0d6f6c1f7a01',
    nickname: '예시 회원',
    photoUrl: null,
    standing: 'resident',
    participationScore: 0,
    hostingScore: 0,
    ratingAvg: 0,
    ratingCount: 0,
    bio: null,
    homeRegionId: 'de-berlin',
    currentRegionId: 'de-berlin',
    status: 'resident',
    role: 'member',
    badges: [],
    createdAt: '2027-01-01T00:00:00.000Z',
    homeSince: '2027-01-01T00:00:00.000Z',
    newInTown: false,
    email: 'sample@example.com',
    birthDate: '1995-03-25',
    language: 'ko',
    hasPassword: true,
    accountState: 'active',
    suspendedUntil: null,
    trip: null,
    moveMonth: null,
    recentRegionIds: [],
    homeLockedUntil: null,
  };
  const earlier = new QueryClient();
  earlier.setQueryData(['me', '/me', {}], me);
  earlier.setQueryData(['regions', '/regions', { query: {} }], { items: [], nextCursor: null });
  earlier.setQueryData(['home', '/home', {}], 'sample feed');
  await AsyncStorage.setItem(
    'queries',
    JSON.stringify({ buster: '1.0.0', timestamp: Date.now(), clientState: dehydrate(earlier) }),
  );

  const queries = (await restored()).getQueryCache().getAll();
  expect(queries.map(({ state }) => state)).toMatchObject([
    { data: { ...me, version: 0 }, isInvalidated: true },
    { data: { items: [] }, isInvalidated: true },
  ]);
});
