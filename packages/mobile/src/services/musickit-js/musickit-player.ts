import { AppError, getErrorCode } from '@regnal/core/errors';
import type {
  PlayerEvent,
  PlayerPort,
  PlayerState,
  QueueItem,
  RejectedItem,
  Unsubscribe,
} from '@regnal/core/ports';

import { IDLE_STATE, isActive } from '../player-state';
import type { MusicKitApi } from './musickit-api';
import type { MusicKitEnvironment } from './musickit-environment';
import type { MusicKitSession } from './musickit-session';
import { getMusicKitErrorCode } from './musickit-types';
import { PreviewError, SharedPlayer, SongPlayback } from './song-playback';

type FailureReason = Extract<PlayerEvent, { type: 'failure' }>['reason'];

function isAutoplayBlocked(error: unknown): boolean {
  return (
    getMusicKitErrorCode(error) === 'USER_INTERACTION_REQUIRED' ||
    (error as Error | null)?.name === 'NotAllowedError'
  );
}

function isSubscriptionError(error: unknown): boolean {
  return (
    getErrorCode(error) === 'subscription_required' ||
    getMusicKitErrorCode(error) === 'SUBSCRIPTION_ERROR'
  );
}

function rejectCommand(error: unknown): never {
  throw new AppError('playback_failed', 'A MusicKit JS command failed', { cause: error });
}

function omitItems(items: readonly QueueItem[], rejectedItems: RejectedItem[]): QueueItem[] {
  const rejectedEntryIds = new Set(rejectedItems.map((item) => item.entryId));
  return items.filter((item) => !rejectedEntryIds.has(item.entryId));
}

/**
 * Keeps the queue itself and gives MusicKit one song at a time. MusicKit's own queue merges
 * repeated IDs and drops or passes songs that it cannot play, and core would count those as played.
 */
export class MusicKitPlayer implements PlayerPort {
  private readonly listeners = new Set<(event: PlayerEvent) => void>();
  private readonly sharedPlayer: SharedPlayer;
  private current: { item: QueueItem; playback: SongPlayback } | null = null;
  private upcomingItems: readonly QueueItem[] = [];
  private state = IDLE_STATE;

  constructor(
    private readonly environment: MusicKitEnvironment,
    session: MusicKitSession,
    private readonly api: MusicKitApi,
  ) {
    this.sharedPlayer = new SharedPlayer(session, environment.clock);
  }

  async loadQueue(items: readonly QueueItem[], offsetMs: number): Promise<RejectedItem[]> {
    await this.stop();
    const rejectedItems = await this.findRejectedItems(items);
    const [firstItem, ...upcomingItems] = omitItems(items, rejectedItems);
    if (!firstItem || firstItem !== items[0]) return rejectedItems;

    this.upcomingItems = upcomingItems;
    // Loading ahead lets `play` start within the click. If it fails, `play` retries and reports.
    await this.selectItem(firstItem, 'paused', offsetMs).load().catch(this.environment.logError);
    return rejectedItems;
  }

  async setUpcomingItems(items: readonly QueueItem[]): Promise<RejectedItem[]> {
    const queuedEntryIds = new Set(this.upcomingItems.map((item) => item.entryId));
    // The player may have advanced into `items` since the caller listed them.
    const currentIndex = items.findIndex((item) => item.entryId === this.state.entryId);
    this.upcomingItems = items.slice(currentIndex + 1);

    const newItems = this.upcomingItems.filter((item) => !queuedEntryIds.has(item.entryId));
    const rejectedItems = (await this.findRejectedItems(newItems)).filter(
      ({ entryId }) => entryId !== this.state.entryId,
    );
    this.upcomingItems = omitItems(this.upcomingItems, rejectedItems);
    return rejectedItems;
  }

  async play(): Promise<void> {
    const { item } = this.requireCurrent();
    if (this.state.status === 'playing') return;
    if (this.state.status === 'ended') this.selectItem(item, 'loading', 0);
    await this.startCurrentItem();
  }

  async pause(): Promise<void> {
    if (!isActive(this.state)) return;
    this.updateState({ status: 'paused' });
    await this.requireCurrent().playback.pause().catch(rejectCommand);
  }

  async skipToNext(): Promise<void> {
    if (!this.moveToNextItem(isActive(this.state))) {
      throw new AppError('playback_failed', 'skipToNext needs a next item');
    }
  }

