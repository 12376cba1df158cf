import type { PlayerPort, PlayerState, QueueItem, RejectedItem } from '../ports';
import { getLibraryId } from '../reign';
import type { UserDatabase } from '../storage';

const COLLECTION = 'window';

/**
 * The window of entries submitted to the player. It is stored, because the player moves on while
 * JavaScript is suspended, and only this order tells which entries it has passed.
 */
export class PlayerQueue {
  /** The player's current entry, then the upcoming ones. Empty when no queue is loaded. */
  private entryIds: readonly string[] = [];
  /** The storage key of `entryIds[0]`. Keys only count up, so an advance writes one record. */
  private firstKey = 0;

  constructor(
    private readonly player: PlayerPort,
    private readonly database: UserDatabase,
  ) {}

  get isLoaded(): boolean {
    return this.entryIds.length > 0;
  }

  get nextEntryId(): string | undefined {
    return this.entryIds[1];
  }

  includes(entryId: string): boolean {
    return this.entryIds.includes(entryId);
  }

  async restoreWindow(): Promise<void> {
    const records = await this.database.storage.records.readCollection(COLLECTION);
    records.sort((a, b) => Number(a.key) - Number(b.key));
    this.entryIds = records.map(({ value }) => value);
    this.firstKey = Number(records[0]?.key ?? 0);
  }

  /** Returns the entries that have ended or were skipped, given the player's `state`. */
  listPassedEntryIds({ entryId, status }: PlayerState): string[] {
    const index = entryId === null ? -1 : this.entryIds.indexOf(entryId);
    return index === -1 ? [] : this.entryIds.slice(0, status === 'ended' ? index + 1 : index);
  }

  /** Leaves the queue unloaded if the player rejects `entryIds[0]`. */
  async loadEntries(entryIds: readonly string[], offsetMs: number): Promise<RejectedItem[]> {
    const rejectedItems = await this.player.loadQueue(entryIds.map(toQueueItem), offsetMs);
    const acceptedIds = omitRejected(entryIds, rejectedItems);
    if (acceptedIds[0] === entryIds[0]) this.setWindow(acceptedIds);
    return rejectedItems;
  }

  /**
   * Makes `entryIds` follow `currentEntryId`. Returns null if the player moved on meanwhile; the
   * caller then has to read its state and submit again.
   */
  async submitUpcomingEntries(
    currentEntryId: string,
    entryIds: readonly string[],
  ): Promise<RejectedItem[] | null> {
    const currentIndex = this.entryIds.indexOf(currentEntryId);
    if (currentIndex !== -1 && isEqual(this.entryIds.slice(currentIndex + 1), entryIds)) {
      this.setWindow([currentEntryId, ...entryIds]);
      return [];
    }
    const rejectedItems = await this.player.setUpcomingItems(entryIds.map(toQueueItem));
    const state = await this.player.getState();
    if (state.entryId !== null && state.entryId !== currentEntryId) {
      const hasAdvanced = this.includes(state.entryId) || entryIds.includes(state.entryId);
      this.setWindow(hasAdvanced ? [currentEntryId, state.entryId] : [state.entryId]);
      return null;
    }
    this.setWindow([currentEntryId, ...omitRejected(entryIds, rejectedItems)]);
    return rejectedItems;
  }

  async unload(): Promise<void> {
    if (!this.isLoaded) return;
    this.setWindow([]);
    await this.player.stop();
  }

  private setWindow(entryIds: readonly string[]): void {
    const { writer } = this.database;
    const passedCount = this.entryIds.indexOf(entryIds[0] ?? '');
    let keptIds = this.entryIds.slice(passedCount);
    if (passedCount !== -1 && isEqual(keptIds, entryIds.slice(0, keptIds.length))) {
      for (let index = 0; index < passedCount; index++) {
        writer.delete(COLLECTION, String(this.firstKey + index));
      }
      this.firstKey += passedCount;
    } else {
      writer.clear(COLLECTION);
      this.firstKey = 0;
      keptIds = [];
    }
    entryIds.slice(keptIds.length).forEach((entryId, index) => {
      writer.put(COLLECTION, String(this.firstKey + keptIds.length + index), entryId);
    });
    this.entryIds = entryIds;
  }
}

function toQueueItem(entryId: string): QueueItem {
  return { entryId, libraryId: getLibraryId(entryId) };
}

function omitRejected(entryIds: readonly string[], rejectedItems: RejectedItem[]): string[] {
  const rejectedIds = new Set(rejectedItems.map(({ entryId }) => entryId));
  return entryIds.filter((entryId) => !rejectedIds.has(entryId));
}

function isEqual(first: readonly string[], second: readonly string[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}
