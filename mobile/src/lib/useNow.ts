import { useSyncExternalStore } from 'react';

const TICK_MS = 30_000;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

let now = Date.now();

function read(): number {
  if (Math.abs(Date.now() - now) >= TICK_MS / 2) now = Date.now();
  return now;
}

/** The time for rendering, refreshed twice a minute. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, read);
}
