import type { SongDetails } from './song';

export type SongIdentity = Omit<SongDetails, 'libraryId' | 'artworkUrl'>;

export const DURATION_TOLERANCE_MS = 1_000;

/** Returns a string that is equal for songs whose details, duration aside, are equal. */
export function getIdentityKey(song: SongIdentity): string {
  const { title, artist, album, trackNumber, discNumber } = song;
  return JSON.stringify([title, artist, album, trackNumber, discNumber]).normalize('NFC');
}

/** The one rule by which the phone finds duplicates and the Mac finds the track to delete. */
export function hasSameIdentity(first: SongIdentity, second: SongIdentity): boolean {
  return (
    Math.abs(first.durationMs - second.durationMs) <= DURATION_TOLERANCE_MS &&
    getIdentityKey(first) === getIdentityKey(second)
  );
}
