import 'fake-indexeddb/auto';

import { MAX_REIGN_SONG_COUNT } from '@regnal/core/songs';
import { describeStorageContract } from '@regnal/core/testing';
import { IDBFactory } from 'fake-indexeddb';

import { indexedDbStorage } from './indexed-db-storage';

beforeEach(() => {
  globalThis.indexedDB = new IDBFactory();
});

describeStorageContract('IndexedDB', { createStorage: () => indexedDbStorage, hasLibrary: false });

it('stores the base order of the largest reign', async () => {
  const libraryIds = Array.from({ length: MAX_REIGN_SONG_COUNT }, (_, index) => `i.song${index}`);
  const value = libraryIds.join(',');
  const { chunks } = await indexedDbStorage.openUserStorage('user');

  await chunks.writeChunks([{ key: 'order', value }]);

  expect((await chunks.readChunks(['order']))[0] === value).toBe(true);
});

it('deletes an account that another tab still has open', async () => {
  const otherTab = await indexedDbStorage.openUserStorage('user');
  await otherTab.records.commit([{ type: 'put', collection: 'outbox', key: 'a', value: '1' }]);

  await indexedDbStorage.deleteUserStorage('user');

  const { records } = await indexedDbStorage.openUserStorage('user');
  expect(await records.readCollection('outbox')).toEqual([]);
});

it('applies no mutation of a commit in which one is invalid', async () => {
  const { records } = await indexedDbStorage.openUserStorage('user');

  const commit = records.commit([
    { type: 'put', collection: 'outbox', key: 'a', value: '1' },
    { type: 'put', collection: 'outbox', key: undefined, value: '2' },
  ]);

  await expect(commit).rejects.toMatchObject({ name: 'DataError' });
  expect(await records.readCollection('outbox')).toEqual([]);
});
