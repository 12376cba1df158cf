import { randomUUID } from 'node:crypto';

import { systemClock } from '@regnal/core/ports';
import { PLAYER_PAGE_PATH } from '@regnal/mobile/src/services/webview-player/bridge-protocol';
import { PageConnection } from '@regnal/mobile/src/services/webview-player/page-connection';
import { createWebViewMusicPort } from '@regnal/mobile/src/services/webview-player/webview-music-port';

import { routeAppleRequests } from './support/apple-routes';
import { expect, test } from './support/fixtures';
import {
  COMPANION_DOWNLOAD_URL,
  PRODUCTION_URL,
  startProductionWeb,
} from './support/production-web';

const BUILD_TIMEOUT_MS = 900_000;
const PLAYER_PAGE_URL = PRODUCTION_URL + PLAYER_PAGE_PATH;

// One worker runs the file, so that it builds once.
test.describe.configure({ mode: 'serial' });
test.use({ baseURL: PRODUCTION_URL, viewport: { width: 1280, height: 800 } });

let stopProductionWeb;
let libraryIds;

test.beforeAll(async () => {
  test.setTimeout(BUILD_TIMEOUT_MS);
  stopProductionWeb = await startProductionWeb();
});

test.afterAll(() => stopProductionWeb?.());

test.beforeEach(async ({ context, account, library, consoleMonitor }) => {
  consoleMonitor.watchContext(context);
  await context.addInitScript(() =>
    addEventListener('securitypolicyviolation', (event) =>
      console.error(`CSP violation: ${event.violatedDirective} ${event.blockedURI}`),
    ),
  );
  await routeAppleRequests(context, library, account.email);

  libraryIds = (await library.listSongs({ limit: 50 })).map((song) => song.libraryId);
  await account.sendRequest('PUT', '/reign', {
    id: randomUUID(),
    number: 1,
    cursor: 0,
    creation: { startedAt: new Date().toISOString(), baseOrder: libraryIds, pastReigns: [] },
  });
});

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getCounter = (page) => page.getByTestId('reign-counter');
const listStartedIds = (page) => page.evaluate(() => window.MusicKit.startedLibraryIds);

async function signIn(page, account) {
  const { pathname, hash } = new URL(await account.requestSignInLink('web'));
  await page.goto(pathname + hash);
  await getButton(page, 'Sign in to this browser').click();
}

async function startPlayback(page, account) {
  await signIn(page, account);
  const popupPromise = page.waitForEvent('popup');
  await getButton(page, 'Connect Apple Music').click();
  const popup = await popupPromise;
  await getButton(popup, 'Allow').click();
  await expect(getCounter(page)).toHaveText('0 / 50');
  await popup.close();
  await getButton(page, 'Play').click();
  await expect.poll(() => listStartedIds(page)).toEqual([libraryIds[0]]);
}

/** Returns the Android app's music port, with `page` in place of its WebView. */
async function createBridgedMusicPort(page, account, logError) {
  const connection = new PageConnection({ pageUrl: PLAYER_PAGE_URL, clock: systemClock, logError });
  const music = createWebViewMusicPort(
    {
      getDeveloperToken: async () =>
        (await account.sendRequest('GET', '/music/developer-token')).token,
    },
    connection,
  );
  // The two directions of react-native-webview's messaging on Android.
  const postToPage = (data) =>
    page
      .evaluate((data) => document.dispatchEvent(new MessageEvent('message', { data })), data)
      .catch(logError);
  await page.exposeBinding('postToApp', ({ frame }, message) =>
    connection.receiveMessage(message, frame.url(), postToPage),
  );
  await page.addInitScript(() => {
    window.ReactNativeWebView = { postMessage: (message) => window.postToApp(message) };
  });
  page.on('framenavigated', (frame) => connection.recordNavigation(frame.url()));
  return music;
}

test('a listener signs in, authorizes, plays and skips', async ({ page, account, library }) => {
  await startPlayback(page, account);
  const [{ title }] = await library.getSongs([libraryIds[0]]);
  await expect(page.getByTestId('song-title')).toHaveText(title);

  await getButton(page, 'Skip').click();

  await expect(getCounter(page)).toHaveText('1 / 50');
  await expect.poll(() => listStartedIds(page)).toEqual(libraryIds.slice(0, 2));
});

test('a reload keeps the counter, the song and the authorization', async ({ page, account }) => {
  await startPlayback(page, account);
  await getButton(page, 'Skip').click();
  await expect.poll(() => listStartedIds(page)).toHaveLength(2);

  await page.reload();
  await getButton(page, 'Play').click();

  await expect(getCounter(page)).toHaveText('1 / 50');
  await expect.poll(() => listStartedIds(page)).toEqual([libraryIds[1]]);
});

test('a second tab takes over and silences the first', async ({ page, context, account }) => {
  await startPlayback(page, account);
  await getButton(page, 'Skip').click();
  await expect.poll(() => listStartedIds(page)).toHaveLength(2);

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await getButton(secondTab, 'Use this tab').click();

  await expect(getCounter(secondTab)).toHaveText('1 / 50');
  await expect(page.getByText('Regnal is open in another tab')).toBeVisible();
  expect(await page.evaluate(() => window.MusicKit.instance.state)).toBe('stopped');
});

