/**
 * An entry is one scheduled play of a song. Its ID is the song's library ID, with `#n` appended if
 * `n` sentences of that song were revoked during the reign.
 */
export function formatEntryId(libraryId: string, revocationCount: number): string {
  return revocationCount === 0 ? libraryId : `${libraryId}#${revocationCount}`;
}

export function getLibraryId(entryId: string): string {
  const separatorIndex = entryId.indexOf('#');
  return separatorIndex === -1 ? entryId : entryId.slice(0, separatorIndex);
}

/** A base entry's `sortKey` is its index. An inserted entry's lies between its neighbors'. */
export interface Entry {
  entryId: string;
  sortKey: number;
}

/** Ties are broken by ID, so that every device derives the same order. */
export function compareEntries(first: Entry, second: Entry): number {
  return first.sortKey - second.sortKey || (first.entryId < second.entryId ? -1 : 1);
}
