import { CompanionDriver, seedWarrant } from '../companion-driver';
import { URLS } from '../support/environment';
import { expect, test as baseTest } from '../support/fixtures';
import { captureCompanion } from './capture';
import { EDGE_CASE_LIBRARY } from './sample-data';

const test = baseTest.extend<{ mac: CompanionDriver }>({
  mac: async ({ openCompanion }, use) => use(new CompanionDriver(await openCompanion())),
});

test.beforeEach(({ consoleMonitor }) => consoleMonitor.allowMessage(/Failed to load resource/));

test('pairing', async ({ mac, account }) => {
  const { page } = mac;
  await expect(mac.getButton('Pair')).toBeVisible();
  await captureCompanion(page, 'pairing');

  await mac.submitCode('K7WQ4');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureCompanion(page, 'pairing-invalid');

  await page.reload();
  await mac.pair(account);
  await expect(mac.heading).toHaveText('Nothing to carry out');
  await captureCompanion(page, 'empty');

  await mac.getButton('Unpair').click();
  await captureCompanion(page, 'unpair');
});

test('a warrant', async ({ mac, account, library }) => {
  const { page } = mac;
  const songs = await library.listSongs({ limit: 6 });
  await seedWarrant(account, songs);
  const { title, artist, album, durationMs, trackNumber, discNumber } = songs[3]!;
  await library.addSong({ title, artist, album, durationMs, trackNumber, discNumber });
  await library.deleteSong(songs[2]!.libraryId);
  await mac.pair(account);
  await expect(mac.getButton('Carry out')).toBeVisible();
  await captureCompanion(page, 'queue');

  await mac.getButton(/songs match · Choose$/).click();
  await captureCompanion(page, 'pick');
  await mac.getButton('Decide later').click();

  await mac.getButton('Carry out').click();
  await captureCompanion(page, 'confirmation');

  let reportCount = 0;
  await page.route('**/results', async (route) => {
    if (++reportCount === 3) await captureCompanion(page, 'progress');
    await route.continue();
  });
  await mac.getButton(/^Delete \d songs$/).click();
  await expect(mac.getButton('Done')).toBeVisible();
  await captureCompanion(page, 'summary');
});

test('problems', async ({ mac, account, library }) => {
  const { page } = mac;
  await seedWarrant(account, await library.listSongs({ limit: 2 }));
  await mac.pair(account);

  for (const [musicAppFault, name, heading] of [
    ['automationDenied', 'automation-denied', 'Allow access to Music'],
    ['unavailable', 'music-unavailable', 'Music isn’t responding'],
    ['unsynchronized', 'library-empty', 'This Mac’s library is empty'],
  ] as const) {
    await library.updateSettings({ musicAppFault });
    await page.reload();
    await expect(mac.heading).toHaveText(heading);
    await captureCompanion(page, name);
  }

  await library.updateSettings({ musicAppFault: 'reverted' });
  await page.reload();
  await mac.executeWarrant();
  await captureCompanion(page, 'summary-failed');

  await page.route(`${URLS.apiUrl}/**`, () => {});
  await page.reload();
  await expect(mac.heading).toHaveText('Looking for banished songs');
  await captureCompanion(page, 'loading');

  await page.route(`${URLS.apiUrl}/**`, (route) => route.abort());
  await page.reload();
  await expect(mac.heading).toHaveText('Can’t reach Regnal');
  await captureCompanion(page, 'offline');
});

test.describe(() => {
  test.use({ libraryOptions: EDGE_CASE_LIBRARY });

  test('edge-case songs', async ({ mac, account, library }) => {
    await seedWarrant(account, await library.listSongs({}));
    await mac.pair(account);
    await expect(mac.getButton('Carry out')).toBeVisible();
    await captureCompanion(mac.page, 'edge-queue');
  });
});
