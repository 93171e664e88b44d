import { readFileSync } from 'node:fs';
import { thumbnailOf } from '@hanin/contract/media';
import { memberRoutes } from '@hanin/contract/members';
import { DAY } from '@hanin/contract/time';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { filesOf } from '../../platform/files/store';
import { plainImage, uploadPhoto } from '../../testing/photos';
import { serverForFile } from '../../testing/suite';
import { startTestServer } from '../../testing/test-server';
import { users } from '../members/tables';
import { attachPhotos, erasePhotosOf, holdPhotos, releasePhotos, setPhotosTakenDown, signPhotoUrl } from './photos';

const server = await serverForFile();
const { ctx } = server;
const member = await server.member();

const statusOf = async (url) => (await fetch(server.url + url)).status;
const served = async (url) => sharp(await (await fetch(server.url + url)).arrayBuffer()).metadata();
const stored = async (bytes, name) => served(await uploadPhoto(server, member, await bytes, name));
const isOnDisk = async (url) => (await filesOf(ctx).keys()).includes(url.slice('/media/'.length));

test('metadata is stripped and orientation applied', async () => {
  const tagged = plainImage(800, 600)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '52/1 31/1 0/1' } });
  const photo = await stored(tagged.jpeg().toBuffer());
  expect(photo).toMatchObject({ width: 600, height: 800 });
  expect([photo.exif, photo.orientation]).toEqual([undefined, undefined]);
});

