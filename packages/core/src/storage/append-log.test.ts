import { MemoryStorage } from '@regnal/dev/fakes';

import { AppendLog } from './append-log';
import { UserDatabase } from './user-database';

async function writeLog(itemCount) {
  const database = await UserDatabase.open(await new MemoryStorage().openUserStorage('user'));
  const items = Array.from({ length: itemCount }, (_, index) => `item${index}`);
  const log = new AppendLog(database, 'log');
  items.forEach((item) => log.append([item]));
  await database.writer.commit();
  return { database, items };
}

async function loadLog(database) {
  const log = new AppendLog(database, 'log');
  await log.load();
  await database.writer.commit();
  return log;
}

test('loads its items in the order they were appended', async () => {
  const { database, items } = await writeLog(12);

  expect((await loadLog(database)).items).toEqual(items);
});

test('compacts many records into one, and keeps every item', async () => {
  const { database, items } = await writeLog(600);

  await loadLog(database);

  expect(await database.storage.records.readCollection('log')).toHaveLength(1);
  expect((await loadLog(database)).items).toEqual(items);
});

test('reports a missing record as corruption', async () => {
  const { database } = await writeLog(3);

  await database.storage.records.commit([{ type: 'delete', collection: 'log', key: '1' }]);

  await expect(loadLog(database)).rejects.toMatchObject({ code: 'storage_corrupt' });
});
