import { createStore, type StoreApi } from 'zustand/vanilla';

import { filterInBatches, forEachInBatches, TaskQueue, yieldToEventLoop } from '../async';
import { AppError } from '../errors';
import type { RandomByteSource } from '../ports';
import type { SentenceSource } from '../sentences';
import type { StoredValue, UserDatabase } from '../storage';
import { readBaseOrder } from './base-order-storage';
import { getLibraryId, type Entry } from './entry';
import { assignRandomSortKeys } from './insert-entries';
import { ReignOrder } from './reign-order';
import {
  formatInsertedEvent,
  parseInsertedEvent,
  readUnavailableSongs,
  type ReignHeader,
  type ReignRecords,
  type UnavailableSongs,
} from './reign-records';
import type { ReignStoreState } from './types';

const RECENT_SONG_COUNT = 50;

interface LocalReignOptions {
  database: UserDatabase;
  records: ReignRecords;
  sentences: SentenceSource;
  getRandomBytes: RandomByteSource;
  /** Called when the remaining entries change other than by an ordinary advance. */
  onOrderChange(): void;
}

/**
 * This device's copy of the reign: the order in memory, kept equal to its stored records. Methods
 * stage their writes, and the caller commits them.
 */
export class LocalReign {
  readonly store: StoreApi<ReignStoreState>;
  readonly records: ReignRecords;
  /** Serializes the changes that span several tasks: scans, merges and new reigns. */
  readonly structureQueue = new TaskQueue();
  order = ReignOrder.createEmpty();
  private unavailableSongs: StoredValue<UnavailableSongs> | null = null;

  constructor(private readonly options: LocalReignOptions) {
    this.records = options.records;
    this.store = createStore(() => this.getStoreState());
  }

  get header(): ReignHeader | null {
    return this.records.header.get();
  }

  get isRunning(): boolean {
    return this.header !== null && this.header.endedAt === null;
  }

  get unavailable(): StoredValue<UnavailableSongs> {
    if (!this.unavailableSongs) throw new Error('LocalReign.load has not completed.');
    return this.unavailableSongs;
  }

  /** Reads the whole order. Call it after the sentences have loaded. */
  async load(): Promise<void> {
    const { database } = this.options;
    const { consumedLog, insertedLog, counter } = this.records;
    this.unavailableSongs = await readUnavailableSongs(database);
    if (!this.header) return;

    const { id, baseSongCount } = this.header;
    const baseOrder = await readBaseOrder(database.storage.chunks, id, baseSongCount);
    const order = await ReignOrder.create(baseOrder);
    await consumedLog.load();
    await insertedLog.load();
    await forEachInBatches(consumedLog.items, (entryId) => order.addConsumedEvent(entryId));
    await forEachInBatches(insertedLog.items, (text) =>
      order.addInsertedEvent(parseInsertedEvent(text)),
    );
    const [position] = counter.get();
    if (order.position !== position) {
      const message = `The consumed log has ${order.position} entries; expected ${position}.`;
      throw new AppError('storage_corrupt', message);
    }
    await yieldToEventLoop();
    this.order = order;
    this.rebuildOrder();
  }

  /**
   * Switches to another reign, whose base order is already stored. `order` and the server already
   * have `consumedEntryIds`. Call `rebuildOrder` next.
   */
  replaceReign(
    header: Omit<ReignHeader, 'earlierLibraryIds'>,
    order: ReignOrder,
    consumedEntryIds: readonly string[] = [],
  ): void {
    this.records.header.set({ ...header, earlierLibraryIds: this.listRecentLibraryIds() });
    this.records.consumedLog.replace(consumedEntryIds);
    this.records.insertedLog.replace([]);
    this.records.sentEventCounts.set([consumedEntryIds.length, 0]);
    this.order = order;
  }

  /** Returns false unless `entryId` was still to play. */
  consumeEntry(entryId: string): boolean {
    if (!this.isRunning || !this.order.consumeEntry(entryId)) return false;
    this.records.consumedLog.append([entryId]);
    this.publishState();
    return true;
  }

  /** Adds another device's plays. Returns the ones that are new here. */
  addConsumedEvents(entryIds: readonly string[]): string[] {
    const newEntryIds = entryIds.filter((entryId) => this.order.addConsumedEvent(entryId));
    this.records.consumedLog.append(newEntryIds);
    return newEntryIds;
  }

  /** Call `rebuildOrder` next. */
  addInsertedEvents(entries: readonly Entry[]): void {
    const newEntries = entries.filter((entry) => this.order.addInsertedEvent(entry));
    this.records.insertedLog.append(newEntries.map(formatInsertedEvent));
  }

