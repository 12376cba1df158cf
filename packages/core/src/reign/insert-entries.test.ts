import { createSeededRandomBytes } from '@regnal/dev/fakes';

import { compareEntries } from './entry';
import { assignRandomSortKeys } from './insert-entries';

test('makes every interleaving equally likely', () => {
  const getRandomBytes = createSeededRandomBytes(1);
  const remainingEntries = [
    { entryId: 'a', sortKey: 7 },
    { entryId: 'b', sortKey: 900 },
  ];
  const counts = new Map();

  for (let index = 0; index < 6_000; index++) {
    const entries = assignRandomSortKeys(['x', 'y'], [7, 900], getRandomBytes);
    const order = [...remainingEntries, ...entries].sort(compareEntries);
    const key = order.map(({ entryId }) => entryId).join('');
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }

  expect(counts.size).toBe(12);
  expect(Math.max(...[...counts.values()].map((count) => Math.abs(count - 500)))).toBeLessThan(80);
});

test('gives distinct keys when no entry remains', () => {
  const entries = assignRandomSortKeys(['x', 'y', 'z'], [], createSeededRandomBytes(1));

  expect(new Set(entries.map(({ sortKey }) => sortKey)).size).toBe(3);
});
