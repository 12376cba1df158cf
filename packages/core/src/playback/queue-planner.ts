import { getLibraryId, type LocalReign } from '../reign';

/** With the current entry, the player holds at most 100. */
export const MAX_UPCOMING_COUNT = 99;

/** Chooses which remaining entries this device can play now. The others stay unplayed. */
export class QueuePlanner {
  /** Null while online, when every song can stream. */
  private downloadedLibraryIds: ReadonlySet<string> | null = null;
  /** While offline, the remaining entries that are downloaded, in play order. Built on demand. */
  private downloadedEntryIds: Set<string> | null = null;
  private readonly failedEntryIds = new Set<string>();

  constructor(private readonly reign: LocalReign) {}

  get isOffline(): boolean {
    return this.downloadedLibraryIds !== null;
  }

  /** A change of connectivity also gives the failed entries another attempt. */
  setDownloadedSongs(libraryIds: readonly string[] | null): void {
    this.downloadedLibraryIds = libraryIds && new Set(libraryIds);
    this.handleOrderChange();
    this.clearFailures();
  }

  handleOrderChange(): void {
    this.downloadedEntryIds = null;
  }

  recordFailure(entryId: string): void {
    this.failedEntryIds.add(entryId);
  }

  clearFailures(): void {
    this.failedEntryIds.clear();
  }

  isReachable(entryId: string): boolean {
    return this.downloadedLibraryIds?.has(getLibraryId(entryId)) ?? true;
  }

  listUpcomingEntryIds(currentEntryId: string | null, limit: number): string[] {
    const { order, isRunning } = this.reign;
    if (!isRunning) return [];
    const isCandidate = (entryId: string): boolean =>
      entryId !== currentEntryId && !this.failedEntryIds.has(entryId);
    if (!this.downloadedLibraryIds) return order.listNextEntryIds(limit, isCandidate);

    this.downloadedEntryIds ??= new Set(order.findRemainingEntryIds(this.downloadedLibraryIds));
    const entryIds: string[] = [];
    for (const entryId of this.downloadedEntryIds) {
      if (entryIds.length === limit) break;
      if (!order.isRemaining(entryId)) this.downloadedEntryIds.delete(entryId);
      else if (isCandidate(entryId)) entryIds.push(entryId);
    }
    return entryIds;
  }
}
