import type { PlayerState } from '@regnal/core/ports';

export const IDLE_STATE: PlayerState = { status: 'idle', entryId: null, offsetMs: 0 };

/** Whether audio is playing or about to. */
export function isActive({ status }: PlayerState): boolean {
  return status === 'playing' || status === 'loading';
}
