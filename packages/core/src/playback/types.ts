import type { StoreApi } from 'zustand/vanilla';

import type { ClientType } from '../api/generated';
import type { LibrarySong } from '../songs';

export type PlaybackNotice =
  /** Playback stopped after three failures in a row, or only failing songs remain. */
  | 'repeatedFailures'
  /** Offline, and no unplayed song is downloaded. */
  | 'noDownloadedSongs'
  | 'subscriptionRequired'
  /** The browser's autoplay policy needs one more press of Play. */
  | 'interactionRequired';

export interface PlaybackState {
  /** Null when there is nothing to play. */
  libraryId: string | null;
  /** The details of `libraryId`. Null while they load, or if they cannot be read. */
  song: LibrarySong | null;
  status: 'paused' | 'loading' | 'playing';
  notice: PlaybackNotice | null;
  /** The type of the other client that is playing, if one is. */
  remoteClientType: ClientType | null;
}

export interface PlaybackProgress {
  offsetMs: number;
}

/** A playback failure becomes `notice`. On a locked web client, actions reject with `unlock_required`. */
export interface PlaybackApi {
  store: StoreApi<PlaybackState>;
  /** Separate from `store`, so that only the progress bar renders as time passes. */
  progressStore: StoreApi<PlaybackProgress>;
  play(): Promise<void>;
  pause(): Promise<void>;
  skip(): Promise<void>;
  seekTo(offsetMs: number): Promise<void>;
}
