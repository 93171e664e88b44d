import { readFile } from 'node:fs/promises';
import { PHOTO_LIMITS } from '@hanin/contract/media';
import { meetupRoutes } from '@hanin/contract/meetups';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { plainImage } from '../server/src/testing/photos';
import { button, expect, field, snap, test, text } from './support/fixtures';
import { fillMeetup, unfoldDetails } from './support/meetups';
import { holdUploads } from './support/photos';

const png = (name: string, buffer: Buffer) => ({ name, mimeType: 'image/png', buffer });
const SMALL = png('small.png', await plainImage(400, 300).png().toBuffer());

async function pick(page: Page, ...files: ReturnType<typeof png>[]) {
  await unfoldDetails(page);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, '사진 추가').click()]);
  await chooser.setFiles(files);
}

test('photos are compressed, and a failed upload keeps the draft through a restart', async ({ server, open }) => {
  const page = await open(await server.member(), '/meetups/new');
  await fillMeetup(page, '사진 찍으며 걷기');
  const noise = { type: 'gaussian', mean: 128, sigma: 60 } as const;
  const large = await sharp({ create: { width: 2400, height: 1800, channels: 3, background: '#000', noise } })
    .png()
    .toBuffer();
  const refusal = { error: { code: 'internal', message: '문제가 생겼어요.' } };
  await page.route('**/api/media', (route) => route.fulfill({ status: 500, json: refusal }));
  await pick(page, png('large.png', large), SMALL);
  await expect(button(page, '사진 다시 올리기')).toHaveCount(2);
  await snap(page, 'photos-failed');

  await page.reload();
  await expect(field(page, '제목')).toHaveValue('사진 찍으며 걷기');
  await expect(button(page, '사진 다시 올리기')).toHaveCount(2);
  await page.unroute('**/api/media');
  const [request] = await Promise.all([
    page.waitForRequest('**/api/media'),
    button(page, '사진 다시 올리기').first().click(),
  ]);
  const sent = Number(await request.headerValue('content-length'));
  expect(sent).toBeGreaterThan(100_000);
  expect(sent).toBeLessThan(PHOTO_LIMITS.compressedBytes);
  await expect(button(page, '사진 다시 올리기')).toHaveCount(1);
  await button(page, '사진 다시 올리기').click();
  await button(page, '모임 열기').click();

  await button(page, '사진 1 / 2').click();
  await button(page, '다음 사진').click();
  await expect(text(page.getByRole('dialog'), /2 \/ 2/)).toBeVisible();
  await snap(page, 'photo-viewer');
});

test('a text file named .png is refused clearly, and costs nothing else', async ({ server, open }) => {
  const page = await open(await server.member(), '/meetups/new');
  await fillMeetup(page, '사진 찍으며 걷기');
  await pick(page, png('notes.png', Buffer.from('사진이 아니에요')), SMALL);
  const complaint = text(page, '1번째 사진을 올리지 못했어요 (notes.png). 사진으로 읽을 수 없는 파일이에요');
  await expect(complaint).toBeVisible();
  await button(page, '모임 열기').click();
  await expect(complaint).toHaveCount(2);
  await expect(field(page, '제목')).toHaveValue('사진 찍으며 걷기');

  await button(page, '사진 빼기').first().click();
  await expect(text(page, '1 / 5')).toBeVisible();
  await button(page, '모임 열기').click();
  await expect(button(page, '사진 1 / 1')).toBeVisible();
});

test('a photo taken out while it uploads stays out, and is not waited for', async ({ server, open }) => {
  const host = await server.member();
  const page = await open(host, '/meetups/new');
  await fillMeetup(page, '사진 찍으며 걷기');
  await holdUploads(page);
  await pick(page, SMALL);
  await button(page, '모임 열기').click();
  await expect(button(page, '모임 열기')).toBeDisabled();
  await button(page, '사진 빼기').click();
  await expect(field(page, '제목')).toBeHidden();
  expect((await host.call(meetupRoutes.list, { query: {} })).items).toMatchObject([{ photoUrls: [] }]);
});

test('a HEIC photo named .jpg, which the browser cannot read, is uploaded', async ({ server, open }) => {
  const page = await open(await server.member(), '/meetups/new');
  await fillMeetup(page, '사진 찍으며 걷기');
  const buffer = await readFile('server/src/modules/media/sample.heic');
  await pick(page, { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer });
  await expect(text(page, '1 / 5')).toBeVisible();
  await button(page, '모임 열기').click();
  await expect(button(page, '사진 1 / 1')).toBeVisible();
});
