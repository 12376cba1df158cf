import type { CompanionErrorCode } from '@regnal/core/warrants';

export type Problem =
  | 'offline'
  | 'automation_denied'
  | 'music_unavailable'
  | 'library_empty'
  | 'library_not_synced'
  | 'storage'
  | 'unknown';

/** Groups error codes by what the listener can do about them. */
export function getProblem(errorCode: CompanionErrorCode | null): Problem {
  switch (errorCode) {
    case 'network_unavailable':
    case 'service_unavailable':
    case 'rate_limited':
      return 'offline';
    case 'storage_unavailable':
    case 'storage_corrupt':
      return 'storage';
    case 'automation_denied':
    case 'music_unavailable':
    case 'library_empty':
    case 'library_not_synced':
      return errorCode;
    default:
      return 'unknown';
  }
}
