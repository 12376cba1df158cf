import { URLS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { devApi } from '../support/test-account';
import { captureGesture, capturePhone } from './capture';
import { EDGE_CASE_LIBRARY, LONG_TITLE, RIGHT_TO_LEFT_TITLE } from './sample-data';

const EDGE_CASE_NAMES = new Map([
  [LONG_TITLE, 'long'],
  [RIGHT_TO_LEFT_TITLE, 'right-to-left'],
  ['Untitled song', 'untitled'],
]);

test.use({ libraryOptions: { songCount: 8 } });

test.beforeEach(({ consoleMonitor }) =>
  consoleMonitor.allowMessage(/Failed to load resource|WebSocket is closed before/),
);

test('a first reign', async ({ phone }) => {
  const { page } = phone;
  await capturePhone(page, 'first-song');

  await phone.getButton('Recently played').click();
  await expect(phone.getHeading('Nothing has played yet')).toBeVisible();
  await capturePhone(page, 'recently-played-empty');
  await phone.getButton('Back').click();

  for (const state of ['Spared', 'Struck', 'Awaiting'] as const) {
    await phone.openSentenceList(state);
    await capturePhone(page, `register-${state.toLowerCase()}-empty`);
  }
  await phone.openTab('Stats');
  await capturePhone(page, 'stats-empty');

  await phone.openTab('Playing');
  await phone.createSentences(3);
  await phone.createPardon();
  await phone.openTab('Register');
  await phone.getButton(/^Send warrant/).click();
  await capturePhone(page, 'first-warrant');
  await phone.getButton('Cancel').click();

  await phone.openTab('Playing');
  await phone.skipSongs(5);
  await phone.getButton('Begin next reign').hover();
  await expect(page.getByRole('alert')).toBeHidden();
  await capturePhone(page, 'reign-complete');
});

test('the long press', async ({ phone }) => {
  const { page } = phone;
  await page.clock.install();
  await phone.relaunch();
  await phone.play();
  await page.getByRole('img', { name: /^Artwork for/ }).hover();
  await page.clock.pauseAt(Date.now() + 10_000);
  await page.mouse.down();
  await page.clock.runFor(550);
  await captureGesture(page, 'long-press');
});

test('offline and pending', async ({ phone, library, account }) => {
  const { page } = phone;
  const songs = await library.listSongs({});
  await library.updateSettings({ downloadedLibraryIds: songs.map((song) => song.libraryId) });
  await phone.setAirplaneMode(true);
  await phone.createSentences(2);
  await phone.createPardon();
  await expect(page.getByRole('alert')).toBeHidden();
  await capturePhone(page, 'offline-now-playing');

  await phone.openTab('Register');
  await capturePhone(page, 'offline-register');

  await phone.openTab('Settings');
  await phone.getButton('Pair a Mac').click();
  await expect(phone.getButton('Try again')).toBeVisible();
  await capturePhone(page, 'offline-pairing');
  await phone.getButton('Back').click();

  await phone.getButton('Sign out').click();
  await capturePhone(page, 'offline-sign-out');

  await devApi.expireSessions(account.email);
  await phone.setAirplaneMode(false);
  await expect(page.getByText('Your session ended.')).toBeVisible();
  await capturePhone(page, 'welcome-session-expired');
});

test('a playlist that refuses a removal', async ({ phone, library }) => {
  const { page } = phone;
  await page.clock.install();
  await phone.relaunch();
  const song = await phone.createSentence();
  await expect
    .poll(async () => (await library.listPlaylists()).flatMap((playlist) => playlist.libraryIds))
    .toEqual([song.libraryId]);
  await library.injectFault({
    operation: 'replacePlaylistEntries',
    effect: { type: 'status', status: 500 },
  });
  await phone.openSentenceList();
  await phone.revokeSentence(song);
  await expect
    .poll(async () => {
      await page.clock.fastForward('10:00');
      return phone.getButton('Fix it').isVisible();
    })
    .toBe(true);
  await phone.openSentenceList('Spared');
  await capturePhone(page, 'register-manual-removal');

  await phone.getButton('Fix it').click();
  await capturePhone(page, 'manual-removal');
});

test('failures', async ({ phone, library }) => {
  const { page } = phone;
  await page.route(`${URLS.apiUrl}/sentences`, (route) =>
    route.fulfill({ status: 422, json: { code: 'limit_exceeded', detail: 'Too many sentences' } }),
  );
  await phone.createSentence();
  await phone.openTab('Register');
  await expect(phone.getButton('Dismiss')).toBeVisible();
  await capturePhone(page, 'register-failed');

  await library.updateSettings({ playerFault: 'failed' });
  await page.evaluate(() => window.simulator.music?.refreshSettings());
  await phone.openTab('Playing');
  await phone.getButton('Play').click();
  await expect(page.getByText('these songs wouldn’t play')).toBeVisible();
  await capturePhone(page, 'playback-failed');

  for (const song of await library.listSongs({ limit: 5 }))
    await library.deleteSong(song.libraryId);
  await phone.openTab('Settings');
  await phone.getButton(/^Re-scan library/).click();
  await expect(phone.dialog).toBeVisible();
  await capturePhone(page, 'scan-confirmation');
  await phone.getButton('Not now').click();

  await phone.openTab('Playing');
  await library.updateSettings({ canPlay: false });
  await expect(phone.getButton('Open Apple Music')).toBeVisible();
  await capturePhone(page, 'subscription-lapsed');
});

test.describe(() => {
  test.use({ isUnlocked: false });

  test('the free tier', async ({ phone }) => {
    const { page } = phone;
    await phone.openTab('Settings');
    await expect(phone.getButton(/^Unlock for/)).toBeVisible();
    await capturePhone(page, 'settings-locked');

    await phone.getButton('Restore purchases').click();
    await expect(page.getByText(/no Regnal purchase to restore/)).toBeVisible();
    await capturePhone(page, 'settings-nothing-to-restore');

    await phone.openTab('Playing');
    await phone.getButton('Pardon').click();
    await capturePhone(page, 'unlock');

    await page.evaluate(() => void window.simulator.store.setState({ purchaseOutcome: 'pending' }));
    await phone.getButton(/^Unlock for/, phone.dialog).click();
    await expect(page.getByText(/waiting for approval/)).toBeVisible();
    await capturePhone(page, 'unlock-pending');

    await page.route(`${URLS.apiUrl}/purchases`, (route) => route.abort());
    await page.evaluate(() => void window.simulator.store.setState({ purchaseOutcome: 'success' }));
    await phone.getButton(/^Unlock for/, phone.dialog).click();
    await expect(page.getByText(/Your purchase is safe/)).toBeVisible();
    await capturePhone(page, 'unlock-unverified');
  });
});

test.describe(() => {
  test.use({ libraryOptions: EDGE_CASE_LIBRARY });

  test('edge-case songs', async ({ phone }) => {
    const { page } = phone;
    await phone.openTab('Settings');
    await phone.getButton('Songs that can’t play').click();
    await expect(page.getByText('Withdrawn at Dawn')).toBeVisible();
    await capturePhone(page, 'unplayable-songs');
    await phone.getButton('Back').click();

    await phone.openTab('Playing');
    for (let index = 0; index < 8; index++) {
      await expect(phone.counter).toHaveText(`${index} / 8`);
      await phone.waitUntilReady();
      const name = EDGE_CASE_NAMES.get((await phone.songTitle.textContent()) ?? '');
      if (name) await capturePhone(page, `edge-now-playing-${name}`);
      await phone.requestSentence();
      if (name === 'long') await capturePhone(page, 'edge-sentence-confirmation');
      await phone.getButton('Banish', phone.dialog).click();
    }

    await phone.getButton('Share').click();
    await page.getByRole('switch').click();
    await capturePhone(page, 'edge-share');
    await phone.getButton('Back').click();

    await phone.getButton('Close and see stats').click();
    await phone.openTab('Register');
    await capturePhone(page, 'edge-register');
  });
});
