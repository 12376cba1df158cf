import type { BrowserContext, Route } from '@playwright/test';
import type { AppleMusicRequest } from '@regnal/core/ports';
import { createHttpTransport } from '@regnal/dev/mock-apple-music';
import { ACCOUNT_PATH, createAccountResponse } from '@regnal/dev/mock-musickit-js/account-resource';
import { buildSync } from 'esbuild';

import { URLS } from './environment';
import { devApi, type TestLibrary } from './test-account';

const ARTWORK_ORIGIN = 'https://is1-ssl.mzstatic.com';

/** Signs in at once, with a credential that the route below fetches from the development server. */
const APPLE_ID_SCRIPT = `
  window.AppleID = { auth: {
    init(configuration) { this.configuration = configuration; },
    async signIn() {
      const { nonce, state } = this.configuration;
      const response = await fetch('https://appleid.apple.com/credential?nonce=' + nonce);
      const { identityToken, authorizationCode } = await response.json();
      return { authorization: { id_token: identityToken, code: authorizationCode, state } };
    },
  } };`;

/** Like Apple's page, it needs a referrer, and an opener unless it replaced a WebView's page. */
function buildAuthorizationPage(userToken: string): string {
  return `<!doctype html><link rel="icon" href="data:,"><button>Allow</button><script>
    document.querySelector('button').onclick = () => {
      const returnUrl = new URLSearchParams(location.search).get('returnUrl');
      if (returnUrl) return location.assign(returnUrl + '#userToken=${userToken}');
      opener.postMessage('${userToken}', new URL(document.referrer).origin);
    };
  </script>`;
}

function bundleMusicKitScript(): string {
  const entryPoints = [require.resolve('@regnal/dev/mock-musickit-js/browser-script.ts')];
  return buildSync({ entryPoints, bundle: true, write: false }).outputFiles[0]!.text;
}

async function serveAppleMusicApi(route: Route, library: TestLibrary): Promise<void> {
  const request = route.request();
  const { pathname, search } = new URL(request.url());
  const path = pathname + search;
  const userToken = request.headers()['music-user-token'];
  const method = request.method() as AppleMusicRequest['method'];
  const { status, body } =
    path === ACCOUNT_PATH
      ? createAccountResponse((await library.getSettings()).canPlay)
      : await createHttpTransport({ baseUrl: URLS.musicUrl, userToken })({
          method,
          path,
          body: request.postDataJSON() ?? undefined,
        });
  await route.fulfill({
    status,
    contentType: 'application/json',
    body: body === null ? '' : JSON.stringify(body).replaceAll(URLS.musicUrl, ARTWORK_ORIGIN),
  });
}

/** Answers the requests that a production build sends to Apple, and aborts any other remote one. */
export async function routeAppleRequests(
  context: BrowserContext,
  library: TestLibrary,
  email: string,
): Promise<void> {
  const contentType = 'text/javascript';
  const handlersByHostname: Record<string, (route: Route, url: URL) => Promise<void>> = {
    'js-cdn.music.apple.com': (route) =>
      route.fulfill({ contentType, body: bundleMusicKitScript() }),
    'authorize.music.apple.com': (route) =>
      route.fulfill({ contentType: 'text/html', body: buildAuthorizationPage(library.userToken) }),
    'api.music.apple.com': (route) => serveAppleMusicApi(route, library),
    'is1-ssl.mzstatic.com': async (route, url) => {
      const artwork = await fetch(URLS.musicUrl + url.pathname);
      await route.fulfill({ contentType: 'image/svg+xml', body: await artwork.text() });
    },
    'appleid.cdn-apple.com': (route) => route.fulfill({ contentType, body: APPLE_ID_SCRIPT }),
    'appleid.apple.com': async (route, url) => {
      const hashedNonce = url.searchParams.get('nonce') ?? '';
      const request = { subject: email, email, hashedNonce, clientType: 'web' } as const;
      await route.fulfill({ json: await devApi.createAppleCredential(request) });
    },
  };

  await context.route(
    (url) => url.hostname !== 'localhost',
    (route) => {
      const url = new URL(route.request().url());
      return handlersByHostname[url.hostname]?.(route, url) ?? route.abort();
    },
  );
}
