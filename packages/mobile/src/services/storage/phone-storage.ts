import type { StoragePort } from '@regnal/core';

import { createChunkStore, deleteUserChunks, type KeyValueStorage } from './chunk-store';
import { createLibraryStore } from './library-store';
import { MIGRATIONS } from './migrations';
import { createRecordStore } from './record-store';
import { SqlDatabase, type SqlConnection } from './sql-database';

/** The part of expo-sqlite that storage uses. Tests and benchmarks pass a SQLite for Node. */
export interface SqlDriver {
  openDatabaseAsync(databaseName: string): Promise<SqlConnection>;
  deleteDatabaseAsync(databaseName: string): Promise<void>;
}

export function getDatabaseName(userId: string): string {
  return `user-${userId}.db`;
}

/** Gives each account its own SQLite file, and its own namespace in `keyValueStorage`. */
export function createPhoneStorage(
  driver: SqlDriver,
  keyValueStorage: KeyValueStorage,
): StoragePort {
  return {
    async openUserStorage(userId) {
      const database = new SqlDatabase(await driver.openDatabaseAsync(getDatabaseName(userId)));
      try {
        await database.migrate(MIGRATIONS);
      } catch (error) {
        // expo-sqlite refuses to delete a database that is open.
        await database.close();
        throw error;
      }
      return {
        records: createRecordStore(database),
        chunks: createChunkStore(keyValueStorage, userId),
        library: createLibraryStore(database),
        close: () => database.close(),
      };
    },

    async deleteUserStorage(userId) {
      // expo-sqlite rejects a missing file. Opening creates it, and reads nothing from a corrupt one.
      const connection = await driver.openDatabaseAsync(getDatabaseName(userId));
      await connection.closeAsync();
      await driver.deleteDatabaseAsync(getDatabaseName(userId));
      await deleteUserChunks(keyValueStorage, userId);
    },
  };
}
