import { TaskQueue } from '@regnal/core/async';
import { AppError } from '@regnal/core/errors';
import type { ClockPort } from '@regnal/core/ports';

import { withTimeout } from '../with-timeout';
import type { ConfiguredMusicKit, MusicKitSession } from './musickit-session';
import type { MusicKitInstance } from './musickit-types';

const COMMAND_TIMEOUT_MS = 15_000;
const MAX_PREVIEW_DURATION_MS = 95_000;
/** A song's audio and its metadata can differ in duration by a little. */
const DURATION_TOLERANCE_MS = 5_000;

/** MusicKit JS plays a preview, with no error, when it lacks a subscription or a DRM module. */
export class PreviewError extends Error {}

export interface SongListener {
  onProgress(status: 'loading' | 'playing' | 'paused', offsetMs: number): void;
  onEnd(): void;
  /** Reports a failure after the audio started. Until then, `play` rejects. */
  onError(error: unknown): void;
}

/** MusicKit's single player, which each `SongPlayback` uses in turn. */
export class SharedPlayer {
  /** The playback whose song MusicKit loaded last. */
  owner: SongPlayback | null = null;
  private readonly commands = new TaskQueue();

  constructor(
    readonly session: MusicKitSession,
    private readonly clock: ClockPort,
  ) {}

  /** MusicKit fails on overlapping commands, and some of them never settle. */
  runCommand(name: string, command: () => Promise<void>): Promise<void> {
    return this.commands.run(() =>
      withTimeout(
        this.clock,
        COMMAND_TIMEOUT_MS,
        command(),
        () => new AppError('playback_failed', `${name} exceeded ${COMMAND_TIMEOUT_MS} ms`),
      ),
    );
  }
}

function isPreview(music: MusicKitInstance): boolean {
  const audioDurationMs = music.currentPlaybackDuration * 1_000;
  const songDurationMs = music.nowPlayingItem?.attributes.durationInMillis ?? 0;
  return (
    audioDurationMs > 0 &&
    audioDurationMs <= MAX_PREVIEW_DURATION_MS &&
    songDurationMs - audioDurationMs > DURATION_TOLERANCE_MS
  );
}

/** One attempt to play one song. After `release`, it reports nothing and its commands do nothing. */
export class SongPlayback {
  /** True from the first audio on. Earlier events can belong to the previous song. */
  hasStarted = false;

  private loaded: ConfiguredMusicKit | null = null;
  private pendingStart: { resolve(): void; reject(error: unknown): void } | null = null;
  private shouldPlay = false;
  private isReleased = false;

  constructor(
    private readonly player: SharedPlayer,
    private readonly libraryId: string,
    private offsetMs: number,
    private readonly listener: SongListener,
  ) {}

  load(): Promise<void> {
    return this.player.runCommand('load', () => this.loadSong());
  }

  /** Resolves when the audio plays, or when a later `pause` or `release` makes it needless. */
  play(): Promise<void> {
    this.shouldPlay = true;
    return this.player.runCommand('play', async () => {
      await this.loadSong();
      if (this.shouldPlay && this.loaded) await this.startAudio(this.loaded);
    });
  }

  pause(): Promise<void> {
    this.shouldPlay = false;
    return this.player.runCommand('pause', async () => {
      if (this.hasStarted && !this.isReleased) await this.loaded?.music.pause();
    });
  }

  /** MusicKit can seek only after `hasStarted`. */
  seekTo(offsetMs: number): Promise<void> {
    return this.player.runCommand('seek', async () => {
      this.offsetMs = offsetMs;
      if (!this.isReleased) await this.loaded?.music.seekToTime(offsetMs / 1_000);
    });
  }

  release(): Promise<void> {
    this.isReleased = true;
    this.shouldPlay = false;
    return this.player.runCommand('stop', async () => {
      this.removeListeners();
      await this.loaded?.music.stop();
    });
  }

  private async loadSong(): Promise<void> {
    if (this.isReleased || this.player.owner === this) return;
    const configured = await this.player.session.configure();
    if (this.isReleased) return;
    const { musicKit, music } = configured;
    if (!music.isAuthorized) throw new AppError('subscription_required', 'No user token is set');
    this.removeListeners();
    this.hasStarted = false;
    await music.setQueue({
      song: this.libraryId,
      startTime: this.offsetMs / 1_000,
      repeatMode: musicKit.PlayerRepeatMode.none,
    });
    // Also after a timeout, so that the playback whose song this one displaced loads it again.
    this.player.owner = this;
    if (this.isReleased) return;
    this.loaded = configured;
    music.addEventListener('playbackStateDidChange', this.handleChange);
    music.addEventListener('playbackTimeDidChange', this.handleChange);
    music.addEventListener('mediaPlaybackError', this.handleError);
  }

  private async startAudio({ musicKit, music }: ConfiguredMusicKit): Promise<void> {
    if (music.playbackState === musicKit.PlaybackStates.playing) return this.handleChange();
    await new Promise<void>((resolve, reject) => {
      this.pendingStart = { resolve, reject };
      Promise.resolve(music.play()).catch(reject);
    }).finally(() => {
      this.pendingStart = null;
    });
  }

  private removeListeners(): void {
    const music = this.loaded?.music;
    music?.removeEventListener('playbackStateDidChange', this.handleChange);
    music?.removeEventListener('playbackTimeDidChange', this.handleChange);
    music?.removeEventListener('mediaPlaybackError', this.handleError);
  }

  private readonly handleChange = (): void => {
    if (!this.loaded) return;
    const { music } = this.loaded;
    const states = this.loaded.musicKit.PlaybackStates;
    const state = music.playbackState;

    if (state === states.playing) {
      if (isPreview(music)) return this.handleError(new PreviewError('The audio is a preview'));
      this.hasStarted = true;
      this.pendingStart?.resolve();
    }
    if (!this.hasStarted || this.isReleased) return;

    switch (state) {
      case states.playing:
        this.offsetMs = Math.round(music.currentPlaybackTime * 1_000);
        return this.listener.onProgress('playing', this.offsetMs);
      case states.paused:
        // An audio element pauses just before it ends.
        if (music.currentPlaybackTime >= music.currentPlaybackDuration) return;
        this.offsetMs = Math.round(music.currentPlaybackTime * 1_000);
        return this.listener.onProgress('paused', this.offsetMs);
      case states.stopped:
        this.player.owner = null;
        return this.listener.onProgress('paused', this.offsetMs);
      case states.waiting:
      case states.stalled:
        return this.listener.onProgress(this.shouldPlay ? 'loading' : 'paused', this.offsetMs);
      case states.ended:
      case states.completed:
        return this.listener.onEnd();
    }
  };

  private readonly handleError = (error: unknown): void => {
    if (this.pendingStart) this.pendingStart.reject(error);
    else if (this.hasStarted && !this.isReleased) this.listener.onError(error);
  };
}
