import { createIndexGenerator } from './random-index';

/** Returns a uniformly random permutation of `items` (Fisher-Yates), leaving `items` unchanged. */
export function shuffleItems<T>(
  items: readonly T[],
  getRandomBytes: (byteCount: number) => Uint8Array,
): T[] {
  const generateIndex = createIndexGenerator(getRandomBytes);
  const shuffled = items.slice();
  for (let index = shuffled.length - 1; index > 0; index--) {
    const swapIndex = generateIndex(index + 1);
    const item = shuffled[index] as T;
    shuffled[index] = shuffled[swapIndex] as T;
    shuffled[swapIndex] = item;
  }
  return shuffled;
}
