import { defineConfig } from '@playwright/test';

import { BASE_PORT, findChromium, getDatabaseUrl, URLS } from './support/environment';

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: `test-results/${BASE_PORT}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      // Even when headless, Chromium spends a renderer per window on its address bar's popups.
      args: ['--disable-gpu', '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup'],
    },
    locale: 'en-US',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx dev/stack/start-export.ts',
    cwd: '..',
    env: {
      DEV_PORT: String(BASE_PORT),
      DEV_HOST: '127.0.0.1',
      DEV_LIBRARY_FILE: '',
      DEV_LIBRARY_SIZE: '0',
      DATABASE_URL: getDatabaseUrl(),
    },
    url: URLS.webUrl,
    // With E2E_PORT=4400, the tests run against `npm run dev` and need no export.
    reuseExistingServer: Boolean(process.env.E2E_PORT),
    timeout: 600_000,
    stdout: 'pipe',
    gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
  },
});
