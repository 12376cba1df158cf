import type {
  PlayerEvent,
  PlayerPort,
  PlayerState,
  QueueItem,
  RejectedItem,
  Unsubscribe,
} from '@regnal/core';
import { CoalescedTask, TaskQueue } from '@regnal/core/async';

import type { MusicModule, PlayerSnapshot } from '../../../modules/regnal-music';
import { IDLE_STATE, isActive } from '../player-state';
import { awaitPlayerCall } from './player-call';
import { alignEntries, planQueueEdit } from './queue-alignment';
import { readLastEntryId, saveQueue, type QueueStorage } from './saved-queue';
import { interpretSnapshot, type SnapshotCause } from './snapshot-interpreter';
import { resolveItems, type ResolvedItem, type ResolverDependencies } from './song-resolver';

const PROGRESS_INTERVAL_MS = 500;

export interface PlayerDependencies extends ResolverDependencies {
  queueStorage: QueueStorage;
}

function rejectAsUnresolved({ entryId }: QueueItem): RejectedItem {
  return { entryId, reason: 'unresolved' };
}

/**
 * `PlayerPort` on `ApplicationMusicPlayer`. Commands and snapshots run one at a time, so a snapshot
 * is always read against the `items` that produced it.
 */
export class IosPlayer implements PlayerPort {
  /** The submitted items, in queue order. Empty when idle, ended or stopped by a failure. */
  private items: ResolvedItem[] = [];
  private state = IDLE_STATE;
  private stateReadAt = 0;
  private cancelProgressTimer: Unsubscribe | null = null;
  private isDisposed = false;

  private readonly musicModule: MusicModule;
  private readonly listeners = new Set<(event: PlayerEvent) => void>();
  private readonly tasks = new TaskQueue();
  private readonly changeSubscription: { remove(): void };

  constructor(private readonly dependencies: PlayerDependencies) {
    this.musicModule = dependencies.musicModule;
    const stateRefresh = new CoalescedTask(() => this.tasks.run(() => this.refreshState()));
    this.changeSubscription = this.musicModule.addListener('onPlayerChange', () => {
      stateRefresh.run().catch(dependencies.logError);
    });
    this.tasks.run(() => this.restoreLastEntry()).catch(dependencies.logError);
  }

  loadQueue(items: readonly QueueItem[], offsetMs: number): Promise<RejectedItem[]> {
    return this.tasks.run(async () => {
      try {
        return await this.replaceQueue(items, offsetMs);
      } catch (error) {
        await this.clearQueue(IDLE_STATE);
        throw error;
      }
    });
  }

  setUpcomingItems(items: readonly QueueItem[]): Promise<RejectedItem[]> {
    return this.tasks.run(async () => {
      if (this.items.length === 0) return [];
      const queuedItems = new Map(this.items.map((item) => [item.entryId, item]));
      const newItems = items.filter((item) => !queuedItems.has(item.entryId));
      const { resolvedItems, rejectedItems } = await resolveItems(newItems, this.dependencies);

      for (const item of resolvedItems) queuedItems.set(item.entryId, item);
      const upcomingItems = items.flatMap((item) => queuedItems.get(item.entryId) ?? []);
      const omittedItems = await this.editQueue(upcomingItems);
      return [...rejectedItems, ...omittedItems.map(rejectAsUnresolved)];
    });
  }

  play(): Promise<void> {
    return this.runCommand(() => this.musicModule.play(), 'play');
  }

  pause(): Promise<void> {
    return this.runCommand(() => this.musicModule.pause());
  }

  seekTo(offsetMs: number): Promise<void> {
    return this.runCommand(() => this.musicModule.seekTo(offsetMs));
  }

  skipToNext(): Promise<void> {
    return this.tasks.run(async () => {
      const skippedEntryId = this.state.entryId;
      await this.refreshState();
      // If the item has just ended by itself, a skip would pass over the next one unheard.
      if (this.items.length === 0 || this.state.entryId !== skippedEntryId) return;
      await this.awaitCall(this.musicModule.skipToNext());
      await this.applySnapshot(await this.readSnapshot(), 'skip');
    });
  }

  stop(): Promise<void> {
    return this.tasks.run(() => this.clearQueue(IDLE_STATE));
  }

  getState(): Promise<PlayerState> {
    return this.tasks.run(async () => {
      await this.refreshState();
      return this.state;
    });
  }

