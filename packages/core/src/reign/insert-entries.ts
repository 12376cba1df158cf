import type { RandomByteSource } from '../ports';
import { shuffleItems } from '../shuffle';
import type { Entry } from './entry';

/**
 * Gives each of `entryIds` a sort key, so that every interleaving with `remainingEntries` (in play
 * order) is equally likely.
 */
export function assignRandomSortKeys(
  entryIds: readonly string[],
  remainingEntries: readonly Entry[],
  getRandomBytes: RandomByteSource,
): Entry[] {
  // A null slot stands for the next of `remainingEntries`.
  const emptySlots = new Array<string | null>(remainingEntries.length).fill(null);
  const slots = shuffleItems(emptySlots.concat(entryIds), getRandomBytes);

  const entryIdsByGap = new Map<number, string[]>();
  let gapIndex = 0;
  for (const entryId of slots) {
    if (entryId === null) gapIndex += 1;
    else if (entryIdsByGap.has(gapIndex)) entryIdsByGap.get(gapIndex)?.push(entryId);
    else entryIdsByGap.set(gapIndex, [entryId]);
  }

  return [...entryIdsByGap].flatMap(([index, gapEntryIds]) => {
    const nextKey = remainingEntries[index]?.sortKey;
    const lowerKey = remainingEntries[index - 1]?.sortKey ?? (nextKey ?? 0) - 1;
    const step = ((nextKey ?? lowerKey + 1) - lowerKey) / (gapEntryIds.length + 1);
    return gapEntryIds.map((entryId, rank) => ({ entryId, sortKey: lowerKey + step * (rank + 1) }));
  });
}
