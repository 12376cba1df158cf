import type { AxiosAdapter } from 'axios';
import type { StoreApi } from 'zustand/vanilla';

import type { Sentence } from '../api/generated';
import type { AppErrorCode } from '../errors';
import type { ClockPort } from '../ports';
import type { MacLibraryErrorCode, MacLibraryPort, MacTrack } from './mac-library-port';

/** One durable string. `write` is atomic, and resolves once the value would survive a crash. */
export interface ValueStore {
  /** Resolves to null if there is no value, and rejects if the value is unreadable. */
  read(): Promise<string | null>;
  write(value: string): Promise<void>;
  delete(): Promise<void>;
}

export interface CompanionPorts {
  apiUrl: string;
  /** The axios adapter for requests to `apiUrl`. Defaults to the platform's own. */
  httpAdapter?: AxiosAdapter;
  clock: ClockPort;
  /** Shown in the phone's list of paired Macs. */
  deviceName: string;
  /** A UUID that is constant for this installation. The server limits pairing attempts by it. */
  installationId: string;
  tokenStore: ValueStore;
  journalStore: ValueStore;
  library: MacLibraryPort;
  logError(error: unknown): void;
}

/** Why the listener has to pick the track. */
export type AmbiguityReason =
  | 'multiple_matches'
  | 'similar_only'
  | 'shared_match'
  | 'duplicate_on_phone'
  | 'duplicate_unchecked'
  | 'added_later'
  | 'local_only'
  /** There is no candidate, but so many songs are absent that Music may still be syncing. */
  | 'mostly_absent';

export type TrackMatch =
  | { type: 'certain'; track: MacTrack }
  | { type: 'ambiguous'; reason: AmbiguityReason; candidates: MacTrack[] }
  | { type: 'absent' };

/** What execution does for one sentence. */
export type RowAction = { type: 'delete'; track: MacTrack } | { type: 'report_absent' };

/** A row's action by ID. A null `persistentId` says that the song is not in the library. */
export interface TrackSelection {
  sentenceId: string;
  persistentId: string | null;
}

export type RowOutcome =
  /** These three are reported to the server. */
  | 'deleted'
  | 'not_found'
  | 'failed'
  /** The sentence was revoked or settled after the queue was loaded. */
  | 'not_awaiting'
  | 'claimed_elsewhere'
  /** The match is no longer the confirmed one. The row stays in its warrant. */
  | 'changed'
  /** Execution ended on an error. The journal settles the row at the next `loadQueue`. */
  | 'interrupted';

export type RowStatus = 'idle' | 'waiting' | 'running' | RowOutcome;

export interface QueueRow {
  warrantId: string;
  sentence: Sentence;
  match: TrackMatch;
  /** Null while an ambiguous row has no pick. Execution skips such a row. */
  action: RowAction | null;
  status: RowStatus;
}

export type CompanionErrorCode = AppErrorCode | MacLibraryErrorCode;

export interface RecoveredDeletion {
  title: string;
  isDeleted: boolean;
}

export interface CompanionState {
  /** `blocked`: the queue could not be loaded, and `errorCode` says why. */
  phase: 'loading' | 'unpaired' | 'blocked' | 'review' | 'executing' | 'finished';
  errorCode: CompanionErrorCode | null;
  rows: QueueRow[];
  isStopRequested: boolean;
  /** An interrupted deletion that the latest `loadQueue` settled. */
  recoveredDeletion: RecoveredDeletion | null;
}

/** Commands run one at a time, and report failures through `errorCode` instead of rejecting. */
export interface CompanionCommands {
  /** Settles an interrupted deletion, then fetches and matches the pending rows. Call at launch. */
  loadQueue(): Promise<void>;
  pair(code: string): Promise<void>;
  unpair(): Promise<void>;
  /** Ignored unless the row is ambiguous and the track is a candidate that no other row uses. */
  pickTrack(selection: TrackSelection): Promise<void>;
  clearPick(sentenceId: string): Promise<void>;
  /** Executes the rows whose action is still the one in `confirmedSelections`. */
  executeWarrant(confirmedSelections: TrackSelection[]): Promise<void>;
  /** Ends the execution after the current row. */
  stopExecution(): Promise<void>;
}

export interface Companion extends CompanionCommands {
  store: StoreApi<CompanionState>;
  /** Stops polling, and resolves when the current row has finished. */
  dispose(): Promise<void>;
}
