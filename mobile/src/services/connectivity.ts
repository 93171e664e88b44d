import { requestFor } from '@hanin/contract/client';
import { healthRoutes } from '@hanin/contract/health';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { onNetworkChange } from './network';
import { SERVER_URL } from './server-url';

const PROBE_INTERVAL_MS = 3000;
export const PROBE_TIMEOUT_MS = 10_000;

let nextProbe: ReturnType<typeof setTimeout> | undefined;
let answersSeen = 0;

/** Asks the server's cheapest route whether it answers, and reports the result. */
export async function probe(): Promise<void> {
  const answersBefore = answersSeen;
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), PROBE_TIMEOUT_MS);
  const url = SERVER_URL + requestFor(healthRoutes.alive).path;
  const response = await fetch(url, { signal: timeout.signal }).catch(() => null);
  clearTimeout(timer);
  // A failure says nothing if another request has been answered in the meantime.
  if (response?.ok || answersSeen === answersBefore) reportReachable(response?.ok ?? false);
}

/** "Online" means that our server answers. While it does not, it is asked every few seconds. */
export function reportReachable(reachable: boolean): void {
  clearTimeout(nextProbe);
  onlineManager.setOnline(reachable);
  if (reachable) answersSeen += 1;
  else nextProbe = setTimeout(probe, PROBE_INTERVAL_MS);
}

export function watchConnectivity(): void {
  onlineManager.setEventListener(() => undefined);
  onNetworkChange((connected) => (connected ? void probe() : reportReachable(false)));
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
}

const subscribe = (onChange: () => void): (() => void) => onlineManager.subscribe(onChange);

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribe, () => onlineManager.isOnline());
}
