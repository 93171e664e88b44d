import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistedClient, Persister } from '@tanstack/react-query-persist-client';
import throttle from 'just-throttle';
import { upgradeCache } from './cache-format';

const SAVE_AFTER_MS = 500;
/** Android cannot read back a value above 2 MB, and a Hangul character takes three bytes. */
const MOST_CHARACTERS = 650_000;

/** If the cache is too large, it keeps constant lists such as the regions first, and then the most recent answers. */
function serialize(client: PersistedClient): string {
  const whole = JSON.stringify(client);
  if (whole.length <= MOST_CHARACTERS) return whole;
  let used = 0;
  const queries = [...client.clientState.queries]
    .sort(
      (a, b) => Number(!a.meta?.constant) - Number(!b.meta?.constant) || b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .filter((query) => {
      const size = JSON.stringify(query).length;
      return used + size <= MOST_CHARACTERS && (used += size);
    });
  return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}

const disk = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'queries',
  throttleTime: 0,
  serialize,
  deserialize: (json) => upgradeCache(JSON.parse(json)),
});

export const persister: Persister = {
  ...disk,
  // React Query's own throttle writes at the start of its interval, which is just when a tap opens a screen.
  persistClient: throttle(disk.persistClient, SAVE_AFTER_MS, { leading: false }),
};
