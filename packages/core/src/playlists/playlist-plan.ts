import type { SentenceStoreState } from '../sentences/types';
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

export interface PlaylistPlan {
  writes: PlaylistWrite[];
  /** The songs to forget with no call: they are struck, or their removal is settled. */
  obsoleteIds: string[];
}

const REMOVED_PREFIX = 'removed:';

/** Returns the writes that the register asks for, whether or not they are done. */
function listExpectedWrites(
  kind: PlaylistKind,
  sentenceState: SentenceStoreState,
): PlaylistWrite[] {
  if (kind === 'pardoned') {
    return Array.from(sentenceState.pardons.values(), ({ libraryId, pardonedAt }) => ({
      type: 'add',
      libraryId,
      revision: `added:${Date.parse(pardonedAt)}`,
    }));
  }
  const writes = new Map<string, PlaylistWrite>();
  for (const { id, libraryId, state, isPlaylistUpdated } of sentenceState.sentences) {
    if (state === 'awaiting') {
      writes.set(libraryId, { type: 'add', libraryId, revision: `added:${id}` });
    } else if (!isPlaylistUpdated && !sentenceState.banishedLibraryIds.has(libraryId)) {
      // Another phone may have added this entry, so it needs removal even if it is unknown here.
      // Rows are sorted newest first, and the newest revocation is the revision.
      if (writes.has(libraryId)) continue;
      writes.set(libraryId, { type: 'remove', libraryId, revision: REMOVED_PREFIX + id });
    }
  }
  return [...writes.values()];
}

/** Returns what remains to be done for the playlist of `kind` to match `sentenceState`. */
export function planPlaylist(
  kind: PlaylistKind,
  sentenceState: SentenceStoreState,
  confirmedRevisions: ConfirmedRevisions,
): PlaylistPlan {
  const expectedWrites = listExpectedWrites(kind, sentenceState);
  const writes = expectedWrites.filter(
    ({ libraryId, revision }) => confirmedRevisions.get(libraryId) !== revision,
  );
  const expectedIds = new Set(expectedWrites.map((write) => write.libraryId));
  const unexpectedEntries = [...confirmedRevisions].filter(([id]) => !expectedIds.has(id));
  const obsoleteIds: string[] = [];
  if (unexpectedEntries.length === 0) return { writes, obsoleteIds };

  const struckIds = new Set(
    sentenceState.sentences.filter((row) => row.state === 'struck').map((row) => row.libraryId),
  );
  for (const [libraryId, revision] of unexpectedEntries) {
    // Deleting a song removes its entries, and a write could add it to the library again.
    if (struckIds.has(libraryId) || revision?.startsWith(REMOVED_PREFIX))
      obsoleteIds.push(libraryId);
    else writes.push({ type: 'remove', libraryId, revision: REMOVED_PREFIX });
  }
  return { writes, obsoleteIds };
}
