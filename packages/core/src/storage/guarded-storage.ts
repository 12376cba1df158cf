import { TaskQueue } from '../async';
import { AppError } from '../errors';
import type { LibraryStore, UserStorage } from '../ports';

function toStorageError(cause: unknown): AppError {
  return cause instanceof AppError
    ? cause
    : new AppError('storage_unavailable', 'A device storage operation failed.', { cause });
}

/**
 * Wraps `storage` so that the first failure is reported to `onFailure` and every later operation
 * is refused. What is on the device is then exactly what a crash at that write would have left.
 */
export function guardStorage(
  storage: UserStorage,
  onFailure: (error: AppError) => void,
): UserStorage {
  const queue = new TaskQueue();
  let failure: AppError | null = null;

  function guard<Args extends unknown[], Result>(
    operation: (...args: Args) => Promise<Result>,
  ): (...args: Args) => Promise<Result> {
    return (...args) =>
      queue.run(async () => {
        if (failure) throw failure;
        try {
          return await operation(...args);
        } catch (cause) {
          failure = toStorageError(cause);
          onFailure(failure);
          throw failure;
        }
      });
  }

  function guardLibrary(library: LibraryStore): LibraryStore {
    return {
      saveSongs: guard(library.saveSongs.bind(library)),
      readSongs: guard(library.readSongs.bind(library)),
      listScannedSongs: guard(library.listScannedSongs.bind(library)),
      findSongsByDuration: guard(library.findSongsByDuration.bind(library)),
      deleteSongsBeforeScan: guard(library.deleteSongsBeforeScan.bind(library)),
    };
  }

  const { records, chunks, library } = storage;
  return {
    records: {
      readRecord: guard(records.readRecord.bind(records)),
      readCollection: guard(records.readCollection.bind(records)),
      commit: guard(records.commit.bind(records)),
    },
    chunks: {
      readChunks: guard(chunks.readChunks.bind(chunks)),
      writeChunks: guard(chunks.writeChunks.bind(chunks)),
      deleteChunksExcept: guard(chunks.deleteChunksExcept.bind(chunks)),
    },
    library: library && guardLibrary(library),
    close: () =>
      queue.run(() => {
        failure ??= new AppError('storage_unavailable', 'The storage is closed.');
        return storage.close();
      }),
  };
}
