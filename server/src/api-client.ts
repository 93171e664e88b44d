import { ServerRefusal, requestFor, type CallArguments } from '@hanin/contract/client';
import type { ErrorDetail } from '@hanin/contract/errors';
import type { Route, RouteOutput } from '@hanin/contract/route';

export type Caller = <R extends Route>(route: R, ...input: CallArguments<R>) => Promise<RouteOutput<R>>;

/** Calls a running server as an outside client would. The demo, tests and benchmarks use it. */
export function callerFor(url: string, token?: string, language = 'ko'): Caller {
  return async (route, ...[input]) => {
    const { path, ...options } = requestFor(route, input, { token, language });
    const response = await fetch(url + path, options);
    const body: unknown = await response.json();
    if (!response.ok) throw new ServerRefusal(response.status, (body as { error: ErrorDetail }).error);
    return body as RouteOutput<typeof route>;
  };
}

/** Uploads a photo, and returns its URL. */
export async function uploadFile(url: string, token: string, file: Blob, name = 'photo'): Promise<string> {
  const body = new FormData();
  body.append('file', file, name);
  const response = await fetch(`${url}/api/media`, {
    method: 'POST',
    body,
    headers: { authorization: `Bearer ${token}` },
  });
  const result = (await response.json()) as { url: string; error: ErrorDetail };
  if (!response.ok) throw new ServerRefusal(response.status, result.error);
  return result.url;
}
