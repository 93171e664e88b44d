import type { ErrorDetail } from './errors';
import type { Route, RouteInput } from './route';

/** A route's input, which may be left out when it takes none. */
export type CallArguments<R extends Route> =
  object extends RouteInput<R> ? [input?: RouteInput<R>] : [input: RouteInput<R>];

/** The server's refusal, with its message in the caller's language. */
export class ServerRefusal extends Error {
  readonly code: string;
  readonly fields: Record<string, string>;

  constructor(
    readonly status: number,
    detail: ErrorDetail,
  ) {
    super(detail.message);
    this.code = detail.code;
    this.fields = detail.fields ?? {};
  }
}

interface Sender {
  token?: string | null;
  language?: string;
}

/** The path and `fetch` options of a call. */
export function requestFor(
  route: Route,
  input: object = {},
  { token, language }: Sender = {},
): { path: string; method: string; headers: Record<string, string>; body?: string } {
  const {
    params = {},
    query = {},
    body,
  } = input as { params?: Record<string, unknown>; query?: object; body?: unknown };
  const path = route.path.replace(/:(\w+)/g, (_slot, name: string) => encodeURIComponent(String(params[name])));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value == null || value === '' ? [] : `${name}=${encodeURIComponent(String(value))}`,
  );
  return {
    path: `/api${path}${pairs.length > 0 ? `?${pairs.join('&')}` : ''}`,
    method: route.method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(language && { 'accept-language': language }),
      ...(body !== undefined && { 'content-type': 'application/json' }),
    },
    body: JSON.stringify(body),
  };
}