  /** Inserts, at random unplayed indexes, those `libraryIds` that are eligible and have no entry. */
  insertMissingSongs(libraryIds: readonly string[]): void {
    const entryIds = this.order.findMissingEntryIds(libraryIds);
    if (entryIds.length === 0) return;
    const sortKeys = this.order.listRemainingSortKeys();
    this.addInsertedEvents(assignRandomSortKeys(entryIds, sortKeys, this.options.getRandomBytes));
    this.order.sortInsertions();
    this.publishOrder();
  }

  /**
   * Applies the current sentences and unavailable songs, and schedules each spared song. Pass
   * `libraryIds` if only those songs have changed.
   */
  rebuildOrder(libraryIds?: readonly string[]): void {
    const { header } = this;
    if (!header) return;
    const { sentences } = this.options;
    const rows =
      libraryIds?.flatMap((libraryId) => sentences.listSongRows(libraryId)) ??
      sentences.store.getState().sentences;
    const excludedLibraryIds = new Set(this.unavailable.get().libraryIds);
    const revocationCounts = new Map<string, number>();
    const sparedIds: string[] = [];
    for (const { libraryId, state, revokedInReignNumber } of rows) {
      if (state === 'spared') sparedIds.push(libraryId);
      else excludedLibraryIds.add(libraryId);
      if (revokedInReignNumber === header.number) {
        revocationCounts.set(libraryId, (revocationCounts.get(libraryId) ?? 0) + 1);
      }
    }
    this.order.rebuild({ excludedLibraryIds, revocationCounts }, libraryIds);
    this.insertMissingSongs(sparedIds);
    this.publishOrder();
  }

  /** Takes songs that Apple reports unavailable out of the total, so that the reign can end. */
  markUnavailable(libraryIds: readonly string[]): void {
    const { libraryIds: previousIds, unsent } = this.unavailable.get();
    this.unavailable.set({
      libraryIds: [...new Set([...previousIds, ...libraryIds])],
      unsent: {
        libraryIds: [...new Set([...(unsent?.libraryIds ?? []), ...libraryIds])],
        isReplacement: unsent?.isReplacement ?? false,
      },
    });
    this.rebuildOrder();
  }

  /** Queues the whole unavailable set, for a reign that the server does not have. */
  resendUnavailableSongs(libraryIds = this.unavailable.get().libraryIds): void {
    const unsent = libraryIds.length > 0 ? { libraryIds, isReplacement: true } : null;
    this.unavailable.set({ libraryIds, unsent });
  }

  /** Sets `endedAt`, which is final. A skewed clock cannot put it before `startedAt`. */
  endReign(time: string): void {
    if (!this.header || this.header.endedAt !== null) return;
    const endedAt = time < this.header.startedAt ? this.header.startedAt : time;
    this.records.header.set({ ...this.header, endedAt });
    this.publishOrder();
  }

  /** Whether playback may continue at `entryId`: it is unplayed, or was the last one to count. */
  isResumable(entryId: string): boolean {
    return (
      this.isRunning &&
      this.order.isEligible(entryId) &&
      (entryId === this.records.consumedLog.items.at(-1) || this.order.isRemaining(entryId))
    );
  }

  /** Returns those `libraryIds` that are neither banished nor unavailable. */
  listEligibleLibraryIds(
    libraryIds: readonly string[] = this.listKnownLibraryIds(),
  ): Promise<string[]> {
    const { banishedLibraryIds } = this.options.sentences.store.getState();
    const unavailableIds = new Set(this.unavailable.get().libraryIds);
    return filterInBatches(
      libraryIds,
      (id) => !banishedLibraryIds.has(id) && !unavailableIds.has(id),
    );
  }

  /** Returns every song that this reign has heard of, eligible or not. */
  listKnownLibraryIds(): string[] {
    const { sentences } = this.options.sentences.store.getState();
    const unstruckRows = sentences.filter(({ state }) => state !== 'struck');
    return this.order.listKnownLibraryIds(unstruckRows.map(({ libraryId }) => libraryId));
  }

  listRecentLibraryIds(): string[] {
    const libraryIds = this.records.consumedLog.items.slice(-RECENT_SONG_COUNT).map(getLibraryId);
    const earlierIds = this.header?.earlierLibraryIds ?? [];
    return [...new Set([...libraryIds.reverse(), ...earlierIds])].slice(0, RECENT_SONG_COUNT);
  }

  publishOrder(): void {
    this.publishState();
    this.options.onOrderChange();
  }

  /** Stages the counter, which must be stored with the consumed log. */
  publishState(): void {
    const { position, remainingCount } = this.order;
    this.records.counter.set([position, position + (this.isRunning ? remainingCount : 0)]);
    this.store.setState(this.getStoreState());
  }

  private getStoreState(): ReignStoreState {
    const { header } = this;
    const [position, totalEntryCount] = this.records.counter.get();
    return {
      current: header && {
        number: header.number,
        startedAt: header.startedAt,
        endedAt: header.endedAt,
        position,
        totalEntryCount,
      },
      pastReigns: this.records.pastReigns.get(),
    };
  }
}
