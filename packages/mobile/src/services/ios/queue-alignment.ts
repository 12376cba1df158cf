import type { QueueItem } from '@regnal/core';

/** Lock-screen Previous can go back this far. Earlier entries are removed to bound the queue. */
const RETAINED_PLAYED_ENTRY_COUNT = 3;

/**
 * Returns the submitted item of each queue entry, or undefined for an entry beyond the last item.
 * Entries keep the submitted order, so position decides. Titles matter only when there are fewer
 * entries than `items`, to tell which items MusicKit left out.
 */
export function alignEntries<Item extends { title: string }>(
  items: readonly Item[],
  entryTitles: readonly string[],
): (Item | undefined)[] {
  let omittedCount = 0;
  const maxOmittedCount = Math.max(items.length - entryTitles.length, 0);
  return entryTitles.map((title, entryIndex) => {
    const candidates = items.slice(entryIndex + omittedCount, entryIndex + maxOmittedCount + 1);
    const matchIndex = candidates.findIndex((item) => item.title === title);
    omittedCount += Math.max(matchIndex, 0);
    return items[entryIndex + omittedCount];
  });
}

/**
 * Returns the edit that makes `upcomingItems` follow the entry at `currentIndex`. The player can
 * only remove and append, so an insertion replaces every entry after it.
 */
export function planQueueEdit<Item extends QueueItem>(
  entries: readonly (Item | undefined)[],
  currentIndex: number,
  upcomingItems: readonly Item[],
): { removedIndices: number[]; keptItems: Item[]; appendedItems: Item[] } {
  const upcomingEntryIds = new Set(upcomingItems.map((item) => item.entryId));
  const removedIndices: number[] = [];
  const keptItems: Item[] = [];
  let matchedCount = 0;

  for (const [index, item] of entries.entries()) {
    const isUpcoming = index > currentIndex;
    const isKept = isUpcoming
      ? item?.entryId === upcomingItems[matchedCount]?.entryId
      : currentIndex - index <= RETAINED_PLAYED_ENTRY_COUNT &&
        !upcomingEntryIds.has(item?.entryId ?? '');
    if (item && isKept) {
      keptItems.push(item);
      if (isUpcoming) matchedCount += 1;
    } else {
      removedIndices.push(index);
    }
  }
  return { removedIndices, keptItems, appendedItems: upcomingItems.slice(matchedCount) };
}
