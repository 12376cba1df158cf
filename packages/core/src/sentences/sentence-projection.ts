import type { Pardon, SentenceCreate, SentenceObservation } from '../api';
import type { Change, OutboxItem } from './sentence-schemas';
import { replaceRows, type ServerSentences } from './server-sentences';
import type { FailedChange, SentenceRow, SentenceStoreState } from './types';

export interface ServerRows {
  sentences: ServerSentences;
  pardons: ReadonlyMap<string, Pardon>;
}

/** Derives what the listener sees: the server's rows, with the outbox applied in order. */
export function projectSentences(
  serverRows: ServerRows,
  outboxItems: readonly OutboxItem[],
): SentenceStoreState {
  const projection = new Projection(serverRows);
  outboxItems.forEach((item) => projection.applyItem(item));
  return projection.getState();
}

class Projection {
  private readonly serverSentences: ServerSentences;
  private readonly pardons: Map<string, Pardon>;
  /** The rows that the outbox adds or changes, by ID. */
  private readonly changedRows = new Map<string, SentenceRow>();
  /** The ID of each sentence that the outbox adds, by library ID. */
  private readonly addedSentenceIds = new Map<string, string>();
  /** Maps a queued sentence to the one that another device already stored for the same song. */
  private readonly aliasIds = new Map<string, string>();
  private readonly refusedSentenceIds = new Set<string>();
  private readonly pendingLibraryIds = new Set<string>();
  private readonly failedChanges: FailedChange[] = [];

  constructor(serverRows: ServerRows) {
    this.serverSentences = serverRows.sentences;
    this.pardons = new Map(serverRows.pardons);
  }

  applyItem({ index, change, errorCode }: OutboxItem): void {
    if (change.type === 'updateSentence') {
      return this.applyObservation(change.sentenceId, change.observation);
    }
    const libraryIds = this.listLibraryIds(change);
    if (errorCode === null) {
      libraryIds.forEach((libraryId) => this.pendingLibraryIds.add(libraryId));
      return this.applyChange(change);
    }
    this.failedChanges.push({ id: String(index), type: change.type, errorCode, libraryIds });
    // A refused sentence keeps its row, which shows the failure, until the listener decides.
    if (change.type === 'createSentence') {
      this.addSentence(change.sentence, false);
      this.refusedSentenceIds.add(change.sentence.id);
    }
  }

  getState(): SentenceStoreState {
    const sentences = replaceRows(this.serverSentences.sortedRows, this.changedRows);
    const isUnsent = (row: SentenceRow): boolean =>
      row.state === 'awaiting' &&
      row.sentInWarrantAt === null &&
      !row.isRevocationPending &&
      !this.refusedSentenceIds.has(row.id);
    return {
      isLoaded: true,
      sentences,
      banishedLibraryIds: this.getBanishedLibraryIds(),
      pardons: this.pardons,
      unsentSentenceIds: sentences.filter(isUnsent).map(({ id }) => id),
      pendingLibraryIds: this.pendingLibraryIds,
      failedChanges: this.failedChanges,
    };
  }

  private applyChange(change: ListenerChange): void {
    switch (change.type) {
      case 'createSentence':
        return this.addSentence(change.sentence, true);
      case 'revokeSentence':
        return this.updateAwaitingRow(change.sentenceId, () => ({
          isPending: true,
          isRevocationPending: true,
        }));
      case 'createPardon':
        if (this.findUnrevokedSentenceId(change.libraryId) === undefined) {
          const { libraryId, pardon } = change;
          this.pardons.set(libraryId, { ...pardon, libraryId, isDeleted: false });
        }
        return;
      case 'deletePardon':
        this.pardons.delete(change.libraryId);
        return;
      case 'submitWarrant':
        return change.sentenceIds.forEach((id) =>
          this.updateAwaitingRow(id, (row) => ({
            isPending: true,
            sentInWarrantAt: row.sentInWarrantAt ?? change.createdAt,
          })),
        );
    }
  }

  private addSentence(sentence: SentenceCreate, isPending: boolean): void {
    if (this.changedRows.has(sentence.id) || this.serverSentences.rowsById.has(sentence.id)) return;
    const unrevokedId = this.findUnrevokedSentenceId(sentence.libraryId);
    if (unrevokedId !== undefined) {
      this.aliasIds.set(sentence.id, unrevokedId);
      return;
    }
    this.addedSentenceIds.set(sentence.libraryId, sentence.id);
    this.pardons.delete(sentence.libraryId);
    this.changedRows.set(sentence.id, {
      ...sentence,
      state: 'awaiting',
      stateChangedAt: sentence.sentencedAt,
      sentInWarrantAt: null,
      revokedInReignNumber: null,
      claimedAt: null,
      isPlaylistUpdated: false,
      isPending,
      isRevocationPending: false,
    });
  }

  private applyObservation(sentenceId: string, observation: SentenceObservation): void {
    const row = this.findRow(sentenceId);
    if (!row) return;
    const isStruck =
      observation.presence === 'absent' && row.state === 'awaiting' && !row.isRevocationPending;
    this.changedRows.set(row.id, {
      ...row,
      hasDuplicate: observation.hasDuplicate ?? row.hasDuplicate,
      isPlaylistUpdated: row.isPlaylistUpdated || observation.playlistUpdatedForState === row.state,
      ...(isStruck && { state: 'struck', stateChangedAt: observation.observedAt }),
    });
  }

  private updateAwaitingRow(
    sentenceId: string,
    getFields: (row: SentenceRow) => Partial<SentenceRow>,
  ): void {
    const row = this.findRow(sentenceId);
    if (row?.state === 'awaiting') this.changedRows.set(row.id, { ...row, ...getFields(row) });
  }

  private findRow(sentenceId: string): SentenceRow | undefined {
    const id = this.aliasIds.get(sentenceId) ?? sentenceId;
    return this.changedRows.get(id) ?? this.serverSentences.rowsById.get(id);
  }

  private findUnrevokedSentenceId(libraryId: string): string | undefined {
    const { unrevokedSentenceIds } = this.serverSentences;
    return unrevokedSentenceIds.get(libraryId) ?? this.addedSentenceIds.get(libraryId);
  }

  private getBanishedLibraryIds(): ReadonlySet<string> {
    const { banishedLibraryIds } = this.serverSentences;
    if (this.addedSentenceIds.size === 0) return banishedLibraryIds;
    const libraryIds = new Set(banishedLibraryIds);
    for (const libraryId of this.addedSentenceIds.keys()) libraryIds.add(libraryId);
    return libraryIds;
  }

  private listLibraryIds(change: ListenerChange): string[] {
    if (change.type === 'createSentence') return [change.sentence.libraryId];
    if (change.type !== 'submitWarrant') return [change.libraryId];
    return change.sentenceIds.flatMap((id) => this.findRow(id)?.libraryId ?? []);
  }
}

type ListenerChange = Exclude<Change, { type: 'updateSentence' }>;
