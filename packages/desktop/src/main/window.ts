import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { colors } from '@regnal/ui/tokens';
import { BrowserWindow, net, protocol, session } from 'electron';

import { DEFAULT_WINDOW_SIZE, MIN_WINDOW_SIZE } from '../shared/window-sizes';
import { RENDERER_SCHEME, RENDERER_URL, resolveRendererFile } from './renderer-url';

/** Must run before the app is ready. */
export function registerRendererScheme(): void {
  protocol.registerSchemesAsPrivileged([
    { scheme: RENDERER_SCHEME, privileges: { standard: true, secure: true } },
  ]);
}

/** Creates the only window, and serves it the files of `buildDirectory`. It loads no page yet. */
export function createWindow(buildDirectory: string): BrowserWindow {
  protocol.handle(RENDERER_SCHEME, ({ url }) => {
    const filePath = resolveRendererFile(path.join(buildDirectory, 'renderer'), url);
    return filePath ? net.fetch(pathToFileURL(filePath).href) : new Response(null, { status: 404 });
  });
  session.defaultSession.setPermissionRequestHandler((_contents, _name, respond) => respond(false));

  const window = new BrowserWindow({
    ...DEFAULT_WINDOW_SIZE,
    minWidth: MIN_WINDOW_SIZE.width,
    minHeight: MIN_WINDOW_SIZE.height,
    titleBarStyle: 'hiddenInset',
    backgroundColor: colors.background,
    webPreferences: {
      preload: path.join(buildDirectory, 'preload.js'),
      sandbox: true,
      contextIsolation: true,
    },
  });
  window.webContents.setWindowOpenHandler(() => ({ action: 'deny' }));
  window.webContents.on('will-navigate', (event) => {
    if (event.url !== RENDERER_URL) event.preventDefault();
  });
  return window;
}
