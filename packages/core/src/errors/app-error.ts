import type { ErrorCode } from '../api/generated';

export type ClientErrorCode =
  | 'network_unavailable'
  | 'storage_unavailable'
  | 'storage_corrupt'
  | 'music_unauthorized'
  | 'music_request_failed'
  | 'subscription_required'
  | 'playback_failed'
  | 'interaction_required'
  | 'popup_blocked'
  | 'playlist_update_failed'
  | 'library_incomplete'
  | 'library_too_large'
  | 'purchase_failed'
  | 'invalid_email'
  | 'unexpected';

export type AppErrorCode = ErrorCode | ClientErrorCode;

/** An expected failure. Screens map `code` to text; `message` is for developers. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'AppError';
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unexpected';
}
