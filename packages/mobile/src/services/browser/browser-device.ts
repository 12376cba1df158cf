import type { DevicePort } from '@regnal/core';

export const browserDevice: DevicePort = {
  subscribeToConnectivity(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    window.addEventListener('online', () => listener(true), { signal });
    window.addEventListener('offline', () => listener(false), { signal });
    if (!navigator.onLine) listener(false);
    return () => subscription.abort();
  },

  subscribeToForeground(listener) {
    const subscription = new AbortController();
    const { signal } = subscription;
    document.addEventListener('visibilitychange', () => listener(!document.hidden), { signal });
    // A tab that plays in the background is already hidden when it closes.
    window.addEventListener('pagehide', () => listener(false), { signal });
    return () => subscription.abort();
  },
};
