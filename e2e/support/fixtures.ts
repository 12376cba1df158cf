import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from '@playwright/test';
import type { ClientType } from '@regnal/core';
import { MUSIC_USER_TOKEN_KEY } from '@regnal/dev/addresses';
import type { LibraryOptions } from '@regnal/dev/mock-apple-music';

import { AppDriver } from './app-driver';
import { ConsoleMonitor } from './console-monitor';
import { URLS } from './environment';
import { createTestLibrary, TestAccount, type TestLibrary } from './test-account';

const CONTEXT_OPTIONS = {
  phone: { baseURL: URLS.phoneUrl, viewport: { width: 390, height: 844 } },
  web: { baseURL: URLS.webUrl, viewport: { width: 1280, height: 800 } },
  companion: { baseURL: URLS.webUrl, viewport: { width: 620, height: 640 } },
} satisfies Record<string, BrowserContextOptions>;

interface Options {
  isUnlocked: boolean;
  libraryOptions: LibraryOptions;
}

interface Fixtures {
  /** Fails the test on any console warning or error that it has not allowed. */
  consoleMonitor: ConsoleMonitor;
  account: TestAccount;
  library: TestLibrary;
  /** Opens a blank page in a browser profile of its own, on `library`. */
  openPage(kind: keyof typeof CONTEXT_OPTIONS): Promise<Page>;
  /** Opens the app on a new device, signed out. */
  openApp(clientType: ClientType): Promise<AppDriver>;
  /** A phone that is signed in to `account` and shows Now Playing at the start of Reign 1. */
  phone: AppDriver;
  /** Signs in to `account` in a new browser, and grants access to Apple Music. */
  openWebClient(): Promise<AppDriver>;
  /** Opens the companion on a new Mac, unpaired. */
  openCompanion(): Promise<Page>;
}

export const test = baseTest.extend<Options & Fixtures>({
  isUnlocked: [true, { option: true }],
  libraryOptions: [{ songCount: 50 }, { option: true }],

  // Playwright reads a fixture's dependencies from this pattern, and requires it even if empty.
  // eslint-disable-next-line no-empty-pattern
  consoleMonitor: async ({}, use) => {
    const monitor = new ConsoleMonitor();
    await use(monitor);
    expect(monitor.listUnexpectedMessages(), 'console warnings and errors').toEqual([]);
  },

  account: async ({ isUnlocked }, use) => use(await TestAccount.create(isUnlocked)),

  library: async ({ libraryOptions }, use) => use(await createTestLibrary(libraryOptions)),

  openPage: async ({ browser, library, consoleMonitor }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async (kind) => {
      const options = CONTEXT_OPTIONS[kind];
      const localStorage = [{ name: MUSIC_USER_TOKEN_KEY, value: library.userToken }];
      const context = await browser.newContext({
        ...options,
        storageState: { cookies: [], origins: [{ origin: options.baseURL, localStorage }] },
      });
      contexts.push(context);
      consoleMonitor.watchContext(context);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },

  openApp: ({ openPage, library }, use) =>
    use(async (clientType) => {
      const page = await openPage(clientType);
      await page.goto('/');
      return new AppDriver(page, clientType, library);
    }),

  phone: async ({ openPage, library, account }, use) => {
    const phone = new AppDriver(await openPage('phone'), 'phone', library);
    await phone.signIn(account);
    await phone.allowMusicAccess();
    await phone.waitUntilReady();
    await use(phone);
  },

  openWebClient: ({ openPage, library, account }, use) =>
    use(async () => {
      const web = new AppDriver(await openPage('web'), 'web', library);
      await web.signIn(account);
      await web.allowMusicAccess();
      return web;
    }),

  openCompanion: ({ openPage }, use) =>
    use(async () => {
      const page = await openPage('companion');
      await page.goto('/companion');
      return page;
    }),
});

export { expect };
