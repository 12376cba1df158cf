import { describeSessionStoreContract } from '@regnal/core/testing';

import { localSessionStore } from './local-session-store';

describeSessionStoreContract('localStorage', () => {
  const values = new Map();
  Object.defineProperty(globalThis, 'localStorage', {
    configurable: true,
    value: {
      getItem: (key) => values.get(key) ?? null,
      setItem: (key, value) => values.set(key, value),
      removeItem: (key) => values.delete(key),
    },
  });
  return localSessionStore;
});
