import type { ClockPort, Unsubscribe } from '@regnal/core';

interface Timer {
  dueAt: number;
  callback: () => void;
}

// Captured at load, so that the clock also works under Jest's fake timers.
const scheduleMacrotask = globalThis.setImmediate;

/** Resolves after every promise chain that waits for no timer or I/O has settled. */
export function flushMicrotasks(): Promise<void> {
  return new Promise((resolve) => scheduleMacrotask(() => resolve()));
}

/** A clock that moves only in `advance`. */
export class FakeClock implements ClockPort {
  private readonly timers = new Set<Timer>();

  constructor(private currentTime = Date.UTC(2027, 0, 1, 12)) {}

  get pendingTimerCount(): number {
    return this.timers.size;
  }

  now(): number {
    return this.currentTime;
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    const timer = { dueAt: this.currentTime + Math.max(0, delayMs), callback };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  }

  /** Runs the timers due within `durationMs` in order, settling promises after each one. */
  async advance(durationMs: number): Promise<void> {
    const endTime = this.currentTime + durationMs;
    await flushMicrotasks();
    for (let timer = this.findDueTimer(endTime); timer; timer = this.findDueTimer(endTime)) {
      this.timers.delete(timer);
      this.currentTime = Math.max(this.currentTime, timer.dueAt);
      timer.callback();
      await flushMicrotasks();
    }
    this.currentTime = Math.max(this.currentTime, endTime);
  }

  /** Changes the time and runs no timer, as in a suspended process or a clock adjustment. */
  setTime(time: number): void {
    this.currentTime = time;
  }

  /** Advances from timer to timer until `promise` settles, and returns its result. */
  async advanceUntilSettled<T>(promise: Promise<T>): Promise<T> {
    let isSettled = false;
    void Promise.allSettled([promise]).then(() => (isSettled = true));
    await flushMicrotasks();
    while (!isSettled) {
      const timer = this.findDueTimer(Infinity);
      if (!timer) break;
      await this.advance(Math.max(0, timer.dueAt - this.currentTime));
    }
    return promise;
  }

  private findDueTimer(endTime: number): Timer | undefined {
    let earliest: Timer | undefined;
    for (const timer of this.timers) {
      if (timer.dueAt <= endTime && (!earliest || timer.dueAt < earliest.dueAt)) earliest = timer;
    }
    return earliest;
  }
}
