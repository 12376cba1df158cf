import type {
  ClockPort,
  PlayerEvent,
  PlayerPort,
  PlayerState,
  QueueItem,
  RejectedItem,
  Unsubscribe,
} from '@regnal/core';
import { AppError } from '@regnal/core/errors';

import { ListenerSet } from './listener-set';

const MAX_QUEUE_LENGTH = 100;
const PROGRESS_INTERVAL_MS = 1_000;
const PREPARATION_TIMEOUT_MS = 8_000;
const IDLE_STATE: PlayerState = { status: 'idle', entryId: null, offsetMs: 0 };

export type PlayerFailureReason = Extract<PlayerEvent, { type: 'failure' }>['reason'];

export interface PlayerSong {
  libraryId: string;
  durationMs: number;
  isPlayable: boolean;
  isDownloaded: boolean;
}

export interface FakePlayerOptions {
  clock: ClockPort;
  /** Omits the songs that the device cannot load. */
  findSongs(libraryIds: readonly string[]): Promise<readonly PlayerSong[]>;
  /** Offline, only downloaded songs load and start. Defaults to online. */
  device?: { readonly isOnline: boolean };
}

type LoadedItem = QueueItem & PlayerSong;

/** A silent queue player: songs end and advance as `clock` moves. */
export class FakePlayer implements PlayerPort {
  /** The library ID of each item that began to play, in order. */
  readonly startedLibraryIds: string[] = [];
  /** Asked whenever an item is about to play. A reason stops the player with a failure event. */
  getFailureReason: (libraryId: string) => PlayerFailureReason | null = () => null;
  /** While true, `loadQueue` rejects after the preparation timeout. */
  isPreparationStalled = false;
  /** While set, `play` rejects with this code. */
  playErrorCode: 'playback_failed' | 'interaction_required' | 'subscription_required' | null = null;
  /** While true, playback continues and every event is lost, as while JavaScript is suspended. */
  areEventsSuspended = false;

  private readonly listeners = new ListenerSet<PlayerEvent>();
  private items: LoadedItem[] = [];
  private index = 0;
  private status: PlayerState['status'] = 'idle';
  private offsetMs = 0;
  private offsetUpdatedAt = 0;
  private hasItemStarted = false;
  private cancelTimer: Unsubscribe | null = null;

  constructor(private readonly options: FakePlayerOptions) {}

  get currentItem(): QueueItem | null {
    return this.items[this.index] ?? null;
  }

  get upcomingItems(): readonly QueueItem[] {
    return this.items.slice(this.index + 1);
  }

  async loadQueue(items: readonly QueueItem[], offsetMs: number): Promise<RejectedItem[]> {
    assertQueueLength(items.length);
    await this.stop();
    const { loadedItems, rejectedItems } = await this.resolveItems(items);
    if (this.isPreparationStalled) {
      await new Promise<void>((resolve) =>
        this.options.clock.startTimer(PREPARATION_TIMEOUT_MS, resolve),
      );
      throw new AppError('playback_failed', `Preparation exceeded ${PREPARATION_TIMEOUT_MS} ms`);
    }
    const [firstItem] = loadedItems;
    if (firstItem && firstItem.entryId === items[0]?.entryId) {
      this.runCommand(() => {
        this.items = loadedItems;
        this.status = 'paused';
        this.selectItem(0);
        this.offsetMs = Math.min(offsetMs, firstItem.durationMs);
      });
    }
    return rejectedItems;
  }

  async setUpcomingItems(items: readonly QueueItem[]): Promise<RejectedItem[]> {
    assertQueueLength(items.length + 1);
    const { loadedItems, rejectedItems } = await this.resolveItems(items);
    this.updateOffset();
    const current = this.requireCurrentItem();
    // The player can advance into `items` while they resolve.
    const currentIndex = loadedItems.findIndex((item) => item.entryId === current.entryId);
    const upcomingItems = loadedItems.slice(currentIndex + 1);
    const keptItems = this.items.slice(0, this.index + 1).slice(-MAX_QUEUE_LENGTH);
    this.items = [...keptItems, ...upcomingItems];
    this.index = keptItems.length - 1;
    return rejectedItems;
  }

  async play(): Promise<void> {
    if (this.playErrorCode) throw new AppError(this.playErrorCode, 'playErrorCode is set');
    this.requireCurrentItem();
    this.runCommand(() => {
      if (this.status === 'ended') this.selectItem(this.index);
      this.startCurrentItem();
    });
  }

  async pause(): Promise<void> {
    this.runCommand(() => {
      if (this.status === 'playing') this.status = 'paused';
    });
  }

  async skipToNext(): Promise<void> {
    if (this.upcomingItems.length === 0) {
      throw new AppError('playback_failed', 'skipToNext needs a next item');
    }
    this.runCommand(() => this.moveToNextItem());
  }

  async seekTo(offsetMs: number): Promise<void> {
    this.runCommand(() => {
      this.offsetMs = Math.min(offsetMs, this.requireCurrentItem().durationMs);
    });
  }

  async stop(): Promise<void> {
    if (this.status === 'idle') return;
    this.runCommand(() => {
      this.items = [];
      this.status = 'idle';
      this.selectItem(0);
    });
  }

