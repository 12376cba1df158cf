import type { ClientType } from '@regnal/core';

import { MUSIC_USER_TOKEN_KEY, type StackUrls } from './addresses';
import { createBrowserServices } from './app/browser-services';
import { registerApp } from './app/register-app';
import { startCompanion } from './companion/start-companion';
import { DEFAULT_USER_TOKEN } from './mock-apple-music';

async function startPage(): Promise<void> {
  // The origin decides the client type, so that each type has its own storage and sign-in link.
  const response = await fetch('/dev/settings');
  const { clientType, urls }: { clientType: ClientType; urls: StackUrls } = await response.json();
  const musicUserToken = localStorage.getItem(MUSIC_USER_TOKEN_KEY) ?? DEFAULT_USER_TOKEN;

  if (location.pathname.startsWith('/companion')) {
    startCompanion({ apiUrl: urls.apiUrl, musicUrl: urls.musicUrl, libraryName: musicUserToken });
  } else {
    registerApp(createBrowserServices(clientType, urls, musicUserToken));
  }
}

void startPage();
