import { AwsClient } from 'aws4fetch';
import { XMLParser } from 'fast-xml-parser';
import * as z from 'zod';
import { OperatorError, readEnvironment, type Environment } from '../settings';
import type { FileStore } from './store';

const TIMEOUT_MS = 30_000;

const S3Settings = z.object({
  S3_URL: z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, '')),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_REGION: z.string().optional(),
});

/** The parts of S3's XML answers that we read. */
interface S3Document {
  Error?: { Code?: string };
  ListBucketResult?: { Contents?: { Key: string }[]; IsTruncated?: string };
}

const xml = new XMLParser({ parseTagValue: false, isArray: (name) => name === 'Contents' });
const parseDocument = (text: string): S3Document => xml.parse(text);

/** The store answered with an error. `code` is what `toRefusal` turns into a 507 or a 503. */
class StoreError extends Error {
  readonly code: 'ENOSPC' | 'EUNAVAILABLE';

  constructor(
    readonly httpStatus: number,
    readonly reason = '',
  ) {
    super(`The photo store answered ${httpStatus} ${reason}`.trim());
    this.code = httpStatus === 507 || reason === 'QuotaExceeded' ? 'ENOSPC' : 'EUNAVAILABLE';
  }
}

/** A bucket of the operator's own. It stays private: photos are served through the server, which checks access. */
export function s3Store(environment: Environment): FileStore {
  const settings = readEnvironment(S3Settings, environment);
  const client = new AwsClient({
    accessKeyId: settings.S3_ACCESS_KEY_ID,
    secretAccessKey: settings.S3_SECRET_ACCESS_KEY,
    // If this is unset, aws4fetch reads the region from an Amazon, Backblaze or Cloudflare address, or uses us-east-1.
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
    const reason = parseDocument(await response.text()).Error?.Code;
    if (reason === 'NoSuchKey') return null;
    throw new StoreError(response.status, reason);
  }

  async function list(query: string): Promise<NonNullable<S3Document['ListBucketResult']>> {
    const page = parseDocument(String(await request('GET', `?list-type=2${query}`))).ListBucketResult;
    if (!page) throw new OperatorError('S3_URL is not the address of a bucket. Put the name of the bucket in it.');
    return page;
  }

  return {
    put: async (key, bytes) => void (await request('PUT', encodeURIComponent(key), bytes)),
    get: (key) => request('GET', encodeURIComponent(key)),
    remove: async (key) => void (await request('DELETE', encodeURIComponent(key))),
    async keys() {
      const keys: string[] = [];
      for (;;) {
        const last = keys.at(-1);
        const { Contents = [], IsTruncated } = await list(last ? `&start-after=${encodeURIComponent(last)}` : '');
        keys.push(...Contents.map(({ Key }) => Key));
        if (IsTruncated !== 'true') return keys;
      }
    },
    async check(log) {
      await list('&max-keys=1').catch((error: Error) => {
        if (error instanceof OperatorError) throw error;
        if (error instanceof StoreError && error.httpStatus === 404)
          throw new OperatorError(`${error.message}. Create the bucket, or correct S3_URL.`);
        if (error instanceof StoreError && error.httpStatus < 404) {
          throw new OperatorError(
            `${error.message}. Check S3_URL, S3_REGION, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY, and that the key may list the bucket.`,
          );
        }
        // The store may only be down for a while, and meetups and chat work without it.
        log.warn(`${error.message}. Photos will fail until it is back. If that lasts, check S3_URL.`);
      });
    },
  };
}
