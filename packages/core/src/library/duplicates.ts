import { yieldToEventLoop } from '../async';
import type { LibraryStore } from '../ports';
import { DURATION_TOLERANCE_MS, hasSameIdentity, type SongDetails } from '../songs';

/** The number of rows to read before the UI gets a turn. */
const YIELD_ROW_COUNT = 1_000;

function groupBy<T, Key>(items: readonly T[], getKey: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

function getTitleKey(song: SongDetails): string {
  return song.title.normalize('NFC');
}

/**
 * Returns the IDs of the `songs` whose details equal those of another song in `store`. Songs of
 * similar duration share one query, so the cost is at most linear in the size of the library.
 */
export async function findDuplicatedIds(
  store: LibraryStore,
  songs: readonly SongDetails[],
): Promise<Set<string>> {
  const duplicatedIds = new Set<string>();
  const groups = groupBy(songs, (song) => Math.floor(song.durationMs / DURATION_TOLERANCE_MS));
  let rowCount = 0;
  for (const [groupIndex, group] of groups) {
    if (rowCount >= YIELD_ROW_COUNT) {
      await yieldToEventLoop();
      rowCount = 0;
    }
    const candidates = await store.findSongsByDuration(
      (groupIndex - 1) * DURATION_TOLERANCE_MS,
      (groupIndex + 2) * DURATION_TOLERANCE_MS,
    );
    rowCount += candidates.length;

    const candidatesByTitle = groupBy(candidates, getTitleKey);
    for (const song of group) {
      const hasDuplicate = candidatesByTitle
        .get(getTitleKey(song))
        ?.some((other) => other.libraryId !== song.libraryId && hasSameIdentity(song, other));
      if (hasDuplicate) duplicatedIds.add(song.libraryId);
    }
  }
  return duplicatedIds;
}
