import { useCallback, useEffect, useState } from 'react';

import { useRunAction } from '../hooks/use-action';
import { useApp, useServices } from '../hooks/use-services';

interface AppLifecycle {
  /** True while another browser tab runs the client. */
  isInactiveTab: boolean;
  /** Takes the tab lock and starts the client. Does nothing in the active tab. */
  activateTab(): Promise<void>;
  /** Replaces the client with one that reads its state from storage. */
  restartClient(): Promise<void>;
}

/** Starts the client on mount, if this tab gets the lock, and stops it on unmount. */
export function useAppLifecycle(): AppLifecycle {
  const app = useApp();
  const { tabLock } = useServices();
  const runAction = useRunAction();
  const [isInactiveTab, setIsInactiveTab] = useState(false);

  useEffect(() => {
    const unsubscribe = tabLock?.subscribeToTakeOver(() => {
      setIsInactiveTab(true);
      return app.stop();
    });
    void runAction(async () => {
      if (tabLock === null || (await tabLock.tryAcquire())) await app.start();
      else setIsInactiveTab(true);
    });
    return () => {
      unsubscribe?.();
      void runAction(() => app.stop());
    };
  }, [app, tabLock, runAction]);

  const activateTab = useCallback(async () => {
    if (!isInactiveTab) return;
    await tabLock?.takeOver();
    await app.start();
    setIsInactiveTab(false);
  }, [app, tabLock, isInactiveTab]);

  async function restartClient() {
    if (isInactiveTab) return;
    await app.stop();
    await app.start();
  }

  return { isInactiveTab, activateTab, restartClient };
}
