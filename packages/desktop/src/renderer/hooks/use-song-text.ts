import type { SongIdentity } from '@regnal/core/songs';
import { useTranslation } from 'react-i18next';

function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(durationMs / 1_000);
  const hours = Math.floor(totalSeconds / 3_600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** Keeps right-to-left `text` from reordering its neighbors, or setting the line's direction. */
export function isolateText(text: string): string {
  return `\u200e\u2068${text}\u2069`;
}

export function joinDetails(details: readonly (string | false)[]): string {
  return details.filter(Boolean).join(' · ');
}

export function useSongText() {
  const { t } = useTranslation('companion');
  return {
    getTitle: (song: SongIdentity) => song.title.trim() || t('song.unknownTitle'),
    getDetails: (song: SongIdentity) =>
      joinDetails([
        isolateText(song.artist.trim() || t('song.unknownArtist')),
        formatDuration(song.durationMs),
        song.album.trim() !== '' && isolateText(song.album.trim()),
      ]),
  };
}
