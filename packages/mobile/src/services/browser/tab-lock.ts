import type { TabLockPort } from '../app-services';

const LOCK_NAME = 'regnal-client';
/** How long `takeOver` waits for the other tab, which may be frozen, before it steals the lock. */
const RELEASE_TIMEOUT_MS = 5_000;

export function createTabLock(logError: (error: unknown) => void): TabLockPort {
  const releaseRequests = new BroadcastChannel(LOCK_NAME);
  const stopCallbacks = new Set<() => Promise<void>>();
  let releaseLock: (() => void) | null = null;
  let pendingAcquisition: Promise<boolean> | null = null;

  async function stopClientAndRelease(): Promise<void> {
    const release = releaseLock;
    if (!release) return;
    releaseLock = null;
    try {
      await Promise.all([...stopCallbacks].map((stopClient) => stopClient()));
    } catch (error) {
      logError(error);
    }
    release();
  }

  /** Resolves to false if the lock is unavailable, or if `options.signal` aborts the request. */
  function requestLock(options: LockOptions): Promise<boolean> {
    return new Promise((resolve, reject) => {
      let isGranted = false;
      navigator.locks
        .request(LOCK_NAME, options, async (lock) => {
          if (!lock) return resolve(false);
          isGranted = true;
          await new Promise<void>((release) => {
            releaseLock = release;
            resolve(true);
          });
        })
        .catch((error: unknown) => {
          // A granted request rejects only when another tab steals the lock.
          if (isGranted) void stopClientAndRelease();
          else if (options.signal?.aborted) resolve(false);
          else reject(error);
        });
    });
  }

  /** Concurrent callers share one request, so that this tab never waits for its own lock. */
  async function acquireOnce(acquire: () => Promise<boolean>): Promise<boolean> {
    if (releaseLock) return true;
    pendingAcquisition ??= acquire().finally(() => {
      pendingAcquisition = null;
    });
    return pendingAcquisition;
  }

  async function acquireFromOtherTab(): Promise<boolean> {
    const request = requestLock({ signal: AbortSignal.timeout(RELEASE_TIMEOUT_MS) });
    releaseRequests.postMessage(null);
    return (await request) || requestLock({ steal: true });
  }

  const tryAcquire = () => acquireOnce(() => requestLock({ ifAvailable: true }));

  releaseRequests.addEventListener('message', () => void stopClientAndRelease());

  return {
    tryAcquire,
    async takeOver() {
      if (!(await tryAcquire())) await acquireOnce(acquireFromOtherTab);
    },
    subscribeToTakeOver(stopClient) {
      stopCallbacks.add(stopClient);
      return () => stopCallbacks.delete(stopClient);
    },
  };
}
