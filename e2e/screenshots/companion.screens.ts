import type { Route } from '@playwright/test';
import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE } from '@regnal/desktop/src/shared/window-sizes';
import type { MockSong } from '@regnal/dev/mock-apple-music';

import { type CompanionDriver, createPairingCode, seedWarrant } from '../companion-driver';
import { FAILED_REQUEST, test } from '../companion-fixtures';
import { expect } from '../support/fixtures';
import { devApi, type TestLibrary } from '../support/test-account';
import { captureCompanion } from './capture';
import { EDGE_CASE_LIBRARY, LONG_TITLE } from './sample-data';

const PENDING_URL = '**/warrants/pending';
const REDEEM_URL = '**/pairing/redeem';
const RESULTS_URL = '**/results';

/** Waits for `expectedText`, then captures the smallest window and the default one. */
async function captureState(
  { page }: CompanionDriver,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await page.setViewportSize(MIN_WINDOW_SIZE);
  await captureCompanion(page, `minimum/${name}`);
  await page.setViewportSize(DEFAULT_WINDOW_SIZE);
  await captureCompanion(page, name);
}

function refuseRequest(route: Route, status: number, code: string): Promise<void> {
  return route.fulfill({ status, json: { code, detail: code } });
}

/** Makes every write to the companion's stores fail until the page reloads. */
function breakStorage({ page }: CompanionDriver): Promise<void> {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('The disk is full.', 'QuotaExceededError');
    };
  });
}

async function duplicateSong(library: TestLibrary, song: MockSong): Promise<void> {
  const { title, artist, album, durationMs, trackNumber, discNumber } = song;
  await library.addSong({ title, artist, album, durationMs, trackNumber, discNumber });
}

test.beforeEach(({ consoleMonitor }) => consoleMonitor.allowMessage(FAILED_REQUEST));

test('pairing', async ({ mac, account }) => {
  await captureState(mac, 'pairing', 'Pair with your phone');

  const route = await mac.interceptRequest(REDEEM_URL, () => mac.submitCode('K7WQ4'));
  await captureState(mac, 'pairing-pending', 'Pair with your phone');
  await route.continue();
  await captureState(mac, 'pairing-invalid', 'That code isn’t right.');

  const code = await createPairingCode(account);
  await devApi.ageUser(account.email, 601);
  await mac.submitCode(code);
  await captureState(mac, 'pairing-expired', 'Code expired.');
});

test('pairing failures', async ({ mac, account }) => {
  const submitCode = () => mac.interceptRequest(REDEEM_URL, () => mac.submitCode('K7WQ4'));

  await (await submitCode()).abort();
  await captureState(mac, 'pairing-offline', 'Can’t reach Regnal.');

  await refuseRequest(await submitCode(), 429, 'rate_limited');
  await captureState(mac, 'pairing-rate-limited', 'Too many tries.');

  await refuseRequest(await submitCode(), 403, 'forbidden');
  await captureState(mac, 'pairing-unknown-error', 'Pairing didn’t work.');

  await breakStorage(mac);
  await mac.submitCode(await createPairingCode(account));
  await captureState(mac, 'pairing-storage-error', 'This Mac couldn’t save the pairing.');
});

test('no warrant, and unpairing', async ({ mac, account }) => {
  await mac.pair(account);
  await captureState(mac, 'empty', 'Nothing to carry out');

  await mac.getButton('Unpair').click();
  await captureState(mac, 'unpair', 'Unpair this Mac?');

  const route = await mac.interceptRequest('**/devices/*', () =>
    mac.getButton('Unpair this Mac').click(),
  );
  await route.abort();
  await captureState(mac, 'unpair-failed', 'This Mac is still paired');

  const [device] = (await account.readState()).devices;
  await account.sendRequest('DELETE', `/devices/${device!.id}`);
  await mac.page.reload();
  await captureState(mac, 'pairing-revoked', 'This Mac was unpaired');
});

test('a warrant', async ({ mac, account, library }) => {
  const songs = await library.listSongs({ limit: 6 });
  await seedWarrant(account, songs);
  await duplicateSong(library, songs[3]!);
  await library.deleteSong(songs[2]!.libraryId);
  await mac.pair(account);
  await captureState(mac, 'queue', '6 songs await');

  await mac.getButton('Carry out').click();
  await captureState(mac, 'confirmation', 'Delete 4 songs?');
  await mac.getButton('Cancel').click();

  await mac.getButton(/songs match · Choose$/).click();
  await mac.page.getByRole('radio').first().click();
  await captureState(mac, 'pick', 'Which song did you banish?');
  await mac.getButton('Choose').click();
  await captureState(mac, 'queue-picked', 'Chosen · Change');

  let route = await mac.interceptRequest('**/listTracks', () => mac.startExecution());
  await captureState(mac, 'progress-preparing', 'Checking your library');
  for (let rowIndex = 0; rowIndex < 5; rowIndex++) {
    route = await mac.interceptRequest(RESULTS_URL, () => route.continue());
  }
  await captureState(mac, 'progress', '4 of 6 done');

  await route.continue();
  await captureState(mac, 'summary', 'The warrant is served');
});

test('a stopped warrant', async ({ mac, openWarrant }) => {
  await openWarrant(4);
  const route = await mac.interceptRequest(RESULTS_URL, () => mac.startExecution());

  await mac.getButton('Stop').click();
  await captureState(mac, 'progress-stopping', 'Stopping after this song');

  await route.continue();
  await captureState(mac, 'summary-stopped', 'You stopped here');
});

