import { getErrorCode } from '../errors';
import type { ClockPort, PlayerPort, PlayerState, RejectedItem } from '../ports';
import { getLibraryId, type LocalReign } from '../reign';
import type { RecordWriter } from '../storage';
import type { NowPlaying } from './now-playing';
import type { PlayerQueue } from './player-queue';
import { MAX_UPCOMING_COUNT, type QueuePlanner } from './queue-planner';
import type { PlaybackNotice } from './types';

export const CONSUMPTION_OFFSET_MS = 30_000;
const MAX_CONSECUTIVE_FAILURES = 3;
/** An offset this far past where playback started shows that audio really played. */
const MIN_PROGRESS_MS = 1_000;

export type FailureReason = 'unavailable' | 'failed' | 'subscription' | 'interaction';

export interface PlaybackEngineOptions {
  player: PlayerPort;
  playerQueue: PlayerQueue;
  planner: QueuePlanner;
  nowPlaying: NowPlaying;
  reign: LocalReign;
  writer: RecordWriter;
  clock: ClockPort;
}

/** Moves the player through the reign, and consumes entries. Call one async method at a time. */
export class PlaybackEngine {
  /** Whether a failure should move on to the next song. */
  private shouldPlay = false;
  private failureCount = 0;
  /** Where the current entry was loaded, or last sought or paused. */
  private startOffsetMs = 0;
  private isWindowStale = false;

  constructor(private readonly options: PlaybackEngineOptions) {}

  /** After a relaunch, consumes what the player passed while the app was not running. */
  async restore(): Promise<void> {
    const { player, playerQueue, nowPlaying } = this.options;
    this.startOffsetMs = nowPlaying.offsetMs;
    await playerQueue.restoreWindow();
    if (!playerQueue.isLoaded) return;
    const state = await player.getState();
    const passedEntryIds = playerQueue.listPassedEntryIds(state);
    if (state.status === 'idle' && passedEntryIds.includes(nowPlaying.entryId ?? '')) {
      this.consumePlayedEntries(state);
      this.setEntry(state.entryId, state.offsetMs);
    }
    await this.readPlayerState();
  }

  async play(): Promise<void> {
    this.failureCount = 0;
    await this.readPlayerState();
    if (!this.options.nowPlaying.isActive) await this.startCurrentEntry();
  }

  async pause(notice: PlaybackNotice | null = null): Promise<void> {
    const { player, playerQueue, nowPlaying } = this.options;
    if (playerQueue.isLoaded) await player.pause();
    await this.readPlayerState();
    this.stopPlaying(notice ?? nowPlaying.store.getState().notice);
  }

  async seekTo(offsetMs: number): Promise<void> {
    const { player, playerQueue, nowPlaying } = this.options;
    this.setEntry(nowPlaying.entryId, offsetMs);
    nowPlaying.markChanged();
    if (playerQueue.isLoaded) await player.seekTo(offsetMs);
  }

  async skip(): Promise<void> {
    const { player, playerQueue, nowPlaying, reign, writer } = this.options;
    if (nowPlaying.entryId === null) return;
    const wasActive = nowPlaying.isActive;
    this.failureCount = 0;
    reign.consumeEntry(nowPlaying.entryId);
    const hasNext = this.moveToNextEntry();
    nowPlaying.markChanged();
    await writer.commit();

    if (hasNext && playerQueue.nextEntryId === nowPlaying.entryId) {
      await this.runCommand(() => player.skipToNext());
    } else {
      await playerQueue.unload();
      if (hasNext && wasActive) await this.startCurrentEntry();
    }
  }

  /** Makes `entryId` current, paused at `offsetMs`. With null, takes the next remaining entry. */
  async moveTo(entryId: string | null, offsetMs = 0): Promise<void> {
    this.setEntry(entryId, offsetMs);
    if (entryId === null) this.moveToNextEntry();
    await this.options.playerQueue.unload();
  }

  invalidateWindow(): void {
    this.isWindowStale = true;
  }

  /** Synchronous and idempotent, so that it can also run for each event as it arrives. */
  consumePlayedEntries(state: PlayerState): void {
    const { playerQueue, nowPlaying, reign } = this.options;
    const entryIds = playerQueue.listPassedEntryIds(state);
    if (state.entryId !== null && playerQueue.includes(state.entryId)) {
      const hasPlayed = state.status === 'playing' || this.hasProgressed(state);
      if (hasPlayed && state.offsetMs >= CONSUMPTION_OFFSET_MS) entryIds.push(state.entryId);
    }
    for (const entryId of entryIds) {
      if (reign.consumeEntry(entryId)) nowPlaying.markChanged();
    }
  }

  async readPlayerState(): Promise<void> {
    const { player, playerQueue, nowPlaying } = this.options;
    if (!playerQueue.isLoaded) return;
    const state = await player.getState();
    if (state.status === 'idle' || state.entryId === null) {
      nowPlaying.setStatus('paused');
      return playerQueue.unload();
    }
    this.consumePlayedEntries(state);
    if (state.status === 'ended') {
      // The window ran out while the phone was locked, so playback does not resume unattended.
      this.stopPlaying(null);
      return this.moveTo(null);
    }
    if (this.hasProgressed(state)) this.failureCount = 0;
    if (state.entryId !== nowPlaying.entryId) {
      this.setEntry(state.entryId);
      nowPlaying.markChanged();
    }
    if (state.status === 'playing') this.shouldPlay = true;
    if (state.status === 'paused') this.startOffsetMs = state.offsetMs;
    nowPlaying.setStatus(state.status);
    nowPlaying.setOffset(state.offsetMs);
  }

