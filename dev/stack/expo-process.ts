import { DEV_DIRECTORY } from './settings';
import type { ProcessOptions } from './supervisor';

/** Describes a run of Expo's CLI on the development entry point. It needs no network. */
export function buildExpoProcess(args: string[], basePort: number): ProcessOptions {
  return {
    command: process.execPath,
    args: [require.resolve('expo/bin/cli'), ...args],
    workingDirectory: DEV_DIRECTORY,
    environment: {
      DEV_PORT: String(basePort),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      // Otherwise Expo downloads a debugger application at startup.
      EXPO_UNSTABLE_HEADLESS: '1',
      BROWSER: 'none',
    },
    onLine(line) {
      if (line.trim()) console.log(`[expo] ${line}`);
    },
  };
}
