import type { Page } from '@playwright/test';
import { plainImage } from '../../server/src/testing/photos';
import { button } from './fixtures';

/** Taps the button and answers the browser's file dialog with these files, or with one small photo. */
export async function choosePhotos(page: Page, label: string, files?: Buffer[]) {
  const buffers = files ?? [await plainImage(900, 600).png().toBuffer()];
  const dialog = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (
    await dialog
  ).setFiles(buffers.map((buffer, index) => ({ name: `${index}.png`, mimeType: 'image/png', buffer })));
}

/** Keeps the page's uploads waiting until the returned function is called. */
export async function holdUploads(page: Page) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route('**/api/media', (route) => released.then(() => route.continue()));
  return release;
}
