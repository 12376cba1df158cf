import type { StoreApi } from 'zustand/vanilla';

import { assertUnlocked } from '../account/features';
import type { Account, SentenceObservation } from '../api';
import { AppError } from '../errors';
import { generateUuid } from '../ids';
import type { ClockPort, RandomByteSource } from '../ports';
import type { LocalReign } from '../reign';
import type { SongDetails } from '../songs';
import type { RecordWriter } from '../storage';
import type { SentenceRepository } from './sentence-repository';
import type { Change, OutboxItem } from './sentence-schemas';
import type { SentenceApi, SentenceStoreState } from './types';

interface SentenceServiceOptions {
  repository: SentenceRepository;
  reign: LocalReign;
  writer: RecordWriter;
  clock: ClockPort;
  getRandomBytes: RandomByteSource;
  getAccount(): Account;
  skipSong(libraryId: string, createSentence: () => void): Promise<void>;
  waitUntilLoaded(): Promise<void>;
  /** Called when the outbox or the rating queue has something new. */
  onChange(): void;
}

/** Turns the listener's decisions into outbox items. */
export class SentenceService implements SentenceApi {
  readonly store: StoreApi<SentenceStoreState>;

  constructor(private readonly options: SentenceServiceOptions) {
    this.store = options.repository.store;
  }

  createSentence = async (song: SongDetails): Promise<void> => {
    const { getAccount, getRandomBytes, skipSong, writer } = this.options;
    assertUnlocked(getAccount(), 'sentence');
    const { libraryId, title, artist, album, durationMs, trackNumber, discNumber, artworkUrl } =
      song;
    const details = { libraryId, title, artist, album, durationMs, trackNumber, discNumber };
    await skipSong(libraryId, () => {
      if (this.store.getState().banishedLibraryIds.has(libraryId)) return;
      this.addChange({
        type: 'createSentence',
        sentence: {
          ...details,
          artworkUrl,
          id: generateUuid(getRandomBytes),
          sentencedAt: this.getTimestamp(),
          reignNumber: this.getReignNumber(),
          hasDuplicate: null,
        },
      });
      this.publishChanges();
    });
    await writer.commit();
  };

  revokeSentence = async (sentenceId: string): Promise<void> => {
    await this.options.waitUntilLoaded();
    const row = this.options.repository.findRow(sentenceId);
    if (row?.state === 'struck') {
      throw new AppError('sentence_struck', `Sentence ${sentenceId} is struck.`);
    }
    if (row?.state !== 'awaiting' || row.isRevocationPending) return;

    const refusedItem = this.options.repository.outbox.findItem(
      ({ change, status }) =>
        status === 'failed' && change.type === 'createSentence' && change.sentence.id === row.id,
    );
    if (refusedItem) return this.dismissChange(String(refusedItem.index));
    this.addChange({ type: 'revokeSentence', sentenceId: row.id, libraryId: row.libraryId });
    await this.saveChanges();
  };

  createPardon = async ({ libraryId, title, artist }: SongDetails): Promise<void> => {
    assertUnlocked(this.options.getAccount(), 'pardon');
    await this.options.waitUntilLoaded();
    const { banishedLibraryIds, pardons } = this.store.getState();
    if (banishedLibraryIds.has(libraryId)) {
      throw new AppError('song_banished', `Song ${libraryId} has a standing sentence.`);
    }
    if (pardons.has(libraryId)) return;
    const pardonedAt = this.getTimestamp();
    const pardon = { title, artist, pardonedAt, reignNumber: this.getReignNumber() };
    this.addChange({ type: 'createPardon', libraryId, pardon });
    await this.saveChanges();
  };

  deletePardon = async (libraryId: string): Promise<void> => {
    await this.options.waitUntilLoaded();
    if (!this.store.getState().pardons.has(libraryId)) return;
    this.addChange({ type: 'deletePardon', libraryId });
    await this.saveChanges();
  };

  submitWarrant = async (): Promise<void> => {
    assertUnlocked(this.options.getAccount(), 'warrant');
    await this.options.waitUntilLoaded();
    const { sentences, unsentSentenceIds } = this.store.getState();
    const unsentIds = new Set(unsentSentenceIds);
    // The Mac lists a warrant's songs in this order.
    const sentenceIds = sentences.map(({ id }) => id).filter((id) => unsentIds.has(id));
    if (sentenceIds.length === 0) return;
    const warrantId = generateUuid(this.options.getRandomBytes);
    this.addChange({
      type: 'submitWarrant',
      warrantId,
      sentenceIds,
      createdAt: this.getTimestamp(),
    });
    await this.saveChanges();
  };

  retryChange = async (changeId: string): Promise<void> => {
    for (const { change } of this.deleteFailedItems(({ index }) => String(index) === changeId)) {
      this.addChange(change);
    }
    await this.saveChanges();
  };

  dismissChange = async (changeId: string): Promise<void> => {
    const { repository, reign } = this.options;
    const [item] = this.deleteFailedItems(({ index }) => String(index) === changeId);
    if (item?.change.type === 'createSentence') {
      repository.markRatingStale(item.change.sentence.libraryId);
      this.publishChanges();
      reign.insertMissingSongs([item.change.sentence.libraryId]);
    }
    await this.saveChanges();
  };

  recordObservations = async (
    observations: readonly { sentenceId: string; observation: SentenceObservation }[],
  ): Promise<void> => {
    if (observations.length === 0) return;
    for (const { sentenceId, observation } of observations) {
      this.options.repository.outbox.addChange({ type: 'updateSentence', sentenceId, observation });
    }
    await this.saveChanges();
  };

  saveChanges = (): Promise<void> => {
    this.publishChanges();
    return this.options.writer.commit();
  };

  /** A new change supersedes the refused ones about the same subject. */
  private addChange(change: Change): void {
    const { repository } = this.options;
    const subject = getSubject(change);
    this.deleteFailedItems((item) => getSubject(item.change) === subject);
    repository.outbox.addChange(change);
    if (change.type === 'createSentence') repository.markRatingStale(change.sentence.libraryId);
    if (change.type === 'createPardon' || change.type === 'deletePardon') {
      repository.markRatingStale(change.libraryId);
    }
  }

  private deleteFailedItems(predicate: (item: OutboxItem) => boolean): OutboxItem[] {
    return this.options.repository.outbox.deleteItems(
      (item) => item.status === 'failed' && predicate(item),
    );
  }

  private publishChanges(): void {
    const { repository, reign, onChange } = this.options;
    const libraryIds = repository.publishState();
    if (libraryIds.length > 0) reign.rebuildOrder(libraryIds);
    onChange();
  }

  private getReignNumber(): number {
    return this.options.reign.header?.number ?? 1;
  }

  private getTimestamp(): string {
    return new Date(this.options.clock.now()).toISOString();
  }
}

/** Returns the song that `change` is about, or its type if it is about no single song. */
function getSubject(change: Change): string {
  if (change.type === 'createSentence') return change.sentence.libraryId;
  return 'libraryId' in change ? change.libraryId : change.type;
}
