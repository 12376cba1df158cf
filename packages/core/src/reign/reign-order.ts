import { forEachInBatches } from '../async';
import { compareEntries, formatEntryId, getLibraryId, type Entry } from './entry';

/** What decides, besides the reign's own events, whether an entry may play. */
export interface Eligibility {
  /** The songs that are unavailable, or have an awaiting or struck sentence. */
  excludedLibraryIds: ReadonlySet<string>;
  /** How many sentences of each song were revoked during this reign. Absent means 0. */
  revocationCounts: ReadonlyMap<string, number>;
}

/** The states of a base entry. A new typed array is all `REMAINING`. */
const REMAINING = 0;
const CONSUMED = 1;
const INELIGIBLE = 2;

/**
 * The play order, derived from an immutable base order and two sets of events that only grow. The
 * base order is indexed once, so that no later change has to visit all of it.
 */
export class ReignOrder {
  private readonly baseStates: Uint8Array;
  private remainingBaseCount: number;
  /** No base entry below this index remains. */
  private firstBaseIndex = 0;
  private readonly insertedSortKeys = new Map<string, number>();
  /** The sort keys of the inserted entries that remain, in play order. */
  private remainingInsertions = new Map<string, number>();
  /** The consumed entries that are not in the base order. */
  private readonly otherConsumedIds = new Set<string>();
  private consumedCount = 0;
  private readonly excludedLibraryIds = new Set<string>();
  private readonly revocationCounts = new Map<string, number>();

  private constructor(
    readonly baseOrder: readonly string[],
    private readonly baseIndexes: ReadonlyMap<string, number>,
  ) {
    this.baseStates = new Uint8Array(baseOrder.length);
    this.remainingBaseCount = baseOrder.length;
  }

  static createEmpty(): ReignOrder {
    return new ReignOrder([], new Map());
  }

  /** `baseOrder` holds each library ID once. */
  static async create(baseOrder: readonly string[]): Promise<ReignOrder> {
    const baseIndexes = new Map<string, number>();
    await forEachInBatches(baseOrder, (libraryId) => baseIndexes.set(libraryId, baseIndexes.size));
    return new ReignOrder(baseOrder, baseIndexes);
  }

  get position(): number {
    return this.consumedCount;
  }

  get remainingCount(): number {
    return this.remainingBaseCount + this.remainingInsertions.size;
  }

  /** Returns false if the event is already known. */
  addConsumedEvent(entryId: string): boolean {
    const index = this.baseIndexes.get(entryId);
    if (index === undefined) {
      if (this.otherConsumedIds.has(entryId)) return false;
      this.otherConsumedIds.add(entryId);
      this.remainingInsertions.delete(entryId);
    } else {
      if (this.baseStates[index] === CONSUMED) return false;
      if (this.baseStates[index] === REMAINING) this.remainingBaseCount -= 1;
      this.baseStates[index] = CONSUMED;
    }
    this.consumedCount += 1;
    return true;
  }

  /** Returns false if the event is already known. Call `sortInsertions` or `rebuild` next. */
  addInsertedEvent({ entryId, sortKey }: Entry): boolean {
    if (this.insertedSortKeys.get(entryId) === sortKey) return false;
    this.insertedSortKeys.set(entryId, sortKey);
    return true;
  }

  /**
   * Derives the remaining entries. `eligibility` applies to `libraryIds`, or else to every song.
   * The cost depends on those songs and the insertions only.
   */
  rebuild(eligibility: Eligibility, libraryIds = this.listAffectedLibraryIds(eligibility)): void {
    for (const libraryId of libraryIds) this.setEligibility(libraryId, eligibility);
    this.sortInsertions();
  }

  sortInsertions(): void {
    const entries = [...this.insertedSortKeys]
      .filter(([entryId]) => !this.hasBaseEntry(entryId) && !this.isConsumed(entryId))
      .filter(([entryId]) => this.isEligible(entryId))
      .map(([entryId, sortKey]) => ({ entryId, sortKey }))
      .sort(compareEntries);
    this.remainingInsertions = new Map(entries.map(({ entryId, sortKey }) => [entryId, sortKey]));
  }

  /** Returns false, and changes nothing, unless `entryId` is a remaining entry. */
  consumeEntry(entryId: string): boolean {
    return this.isRemaining(entryId) && this.addConsumedEvent(entryId);
  }

  hasBaseEntry(libraryId: string): boolean {
    return this.baseIndexes.has(libraryId);
  }

  isConsumed(entryId: string): boolean {
    const index = this.baseIndexes.get(entryId);
    if (index === undefined) return this.otherConsumedIds.has(entryId);
    return this.baseStates[index] === CONSUMED;
  }

  isRemaining(entryId: string): boolean {
    return this.findRemainingSortKey(entryId) !== undefined;
  }

  isEligible(entryId: string): boolean {
    const libraryId = getLibraryId(entryId);
    return !this.excludedLibraryIds.has(libraryId) && entryId === this.getCurrentEntryId(libraryId);
  }

