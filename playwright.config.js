import { defineConfig } from '@playwright/test';

// PREVIEW_URL names a preview that is already running. Without it the tests get a fresh production export.
const PREVIEW_URL = process.env.PREVIEW_URL;
const TEST_PREVIEW_PORT = process.env.TEST_PREVIEW_PORT ?? '8099';
const baseURL = PREVIEW_URL ?? `http://localhost:${TEST_PREVIEW_PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: PREVIEW_URL ? 1 : 2,
  reporter: 'list',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    locale: 'en-GB',
    timezoneId: 'Europe/Athens',
    actionTimeout: 45_000,
    screenshot: 'only-on-failure',
  },
  webServer: PREVIEW_URL
    ? undefined
    : { command: `node dev/scripts/exportPreview.js --port ${TEST_PREVIEW_PORT}`, url: baseURL, timeout: 900_000 },
});
