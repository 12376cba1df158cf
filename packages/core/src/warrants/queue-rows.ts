import type { Sentence } from '../api/generated';
import { hasSameIdentity } from '../songs';
import type { MacTrack } from './mac-library-port';
import { matchSentences } from './match-sentences';
import type { QueueRow, RowAction, TrackMatch, TrackSelection } from './types';

export interface PendingRow {
  warrantId: string;
  sentence: Sentence;
}

export function isSameTrack(first: MacTrack, second: MacTrack): boolean {
  return (
    first.persistentId === second.persistentId &&
    first.source === second.source &&
    hasSameIdentity(first, second)
  );
}

function hasSameCandidates(first: TrackMatch, second: TrackMatch): boolean {
  return (
    first.type === 'ambiguous' &&
    second.type === 'ambiguous' &&
    first.candidates.length === second.candidates.length &&
    first.candidates.every((track) => second.candidates.some((other) => isSameTrack(track, other)))
  );
}

function getAction(match: TrackMatch, previousRow: QueueRow | undefined): RowAction | null {
  if (match.type === 'certain') return { type: 'delete', track: match.track };
  if (match.type === 'absent') return { type: 'report_absent' };
  return previousRow && hasSameCandidates(previousRow.match, match) ? previousRow.action : null;
}

/** A pick in `previousRows` is kept only if the row's candidates are unchanged. */
export function buildQueueRows(
  pendingRows: readonly PendingRow[],
  tracks: readonly MacTrack[],
  previousRows: readonly QueueRow[],
): QueueRow[] {
  const previousRowsById = new Map(previousRows.map((row) => [row.sentence.id, row]));
  return matchSentences(pendingRows, tracks).map(({ warrantId, sentence, match }) => ({
    warrantId,
    sentence,
    match,
    action: getAction(match, previousRowsById.get(sentence.id)),
    status: 'idle',
  }));
}

/** Moves the ambiguous rows to the front, where the listener sees them in a long queue. */
export function sortRows(rows: readonly QueueRow[]): QueueRow[] {
  const isAmbiguous = (row: QueueRow) => row.match.type === 'ambiguous';
  return [...rows.filter(isAmbiguous), ...rows.filter((row) => !isAmbiguous(row))];
}

/** Returns the selection of each row that has an action. */
export function listSelections(rows: readonly QueueRow[]): TrackSelection[] {
  return rows.flatMap(({ sentence, action }) =>
    action
      ? {
          sentenceId: sentence.id,
          persistentId: action.type === 'delete' ? action.track.persistentId : null,
        }
      : [],
  );
}

/** Returns the persistent IDs that rows other than that of `sentenceId` will delete. */
export function getReservedTrackIds(rows: readonly QueueRow[], sentenceId: string): Set<string> {
  return new Set(
    rows.flatMap(({ sentence, action }) =>
      sentence.id !== sentenceId && action?.type === 'delete' ? action.track.persistentId : [],
    ),
  );
}

/** Returns the action for a pick, or null if `selection` is not one of its row's options. */
export function getPickedAction(
  rows: readonly QueueRow[],
  { sentenceId, persistentId }: TrackSelection,
): RowAction | null {
  const match = rows.find((row) => row.sentence.id === sentenceId)?.match;
  if (match?.type !== 'ambiguous') return null;
  if (persistentId === null) return { type: 'report_absent' };
  const track = match.candidates.find((candidate) => candidate.persistentId === persistentId);
  const isReserved = getReservedTrackIds(rows, sentenceId).has(persistentId);
  return track && !isReserved ? { type: 'delete', track } : null;
}

function isSameAction(first: RowAction | null, second: RowAction | null): boolean {
  if (first?.type === 'delete' && second?.type === 'delete') {
    return isSameTrack(first.track, second.track);
  }
  return first?.type === 'report_absent' && second?.type === 'report_absent';
}

/**
 * Matches `reviewedRows` against the current `tracks`. A confirmed row becomes `waiting` if its
 * action is the one that the listener reviewed and confirmed, and `changed` otherwise.
 */
export function prepareExecution(
  reviewedRows: readonly QueueRow[],
  tracks: readonly MacTrack[],
  confirmedSelections: readonly TrackSelection[],
): QueueRow[] {
  const confirmedIds = new Map(
    confirmedSelections.map(({ sentenceId, persistentId }) => [sentenceId, persistentId]),
  );
  return buildQueueRows(reviewedRows, tracks, reviewedRows).map((row, index) => {
    if (!confirmedIds.has(row.sentence.id)) return row;
    const [selection] = listSelections([row]);
    const isUnchanged =
      selection?.persistentId === confirmedIds.get(row.sentence.id) &&
      isSameAction(row.action, reviewedRows[index]?.action ?? null);
    return { ...row, status: isUnchanged ? 'waiting' : 'changed' };
  });
}
