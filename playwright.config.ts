import { defineConfig } from '@playwright/test';

import { chromiumLaunchOptions } from './scripts/chromium';

const port = process.env.E2E_PORT ?? '4180';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'tests/e2e',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Touch timing varies on a busy machine. A test that needs its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    timezoneId: 'Asia/Seoul',
    // A service worker would answer requests before a test's mocks see them.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
  webServer: { command: `node bin/serve.mjs --port ${port}`, url: baseURL },
});
