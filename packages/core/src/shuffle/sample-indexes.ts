import type { RandomByteSource } from '../ports';
import { createIndexGenerator } from './random-index';

/**
 * Returns the first `sampleCount` items of a uniformly random permutation of 0 to `indexCount - 1`.
 * This is Fisher-Yates on an array of which only the changed items are stored.
 */
export function sampleIndexes(
  sampleCount: number,
  indexCount: number,
  getRandomBytes: RandomByteSource,
): number[] {
  const generateIndex = createIndexGenerator(getRandomBytes);
  const changedItems = new Map<number, number>();
  return Array.from({ length: sampleCount }, (_, index) => {
    const swapIndex = index + generateIndex(indexCount - index);
    const item = changedItems.get(swapIndex) ?? swapIndex;
    changedItems.set(swapIndex, changedItems.get(index) ?? index);
    return item;
  });
}
