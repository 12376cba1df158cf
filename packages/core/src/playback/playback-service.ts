import type { StoreApi } from 'zustand/vanilla';

import type { RemotePlayback } from '../api/generated';
import { CoalescedTask, TaskQueue } from '../async';
import type { MusicPort, PlayerEvent, Unsubscribe } from '../ports';
import { getLibraryId, type ReignMergeResult } from '../reign';
import {
  CONSUMPTION_OFFSET_MS,
  PlaybackEngine,
  type PlaybackEngineOptions,
} from './playback-engine';
import type { PlaybackApi, PlaybackProgress, PlaybackState } from './types';

/** A client that closes while playing never says so, and "Playing on…" must not stay forever. */
const REMOTE_NOTICE_TIMEOUT_MS = 10 * 60_000;

interface PlaybackServiceOptions extends PlaybackEngineOptions {
  listDownloadedLibraryIds: MusicPort['listDownloadedLibraryIds'];
  /** Resolves when the whole reign has loaded. */
  waitUntilLoaded(): Promise<void>;
  /** Throws if this client may not control playback. */
  assertCanPlay(): void;
  hasSubscription(): boolean;
  logError(error: unknown): void;
}

/** Serializes everything that acts on playback: the listener, the player, merges and the network. */
export class PlaybackService implements PlaybackApi {
  readonly store: StoreApi<PlaybackState>;
  readonly progressStore: StoreApi<PlaybackProgress>;
  private readonly engine: PlaybackEngine;
  private readonly queue = new TaskQueue();
  private readonly refreshTask = new CoalescedTask(() => this.enqueue(() => Promise.resolve()));
  private isOrderChanged = true;
  private unsubscribeFromPlayer: Unsubscribe | null = null;
  private cancelNoticeTimer: Unsubscribe | null = null;

  constructor(private readonly options: PlaybackServiceOptions) {
    this.engine = new PlaybackEngine(options);
    this.store = options.nowPlaying.store;
    this.progressStore = options.nowPlaying.progressStore;
  }

  /** Call once the reign has loaded, before any other task runs. */
  async start(): Promise<void> {
    await this.engine.restore();
    this.unsubscribeFromPlayer = this.options.player.subscribe((event) => this.handleEvent(event));
  }

  async stop(): Promise<void> {
    this.unsubscribeFromPlayer?.();
    this.cancelNoticeTimer?.();
    await this.queue.waitUntilIdle();
    await this.options.player.stop();
  }

  play = (): Promise<void> =>
    this.enqueueAction(() =>
      this.options.hasSubscription()
        ? this.engine.play()
        : this.engine.pause('subscriptionRequired'),
    );

  pause = (): Promise<void> => this.enqueue(() => this.engine.pause());

  skip = (): Promise<void> => this.enqueueAction(() => this.engine.skip());

  seekTo = (offsetMs: number): Promise<void> =>
    this.enqueueAction(() => this.engine.seekTo(Math.max(0, offsetMs)));

  /**
   * Runs `createSentence`, and skips the song if it is the current one. Both happen in one commit, and the
   * entry is consumed first, while it is still eligible.
   */
  skipSong(libraryId: string, createSentence: () => void): Promise<void> {
    const { nowPlaying, reign } = this.options;
    return this.enqueue(async () => {
      const { entryId } = nowPlaying;
      const isCurrent = entryId !== null && getLibraryId(entryId) === libraryId;
      if (isCurrent) reign.consumeEntry(entryId);
      createSentence();
      if (isCurrent) await this.engine.skip();
    });
  }

  /** Catches up with the player, which may have moved while JavaScript was suspended. */
  refresh(): Promise<void> {
    return this.refreshTask.run();
  }

  /** Stores the exact offset, and offers it to other clients, before the app is suspended. */
  saveProgress(): Promise<void> {
    const { nowPlaying } = this.options;
    return this.enqueue(async () => {
      nowPlaying.saveOffset();
      if (nowPlaying.isActive) nowPlaying.markChanged();
    });
  }

  handleOrderChange(): void {
    this.isOrderChanged = true;
    this.options.planner.handleOrderChange();
    this.engine.invalidateWindow();
    this.refresh().catch(this.options.logError);
  }

