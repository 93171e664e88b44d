import { accountRoutes } from '@hanin/contract/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { api } from './api';
import type { Reporter } from './sentry';

/** Where the last known DSN is kept. A DSN is the address that Sentry's reports go to. */
const DSN_KEY = 'sentry-dsn';

let current: { dsn: string; reporter: Promise<Reporter> } | undefined;
let restoring: Promise<void> | undefined;
let asking: Promise<void> | undefined;

/** Sends reports to this DSN from now on, or nowhere. Sentry's code is loaded only once there is one. */
async function reportTo(dsn: string | null): Promise<void> {
  if (dsn === current?.dsn) return;
  const previous = current;
  current = undefined;
  await (await previous?.reporter)?.stop();
  if (dsn) current = { dsn, reporter: import('./sentry').then(({ connectSentry }) => connectSentry(dsn)) };
  await current?.reporter;
}

function restoreDsn(): Promise<void> {
  return (restoring ??= AsyncStorage.getItem(DSN_KEY)
    .then(reportTo)
    // The web app cannot download Sentry while offline. The server's answer then starts it.
    .catch(() => (current = undefined)));
}

async function fetchDsn(): Promise<void> {
  const [{ sentryDsn }] = await Promise.all([api(accountRoutes.config), restoreDsn()]);
  await (sentryDsn ? AsyncStorage.setItem(DSN_KEY, sentryDsn) : AsyncStorage.removeItem(DSN_KEY));
  await reportTo(sentryDsn);
}

/** Asks once for each start of the app, unless the server could not be reached. */
function askServer(): Promise<void> {
  return (asking ??= fetchDsn().catch(() => (asking = undefined)));
}

/** Starts with the DSN of the last run, so that a crash before the server's first answer is reported too. */
export function startCrashReports(): () => void {
  void askServer();
  return onlineManager.subscribe((isOnline) => void (isOnline && askServer()));
}

async function send(error: unknown): Promise<void> {
  await restoreDsn();
  if (!current) await askServer();
  (await current?.reporter)?.send(error);
}

export function reportCrash(error: unknown): void {
  send(error).catch(() => undefined);
}
