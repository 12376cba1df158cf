import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { Pardon, Sentence, State } from '../api';
import { forEachInBatches } from '../async';
import type { StoredRecord, Unsubscribe } from '../ports';
import { readParsedCollection, type UserDatabase } from '../storage';
import { Outbox } from './outbox';
import { SentenceProjection } from './sentence-projection';
import { pardonSchema, sentenceSchema } from './sentence-schemas';
import { ROW_BATCH_SIZE, ServerSentences } from './server-sentences';
import type { SentenceRow, SentenceStoreState } from './types';

const SENTENCE_COLLECTION = 'sentences';
const PARDON_COLLECTION = 'pardons';
/** By library ID: an empty string if the rating is stale, or else the one that was written. */
export const RATING_COLLECTION = 'ratings';

export type Rating = 1 | -1 | null;

export interface SongChanges {
  /** The songs whose rows or pardon may have changed. */
  libraryIds: ReadonlySet<string>;
  hasNewSentence: boolean;
}

/** Lets a feature follow the sentences song by song, so that no action has to visit them all. */
export interface SentenceSource {
  store: StoreApi<SentenceStoreState>;
  /** Returns the song's rows, most recent `stateChangedAt` first. */
  listSongRows(libraryId: string): readonly SentenceRow[];
  /** Calls `listener` after `store` has the changes. */
  subscribeToSongs(listener: (changes: SongChanges) => void): Unsubscribe;
}

/**
 * Stores the server's sentences and pardons, the outbox, and the songs whose Apple Music rating is
 * out of date. They share a commit, so that an action is stored whole or not at all.
 */
export class SentenceRepository implements SentenceSource {
  readonly store = createStore<SentenceStoreState>(() => ({
    isLoaded: false,
    sentences: [],
    banishedLibraryIds: new Set(),
    pardons: new Map(),
    unsentSentenceIds: [],
    pendingLibraryIds: new Set(),
    failedChanges: [],
  }));
  readonly outbox: Outbox;
  /** In the order in which their ratings are written. */
  readonly staleRatingIds = new Set<string>();
  private readonly writtenRatings = new Map<string, string>();
  private readonly sentences = new ServerSentences();
  private readonly pardons = new Map<string, Pardon>();
  private projection = new SentenceProjection(this.sentences, this.pardons, []);
  private readonly songListeners = new Set<(changes: SongChanges) => void>();

  constructor(private readonly database: UserDatabase) {
    this.outbox = new Outbox(database);
  }

  async load(): Promise<void> {
    const { records } = this.database.storage;
    const sentences = await readParsedCollection(records, SENTENCE_COLLECTION, sentenceSchema);
    const mergeSentences = await this.sentences.prepareMerge(sentences);
    mergeSentences();
    const pardons = await readParsedCollection(records, PARDON_COLLECTION, pardonSchema);
    for (const pardon of pardons) this.pardons.set(pardon.libraryId, pardon);
    for (const { key, value } of await records.readCollection(RATING_COLLECTION)) {
      if (value === '') this.staleRatingIds.add(key);
      else this.writtenRatings.set(key, value);
    }
    await this.outbox.load();
    this.publishSongs(listLibraryIds(sentences, pardons));
  }

  /**
   * Does the slow part of storing the rows of a pull, and returns the rest as a function, which
   * returns the songs that may have changed. Run one merge at a time.
   */
  async prepareMerge({ sentences, pardons }: State): Promise<() => string[]> {
    const records: StoredRecord[] = [];
    await forEachInBatches(
      sentences,
      (sentence) => records.push({ key: sentence.id, value: JSON.stringify(sentence) }),
      ROW_BATCH_SIZE,
    );
    const mergeSentences = await this.sentences.prepareMerge(sentences);

    return () => {
      // The pulled rows supersede the accepted outbox items.
      const acceptedItems = this.outbox.deleteItems(({ status }) => status === 'accepted');
      if (sentences.length + pardons.length + acceptedItems.length === 0) return [];

      mergeSentences();
      for (const { key, value } of records)
        this.database.writer.put(SENTENCE_COLLECTION, key, value);
      this.storePardons(pardons);
      for (const { change } of acceptedItems) {
        if (change.type === 'revokeSentence') this.markRatingStale(change.libraryId);
      }
      const libraryIds = [...this.publishSongs(listLibraryIds(sentences, pardons))];
      this.markOutdatedRatings(libraryIds);
      return libraryIds;
    };
  }

  findRow(sentenceId: string): SentenceRow | undefined {
    return this.projection.findRow(sentenceId);
  }

  listSongRows(libraryId: string): readonly SentenceRow[] {
    return this.projection.listSongRows(libraryId);
  }

  subscribeToSongs(listener: (changes: SongChanges) => void): Unsubscribe {
    this.songListeners.add(listener);
    return () => this.songListeners.delete(listener);
  }

  getRating(libraryId: string): Rating {
    const { banishedLibraryIds, pardons } = this.store.getState();
    if (banishedLibraryIds.has(libraryId)) return -1;
    return pardons.has(libraryId) ? 1 : null;
  }

