import type { ClockPort, Unsubscribe } from '@regnal/core';

import type { World } from './world';

/** A process that has run this long after an event has had time to store it and act on it. */
const PROCESSING_TIME_MS = 2_000;
const MAX_STORAGE_LATENCY_MS = 4;
const WRITE_METHOD_PATTERN = /^(commit|write|save|delete)/;

type AsyncMethod = (...args: unknown[]) => Promise<unknown>;

/** One run of an app. Everything reaches the app through it, so it can be suspended or killed. */
export class SimulatedProcess {
  isAlive = true;
  /** The process is killed at this many storage writes from now, just before or after the write. */
  writesUntilCrash = Infinity;
  readonly clock: ClockPort;
  private suspendedCallbacks: (() => void)[] | null = null;
  private readonly exitListeners: (() => void)[] = [];
  private readonly exit = new Promise<false>((resolve) => this.onExit(() => resolve(false)));

  constructor(
    private readonly world: World,
    private readonly name: string,
    getClockSkewMs: () => number,
  ) {
    this.clock = {
      now: () => world.scheduler.now() + getClockSkewMs(),
      startTimer: (delayMs, callback) => this.startTimer(delayMs, callback),
    };
  }

  get isSuspended(): boolean {
    return this.suspendedCallbacks !== null;
  }

  get isRunning(): boolean {
    return this.isAlive && !this.isSuspended;
  }

  onExit(listener: () => void): void {
    this.exitListeners.push(listener);
  }

  kill(): void {
    if (!this.isAlive) return;
    this.isAlive = false;
    this.exitListeners.forEach((listener) => listener());
  }

  suspend(): void {
    this.suspendedCallbacks ??= [];
  }

  resume(): void {
    const callbacks = this.suspendedCallbacks ?? [];
    this.suspendedCallbacks = null;
    callbacks.forEach((callback) => this.startTimer(0, callback));
  }

  /** Runs `callback` now, once the process resumes, or never if it has exited. */
  dispatchCallback(callback: () => void): void {
    if (this.isRunning) callback();
    else this.suspendedCallbacks?.push(callback);
  }

  startTimer(delayMs: number, callback: () => void): Unsubscribe {
    let isCancelled = false;
    // A timer that fires during a suspension can still be cancelled before the process resumes.
    const cancel = this.world.scheduler.startTimer(delayMs, () =>
      this.dispatchCallback(() => {
        if (!isCancelled) callback();
      }),
    );
    return () => {
      isCancelled = true;
      cancel();
    };
  }

  /** Calls `callback` after `PROCESSING_TIME_MS`, in two timers so that `skipTime` ends only one. */
  runAfterProcessing(callback: () => void): void {
    const halfTimeMs = PROCESSING_TIME_MS / 2;
    this.startTimer(halfTimeMs, () => this.startTimer(halfTimeMs, callback));
  }

  /** Resolves to whether `task` completed before the process exited. */
  completeTask(task: Promise<unknown>): Promise<boolean> {
    return this.world.scheduler.advanceUntilSettled(
      Promise.race([task.then(() => true), this.exit]),
    );
  }

  /** Makes each method of `port` take up to `maxLatencyMs`, and run only while the process does. */
  wrapPort<Port extends object>(port: Port, maxLatencyMs: number): Port {
    return this.wrapMethods(port, maxLatencyMs, (_name, call) => call());
  }

  /** Like `wrapPort`, and each write counts toward `writesUntilCrash`. */
  wrapStore<Store extends object>(store: Store): Store {
    return this.wrapMethods(store, MAX_STORAGE_LATENCY_MS, (name, call) => {
      if (!WRITE_METHOD_PATTERN.test(name)) return call();
      this.writesUntilCrash -= 1;
      if (this.writesUntilCrash > 0) return call();
      const isWritten = this.world.random.getBoolean(0.5);
      if (isWritten) void call();
      this.world.logAction(`${this.name} crashes ${isWritten ? 'after' : 'before'} ${name}`);
      this.kill();
      return new Promise(() => undefined);
    });
  }

  private wrapMethods<Port extends object>(
    port: Port,
    maxLatencyMs: number,
    invoke: (name: string, call: () => Promise<unknown>) => Promise<unknown>,
  ): Port {
    return new Proxy(port, {
      get: (target, name) => {
        const member = Reflect.get(target, name) as unknown;
        if (typeof member !== 'function') return member;
        return async (...args: unknown[]) => {
          const latencyMs = this.world.random.getInteger(0, maxLatencyMs);
          await new Promise<void>((resolve) => this.startTimer(latencyMs, resolve));
          return invoke(String(name), () => (member as AsyncMethod).apply(target, args));
        };
      },
    });
  }
}