  /** Returns the first `limit` remaining entries that satisfy `predicate`, in play order. */
  listNextEntryIds(limit: number, predicate: (entryId: string) => boolean): string[] {
    const entryIds: string[] = [];
    this.visitRemainingEntries((entryId) => {
      if (predicate(entryId)) entryIds.push(entryId);
      return entryIds.length < limit;
    });
    return entryIds;
  }

  listRemainingSortKeys(): number[] {
    const sortKeys: number[] = [];
    this.visitRemainingEntries((_entryId, sortKey) => {
      sortKeys.push(sortKey);
      return true;
    });
    return sortKeys;
  }

  /** Returns the remaining entries of `libraryIds`, in play order. */
  findRemainingEntryIds(libraryIds: Iterable<string>): string[] {
    const entries: Entry[] = [];
    for (const libraryId of libraryIds) {
      const entryId = this.getCurrentEntryId(libraryId);
      const sortKey = this.findRemainingSortKey(entryId);
      if (sortKey !== undefined) entries.push({ entryId, sortKey });
    }
    return entries.sort(compareEntries).map(({ entryId }) => entryId);
  }

  /** Returns, once each, `otherLibraryIds` and every song that has an entry, played or not. */
  listKnownLibraryIds(otherLibraryIds: readonly string[] = []): string[] {
    const entryIds = [...this.insertedSortKeys.keys(), ...this.otherConsumedIds];
    const libraryIds = new Set([...entryIds.map(getLibraryId), ...otherLibraryIds]);
    return this.baseOrder.concat([...libraryIds].filter((id) => !this.hasBaseEntry(id)));
  }

  /** Whether the song is eligible and has no current entry. */
  isEntryMissing(libraryId: string): boolean {
    const entryId = this.getCurrentEntryId(libraryId);
    return !(
      this.hasBaseEntry(entryId) ||
      this.insertedSortKeys.has(entryId) ||
      this.otherConsumedIds.has(entryId) ||
      this.excludedLibraryIds.has(libraryId)
    );
  }

  /** Returns the entry IDs that those of `libraryIds` with a missing entry need. */
  findMissingEntryIds(libraryIds: readonly string[]): string[] {
    const missingIds = new Set(libraryIds.filter((libraryId) => this.isEntryMissing(libraryId)));
    return [...missingIds].map((libraryId) => this.getCurrentEntryId(libraryId));
  }

  /** Returns the songs that `eligibility`, or the one in effect, restricts. */
  private listAffectedLibraryIds(eligibility: Eligibility): readonly string[] {
    return [
      ...this.excludedLibraryIds,
      ...this.revocationCounts.keys(),
      ...eligibility.excludedLibraryIds,
      ...eligibility.revocationCounts.keys(),
    ];
  }

  private setEligibility(libraryId: string, eligibility: Eligibility): void {
    const isExcluded = eligibility.excludedLibraryIds.has(libraryId);
    const revocationCount = eligibility.revocationCounts.get(libraryId);
    if (isExcluded) this.excludedLibraryIds.add(libraryId);
    else this.excludedLibraryIds.delete(libraryId);
    if (revocationCount) this.revocationCounts.set(libraryId, revocationCount);
    else this.revocationCounts.delete(libraryId);

    const index = this.baseIndexes.get(libraryId);
    if (index === undefined) return;
    const isEligible = !isExcluded && !revocationCount;
    if (this.baseStates[index] === REMAINING && !isEligible) {
      this.baseStates[index] = INELIGIBLE;
      this.remainingBaseCount -= 1;
    } else if (this.baseStates[index] === INELIGIBLE && isEligible) {
      this.baseStates[index] = REMAINING;
      this.remainingBaseCount += 1;
      this.firstBaseIndex = Math.min(this.firstBaseIndex, index);
    }
  }

  /** Calls `visit` in play order until it returns false. */
  private visitRemainingEntries(visit: (entryId: string, sortKey: number) => boolean): void {
    const { baseOrder, baseStates } = this;
    const firstIndex = baseStates.indexOf(REMAINING, this.firstBaseIndex);
    this.firstBaseIndex = firstIndex === -1 ? baseOrder.length : firstIndex;

    let index = this.firstBaseIndex;
    const visitBaseEntries = (maxSortKey: number): boolean => {
      for (; index < baseOrder.length && index <= maxSortKey; index++) {
        if (baseStates[index] !== REMAINING) continue;
        if (!visit(baseOrder[index] as string, index)) return false;
      }
      return true;
    };
    for (const [entryId, sortKey] of this.remainingInsertions) {
      if (!visitBaseEntries(sortKey) || !visit(entryId, sortKey)) return;
    }
    visitBaseEntries(Infinity);
  }

  private findRemainingSortKey(entryId: string): number | undefined {
    const index = this.baseIndexes.get(entryId);
    if (index === undefined) return this.remainingInsertions.get(entryId);
    return this.baseStates[index] === REMAINING ? index : undefined;
  }

  private getCurrentEntryId(libraryId: string): string {
    return formatEntryId(libraryId, this.revocationCounts.get(libraryId) ?? 0);
  }
}