  async getState(): Promise<PlayerState> {
    this.updateOffset();
    return this.buildState();
  }

  subscribe(listener: (event: PlayerEvent) => void): Unsubscribe {
    return this.listeners.subscribe(listener);
  }

  /** Plays `durationMs` at once, across song ends, without moving the clock. */
  advancePlayback(durationMs: number): void {
    this.runCommand(() => this.playFor(durationMs));
  }

  /** Plays the rest of the current song at once. */
  finishCurrentItem(): void {
    this.runCommand(() => this.playFor(this.requireCurrentItem().durationMs - this.offsetMs));
  }

  /** Next on the lock screen. On the last item, it ends the queue. */
  pressRemoteNext(): void {
    this.runCommand(() => this.moveToNextItem());
  }

  /** Previous on the lock screen. On the first item, it restarts that item. */
  pressRemotePrevious(): void {
    this.runCommand(() => this.moveToItem(Math.max(0, this.index - 1)));
  }

  private async resolveItems(
    items: readonly QueueItem[],
  ): Promise<{ loadedItems: LoadedItem[]; rejectedItems: RejectedItem[] }> {
    const songs = await this.options.findSongs(items.map((item) => item.libraryId));
    const songsById = new Map(songs.map((song) => [song.libraryId, song]));
    const loadedItems: LoadedItem[] = [];
    const rejectedItems: RejectedItem[] = [];
    for (const { entryId, libraryId } of items) {
      const song = songsById.get(libraryId);
      if (!song || !this.isReachable(song)) rejectedItems.push({ entryId, reason: 'unresolved' });
      else if (!song.isPlayable) rejectedItems.push({ entryId, reason: 'unavailable' });
      else loadedItems.push({ ...song, entryId });
    }
    return { loadedItems, rejectedItems };
  }

  private isReachable(song: PlayerSong): boolean {
    return song.isDownloaded || (this.options.device?.isOnline ?? true);
  }

  /** Applies `change` to the up-to-date state, reports the result and schedules the next report. */
  private runCommand(change: () => void): void {
    this.updateOffset();
    change();
    this.cancelTimer?.();
    this.cancelTimer = null;
    if (this.status === 'playing') {
      const remainingMs = this.requireCurrentItem().durationMs - this.offsetMs;
      this.cancelTimer = this.options.clock.startTimer(
        Math.min(PROGRESS_INTERVAL_MS, remainingMs),
        () => this.advancePlayback(0),
      );
    }
    this.emitState();
  }

  private updateOffset(): void {
    const now = this.options.clock.now();
    const elapsedMs = Math.max(0, now - this.offsetUpdatedAt);
    this.offsetUpdatedAt = now;
    this.playFor(elapsedMs);
  }

  private playFor(durationMs: number): void {
    let remainingMs = durationMs;
    while (this.status === 'playing') {
      const timeToEndMs = this.requireCurrentItem().durationMs - this.offsetMs;
      if (remainingMs < timeToEndMs) {
        this.offsetMs += remainingMs;
        return;
      }
      remainingMs -= timeToEndMs;
      this.moveToNextItem();
      this.emitState();
    }
  }

  private moveToNextItem(): void {
    if (this.index + 1 < this.items.length) {
      this.moveToItem(this.index + 1);
    } else {
      this.offsetMs = this.requireCurrentItem().durationMs;
      this.status = 'ended';
    }
  }

  private moveToItem(index: number): void {
    this.selectItem(index);
    if (this.status === 'playing') this.startCurrentItem();
    else if (this.status === 'ended') this.status = 'paused';
  }

  private selectItem(index: number): void {
    this.index = index;
    this.offsetMs = 0;
    this.hasItemStarted = false;
  }

  private startCurrentItem(): void {
    const item = this.requireCurrentItem();
    const reason = this.isReachable(item) ? this.getFailureReason(item.libraryId) : 'failed';
    if (reason) {
      this.reportFailure(reason);
      return;
    }
    this.status = 'playing';
    if (!this.hasItemStarted) this.startedLibraryIds.push(item.libraryId);
    this.hasItemStarted = true;
  }

  private reportFailure(reason: PlayerFailureReason): void {
    this.status = 'paused';
    this.emitState();
    this.emit({ type: 'failure', entryId: this.requireCurrentItem().entryId, reason });
  }

  private requireCurrentItem(): LoadedItem {
    const item = this.items[this.index];
    if (!item) throw new AppError('playback_failed', 'No queue is loaded');
    return item;
  }

  private buildState(): PlayerState {
    const item = this.items[this.index];
    return item
      ? { status: this.status, entryId: item.entryId, offsetMs: this.offsetMs }
      : IDLE_STATE;
  }

  private emitState(): void {
    this.emit({ type: 'state', state: this.buildState() });
  }

  private emit(event: PlayerEvent): void {
    if (!this.areEventsSuspended) this.listeners.emit(event);
  }
}

function assertQueueLength(itemCount: number): void {
  if (itemCount > MAX_QUEUE_LENGTH) {
    throw new AppError(
      'playback_failed',
      `A queue has at most ${MAX_QUEUE_LENGTH} items, got ${itemCount}`,
    );
  }
}
