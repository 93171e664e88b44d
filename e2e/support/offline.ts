import type { BrowserContextOptions, Page } from '@playwright/test';
import { expect } from './fixtures';

/** Give this to `open` for a page that must start with no network. */
export const WITH_SERVICE_WORKER = { serviceWorkers: 'allow' } satisfies BrowserContextOptions;

/** Waits until the browser holds the app's files and, if given, a saved copy of a feed with these words. */
export async function untilSaved(page: Page, words?: string) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
  if (words) await expect.poll(() => page.evaluate(() => localStorage.getItem('queries'))).toContain(words);
}

/** Cuts the network and starts the app again. */
export async function restartOffline(page: Page, savedWords?: string) {
  await untilSaved(page, savedWords);
  await page.context().setOffline(true);
  await page.reload();
}
