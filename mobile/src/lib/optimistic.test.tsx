import { meetupRoutes } from '@hanin/contract/meetups';
import { notificationRoutes } from '@hanin/contract/notifications';
import { beforeEach, expect, jest, test } from '@jest/globals';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { api, NetworkError } from '@/services/api';
import { queryClient } from '@/services/query-client';
import { useToast } from '@/services/toast';
import { showOptimistically } from './optimistic';
import { changeCached, keyOf, useAction } from './queries';

jest.mock('@/services/api', () => ({ ...jest.requireActual('@/services/api'), api: jest.fn() }));

const KEY = keyOf(notificationRoutes.settings, {});
const shown = () => queryClient.getQueryData(KEY);
const change = (fields) => changeCached(notificationRoutes.settings, {}, (saved) => ({ ...saved, ...fields }));
beforeEach(() => void queryClient.setQueryData(KEY, { meetup: true, urgent: true }));

test('an action shows its change before the answer, and takes it back with a message if it fails', async () => {
  let fail;
  jest.mocked(api).mockReturnValue(new Promise((_resolve, reject) => (fail = reject)));
  const { result } = renderHook(
    () => useAction(notificationRoutes.changeSettings, { optimistic: ({ body }) => [change(body)] }),
    { wrapper: ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider> },
  );
  await act(async () => result.current.mutate({ body: { urgent: false } }));
  expect(shown()).toEqual({ meetup: true, urgent: false });

  fail(new NetworkError('unreachable'));
  await waitFor(() => expect(result.current.isError).toBe(true));
  expect(shown()).toEqual({ meetup: true, urgent: true });
  expect(useToast.getState().message).not.toBeNull();
});

test.each([
  [true, true],
  [true, false],
  [false, true],
  [false, false],
])('of two overlapping writes (saved: %s, %s), only the saved ones remain', (first, second) => {
  const finishFirst = showOptimistically([change({ meetup: false })]);
  const finishSecond = showOptimistically([change({ urgent: false })]);
  finishFirst(first);
  expect(shown()).toEqual({ meetup: !first, urgent: false });
  finishSecond(second);
  expect(shown()).toEqual({ meetup: !first, urgent: !second });
});

test('a refetch keeps the pending change, and a rollback keeps what was refetched', async () => {
  const finish = showOptimistically([change({ urgent: false })]);
  await queryClient.fetchQuery({ queryKey: KEY, queryFn: () => ({ meetup: false, urgent: true }) });
  expect(shown()).toEqual({ meetup: false, urgent: false });
  finish(false);
  expect(shown()).toEqual({ meetup: false, urgent: true });
});

test('a rollback after signing out restores nothing', () => {
  const finish = showOptimistically([change({ urgent: false })]);
  queryClient.clear();
  finish(false);
  expect(shown()).toBeUndefined();
});

test('a change reaches every page of a list, whatever its filters', () => {
  const key = [...keyOf(meetupRoutes.list, { query: { category: 'food' } }), 'pages'];
  queryClient.setQueryData(key, { pages: [{ items: ['a'] }, { items: ['b', 'c'] }], pageParams: ['', 'a'] });
  showOptimistically([
    changeCached(meetupRoutes.list, {}, ({ items }) => ({ items: items.filter((id) => id !== 'b') })),
  ]);
  expect(queryClient.getQueryData(key).pages).toEqual([{ items: ['a'] }, { items: ['c'] }]);
});
