import { PLAYLIST_NAMES, type SongDetails } from '@regnal/core';
import { useTranslation } from 'react-i18next';

import { openSentenceConfirmation } from '../stores/sentence-confirmation-store';
import { showSnackbar } from '../stores/snackbar-store';
import { useRunAction } from './use-action';
import { useClient } from './use-client';
import { useRequireUnlock } from './use-require-unlock';

interface SongActions {
  /** Opens the confirmation, which creates the sentence. */
  requestSentence(song: SongDetails): void;
  togglePardon(song: SongDetails): void;
}

export function useSongActions(): SongActions {
  const { t } = useTranslation('player');
  const { sentences } = useClient();
  const requireUnlock = useRequireUnlock();
  const runAction = useRunAction();

  async function togglePardon(song: SongDetails): Promise<void> {
    const { pardons } = sentences.store.getState();
    if (pardons.has(song.libraryId)) return sentences.deletePardon(song.libraryId);

    const isFirstPardon = pardons.size === 0;
    await sentences.createPardon(song);
    if (isFirstPardon) showSnackbar(t('firstPardon', { playlist: PLAYLIST_NAMES.pardoned }));
  }

  return {
    requestSentence: (song) => requireUnlock('sentence', () => openSentenceConfirmation(song)),
    togglePardon: (song) => requireUnlock('pardon', () => runAction(() => togglePardon(song))),
  };
}
