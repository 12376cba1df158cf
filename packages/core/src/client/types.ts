import type { StoreApi } from 'zustand/vanilla';

import type { AccountApi, PurchaseApi } from '../account/types';
import type { ClientType } from '../api/generated';
import type { AppErrorCode } from '../errors';
import type { LibraryApi } from '../library/types';
import type { PlaybackApi } from '../playback/types';
import type { PlaylistState } from '../playlists/types';
import type { ReignApi } from '../reign/types';
import type { SentenceApi } from '../sentences/types';

export type MusicAccessStatus =
  | 'checking'
  | 'notDetermined'
  | 'denied'
  | 'restricted'
  | 'noSubscription'
  | 'syncLibraryOff'
  /** Apple Music could not be reached, and no earlier answer is stored. */
  | 'unreachable'
  | 'granted';

export interface MusicAccessApi {
  store: StoreApi<{ status: MusicAccessStatus }>;
  /** Shows Apple's prompt. In a browser, call it directly from a click. */
  requestAccess(): Promise<void>;
  checkAccess(): Promise<void>;
}

export interface SyncState {
  /** `unreachable`: the device is online, but the server does not answer. Both retry unaided. */
  status: 'syncing' | 'upToDate' | 'offline' | 'unreachable';
  /** True once this device has read the account's state from the server. */
  hasServerState: boolean;
  /** Banishments, revocations, pardons and warrants that the server has not accepted yet. */
  unsentChangeCount: number;
  /** Why the server refused this device's reign, until it accepts it. */
  reignErrorCode: AppErrorCode | null;
}

export interface SyncApi {
  store: StoreApi<SyncState>;
  /** Sends and receives now. The outcome is in the store. */
  syncNow(): Promise<void>;
}

/**
 * One signed-in account on one device. On a phone, it imports the library as soon as music access
 * is granted and `hasServerState` is true, and begins Reign 1 unless the account has a reign.
 */
export interface RegnalClient {
  clientType: ClientType;
  account: AccountApi;
  /** Null where there is no purchase. */
  purchases: PurchaseApi | null;
  musicAccess: MusicAccessApi;
  library: LibraryApi;
  reign: ReignApi;
  playback: PlaybackApi;
  sentences: SentenceApi;
  playlistStore: StoreApi<PlaylistState>;
  sync: SyncApi;
}

export type SessionState =
  | { phase: 'loading' }
  /** `isExpired`: the server ended the session. Its unsent changes wait for the next sign-in. */
  | { phase: 'signedOut'; isExpired: boolean }
  | { phase: 'signedIn'; client: RegnalClient }
  /** `start` tries again. For `storage_corrupt`, `resetLocalData` recovers from the server. */
  | { phase: 'storageFailed'; errorCode: 'storage_unavailable' | 'storage_corrupt' };

/** The root of core. Actions reject with an `AppError`. */
export interface RegnalApp {
  store: StoreApi<SessionState>;
  /** Opens the stored session, if there is one. */
  start(): Promise<void>;
  /** Stops playback, timers and connections, and closes storage. */
  stop(): Promise<void>;
  /** Rejects with `invalid_email` before sending a malformed address. */
  requestSignInLink(email: string): Promise<void>;
  /** Signs in, switches account, or completes `linkEmail`, as the token's purpose requires. */
  verifySignInLink(token: string): Promise<void>;
  /** Resolves without a change if the listener cancels. */
  signInWithApple(): Promise<void>;
  /** Works offline. Unsent changes stay on the device until that account signs in again. */
  signOut(): Promise<void>;
  /** If it rejects but the server did delete the account, a later sync finishes the deletion. */
  deleteAccount(): Promise<void>;
  /** Deletes this account's data on the device, and reads it again from the server. */
  resetLocalData(): Promise<void>;
}
