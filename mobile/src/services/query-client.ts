import { ServerRefusal } from '@hanin/contract/client';
import type { Resource } from '@hanin/contract/resources';
import { DAY } from '@hanin/contract/time';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { CACHE_VERSION } from './cache-format';
import { persister } from './query-persister';

const KEEP_FOR = 7 * DAY;

// By default screens hear of a change through a timer, and so a tap's result would miss the next frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: KEEP_FOR,
      // Only a server error is retried. A refusal would be repeated, and a timeout has already taken 15 seconds.
      retry: (failures, error) => failures < 1 && error instanceof ServerRefusal && error.status >= 500,
    },
    // A write fails at once when offline. Only chat messages wait for a connection.
    mutations: { networkMode: 'always' },
  },
});

export const persistOptions: PersistQueryClientOptions = {
  queryClient,
  persister,
  maxAge: KEEP_FOR,
  buster: CACHE_VERSION,
  dehydrateOptions: {
    // A failed refetch keeps its last copy, unless the server said that the member may not have it.
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.persist !== false && !isWithheld(state.error),
  },
};

export function restoreQueries(): Promise<void> {
  return persistQueryClientRestore(persistOptions);
}

/** Saves the cache for offline reading whenever it changes, until the returned function is called. */
export function keepQueriesSaved(): () => void {
  return persistQueryClientSubscribe(persistOptions);
}

export function isWithheld(error: unknown): boolean {
  return error instanceof ServerRefusal && (error.status === 403 || error.status === 404);
}

/** Refetches what is on screen of these resources, and marks the rest out of date. */
export async function refreshResources(resources: readonly Resource[]): Promise<void> {
  const filters = {
    predicate: ({ queryKey }: { queryKey: readonly unknown[] }) => resources.includes(queryKey[0] as Resource),
  };
  // A first fetch that is under way may predate the change, and invalidating alone would not restart it.
  await queryClient.cancelQueries(filters);
  await queryClient.invalidateQueries(filters);
}

/** Refetches after a reconnect. A running fetch may be out of date already, so it is allowed to finish and then repeated. */
export async function refreshEverything(): Promise<void> {
  const underWay = new Set<unknown>(queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' }));
  await queryClient.invalidateQueries({ predicate: ({ meta }) => meta?.constant !== true }, { cancelRefetch: false });
  await queryClient.invalidateQueries({
    predicate: (query) => underWay.has(query) && query.state.status === 'success' && query.meta?.constant !== true,
  });
}

export async function clearQueries(): Promise<void> {
  queryClient.clear();
  await persister.removeClient();
}
