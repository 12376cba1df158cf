import type { RandomByteSource } from '../ports';
import { sampleIndexes } from '../shuffle';
import type { Entry } from './entry';

/**
 * Gives each of `entryIds` a sort key, so that every interleaving with the remaining entries, whose
 * ascending keys are `sortKeys`, is equally likely.
 */
export function assignRandomSortKeys(
  entryIds: readonly string[],
  sortKeys: readonly number[],
  getRandomBytes: RandomByteSource,
): Entry[] {
  const newIndexes = sampleIndexes(
    entryIds.length,
    sortKeys.length + entryIds.length,
    getRandomBytes,
  );
  const newEntries = entryIds
    .map((entryId, index) => ({ entryId, newIndex: newIndexes[index] as number }))
    .sort((first, second) => first.newIndex - second.newIndex);

  // A gap's index is the number of remaining entries before it.
  const entryIdsByGap = new Map<number, string[]>();
  newEntries.forEach(({ entryId, newIndex }, rank) => {
    const gapIndex = newIndex - rank;
    if (entryIdsByGap.has(gapIndex)) entryIdsByGap.get(gapIndex)?.push(entryId);
    else entryIdsByGap.set(gapIndex, [entryId]);
  });

  return [...entryIdsByGap].flatMap(([index, gapEntryIds]) => {
    const nextKey = sortKeys[index];
    const lowerKey = sortKeys[index - 1] ?? (nextKey ?? 0) - 1;
    const step = ((nextKey ?? lowerKey + 1) - lowerKey) / (gapEntryIds.length + 1);
    return gapEntryIds.map((entryId, rank) => ({ entryId, sortKey: lowerKey + step * (rank + 1) }));
  });
}
