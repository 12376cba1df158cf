import { AppError } from '@regnal/core/errors';
import { type ClockPort, systemClock, type Unsubscribe } from '@regnal/core/ports';

import { loadScript } from '../browser/load-script';
import type { MusicKitGlobal } from './musickit-types';

const SCRIPT_URL = 'https://js-cdn.music.apple.com/musickit/v3/musickit.js';

/** What the MusicKit JS adapter needs from the page that it runs in. */
export interface MusicKitEnvironment {
  loadMusicKit(): Promise<MusicKitGlobal>;
  fetch(url: string, init: RequestInit): Promise<Response>;
  subscribeToBlockedPopup(listener: () => void): Unsubscribe;
  clock: ClockPort;
  logError(error: unknown): void;
}

function getMusicKitGlobal(): MusicKitGlobal | undefined {
  return (window as { MusicKit?: MusicKitGlobal }).MusicKit;
}

async function loadMusicKit(): Promise<MusicKitGlobal> {
  await loadScript(SCRIPT_URL);
  if (!getMusicKitGlobal()) {
    await new Promise((resolve) =>
      document.addEventListener('musickitloaded', resolve, { once: true }),
    );
  }
  const musicKit = getMusicKitGlobal();
  if (!musicKit) throw new AppError('music_request_failed', 'The script did not define MusicKit');
  return musicKit;
}

/** MusicKit JS does not report a blocked popup. The only sign is that `window.open` returns null. */
function subscribeToBlockedPopup(listener: () => void): Unsubscribe {
  const openWindow = window.open;
  window.open = (...parameters) => {
    const popup = openWindow.apply(window, parameters);
    if (!popup) listener();
    return popup;
  };
  return () => {
    window.open = openWindow;
  };
}

export function createPageEnvironment(logError: (error: unknown) => void): MusicKitEnvironment {
  return {
    loadMusicKit,
    fetch: (url, init) => fetch(url, init),
    subscribeToBlockedPopup,
    clock: systemClock,
    logError,
  };
}
