import { buildLibrarySong, describeStorageContract } from '@regnal/core/testing';

import { createNodePhoneStorage, NodeSqlDriver } from '../testing/node-storage';
import { getDatabaseName } from './phone-storage';

const USER_ID = '11111111-1111-4111-8111-111111111111';
const DATABASE_NAME = getDatabaseName(USER_ID);

describeStorageContract('Phone storage', {
  createStorage: () => createNodePhoneStorage(),
  hasLibrary: true,
});

describe('phone storage', () => {
  let driver;
  let port;

  beforeEach(() => {
    driver = new NodeSqlDriver();
    port = createNodePhoneStorage(driver);
  });

  async function createDatabase(script) {
    await (await port.openUserStorage(USER_ID)).close();
    const connection = await driver.openDatabaseAsync(DATABASE_NAME);
    await connection.execAsync(script);
    await connection.closeAsync();
  }

  it('reports a file that is not a database as storage_corrupt', async () => {
    driver.files.set(DATABASE_NAME, new Uint8Array(4_096).fill(7));

    await expect(port.openUserStorage(USER_ID)).rejects.toMatchObject({ code: 'storage_corrupt' });
  });

  it('reports a damaged page as storage_corrupt when it is read', async () => {
    await createDatabase(`INSERT INTO records VALUES ('outbox', 'a', '{}')`);
    const pageSize = 4_096;
    driver.files.get(DATABASE_NAME).fill(7, pageSize);
    const { records } = await port.openUserStorage(USER_ID);

    await expect(records.readCollection('outbox')).rejects.toMatchObject({
      code: 'storage_corrupt',
    });
  });

  it('opens an empty database after a corrupt one is deleted', async () => {
    driver.files.set(DATABASE_NAME, new Uint8Array(4_096).fill(7));
    await expect(port.openUserStorage(USER_ID)).rejects.toThrow();

    await port.deleteUserStorage(USER_ID);

    const { records } = await port.openUserStorage(USER_ID);
    expect(await records.readCollection('outbox')).toEqual([]);
  });

  it('deletes the storage of an account that has none', async () => {
    await port.deleteUserStorage(USER_ID);

    expect(driver.files.size).toBe(0);
  });

  it('refuses a database that a newer version of the app wrote', async () => {
    await createDatabase('PRAGMA user_version = 99');

    await expect(port.openUserStorage(USER_ID)).rejects.toMatchObject({
      code: 'storage_unavailable',
    });
  });

  it('applies no mutation of a commit that fails', async () => {
    await createDatabase(`CREATE TRIGGER fail BEFORE INSERT ON records WHEN NEW.collection = 'full'
                          BEGIN SELECT RAISE(FAIL, 'database or disk is full'); END`);
    const { records } = await port.openUserStorage(USER_ID);

    const commit = records.commit([
      { type: 'put', collection: 'outbox', key: 'a', value: '1' },
      { type: 'put', collection: 'full', key: 'b', value: '2' },
    ]);

    await expect(commit).rejects.toThrow('disk is full');
    expect(await records.readCollection('outbox')).toEqual([]);
  });

  it('shows a concurrent read none of a half-applied commit', async () => {
    const { records } = await port.openUserStorage(USER_ID);
    await records.commit([{ type: 'put', collection: 'outbox', key: 'a', value: 'old' }]);

    const [, value] = await Promise.all([
      records.commit([
        { type: 'clear', collection: 'outbox' },
        { type: 'put', collection: 'outbox', key: 'a', value: 'new' },
      ]),
      records.readRecord('outbox', 'a'),
    ]);

    expect(value).toBe('new');
  });

  it('keeps a title with a NUL and a lone surrogate unchanged', async () => {
    const { library } = await port.openUserStorage(USER_ID);
    const song = buildLibrarySong({ libraryId: 'i.a', title: 'a\u0000b\ud83d' });

    await library.saveSongs([song], 1);

    expect(await library.readSongs(['i.a'])).toEqual([song]);
  });
});
