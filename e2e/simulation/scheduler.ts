import type { ClockPort, Unsubscribe } from '@regnal/core';
import { flushMicrotasks } from '@regnal/dev/fakes';

const START_TIME = Date.UTC(2027, 0, 1, 12);
const COMPLETION_TIMEOUT_MS = 10 * 60_000;

interface ScheduledEvent {
  dueAt: number;
  callback: () => void | Promise<void>;
}

/**
 * Virtual time. One event runs at a time, and real I/O happens only inside an event while the
 * clock is stopped, so the order of events depends on the seed alone.
 */
export class Scheduler implements ClockPort {
  private readonly events = new Set<ScheduledEvent>();
  private currentTime = START_TIME;

  get elapsedMs(): number {
    return this.currentTime - START_TIME;
  }

  now(): number {
    return this.currentTime;
  }

  startTimer(delayMs: number, callback: ScheduledEvent['callback']): Unsubscribe {
    const event = { dueAt: this.currentTime + Math.ceil(Math.max(0, delayMs)), callback };
    this.events.add(event);
    return () => this.events.delete(event);
  }

  /** Runs real I/O as one event, for a caller that is itself being scheduled. */
  runIo<T>(operation: () => Promise<T>): Promise<T> {
    return new Promise((resolve, reject) => {
      this.startTimer(0, () => operation().then(resolve, reject));
    });
  }

  /** Moves the time and runs nothing, as while every device sleeps. */
  skipTime(durationMs: number): void {
    this.currentTime += durationMs;
  }

  advance(durationMs: number): Promise<void> {
    return this.runEvents(this.currentTime + durationMs, () => false);
  }

  /** Runs events until `task` settles, and returns its result. */
  async advanceUntilSettled<T>(task: Promise<T>): Promise<T> {
    let isSettled = false;
    void Promise.allSettled([task]).then(() => (isSettled = true));
    await this.runEvents(this.currentTime + COMPLETION_TIMEOUT_MS, () => isSettled);
    if (!isSettled) throw new Error(`A task did not settle in ${COMPLETION_TIMEOUT_MS} ms.`);
    return task;
  }

  private async runEvents(endTime: number, shouldStop: () => boolean): Promise<void> {
    await flushMicrotasks();
    while (!shouldStop()) {
      const event = this.findNextEvent();
      if (!event || event.dueAt > endTime) {
        this.currentTime = endTime;
        return;
      }
      this.events.delete(event);
      this.currentTime = Math.max(this.currentTime, event.dueAt);
      await event.callback();
      await flushMicrotasks();
    }
  }

  private findNextEvent(): ScheduledEvent | undefined {
    let nextEvent: ScheduledEvent | undefined;
    for (const event of this.events) {
      if (!nextEvent || event.dueAt < nextEvent.dueAt) nextEvent = event;
    }
    return nextEvent;
  }
}
