import type { SongIdentity } from '@regnal/core/songs';
import { formatDuration } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

import { isolateText, joinDetails } from '../text-format';

interface SongText {
  getTitle(song: Pick<SongIdentity, 'title'>): string;
  /** Returns the artist, the duration and the album in one line. */
  getDetails(song: SongIdentity): string;
}

export function useSongText(): SongText {
  const { t } = useTranslation('companion');
  return {
    getTitle: (song) => song.title.trim() || t('song.unknownTitle'),
    getDetails: (song) =>
      joinDetails([
        isolateText(song.artist.trim() || t('song.unknownArtist')),
        formatDuration(song.durationMs),
        song.album.trim() !== '' && isolateText(song.album.trim()),
      ]),
  };
}
