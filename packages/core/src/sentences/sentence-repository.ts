import { createStore } from 'zustand/vanilla';

import type { Pardon, State } from '../api';
import { readParsedCollection, type UserDatabase } from '../storage';
import { Outbox } from './outbox';
import { projectSentences, toSentenceRow } from './sentence-projection';
import { pardonSchema, sentenceSchema } from './sentence-schemas';
import type { SentenceRow, SentenceStoreState } from './types';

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
    ...projectSentences({ sentences: new Map(), pardons: new Map() }, []),
    isLoaded: false,
  }));
  readonly outbox: Outbox;
  /** In the order in which their ratings are written. */
  readonly staleRatingIds = new Set<string>();
  private readonly writtenRatings = new Map<string, string>();
  private readonly sentences = new Map<string, SentenceRow>();
  private readonly pardons = new Map<string, Pardon>();
  private outboxLibraryIds: ReadonlySet<string> = new Set();

  constructor(private readonly database: UserDatabase) {
    this.outbox = new Outbox(database);
  }

  async load(): Promise<void> {
    const { records } = this.database.storage;
    for (const row of await readParsedCollection(records, SENTENCE_COLLECTION, sentenceSchema)) {
      this.sentences.set(row.id, toSentenceRow(row));
    }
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
   * Stores the rows of a pull, which supersede the accepted outbox items. Returns whether the
   * songs that may play have changed.
   */
  mergeServerRows({ sentences, pardons }: Pick<State, 'sentences' | 'pardons'>): boolean {
    const { writer } = this.database;
    const acceptedItems = this.outbox.deleteItems(({ status }) => status === 'accepted');
    if (sentences.length + pardons.length + acceptedItems.length === 0) return false;

    const hasRevocation = sentences.some(
      ({ id, state }) => state === 'spared' && this.sentences.get(id)?.state !== 'spared',
    );
    for (const sentence of sentences) {
      this.sentences.set(sentence.id, toSentenceRow(sentence));
      writer.put(SENTENCE_COLLECTION, sentence.id, JSON.stringify(sentence));
    }
    for (const pardon of pardons) {
      if (pardon.isDeleted) {
        this.pardons.delete(pardon.libraryId);
        writer.delete(PARDON_COLLECTION, pardon.libraryId);
      } else {
        this.pardons.set(pardon.libraryId, pardon);
        writer.put(PARDON_COLLECTION, pardon.libraryId, JSON.stringify(pardon));
      }
    }
    for (const { change } of acceptedItems) {
      if (change.type === 'revokeSentence') this.markRatingStale(change.libraryId);
    }
    const isBanishedSetChanged = this.publishState();
    this.markOutdatedRatings();
    return isBanishedSetChanged || hasRevocation;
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
    return (
      previousIds.size !== state.banishedLibraryIds.size ||
      [...previousIds].some((libraryId) => !state.banishedLibraryIds.has(libraryId))
    );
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
