import { z } from 'zod';

import { accountSchema } from '../account';
import type { Session } from '../api';
import type { SessionStore } from '../ports';
import { parseRecord } from '../storage';

const FORMAT_VERSION = 1;
const sessionSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  token: z.string(),
  account: accountSchema,
  isDeletionRequested: z.boolean().optional(),
});

export interface StoredSession extends Session {
  /** This device has sent `DELETE /account`, so the account may be gone. */
  isDeletionRequested?: boolean;
}

export async function readSession(store: SessionStore): Promise<StoredSession | null> {
  const value = await store.readSession();
  return value === null ? null : parseRecord(sessionSchema, value, 'session');
}

export function writeSession(store: SessionStore, session: StoredSession): Promise<void> {
  return store.writeSession(JSON.stringify({ formatVersion: FORMAT_VERSION, ...session }));
}
