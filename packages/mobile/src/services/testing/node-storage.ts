import type { StoragePort } from '@regnal/core';
import initSqlJs from 'sql.js';

import type { QueueStorage } from '../ios/saved-queue';
import type { KeyValueStorage } from '../storage/chunk-store';
import { createPhoneStorage, type SqlDriver } from '../storage/phone-storage';
import type { SqlConnection } from '../storage/sql-database';

/** expo-sqlite's interface over sql.js. Closing a connection saves its database in `files`. */
export class NodeSqlDriver implements SqlDriver {
  readonly files = new Map<string, Uint8Array>();
  private readonly openDatabaseNames = new Set<string>();

  async openDatabaseAsync(databaseName: string): Promise<SqlConnection> {
    const { Database } = await initSqlJs();
    const file = this.files.get(databaseName) ?? new Uint8Array();
    const database = new Database(file);
    // sql.js cannot export a file that is not a database, on which every statement fails.
    let isExportable = false;
    this.openDatabaseNames.add(databaseName);
    return {
      async execAsync(source) {
        database.exec(source);
        isExportable = true;
      },
      runAsync: async (source, parameters) => database.run(source, parameters),
      async getAllAsync<Row>(source: string, parameters: (string | number)[]) {
        const rows: Row[] = [];
        const statement = database.prepare(source, parameters);
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        statement.free();
        return rows;
      },
      async withTransactionAsync(task) {
        database.exec('BEGIN');
        try {
          await task();
          database.exec('COMMIT');
        } catch (error) {
          database.exec('ROLLBACK');
          throw error;
        }
      },
      closeAsync: async () => {
        this.files.set(databaseName, isExportable ? database.export() : file);
        this.openDatabaseNames.delete(databaseName);
        database.close();
      },
    };
  }

  async deleteDatabaseAsync(databaseName: string): Promise<void> {
    if (this.openDatabaseNames.has(databaseName)) {
      throw new Error(`Database ${databaseName} is open`);
    }
    if (!this.files.delete(databaseName)) throw new Error(`Database ${databaseName} not found`);
  }
}

export function createMemoryKeyValueStorage(): KeyValueStorage & QueueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    getAllKeys: async () => [...values.keys()],
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => entries.forEach(([key, value]) => values.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

/** The phone's storage adapter, with its real SQL, for tests and benchmarks in Node. */
export function createNodePhoneStorage(driver = new NodeSqlDriver()): StoragePort {
  return createPhoneStorage(driver, createMemoryKeyValueStorage());
}
