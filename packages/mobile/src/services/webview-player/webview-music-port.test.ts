import { describeMusicContract } from '@regnal/core/testing';
import { MockWebView } from '@regnal/dev/mock-musickit-js/mock-webview';
import { MusicKitHarness } from '@regnal/dev/mock-musickit-js/musickit-harness';

import { PageConnection } from './page-connection';
import { createWebViewMusicPort } from './webview-music-port';

const PAGE_URL = 'https://regnal.test/player/v1.html';
const APPLE_URL = 'https://authorize.music.apple.com/woa';
const ITEMS = ['i.a', 'i.b'].map((libraryId) => ({ entryId: libraryId, libraryId }));

let harness;
let page;
let webView;
let music;

beforeEach(() => {
  harness = new MusicKitHarness();
  page = new PageConnection({ pageUrl: PAGE_URL, ...harness.environment });
  webView = new MockWebView(page, harness);
  music = createWebViewMusicPort(harness.context, page);
});

describeMusicContract('The WebView bridge', {
  createHarness: () => harness.createContractHarness(music),
  hasPlaylists: false,
});

async function startPlaying() {
  await music.requestAuthorization();
  await music.player.loadQueue(ITEMS, 0);
  await music.player.play();
  await harness.clock.advance(5_000);
}

describe("while Apple's sign-in replaces the page", () => {
  let authorization;

  beforeEach(async () => {
    harness.popupOutcome = 'unanswered';
    authorization = music.requestAuthorization();
    await harness.clock.advance(0);
    webView.navigateTo(APPLE_URL);
  });

  async function finishSignIn() {
    harness.popupOutcome = 'accepted';
    await harness.musicKit.instance.authorize();
    webView.loadPage();
  }

  it('shows the WebView until Apple redirects back', async () => {
    await harness.clock.advance(5 * 60_000);
    expect(page.store.getState().isAuthorizing).toBe(true);

    await finishSignIn();

    expect(await authorization).toBe('authorized');
    expect(page.store.getState().isAuthorizing).toBe(false);
  });

  it('stays undetermined when the listener cancels', async () => {
    page.closePage();

    expect(await authorization).toBe('notDetermined');
  });

  it('defers other calls until the page is back', async () => {
    webView.postedMessages.length = 0;
    const subscription = music.getSubscription();
    await harness.clock.advance(60_000);
    expect(webView.postedMessages).toEqual([]);

    await finishSignIn();

    expect(await subscription).toMatchObject({ canPlay: true });
  });
});

describe.each([
  ['reloads', () => webView.loadPage()],
  ['crashes', () => page.closePage()],
  ['leaves its origin', () => webView.navigateTo(APPLE_URL)],
])('when the page %s during a song', (_event, unloadPage) => {
  beforeEach(startPlaying);

  it('reports an idle player at the last entry and offset', async () => {
    const listener = jest.fn();
    music.player.subscribe(listener);

    unloadPage();
    await harness.clock.advance(0);

    const state = { status: 'idle', entryId: 'i.a', offsetMs: 5_000 };
    expect(listener.mock.calls).toEqual([[{ type: 'state', state }]]);
    expect(await music.player.getState()).toEqual(state);
  });

  it('plays the next queue that is loaded', async () => {
    unloadPage();
    await harness.clock.advance(0);

    await music.player.loadQueue(ITEMS, 5_000);
    await music.player.play();

    expect(await music.player.getState()).toMatchObject({ status: 'playing', offsetMs: 5_000 });
  });
});

it('replaces a page that stops answering', async () => {
  await startPlaying();
  webView.unloadPage();

  await expect(harness.clock.advanceUntilSettled(music.player.pause())).rejects.toMatchObject({
    code: 'playback_failed',
  });
  expect(await music.getAuthorization()).toBe('authorized');
});

it('rejects with network_unavailable until the page can load', async () => {
  webView.isPageReachable = false;
  await expect(harness.clock.advanceUntilSettled(music.getAuthorization())).rejects.toMatchObject({
    code: 'network_unavailable',
  });

  webView.isPageReachable = true;

  expect(await music.getAuthorization()).toBe('notDetermined');
});

it('keeps the code of an error in the page', async () => {
  harness.musicKit.isAutoplayBlocked = true;

  await expect(startPlaying()).rejects.toMatchObject({ code: 'interaction_required' });
});

it('deletes the user token and the WebView on sign-out', async () => {
  await startPlaying();

  await music.dispose({ isSigningOut: true });

  expect(harness.musicKit.instance.isAuthorized).toBe(false);
  expect(page.store.getState().webViewKey).toBeNull();
});

describe('an incoming message', () => {
  const buildCall = (method, input) => JSON.stringify({ type: 'call', id: 1_000, method, input });

  beforeEach(async () => {
    await music.getAuthorization();
    webView.postedMessages.length = 0;
  });

  it("from Apple's origin gets no reply", async () => {
    webView.postToApp(buildCall('getDeveloperToken'), APPLE_URL);
    await harness.clock.advance(0);

    expect(webView.postedMessages).toEqual([]);
  });

  it('that is malformed is logged, and the bridge keeps working', async () => {
    webView.postToApp('{', PAGE_URL);

    expect(harness.loggedErrors).toHaveLength(1);
    expect(await music.getAuthorization()).toBe('notDetermined');
  });

  it('with an invalid event reaches no listener', async () => {
    const listener = jest.fn();
    music.player.subscribe(listener);

    webView.postToApp(buildCall('reportPlayerEvent', { type: 'state', state: {} }), PAGE_URL);
    await harness.clock.advance(0);

    expect(listener).not.toHaveBeenCalled();
  });

  it('that names an inherited property gets an error', async () => {
    webView.postToApp(buildCall('constructor'), PAGE_URL);
    await harness.clock.advance(0);

    expect(JSON.parse(webView.postedMessages[0])).toMatchObject({ type: 'error', id: 1_000 });
  });
});
