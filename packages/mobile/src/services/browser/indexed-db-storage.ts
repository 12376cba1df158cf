import type {
  ChunkStore,
  RecordMutation,
  RecordStore,
  StoragePort,
  StoredRecord,
} from '@regnal/core';
import { type DBSchema, deleteDB, type IDBPDatabase, type IDBPTransaction, openDB } from 'idb';

const DATABASE_VERSION = 1;

interface UserSchema extends DBSchema {
  records: { key: [collection: string, key: string]; value: StoredRecord & { collection: string } };
  chunks: { key: string; value: StoredRecord };
}

type UserDatabase = IDBPDatabase<UserSchema>;
type StoreName = 'records' | 'chunks';
type WritableStore<Name extends StoreName> = IDBPTransaction<
  UserSchema,
  [Name],
  'readwrite'
>['store'];

function getDatabaseName(userId: string): string {
  return `regnal-${userId}`;
}

/** IndexedDB sorts an array after every string, so the range holds each key of `collection`. */
function getCollectionRange(collection: string): IDBKeyRange {
  return IDBKeyRange.bound([collection], [collection, []]);
}

/** Issues one request per item in a single transaction, which any failure rolls back. */
async function writeAtomically<Name extends StoreName, Item>(
  database: UserDatabase,
  storeName: Name,
  items: readonly Item[],
  writeItem: (store: WritableStore<Name>, item: Item) => Promise<unknown>,
): Promise<void> {
  const transaction = database.transaction(storeName, 'readwrite');
  const requests: Promise<unknown>[] = [transaction.done];
  try {
    for (const item of items) requests.push(writeItem(transaction.store, item));
  } catch (error) {
    // A failed request aborts its transaction, but a request that throws at once does not.
    transaction.abort();
    await Promise.allSettled(requests);
    throw error;
  }
  await Promise.all(requests);
}

function applyMutation(
  store: WritableStore<'records'>,
  mutation: RecordMutation,
): Promise<unknown> {
  switch (mutation.type) {
    case 'put':
      return store.put({
        collection: mutation.collection,
        key: mutation.key,
        value: mutation.value,
      });
    case 'delete':
      return store.delete([mutation.collection, mutation.key]);
    case 'clear':
      return store.delete(getCollectionRange(mutation.collection));
  }
}

function createRecordStore(database: UserDatabase): RecordStore {
  return {
    async readRecord(collection, key) {
      const record = await database.get('records', [collection, key]);
      return record?.value ?? null;
    },
    async readCollection(collection) {
      const records = await database.getAll('records', getCollectionRange(collection));
      return records.map(({ key, value }) => ({ key, value }));
    },
    commit: (mutations) => writeAtomically(database, 'records', mutations, applyMutation),
  };
}

function createChunkStore(database: UserDatabase): ChunkStore {
  return {
    async readChunks(keys) {
      const { store } = database.transaction('chunks');
      const chunks = await Promise.all(keys.map((key) => store.get(key)));
      return chunks.map((chunk) => chunk?.value ?? null);
    },
    writeChunks: (chunks) =>
      writeAtomically(database, 'chunks', chunks, (store, chunk) => store.put(chunk)),
    async deleteChunksExcept(keyPrefix) {
      const keys = await database.getAllKeys('chunks');
      const staleKeys = keys.filter((key) => !key.startsWith(keyPrefix));
      await writeAtomically(database, 'chunks', staleKeys, (store, key) => store.delete(key));
    },
  };
}

/** One IndexedDB database per account. */
export const indexedDbStorage: StoragePort = {
  async openUserStorage(userId) {
    const database: UserDatabase = await openDB(getDatabaseName(userId), DATABASE_VERSION, {
      upgrade(newDatabase) {
        newDatabase.createObjectStore('records', { keyPath: ['collection', 'key'] });
        newDatabase.createObjectStore('chunks', { keyPath: 'key' });
      },
      // An open connection would block another tab's upgrade or deletion indefinitely.
      blocking: () => database.close(),
    });
    return {
      records: createRecordStore(database),
      chunks: createChunkStore(database),
      library: null,
      close: async () => database.close(),
    };
  },
  deleteUserStorage: (userId) => deleteDB(getDatabaseName(userId)),
};
