import { createStore } from 'zustand/vanilla';

import type { Pardon, State } from '../api';
import { forEachInBatches } from '../async';
import type { StoredRecord } from '../ports';
import { readParsedCollection, type UserDatabase } from '../storage';
import { Outbox } from './outbox';
import { projectSentences } from './sentence-projection';
import { pardonSchema, sentenceSchema } from './sentence-schemas';
import { addServerSentences, NO_SERVER_SENTENCES, ROW_BATCH_SIZE } from './server-sentences';
import type { SentenceStoreState } from './types';

const SENTENCE_COLLECTION = 'sentences';
const PARDON_COLLECTION = 'pardons';
/** By library ID: an empty string if the rating is stale, or else the one that was written. */
export const RATING_COLLECTION = 'ratings';

export type Rating = 1 | -1 | null;

/**
 * Stores the server's sentences and pardons, the outbox, and the songs whose Apple Music rating is
 * out of date. They share a commit, so that an action is stored whole or not at all.
 */
export class SentenceRepository {
  readonly store = createStore<SentenceStoreState>(() => ({
    ...projectSentences({ sentences: NO_SERVER_SENTENCES, pardons: new Map() }, []),
    isLoaded: false,
  }));
  readonly outbox: Outbox;
  /** In the order in which their ratings are written. */
  readonly staleRatingIds = new Set<string>();
  private readonly writtenRatings = new Map<string, string>();
  private sentences = NO_SERVER_SENTENCES;
  private readonly pardons = new Map<string, Pardon>();
  private outboxLibraryIds: ReadonlySet<string> = new Set();

  constructor(private readonly database: UserDatabase) {
    this.outbox = new Outbox(database);
  }

  async load(): Promise<void> {
    const { records } = this.database.storage;
    const sentences = await readParsedCollection(records, SENTENCE_COLLECTION, sentenceSchema);
    this.sentences = await addServerSentences(this.sentences, sentences);
    for (const pardon of await readParsedCollection(records, PARDON_COLLECTION, pardonSchema)) {
      this.pardons.set(pardon.libraryId, pardon);
    }
    for (const { key, value } of await records.readCollection(RATING_COLLECTION)) {
      if (value === '') this.staleRatingIds.add(key);
      else this.writtenRatings.set(key, value);
    }
    await this.outbox.load();
    this.publishState();
  }

  /**
   * Does the slow part of storing the rows of a pull, and returns the rest as a function, which
   * returns whether the songs that may play have changed. Run one merge at a time.
   */
  async prepareMerge({ sentences, pardons }: State): Promise<() => boolean> {
    const records: StoredRecord[] = [];
    await forEachInBatches(
      sentences,
      (sentence) => records.push({ key: sentence.id, value: JSON.stringify(sentence) }),
      ROW_BATCH_SIZE,
    );
    const hasRevocation = sentences.some(
      ({ id, state }) => state === 'spared' && this.sentences.rowsById.get(id)?.state !== 'spared',
    );
    const mergedSentences = await addServerSentences(this.sentences, sentences);

    return () => {
      // The pulled rows supersede the accepted outbox items.
      const acceptedItems = this.outbox.deleteItems(({ status }) => status === 'accepted');
      if (sentences.length + pardons.length + acceptedItems.length === 0) return false;

      this.sentences = mergedSentences;
      for (const { key, value } of records)
        this.database.writer.put(SENTENCE_COLLECTION, key, value);
      this.storePardons(pardons);
      for (const { change } of acceptedItems) {
        if (change.type === 'revokeSentence') this.markRatingStale(change.libraryId);
      }
      const isBanishedSetChanged = this.publishState();
      this.markOutdatedRatings();
      return isBanishedSetChanged || hasRevocation;
    };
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

  /** Returns whether the set of banished songs has changed. */
  publishState(): boolean {
    const previousIds = this.store.getState().banishedLibraryIds;
    const state = projectSentences(
      { sentences: this.sentences, pardons: this.pardons },
      this.outbox.listItems(),
    );
    this.outboxLibraryIds = state.pendingLibraryIds;
    this.store.setState({ ...state, pendingLibraryIds: this.getPendingLibraryIds() });
    if (previousIds === state.banishedLibraryIds) return false;
    return (
      previousIds.size !== state.banishedLibraryIds.size ||
      [...previousIds].some((libraryId) => !state.banishedLibraryIds.has(libraryId))
    );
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
  private markOutdatedRatings(): void {
    for (const [libraryId, rating] of this.writtenRatings) {
      if (rating !== String(this.getRating(libraryId))) this.markRatingStale(libraryId);
    }
  }

  private getPendingLibraryIds(): Set<string> {
    return new Set([...this.outboxLibraryIds, ...this.staleRatingIds]);
  }
}
