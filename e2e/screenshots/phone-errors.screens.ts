import { breakRendering, corruptStorage } from '../support/device-faults';
import { URLS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { capturePhone } from './capture';

test.use({ libraryOptions: { songCount: 8 } });

test.beforeEach(({ consoleMonitor }) =>
  consoleMonitor.allowMessage(/Failed to load resource|WebSocket is closed before/),
);

test('a crash', async ({ phone, consoleMonitor }) => {
  consoleMonitor.allowMessage(/format is not a function/);
  await breakRendering(phone.page);
  await phone.openTab('Stats');
  await expect(phone.getButton('Restart Regnal')).toBeVisible();
  await capturePhone(phone.page, 'crash');
});

test('unavailable storage', async ({ phone, consoleMonitor }) => {
  consoleMonitor.allowMessage(/storage|IndexedDB/i);
  await phone.page.addInitScript(() => {
    indexedDB.open = () => {
      throw new DOMException('IndexedDB is disabled', 'SecurityError');
    };
  });
  await phone.relaunch();
  await expect(phone.getHeading(/can’t open its storage/)).toBeVisible();
  await capturePhone(phone.page, 'storage-unavailable');
});

test('corrupt storage', async ({ phone, account, consoleMonitor }) => {
  consoleMonitor.allowMessage(/Stored .* invalid/);
  await corruptStorage(phone.page, (await account.readState()).account.id, 'records');
  await phone.relaunch();
  await expect(phone.getButton('Restore from my account')).toBeVisible();
  await capturePhone(phone.page, 'storage-corrupt');
});

test('an incomplete sign-in link', async ({ openApp }) => {
  const phone = await openApp('phone');
  await phone.page.goto('/sign-in');
  await expect(phone.getHeading('This link no longer works')).toBeVisible();
  await capturePhone(phone.page, 'sign-in-link-invalid');
});

test('Apple Music is unreachable', async ({ openApp, account }) => {
  const phone = await openApp('phone');
  await phone.signIn(account);
  await expect(phone.getButton('Connect Apple Music')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.allowMusicAccess();
  await expect(phone.getHeading('Apple Music isn’t answering')).toBeVisible();
  await capturePhone(phone.page, 'music-access-unreachable');
});

test('a library without a playable song', async ({ openApp, account, library }) => {
  await library.resetLibrary({ songs: [{ title: 'Gone', durationMs: 1, isPlayable: false }] });
  const phone = await openApp('phone');
  await phone.signIn(account);
  await phone.allowMusicAccess();
  await expect(phone.page.getByText(/^None of the songs/)).toBeVisible();
  await capturePhone(phone.page, 'import-no-playable-songs');
});

test('a reign that loses every song', async ({ phone, library }) => {
  const { page } = phone;
  await library.resetLibrary({ songCount: 0 });
  await phone.openTab('Settings');
  await phone.getButton(/^Re-scan library/).click();
  await phone.getButton('Yes, I removed them').click();
  await expect(page.getByText(/8 removed/)).toBeVisible();
  await capturePhone(page, 'settings-scanned');

  await phone.openTab('Playing');
  await expect(phone.getHeading('Nothing left to play')).toBeVisible();
  await capturePhone(page, 'no-eligible-song');
});

test('player notices', async ({ phone, library }) => {
  const { page } = phone;
  await library.updateSettings({ isSyncLibraryEnabled: false });
  await expect(page.getByText(/^Turn on Sync Library/)).toBeVisible();
  await capturePhone(page, 'playback-sync-library-off');

  await phone.setAirplaneMode(true);
  await phone.getButton('Play').click();
  await expect(page.getByText(/downloaded/)).toBeVisible();
  await capturePhone(page, 'playback-no-downloads');
});

test('the server is unreachable', async ({ phone, account }) => {
  const { page } = phone;
  const song = await phone.createSentence();
  await expect.poll(async () => (await account.readState()).sentences).toHaveLength(1);
  await page.route(`${URLS.apiUrl}/**`, (route) => route.abort());
  await phone.openSentenceList();
  await phone.revokeSentence(song);
  await expect(page.getByText(/^Can’t reach Regnal’s server/)).toBeVisible();
  await expect(page.getByRole('alert')).toBeHidden();
  await capturePhone(page, 'register-revocation-pending');

  await phone.openTab('Settings');
  await phone.getButton('Delete account').click();
  await phone.getButton('Delete for good').click();
  await expect(phone.dialog.getByRole('alert')).toBeVisible();
  await capturePhone(page, 'delete-account-failed');
});

test('a failed scan', async ({ phone, library }) => {
  await library.injectFault({ effect: { type: 'status', status: 400 } });
  await phone.openTab('Settings');
  await phone.getButton(/^Re-scan library/).click();
  await expect(phone.page.getByText(/^Apple Music didn’t answer/).first()).toBeVisible();
  await capturePhone(phone.page, 'settings-scan-failed');
});

test.describe(() => {
  test.use({ isUnlocked: false });

  test('the App Store fails', async ({ phone, consoleMonitor }) => {
    consoleMonitor.allowMessage(/getPrice failed/);
    const { page } = phone;
    await page.evaluate(() => void window.simulator.store.setState({ purchaseOutcome: 'failed' }));
    await phone.getButton('Pardon').click();
    await phone.getButton(/^Unlock for/).click();
    await expect(page.getByText(/couldn’t complete the purchase/)).toBeVisible();
    await capturePhone(page, 'unlock-failed');
    await phone.getButton('Not now').click();

    await page.evaluate(() => {
      window.simulator.billing.getPrice = () => Promise.reject(new Error('getPrice failed'));
    });
    await phone.openTab('Settings');
    await expect(page.getByText(/didn’t send the price/)).toBeVisible();
    await capturePhone(page, 'settings-price-failed');

    await page.goto('/pairing');
    await expect(phone.getHeading('Pairing needs the unlock')).toBeVisible();
    await capturePhone(page, 'pairing-locked');
  });
});
