import { execFile, spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { SERVICE_NAMES } from '@regnal/dev/addresses';
import { waitUntilResponding } from '@regnal/dev/stack/wait-until-responding';

import { BASE_PORT, URLS } from './environment';

/** The first port after those of the development stack. */
const PORT = BASE_PORT + SERVICE_NAMES.length;
const ROOT_DIRECTORY = path.resolve(__dirname, '../..');

export const PRODUCTION_URL = `http://localhost:${PORT}`;
export const COMPANION_DOWNLOAD_URL = 'https://downloads.example.com/Regnal.dmg';

async function buildWebClient(workingDirectory: string): Promise<string> {
  const outputDirectory = path.join(workingDirectory, 'dist');
  await promisify(execFile)('npm', ['run', 'build:web', '--', outputDirectory], {
    cwd: ROOT_DIRECTORY,
    env: {
      ...process.env,
      // The build clears Metro's cache, which is in the temporary directory.
      TMPDIR: workingDirectory,
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_API_URL: URLS.apiUrl,
      EXPO_PUBLIC_WEB_APP_URL: PRODUCTION_URL,
      EXPO_PUBLIC_APPLE_SERVICES_ID: 'com.example.regnal.web',
      APPLE_TEAM_ID: 'ABCDE12345',
      COMPANION_DOWNLOAD_URL,
    },
  });
  return outputDirectory;
}

/**
 * Builds the web client for production and serves it as docs/web-hosting.md describes. Returns a
 * function that stops it. E2E_WEB_BUILD names an existing build with the same settings.
 */
export async function startProductionWeb(): Promise<() => Promise<void>> {
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'regnal-web-'));
  const buildDirectory = process.env.E2E_WEB_BUILD || (await buildWebClient(workingDirectory));
  const server = spawn(
    process.execPath,
    [require.resolve('serve/build/main.js'), '--no-clipboard', '-l', `tcp://127.0.0.1:${PORT}`],
    {
      cwd: buildDirectory,
      env: { ...process.env, NO_UPDATE_CHECK: '1' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  await waitUntilResponding(PRODUCTION_URL);
  return async () => {
    server.kill();
    await rm(workingDirectory, { recursive: true });
  };
}
