import { listingRoutes } from '@hanin/contract/listings';
import { PHOTO_LIMITS } from '@hanin/contract/media';
import { memberRoutes } from '@hanin/contract/members';
import sharp from 'sharp';
import { plainImage, uploadPhoto } from '../server/src/testing/photos';
import { button, expect, field, snap, test, text } from './support/fixtures';
import { choosePhotos, holdUploads } from './support/photos';

const noise = { type: 'gaussian', mean: 128, sigma: 90 } as const;

test('photos are compressed before upload, a failed upload keeps the draft, and the viewer pages', async ({
  server,
  open,
}) => {
  const heavy = await sharp({ create: { width: 2000, height: 1500, channels: 3, background: '#888', noise } })
    .jpeg({ quality: 95 })
    .toBuffer();
  expect(heavy.length).toBeGreaterThan(2 * PHOTO_LIMITS.compressedBytes);
  const sent: number[] = [];
  server.http.server.on('request', ({ url, headers }) => {
    if (url === '/api/media') sent.push(Number(headers['content-length']));
  });

  const page = await open(await server.member({ nickname: '민지' }), '/listings/new?board=secondhand', {});
  await field(page, '제목').fill('자전거 팔아요');
  await field(page, '가격').fill('12,50');
  await field(page, '내용').fill('작년에 샀어요.');
  await choosePhotos(page, '사진 추가', [Buffer.from('just text')]);
  await expect(page.getByRole('alert')).toContainText('사진으로 읽을 수 없는 파일이에요');
  // What the browser cannot read goes to the server, which might, and there this one was refused.
  expect(sent.splice(0)).toHaveLength(1);
  await button(page, '사진 빼기').click();

  await page.route('**/api/media', (route) => route.abort());
  await choosePhotos(page, '사진 추가', [heavy]);
  await expect(button(page, '사진 다시 올리기')).toBeVisible();
  await page.reload();
  await expect(field(page, '내용')).toHaveValue('작년에 샀어요.');
  await expect(button(page, '사진 다시 올리기')).toBeVisible();
  const held = page.locator('img[src^="blob:"]');
  await expect.poll(() => held.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeGreaterThan(0);
  expect(await held.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBeLessThanOrEqual(PHOTO_LIMITS.side);
  await snap(page, 'upload-failed');

  await page.unroute('**/api/media');
  await button(page, '사진 다시 올리기').click();
  await expect(held).toHaveCount(0);
  const small = await plainImage(600, 900).png().toBuffer();
  await choosePhotos(page, '사진 추가', [small, small]);
  await expect(page.locator('img[src*="/media/"]')).toHaveCount(3);
  expect(sent).toHaveLength(3);
  expect(Math.max(...sent)).toBeLessThan(1024 * 1024);

  await button(page, '올리기').click();
  await expect(text(page, /^€12\.50$/)).toBeVisible();
  await snap(page, 'listing-photos');
  await button(page, '사진 1 / 3').click();
  await button(page, '다음 사진').click();
  await expect(page.getByRole('dialog').getByRole('img', { name: '사진 2 / 3' })).toHaveJSProperty(
    'naturalHeight',
    900,
  );
  await snap(page, 'viewer');
});

async function startListing({ server, open }) {
  const member = await server.member();
  const page = await open(member, '/listings/new?board=secondhand');
  await field(page, '제목').fill('자전거 팔아요');
  await field(page, '가격').fill('50');
  await field(page, '내용').fill('작년에 샀어요.');
  async function postedPhotos() {
    await expect(field(page, '제목')).toBeHidden({ timeout: 60_000 });
    const { items } = await member.call(listingRoutes.list, { query: { board: 'secondhand' } });
    return Promise.all(items[0].photoUrls.map((url) => describePhoto(server, url)));
  }
  return { page, postedPhotos };
}

/** A stored photo's size, and its mean red rounded to tens. */
async function describePhoto(server, url) {
  const image = sharp(await (await fetch(server.url + url)).arrayBuffer());
  const [{ width, height }, { channels }] = await Promise.all([image.metadata(), image.stats()]);
  return { width, height, red: Math.floor((channels[0].mean + 4) / 10) * 10 };
}

const cameraPhoto = (r: number) =>
  sharp({ create: { width: 4032, height: 3024, channels: 3, background: { r, g: 120, b: 90 } } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

test('on a slow phone, six camera photos show at once, and posting straight away waits for them', async ({
  server,
  open,
}) => {
  const { page, postedPhotos } = await startListing({ server, open });
  const photos = await Promise.all([0, 40, 80, 120, 160, 200].map(cameraPhoto));
  await (await page.context().newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
  const release = await holdUploads(page);
  await choosePhotos(page, '사진 추가', photos);
  await button(page, '올리기').click();
  await expect(page.getByRole('progressbar', { name: '사진을 올리는 중' })).toHaveCount(6);
  await snap(page, 'photos-uploading');

  await button(page, '6번째 사진 순서 바꾸기').click();
  await button(page, '맨 앞으로').click();
  release();
  expect(await postedPhotos()).toEqual([200, 0, 40, 80, 120, 160].map((red) => ({ width: 1200, height: 1600, red })));
});

test('transparency becomes white, and a long screenshot is cut into readable pieces', async ({ server, open }) => {
  const { page, postedPhotos } = await startListing({ server, open });
  const clear = sharp({ create: { width: 300, height: 200, channels: 4, background: '#0000' } });
  await choosePhotos(page, '사진 추가', [
    await clear.png().toBuffer(),
    await plainImage(1080, 12_000).png().toBuffer(),
  ]);
  await button(page, '올리기').click();
  expect(await postedPhotos()).toMatchObject([{ red: 250 }, ...Array(8).fill({ width: 1080, height: 1500 })]);
});

test('a replaced profile photo is saved, and one that would be unreadable is asked about', async ({ server, open }) => {
  const member = await server.member();
  await member.call(memberRoutes.update, { body: { photoUrl: await uploadPhoto(server, member) } });
  const page = await open(member, '/profile/edit');
  await choosePhotos(page, '사진 바꾸기', [await plainImage(1080, 12_000).png().toBuffer()]);
  await expect(text(page, '사진이 너무 길어요')).toBeVisible();
  await snap(page, 'photo-too-long');
  await button(page, '넣지 않기').click();

  await choosePhotos(page, '사진 바꾸기', [await cameraPhoto(200)]);
  await button(page, '저장').click();
  await expect(field(page, '닉네임')).toBeHidden();
  expect(await describePhoto(server, (await member.call(memberRoutes.me)).photoUrl)).toMatchObject({ red: 200 });
});
