import type { SongDetails } from '@regnal/core';

import { openSentenceConfirmation } from '../stores/sentence-confirmation-store';
import { useRunAction } from './use-action';
import { useClient } from './use-client';
import { useRequireUnlock } from './use-require-unlock';

interface SongActions {
  /** Opens the confirmation, which creates the sentence. */
  requestSentence(song: SongDetails): void;
  togglePardon(song: SongDetails): void;
}

export function useSongActions(): SongActions {
  const { sentences } = useClient();
  const requireUnlock = useRequireUnlock();
  const runAction = useRunAction();

  return {
    requestSentence: (song) => requireUnlock('sentence', () => openSentenceConfirmation(song)),
    togglePardon: (song) =>
      requireUnlock('pardon', () =>
        runAction(() =>
          sentences.store.getState().pardons.has(song.libraryId)
            ? sentences.deletePardon(song.libraryId)
            : sentences.createPardon(song),
        ),
      ),
  };
}
