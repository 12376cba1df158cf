import type { ReignProgress } from '../reign/types';

const DAY_MS = 24 * 60 * 60 * 1_000;

/** One listening session says little about a listener's pace, so an estimate needs both. */
const MIN_ESTIMATE_ELAPSED_MS = 3 * DAY_MS;
const MIN_ESTIMATE_SONG_COUNT = 20;

/** Returns the whole days since the first reign began, or 0 if none has. */
export function getDaysSinceFirstReign(firstReignStartedAt: string | null, now: number): number {
  return firstReignStartedAt === null ? 0 : countWholeDays(Date.parse(firstReignStartedAt), now);
}

/** Returns the whole days that a finished reign lasted. */
export function getReignDayCount(reign: { startedAt: string; endedAt: string }): number {
  return countWholeDays(Date.parse(reign.startedAt), Date.parse(reign.endedAt));
}

/**
 * Extrapolates the reign's average pace to its last song, in milliseconds since the Unix epoch.
 * Returns null if no song remains, or if there is too little data.
 */
export function estimateReignEnd(reign: ReignProgress, now: number): number | null {
  const elapsedMs = now - Date.parse(reign.startedAt);
  const remainingCount = reign.totalEntryCount - reign.position;
  const hasEnoughData =
    elapsedMs >= MIN_ESTIMATE_ELAPSED_MS && reign.position >= MIN_ESTIMATE_SONG_COUNT;
  if (!hasEnoughData || remainingCount <= 0) {
    return null;
  }
  return now + Math.round((remainingCount * elapsedMs) / reign.position);
}

function countWholeDays(startTime: number, endTime: number): number {
  return Math.max(0, Math.floor((endTime - startTime) / DAY_MS));
}
