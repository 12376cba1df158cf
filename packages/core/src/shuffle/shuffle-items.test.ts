import { createSeededRandomBytes } from '@regnal/dev/fakes';
import fc from 'fast-check';

import { shuffleItems } from './shuffle-items';

function createScriptedSource(draws) {
  return (byteCount) => {
    const bytes = new Uint8Array(byteCount);
    new Uint32Array(bytes.buffer).set(draws);
    return bytes;
  };
}

test('returns a permutation of the items', () => {
  const property = fc.property(fc.array(fc.integer()), fc.nat(), (items, seed) => {
    const shuffled = shuffleItems(items, createSeededRandomBytes(seed));

    expect(shuffled.toSorted()).toEqual(items.toSorted());
  });
  fc.assert(property, { seed: 1 });
});

test('leaves its input unchanged', () => {
  const items = [1, 2, 3, 4, 5];

  shuffleItems(items, createSeededRandomBytes(1));

  expect(items).toEqual([1, 2, 3, 4, 5]);
});

test('produces every permutation equally often', () => {
  const getRandomBytes = createSeededRandomBytes(1);
  const expectedCount = 500;
  const counts = new Map();

  for (let index = 0; index < 24 * expectedCount; index++) {
    const key = shuffleItems(['a', 'b', 'c', 'd'], getRandomBytes).join('');
    counts.set(key, (counts.get(key) ?? 0) + 1);
  }

  const chiSquare = [...counts.values()].reduce(
    (sum, count) => sum + (count - expectedCount) ** 2 / expectedCount,
    0,
  );
  expect(counts.size).toBe(24);
  // The critical value for 23 degrees of freedom at p = 0.001.
  expect(chiSquare).toBeLessThan(49.73);
});

test('rejects a draw that would bias the index', () => {
  // 2^32 leaves a remainder of 1 when divided by 3, so only the largest draw is biased.
  const getRandomBytes = createScriptedSource([2 ** 32 - 1, 2, 1]);

  expect(shuffleItems(['a', 'b', 'c'], getRandomBytes)).toEqual(['a', 'b', 'c']);
});

test('accepts the largest unbiased draw', () => {
  const getRandomBytes = createScriptedSource([2 ** 32 - 2, 1]);

  expect(shuffleItems(['a', 'b', 'c'], getRandomBytes)).toEqual(['a', 'b', 'c']);
});

test('asks for at most 1,024 bytes at a time', () => {
  const getRandomBytes = jest.fn(createSeededRandomBytes(1));

  shuffleItems(new Array(5_000).fill(0), getRandomBytes);

  expect(Math.max(...getRandomBytes.mock.calls.flat())).toBe(1_024);
});