test('rows that are not deleted', async ({ mac, openWarrant, account, library }) => {
  const songs = await openWarrant(4);
  const { sentences } = await account.readState();
  const sparedSentence = sentences.find(({ libraryId }) => libraryId === songs[1]!.libraryId);
  await account.sendRequest('POST', `/sentences/${sparedSentence!.id}/revocation`);
  await duplicateSong(library, songs[2]!);
  await library.updateSettings({ musicAppFault: 'reverted' });

  const route = await mac.interceptRequest('**/claims', () => mac.startExecution());
  await refuseRequest(route, 409, 'sentence_claimed');
  await captureState(mac, 'summary-failed', 'No songs deleted');
});

test('absent songs', async ({ mac, openWarrant, library }) => {
  for (const { libraryId } of await openWarrant(3)) await library.deleteSong(libraryId);
  await mac.getButton('Check again').click();
  await captureState(mac, 'queue-mostly-absent', 'Most of these songs aren’t on this Mac');

  await mac
    .getButton(/Choose$/)
    .first()
    .click();
  await captureState(mac, 'pick-absent', 'Is this song already gone?');

  await mac.page.getByRole('radio').click();
  await mac.getButton('Choose').click();
  await mac.getButton('Carry out').click();
  await captureState(mac, 'confirmation-absent', 'Mark 1 song Struck?');

  await mac.getButton('Mark Struck').click();
  await captureState(mac, 'summary-undecided', 'Some songs are still awaiting deletion.');
});

test('interruptions', async ({ mac, openWarrant, library }) => {
  await openWarrant(3);
  await (await mac.interceptRequest(RESULTS_URL, () => mac.startExecution())).abort();
  await captureState(mac, 'summary-offline', 'The connection was lost');

  await mac.getButton('Done').click();
  await captureState(mac, 'queue-recovered', 'was deleted just before an interruption');

  await breakStorage(mac);
  await mac.startExecution();
  await captureState(mac, 'summary-storage-error', 'This Mac couldn’t write to its disk');

  await mac.page.reload();
  await library.updateSettings({ musicAppFault: 'reverted' });
  await mac.interceptRequest(RESULTS_URL, () => mac.startExecution());
  await mac.page.reload();
  await captureState(mac, 'empty-recovered', 'it’s still in your library');
});

test('problems with Music', async ({ mac, openWarrant, library }) => {
  await openWarrant(2);

  for (const [name, settings, heading] of [
    ['automation-denied', { musicAppFault: 'automationDenied' }, 'Allow access to Music'],
    ['music-unavailable', { musicAppFault: 'unavailable' }, 'Music isn’t responding'],
    ['library-empty', { musicAppFault: 'unsynchronized' }, 'This Mac’s library is empty'],
    [
      'sync-library-off',
      { musicAppFault: 'none', isSyncLibraryEnabled: false },
      'Turn on Sync Library',
    ],
  ] as const) {
    await library.updateSettings(settings);
    await mac.page.reload();
    await captureState(mac, name, heading);
  }
});

test('problems with the server and the disk', async ({ mac, openWarrant }) => {
  await openWarrant(2);
  const relaunchApp = () => mac.interceptRequest(PENDING_URL, () => mac.page.reload());

  const route = await relaunchApp();
  await captureState(mac, 'loading', 'Looking for banished songs');
  await route.abort();
  await captureState(mac, 'offline', 'Can’t reach Regnal');

  await refuseRequest(await relaunchApp(), 403, 'forbidden');
  await captureState(mac, 'unknown-error', 'Something went wrong');

  await mac.page.evaluate(() => localStorage.setItem('regnal.dev.companion.session', 'not JSON'));
  await mac.page.reload();
  await captureState(mac, 'storage-error', 'Can’t use Regnal’s saved data');
});

test('a crash', async ({ mac, openWarrant, consoleMonitor }) => {
  consoleMonitor.allowMessage(/TypeError/);
  await openWarrant(1);

  const route = await mac.interceptRequest(PENDING_URL, () => mac.page.reload());
  const warrants = await (await route.fetch()).json();
  // The title matches no track, so the null artist is first read while the row renders.
  Object.assign(warrants[0].sentences[0], { title: 'Unmatched', album: '', artist: null });
  await route.fulfill({ json: warrants });
  await captureState(mac, 'crash', 'This window stopped working');
});

test.describe(() => {
  const songs = EDGE_CASE_LIBRARY.songs?.map((song) => ({
    ...song,
    cloudStatus: 'uploaded' as const,
  }));
  test.use({ libraryOptions: { songs } });

  test('edge-case songs', async ({ mac, openWarrant, library }) => {
    const longSong = (await openWarrant()).find(({ title }) => title === LONG_TITLE);
    await duplicateSong(library, longSong!);
    await mac.getButton('Check again').click();
    await captureState(mac, 'edge-queue', '2 songs match');

    await mac.page.getByRole('group').last().scrollIntoViewIfNeeded();
    await captureCompanion(mac.page, 'edge-queue.end');

    await mac.getButton('Carry out').click();
    await captureState(mac, 'edge-confirmation', 'There may be no other copies.');
    await mac.getButton('Cancel').click();

    await mac.getButton(/songs match · Choose$/).click();
    await captureState(mac, 'edge-pick', 'Which song did you banish?');
  });
});
