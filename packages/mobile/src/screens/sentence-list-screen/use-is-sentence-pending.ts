import type { SentenceRow } from '@regnal/core';
import { useStore } from 'zustand';

import { useClient } from '../../hooks/use-client';

/** True while a change to the song has yet to reach the server or Apple Music. */
export function useIsSentencePending({ libraryId, isPending }: SentenceRow): boolean {
  const { sentences, playlistStore } = useClient();
  const hasPendingChange = useStore(sentences.store, (state) =>
    state.pendingLibraryIds.has(libraryId),
  );
  const hasPendingPlaylistWrite = useStore(
    playlistStore,
    (state) => state.writeStatuses.get(libraryId) === 'pending',
  );
  return isPending || hasPendingChange || hasPendingPlaylistWrite;
}
