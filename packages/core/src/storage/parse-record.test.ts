import { z } from 'zod';

import { readParsedCollection } from './parse-record';

function readCounts(lastCount) {
  const counts = [...Array(2_000).keys(), lastCount];
  const storedRecords = counts.map((count, key) => ({ key, value: JSON.stringify({ count }) }));
  const records = { readCollection: async () => storedRecords };
  return readParsedCollection(records, 'counts', z.object({ count: z.int() }));
}

test('reads a large collection', async () => {
  expect((await readCounts(7)).at(-1)).toEqual({ count: 7 });
});

test('rejects an invalid record in a large collection', async () => {
  await expect(readCounts('seven')).rejects.toMatchObject({ code: 'storage_corrupt' });
});
