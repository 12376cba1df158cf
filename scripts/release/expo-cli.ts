import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'packages/mobile');

const COMMAND_TIMEOUT_MS = 15 * 60_000;

/** The settings that the checks build with. Nothing is sent to these addresses. */
export const CHECK_SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
  EXPO_PUBLIC_WEB_APP_URL: 'https://app.example.com',
  APPLE_BUNDLE_ID: 'com.example.regnal',
};

/** Runs one of Expo's installed commands without the network, and returns its standard output. */
export function runExpoCommand(command: string, args: string[], directory: string): string {
  return execFileSync(path.join(ROOT_DIRECTORY, 'node_modules/.bin', command), args, {
    cwd: directory,
    encoding: 'utf8',
    timeout: COMMAND_TIMEOUT_MS,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      ...CHECK_SETTINGS,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
    },
  });
}
