import { ServerRefusal, requestFor, type CallArguments } from '@hanin/contract/client';
import { commonErrors, ErrorBody, type ErrorKind } from '@hanin/contract/errors';
import type { Route, RouteOutput } from '@hanin/contract/route';
import { commonStrings } from '@/i18n/common';
import { currentLanguage } from '@/i18n/language';
import { stringsNow } from '@/i18n/strings';
import { probe, PROBE_TIMEOUT_MS, reportReachable } from './connectivity';
import { SERVER_URL } from './server-url';
import { currentSignIn, endSignIn } from './sign-in';

export const REQUEST_TIMEOUT_MS = 15_000;

/** The server gave no answer. */
export class NetworkError extends Error {
  constructor(readonly reason: 'unreachable' | 'timedOut') {
    super(stringsNow(commonStrings)(reason));
  }
}

/** Turns a failed response into an error, and signs out if the token it was sent with has ended. */
export function failureOf(status: number, body: unknown, sentToken: string | undefined): Error {
  const detail = ErrorBody.safeParse(body).data?.error;
  // Without our error body, the answer came from a proxy that could not reach the server.
  reportReachable(detail !== undefined || status < 500);
  if (!detail) return new NetworkError('unreachable');
  if (detail.code === commonErrors.unauthenticated.code && sentToken === currentSignIn()?.token) void endSignIn();
  return new ServerRefusal(status, detail);
}

export async function api<R extends Route>(route: R, ...[input]: CallArguments<R>): Promise<RouteOutput<R>> {
  const token = currentSignIn()?.token;
  const { path, ...options } = requestFor(route, input, { token, language: currentLanguage() });
  const timeout = new AbortController();
  const timer = setTimeout(() => timeout.abort(), REQUEST_TIMEOUT_MS);
  // The probe tells one slow request from a server that hangs, and has its result by the time this one gives up.
  const probeTimer = setTimeout(probe, REQUEST_TIMEOUT_MS - PROBE_TIMEOUT_MS);
  let response: Response;
  let body: unknown;
  try {
    response = await fetch(SERVER_URL + path, { ...options, signal: timeout.signal });
    body = await (response.ok ? response.json() : response.json().catch(() => null));
  } catch {
    if (!timeout.signal.aborted) reportReachable(false);
    throw new NetworkError(timeout.signal.aborted ? 'timedOut' : 'unreachable');
  } finally {
    clearTimeout(timer);
    clearTimeout(probeTimer);
  }
  if (!response.ok) throw failureOf(response.status, body, token);
  reportReachable(true);
  return body as RouteOutput<R>;
}

export function isRefusal(error: unknown, kind: ErrorKind): boolean {
  return error instanceof ServerRefusal && error.code === kind.code;
}

/** What to tell the member about a failure. */
export function messageOf(error: unknown): string {
  if (error instanceof ServerRefusal) return Object.values(error.fields)[0] ?? error.message;
  return error instanceof NetworkError ? error.message : stringsNow(commonStrings)('failed');
}
