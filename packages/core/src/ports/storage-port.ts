import type { LibrarySong } from '../songs';

export interface StoredRecord {
  key: string;
  value: string;
}

export type RecordMutation =
  | { type: 'put'; collection: string; key: string; value: string }
  | { type: 'delete'; collection: string; key: string }
  | { type: 'clear'; collection: string };

/** Small mutable rows. SQLite on the phone, IndexedDB in the browser. */
export interface RecordStore {
  readRecord(collection: string, key: string): Promise<string | null>;
  /** Returns the records in no particular order. */
  readCollection(collection: string): Promise<StoredRecord[]>;
  /** Applies all `mutations` in order, or none. Concurrent commits apply in call order. */
  commit(mutations: readonly RecordMutation[]): Promise<void>;
}

/** Large write-once values: the chunks of a base order. AsyncStorage on the phone. */
export interface ChunkStore {
  /** Returns one value per key, in the order of `keys`; null for a missing key. */
  readChunks(keys: readonly string[]): Promise<(string | null)[]>;
  writeChunks(chunks: readonly StoredRecord[]): Promise<void>;
  /** Deletes every chunk whose key does not start with `keyPrefix`. */
  deleteChunksExcept(keyPrefix: string): Promise<void>;
}

/** The phone's copy of the library. Each scan has a number, and tags the songs that it saw. */
export interface LibraryStore {
  /** Inserts or replaces `songs` in one transaction. */
  saveSongs(songs: readonly LibrarySong[], scanNumber: number): Promise<void>;
  /** Omits unknown IDs. Accepts any number of `libraryIds`. */
  readSongs(libraryIds: readonly string[]): Promise<LibrarySong[]>;
  /** Returns up to `limit` songs of one scan whose ID sorts after `afterLibraryId`, by ID. */
  listScannedSongs(
    scanNumber: number,
    afterLibraryId: string,
    limit: number,
  ): Promise<Pick<LibrarySong, 'libraryId' | 'isPlayable'>[]>;
  /** Returns the songs whose duration is in the inclusive range, through an index. */
  findSongsByDuration(minDurationMs: number, maxDurationMs: number): Promise<LibrarySong[]>;
  deleteSongsBeforeScan(scanNumber: number): Promise<void>;
}

/** One account's data on this device. Methods reject with the platform's own errors. */
export interface UserStorage {
  records: RecordStore;
  chunks: ChunkStore;
  /** Null on the web client, which keeps no copy of the library. */
  library: LibraryStore | null;
  close(): Promise<void>;
}

export interface StoragePort {
  /** Opens the storage of `userId`, creating it if needed. Accounts share nothing. */
  openUserStorage(userId: string): Promise<UserStorage>;
  /** Deletes the closed storage of `userId`, even if it is corrupt. */
  deleteUserStorage(userId: string): Promise<void>;
}

/** Holds the serialized session. `readSession` rejects if it is unreadable, as in a locked keychain. */
export interface SessionStore {
  readSession(): Promise<string | null>;
  writeSession(value: string): Promise<void>;
  deleteSession(): Promise<void>;
}
