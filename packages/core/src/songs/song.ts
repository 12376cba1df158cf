/** The fields that identify a song to a listener, and to Music.app, which has no library ID. */
export interface SongDetails {
  /** Apple's web library ID (`i.…`), the only song ID that is equal across devices. */
  libraryId: string;
  /** `title`, `artist` and `album` are empty strings when Apple has no value. */
  title: string;
  artist: string;
  album: string;
  durationMs: number;
  /** `trackNumber` and `discNumber` are 0 when unset. */
  trackNumber: number;
  discNumber: number;
  /** A URL template with `{w}` and `{h}` placeholders. */
  artworkUrl: string | null;
}

export interface LibrarySong extends SongDetails {
  catalogId: string | null;
  /** False when Apple has withdrawn the song. */
  isPlayable: boolean;
}

export const MAX_TEXT_LENGTH = 1_000;
export const MAX_REIGN_SONG_COUNT = 250_000;
