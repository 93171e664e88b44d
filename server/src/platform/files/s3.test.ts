import { afterEach, expect, test, vi } from 'vitest';
import { s3Store } from './s3';

// No request leaves these tests. `npm run test:s3` runs the store against a real one.
afterEach(() => void vi.unstubAllGlobals());

function storeAnswering(status, body, settings = {}) {
  const fetch = vi.fn(async (_request) => new Response(body, { status }));
  vi.stubGlobal('fetch', fetch);
  const keys = { S3_ACCESS_KEY_ID: 'key', S3_SECRET_ACCESS_KEY: 'secret' };
  return { fetch, store: s3Store({ S3_URL: 'https://s3.example.org/photos', ...keys, ...settings }) };
}

test.each([
  [{ S3_URL: 'https://photos.s3.ap-northeast-2.amazonaws.com' }, 'ap-northeast-2'],
  [{ S3_URL: 'https://s3.eu-central-003.backblazeb2.com/photos' }, 'eu-central-003'],
  [{ S3_REGION: 'kr-standard' }, 'kr-standard'],
  [{}, 'us-east-1'],
])('with %j, requests are signed for %s', async (settings, region) => {
  const { store, fetch } = storeAnswering(200, '', settings);
  await store.get('a.jpg');
  expect(fetch.mock.calls[0][0].headers.get('authorization')).toContain(`/${region}/s3/`);
});

test.each([
  ['a&amp;b.jpg', 'a&b.jpg'],
  ['007', '007'],
])('a bucket that lists only %s has that one key', async (listed, key) => {
  const { store } = storeAnswering(
    200,
    `<ListBucketResult><Contents><Key>${listed}</Key></Contents></ListBucketResult>`,
  );
  expect(await store.keys()).toEqual([key]);
});

test.each([
  [404, '<Error><Code>NoSuchBucket</Code></Error>', 'Create the bucket'],
  [400, '<Error><Code>AuthorizationHeaderMalformed</Code></Error>', 'S3_REGION'],
  [200, '<ListAllMyBucketsResult></ListAllMyBucketsResult>', 'not the address of a bucket'],
])('the check names the fix for %i %s', async (status, body, fix) => {
  await expect(storeAnswering(status, body).store.check(console)).rejects.toThrow(fix);
});

test('the check only warns of a store that is down', async () => {
  const warn = vi.fn();
  await storeAnswering(502, '<html><body>Bad gateway<hr></body></html>').store.check({ warn });
  expect(warn).toHaveBeenCalledWith(expect.stringContaining('502'));
});
