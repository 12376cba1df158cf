import type { SyncApi } from '@regnal/core';

/** True if a change made now has to wait on the device. */
export function isDisconnected(sync: SyncApi): boolean {
  const { status } = sync.store.getState();
  return status === 'offline' || status === 'unreachable';
}
