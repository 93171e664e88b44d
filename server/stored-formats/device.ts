import { chromium } from '@playwright/test';
import { keptForMember, leaveWorkUnfinished } from '../../e2e/upgrade/unfinished-work';
import config from '../../playwright.config';

/** What the web app keeps in a real browser for a member who has left drafts and unsent messages. */
export async function captureDevice(
  { url, now }: { url: string; now: string },
  token: string,
  hosted: { meetupId: string; roomId: string },
): Promise<Record<string, unknown>> {
  const { launchOptions, viewport, locale } = config.use ?? {};
  const browser = await chromium.launch(launchOptions);
  try {
    const origins = [{ origin: url, localStorage: [{ name: 'token', value: token }] }];
    const page = await browser.newPage({ baseURL: url, viewport, locale, storageState: { cookies: [], origins } });
    await page.clock.setSystemTime(now);
    await leaveWorkUnfinished(page, hosted, () => page.context().setOffline(true));
    return await keptForMember(page);
  } finally {
    await browser.close();
  }
}