  subscribe(listener: (event: PlayerEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  dispose(): void {
    this.isDisposed = true;
    this.listeners.clear();
    this.changeSubscription.remove();
    this.cancelProgressTimer?.();
  }

  private async restoreLastEntry(): Promise<void> {
    const snapshot = await this.readSnapshot();
    const entryId = await readLastEntryId(this.dependencies.queueStorage, snapshot);
    this.state = { ...IDLE_STATE, entryId };
  }

  private async replaceQueue(
    items: readonly QueueItem[],
    offsetMs: number,
  ): Promise<RejectedItem[]> {
    const { resolvedItems, rejectedItems } = await resolveItems(items, this.dependencies);
    const [firstItem] = resolvedItems;
    if (!firstItem || firstItem.entryId !== items[0]?.entryId) {
      await this.clearQueue(IDLE_STATE);
      return rejectedItems;
    }

    await this.awaitCall(this.musicModule.setQueue(resolvedItems.map((item) => item.libraryId)));
    this.items = resolvedItems;
    const omittedItems = await this.dropOmittedItems();
    if (omittedItems.includes(firstItem)) {
      await this.clearQueue(IDLE_STATE);
    } else {
      if (offsetMs > 0) await this.awaitCall(this.musicModule.seekTo(offsetMs));
      this.setState({ status: 'paused', entryId: firstItem.entryId, offsetMs });
    }
    return [...rejectedItems, ...omittedItems.map(rejectAsUnresolved)];
  }

  /** Returns the items of `upcomingItems` that did not enter the queue. */
  private async editQueue(upcomingItems: ResolvedItem[]): Promise<ResolvedItem[]> {
    const snapshot = await this.readSnapshot();
    await this.applySnapshot(snapshot);
    const { currentIndex, entryTitles } = snapshot;

    // The player may have advanced into `upcomingItems` since the caller listed them.
    const passedCount = upcomingItems.findIndex((item) => item.entryId === this.state.entryId) + 1;
    const missedItems = upcomingItems
      .slice(0, passedCount)
      .filter((item) => !this.items.includes(item));
    if (this.items.length === 0) return missedItems;

    const entries = alignEntries(this.items, entryTitles);
    const positionIndex =
      currentIndex >= 0
        ? currentIndex
        : entries.findIndex((item) => item?.entryId === this.state.entryId);
    const edit = planQueueEdit(entries, positionIndex, upcomingItems.slice(passedCount));

    if (edit.removedIndices.length > 0) {
      const removal = this.musicModule.removeEntries(edit.removedIndices, currentIndex);
      if (!(await this.awaitCall(removal))) return this.editQueue(upcomingItems);
    }
    this.items = [...edit.keptItems, ...edit.appendedItems];
    if (edit.appendedItems.length > 0) {
      const libraryIds = edit.appendedItems.map((item) => item.libraryId);
      await this.awaitCall(this.musicModule.appendSongs(libraryIds));
    }
    return [...missedItems, ...(await this.dropOmittedItems())];
  }

  /** MusicKit leaves out a song that it cannot load, without an error. Returns those items. */
  private async dropOmittedItems(): Promise<ResolvedItem[]> {
    const entries = alignEntries(this.items, (await this.readSnapshot()).entryTitles);
    const omittedItems = this.items.filter((item) => !entries.includes(item));
    this.items = entries.filter((item) => item !== undefined);
    this.saveQueue();
    return omittedItems;
  }

  private async clearQueue(state: PlayerState): Promise<void> {
    this.items = [];
    this.setState(state);
    await this.awaitCall(this.musicModule.clearQueue());
  }

  /** Reads the state before `command` too, so that the second snapshot shows only its effect. */
  private runCommand(command: () => Promise<void>, cause?: SnapshotCause): Promise<void> {
    return this.tasks.run(async () => {
      await this.refreshState();
      if (this.items.length === 0) return;
      await this.awaitCall(command());
      await this.applySnapshot(await this.readSnapshot(), cause);
    });
  }

  private async refreshState(): Promise<void> {
    if (this.items.length > 0) await this.applySnapshot(await this.readSnapshot());
  }

  private async applySnapshot(snapshot: PlayerSnapshot, cause?: SnapshotCause): Promise<void> {
    const { state, hasFailed } = interpretSnapshot(snapshot, {
      items: this.items,
      previousState: this.state,
      elapsedMs: this.dependencies.clock.now() - this.stateReadAt,
      cause,
    });
    const isQueueOver = hasFailed || state.status === 'idle' || state.status === 'ended';
    if (isQueueOver) await this.clearQueue(state);
    else this.setState(state);
    if (hasFailed && state.entryId !== null) {
      this.emit({ type: 'failure', entryId: state.entryId, reason: 'failed' });
    }
  }

  private setState(state: PlayerState): void {
    const previousState = this.state;
    this.state = state;
    this.stateReadAt = this.dependencies.clock.now();

    const hasEntryChanged = state.entryId !== previousState.entryId;
    if (hasEntryChanged || this.items.length === 0) this.saveQueue();
    // While playing, the progress timer reports the offset.
    const hasSeeked = !isActive(state) && state.offsetMs !== previousState.offsetMs;
    if (hasEntryChanged || hasSeeked || state.status !== previousState.status) {
      this.emit({ type: 'state', state });
    }
    this.updateProgressTimer();
  }

  private updateProgressTimer(): void {
    if (!isActive(this.state) || this.isDisposed) {
      this.cancelProgressTimer?.();
      this.cancelProgressTimer = null;
      return;
    }
    this.cancelProgressTimer ??= this.dependencies.clock.startTimer(PROGRESS_INTERVAL_MS, () => {
      this.cancelProgressTimer = null;
      this.tasks.run(() => this.reportProgress()).catch(this.dependencies.logError);
    });
  }

  private async reportProgress(): Promise<void> {
    await this.refreshState();
    if (isActive(this.state)) this.emit({ type: 'state', state: this.state });
  }

  private saveQueue(): void {
    const queue = { items: this.items, currentEntryId: this.state.entryId };
    saveQueue(this.dependencies.queueStorage, queue).catch(this.dependencies.logError);
  }

  private emit(event: PlayerEvent): void {
    for (const listener of this.listeners) listener(event);
  }

  private readSnapshot(): Promise<PlayerSnapshot> {
    return this.awaitCall(this.musicModule.getPlayerSnapshot());
  }

  private awaitCall<Result>(call: Promise<Result>): Promise<Result> {
    return awaitPlayerCall(call, this.dependencies.clock);
  }
}
