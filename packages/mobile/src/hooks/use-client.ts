import type { RegnalClient } from '@regnal/core';
import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const ClientContext = createContext<RegnalClient | null>(null);

/** Returns the signed-in client. Read its state with `useStore(client.<feature>.store, selector)`. */
export function useClient(): RegnalClient {
  const client = useContext(ClientContext);
  if (!client) throw new Error('ClientContext has no provider: the session is not signed in.');
  return client;
}

export function useIsUnlocked(): boolean {
  return useStore(useClient().account.store, (state) => state.account.isUnlocked);
}
