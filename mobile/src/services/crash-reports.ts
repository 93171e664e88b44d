import { accountRoutes } from '@hanin/contract/account';
import { onlineManager } from '@tanstack/react-query';
import { api } from './api';

type Reporter = ((error: unknown) => void) | null;

let loading: Promise<Reporter> | undefined;

async function load(): Promise<Reporter> {
  const { sentryDsn } = await api(accountRoutes.config);
  return sentryDsn ? (await import('./sentry')).connectSentry(sentryDsn) : null;
}

function reporter(): Promise<Reporter> {
  return (loading ??= load().catch(() => {
    loading = undefined;
    return null;
  }));
}

/** Loads Sentry only if the operator has set a DSN. After an offline start it asks once the server is back. */
export function startCrashReports(): () => void {
  void reporter();
  return onlineManager.subscribe((isOnline) => void (isOnline && reporter()));
}

export function reportCrash(error: unknown): void {
  void reporter().then((send) => send?.(error));
}
