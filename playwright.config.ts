import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions, PHONE_VIEWPORT } from './e2e/support/chromium';

const host = '127.0.0.1';
const port = process.env.PREVIEW_PORT ?? '4173';
const baseURL = `http://${host}:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: process.env.CI !== undefined,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    viewport: PHONE_VIEWPORT,
    locale: 'en-US',
    timezoneId: 'Europe/Berlin',
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'npm run serve:preview -- --quiet',
    env: { HOST: host, PORT: port },
    url: baseURL,
  },
});
