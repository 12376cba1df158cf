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
});

export async function readSession(store: SessionStore): Promise<Session | null> {
  const value = await store.readSession();
  return value === null ? null : parseRecord(sessionSchema, value, 'session');
}

export function writeSession(store: SessionStore, { token, account }: Session): Promise<void> {
  return store.writeSession(JSON.stringify({ formatVersion: FORMAT_VERSION, token, account }));
}