  markRatingStale(libraryId: string): void {
    this.staleRatingIds.add(libraryId);
    this.writtenRatings.delete(libraryId);
    this.database.writer.put(RATING_COLLECTION, libraryId, '');
  }

  markRatingWritten(libraryId: string, rating: Rating): void {
    this.staleRatingIds.delete(libraryId);
    this.writtenRatings.set(libraryId, String(rating));
    this.database.writer.put(RATING_COLLECTION, libraryId, String(rating));
    this.store.setState({ pendingLibraryIds: this.getPendingLibraryIds() });
  }

  /** Publishes the outbox's changes. Returns the songs that became, or ceased to be, banished. */
  publishState(): string[] {
    const previousIds = this.store.getState().banishedLibraryIds;
    const libraryIds = this.publishSongs([]);
    const { banishedLibraryIds } = this.store.getState();
    return [...libraryIds].filter((id) => previousIds.has(id) !== banishedLibraryIds.has(id));
  }

  /** Returns the songs that may have changed: `pulledIds`, and those of the old and new outbox. */
  private publishSongs(pulledIds: readonly string[]): ReadonlySet<string> {
    const previous = this.store.getState();
    const projection = new SentenceProjection(
      this.sentences,
      this.pardons,
      this.outbox.listItems(),
    );
    const libraryIds = new Set(
      pulledIds.concat(this.projection.listChangedLibraryIds(), projection.listChangedLibraryIds()),
    );
    this.projection = projection;
    const banishedLibraryIds = updateBanishedIds(
      previous.banishedLibraryIds,
      libraryIds,
      projection,
    );
    this.store.setState({
      isLoaded: true,
      sentences: projection.listRows(),
      banishedLibraryIds,
      pardons: updatePardons(previous.pardons, libraryIds, projection),
      unsentSentenceIds: projection.listUnsentSentenceIds(),
      pendingLibraryIds: this.getPendingLibraryIds(),
      failedChanges: projection.failedChanges,
    });
    const hasNewSentence = [...libraryIds].some(
      (id) => banishedLibraryIds.has(id) && !previous.banishedLibraryIds.has(id),
    );
    for (const listener of this.songListeners) listener({ libraryIds, hasNewSentence });
    return libraryIds;
  }

  private storePardons(pardons: readonly Pardon[]): void {
    const { writer } = this.database;
    for (const pardon of pardons) {
      if (pardon.isDeleted) {
        this.pardons.delete(pardon.libraryId);
        writer.delete(PARDON_COLLECTION, pardon.libraryId);
      } else {
        this.pardons.set(pardon.libraryId, pardon);
        writer.put(PARDON_COLLECTION, pardon.libraryId, JSON.stringify(pardon));
      }
    }
  }

  /** This device's rating may have reached Apple after that of a device whose decision prevailed. */
  private markOutdatedRatings(libraryIds: readonly string[]): void {
    for (const libraryId of libraryIds) {
      const rating = this.writtenRatings.get(libraryId);
      if (rating && rating !== String(this.getRating(libraryId))) this.markRatingStale(libraryId);
    }
  }

  private getPendingLibraryIds(): Set<string> {
    return new Set([...this.projection.pendingLibraryIds, ...this.staleRatingIds]);
  }
}

function listLibraryIds(sentences: readonly Sentence[], pardons: readonly Pardon[]): string[] {
  return [...sentences, ...pardons].map(({ libraryId }) => libraryId);
}

/** Brings `libraryIds` up to date in a copy of `previousIds`. With no change, makes no copy. */
function updateBanishedIds(
  previousIds: ReadonlySet<string>,
  libraryIds: ReadonlySet<string>,
  projection: SentenceProjection,
): ReadonlySet<string> {
  const changedIds = [...libraryIds].filter(
    (id) => previousIds.has(id) !== Boolean(projection.findUnrevokedRow(id)),
  );
  if (changedIds.length === 0) return previousIds;
  const banishedIds = new Set(previousIds);
  for (const libraryId of changedIds) {
    if (previousIds.has(libraryId)) banishedIds.delete(libraryId);
    else banishedIds.add(libraryId);
  }
  return banishedIds;
}

/** Like `updateBanishedIds`, for the pardons. */
function updatePardons(
  previousPardons: ReadonlyMap<string, Pardon>,
  libraryIds: ReadonlySet<string>,
  projection: SentenceProjection,
): ReadonlyMap<string, Pardon> {
  const changedIds = [...libraryIds].filter(
    (id) => !shallow(previousPardons.get(id), projection.findPardon(id)),
  );
  if (changedIds.length === 0) return previousPardons;
  const pardons = new Map(previousPardons);
  for (const libraryId of changedIds) {
    const pardon = projection.findPardon(libraryId);
    if (pardon) pardons.set(libraryId, pardon);
    else pardons.delete(libraryId);
  }
  return pardons;
}
