import type { ClockPort, Unsubscribe } from '../ports';

const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 64_000;

/** Doubles from 1 s to 64 s with `failureCount`, less a jitter of up to half. */
export function getRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return delayMs * (1 - Math.random() / 2);
}

/** Calls `retry` after each failure, with exponential backoff. */
export class RetryTimer {
  private failureCount = 0;
  private cancelTimer: Unsubscribe | null = null;

  constructor(
    private readonly clock: ClockPort,
    private readonly retry: () => void,
  ) {}

  recordFailure(): void {
    this.cancelTimer?.();
    this.failureCount += 1;
    this.cancelTimer = this.clock.startTimer(getRetryDelayMs(this.failureCount), this.retry);
  }

  /** Cancels the scheduled retry, and returns to the shortest delay. */
  reset(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
    this.failureCount = 0;
  }
}
