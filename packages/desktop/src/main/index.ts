import { hostname } from 'node:os';
import path from 'node:path';

import { systemClock } from '@regnal/core/ports';
import { type Companion, createCompanion } from '@regnal/core/warrants';
import { app, dialog, ipcMain, safeStorage, shell } from 'electron';

import text from '../locales/en.json';
import { createCommandHandlers } from '../shared/command-handlers';
import { COMMAND_NAMES, STATE_CHANNEL } from '../shared/companion-bridge';
import { createEncryptedStore, createFileStore, loadInstallationId } from './file-stores';
import { createOsascriptLibrary, runProgram } from './osascript-library';
import { RENDERER_URL } from './renderer-url';
import { createWindow, registerRendererScheme } from './window';

/** The build replaces it with the value of `EXPO_PUBLIC_API_URL`. */
declare const API_URL: string;

const AUTOMATION_SETTINGS_URL =
  'x-apple.systempreferences:com.apple.preference.security?Privacy_Automation';

async function createMacCompanion(): Promise<Companion> {
  const openFileStore = (name: string) => createFileStore(path.join(app.getPath('userData'), name));
  // osascript cannot read inside the app's archive, so the script is packaged beside it.
  const resourceDirectory = app.isPackaged
    ? process.resourcesPath
    : path.join(__dirname, '../resources');
  return createCompanion({
    apiUrl: API_URL,
    clock: systemClock,
    deviceName: hostname().replace(/\.local$/, ''),
    installationId: await loadInstallationId(openFileStore('installation-id')),
    tokenStore: createEncryptedStore(openFileStore('session.encrypted'), safeStorage),
    journalStore: openFileStore('journal.json'),
    library: createOsascriptLibrary(path.join(resourceDirectory, 'music-library.js'), runProgram),
    logError: console.error,
  });
}

async function startApp(): Promise<void> {
  registerRendererScheme();
  await app.whenReady();
  const companion = await createMacCompanion();
  const window = createWindow(__dirname);

  const handlers = createCommandHandlers(companion, () =>
    shell.openExternal(AUTOMATION_SETTINGS_URL),
  );
  for (const name of COMMAND_NAMES) {
    ipcMain.handle(name, ({ senderFrame }, argument: unknown) => {
      if (senderFrame?.url !== RENDERER_URL) throw new Error(`${name} has an unknown sender.`);
      return handlers[name](argument);
    });
  }
  const unsubscribe = companion.store.subscribe((state) =>
    window.webContents.send(STATE_CHANNEL, state),
  );
  window.on('close', unsubscribe);

  app.on('second-instance', () => window.show());
  // Closing the window quits. The claimed row is finished and reported first.
  app.once('will-quit', (event) => {
    event.preventDefault();
    void companion.dispose().then(() => app.exit());
  });

  await Promise.all([window.loadURL(RENDERER_URL), companion.loadQueue()]);
}

// Two instances would share one journal and one device's claims.
if (app.requestSingleInstanceLock()) {
  startApp().catch((error: unknown) => {
    console.error(error);
    dialog.showErrorBox(text.startupFailure.title, text.startupFailure.message);
    app.exit(1);
  });
} else {
  app.quit();
}
