import { CompanionDriver } from '../companion-driver';
import type { AppDriver } from '../support/app-driver';
import { expect, test as baseTest } from '../support/fixtures';
import { captureGesture, capturePhone } from './capture';
import { listSampleSongs, SAMPLE_LIBRARY, seedHistory } from './sample-data';

/** The phone plays Reign 3 of an account with a history. */
const test = baseTest.extend<{ phone: AppDriver }>({
  phone: async ({ openApp, account, library }, use) => {
    await seedHistory(account, library);
    const phone = await openApp('phone');
    await phone.signIn(account);
    await phone.allowMusicAccess();
    await phone.play();
    await expect
      .poll(async () => (await account.readState()).sentences.some((s) => s.state === 'struck'))
      .toBe(true);
    await phone.advancePlayback(35_000);
    await use(phone);
  },
});

test.use({ libraryOptions: SAMPLE_LIBRARY });

test('Now Playing', async ({ phone }) => {
  const { page } = phone;
  await capturePhone(page, 'now-playing');

  await phone.getButton('How Regnal works').click();
  await capturePhone(page, 'help');
  await phone.getButton('Got it').click();

  await phone.getButton('Recently played').click();
  await expect(phone.getButton(/^Banish /).first()).toBeVisible();
  await capturePhone(page, 'recently-played');
  await phone.getButton('Back').click();

  await phone.requestSentence();
  await capturePhone(page, 'sentence-confirmation');
  await phone.getButton('Banish').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capturePhone(page, 'now-playing-snackbar');
});

test('the Register', async ({ phone, library, consoleMonitor }) => {
  // The seeded sentences have no rating for the revocation to delete.
  consoleMonitor.allowMessage(/status of 404.*\/ratings\//);
  const { page } = phone;
  for (const state of ['Spared', 'Struck', 'Awaiting'] as const) {
    await phone.openSentenceList(state);
    await capturePhone(page, `register-${state.toLowerCase()}`);
  }

  await phone
    .getButton(/, Awaiting · sent,/)
    .first()
    .click();
  await capturePhone(page, 'register-details');
  await phone.getButton('Close').click();

  await phone.getButton('Search').click();
  await page.keyboard.type('zzz');
  await expect(phone.getHeading('No matches')).toBeVisible();
  await capturePhone(page, 'register-no-matches');
  await phone.getButton('Close search').click();

  const [song] = await listSampleSongs(library);
  await phone.swipeSentenceRow(song!);
  await captureGesture(page, 'register-swipe');
  await phone.getButton('Show mercy').click();
  await capturePhone(page, 'register-snackbar');
});

test('Stats and share cards', async ({ phone }) => {
  const { page } = phone;
  await phone.openTab('Stats');
  await capturePhone(page, 'stats');

  await phone.getButton('Share Reign 2').click();
  await capturePhone(page, 'share-reign');

  await page.getByRole('switch').click();
  await page.getByRole('tab', { name: 'Register' }).click();
  await capturePhone(page, 'share-register-revealed');
});

test('Settings and pairing', async ({ phone, account, openCompanion }) => {
  const { page } = phone;
  await phone.openTab('Settings');
  await capturePhone(page, 'settings');

  for (const [buttonName, name, closeButtonName] of [
    ['Songs that can’t play', 'unplayable-songs-empty', 'Back'],
    ['What Regnal stores', 'stored-data', 'Back'],
    ['Sign out', 'sign-out', 'Cancel'],
    ['Delete account', 'delete-account', 'Cancel'],
  ] as const) {
    await phone.getButton(buttonName).click();
    await capturePhone(page, name);
    await phone.getButton(closeButtonName).click();
  }

  await phone.getButton('Pair a Mac').click();
  await expect(phone.getButton('Copy code')).toBeVisible();
  await capturePhone(page, 'pairing');

  await new CompanionDriver(await openCompanion()).pair(account);
  await expect(phone.getButton('Pair another Mac')).toBeVisible();
  await capturePhone(page, 'pairing-paired');

  await phone.getButton(/^Unpair /).click();
  await capturePhone(page, 'pairing-unpair');
  await phone.getButton('Unpair').click();
  await expect(page.getByText(/^None yet/)).toBeVisible();
});
