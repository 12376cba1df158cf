import type {
  LibraryStore,
  RecordMutation,
  SessionStore,
  StoragePort,
  UserStorage,
} from '../ports';
import { buildLibrarySong } from './library-song-factory';

const USER_ID = '11111111-1111-4111-8111-111111111111';
const OTHER_USER_ID = '22222222-2222-4222-8222-222222222222';
const UNUSUAL_TEXT = `'); DROP TABLE songs; -- "%_\\ \n مرحبا 👑 e\u0301`;

export interface StorageHarness {
  /** Returns an empty storage. Called before each test. */
  createStorage(): StoragePort | Promise<StoragePort>;
  hasLibrary: boolean;
}

function buildPut(key: string, value: string, collection = 'outbox'): RecordMutation {
  return { type: 'put', collection, key, value };
}

function sortBy<T>(items: readonly T[], field: keyof T): T[] {
  return [...items].sort((left, right) => (left[field] < right[field] ? -1 : 1));
}

export function describeStorageContract(name: string, harness: StorageHarness): void {
  describe(`${name} meets the StoragePort contract`, () => {
    let port: StoragePort;
    let storage: UserStorage;

    beforeEach(async () => {
      port = await harness.createStorage();
      storage = await port.openUserStorage(USER_ID);
    });

    afterEach(() => storage.close());

    async function reopenStorage(userId: string): Promise<void> {
      await storage.close();
      storage = await port.openUserStorage(userId);
    }

    async function writeSampleData(): Promise<void> {
      await storage.records.commit([buildPut('a', 'record')]);
      await storage.chunks.writeChunks([{ key: 'a', value: 'chunk' }]);
      await storage.library?.saveSongs([buildLibrarySong({ libraryId: 'i.a' })], 1);
    }

    async function expectSampleData(isPresent: boolean): Promise<void> {
      expect(await storage.records.readRecord('outbox', 'a')).toBe(isPresent ? 'record' : null);
      expect(await storage.chunks.readChunks(['a'])).toEqual([isPresent ? 'chunk' : null]);
      if (storage.library) {
        expect(await storage.library.readSongs(['i.a'])).toHaveLength(isPresent ? 1 : 0);
      }
    }

    describe('accounts', () => {
      it('keeps data after it is closed and opened', async () => {
        await writeSampleData();
        await reopenStorage(USER_ID);
        await expectSampleData(true);
      });

      it('shows another account none of the data', async () => {
        await writeSampleData();
        await reopenStorage(OTHER_USER_ID);
        await expectSampleData(false);
      });

      it('is empty after deletion', async () => {
        await writeSampleData();
        await storage.close();
        await port.deleteUserStorage(USER_ID);
        storage = await port.openUserStorage(USER_ID);
        await expectSampleData(false);
      });

      it('keeps the data when another account is deleted', async () => {
        await writeSampleData();
        await reopenStorage(OTHER_USER_ID);
        await reopenStorage(USER_ID);
        await port.deleteUserStorage(OTHER_USER_ID);
        await expectSampleData(true);
      });

      it('keeps the chunks when another account deletes its own', async () => {
        await writeSampleData();
        await reopenStorage(OTHER_USER_ID);
        await storage.chunks.deleteChunksExcept('other');
        await reopenStorage(USER_ID);
        await expectSampleData(true);
      });

      it(`has ${harness.hasLibrary ? 'a' : 'no'} library store`, () => {
        expect(storage.library !== null).toBe(harness.hasLibrary);
      });
    });

    describe('records', () => {
      it('reads nothing from an unknown collection', async () => {
        expect(await storage.records.readRecord('outbox', 'a')).toBeNull();
        expect(await storage.records.readCollection('outbox')).toEqual([]);
      });

      it('replaces the value of an existing key', async () => {
        await storage.records.commit([buildPut('a', 'old')]);
        await storage.records.commit([buildPut('a', 'new')]);
        expect(await storage.records.readCollection('outbox')).toEqual([
          { key: 'a', value: 'new' },
        ]);
      });

      it.each([UNUSUAL_TEXT, '', '007'])('stores the text %j unchanged', async (text) => {
        await storage.records.commit([buildPut(`key${text}`, text)]);
        expect(await storage.records.readRecord('outbox', `key${text}`)).toBe(text);
      });

      it('deletes one record and ignores an unknown key', async () => {
        await storage.records.commit([buildPut('a', '1'), buildPut('b', '2')]);
        await storage.records.commit([
          { type: 'delete', collection: 'outbox', key: 'a' },
          { type: 'delete', collection: 'outbox', key: 'unknown' },
        ]);
        expect(await storage.records.readCollection('outbox')).toEqual([{ key: 'b', value: '2' }]);
      });

      it('clears only the named collection, even if another name starts with it', async () => {
        await storage.records.commit([buildPut('a', '1', 'reign'), buildPut('a', '2', 'reigns')]);
        await storage.records.commit([{ type: 'clear', collection: 'reign' }]);
        expect(await storage.records.readCollection('reign')).toEqual([]);
        expect(await storage.records.readCollection('reigns')).toEqual([{ key: 'a', value: '2' }]);
      });

      it('applies the mutations of a commit in order', async () => {
        await storage.records.commit([
          buildPut('a', '1'),
          { type: 'clear', collection: 'outbox' },
          buildPut('b', '2'),
          buildPut('c', '3'),
          { type: 'delete', collection: 'outbox', key: 'b' },
          buildPut('c', '4'),
        ]);
        expect(await storage.records.readCollection('outbox')).toEqual([{ key: 'c', value: '4' }]);
      });

      it('applies concurrent commits in call order', async () => {
        const values = Array.from({ length: 20 }, (_, index) => String(index));
        await Promise.all(values.map((value) => storage.records.commit([buildPut('a', value)])));
        expect(await storage.records.readRecord('outbox', 'a')).toBe('19');
      });

      it('accepts an empty commit', async () => {
        await expect(storage.records.commit([])).resolves.toBeUndefined();
      });

      it('commits 2,000 records at once', async () => {
        const keys = Array.from({ length: 2_000 }, (_, index) => `key${index}`);
        await storage.records.commit(keys.map((key) => buildPut(key, key)));
        expect(await storage.records.readCollection('outbox')).toHaveLength(2_000);
      });
    });

    describe('chunks', () => {
      it('returns values in the order of the keys, with null for a missing key', async () => {
        await storage.chunks.writeChunks([
          { key: 'a', value: '1' },
          { key: 'b', value: '2' },
        ]);
        expect(await storage.chunks.readChunks(['b', 'missing', 'a'])).toEqual(['2', null, '1']);
      });

      it('accepts empty lists', async () => {
        await storage.chunks.writeChunks([]);
        expect(await storage.chunks.readChunks([])).toEqual([]);
      });

      it('stores a value of 500,000 characters', async () => {
        const value = 'i.abcdefg,'.repeat(50_000);
        await storage.chunks.writeChunks([{ key: 'a', value }]);
        expect(await storage.chunks.readChunks(['a'])).toEqual([value]);
      });

      it('deletes only the chunks without the prefix', async () => {
        const keys = ['reign1/0', 'reign2/0', 'reign2/1', 'reign20/0'];
        await storage.chunks.writeChunks(keys.map((key) => ({ key, value: 'x' })));
        await storage.chunks.deleteChunksExcept('reign2/');
        expect(await storage.chunks.readChunks(keys)).toEqual([null, 'x', 'x', null]);
      });
    });

    if (harness.hasLibrary) describeLibraryStore(() => storage.library as LibraryStore);
  });
}

