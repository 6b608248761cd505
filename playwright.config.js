import { defineConfig } from '@playwright/test';
import { getLaunchOptions, VIEWPORTS } from './dev/browser.js';

export default defineConfig({
  testDir: 'tests/browser',
  timeout: 120_000,
  expect: { timeout: 30_000 },
  workers: 2,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: process.env.MILEPOST_PREVIEW_URL,
    viewport: VIEWPORTS.phone,
    locale: 'en-US',
    launchOptions: getLaunchOptions(),
  },
});
