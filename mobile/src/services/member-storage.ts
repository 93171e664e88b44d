import AsyncStorage from '@react-native-async-storage/async-storage';
import { watchOtherTabs } from './other-tabs';

const NAMESPACE = 'member/';

/** What the device keeps for the signed-in member: drafts, the outbox, recent chat. Reads are immediate. */
interface MemberStorage {
  get<Value>(key: string): Value | undefined;
  /** Every value whose key starts with the prefix. */
  list<Value>(prefix: string): Value[];
  set(key: string, value: unknown): Promise<void>;
  remove(key: string): Promise<void>;
}

const prefixOf = (userId: string): string => `${NAMESPACE}${userId}/`;

let owner: string | null = null;
const values = new Map<string, string>();

export const memberStorage: MemberStorage = {
  get(key) {
    const json = values.get(key);
    return json === undefined ? undefined : JSON.parse(json);
  },
  list: (prefix) => [...values].filter(([key]) => key.startsWith(prefix)).map(([, json]) => JSON.parse(json)),
  async set(key, value) {
    if (!owner) return;
    const json = JSON.stringify(value);
    values.set(key, json);
    await AsyncStorage.setItem(owner + key, json);
  },
  async remove(key) {
    values.delete(key);
    if (owner) await AsyncStorage.removeItem(owner + key);
  },
};

const listeners = new Set<{ key: string; listener: () => void }>();

watchOtherTabs((fullKey, json) => {
  if (!owner || !fullKey.startsWith(owner)) return;
  const changed = fullKey.slice(owner.length);
  if ((values.get(changed) ?? null) === json) return;
  if (json === null) values.delete(changed);
  else values.set(changed, json);
  for (const { key, listener } of listeners) if (key === changed) listener();
});

/** Calls the listener after another browser tab has set or removed the key. Returns the function that stops it. */
export function onChangeInOtherTab(key: string, listener: () => void): () => void {
  const entry = { key, listener };
  listeners.add(entry);
  return () => void listeners.delete(entry);
}

/** For work that can outlast a sign-in, such as an upload. Its writes never reach the next member's data. */
export function storageOf(userId: string): MemberStorage {
  const isOpen = (): boolean => owner === prefixOf(userId);
  return {
    ...memberStorage,
    set: async (key, value) => (isOpen() ? memberStorage.set(key, value) : undefined),
    remove: async (key) => (isOpen() ? memberStorage.remove(key) : undefined),
  };
}

/** Loads one member's data and wipes everyone else's. With null, it wipes all. */
export async function openMemberStorage(userId: string | null): Promise<void> {
  const prefix = userId && prefixOf(userId);
  owner = prefix;
  values.clear();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(NAMESPACE));
  const isOwn = (key: string): boolean => !!prefix && key.startsWith(prefix);
  const foreign = keys.filter((key) => !isOwn(key));
  if (foreign.length > 0) await AsyncStorage.multiRemove(foreign);
  for (const [key, json] of await AsyncStorage.multiGet(keys.filter(isOwn)))
    if (json) values.set(key.slice(prefix?.length), json);
}
