import type { ClockPort, Unsubscribe } from '@regnal/core/ports';
import type {
  MusicKitConfiguration,
  MusicKitEventName,
  MusicKitGlobal,
  MusicKitInstance,
  PlaybackStateName,
} from '@regnal/mobile/src/services/musickit-js/musickit-types';

import { ACCOUNT_PATH } from './account-resource';

const API_URL = 'https://api.music.apple.com';
const USER_TOKEN_KEY = 'music.mock.media-user-token';
const TIME_EVENT_INTERVAL_MS = 500;
const PREVIEW_DURATION_MS = 30_000;

/** Published values disagree, so these match none of them. */
const PLAYBACK_STATES: Record<PlaybackStateName, number> = {
  none: 100,
  loading: 101,
  playing: 102,
  paused: 103,
  stopped: 104,
  ended: 105,
  seeking: 106,
  waiting: 107,
  stalled: 108,
  completed: 109,
};

class MockMKError extends Error {
  constructor(readonly errorCode: string) {
    super(errorCode);
  }
}

export interface MockMusicKitOptions {
  clock: ClockPort;
  fetch(url: string, init: RequestInit): Promise<Response>;
  storage: Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;
  /** Apple's sign-in. Resolves to the user token, or to undefined if the listener cancels. */
  requestUserToken(): Promise<string | undefined>;
}

interface SongResource {
  id: string;
  attributes: { durationInMillis: number; playParams?: object };
}

/** A silent MusicKit JS v3, written from its documented interface and reported faults. */
export class MockMusicKit implements MusicKitGlobal {
  readonly PlaybackStates = PLAYBACK_STATES;
  readonly PlayerRepeatMode = { none: 0 };

  /** The library ID of each song whose audio started, in order. */
  readonly startedLibraryIds: string[] = [];
  /** By library ID: the `errorCode` with which `play` rejects, or `stall` for no audio or error. */
  readonly songFaults = new Map<string, string>();
  isAutoplayBlocked = false;
  /** Without DRM, as without a subscription, only previews play. */
  isDrmSupported = true;
  instance: MockMusicKitInstance | null = null;

  constructor(readonly options: MockMusicKitOptions) {}

  async configure({ developerToken }: MusicKitConfiguration): Promise<MusicKitInstance> {
    await this.instance?.stop();
    this.instance = new MockMusicKitInstance(this, developerToken);
    return this.instance;
  }

  saveUserToken(userToken: string): void {
    this.options.storage.setItem(USER_TOKEN_KEY, userToken);
  }
}

class MockMusicKitInstance implements MusicKitInstance {
  autoplayEnabled = true;
  nowPlayingItem: SongResource | undefined;
  state: PlaybackStateName = 'none';

