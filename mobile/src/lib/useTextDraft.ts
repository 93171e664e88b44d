import { useCallback, useSyncExternalStore } from 'react';
import { memberStorage, onChangeInOtherTab } from '@/services/member-storage';

const listeners = new Set<() => void>();

export function readTextDraft(key: string): string {
  return memberStorage.get<string>(key) ?? '';
}

export function writeTextDraft(key: string, text: string): void {
  void (text ? memberStorage.set(key, text) : memberStorage.remove(key));
  for (const listener of listeners) listener();
}

function subscribeTo(key: string, listener: () => void): () => void {
  const stop = onChangeInOtherTab(key, listener);
  listeners.add(listener);
  return () => {
    stop();
    listeners.delete(listener);
  };
}

/** Like `useState` for typed text, but kept on the device under `key`, and the same on every screen and browser tab. */
export function useTextDraft(key: string): [text: string, setText: (text: string) => void] {
  const subscribe = useCallback((listener: () => void) => subscribeTo(key, listener), [key]);
  const text = useSyncExternalStore(subscribe, () => readTextDraft(key));
  return [text, (typed) => writeTextDraft(key, typed)];
}
