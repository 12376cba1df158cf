import type { PaidFeature } from '@regnal/core';
import { create } from 'zustand';

export interface UnlockRequest {
  feature: PaidFeature;
  /** The action that the locked feature interrupted. */
  onUnlocked(): void;
}

/** The unlock sheet is visible while `request` is set. */
export const useUnlockStore = create<{ request: UnlockRequest | null }>(() => ({ request: null }));

export function openUnlockSheet(request: UnlockRequest): void {
  useUnlockStore.setState({ request });
}

export function closeUnlockSheet(): void {
  useUnlockStore.setState({ request: null });
}

/** Closes the sheet and runs the interrupted action, once. */
export function completeUnlockRequest(): void {
  const { request } = useUnlockStore.getState();
  closeUnlockSheet();
  request?.onUnlocked();
}
