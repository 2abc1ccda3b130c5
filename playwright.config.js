import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/addresses';
import { findChromium } from './scripts/findChromium.cjs';

const LARGE_PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

// Every pair of theme, size and language occurs in one of the four.
const SCREENSHOT_VARIANTS = {
  'light-390-sv': { colorScheme: 'light', viewport: LARGE_PHONE, locale: 'sv-SE' },
  'dark-390-en': { colorScheme: 'dark', viewport: LARGE_PHONE, locale: 'en-GB' },
  'light-320-en': { colorScheme: 'light', viewport: SMALL_PHONE, locale: 'en-GB' },
  'dark-320-sv': { colorScheme: 'dark', viewport: SMALL_PHONE, locale: 'sv-SE' },
};

const SERVER_OPTIONS = {
  env: { API_PORT, PREVIEW_PORT },
  timeout: 300_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
};

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    launchOptions: { executablePath: findChromium() },
    locale: 'sv-SE',
    timezoneId: 'Europe/Stockholm',
    viewport: LARGE_PHONE,
  },
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: 'screenshots/**',
      use: { screenshot: 'only-on-failure' },
    },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, use]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      use,
    })),
  ],
  webServer: [
    { ...SERVER_OPTIONS, command: 'npm run -s dev:api -- --ephemeral', url: `${API_URL}/health` },
    {
      ...SERVER_OPTIONS,
      command:
        'npm run -s dev:preview -- build --logLevel error && npm run -s dev:preview -- preview',
      url: PREVIEW_URL,
    },
  ],
});
