import type { StoreApi } from 'zustand/vanilla';

import type { Pardon, Sentence } from '../api/generated';
import type { AppErrorCode } from '../errors';
import type { SongDetails } from '../songs';

/** A sentence as the listener sees it: the server's row with this device's unsent changes. */
export interface SentenceRow extends Sentence {
  /** A change to this row has not reached the server. */
  isPending: boolean;
  /** The row stays awaiting, and out of warrants, until the server confirms its revocation. */
  isRevocationPending: boolean;
}

export interface FailedChange {
  id: string;
  type: 'createSentence' | 'revokeSentence' | 'createPardon' | 'deletePardon' | 'submitWarrant';
  errorCode: AppErrorCode;
  /** The songs whose rows show this failure. */
  libraryIds: readonly string[];
}

export interface SentenceStoreState {
  isLoaded: boolean;
  /** Every sentence, most recent `stateChangedAt` first. */
  sentences: readonly SentenceRow[];
  /** The songs with an awaiting or struck sentence. */
  banishedLibraryIds: ReadonlySet<string>;
  /** The standing pardons, by library ID. */
  pardons: ReadonlyMap<string, Pardon>;
  /** The rows that `submitWarrant` would send, in no particular order. */
  unsentSentenceIds: readonly string[];
  /** The songs with a change on its way to the server or to Apple Music. */
  pendingLibraryIds: ReadonlySet<string>;
  /** Changes that the server refused. Each stays until it is retried or dismissed. */
  failedChanges: readonly FailedChange[];
}

/**
 * Each action resolves once its change is stored on the device, online or not. The ones that need
 * the unlock reject with `unlock_required`.
 */
export interface SentenceApi {
  store: StoreApi<SentenceStoreState>;
  /** Also skips `song` if it is the current one. Does nothing if it is already banished. */
  createSentence(song: SongDetails): Promise<void>;
  revokeSentence(sentenceId: string): Promise<void>;
  /** Rejects with `song_banished` if `song` has an awaiting or struck sentence. */
  createPardon(song: SongDetails): Promise<void>;
  deletePardon(libraryId: string): Promise<void>;
  submitWarrant(): Promise<void>;
  retryChange(changeId: string): Promise<void>;
  dismissChange(changeId: string): Promise<void>;
}
