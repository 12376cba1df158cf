import type { PlayerState } from '@regnal/core';

import type { PlayerSnapshot } from '../../../modules/regnal-music';
import { isActive } from '../player-state';
import { alignEntries } from './queue-alignment';
import type { ResolvedItem } from './song-resolver';

/** Snapshots are read twice a second while playing. A longer gap means JavaScript was suspended. */
const MAX_CONTINUOUS_GAP_MS = 2_000;

/** The share of the remaining queue's duration that must have passed. Skips shorten the rest. */
const MIN_ELAPSED_SHARE_FOR_END = 0.5;

/** The adapter's own command, when a snapshot directly follows one that starts an item. */
export type SnapshotCause = 'play' | 'skip';

export interface SnapshotContext {
  /** The submitted items, in order. */
  items: readonly ResolvedItem[];
  previousState: PlayerState;
  /** The time since `previousState` was read. */
  elapsedMs: number;
  cause?: SnapshotCause;
}

export interface Interpretation {
  state: PlayerState;
  /** True if the item that `state` names could not play. */
  hasFailed: boolean;
}

/**
 * Derives the port's state from a snapshot. Core consumes every item before the reported one, so
 * an ambiguous snapshot resolves to the earlier item: a song may repeat, but none is lost.
 */
export function interpretSnapshot(
  snapshot: PlayerSnapshot,
  context: SnapshotContext,
): Interpretation {
  const { items, previousState } = context;
  const entries = alignEntries(items, snapshot.entryTitles);
  const currentItem = entries[snapshot.currentIndex];
  const previousIndex = items.findIndex((item) => item.entryId === previousState.entryId);
  const remainingItems = items.slice(previousIndex);

  const isPastLastItem = snapshot.currentIndex >= 0 && !currentItem;
  const hasEnded = isPastLastItem || hasQueueEnded(snapshot, remainingItems, context);
  const reachedIndex = hasEnded ? items.length : items.findIndex((item) => item === currentItem);
  const passedItems = items.slice(previousIndex + 1, Math.max(reachedIndex, 0));
  const failedItem =
    findUnstartedItem(snapshot, currentItem, remainingItems, context) ??
    passedItems.find((item) => !entries.includes(item));
  if (failedItem) {
    const { entryId } = failedItem;
    const offsetMs = entryId === previousState.entryId ? previousState.offsetMs : 0;
    return { state: { status: 'paused', entryId, offsetMs }, hasFailed: true };
  }

  if (hasEnded) {
    const { entryId = null, durationMs = 0 } = items.at(-1) ?? {};
    return { state: { status: 'ended', entryId, offsetMs: durationMs }, hasFailed: false };
  }

  if (!currentItem) {
    // Between two items the player has no current entry. Otherwise it has dropped its queue.
    if (snapshot.isPlaying) {
      return { state: { ...previousState, status: 'loading' }, hasFailed: false };
    }
    const hasFailed = wasPlayingUntilNow(context);
    return { state: { ...previousState, status: hasFailed ? 'paused' : 'idle' }, hasFailed };
  }

  const status = snapshot.isPlaying ? 'playing' : 'paused';
  const offsetMs = Math.round(snapshot.offsetMs);
  return { state: { status, entryId: currentItem.entryId, offsetMs }, hasFailed: false };
}

function wasPlayingUntilNow({ previousState, elapsedMs }: SnapshotContext): boolean {
  return isActive(previousState) && elapsedMs <= MAX_CONTINUOUS_GAP_MS;
}

/** True if the player has stopped on no entry, or at time 0 of its first or last entry. */
function isReset({ isPlaying, entryTitles, currentIndex, offsetMs }: PlayerSnapshot): boolean {
  const isOnOuterEntry = currentIndex === 0 || currentIndex === entryTitles.length - 1;
  return !isPlaying && (currentIndex === -1 || (isOnOuterEntry && offsetMs === 0));
}

/**
 * MusicKit passes over an item that fails, without an error. That shows only when it is known which
 * item had to start: after a command, or after an item that was seen to be ending.
 */
function findUnstartedItem(
  snapshot: PlayerSnapshot,
  currentItem: ResolvedItem | undefined,
  [previousItem, nextItem, ...laterItems]: readonly ResolvedItem[],
  context: SnapshotContext,
): ResolvedItem | undefined {
  const { previousState, cause } = context;
  const remainingMs = (previousItem?.durationMs ?? 0) - previousState.offsetMs;
  const wasEnding = remainingMs <= MAX_CONTINUOUS_GAP_MS;

  if (cause === 'play' && !wasEnding) {
    const hasStarted = snapshot.isPlaying && (currentItem ?? previousItem) === previousItem;
    return hasStarted ? undefined : previousItem;
  }
  if (cause === 'skip' || (wasEnding && wasPlayingUntilNow(context))) {
    const hasPassedNextItem = laterItems.some((item) => item === currentItem);
    const hasStopped = isActive(previousState) && isReset(snapshot);
    if (hasPassedNextItem || hasStopped) return nextItem;
  }
  return undefined;
}

/** MusicKit has no ended status, and a failure resets it too, so the end must be plausible. */
function hasQueueEnded(
  snapshot: PlayerSnapshot,
  remainingItems: readonly ResolvedItem[],
  { previousState, elapsedMs }: SnapshotContext,
): boolean {
  if (!isReset(snapshot) || !isActive(previousState)) return false;

  // Next on the lock screen ends the last item at any offset.
  if (remainingItems.length === 1 && previousState.offsetMs > 0) return true;
  // The system drops the queue of a player that stays paused, however far it had played.
  if (snapshot.entryTitles.length === 0) return false;

  const durationMs = remainingItems.reduce((sum, item) => sum + item.durationMs, 0);
  return elapsedMs > (durationMs - previousState.offsetMs) * MIN_ELAPSED_SHARE_FOR_END;
}
