/** Has the browser keep the app's files. Browsers offer this only over HTTPS and on localhost. */
export function prepareOfflineStart(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Private windows may refuse. The app then needs a network to start, and works as usual otherwise.
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}
