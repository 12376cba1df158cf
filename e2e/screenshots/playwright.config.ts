import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config';

const launchOptions = baseConfig.use?.launchOptions;

export default defineConfig({
  ...baseConfig,
  testMatch: '*.screens.ts',
  outputDir: '../test-results/screenshots',
  timeout: 300_000,
  webServer: { ...baseConfig.webServer, cwd: '../..' } as typeof baseConfig.webServer,
  projects: [
    { name: 'default' },
    {
      name: 'large-text',
      testMatch: 'phone-*.screens.ts',
      use: {
        launchOptions: {
          ...launchOptions,
          args: [...(launchOptions?.args ?? []), '--blink-settings=defaultFontSize=32'],
        },
      },
    },
  ],
});