  handleConnectivityChange(isOnline: boolean): Promise<void> {
    const { planner, listDownloadedLibraryIds } = this.options;
    return this.enqueue(async () => {
      planner.setDownloadedSongs(isOnline ? null : await listDownloadedLibraryIds());
      this.engine.invalidateWindow();
      if (isOnline) this.clearNotice('noDownloadedSongs');
    });
  }

  handleSubscriptionChange(): Promise<void> {
    return this.enqueue(async () => {
      if (this.options.hasSubscription()) this.clearNotice('subscriptionRequired');
      else await this.engine.pause('subscriptionRequired');
    });
  }

  /**
   * Follows another client. Its start pauses this one, unless this one started later. Otherwise a
   * merge never interrupts the playing song.
   */
  applyRemoteState(remote: RemotePlayback | null, merge: ReignMergeResult): Promise<void> {
    const { nowPlaying } = this.options;
    const hadEntry = nowPlaying.entryId !== null;
    const foreign = remote && !remote.isOwnSession ? remote : null;
    const pointer = hadEntry ? foreign : remote;
    return this.enqueue(async () => {
      const isTakeOver = foreign?.isPlaying === true && !nowPlaying.hasUnsentStart;
      if (isTakeOver) await this.engine.pause();
      if (nowPlaying.isActive) return;
      if (foreign) this.showRemoteClient(foreign);

      if (pointer && this.canFollow(pointer)) {
        await this.engine.moveTo(pointer.entryId, pointer.offsetMs);
        nowPlaying.discardUnsentChange();
      } else if (merge.isReplaced || merge.consumedEntryIds.includes(nowPlaying.entryId ?? '')) {
        await this.engine.moveTo(null);
      }
      if (isTakeOver) nowPlaying.discardUnsentChange();
    });
  }

  /** A consumed entry at an early offset was skipped or finished after that offset was reported. */
  private canFollow({ entryId, offsetMs }: RemotePlayback): boolean {
    const { reign } = this.options;
    const isOutdated = reign.order.isConsumed(entryId) && offsetMs < CONSUMPTION_OFFSET_MS;
    return reign.isResumable(entryId) && !isOutdated;
  }

  private showRemoteClient({ isPlaying, clientType }: RemotePlayback): void {
    this.store.setState({ remoteClientType: isPlaying ? clientType : null });
    this.cancelNoticeTimer?.();
    this.cancelNoticeTimer = this.options.clock.startTimer(REMOTE_NOTICE_TIMEOUT_MS, () =>
      this.store.setState({ remoteClientType: null }),
    );
  }

  private clearNotice(notice: PlaybackState['notice']): void {
    if (this.store.getState().notice === notice) this.store.setState({ notice: null });
  }

  private handleEvent(event: PlayerEvent): void {
    const { playerQueue, nowPlaying, logError } = this.options;
    if (event.type === 'state') {
      this.engine.consumePlayedEntries(event.state);
      this.refresh().catch(logError);
      return;
    }
    this.enqueue(async () => {
      const isStale = event.entryId !== nowPlaying.entryId && !playerQueue.includes(event.entryId);
      if (!isStale) await this.engine.handleFailure(event.entryId, event.reason);
    }).catch(logError);
  }

  private enqueueAction(action: () => Promise<void>): Promise<void> {
    return this.enqueue(() => {
      this.options.assertCanPlay();
      return action();
    });
  }

  /** Runs `task` on the player's latest state, then brings the player and storage up to date. */
  private enqueue(task: () => Promise<void>): Promise<void> {
    const { waitUntilLoaded, writer, logError } = this.options;
    return this.queue.run(async () => {
      await waitUntilLoaded();
      await this.engine.readPlayerState();
      await task();
      await this.replaceObsoleteEntry();
      await writer.commit();
      await this.engine.updateWindow().catch(logError);
      await writer.commit();
    });
  }

  private async replaceObsoleteEntry(): Promise<void> {
    const { nowPlaying, reign } = this.options;
    if (!this.isOrderChanged || nowPlaying.isActive) return;
    this.isOrderChanged = false;
    const { entryId } = nowPlaying;
    if (entryId === null || !reign.isResumable(entryId)) await this.engine.moveTo(null);
  }
}
