import * as z from 'zod';
import { readEnvironment, type Environment } from './settings';

const CrashReportSettings = z.object({
  SENTRY_DSN: z
    .url({ protocol: /^https?$/ })
    .regex(/^https?:\/\/\w+@[^/]+\/(.+\/)?\d+$/, 'Expected a DSN like https://KEY@sentry.example.org/1')
    .optional(),
});

/** Where the app sends crash reports, if the operator wants them. */
export function crashReportDsn(environment: Environment): string | null {
  return readEnvironment(CrashReportSettings, environment).SENTRY_DSN ?? null;
}

/** What the web app's content security policy must admit for that. */
export function crashReportOrigins(environment: Environment): string[] {
  const dsn = crashReportDsn(environment);
  return dsn ? [new URL(dsn).origin] : [];
}
