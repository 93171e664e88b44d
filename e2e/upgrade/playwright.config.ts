import { defineConfig } from '@playwright/test';
import usual from '../../playwright.config';

export default defineConfig({
  ...usual,
  testDir: '.',
  projects: [{ ...usual.projects?.[0], name: 'upgrade', testMatch: 'upgrade.check.ts' }],
  workers: 1,
  timeout: 600_000,
  outputDir: '../../test-results',
});
