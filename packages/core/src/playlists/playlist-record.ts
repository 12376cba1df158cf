import { z } from 'zod';

import { TaskQueue } from '../async';
import { AppError } from '../errors';
import type { RecordMutation, RecordStore } from '../ports';
import { parseRecord, readParsedCollection } from '../storage';
import type { ConfirmedRevisions } from './playlist-plan';
import type { PlaylistKind } from './types';

const IDENTITY_COLLECTION = 'playlists';

const identitySchema = z.object({
  version: z.literal(1),
  playlistId: z.string().nullable(),
  /** Set before the playlist is created, and cleared once an edit shows that it is visible. */
  creationStartedAt: z.number().nullable(),
});
type PlaylistIdentity = Omit<z.infer<typeof identitySchema>, 'version'>;

const entrySchema = z.object({
  version: z.literal(1),
  libraryId: z.string(),
  revision: z.string().nullable(),
});
type PlaylistEntry = Omit<z.infer<typeof entrySchema>, 'version'>;

const UNKNOWN_IDENTITY: PlaylistIdentity = { playlistId: null, creationStartedAt: null };

/** What this device has stored about one playlist. Memory changes only after the write succeeds. */
export class PlaylistRecord {
  private currentIdentity = UNKNOWN_IDENTITY;
  private revisions = new Map<string, string | null>();
  private readonly entryCollection: string;
  private readonly writeQueue = new TaskQueue();
  private isClosed = false;

  constructor(
    readonly kind: PlaylistKind,
    private readonly records: RecordStore,
  ) {
    this.entryCollection = `playlistEntries.${kind}`;
  }

  get identity(): PlaylistIdentity {
    return this.currentIdentity;
  }

  get confirmedRevisions(): ConfirmedRevisions {
    return this.revisions;
  }

  async load(): Promise<void> {
    const value = await this.records.readRecord(IDENTITY_COLLECTION, this.kind);
    if (value !== null) {
      const recordName = `${IDENTITY_COLLECTION}/${this.kind}`;
      this.currentIdentity = parseRecord(identitySchema, value, recordName);
    }
    const entries = await readParsedCollection(this.records, this.entryCollection, entrySchema);
    this.revisions = new Map(entries.map(({ libraryId, revision }) => [libraryId, revision]));
  }

  async updateIdentity(changes: Partial<PlaylistIdentity>): Promise<void> {
    const identity = { ...this.currentIdentity, ...changes };
    const value = JSON.stringify({ ...identity, version: 1 });
    await this.commit([{ type: 'put', collection: IDENTITY_COLLECTION, key: this.kind, value }]);
    this.currentIdentity = identity;
  }

  async saveEntries(entries: readonly PlaylistEntry[]): Promise<void> {
    await this.commit(
      entries.map(({ libraryId, revision }) => ({
        type: 'put',
        collection: this.entryCollection,
        key: libraryId,
        value: JSON.stringify({ version: 1, libraryId, revision }),
      })),
    );
    for (const { libraryId, revision } of entries) this.revisions.set(libraryId, revision);
  }

  async deleteEntries(libraryIds: readonly string[]): Promise<void> {
    const collection = this.entryCollection;
    await this.commit(libraryIds.map((key) => ({ type: 'delete', collection, key })));
    for (const libraryId of libraryIds) this.revisions.delete(libraryId);
  }

  /** Forgets a deleted playlist, so that all of its entries are written again. */
  async clear(): Promise<void> {
    await this.commit([
      { type: 'delete', collection: IDENTITY_COLLECTION, key: this.kind },
      { type: 'clear', collection: this.entryCollection },
    ]);
    this.currentIdentity = UNKNOWN_IDENTITY;
    this.revisions.clear();
  }

  /** Waits for the write in progress, and refuses later ones. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.writeQueue.waitUntilIdle();
  }

  private commit(mutations: readonly RecordMutation[]): Promise<void> {
    return this.writeQueue.run(async () => {
      if (this.isClosed)
        throw new AppError('storage_unavailable', 'The playlist record is closed.');
      if (mutations.length > 0) await this.records.commit(mutations);
    });
  }
}
