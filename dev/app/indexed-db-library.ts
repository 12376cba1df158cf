import type { LibrarySong, LibraryStore, StoragePort } from '@regnal/core';
import { type DBSchema, deleteDB, type IDBPDatabase, openDB } from 'idb';

const DATABASE_VERSION = 1;

interface LibrarySchema extends DBSchema {
  songs: {
    key: string;
    value: { song: LibrarySong; scanNumber: number };
    indexes: { byScan: [scanNumber: number, libraryId: string]; byDuration: number };
  };
}

function getDatabaseName(userId: string): string {
  return `regnal-dev-library-${userId}`;
}

function createLibraryStore(database: IDBPDatabase<LibrarySchema>): LibraryStore {
  return {
    async saveSongs(songs, scanNumber) {
      const { store, done } = database.transaction('songs', 'readwrite');
      await Promise.all([...songs.map((song) => store.put({ song, scanNumber })), done]);
    },
    async readSongs(libraryIds) {
      const { store } = database.transaction('songs');
      const rows = await Promise.all([...new Set(libraryIds)].map((id) => store.get(id)));
      return rows.flatMap((row) => row?.song ?? []);
    },
    async listScannedSongs(scanNumber, afterLibraryId, limit) {
      const range = IDBKeyRange.bound([scanNumber, afterLibraryId], [scanNumber + 1], true, true);
      const rows = await database.getAllFromIndex('songs', 'byScan', range, limit);
      return rows.map(({ song }) => ({ libraryId: song.libraryId, isPlayable: song.isPlayable }));
    },
    async findSongsByDuration(minDurationMs, maxDurationMs) {
      const range = IDBKeyRange.bound(minDurationMs, maxDurationMs);
      return (await database.getAllFromIndex('songs', 'byDuration', range)).map((row) => row.song);
    },
    async deleteSongsBeforeScan(scanNumber) {
      const { store, done } = database.transaction('songs', 'readwrite');
      const keys = await store.index('byScan').getAllKeys(IDBKeyRange.upperBound([scanNumber]));
      await Promise.all([...keys.map((key) => store.delete(key)), done]);
    },
  };
}

/** Adds the phone's copy of the library to a browser's `storage`, which has none. */
export function addLibraryStore(storage: StoragePort): StoragePort {
  return {
    async openUserStorage(userId) {
      const userStorage = await storage.openUserStorage(userId);
      const database = await openDB<LibrarySchema>(getDatabaseName(userId), DATABASE_VERSION, {
        upgrade(newDatabase) {
          const songs = newDatabase.createObjectStore('songs', { keyPath: 'song.libraryId' });
          songs.createIndex('byScan', ['scanNumber', 'song.libraryId']);
          songs.createIndex('byDuration', 'song.durationMs');
        },
      });
      return {
        ...userStorage,
        library: createLibraryStore(database),
        async close() {
          database.close();
          await userStorage.close();
        },
      };
    },
    async deleteUserStorage(userId) {
      await deleteDB(getDatabaseName(userId));
      await storage.deleteUserStorage(userId);
    },
  };
}
