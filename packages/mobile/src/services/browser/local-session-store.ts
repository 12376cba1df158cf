import type { SessionStore } from '@regnal/core';

const SESSION_KEY = 'regnal.session';

export const localSessionStore: SessionStore = {
  readSession: async () => localStorage.getItem(SESSION_KEY),
  writeSession: async (value) => localStorage.setItem(SESSION_KEY, value),
  deleteSession: async () => localStorage.removeItem(SESSION_KEY),
};