test('the type is read from the bytes', async () => {
  expect(await stored(readFileSync(new URL('sample.heic', import.meta.url)), 'a.jpg')).toMatchObject({
    format: 'jpeg',
    width: 96,
  });
  expect(await stored(plainImage().ensureAlpha(0).png().toBuffer())).toMatchObject({ format: 'jpeg' });
  expect(await stored(plainImage().webp().toBuffer())).toMatchObject({ format: 'jpeg' });
  for (const text of ['그냥 글이에요', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>', '']) {
    await expect(stored(Buffer.from(text), 'a.png')).rejects.toMatchObject({ status: 422, code: 'not_a_photo' });
  }
});

// Both samples are one colour, (200, 70, 50) in Display P3. One carries the profile, and one only names it.
test.each(['sample-p3-profile.heic', 'sample-p3-named.heic'])('wide colour is converted to sRGB: %s', async (name) => {
  const url = await uploadPhoto(server, member, readFileSync(new URL(name, import.meta.url)));
  const { channels } = await sharp(await (await fetch(server.url + url)).arrayBuffer()).stats();
  for (const [index, expected] of [217, 57, 39].entries())
    expect(Math.abs(channels[index].mean - expected)).toBeLessThanOrEqual(3);
});

test('a large photo is scaled down, and a pixel bomb or an oversized file is refused', async () => {
  const url = await uploadPhoto(server, member, await plainImage(4000, 2000).jpeg().toBuffer());
  expect([(await served(url)).width, (await served(thumbnailOf(url))).width]).toEqual([1600, 480]);
  await expect(stored(plainImage(9000, 9000).png({ compressionLevel: 1 }).toBuffer())).rejects.toMatchObject({
    status: 413,
  });
  await expect(stored(Buffer.alloc(16 * 1024 * 1024))).rejects.toMatchObject({ status: 413 });
});

test("a photo field takes only the member's own uploads", async () => {
  const other = await server.member();
  for (const photoUrl of [await uploadPhoto(server, member), 'https://example.com/a.jpg']) {
    await expect(other.call(memberRoutes.update, { body: { photoUrl } })).rejects.toMatchObject({
      code: 'unknown_photo',
    });
  }
  expect((await other.call(memberRoutes.me)).photoUrl).toBeNull();
});

test('a chat photo needs a signature, which expires', async () => {
  const url = await uploadPhoto(server, member);
  await attachPhotos(ctx, member.id, { kind: 'message', id: 'm1' }, [url]);
  const signed = signPhotoUrl(ctx, url);
  expect(await Promise.all([url, signed, thumbnailOf(signed), `${signed}x`].map(statusOf))).toEqual([
    404, 200, 200, 404,
  ]);
  await server.advance(2 * DAY);
  expect(await statusOf(signed)).toBe(404);
});

test('a photo that is taken down needs a signature until it is restored, and still goes with its item', async () => {
  const url = await uploadPhoto(server, member);
  const use = { kind: 'listing', id: 'hidden' };
  const statuses = () => Promise.all([url, thumbnailOf(url), signPhotoUrl(ctx, url)].map(statusOf));
  await attachPhotos(ctx, member.id, use, [url]);
  await setPhotosTakenDown(ctx, use, true);
  await attachPhotos(ctx, member.id, use, [url]);
  expect(await statuses()).toEqual([404, 404, 200]);
  await setPhotosTakenDown(ctx, use, false);
  expect(await statuses()).toEqual([200, 200, 200]);
  await setPhotosTakenDown(ctx, use, true);
  await releasePhotos(ctx, use.kind, [use.id]);
  expect(await statuses()).toEqual([404, 404, 404]);
});

test("a banned member's photos need a signature", async () => {
  const banned = await server.member();
  const [photoUrl, draft] = [await uploadPhoto(server, banned), await uploadPhoto(server, banned)];
  await banned.call(memberRoutes.update, { body: { photoUrl } });
  await ctx.db.update(users).set({ accountState: 'banned' }).where(eq(users.id, banned.id));
  expect(await Promise.all([photoUrl, draft, signPhotoUrl(ctx, photoUrl)].map(statusOf))).toEqual([404, 404, 200]);
});

test('uploads that come together all end, whatever becomes of the others', async () => {
  const heic = readFileSync(new URL('sample.heic', import.meta.url));
  const misnamed = Buffer.concat([heic.subarray(0, 8), Buffer.from('heim'), heic.subarray(12)]);
  const outcomes = await Promise.allSettled([heic, misnamed, Buffer.from('글'), heic].map((bytes) => stored(bytes)));
  expect(outcomes.map(({ value, reason }) => value?.width ?? reason.code)).toEqual([
    96,
    'not_a_photo',
    'not_a_photo',
    96,
  ]);
});

test('downloads have a rate limit', async ({ onTestFinished }) => {
  const strict = await startTestServer({ environment: { RATE_LIMIT_SCALE: '0.0001' } });
  onTestFinished(() => strict.close());
  const url = strict.url + (await uploadPhoto(strict, await strict.member()));
  expect([(await fetch(url)).status, (await fetch(url)).status]).toEqual([200, 429]);
});

test('replaced and never-used photos are cleared', async () => {
  const [first, second, unused] = await Promise.all([1, 2, 3].map(() => uploadPhoto(server, member)));
  for (const photoUrl of [first, second]) await member.call(memberRoutes.update, { body: { photoUrl } });
  expect(await statusOf(first)).toBe(404);
  await server.advance(8 * DAY);
  expect(await Promise.all([first, second, unused].map(isOnDisk))).toEqual([false, true, false]);
});

test('evidence outlives its owner, behind a signature', async () => {
  const leaver = await server.member();
  const [reported, other] = [await uploadPhoto(server, leaver), await uploadPhoto(server, leaver)];
  await attachPhotos(ctx, leaver.id, { kind: 'listing', id: 'l1' }, [reported, other]);
  await holdPhotos(ctx, { kind: 'evidence', id: 'r1' }, [reported]);
  await ctx.transaction(() => erasePhotosOf(ctx, leaver.id, { eraseText: false }));
  await server.advance(0);
  expect([await statusOf(reported), await statusOf(signPhotoUrl(ctx, reported)), await isOnDisk(other)]).toEqual([
    404,
    200,
    false,
  ]);
});
