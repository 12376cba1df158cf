import type { PaidFeature } from '@regnal/core';
import { useCallback } from 'react';

import { openUnlockSheet } from '../stores/unlock-store';
import { useClient } from './use-client';

/** Returns a function that runs `action` now, or opens the unlock sheet and runs it afterwards. */
export function useRequireUnlock(): (feature: PaidFeature, action: () => void) => void {
  const { account } = useClient();
  return useCallback(
    (feature, action) => {
      if (account.store.getState().account.isUnlocked) action();
      else openUnlockSheet({ feature, onUnlocked: action });
    },
    [account],
  );
}
