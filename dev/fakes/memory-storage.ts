import type {
  ChunkStore,
  LibrarySong,
  LibraryStore,
  RecordMutation,
  RecordStore,
  StoragePort,
  StoredRecord,
  UserStorage,
} from '@regnal/core';

export type StorageWrite =
  | { method: 'commit'; mutations: readonly RecordMutation[] }
  | { method: 'writeChunks'; chunks: readonly StoredRecord[] }
  | { method: 'saveSongs'; songs: readonly LibrarySong[] }
  | { method: 'deleteChunksExcept' | 'deleteSongsBeforeScan' };

export interface MemoryUserData {
  collections: Map<string, Map<string, string>>;
  chunks: Map<string, string>;
  songs: Map<string, { song: LibrarySong; scanNumber: number }>;
}

/** Runs one operation of an open `UserStorage`. `write` is null for a read. */
type OperationRunner = <T>(write: StorageWrite | null, operation: () => T) => Promise<T>;

/** Keeps its data when a client stops, so that the next client finds it as after a relaunch. */
export class MemoryStorage implements StoragePort {
  /** The stored data by user ID. Tests may inspect or corrupt it. */
  readonly users = new Map<string, MemoryUserData>();
  /** Every applied write, in order. */
  readonly writes: StorageWrite[] = [];
  /** Runs before each write. It can throw to fail that write, or call `crash`. */
  onBeforeWrite: ((write: StorageWrite) => void) | null = null;
  private readonly hasLibrary: boolean;
  private crashCount = 0;

  constructor({ hasLibrary = true }: { hasLibrary?: boolean } = {}) {
    this.hasLibrary = hasLibrary;
  }

  /** Simulates a force-quit: on each storage opened so far, no further operation runs or settles. */
  crash(): void {
    this.crashCount += 1;
  }

  async openUserStorage(userId: string): Promise<UserStorage> {
    const data = this.users.get(userId) ?? {
      collections: new Map(),
      chunks: new Map(),
      songs: new Map(),
    };
    this.users.set(userId, data);

    const crashCountAtOpen = this.crashCount;
    const hasCrashed = (): boolean => this.crashCount !== crashCountAtOpen;
    let isClosed = false;

    const runOperation: OperationRunner = async (write, operation) => {
      if (write && !hasCrashed()) this.onBeforeWrite?.(write);
      if (hasCrashed()) return new Promise<never>(() => undefined);
      if (isClosed) throw new Error(`The storage of userId ${userId} is closed`);
      if (write) this.writes.push(write);
      return operation();
    };

    return {
      records: createRecordStore(data, runOperation),
      chunks: createChunkStore(data, runOperation),
      library: this.hasLibrary ? createLibraryStore(data, runOperation) : null,
      close: async () => {
        isClosed = true;
      },
    };
  }

  async deleteUserStorage(userId: string): Promise<void> {
    this.users.delete(userId);
  }
}

function createRecordStore(
  { collections }: MemoryUserData,
  runOperation: OperationRunner,
): RecordStore {
  function applyMutation(mutation: RecordMutation): void {
    const records = collections.get(mutation.collection) ?? new Map<string, string>();
    collections.set(mutation.collection, records);
    if (mutation.type === 'put') records.set(mutation.key, mutation.value);
    else if (mutation.type === 'delete') records.delete(mutation.key);
    else records.clear();
  }

  return {
    readRecord: (collection, key) =>
      runOperation(null, () => collections.get(collection)?.get(key) ?? null),
    // Reversed, so that a caller that relies on insertion order fails here as on a real adapter.
    readCollection: (collection) =>
      runOperation(null, () =>
        Array.from(collections.get(collection) ?? [], ([key, value]) => ({ key, value })).reverse(),
      ),
    commit: (mutations) =>
      runOperation({ method: 'commit', mutations }, () => mutations.forEach(applyMutation)),
  };
}

function createChunkStore(data: MemoryUserData, runOperation: OperationRunner): ChunkStore {
  return {
    readChunks: (keys) => runOperation(null, () => keys.map((key) => data.chunks.get(key) ?? null)),
    writeChunks: (chunks) =>
      runOperation({ method: 'writeChunks', chunks }, () => {
        for (const { key, value } of chunks) data.chunks.set(key, value);
      }),
    deleteChunksExcept: (keyPrefix) =>
      runOperation({ method: 'deleteChunksExcept' }, () => {
        for (const key of data.chunks.keys()) {
          if (!key.startsWith(keyPrefix)) data.chunks.delete(key);
        }
      }),
  };
}

function createLibraryStore(data: MemoryUserData, runOperation: OperationRunner): LibraryStore {
  return {
    saveSongs: (songs, scanNumber) =>
      runOperation({ method: 'saveSongs', songs }, () => {
        for (const song of songs) data.songs.set(song.libraryId, { song, scanNumber });
      }),
    readSongs: (libraryIds) =>
      runOperation(null, () =>
        [...new Set(libraryIds)].flatMap((libraryId) => data.songs.get(libraryId)?.song ?? []),
      ),
    listScannedSongs: (scanNumber, afterLibraryId, limit) =>
      runOperation(null, () =>
        [...data.songs.values()]
          .filter((row) => row.scanNumber === scanNumber && row.song.libraryId > afterLibraryId)
          .map(({ song }) => ({ libraryId: song.libraryId, isPlayable: song.isPlayable }))
          .sort((left, right) => (left.libraryId < right.libraryId ? -1 : 1))
          .slice(0, limit),
      ),
    findSongsByDuration: (minDurationMs, maxDurationMs) =>
      runOperation(null, () =>
        Array.from(data.songs.values(), (row) => row.song).filter(
          (song) => song.durationMs >= minDurationMs && song.durationMs <= maxDurationMs,
        ),
      ),
    deleteSongsBeforeScan: (scanNumber) =>
      runOperation({ method: 'deleteSongsBeforeScan' }, () => {
        for (const [libraryId, row] of data.songs) {
          if (row.scanNumber < scanNumber) data.songs.delete(libraryId);
        }
      }),
  };
}
