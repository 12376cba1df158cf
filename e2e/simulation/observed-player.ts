import type { PlayerPort, PlayerState } from '@regnal/core';
import type { FakePlayer } from '@regnal/dev/fakes';

import type { SimulatedProcess } from './simulated-process';

const PLAYED_OFFSET_MS = 30_000;

/** Receives what the player played, whether or not the client saw it. */
export interface PlayerObserver {
  /** `entryId` began to play from its first second. */
  onStart(entryId: string): void;
  /** `entryId` is past 30 s, has ended, or was skipped on the lock screen. May repeat. */
  onPlayed(entryId: string): void;
}

/** Returns the port that the client uses. Its events are lost while `process` is suspended. */
export function observePlayer(
  player: FakePlayer,
  process: SimulatedProcess,
  observer: PlayerObserver,
): PlayerPort {
  let previous: PlayerState = { status: 'idle', entryId: null, offsetMs: 0 };
  let startedEntryId: string | null = null;
  let isClientSkipping = false;

  player.subscribe((event) => {
    if (event.type !== 'state') return;
    const { status, entryId, offsetMs } = event.state;
    const hasMoved = entryId !== previous.entryId && entryId !== null && !isClientSkipping;
    const hasEnded = status === 'ended' && previous.status !== 'ended';
    if (previous.entryId !== null && (hasMoved || hasEnded)) observer.onPlayed(previous.entryId);
    if (entryId !== previous.entryId) startedEntryId = null;
    const isAudible = status === 'playing' || previous.status === 'playing';
    if (entryId !== null && isAudible && offsetMs >= PLAYED_OFFSET_MS) observer.onPlayed(entryId);
    if (entryId !== null && status === 'playing' && entryId !== startedEntryId) {
      startedEntryId = entryId;
      if (offsetMs < 1_000) observer.onStart(entryId);
    }
    previous = event.state;
  });
  process.onExit(() => void player.stop());

  return {
    loadQueue: (items, offsetMs) => player.loadQueue(items, offsetMs),
    setUpcomingItems: (items) => player.setUpcomingItems(items),
    play: () => player.play(),
    pause: () => player.pause(),
    seekTo: (offsetMs) => player.seekTo(offsetMs),
    stop: () => {
      player.advancePlayback(0);
      return player.stop();
    },
    getState: async () => {
      const state = await player.getState();
      // The observer has to see each offset that the client sees.
      if (state.status === 'playing' && state.offsetMs >= PLAYED_OFFSET_MS && state.entryId) {
        observer.onPlayed(state.entryId);
      }
      return state;
    },
    skipToNext: () => {
      player.advancePlayback(0);
      isClientSkipping = true;
      const result = player.skipToNext();
      isClientSkipping = false;
      return result;
    },
    subscribe: (listener) =>
      player.subscribe((event) => {
        if (process.isRunning) listener(event);
      }),
  };
}
