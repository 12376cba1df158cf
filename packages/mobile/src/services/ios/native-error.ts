import { AppError, type AppErrorCode } from '@regnal/core/errors';

import type { MusicErrorCode } from '../../../modules/regnal-music';

/** Expo modules reject with an `Error` that carries the `code` of the native exception. */
export function getNativeErrorCode(error: unknown): unknown {
  return (error as { code?: unknown } | null)?.code;
}

const APP_ERROR_CODES = new Map<unknown, AppErrorCode>(
  Object.entries({
    ERR_MUSIC_UNAUTHORIZED: 'music_unauthorized',
    ERR_NETWORK_UNAVAILABLE: 'network_unavailable',
    ERR_REQUEST_FAILED: 'music_request_failed',
    ERR_SUBSCRIPTION_REQUIRED: 'subscription_required',
    ERR_PLAYBACK_FAILED: 'playback_failed',
    ERR_PLAYLIST_UPDATE_FAILED: 'playlist_update_failed',
  } satisfies Record<MusicErrorCode, AppErrorCode>),
);

/** Rejects with the `AppError` for the native error's code, or else with `defaultCode`. */
export async function mapNativeError<Result>(
  call: Promise<Result>,
  defaultCode: AppErrorCode,
): Promise<Result> {
  try {
    return await call;
  } catch (error) {
    const code = APP_ERROR_CODES.get(getNativeErrorCode(error)) ?? defaultCode;
    throw new AppError(code, String(error), { cause: error });
  }
}
