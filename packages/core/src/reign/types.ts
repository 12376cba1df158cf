import type { StoreApi } from 'zustand/vanilla';

import type { ReignSummary } from '../api/generated';

export interface ReignProgress {
  number: number;
  startedAt: string;
  /** Set once the last song has ended. */
  endedAt: string | null;
  position: number;
  totalEntryCount: number;
}

export interface ReignStoreState {
  /** Null until the first reign begins. */
  current: ReignProgress | null;
  /** The reigns before `current`, oldest first. */
  pastReigns: readonly ReignSummary[];
}

export interface ReignApi {
  store: StoreApi<ReignStoreState>;
  /** Resolves to false, and creates nothing, if no song is eligible. Needs the unlock. */
  beginNextReign(): Promise<boolean>;
  /** Returns the last 50 played songs, newest first. It changes with `position`. */
  listRecentLibraryIds(): Promise<string[]>;
}
