import type { ClockPort } from '@regnal/core';
import { AppError } from '@regnal/core/errors';

import { withTimeout } from '../with-timeout';
import { getNativeErrorCode } from './native-error';

export const PLAYER_TIMEOUT_MS = 8_000;

function throwPlayerError(error: unknown): never {
  const hasLapsed = getNativeErrorCode(error) === 'ERR_SUBSCRIPTION_REQUIRED';
  const code = hasLapsed ? 'subscription_required' : 'playback_failed';
  throw new AppError(code, String(error), { cause: error });
}

/** Rejects with a `PlayerPort` error code. A `call` that outlasts the timeout is abandoned. */
export function awaitPlayerCall<Result>(call: Promise<Result>, clock: ClockPort): Promise<Result> {
  return withTimeout(
    clock,
    PLAYER_TIMEOUT_MS,
    call.catch(throwPlayerError),
    () => new AppError('playback_failed', `MusicKit did not answer in ${PLAYER_TIMEOUT_MS} ms`),
  );
}
