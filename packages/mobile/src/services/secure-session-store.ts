import type { SessionStore } from '@regnal/core';
import * as SecureStore from 'expo-secure-store';

const SESSION_KEY = 'session';

/** The default accessibility makes the session unreadable while music plays on a locked phone. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureSessionStore: SessionStore = {
  readSession: () => SecureStore.getItemAsync(SESSION_KEY, OPTIONS),
  writeSession: (value) => SecureStore.setItemAsync(SESSION_KEY, value, OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};
