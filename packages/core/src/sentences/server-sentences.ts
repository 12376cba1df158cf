import type { Sentence } from '../api';
import { forEachInBatches, yieldToEventLoop } from '../async';
import type { SentenceRow } from './types';

export const ROW_BATCH_SIZE = 2_000;

/** The sentences that the server has sent, indexed once so that a projection need not do it. */
export interface ServerSentences {
  rowsById: ReadonlyMap<string, SentenceRow>;
  /** Most recent `stateChangedAt` first. */
  sortedRows: readonly SentenceRow[];
  /** The ID of each song's awaiting or struck sentence. */
  unrevokedSentenceIds: ReadonlyMap<string, string>;
  banishedLibraryIds: ReadonlySet<string>;
}

export const NO_SERVER_SENTENCES: ServerSentences = {
  rowsById: new Map(),
  sortedRows: [],
  unrevokedSentenceIds: new Map(),
  banishedLibraryIds: new Set(),
};

/** Returns `previous` with `sentences` added or replaced, and leaves `previous` unchanged. */
export async function addServerSentences(
  previous: ServerSentences,
  sentences: readonly Sentence[],
): Promise<ServerSentences> {
  if (sentences.length === 0) return previous;
  const rowsById = new Map(previous.rowsById);
  const unrevokedSentenceIds = new Map(previous.unrevokedSentenceIds);
  const banishedLibraryIds = new Set(previous.banishedLibraryIds);
  const changedRows = new Map<string, SentenceRow>();
  const addSentence = (sentence: Sentence): void => {
    const { id, libraryId, state } = sentence;
    const row = { ...sentence, isPending: false, isRevocationPending: false };
    rowsById.set(id, row);
    changedRows.set(id, row);
    if (state !== 'spared') {
      unrevokedSentenceIds.set(libraryId, id);
      banishedLibraryIds.add(libraryId);
    } else if (unrevokedSentenceIds.get(libraryId) === id) {
      unrevokedSentenceIds.delete(libraryId);
      banishedLibraryIds.delete(libraryId);
    }
  };
  await forEachInBatches(sentences, addSentence, ROW_BATCH_SIZE);
  const sortedRows = replaceRows(previous.sortedRows, changedRows);
  if (sentences.length > ROW_BATCH_SIZE) await yieldToEventLoop();
  return { rowsById, sortedRows, unrevokedSentenceIds, banishedLibraryIds };
}

/** Returns `sortedRows` with `changedRows` added or replaced by ID, still sorted. */
export function replaceRows(
  sortedRows: readonly SentenceRow[],
  changedRows: ReadonlyMap<string, SentenceRow>,
): readonly SentenceRow[] {
  if (changedRows.size === 0) return sortedRows;
  const keptRows = sortedRows.filter((row) => !changedRows.has(row.id));
  return [...changedRows.values()].concat(keptRows).sort(compareRows);
}

function compareRows(first: SentenceRow, second: SentenceRow): number {
  if (first.stateChangedAt === second.stateChangedAt) return first.id < second.id ? -1 : 1;
  return first.stateChangedAt > second.stateChangedAt ? -1 : 1;
}
