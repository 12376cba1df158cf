import { existsSync } from 'node:fs';
import path from 'node:path';

import { getStackUrls } from '@regnal/dev/addresses';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export const BASE_PORT = Number(process.env.E2E_PORT || 4410);
export const URLS = getStackUrls('localhost', BASE_PORT);

/** Returns the address of the tests' own database on the server of DATABASE_URL. */
export function getDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL || 'postgresql://localhost');
  url.pathname = '/regnal_e2e';
  return url.href;
}

export function findChromium(): string {
  if (process.env.CHROMIUM_PATH) return process.env.CHROMIUM_PATH;
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath = CHROMIUM_COMMANDS.flatMap((command) =>
    directories.map((directory) => path.join(directory, command)),
  ).find(existsSync);
  if (!executablePath) throw new Error('Put Chromium on PATH, or set CHROMIUM_PATH.');
  return executablePath;
}
