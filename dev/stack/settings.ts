import { existsSync } from 'node:fs';
import path from 'node:path';

import { DEFAULT_BASE_PORT } from '../addresses';
import { MAX_SONG_COUNT } from '../mock-apple-music/schemas';
import { SetupError } from './setup-error';

const MAX_BASE_PORT = 65_530;
const DEFAULT_LIBRARY_SIZE = 300;

export const ALL_INTERFACES = '0.0.0.0';
const LOOPBACK = '127.0.0.1';

export const DEV_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.resolve(DEV_DIRECTORY, '../server');

export interface StackSettings {
  basePort: number;
  /** The services reach each other on localhost, so no other interface works. */
  host: typeof ALL_INTERFACES | typeof LOOPBACK;
  databaseUrl: string;
  librarySize: number;
  /** An absolute path. It takes precedence over `librarySize`. */
  libraryFile: string | null;
}

type Environment = Record<string, string | undefined>;

export function readSettings(environment: Environment): StackSettings {
  return {
    basePort: readInteger(environment, 'DEV_PORT', 1_024, MAX_BASE_PORT) ?? DEFAULT_BASE_PORT,
    host: readHost(environment),
    databaseUrl: environment.DATABASE_URL || 'postgresql://localhost/regnal_dev',
    librarySize:
      readInteger(environment, 'DEV_LIBRARY_SIZE', 0, MAX_SONG_COUNT) ?? DEFAULT_LIBRARY_SIZE,
    libraryFile: readLibraryPath(environment),
  };
}

function readInteger(
  environment: Environment,
  name: string,
  minimum: number,
  maximum: number,
): number | null {
  const text = environment[name]?.trim();
  if (!text) return null;
  const value = Number(text);
  if (!Number.isInteger(value) || value < minimum || value > maximum) {
    throw new SetupError(`Set ${name} to an integer from ${minimum} to ${maximum}, not "${text}".`);
  }
  return value;
}

function readHost(environment: Environment): StackSettings['host'] {
  const host = environment.DEV_HOST || ALL_INTERFACES;
  if (host !== ALL_INTERFACES && host !== LOOPBACK) {
    throw new SetupError(`Set DEV_HOST to ${ALL_INTERFACES} or ${LOOPBACK}, not "${host}".`);
  }
  return host;
}

function readLibraryPath(environment: Environment): string | null {
  if (!environment.DEV_LIBRARY_FILE) return null;
  // npm runs scripts in the repository root, and records the caller's directory in INIT_CWD.
  const libraryFile = path.resolve(environment.INIT_CWD ?? '', environment.DEV_LIBRARY_FILE);
  if (!existsSync(libraryFile)) {
    throw new SetupError(`Set DEV_LIBRARY_FILE to a JSON file: ${libraryFile} does not exist.`);
  }
  return libraryFile;
}
