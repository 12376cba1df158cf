import { setTimeout as delay } from 'node:timers/promises';

import { SetupError } from './setup-error';

const STARTUP_TIMEOUT_MS = 180_000;
const POLL_INTERVAL_MS = 200;

/** Polls `url` until it returns a 2xx status. */
export async function waitUntilResponding(url: string): Promise<void> {
  const signal = AbortSignal.timeout(STARTUP_TIMEOUT_MS);
  while (!signal.aborted) {
    // The connection is refused until the server listens.
    const response = await fetch(url, { signal }).catch(() => null);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new SetupError(`${url} did not respond within ${STARTUP_TIMEOUT_MS / 1_000} s.`);
}
