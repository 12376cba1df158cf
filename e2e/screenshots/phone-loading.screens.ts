import type { Page } from '@playwright/test';

import { URLS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { capturePhone } from './capture';

test.use({ libraryOptions: { songCount: 8 } });

/** Leaves each request to `url` without a response. */
async function stallRequests(page: Page, url: string): Promise<void> {
  await page.route(url, () => undefined);
}

test('launch', async ({ phone }) => {
  const { page } = phone;
  await page.addInitScript(() => {
    navigator.locks.request = () => new Promise(() => undefined);
  });
  await phone.relaunch();
  await expect(page.locator('#root svg')).toBeVisible();
  await capturePhone(page, 'launch');
});

test('the first sign-in', async ({ openApp, account }) => {
  const phone = await openApp('phone');
  const { page } = phone;
  await stallRequests(page, `${URLS.apiUrl}/state*`);
  await phone.signIn(account);
  await phone.allowMusicAccess();
  await expect(phone.getHeading('Looking for your reign')).toBeVisible();
  await capturePhone(page, 'import-loading');
});

test('checking music access', async ({ openApp, account }) => {
  const phone = await openApp('phone');
  const { page } = phone;
  await expect(phone.getButton('Email me a sign-in link')).toBeVisible();
  await page.evaluate(
    () => void window.simulator.store.setState({ hasRequestedMusicAccess: true }),
  );
  await stallRequests(page, `${URLS.musicUrl}/**`);
  await phone.signIn(account);
  await expect(phone.getHeading('Checking Apple Music')).toBeVisible();
  await capturePhone(page, 'music-access-loading');
});

test('reading stored records', async ({ phone }) => {
  const { page } = phone;
  await page.addInitScript(() => {
    Object.assign(IDBObjectStore.prototype, { getAll: () => new Promise(() => undefined) });
  });
  await phone.relaunch();

  await phone.openTab('Register');
  await expect(page.getByLabel('Opening the Register')).toBeVisible();
  await capturePhone(page, 'register-loading');

  await phone.openTab('Stats');
  await expect(page.getByLabel('Counting your verdicts')).toBeVisible();
  await capturePhone(page, 'stats-loading');

  await page.goto('/share');
  await expect(page.getByLabel('Drawing your card')).toBeVisible();
  await capturePhone(page, 'share-loading');

  await page.goto('/recent');
  await expect(page.getByLabel('Finding your songs')).toBeVisible();
  await capturePhone(page, 'recently-played-loading');
});

test('a scan and a pairing code', async ({ phone }) => {
  const { page } = phone;
  await stallRequests(page, `${URLS.musicUrl}/v1/**`);
  await stallRequests(page, `${URLS.apiUrl}/pairing`);
  await phone.openTab('Settings');
  await phone.getButton(/^Re-scan library/).click();
  await expect(phone.getButton(/^Re-scan library/)).toBeDisabled();
  await capturePhone(page, 'settings-scanning');

  await phone.getButton('Pair a Mac').click();
  await expect(page.getByText('Getting a code')).toBeVisible();
  await capturePhone(page, 'pairing-loading');
});

test.describe(() => {
  test.use({ isUnlocked: false });

  test('the price', async ({ phone }) => {
    const { page } = phone;
    await page.evaluate(() => {
      window.simulator.billing.getPrice = () => new Promise(() => undefined);
    });
    await phone.getButton('Pardon').click();
    await expect(phone.getButton('Getting the price')).toBeVisible();
    await capturePhone(page, 'unlock-loading');
  });
});
