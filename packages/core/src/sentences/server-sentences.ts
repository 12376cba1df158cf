import type { Sentence } from '../api';
import { forEachInBatches, yieldToEventLoop } from '../async';
import { compareRows, replaceRows } from './sorted-rows';
import type { SentenceRow } from './types';

/** Work on more rows than this is spread over several tasks. */
export const ROW_BATCH_SIZE = 2_000;

export function isUnsent(row: SentenceRow): boolean {
  return row.state === 'awaiting' && row.sentInWarrantAt === null && !row.isRevocationPending;
}

/** The sentences that the server has sent. A merge updates the indexes for its own rows only. */
export class ServerSentences {
  readonly rowsById = new Map<string, SentenceRow>();
  readonly unsentIds = new Set<string>();
  sortedRows: readonly SentenceRow[] = [];
  private readonly rowsByLibraryId = new Map<string, readonly SentenceRow[]>();

  /** Returns the song's rows, sorted. */
  listSongRows(libraryId: string): readonly SentenceRow[] {
    return this.rowsByLibraryId.get(libraryId) ?? [];
  }

  /**
   * Does the slow part of adding or replacing `sentences`, and returns the rest as a function.
   * Nothing changes until that function runs. Run one merge at a time.
   */
  async prepareMerge(sentences: readonly Sentence[]): Promise<() => void> {
    const rows: SentenceRow[] = [];
    await forEachInBatches(
      sentences,
      (sentence) => rows.push({ ...sentence, isPending: false, isRevocationPending: false }),
      ROW_BATCH_SIZE,
    );
    const sortedRows = replaceRows(this.sortedRows, this.rowsById, rows);
    if (rows.length > ROW_BATCH_SIZE) await yieldToEventLoop();
    return () => {
      this.sortedRows = sortedRows;
      for (const row of rows) this.indexRow(row);
    };
  }

  private indexRow(row: SentenceRow): void {
    this.rowsById.set(row.id, row);
    if (isUnsent(row)) this.unsentIds.add(row.id);
    else this.unsentIds.delete(row.id);
    const songRows = this.rowsByLibraryId.get(row.libraryId);
    this.rowsByLibraryId.set(row.libraryId, songRows ? replaceSongRow(songRows, row) : [row]);
  }
}

export function replaceSongRow(songRows: readonly SentenceRow[], row: SentenceRow): SentenceRow[] {
  return [row, ...songRows.filter(({ id }) => id !== row.id)].sort(compareRows);
}
