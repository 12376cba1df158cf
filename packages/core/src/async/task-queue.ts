/** Runs asynchronous tasks one at a time, in call order. A task must not await its own queue. */
export class TaskQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  run<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  async waitUntilIdle(): Promise<void> {
    await this.lastTask;
  }
}

/** Runs one task, never twice at once. All requests made during a run share one further run. */
export class CoalescedTask {
  private readonly queue = new TaskQueue();
  private nextRun: Promise<void> | null = null;

  constructor(private readonly task: () => Promise<void>) {}

  /** Settles with a run that starts after this call. */
  run(): Promise<void> {
    this.nextRun ??= this.queue.run(() => {
      this.nextRun = null;
      return this.task();
    });
    return this.nextRun;
  }

  waitUntilIdle(): Promise<void> {
    return this.queue.waitUntilIdle();
  }
}
