import type { Unsubscribe } from './clock-port';

export type MusicAuthorization = 'notDetermined' | 'denied' | 'restricted' | 'authorized';

export interface MusicSubscription {
  canPlay: boolean;
  isSyncLibraryEnabled: boolean;
}

export interface AppleMusicRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** The path and query, such as `/v1/me/library/songs?limit=100`. */
  path: string;
  body?: unknown;
}

export interface AppleMusicResponse {
  status: number;
  /** The parsed JSON body, or null if there is none. */
  body: unknown;
}

/** Resolves for every HTTP status. Rejects with `network_unavailable` if no response arrives. */
export type AppleMusicTransport = (request: AppleMusicRequest) => Promise<AppleMusicResponse>;

export interface QueueItem {
  entryId: string;
  libraryId: string;
}

/** An item that the player left out of its queue. */
export interface RejectedItem {
  entryId: string;
  /** `unavailable`: Apple says that it cannot play. `unresolved`: this device cannot load it now. */
  reason: 'unavailable' | 'unresolved';
}

export interface PlayerState {
  /** `idle`: no queue is loaded. `ended`: the last item of the queue finished. */
  status: 'idle' | 'loading' | 'playing' | 'paused' | 'ended';
  /**
   * The submitted `entryId` of the current item, whatever ID the platform reports. When `ended`,
   * the last item. When `idle` after a relaunch, the last item that the adapter saw, if it knows.
   */
  entryId: string | null;
  offsetMs: number;
}

export type PlayerEvent =
  /** Sent when the status or item changes, and at least once a second while playing. */
  | { type: 'state'; state: PlayerState }
  /** The item could not play. The player has stopped; it never moves past a failed item. */
  | { type: 'failure'; entryId: string; reason: 'unavailable' | 'failed' | 'subscription' };

/**
 * A queue of at most 100 items that plays in order, also while JavaScript is suspended, so events
 * can be missed. An item before the current one has ended or was skipped by the listener. Callers
 * await each command before the next. Commands reject with an `AppError`: `playback_failed`
 * (including a preparation timeout), `interaction_required` or `subscription_required`.
 */
export interface PlayerPort {
  /**
   * Replaces the queue and leaves it paused at `offsetMs` of `items[0]`. If `items[0]` is rejected,
   * nothing is loaded and the player is idle.
   */
  loadQueue(items: readonly QueueItem[], offsetMs: number): Promise<RejectedItem[]>;
  /**
   * Makes `items` follow the current item, without interrupting it. Usually `items` is the queued
   * list plus one, so adapters apply the difference. They may drop earlier items to bound the queue.
   */
  setUpcomingItems(items: readonly QueueItem[]): Promise<RejectedItem[]>;
  play(): Promise<void>;
  pause(): Promise<void>;
  /** Moves to the next item and stays playing or paused. Called only if a next item exists. */
  skipToNext(): Promise<void>;
  seekTo(offsetMs: number): Promise<void>;
  /** Stops and forgets the queue. The state becomes idle, with no `entryId`. */
  stop(): Promise<void>;
  getState(): Promise<PlayerState>;
  subscribe(listener: (event: PlayerEvent) => void): Unsubscribe;
}

/** Edits playlists that this app created. Commands reject with `playlist_update_failed`. */
export interface PlaylistPort {
  /** Returns the IDs of the playlists named `name`. A new playlist can be missing for a while. */
  findPlaylistIds(name: string): Promise<string[]>;
  createPlaylist(name: string, description: string): Promise<string>;
  /** The next two resolve to false if the playlist no longer exists. Both are idempotent. */
  addSongs(playlistId: string, libraryIds: readonly string[]): Promise<boolean>;
  removeSongs(playlistId: string, libraryIds: readonly string[]): Promise<boolean>;
}

export interface MusicPort {
  getAuthorization(): Promise<MusicAuthorization>;
  /** In a browser, call it from a click; it rejects with `popup_blocked` if no popup opens. */
  requestAuthorization(): Promise<MusicAuthorization>;
  /** Rejects when offline. */
  getSubscription(): Promise<MusicSubscription>;
  subscribeToSubscription(listener: (subscription: MusicSubscription) => void): Unsubscribe;
  /** Returns the library IDs of the songs that play offline. Empty where nothing is downloaded. */
  listDownloadedLibraryIds(): Promise<string[]>;
  sendRequest: AppleMusicTransport;
  player: PlayerPort;
  /** Null on every platform but iOS, the only one that can remove a playlist entry. */
  playlists: PlaylistPort | null;
  /** Releases listeners and timers. If `isSigningOut`, also forgets a browser's Apple Music token. */
  dispose(options: { isSigningOut: boolean }): Promise<void>;
}

export interface MusicPortContext {
  /** Fetches a MusicKit JS developer token from the Regnal server. */
  getDeveloperToken(): Promise<string>;
}
