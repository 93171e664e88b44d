import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { AwsClient } from 'aws4fetch';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { backUp } from '../src/commands/backup';
import { restore } from '../src/commands/restore';
import { s3Store } from '../src/platform/files/s3';
import { freePort } from '../src/testing/free-port';
import { uploadPhoto } from '../src/testing/photos';
import { startTestServer } from '../src/testing/test-server';

// Against a real store: SeaweedFS, as `weed` on the PATH or named by WEED_BIN.
const KEYS = { S3_ACCESS_KEY_ID: 'test', S3_SECRET_ACCESS_KEY: 'test-secret' };
const folder = mkdtempSync(join(tmpdir(), 'hanin-s3-'));
const credentials = [{ accessKey: KEYS.S3_ACCESS_KEY_ID, secretKey: KEYS.S3_SECRET_ACCESS_KEY }];
writeFileSync(
  join(folder, 's3.json'),
  JSON.stringify({ identities: [{ name: 'test', credentials, actions: ['Admin', 'Read', 'Write', 'List'] }] }),
);
const options = {
  dir: folder,
  ip: '127.0.0.1',
  'ip.bind': '127.0.0.1',
  'master.telemetry': false,
  'master.volumeSizeLimitMB': 64,
  'volume.max': 50,
  s3: true,
  's3.config': join(folder, 's3.json'),
  's3.port.iceberg': 0,
};
for (const part of ['master', 'volume', 'filer', 's3']) {
  options[`${part}.port`] = await freePort();
  options[`${part}.port.grpc`] = await freePort();
}
const flags = Object.entries(options).map(([name, value]) => `-${name}=${value}`);
const weed = spawn(process.env.WEED_BIN ?? 'weed', ['server', ...flags], { cwd: folder, stdio: 'ignore' });
await once(weed, 'spawn');
const ended = once(weed, 'exit');
const stopStore = () => (weed.kill('SIGKILL'), ended);
afterAll(async () => {
  await stopStore();
  rmSync(folder, { recursive: true });
});

async function newBucket(name) {
  const S3_URL = `http://127.0.0.1:${options['s3.port']}/${name}`;
  const client = new AwsClient({ accessKeyId: 'test', secretAccessKey: 'test-secret', service: 's3', retries: 0 });
  await vi.waitFor(async () => expect((await client.fetch(S3_URL, { method: 'PUT' })).ok).toBe(true), 40_000);
  return { S3_URL, ...KEYS };
}

async function serverOn(environment) {
  const server = await startTestServer({ environment });
  onTestFinished(() => server.close());
  return server;
}

test('the store keeps, lists past one page, and removes', async () => {
  const store = s3Store(await newBucket('plain'));
  const keys = Array.from({ length: 1100 }, (_, index) => `${String(index).padStart(4, '0')}.jpg`);
  for (let start = 0; start < keys.length; start += 20)
    await Promise.all(keys.slice(start, start + 20).map((key) => store.put(key, Buffer.from(key))));
  expect(await store.keys()).toEqual(keys);
  expect(String(await store.get('0007.jpg'))).toBe('0007.jpg');
  await store.remove('0007.jpg');
  await store.remove('0007.jpg');
  expect(await store.get('0007.jpg')).toBeNull();
});

test('a wrong key is a failure, not a missing photo', async () => {
  const store = s3Store({ ...(await newBucket('locked')), S3_SECRET_ACCESS_KEY: 'wrong' });
  await expect(store.get('a.jpg')).rejects.toThrow('403');
  await expect(store.put('a.jpg', Buffer.from('a'))).rejects.toThrow('403');
});

test('a missing bucket, a wrong key or an address without a bucket stops the start', async () => {
  const bucket = await newBucket('checked');
  const startWith = (settings) => serverOn({ ...bucket, ...settings });
  await expect(startWith({ S3_URL: `${bucket.S3_URL}-typo` })).rejects.toThrow('Create the bucket');
  await expect(startWith({ S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow('S3_SECRET_ACCESS_KEY');
  await expect(startWith({ S3_URL: new URL(bucket.S3_URL).origin })).rejects.toThrow('not the address of a bucket');
});

test('photos go to the bucket, and a backup moves them to another', async () => {
  const bucket = await newBucket('photos');
  const server = await serverOn(bucket);
  const url = await uploadPhoto(server, await server.member());
  const served = Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
  const key = url.slice('/media/'.length);
  expect(await s3Store(bucket).get(key)).toEqual(served);
  expect(existsSync(join(server.ctx.settings.DATA_DIR, 'photos'))).toBe(false);

  const other = await newBucket('moved');
  await backUp(server.ctx, join(folder, 'backup'));
  await restore({ ...other, DATA_DIR: join(folder, 'restored') }, join(folder, 'backup'));
  expect(await s3Store(other).get(key)).toEqual(served);
});

test('while the store is away, an upload gets a 503', async () => {
  const server = await serverOn(await newBucket('away'));
  await stopStore();
  await expect(uploadPhoto(server, await server.member())).rejects.toMatchObject({ status: 503 });
});
