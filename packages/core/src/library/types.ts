import type { StoreApi } from 'zustand/vanilla';

import type { AppErrorCode } from '../errors';
import type { LibrarySong } from '../songs';

export type ScanStatus =
  | { type: 'idle' }
  /** `totalCount` is null until the first page arrives. */
  | { type: 'scanning'; readCount: number; totalCount: number | null }
  /** The scan found an empty library, or lost more than a fifth of it. Nothing has changed yet. */
  | { type: 'needsConfirmation'; previousCount: number; foundCount: number }
  | { type: 'failed'; errorCode: AppErrorCode };

export interface ScanSummary {
  completedAt: number;
  songCount: number;
  addedCount: number;
  removedCount: number;
}

export interface LibraryState {
  scan: ScanStatus;
  /** Null until a complete scan has been applied on this device. */
  lastScan: ScanSummary | null;
}

export interface LibraryApi {
  store: StoreApi<LibraryState>;
  /** Runs a full scan now, or resumes an interrupted one. The outcome is in the store. */
  scanLibrary(): Promise<void>;
  /** Answers `needsConfirmation`. */
  resolveScanConfirmation(isAccepted: boolean): Promise<void>;
  /** Reads the phone's copy, and asks Apple for the rest. Omits songs that neither has. */
  getSongs(libraryIds: readonly string[]): Promise<LibrarySong[]>;
  /** Like `getSongs`, but never asks Apple. */
  getKnownSongs(libraryIds: readonly string[]): Promise<LibrarySong[]>;
  /** Lists the songs that are in the library but cannot play. */
  listUnplayableSongs(): Promise<LibrarySong[]>;
}
