import { systemClock } from '@regnal/core/ports';
import { createCompanion, type ValueStore } from '@regnal/core/warrants';
import { CompanionApp } from '@regnal/desktop/src/renderer/app';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';

import { createControlClient } from '../mock-apple-music';
import { createDirectBridge } from './direct-bridge';
import { createFakeMacLibrary } from './fake-mac-library';

interface CompanionOptions {
  apiUrl: string;
  musicUrl: string;
  /** The user token of a library on the mock Apple Music server. */
  libraryName: string;
}

function createLocalStore(name: string): ValueStore {
  const key = `regnal.dev.companion.${name}`;
  return {
    read: async () => localStorage.getItem(key),
    write: async (value) => localStorage.setItem(key, value),
    delete: async () => localStorage.removeItem(key),
  };
}

/** Runs the companion's client and renderer in this page. Reloading the page is a relaunch. */
export function startCompanion({ apiUrl, musicUrl, libraryName }: CompanionOptions): void {
  const control = createControlClient({ baseUrl: musicUrl, userToken: libraryName });
  const companion = createCompanion({
    apiUrl,
    clock: systemClock,
    deviceName: 'Development Mac',
    installationId: randomUUID(),
    tokenStore: createLocalStore('session'),
    journalStore: createLocalStore('journal'),
    library: createFakeMacLibrary(control),
    logError: console.error,
  });
  // In place of System Settings, the button grants the permission.
  const bridge = createDirectBridge(companion, async () => {
    await control.updateSettings({ musicAppFault: 'none' });
  });

  document.title = 'Regnal for Mac';
  registerRootComponent(() => <CompanionApp bridge={bridge} />);
  void companion.loadQueue();
}
