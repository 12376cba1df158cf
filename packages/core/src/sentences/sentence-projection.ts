import type { Pardon, SentenceCreate, SentenceObservation } from '../api';
import type { Change, OutboxItem } from './sentence-schemas';
import { isUnsent, replaceSongRow, type ServerSentences } from './server-sentences';
import { replaceRows } from './sorted-rows';
import type { FailedChange, SentenceRow } from './types';

/**
 * What the listener sees: the server's rows, with the outbox applied in order. It holds only what
 * the outbox changes, so build a new one when either changes.
 */
export class SentenceProjection {
  readonly pendingLibraryIds = new Set<string>();
  readonly failedChanges: FailedChange[] = [];
  /** The rows that the outbox adds or changes, by ID. */
  private readonly changedRows = new Map<string, SentenceRow>();
  /** All rows of the songs in `changedRows`, by library ID. */
  private readonly changedSongRows = new Map<string, readonly SentenceRow[]>();
  /** By library ID. Null is a deletion. */
  private readonly changedPardons = new Map<string, Pardon | null>();
  /** Maps a queued sentence to the one that another device already stored for the same song. */
  private readonly aliasIds = new Map<string, string>();
  private readonly refusedSentenceIds = new Set<string>();

  constructor(
    private readonly serverSentences: ServerSentences,
    private readonly serverPardons: ReadonlyMap<string, Pardon>,
    outboxItems: readonly OutboxItem[],
  ) {
    for (const item of outboxItems) this.applyItem(item);
  }

  /** Returns the songs whose rows or pardon the outbox changes. */
  listChangedLibraryIds(): string[] {
    return [...this.changedSongRows.keys(), ...this.changedPardons.keys()];
  }

  listRows(): readonly SentenceRow[] {
    const { sortedRows, rowsById } = this.serverSentences;
    return replaceRows(sortedRows, rowsById, [...this.changedRows.values()]);
  }

  listSongRows(libraryId: string): readonly SentenceRow[] {
    return this.changedSongRows.get(libraryId) ?? this.serverSentences.listSongRows(libraryId);
  }

  listUnsentSentenceIds(): string[] {
    const ids = new Set(this.serverSentences.unsentIds);
    for (const row of this.changedRows.values()) {
      if (isUnsent(row) && !this.refusedSentenceIds.has(row.id)) ids.add(row.id);
      else ids.delete(row.id);
    }
    return [...ids];
  }

  findRow(sentenceId: string): SentenceRow | undefined {
    const id = this.aliasIds.get(sentenceId) ?? sentenceId;
    return this.changedRows.get(id) ?? this.serverSentences.rowsById.get(id);
  }

  /** Returns the song's awaiting or struck sentence. */
  findUnrevokedRow(libraryId: string): SentenceRow | undefined {
    return this.listSongRows(libraryId).find(({ state }) => state !== 'spared');
  }

  findPardon(libraryId: string): Pardon | undefined {
    const pardons = this.changedPardons.has(libraryId) ? this.changedPardons : this.serverPardons;
    return pardons.get(libraryId) ?? undefined;
  }

  private applyItem({ index, change, errorCode }: OutboxItem): void {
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
        if (!this.findUnrevokedRow(change.libraryId)) {
          const { libraryId, pardon } = change;
          this.changedPardons.set(libraryId, { ...pardon, libraryId, isDeleted: false });
        }
        return;
      case 'deletePardon':
        this.changedPardons.set(change.libraryId, null);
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
    const unrevokedRow = this.findUnrevokedRow(sentence.libraryId);
    if (unrevokedRow) {
      this.aliasIds.set(sentence.id, unrevokedRow.id);
      return;
    }
    this.changedPardons.set(sentence.libraryId, null);
    this.setRow({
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
    this.setRow({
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
    if (row?.state === 'awaiting') this.setRow({ ...row, ...getFields(row) });
  }

  private setRow(row: SentenceRow): void {
    this.changedRows.set(row.id, row);
    this.changedSongRows.set(row.libraryId, replaceSongRow(this.listSongRows(row.libraryId), row));
  }

  private listLibraryIds(change: ListenerChange): string[] {
    if (change.type === 'createSentence') return [change.sentence.libraryId];
    if (change.type !== 'submitWarrant') return [change.libraryId];
    return change.sentenceIds.flatMap((id) => this.findRow(id)?.libraryId ?? []);
  }
}

type ListenerChange = Exclude<Change, { type: 'updateSentence' }>;
