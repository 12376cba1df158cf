/** The part of MusicKit JS v3 that Regnal uses. Apple publishes no type definitions. */

export type PlaybackStateName =
  | 'none'
  | 'loading'
  | 'playing'
  | 'paused'
  | 'stopped'
  | 'ended'
  | 'seeking'
  | 'waiting'
  | 'stalled'
  | 'completed';

export type MusicKitEventName =
  'playbackStateDidChange' | 'playbackTimeDidChange' | 'mediaPlaybackError';

export interface MusicKitInstance {
  readonly isAuthorized: boolean;
  readonly musicUserToken: string | undefined;
  /** A value of `MusicKitGlobal.PlaybackStates`. */
  readonly playbackState: number;
  /** The next two are in seconds, and describe the loaded audio, which can be a preview. */
  readonly currentPlaybackTime: number;
  readonly currentPlaybackDuration: number;
  readonly nowPlayingItem: { attributes: { durationInMillis?: number } } | undefined;
  autoplayEnabled: boolean;
  /** Opens a popup, or leaves the page in a WebView. Never settles if the popup is blocked. */
  authorize(): Promise<string | undefined>;
  unauthorize(): Promise<void>;
  /** `startTime` is in seconds. */
  setQueue(options: { song: string; startTime: number; repeatMode: number }): Promise<unknown>;
  /** Throws if a song is already playing. */
  play(): Promise<void> | void;
  pause(): Promise<void> | void;
  stop(): Promise<void>;
  seekToTime(seconds: number): Promise<void>;
  addEventListener(name: MusicKitEventName, listener: (event: unknown) => void): void;
  removeEventListener(name: MusicKitEventName, listener: (event: unknown) => void): void;
}

export interface MusicKitConfiguration {
  developerToken: string;
  app: { name: string };
  suppressErrorDialog: boolean;
}

export interface MusicKitGlobal {
  readonly PlaybackStates: Readonly<Record<PlaybackStateName, number>>;
  readonly PlayerRepeatMode: { readonly none: number };
  configure(configuration: MusicKitConfiguration): Promise<MusicKitInstance>;
}

/** Reads the code of an `MKError`, or of a `mediaPlaybackError` event that wraps one. */
export function getMusicKitErrorCode(error: unknown): string | undefined {
  const value = error as { errorCode?: string; error?: { errorCode?: string } } | null | undefined;
  return value?.errorCode ?? value?.error?.errorCode;
}
