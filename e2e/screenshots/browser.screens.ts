import { breakRendering } from '../support/device-faults';
import { URLS } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { captureBrowser } from './capture';
import { EDGE_CASE_LIBRARY, SAMPLE_LIBRARY, seedHistory } from './sample-data';

test('before a reign', async ({ openApp, account }) => {
  const web = await openApp('web');
  await expect(web.getButton('Email me a sign-in link')).toBeVisible();
  await captureBrowser(web.page, 'welcome');

  await web.page.goto(await account.requestSignInLink('web'));
  await expect(web.getButton('Sign in to this browser')).toBeVisible();
  await captureBrowser(web.page, 'sign-in-link');

  await web.getButton('Sign in to this browser').click();
  await expect(web.getHeading('Your reign begins on your phone')).toBeVisible();
  await captureBrowser(web.page, 'no-reign');

  const secondTab = await web.page.context().newPage();
  await secondTab.goto('/');
  await expect(web.getButton('Use this tab', secondTab)).toBeVisible();
  await captureBrowser(secondTab, 'inactive-tab');
});

test.describe(() => {
  test.use({ libraryOptions: SAMPLE_LIBRARY });

  test('a reign with a history', async ({ openApp, account, library, consoleMonitor }) => {
    consoleMonitor.allowMessage(/WebSocket is closed before/);
    await seedHistory(account, library);
    const web = await openApp('web');
    const { page } = web;
    await web.signIn(account);
    await expect(web.getButton('Connect Apple Music')).toBeVisible();
    await captureBrowser(page, 'music-access');

    await web.allowMusicAccess();
    await web.play();
    await web.advancePlayback(35_000);
    await captureBrowser(page, 'now-playing');

    await web.requestSentence();
    await captureBrowser(page, 'sentence-confirmation');
    await web.getButton('Keep it').click();

    await web.getButton('Recently played').click();
    await expect(web.getButton(/^Banish /).first()).toBeVisible();
    await captureBrowser(page, 'recently-played');

    await web.openTab('Stats');
    await captureBrowser(page, 'stats');
    await web.getButton('Share Reign 2').click();
    await captureBrowser(page, 'share');

    await web.openTab('Register');
    await captureBrowser(page, 'register');

    await web.setAirplaneMode(true);
    await web
      .getButton(/^Show mercy to/)
      .first()
      .click();
    await captureBrowser(page, 'offline-register');
  });
});

test.describe(() => {
  test.use({ isUnlocked: false });

  test('read-only', async ({ phone, openApp, account }) => {
    await phone.skipSongs(1);
    const web = await openApp('web');
    await web.signIn(account);
    await expect(web.page.getByText('Read-only.')).toBeVisible();
    await captureBrowser(web.page, 'locked');

    await web.getButton('Play').click();
    await captureBrowser(web.page, 'unlock');
    await web.getButton('Not now').click();

    await web.openTab('Register');
    await captureBrowser(web.page, 'locked-register');
  });
});

test.describe(() => {
  test.use({ libraryOptions: EDGE_CASE_LIBRARY });

  test('edge-case songs', async ({ phone, openWebClient }) => {
    await phone.play();
    const web = await openWebClient();
    await expect(web.page.getByText('Playing on your phone')).toBeVisible();
    await captureBrowser(web.page, 'edge-remote-playback');
    await web.play();

    for (let index = 0; index < 8; index++) {
      await expect(web.counter).toHaveText(`${index} / 8`);
      await web.requestSentence();
      await web.getButton('Banish', web.dialog).click();
      await expect(web.dialog).toBeHidden();
    }
    await web.getButton('Begin next reign').hover();
    await captureBrowser(web.page, 'reign-complete');

    await web.openTab('Register');
    await captureBrowser(web.page, 'edge-register');
  });
});

test('the first connection', async ({ openApp, account, consoleMonitor }) => {
  consoleMonitor.allowMessage(/Failed to load resource/);
  const web = await openApp('web');
  const { page } = web;
  await page.route(`${URLS.apiUrl}/state*`, () => undefined);
  await web.signIn(account);
  await expect(web.getHeading('Looking for your reign')).toBeVisible();
  await captureBrowser(page, 'loading');

  await web.setAirplaneMode(true);
  await expect(web.getHeading('Waiting for a connection')).toBeVisible();
  await captureBrowser(page, 'offline');
});

test('failures', async ({ phone, openWebClient, library, consoleMonitor }) => {
  consoleMonitor.allowMessage(/Failed to load resource|format is not a function/);
  await phone.waitUntilReady();
  const web = await openWebClient();
  const { page } = web;
  await web.openTab('Register');
  await captureBrowser(page, 'register-empty');

  await page.route(`${URLS.apiUrl}/sentences`, (route) =>
    route.fulfill({ status: 422, json: { code: 'limit_exceeded', detail: 'Too many sentences' } }),
  );
  await web.openTab('Playing');
  await web.createSentence();
  await web.openTab('Register');
  await expect(web.getButton('Dismiss')).toBeVisible();
  await captureBrowser(page, 'register-failed');

  await library.updateSettings({ canPlay: false });
  await web.openTab('Playing');
  await expect(web.getButton('Open Apple Music')).toBeVisible();
  await captureBrowser(page, 'subscription-lapsed');

  await breakRendering(page);
  await web.openTab('Stats');
  await expect(web.getButton('Restart Regnal')).toBeVisible();
  await captureBrowser(page, 'crash');
});

test('songs that do not load', async ({
  phone,
  account,
  openWebClient,
  library,
  consoleMonitor,
}) => {
  consoleMonitor.allowMessage(/Failed to load resource|with status 400/);
  await phone.skipSongs(2);
  await expect
    .poll(async () => (await account.readState()).reign?.consumedEntryIds)
    .toHaveLength(2);
  await library.injectFault({ operation: 'lookupSongs', effect: { type: 'status', status: 400 } });
  const web = await openWebClient();
  await expect(web.songTitle).toHaveText('Up next');
  await captureBrowser(web.page, 'now-playing-no-details');

  await web.getButton('Recently played').click();
  await expect(web.getHeading('These songs didn’t load')).toBeVisible();
  await captureBrowser(web.page, 'recently-played-failed');
});
