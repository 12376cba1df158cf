import type { ClockPort } from '@regnal/core';
import { AppError } from '@regnal/core/errors';

import { getNativeErrorCode } from './native-error';

export const PLAYER_TIMEOUT_MS = 8_000;

/** Rejects with a `PlayerPort` error code. A `call` that outlasts the timeout is abandoned. */
export function awaitPlayerCall<Result>(call: Promise<Result>, clock: ClockPort): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(PLAYER_TIMEOUT_MS, () =>
      reject(new AppError('playback_failed', `MusicKit did not answer in ${PLAYER_TIMEOUT_MS} ms`)),
    );
    call
      .then(resolve, (error: unknown) => {
        const hasLapsed = getNativeErrorCode(error) === 'ERR_SUBSCRIPTION_REQUIRED';
        const code = hasLapsed ? 'subscription_required' : 'playback_failed';
        reject(new AppError(code, String(error), { cause: error }));
      })
      .finally(cancelTimer);
  });
}
