export function onNetworkChange(listener: (connected: boolean) => void): void {
  for (const name of ['online', 'offline']) window.addEventListener(name, () => listener(navigator.onLine));
}
