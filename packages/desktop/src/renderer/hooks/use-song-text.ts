import type { SongIdentity } from '@regnal/core/songs';
import { formatDuration } from '@regnal/ui';
import { useTranslation } from 'react-i18next';

/** Keeps right-to-left `text` from reordering its neighbors, or setting the line's direction. */
export function isolateText(text: string): string {
  return `\u200e\u2068${text}\u2069`;
}

export function joinDetails(details: readonly (string | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function useSongText(): Record<'getTitle' | 'getDetails', (song: SongIdentity) => string> {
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
