import { AwsClient } from 'aws4fetch';
import * as z from 'zod';
import { readEnvironment, type Environment } from '../settings';
import type { FileStore } from './store';

const TIMEOUT_MS = 30_000;

const S3Settings = z.object({
  S3_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().default('us-east-1'),
});

/** The codes are those that `toRefusal` knows. */
async function failureOf(response: Response): Promise<Error> {
  const reason = /<Code>(\w+)</.exec(await response.text())?.[1] ?? '';
  const isFull = response.status === 507 || reason === 'QuotaExceeded';
  return Object.assign(new Error(`The photo store answered ${response.status} ${reason}`), {
    code: isFull ? 'ENOSPC' : 'EUNAVAILABLE',
  });
}

/** A bucket of the operator's own. It stays private: photos are served through the server, which checks access. */
export function s3Store(environment: Environment): FileStore {
  const settings = readEnvironment(S3Settings, environment);
  const client = new AwsClient({
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    region: settings.S3_REGION,
    service: 's3',
    retries: 3,
  });

  /** Null if there is no such object. */
  async function request(method: string, path: string, bytes?: Buffer): Promise<Buffer | null> {
    const response = await client
      .fetch(`${settings.S3_URL}/${path}`, {
        method,
        body: bytes && new Uint8Array(bytes),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      })
      .catch((error: Error) => {
        throw Object.assign(new Error(`The photo store did not answer: ${error.message}`), { code: 'EUNAVAILABLE' });
      });
    if (response.ok) return Buffer.from(await response.arrayBuffer());
    const failure = await failureOf(response);
    if (failure.message.endsWith('404 NoSuchKey')) return null;
    throw failure;
  }

  return {
    put: async (key, bytes) => void (await request('PUT', encodeURIComponent(key), bytes)),
    get: (key) => request('GET', encodeURIComponent(key)),
    remove: async (key) => void (await request('DELETE', encodeURIComponent(key))),
    async keys() {
      const keys: string[] = [];
      for (let page = ''; page === '' || page.includes('<IsTruncated>true');) {
        const after = keys.length > 0 ? `&start-after=${keys.at(-1)}` : '';
        // URL encoding leaves nothing in a key that XML would escape.
        page = String(await request('GET', `?list-type=2&encoding-type=url${after}`));
        keys.push(...Array.from(page.matchAll(/(?<=<Key>)[^<]+/g), ([key]) => key));
      }
      return keys.map(decodeURIComponent);
    },
  };
}
