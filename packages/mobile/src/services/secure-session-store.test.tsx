import { describeSessionStoreContract } from '@regnal/core/testing';
import * as SecureStore from 'expo-secure-store';

import { secureSessionStore } from './secure-session-store';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK: 'afterFirstUnlock',
  getItemAsync: async (key) => mockKeychain.get(key)?.value ?? null,
  setItemAsync: async (key, value, options) => void mockKeychain.set(key, { value, ...options }),
  deleteItemAsync: async (key) => void mockKeychain.delete(key),
}));

beforeEach(() => mockKeychain.clear());

describeSessionStoreContract('The secure session store', () => secureSessionStore);

it('stores the session so that a locked phone can read it', async () => {
  await secureSessionStore.writeSession('session');

  expect([...mockKeychain.values()]).toEqual([
    { value: 'session', keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK },
  ]);
});
