/** Bundled and served in place of Apple's `musickit.js`. */
import { systemClock } from '@regnal/core/ports';

import { MockMusicKit } from './mock-musickit';

const AUTHORIZATION_ORIGIN = 'https://authorize.music.apple.com';
const REDIRECT_PREFIX = '#userToken=';

function requestUserToken(): Promise<string | undefined> {
  return new Promise((resolve) => {
    if ('ReactNativeWebView' in window) {
      location.assign(`${AUTHORIZATION_ORIGIN}/woa?returnUrl=${encodeURIComponent(location.href)}`);
      return;
    }
    window.open(`${AUTHORIZATION_ORIGIN}/woa`, 'apple-music', 'popup');
    window.addEventListener('message', (event) => {
      if (event.origin === AUTHORIZATION_ORIGIN) resolve(event.data);
    });
  });
}

const musicKit = new MockMusicKit({
  clock: systemClock,
  fetch: (url, init) => fetch(url, init),
  storage: localStorage,
  requestUserToken,
});

if (location.hash.startsWith(REDIRECT_PREFIX)) {
  musicKit.saveUserToken(location.hash.slice(REDIRECT_PREFIX.length));
  history.replaceState(null, '', location.pathname);
}

// The real script also defines its global some time after it is evaluated.
setTimeout(() => {
  Object.assign(window, { MusicKit: musicKit });
  document.dispatchEvent(new Event('musickitloaded'));
});
