import 'fake-indexeddb/auto';

import { describeStorageContract } from '@regnal/core/testing';
import { indexedDbStorage } from '@regnal/mobile/src/services/browser/indexed-db-storage';
import { IDBFactory } from 'fake-indexeddb';

import { addLibraryStore } from './indexed-db-library';

describeStorageContract('The storage of the phone preview', {
  createStorage() {
    globalThis.indexedDB = new IDBFactory();
    return addLibraryStore(indexedDbStorage);
  },
  hasLibrary: true,
});
