import type { LibrarySong } from '@regnal/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { formatArtist, formatTitle } from '../i18n/format';
import { useClient } from './use-client';

interface CurrentSong {
  /** Null while the details load, or if they cannot be read. */
  song: LibrarySong | null;
  title: string;
  artist: string;
  artwork: { url: string | null; seed: string };
}

export function useCurrentSong(): CurrentSong {
  const { t } = useTranslation('player');
  const { store } = useClient().playback;
  const libraryId = useStore(store, (state) => state.libraryId);
  const song = useStore(store, (state) => state.song);

  return {
    song,
    title: song ? formatTitle(song) : t('songWithoutDetails'),
    artist: song ? formatArtist(song) : t('detailsUnavailable'),
    artwork: { url: song?.artworkUrl ?? null, seed: libraryId ?? '' },
  };
}
