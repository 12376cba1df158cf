export type Unsubscribe = () => void;

export interface ClockPort {
  /** Milliseconds since the Unix epoch. */
  now(): number;
  /** Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): Unsubscribe;
}

export const systemClock: ClockPort = {
  now: () => Date.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
