import type { SentenceSource } from '../sentences';
import type { PlaylistKind } from './types';

/** A revision names one change of the register, such as one sentence or its revocation. */
export interface PlaylistWrite {
  type: 'add' | 'remove';
  libraryId: string;
  revision: string;
}

/**
 * What this device knows about a playlist's entries: the revision whose write Apple confirmed, by
 * library ID. Null means that a write was attempted, so the song may or may not be an entry.
 */
export type ConfirmedRevisions = ReadonlyMap<string, string | null>;

/** An entry to delete from `ConfirmedRevisions` with no call: it is struck, or its removal is settled. */
interface ObsoleteEntry {
  type: 'obsolete';
  libraryId: string;
}

export type PlaylistStep = PlaylistWrite | ObsoleteEntry;

const REMOVED_PREFIX = 'removed:';

/** Returns the write that the song's sentences or pardon ask for, whether or not it is done. */
function findExpectedWrite(
  kind: PlaylistKind,
  sentences: SentenceSource,
  libraryId: string,
): PlaylistWrite | undefined {
  const { pardons, banishedLibraryIds } = sentences.store.getState();
  if (kind === 'pardoned') {
    const pardon = pardons.get(libraryId);
    return pardon && { type: 'add', libraryId, revision: `added:${Date.parse(pardon.pardonedAt)}` };
  }
  const rows = sentences.listSongRows(libraryId);
  if (banishedLibraryIds.has(libraryId)) {
    const awaitingRow = rows.find((row) => row.state === 'awaiting');
    return awaitingRow && { type: 'add', libraryId, revision: `added:${awaitingRow.id}` };
  }
  // Another phone may have added this entry, so it needs removal even if it is unknown here.
  // Rows are sorted newest first, and the newest revocation is the revision.
  const sparedRow = rows.find((row) => !row.isPlaylistUpdated);
  return sparedRow && { type: 'remove', libraryId, revision: REMOVED_PREFIX + sparedRow.id };
}

/** Returns what remains to be done for one song in the playlist of `kind`. */
export function planSong(
  kind: PlaylistKind,
  sentences: SentenceSource,
  confirmedRevisions: ConfirmedRevisions,
  libraryId: string,
): PlaylistStep | undefined {
  const revision = confirmedRevisions.get(libraryId);
  const expectedWrite = findExpectedWrite(kind, sentences, libraryId);
  if (expectedWrite) return expectedWrite.revision === revision ? undefined : expectedWrite;
  if (revision === undefined) return undefined;

  // Deleting a song removes its entries, and a write could add it to the library again.
  const isStruck = sentences.listSongRows(libraryId).some((row) => row.state === 'struck');
  if (isStruck || revision?.startsWith(REMOVED_PREFIX)) return { type: 'obsolete', libraryId };
  return { type: 'remove', libraryId, revision: REMOVED_PREFIX };
}

/** Returns every song for which `planSong` can find a step. */
export function listPlannedLibraryIds(
  kind: PlaylistKind,
  sentences: SentenceSource,
  confirmedRevisions: ConfirmedRevisions,
): string[] {
  const state = sentences.store.getState();
  const libraryIds =
    kind === 'pardoned'
      ? state.pardons.keys()
      : state.sentences.filter((row) => row.state !== 'struck').map((row) => row.libraryId);
  return [...libraryIds, ...confirmedRevisions.keys()];
}