  /** Tops up the player's queue, or corrects it, if the current entry or the order has changed. */
  async updateWindow(): Promise<void> {
    const { playerQueue, planner, nowPlaying } = this.options;
    while (this.isWindowStale && playerQueue.isLoaded && nowPlaying.entryId !== null) {
      this.isWindowStale = false;
      const entryIds = planner.listUpcomingEntryIds(nowPlaying.entryId, MAX_UPCOMING_COUNT);
      const rejectedItems = await playerQueue.submitUpcomingEntries(nowPlaying.entryId, entryIds);
      if (rejectedItems) this.recordRejections(rejectedItems);
      else await this.readPlayerState();
    }
  }

  /** A failure consumes nothing. Playback moves on, and stops after three in a row. */
  async handleFailure(entryId: string, reason: FailureReason): Promise<void> {
    const { playerQueue, planner, nowPlaying, reign } = this.options;
    this.consumePlayedEntries({ status: 'paused', entryId, offsetMs: 0 });
    if (entryId !== nowPlaying.entryId) this.setEntry(entryId);
    if (reason === 'interaction') return this.stopPlaying('interactionRequired');
    await playerQueue.unload();
    if (reason === 'subscription') return this.stopPlaying('subscriptionRequired');

    this.failureCount += 1;
    planner.recordFailure(entryId);
    if (reason === 'unavailable') reign.markUnavailable([getLibraryId(entryId)]);
    if (this.shouldPlay && this.failureCount < MAX_CONSECUTIVE_FAILURES) {
      if (this.moveToNextEntry()) await this.startCurrentEntry();
      return;
    }
    if (!reign.isResumable(entryId)) this.moveToNextEntry();
    this.stopPlaying(nowPlaying.entryId === null ? null : 'repeatedFailures');
  }

  private async startCurrentEntry(): Promise<void> {
    const { player, playerQueue, planner, nowPlaying } = this.options;
    if (nowPlaying.entryId === null) return;
    const isReachable = playerQueue.isLoaded || planner.isReachable(nowPlaying.entryId);
    if (!isReachable && !this.moveToNextEntry()) return;

    const { entryId, offsetMs } = nowPlaying;
    this.shouldPlay = true;
    nowPlaying.setStatus('loading');
    await this.runCommand(async () => {
      if (!playerQueue.isLoaded) {
        const entryIds = [entryId, ...planner.listUpcomingEntryIds(entryId, MAX_UPCOMING_COUNT)];
        const rejectedItems = await playerQueue.loadEntries(entryIds, offsetMs);
        const rejection = rejectedItems.find((item) => item.entryId === entryId);
        if (rejection) return rejection.reason === 'unavailable' ? 'unavailable' : 'failed';
        this.recordRejections(rejectedItems);
      }
      await this.options.writer.commit();
      return player.play();
    });
  }

  /** Runs a player command for the current entry, which fails if it rejects or returns a reason. */
  private async runCommand(command: () => Promise<FailureReason | void>): Promise<void> {
    const reason = await command().catch(toFailureReason);
    const { entryId } = this.options.nowPlaying;
    if (reason && entryId !== null) await this.handleFailure(entryId, reason);
    else await this.readPlayerState();
  }

  /** Returns false if nothing can play now: the reign is over, or a notice says why. */
  private moveToNextEntry(): boolean {
    const { planner, nowPlaying, reign, clock } = this.options;
    const [nextEntryId] = planner.listUpcomingEntryIds(nowPlaying.entryId, 1);
    if (nextEntryId !== undefined) {
      this.setEntry(nextEntryId);
      nowPlaying.store.setState({ notice: null });
      return true;
    }

    planner.clearFailures();
    const [firstEntryId = null] = reign.isRunning
      ? reign.order.listNextEntryIds(1, () => true)
      : [];
    this.setEntry(firstEntryId);
    if (firstEntryId !== null) {
      this.stopPlaying(planner.isOffline ? 'noDownloadedSongs' : 'repeatedFailures');
    } else {
      this.stopPlaying(null);
      if (reign.order.position > 0) reign.endReign(new Date(clock.now()).toISOString());
    }
    return false;
  }

  private recordRejections(rejectedItems: readonly RejectedItem[]): void {
    const { planner, reign } = this.options;
    rejectedItems.forEach(({ entryId }) => planner.recordFailure(entryId));
    const unavailableIds = rejectedItems
      .filter(({ reason }) => reason === 'unavailable')
      .map(({ entryId }) => getLibraryId(entryId));
    if (unavailableIds.length === 0) return;
    // The next advance refills the window. Refilling it now could drain the reign in an outage.
    const { isWindowStale } = this;
    reign.markUnavailable(unavailableIds);
    this.isWindowStale = isWindowStale;
  }

  private hasProgressed({ entryId, offsetMs }: PlayerState): boolean {
    const startOffsetMs = entryId === this.options.nowPlaying.entryId ? this.startOffsetMs : 0;
    return offsetMs >= startOffsetMs + MIN_PROGRESS_MS;
  }

  private setEntry(entryId: string | null, offsetMs = 0): void {
    if (entryId !== this.options.nowPlaying.entryId) this.invalidateWindow();
    this.startOffsetMs = offsetMs;
    this.options.nowPlaying.setEntry(entryId, offsetMs);
  }

  private stopPlaying(notice: PlaybackNotice | null): void {
    this.shouldPlay = false;
    this.options.nowPlaying.setStatus('paused');
    this.options.nowPlaying.store.setState({ notice });
  }
}

function toFailureReason(error: unknown): FailureReason {
  switch (getErrorCode(error)) {
    case 'interaction_required':
      return 'interaction';
    case 'subscription_required':
      return 'subscription';
    case 'playback_failed':
    case 'network_unavailable':
    case 'music_request_failed':
    case 'music_unauthorized':
      return 'failed';
    default:
      throw error;
  }
}
