import { AppError, getErrorCode } from '@regnal/core/errors';
import type { MusicPort, MusicPortContext, PlayerEvent, PlayerPort } from '@regnal/core/ports';

import { UNSUPPORTED_MUSIC_FEATURES } from '../musickit-js';
import { IDLE_STATE } from '../player-state';
import type { PageClient, PageConnection } from './page-connection';

/** `PlayerPort` commands report an unreachable page as a playback failure. */
function rejectCommand(error: unknown): never {
  if (getErrorCode(error) !== 'network_unavailable') throw error;
  throw new AppError('playback_failed', 'The player page is unreachable', { cause: error });
}

/** The app's side of the bridge: forwards each call to the MusicKit JS adapter in the page. */
export function createWebViewMusicPort(context: MusicPortContext, page: PageConnection): MusicPort {
  const listeners = new Set<(event: PlayerEvent) => void>();
  let lastState = IDLE_STATE;

  function emit(event: PlayerEvent): void {
    if (event.type === 'state') lastState = event.state;
    listeners.forEach((listener) => listener(event));
  }

  const client: PageClient = {
    handlers: {
      getDeveloperToken: () => context.getDeveloperToken(),
      reportPlayerEvent: async (event) => emit(event),
    },
    onUnload() {
      if (lastState.status === 'idle') return;
      emit({ type: 'state', state: { ...lastState, status: 'idle' } });
    },
  };
  page.client = client;

  const player: PlayerPort = {
    loadQueue: (items, offsetMs) =>
      page.call('loadQueue', { items, offsetMs }).catch(rejectCommand),
    setUpcomingItems: (items) => page.call('setUpcomingItems', items).catch(rejectCommand),
    play: () => page.call('play', undefined).catch(rejectCommand),
    pause: () => page.call('pause', undefined).catch(rejectCommand),
    skipToNext: () => page.call('skipToNext', undefined).catch(rejectCommand),
    seekTo: (offsetMs) => page.call('seekTo', offsetMs).catch(rejectCommand),
    async stop() {
      if (page.isConnected) await page.call('stop', undefined).catch(rejectCommand);
      lastState = IDLE_STATE;
    },
    // The page reports each change before it answers the command that made it.
    getState: async () => lastState,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...UNSUPPORTED_MUSIC_FEATURES,
    getAuthorization: () => page.call('getAuthorization', undefined),
    async requestAuthorization() {
      await page.showAuthorization();
      return page.call('getAuthorization', undefined);
    },
    getSubscription: () => page.call('getSubscription', undefined),
    sendRequest: (request) => page.call('sendRequest', request),
    player,
    async dispose(options) {
      listeners.clear();
      // Removing the WebView ends playback, so only deleting the user token needs the page.
      if (options.isSigningOut) await page.call('dispose', options).catch(page.options.logError);
      if (page.client !== client) return;
      page.closePage();
      page.client = null;
    },
  };
}
