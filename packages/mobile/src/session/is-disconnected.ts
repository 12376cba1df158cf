import type { SyncState } from '@regnal/core';

/** True if a change made now has to wait on the device. */
export function isDisconnected({ status }: Pick<SyncState, 'status'>): boolean {
  return status === 'offline' || status === 'unreachable';
}
