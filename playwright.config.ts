import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { delimiter, join } from 'node:path';
import { defineConfig, type LaunchOptions } from '@playwright/test';

const BROWSERS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launches the browser in CHROMIUM_PATH, or the first of these that is on the path. */
function launching(names: string[]): LaunchOptions {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = names.flatMap((name) => folders.map((folder) => join(folder, name)));
  return {
    executablePath: process.env.CHROMIUM_PATH ?? onPath.find(existsSync),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-quic', '--disable-sync'],
  };
}

// The headless shell draws no browser window around each page, so it runs the tests in half the time.
const use = { launchOptions: launching(['chromium-headless-shell', ...BROWSERS]) };

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: Math.min(Math.max(availableParallelism(), 2), 6),
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'ko-KR',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    // Installing it downloads and compiles the whole app again. A test that needs it asks for `WITH_SERVICE_WORKER`.
    serviceWorkers: 'block',
    launchOptions: launching(BROWSERS),
  },
  // Projects start in this order, so that no long test is left running alone at the end.
  projects: [
    { name: 'long', testMatch: '{club,tour}.spec.ts', use },
    { name: 'short', testIgnore: '{club,tour}.spec.ts', use },
  ],
});
