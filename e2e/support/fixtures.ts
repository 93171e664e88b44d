import { test as base, expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';
import { startTestServer, type TestMember, type TestServer } from '../../server/src/testing/test-server';

interface Fixtures {
  /** Settings of the server: `test.use({ environment: { … } })`. */
  environment: Record<string, string>;
  /** A real server with an empty database. Its clock starts at 2027-01-06 10:00 in Berlin. */
  server: TestServer;
  /** Opens the app in a browser context of its own, signed in as the member, with the server's time. */
  open(member: Pick<TestMember, 'token'> | null, path?: string, options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  environment: [{}, { option: true }],
  server: async ({ environment }, use) => {
    const server = await startTestServer({ clockRuns: true, environment });
    await use(server);
    await server.close();
  },
  open: async ({ browser, server }, use) => {
    const pages: Page[] = [];
    const errors: string[] = [];
    await use(async (member, path = '/', options = {}) => {
      const origins = member ? [{ origin: server.url, localStorage: [{ name: 'token', value: member.token }] }] : [];
      const context = await browser.newContext({
        baseURL: server.url,
        storageState: { cookies: [], origins },
        ...options,
      });
      await context.clock.setSystemTime(server.ctx.clock.now());
      const page = await context.newPage();
      pages.push(page);
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      // The browser itself reports every refused or failed request, which tests cause on purpose.
      page.on(
        'console',
        (entry) =>
          entry.type() === 'error' &&
          !/Failed to load resource|WebSocket connection/.test(entry.text()) &&
          errors.push(entry.text()),
      );
      await page.goto(path);
      return page;
    });
    for (const page of pages) await page.context().close();
    expect(errors).toEqual([]);
  },
});

export { expect };

type Scope = Page | Locator;

/** Screens behind the current one stay in the page, so these look only at what is showing. */
export const text = (scope: Scope, words: string | RegExp) => scope.getByText(words).filter({ visible: true });
export const button = (scope: Scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, name: string) => scope.getByRole('textbox', { name, exact: true });
export const choice = (scope: Scope, name: string) => scope.getByRole('checkbox', { name, exact: true });
export const tab = (scope: Scope, name: string) => scope.getByRole('tab', { name: new RegExp(`^${name}`) });

/** Saves a picture of the screen when SCREENSHOT_DIR is set. */
export async function snap(page: Page, name: string) {
  if (!process.env.SCREENSHOT_DIR) return;
  await page.evaluate(async () => {
    const images = Array.from(document.images).filter((image) => image.checkVisibility());
    // A lazy image that is out of view would never load.
    await Promise.allSettled(images.map((image) => Object.assign(image, { loading: 'eager' }).decode()));
  });
  await page.screenshot({ path: `${process.env.SCREENSHOT_DIR}/${name}.png`, animations: 'disabled' });
}