test('a tab takes over from one that does not respond', async ({ page, context }) => {
  await page.goto('/.well-known/apple-app-site-association');
  await page.evaluate(
    () =>
      new Promise((resolve) =>
        navigator.locks
          .request('regnal-client', () => new Promise(() => resolve()))
          .catch(() => (document.title = 'Lock stolen')),
      ),
  );

  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await getButton(secondTab, 'Use this tab').click();

  await expect(secondTab.getByLabel('Email address')).toBeVisible();
  await expect(page).toHaveTitle('Lock stolen');
});

test('the media keys skip', async ({ page, account }) => {
  await page.addInitScript(() => {
    window.mediaHandlers = {};
    navigator.mediaSession.setActionHandler = (name, handler) => (mediaHandlers[name] = handler);
  });
  await startPlayback(page, account);

  await page.evaluate(() => window.mediaHandlers.nexttrack());

  await expect(getCounter(page)).toHaveText('1 / 50');
});

test('a blocked popup is explained', async ({ page, account }) => {
  await page.addInitScript(() => (window.open = () => null));
  await signIn(page, account);

  await getButton(page, 'Connect Apple Music').click();

  await expect(page.getByText('Your browser blocked Apple’s window')).toBeVisible();
});

test('previews consume nothing', async ({ page, account, library, consoleMonitor }) => {
  consoleMonitor.allowMessage(/The audio is a preview/);
  await startPlayback(page, account);
  await getButton(page, 'Pause').click();
  await getButton(page, 'Skip').click();
  await library.updateSettings({ canPlay: false });

  await getButton(page, 'Play').click();

  await expect(page.getByText(/subscription/).first()).toBeVisible();
  await expect(getCounter(page)).toHaveText('1 / 50');
});

test('signing out leaves nothing in the browser', async ({ page, account }) => {
  await startPlayback(page, account);

  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByLabel('Email address')).toBeVisible();
  await expect.poll(() => page.evaluate(() => indexedDB.databases())).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('Sign in with Apple opens the account', async ({ page }) => {
  await page.goto('/');

  await getButton(page, 'Sign in with Apple').click();

  await expect(getButton(page, 'Connect Apple Music')).toBeVisible();
});

test('a share card downloads as a PNG', async ({ page, account }) => {
  await startPlayback(page, account);
  await page.goto('/share?reignNumber=1');

  const downloadPromise = page.waitForEvent('download');
  await getButton(page, 'Share').click();

  expect((await downloadPromise).suggestedFilename()).toMatch(/\.png$/);
});

test('the Android player page authorizes and plays through the bridge', async ({
  page,
  account,
}) => {
  const errors = [];
  const music = await createBridgedMusicPort(page, account, (error) => errors.push(error));

  const authorization = music.requestAuthorization();
  await page.goto(PLAYER_PAGE_URL, { waitUntil: 'commit' });
  await getButton(page, 'Allow').click();
  expect(await authorization).toBe('authorized');

  const items = libraryIds.slice(0, 2).map((libraryId) => ({ entryId: libraryId, libraryId }));
  await music.player.loadQueue(items, 0);
  await music.player.play();
  await music.player.skipToNext();

  await expect
    .poll(() => music.player.getState())
    .toMatchObject({ status: 'playing', entryId: libraryIds[1] });
  expect(errors).toEqual([]);
  await music.dispose({ isSigningOut: false });
});

test.describe('the host', () => {
  for (const path of ['/', '/register', '/sign-in', PLAYER_PAGE_PATH]) {
    test(`serves ${path} with the security headers`, async ({ request }) => {
      const response = await request.get(path);

      expect(response.status()).toBe(200);
      expect(response.headers()).toMatchObject({
        'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
        'cross-origin-opener-policy': 'same-origin-allow-popups',
        'cache-control': 'no-cache',
      });
    });
  }

  test('lets browsers cache a bundle', async ({ request }) => {
    const [bundlePath] = (await (await request.get('/')).text()).match(/\/_expo\/[^"]+\.js/);

    expect((await request.get(bundlePath)).headers()['cache-control']).toContain('immutable');
  });

  test('answers 404 for a missing bundle', async ({ request }) => {
    expect((await request.get('/_expo/static/js/web/missing.js')).status()).toBe(404);
  });

  test('redirects /mac to the companion', async ({ request }) => {
    const response = await request.get('/mac', { maxRedirects: 0 });

    expect(response.headers().location).toBe(COMPANION_DOWNLOAD_URL);
  });

  test('associates sign-in links with the iPhone app', async ({ request }) => {
    const response = await request.get('/.well-known/apple-app-site-association');

    expect(response.headers()['content-type']).toBe('application/json');
    expect((await response.json()).applinks.details).toEqual([
      { appIDs: ['ABCDE12345.app.regnal'], components: [{ '/': '/sign-in' }] },
    ]);
  });
});