  async seekTo(offsetMs: number): Promise<void> {
    const { item, playback } = this.requireCurrent();
    if (playback.hasStarted) {
      await playback.seekTo(offsetMs).catch(rejectCommand);
      if (playback === this.current?.playback) this.updateState({ offsetMs });
    } else {
      this.moveToItem(item, isActive(this.state), offsetMs);
    }
  }

  async stop(): Promise<void> {
    if (!this.current) return;
    const release = this.releaseCurrentItem();
    this.upcomingItems = [];
    this.updateState(IDLE_STATE);
    await release;
  }

  async getState(): Promise<PlayerState> {
    return this.state;
  }

  subscribe(listener: (event: PlayerEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** If the lookup fails, every item is accepted: one that cannot play still fails in its turn. */
  private async findRejectedItems(items: readonly QueueItem[]): Promise<RejectedItem[]> {
    try {
      return await this.api.findRejectedItems(items);
    } catch (error) {
      this.environment.logError(error);
      return [];
    }
  }

  private selectItem(
    item: QueueItem,
    status: PlayerState['status'],
    offsetMs: number,
  ): SongPlayback {
    void this.releaseCurrentItem();
    const playback = new SongPlayback(this.sharedPlayer, item.libraryId, offsetMs, {
      onProgress: (status, offsetMs) => this.updateState({ status, offsetMs }),
      onEnd: () => {
        if (!this.moveToNextItem(true)) this.selectItem(item, 'ended', this.state.offsetMs);
      },
      onError: (error) => void this.failCurrentItem(error),
    });
    this.current = { item, playback };
    this.updateState({ status, entryId: item.entryId, offsetMs });
    return playback;
  }

  private async releaseCurrentItem(): Promise<void> {
    const playback = this.current?.playback;
    this.current = null;
    await playback?.release().catch(this.environment.logError);
  }

  /** Returns false if there is no next item. */
  private moveToNextItem(shouldPlay: boolean): boolean {
    const [nextItem, ...laterItems] = this.upcomingItems;
    if (!nextItem) return false;
    this.upcomingItems = laterItems;
    this.moveToItem(nextItem, shouldPlay, 0);
    return true;
  }

  /** Does not wait for the audio, so that a run of skips loads few of the skipped songs. */
  private moveToItem(item: QueueItem, shouldPlay: boolean, offsetMs: number): void {
    this.selectItem(item, shouldPlay ? 'loading' : 'paused', offsetMs);
    if (shouldPlay) this.startCurrentItem().catch(this.environment.logError);
  }

  /** Rejects only if the autoplay policy blocks the audio. Other errors become a failure event. */
  private async startCurrentItem(): Promise<void> {
    const { playback } = this.requireCurrent();
    if (this.state.status !== 'loading') this.updateState({ status: 'loading' });
    try {
      await playback.play();
    } catch (error) {
      if (playback !== this.current?.playback) return;
      if (!isAutoplayBlocked(error)) return this.failCurrentItem(error);
      this.updateState({ status: 'paused' });
      throw new AppError('interaction_required', 'The autoplay policy blocked playback', {
        cause: error,
      });
    }
  }

  private async failCurrentItem(error: unknown): Promise<void> {
    this.environment.logError(error);
    const { item } = this.requireCurrent();
    this.selectItem(item, 'paused', this.state.offsetMs);
    const reason = await this.getFailureReason(error);
    this.emit({ type: 'failure', entryId: item.entryId, reason });
  }

  private async getFailureReason(error: unknown): Promise<FailureReason> {
    if (getMusicKitErrorCode(error) === 'CONTENT_UNAVAILABLE') return 'unavailable';
    if (isSubscriptionError(error)) return 'subscription';
    if (!(error instanceof PreviewError)) return 'failed';
    const subscription = await this.api.getSubscription().catch(this.environment.logError);
    return subscription?.canPlay === false ? 'subscription' : 'failed';
  }

  private requireCurrent(): { item: QueueItem; playback: SongPlayback } {
    if (!this.current) throw new AppError('playback_failed', 'No queue is loaded');
    return this.current;
  }

  private updateState(change: Partial<PlayerState>): void {
    this.state = { ...this.state, ...change };
    this.emit({ type: 'state', state: this.state });
  }

  private emit(event: PlayerEvent): void {
    this.listeners.forEach((listener) => listener(event));
  }
}
