import { compareEntries, formatEntryId, getLibraryId, type Entry } from './entry';

/** What decides, besides the reign's own events, whether an entry may play. */
export interface Eligibility {
  /** The songs that are unavailable, or have an awaiting or struck sentence. */
  excludedLibraryIds: ReadonlySet<string>;
  /** How many sentences of each song were revoked during this reign. Absent means 0. */
  revocationCounts: ReadonlyMap<string, number>;
}

/** The play order, derived from an immutable base order and two sets of events that only grow. */
export class ReignOrder {
  private readonly consumedEntryIds = new Set<string>();
  private readonly insertedSortKeys = new Map<string, number>();
  private eligibility: Eligibility = { excludedLibraryIds: new Set(), revocationCounts: new Map() };
  /** The next entry is last, so that consuming it takes constant time. */
  private reversedEntries: Entry[] = [];

  constructor(readonly baseOrder: readonly string[]) {}

  get position(): number {
    return this.consumedEntryIds.size;
  }

  get remainingCount(): number {
    return this.reversedEntries.length;
  }

  /** Returns false if the event is already known. Call `rebuild` afterwards. */
  addConsumedEvent(entryId: string): boolean {
    const previousSize = this.consumedEntryIds.size;
    return this.consumedEntryIds.add(entryId).size > previousSize;
  }

  /** Returns false if the event is already known. Call `rebuild` afterwards. */
  addInsertedEvent({ entryId, sortKey }: Entry): boolean {
    if (this.insertedSortKeys.get(entryId) === sortKey) return false;
    this.insertedSortKeys.set(entryId, sortKey);
    return true;
  }

  /** Derives the remaining entries, in time linear in the reign's size. */
  rebuild(eligibility = this.eligibility): void {
    this.eligibility = eligibility;
    const { excludedLibraryIds, revocationCounts } = eligibility;
    const insertedEntries = [...this.insertedSortKeys]
      .filter(([entryId]) => !this.isConsumed(entryId) && this.isEligible(entryId))
      .map(([entryId, sortKey]) => ({ entryId, sortKey }))
      .sort(compareEntries);

    const { baseOrder, consumedEntryIds } = this;
    const entries: Entry[] = [];
    for (let sortKey = baseOrder.length - 1; sortKey >= 0; sortKey--) {
      const entryId = baseOrder[sortKey] as string;
      if (consumedEntryIds.has(entryId)) continue;
      if (excludedLibraryIds.has(entryId) || revocationCounts.has(entryId)) continue;
      while ((insertedEntries.at(-1)?.sortKey ?? -Infinity) >= sortKey) {
        entries.push(insertedEntries.pop() as Entry);
      }
      entries.push({ entryId, sortKey });
    }
    this.reversedEntries = entries.concat(insertedEntries.reverse());
  }

  /** Returns false, and changes nothing, unless `entryId` is a remaining entry. */
  consumeEntry(entryId: string): boolean {
    const index = this.findRemainingIndex(entryId);
    if (index === -1) return false;
    this.reversedEntries.splice(index, 1);
    this.consumedEntryIds.add(entryId);
    return true;
  }

  isConsumed(entryId: string): boolean {
    return this.consumedEntryIds.has(entryId);
  }

  isRemaining(entryId: string): boolean {
    return this.findRemainingIndex(entryId) !== -1;
  }

  isEligible(entryId: string): boolean {
    const libraryId = getLibraryId(entryId);
    return (
      !this.eligibility.excludedLibraryIds.has(libraryId) &&
      entryId === this.getCurrentEntryId(libraryId)
    );
  }

  /** Returns the first `limit` remaining entries that satisfy `predicate`, in play order. */
  listNextEntryIds(limit: number, predicate: (entryId: string) => boolean): string[] {
    const entryIds: string[] = [];
    for (let index = this.remainingCount - 1; index >= 0 && entryIds.length < limit; index--) {
      const { entryId } = this.reversedEntries[index] as Entry;
      if (predicate(entryId)) entryIds.push(entryId);
    }
    return entryIds;
  }

  listRemainingEntries(): Entry[] {
    return this.reversedEntries.slice().reverse();
  }

  /** Returns every song that has an entry, played or not. */
  getKnownLibraryIds(): Set<string> {
    const libraryIds = new Set(this.baseOrder);
    for (const entryId of this.insertedSortKeys.keys()) libraryIds.add(getLibraryId(entryId));
    for (const entryId of this.consumedEntryIds) libraryIds.add(getLibraryId(entryId));
    return libraryIds;
  }

  /** Returns the current entry IDs of those `libraryIds` that are eligible and have no entry. */
  findMissingEntryIds(libraryIds: Iterable<string>): string[] {
    const entryIds = new Set<string>();
    for (const libraryId of libraryIds) {
      const entryId = this.getCurrentEntryId(libraryId);
      const isScheduled = this.insertedSortKeys.has(entryId) || this.isConsumed(entryId);
      if (!isScheduled && !this.eligibility.excludedLibraryIds.has(libraryId)) {
        entryIds.add(entryId);
      }
    }
    if (entryIds.size > 0) this.baseOrder.forEach((entryId) => entryIds.delete(entryId));
    return [...entryIds];
  }

  private getCurrentEntryId(libraryId: string): string {
    return formatEntryId(libraryId, this.eligibility.revocationCounts.get(libraryId) ?? 0);
  }

  private findRemainingIndex(entryId: string): number {
    if (this.isConsumed(entryId)) return -1;
    return this.reversedEntries.findLastIndex((entry) => entry.entryId === entryId);
  }
}
