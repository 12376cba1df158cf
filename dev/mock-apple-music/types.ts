import type { SongInput } from './schemas';

export const DEFAULT_USER_TOKEN = 'default';

export type CloudStatus = NonNullable<SongInput['cloudStatus']>;

export interface MockSong {
  libraryId: string;
  /** Music.app's ID: 16 hexadecimal digits. */
  persistentId: string;
  /** Null for an upload. */
  catalogId: string | null;
  title: string;
  /** `artist` and `album` are empty strings when unset; the Web API then omits them. */
  artist: string;
  album: string;
  durationMs: number;
  trackNumber: number;
  discNumber: number;
  dateAdded: string;
  cloudStatus: CloudStatus;
  isPlayable: boolean;
  /** Selects the drawing. Null if the song has no artwork. */
  artworkSeed: number | null;
}

/** A song as Music.app's scripting interface shows it: without the library ID. */
export type MockTrack = Omit<MockSong, 'libraryId' | 'catalogId' | 'isPlayable' | 'artworkSeed'>;

export interface MockPlaylist {
  id: string;
  name: string;
  description: string;
  createdAt: number;
  libraryIds: string[];
}

export type RatingValue = 1 | -1;

export type MockErrorCode =
  | 'invalidRequest'
  | 'notFound'
  | 'injectedFault'
  /** Music.app's error -1743. */
  | 'automationDenied'
  /** Music.app's error -1728. */
  | 'unavailable';

export class MockError extends Error {
  constructor(
    readonly code: MockErrorCode,
    message: string,
  ) {
    super(message);
    this.name = 'MockError';
  }
}
