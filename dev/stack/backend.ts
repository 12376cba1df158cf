import { getPort, getStackUrls } from '../addresses';
import type { LibraryOptions } from '../mock-apple-music';
import { readLibraryFile } from '../mock-apple-music/library-file';
import { startMockServer } from '../mock-apple-music/server';
import { assertPortsAvailable, assertServerPackagesInstalled } from './prerequisites';
import { SERVER_DIRECTORY, type StackSettings } from './settings';
import { SetupError } from './setup-error';
import type { Supervisor } from './supervisor';
import { waitUntilResponding } from './wait-until-responding';

async function loadLibrary({ libraryFile, librarySize }: StackSettings): Promise<LibraryOptions> {
  if (!libraryFile) return { songCount: librarySize };
  try {
    return { songs: await readLibraryFile(libraryFile) };
  } catch (cause) {
    const reason = (cause as Error).message.replace(/\s+/g, ' ');
    throw new SetupError(`Set DEV_LIBRARY_FILE to a JSON array of songs: ${reason}`, { cause });
  }
}

/** Starts the mock Apple Music server, and the API with its database and SMTP receiver. */
export async function startBackend(
  supervisor: Supervisor,
  settings: StackSettings,
  onApiLine: (line: string) => void,
): Promise<void> {
  const { host, basePort, databaseUrl } = settings;
  const defaultLibrary = await loadLibrary(settings);
  await assertPortsAvailable(host, basePort);
  assertServerPackagesInstalled();

  const urls = getStackUrls('localhost', basePort);
  supervisor.startService({
    command: 'poetry',
    args: ['run', 'python', '-m', 'dev'],
    workingDirectory: SERVER_DIRECTORY,
    environment: {
      DATABASE_URL: databaseUrl,
      API_HOST: host,
      API_PORT: String(getPort(basePort, 'api')),
      SMTP_PORT: String(getPort(basePort, 'smtp')),
      PHONE_APP_URL: urls.phoneUrl,
      WEB_APP_URL: urls.webUrl,
      PYTHONUNBUFFERED: '1',
    },
    onLine: onApiLine,
  });
  await startMockServer({
    host,
    port: getPort(basePort, 'music'),
    defaultLibrary,
    links: [{ label: 'Development panel', url: `${urls.phoneUrl}/dev/` }],
  });
  await waitUntilResponding(`${urls.apiUrl}/health`);
}
