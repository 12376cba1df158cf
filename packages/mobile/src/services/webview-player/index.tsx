import type { ClockPort } from '@regnal/core';

import type { AppServices } from '../app-services';
import { PLAYER_PAGE_PATH } from './bridge-protocol';
import { PageConnection } from './page-connection';
import { PlayerWebView } from './player-webview';
import { createWebViewMusicPort } from './webview-music-port';

export interface WebViewPlayerOptions {
  /** The web client's address, which serves the player page. */
  webAppUrl: string;
  clock: ClockPort;
  logError(error: unknown): void;
}

/** Apple Music on Android: the MusicKit JS adapter, running in a WebView. */
export function createWebViewPlayer({
  webAppUrl,
  clock,
  logError,
}: WebViewPlayerOptions): Pick<AppServices, 'createMusicPort' | 'PlayerHost'> {
  const pageUrl = new URL(PLAYER_PAGE_PATH, webAppUrl).href;
  const page = new PageConnection({ pageUrl, clock, logError });
  return {
    createMusicPort: (context) => createWebViewMusicPort(context, page),
    PlayerHost: () => <PlayerWebView page={page} />,
  };
}
