// The tab's own storage keeps the destination through a reload, and forgets it when the tab is closed.
const KEY = 'destination';

export function readDestination(): string | null {
  return sessionStorage.getItem(KEY);
}

export function saveDestination(address: string | null): void {
  if (address) sessionStorage.setItem(KEY, address);
  else sessionStorage.removeItem(KEY);
}
