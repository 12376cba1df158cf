import { z } from 'zod';

import type { ReignSummary } from '../api/generated';
import { AppError } from '../errors';
import { AppendLog, type StoredValue, type UserDatabase } from '../storage';
import type { Entry } from './entry';

const headerSchema = z.object({
  id: z.string(),
  number: z.int(),
  startedAt: z.string(),
  endedAt: z.string().nullable(),
  baseSongCount: z.int(),
  /** The last songs played before this reign began, newest first. */
  earlierLibraryIds: z.array(z.string()),
});
export type ReignHeader = z.infer<typeof headerSchema>;

const unavailableSchema = z.object({
  libraryIds: z.array(z.string()),
  /** The change that the server has not accepted yet. */
  unsent: z.object({ libraryIds: z.array(z.string()), isReplacement: z.boolean() }).nullable(),
});
export type UnavailableSongs = z.infer<typeof unavailableSchema>;

const serverReignSchema = z.object({ id: z.string(), isEnded: z.boolean() });

const summarySchema = z.object({
  number: z.int(),
  startedAt: z.string(),
  endedAt: z.string(),
  songCount: z.int(),
});

const countPairSchema = z.tuple([z.int(), z.int()]);

/** The stored form of the reign. Opening it takes constant time; the logs load later. */
export interface ReignRecords {
  header: StoredValue<ReignHeader | null>;
  /** `[position, totalEntryCount]`, so that the first screen does not wait for the order. */
  counter: StoredValue<[number, number]>;
  pastReigns: StoredValue<ReignSummary[]>;
  /** The reign that the server held at the last sync. */
  serverReign: StoredValue<z.infer<typeof serverReignSchema> | null>;
  /** How many items of `[consumedLog, insertedLog]` the server has. */
  sentEventCounts: StoredValue<[number, number]>;
  consumedLog: AppendLog;
  insertedLog: AppendLog;
}

export async function openReignRecords(database: UserDatabase): Promise<ReignRecords> {
  return {
    header: await database.readValue('reign', headerSchema.nullable(), null),
    counter: await database.readValue('counter', countPairSchema, [0, 0]),
    pastReigns: await database.readValue('pastReigns', z.array(summarySchema), []),
    serverReign: await database.readValue('serverReign', serverReignSchema.nullable(), null),
    sentEventCounts: await database.readValue('sent', countPairSchema, [0, 0]),
    consumedLog: new AppendLog(database, 'consumed'),
    insertedLog: new AppendLog(database, 'inserted'),
  };
}

export function readUnavailableSongs(
  database: UserDatabase,
): Promise<StoredValue<UnavailableSongs>> {
  return database.readValue('unavailable', unavailableSchema, { libraryIds: [], unsent: null });
}

export function formatInsertedEvent({ entryId, sortKey }: Entry): string {
  return `${entryId}=${sortKey}`;
}

export function parseInsertedEvent(text: string): Entry {
  const [entryId, sortKeyText] = text.split('=');
  const sortKey = Number(sortKeyText);
  if (!entryId || Number.isNaN(sortKey)) {
    throw new AppError('storage_corrupt', `Stored insertion "${text}" is invalid.`);
  }
  return { entryId, sortKey };
}
