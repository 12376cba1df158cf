import type { SongIdentity } from '../songs';

/**
 * Where a track's audio is kept. `catalog`: in Apple's catalog. `upload`: only in the listener's
 * cloud library. `local`: only on this Mac, so the phone has never seen the track.
 */
export type TrackSource = 'catalog' | 'upload' | 'local';

export interface MacTrack extends SongIdentity {
  /** Music.app's ID, 16 hexadecimal digits. It has no meaning on another device. */
  persistentId: string;
  /** ISO 8601, or null if Music has no value. */
  addedAt: string | null;
  source: TrackSource;
}

export type MacLibraryErrorCode =
  'automation_denied' | 'music_unavailable' | 'library_empty' | 'library_not_synced';

export class MacLibraryError extends Error {
  constructor(
    readonly code: MacLibraryErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'MacLibraryError';
  }
}

/** The library of Music.app. Methods reject with a `MacLibraryError`. */
export interface MacLibraryPort {
  listTracks(): Promise<MacTrack[]>;
  /** Resolves to null only if Music confirms that it has no such track. */
  readTrack(persistentId: string): Promise<MacTrack | null>;
  /** Does nothing for an unknown ID. Music can revert a deletion silently, so callers read back. */
  deleteTrack(persistentId: string): Promise<void>;
}