function describeLibraryStore(getLibrary: () => LibraryStore): void {
  function saveSongIds(libraryIds: readonly string[], scanNumber: number): Promise<void> {
    const songs = libraryIds.map((libraryId) => buildLibrarySong({ libraryId }));
    return getLibrary().saveSongs(songs, scanNumber);
  }

  async function listSongIds(scanNumber: number, afterId = '', limit = 100): Promise<string[]> {
    const songs = await getLibrary().listScannedSongs(scanNumber, afterId, limit);
    return songs.map((song) => song.libraryId);
  }

  describe('library', () => {
    it('returns every field of a song unchanged', async () => {
      const song = buildLibrarySong({
        title: UNUSUAL_TEXT,
        artist: '',
        album: '1989',
        catalogId: null,
        artworkUrl: null,
        isPlayable: false,
      });
      await getLibrary().saveSongs([song], 1);
      expect(await getLibrary().readSongs([song.libraryId])).toEqual([song]);
    });

    it('omits unknown IDs', async () => {
      await saveSongIds(['i.a'], 1);
      expect(await getLibrary().readSongs(['i.unknown', 'i.a'])).toMatchObject([
        { libraryId: 'i.a' },
      ]);
    });

    it('accepts empty lists', async () => {
      await saveSongIds([], 1);
      expect(await getLibrary().readSongs([])).toEqual([]);
    });

    it('saves and reads 2,000 songs at once', async () => {
      const libraryIds = Array.from({ length: 2_000 }, (_, index) => `i.${index}`);
      await saveSongIds(libraryIds, 1);
      expect(await getLibrary().readSongs(libraryIds)).toHaveLength(2_000);
    });

    it('moves a song that is saved again to the later scan', async () => {
      await saveSongIds(['i.a', 'i.b'], 1);
      await saveSongIds(['i.b'], 2);
      expect([await listSongIds(1), await listSongIds(2)]).toEqual([['i.a'], ['i.b']]);
    });

    it('pages through a scan by case-sensitive ID', async () => {
      await saveSongIds(['i.b', 'i.B', 'i.a', 'i.A', 'i.9'], 1);
      expect(await listSongIds(1, '', 2)).toEqual(['i.9', 'i.A']);
      expect(await listSongIds(1, 'i.A', 2)).toEqual(['i.B', 'i.a']);
      expect(await listSongIds(1, 'i.a', 2)).toEqual(['i.b']);
    });

    it('lists whether each scanned song is playable', async () => {
      await getLibrary().saveSongs([buildLibrarySong({ libraryId: 'i.a', isPlayable: false })], 1);
      expect(await getLibrary().listScannedSongs(1, '', 10)).toEqual([
        { libraryId: 'i.a', isPlayable: false },
      ]);
    });

    it('finds songs by an inclusive duration range', async () => {
      const songs = [999, 1_000, 2_000, 2_001].map((durationMs) =>
        buildLibrarySong({ libraryId: `i.${durationMs}`, durationMs }),
      );
      await getLibrary().saveSongs(songs, 1);
      const matches = await getLibrary().findSongsByDuration(1_000, 2_000);
      expect(sortBy(matches, 'durationMs')).toEqual(songs.slice(1, 3));
    });

    it('deletes only the songs of earlier scans', async () => {
      await saveSongIds(['i.a'], 1);
      await saveSongIds(['i.b'], 2);
      await getLibrary().deleteSongsBeforeScan(2);
      expect(await getLibrary().readSongs(['i.a', 'i.b'])).toMatchObject([{ libraryId: 'i.b' }]);
    });
  });
}

/** `createSessionStore` returns an empty store. */
export function describeSessionStoreContract(
  name: string,
  createSessionStore: () => SessionStore,
): void {
  describe(`${name} meets the SessionStore contract`, () => {
    it('has no session at first', async () => {
      expect(await createSessionStore().readSession()).toBeNull();
    });

    it('returns the session that was written last', async () => {
      const store = createSessionStore();
      await store.writeSession('first');
      await store.writeSession(UNUSUAL_TEXT);
      expect(await store.readSession()).toBe(UNUSUAL_TEXT);
    });

    it('has no session after deletion', async () => {
      const store = createSessionStore();
      await store.writeSession('session');
      await store.deleteSession();
      expect(await store.readSession()).toBeNull();
    });
  });
}
