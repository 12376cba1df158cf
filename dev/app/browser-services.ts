import type { ClientType } from '@regnal/core';
import type { AppServices } from '@regnal/mobile/src/services/app-services';
import {
  browserDevice,
  createTabLock,
  downloadSharing,
  indexedDbStorage,
  localSessionStore,
  subscribeToMediaKeys,
} from '@regnal/mobile/src/services/browser';

import { getCommandSocketUrl, type StackUrls } from '../addresses';
import { DeviceSimulator } from './device-simulator';
import { addLibraryStore } from './indexed-db-library';
import { connectToPanel } from './panel-connection';
import { loadSimulatorStore } from './simulator-state';

declare global {
  interface Window {
    /** For Playwright and the browser's console. */
    simulator: DeviceSimulator;
  }
}

/** Gives the element with which the app measures `env(safe-area-inset-*)` an iPhone's insets. */
const PHONE_INSETS_CSS = `body > [style*='safe-area-inset'] { padding: 47px 0 34px !important; }`;

export async function createBrowserServices(
  clientType: ClientType,
  urls: StackUrls,
  musicUserToken: string,
): Promise<AppServices> {
  const simulator = new DeviceSimulator({
    clientType,
    urls,
    musicUserToken,
    platformDevice: browserDevice,
    store: await loadSimulatorStore(),
  });
  window.simulator = simulator;

  const services = {
    ...simulator.createServices(),
    sessionStore: localSessionStore,
    sharing: downloadSharing,
    // A page opened by a LAN address is not a secure context, and has no Web Locks.
    tabLock: isSecureContext ? createTabLock(console.error) : null,
  };
  if (clientType === 'web') {
    return {
      ...services,
      storage: indexedDbStorage,
      openSystemSettings: null,
      subscribeToMediaKeys,
    };
  }

  document.head.appendChild(document.createElement('style')).textContent = PHONE_INSETS_CSS;
  connectToPanel(simulator, getCommandSocketUrl(urls));
  return {
    ...services,
    storage: addLibraryStore(indexedDbStorage),
    openSystemSettings: async () => void window.open(`${urls.musicUrl}/?token=${musicUserToken}`),
    subscribeToMediaKeys: null,
  };
}
