import type { ClockPort } from '@regnal/core/ports';

/** Settles like `promise`, or rejects with `createError()` after `timeoutMs`. */
export function withTimeout<T>(
  clock: ClockPort,
  timeoutMs: number,
  promise: Promise<T>,
  createError: () => Error,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => reject(createError()));
    promise.finally(cancelTimer).then(resolve, reject);
  });
}