  private readonly listeners = new Map<MusicKitEventName, Set<(event: unknown) => void>>();
  private queuedSong: SongResource | undefined;
  private isSubscribed = false;
  private durationMs = 0;
  private offsetMs = 0;
  private offsetUpdatedAt = 0;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly musicKit: MockMusicKit,
    readonly developerToken: string,
  ) {}

  get musicUserToken(): string | undefined {
    return this.musicKit.options.storage.getItem(USER_TOKEN_KEY) ?? undefined;
  }

  get isAuthorized(): boolean {
    return this.musicUserToken !== undefined;
  }

  get playbackState(): number {
    return PLAYBACK_STATES[this.state];
  }

  get currentPlaybackTime(): number {
    return this.getOffsetMs() / 1_000;
  }

  get currentPlaybackDuration(): number {
    return this.durationMs / 1_000;
  }

  async authorize(): Promise<string | undefined> {
    const userToken = this.musicUserToken ?? (await this.musicKit.options.requestUserToken());
    if (userToken) this.musicKit.saveUserToken(userToken);
    return userToken;
  }

  async unauthorize(): Promise<void> {
    this.musicKit.options.storage.removeItem(USER_TOKEN_KEY);
  }

  async setQueue({ song, startTime }: { song: string; startTime: number }): Promise<void> {
    const [{ data }, { meta }] = await Promise.all([
      this.fetchResource<{ data: SongResource[] }>(`/v1/me/library/songs?ids=${song}`),
      this.fetchResource<{ meta: { subscription: { active: boolean } } }>(ACCOUNT_PATH),
    ]);
    if (data.length === 0) throw new MockMKError('NOT_FOUND');
    await this.stop();
    // A withdrawn song is left out with no error.
    this.queuedSong = data.find((resource) => resource.attributes.playParams);
    this.isSubscribed = meta.subscription.active;
    this.offsetMs = startTime * 1_000;
  }

  async play(): Promise<void> {
    if (this.state === 'playing') {
      throw new Error('The play() method was called without a previous stop() or pause() call.');
    }
    const song = this.queuedSong;
    if (!song) return;
    if (this.musicKit.isAutoplayBlocked) throw new MockMKError('USER_INTERACTION_REQUIRED');
    if (!this.nowPlayingItem) {
      this.setState('loading');
      const fault = this.musicKit.songFaults.get(song.id);
      if (fault === 'stall') return;
      if (fault) throw this.failPlayback(fault);
      const isFullSong = this.isSubscribed && this.musicKit.isDrmSupported;
      this.nowPlayingItem = song;
      this.durationMs = isFullSong ? song.attributes.durationInMillis : PREVIEW_DURATION_MS;
      this.musicKit.startedLibraryIds.push(song.id);
    }
    this.setState('playing');
  }

  pause(): void {
    if (this.state === 'playing') this.setState('paused');
  }

  async stop(): Promise<void> {
    if (this.state === 'none' || this.state === 'stopped') return;
    this.unloadSong('stopped');
  }

  async seekToTime(seconds: number): Promise<void> {
    if (!this.nowPlayingItem) return;
    const stateAfterSeek = this.state;
    this.setState('seeking');
    this.offsetMs = seconds * 1_000;
    this.setState(stateAfterSeek);
  }

  addEventListener(name: MusicKitEventName, listener: (event: unknown) => void): void {
    this.listeners.set(name, (this.listeners.get(name) ?? new Set()).add(listener));
  }

  removeEventListener(name: MusicKitEventName, listener: (event: unknown) => void): void {
    this.listeners.get(name)?.delete(listener);
  }

  /** Breaks the audio, as a lost license or stream does. */
  failPlayback(errorCode: string): MockMKError {
    const error = new MockMKError(errorCode);
    this.emit('mediaPlaybackError', error);
    this.unloadSong('stopped');
    return error;
  }

  private async fetchResource<T>(path: string): Promise<T> {
    const response = await this.musicKit.options.fetch(API_URL + path, {
      method: 'GET',
      headers: {
        Authorization: `Bearer ${this.developerToken}`,
        'Music-User-Token': this.musicUserToken ?? '',
      },
    });
    if (!response.ok) throw new MockMKError('REQUEST_ERROR');
    return JSON.parse(await response.text());
  }

  private getOffsetMs(): number {
    if (this.state !== 'playing') return this.offsetMs;
    const elapsedMs = this.musicKit.options.clock.now() - this.offsetUpdatedAt;
    return Math.min(this.offsetMs + elapsedMs, this.durationMs);
  }

  private setState(state: PlaybackStateName): void {
    this.offsetMs = this.getOffsetMs();
    this.offsetUpdatedAt = this.musicKit.options.clock.now();
    this.state = state;
    this.cancelTimer?.();
    if (state === 'playing') this.scheduleTimeEvent();
    this.emit('playbackStateDidChange', { state: this.playbackState });
  }

  private unloadSong(state: PlaybackStateName): void {
    this.nowPlayingItem = undefined;
    this.durationMs = 0;
    this.offsetMs = 0;
    this.setState(state);
  }

  private scheduleTimeEvent(): void {
    const delayMs = Math.min(TIME_EVENT_INTERVAL_MS, this.durationMs - this.getOffsetMs());
    this.cancelTimer = this.musicKit.options.clock.startTimer(delayMs, () => {
      if (this.getOffsetMs() < this.durationMs) {
        this.scheduleTimeEvent();
        this.emit('playbackTimeDidChange', { currentPlaybackTime: this.currentPlaybackTime });
      } else {
        this.setState('paused');
        this.setState('ended');
        this.unloadSong('completed');
      }
    });
  }

  private emit(name: MusicKitEventName, event: unknown): void {
    this.listeners.get(name)?.forEach((listener) => listener(event));
  }
}
