import { type CompanionState, INITIAL_COMPANION_STATE } from '@regnal/core/warrants';
import { createContext, use, useEffect, useState } from 'react';

import type { CompanionBridge } from '../../shared/companion-bridge';

export const BridgeContext = createContext<CompanionBridge | null>(null);

export function useBridge(): CompanionBridge {
  const bridge = use(BridgeContext);
  if (!bridge) throw new Error('useBridge needs a BridgeContext provider.');
  return bridge;
}

/** Mirrors the main process's state. */
export function useCompanionState(): CompanionState {
  const bridge = useBridge();
  const [publishedState, setPublishedState] = useState<CompanionState | null>(null);
  const [initialState, setInitialState] = useState(INITIAL_COMPANION_STATE);

  useEffect(() => {
    void bridge.getState().then(setInitialState);
    return bridge.subscribe(setPublishedState);
  }, [bridge]);

  return publishedState ?? initialState;
}
