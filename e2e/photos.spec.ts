import { PHOTO_LIMITS } from '@hanin/contract/media';
import sharp from 'sharp';
import { plainImage } from '../server/src/testing/photos';
import { button, expect, field, snap, test, text } from './support/fixtures';
import { choosePhotos } from './support/photos';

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

  const page = await open(await server.member({ nickname: '민지' }), '/listings/new?board=secondhand', {
    serviceWorkers: 'block',
  });
  await field(page, '제목').fill('자전거 팔아요');
  await field(page, '가격').fill('12,50');
  await field(page, '내용').fill('작년에 샀어요.');
  await choosePhotos(page, '사진 추가', [Buffer.from('just text')]);
  await expect(page.getByRole('alert')).toContainText('사진으로 읽을 수 없는 파일이에요');
  // What the browser cannot read goes to the server, which might, and there this one was refused.
  expect(sent.splice(0)).toHaveLength(1);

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
