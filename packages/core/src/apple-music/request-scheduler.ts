import { TaskQueue } from '../async';
import { AppError } from '../errors';
import type {
  AppleMusicRequest,
  AppleMusicResponse,
  AppleMusicTransport,
  ClockPort,
} from '../ports';

/** `interactive`: the listener is waiting. `background`: a page of a scan. */
export type RequestPriority = 'interactive' | 'background';

const REQUEST_TIMEOUT_MS = 30_000;

/**
 * How many requests may be sent at once after a pause. Both priorities draw on one quota, and a
 * scan leaves the difference unused, so an interactive request does not wait behind its pages.
 */
const BURST_SIZES: Record<RequestPriority, number> = { interactive: 10, background: 4 };

function createAbandonedError(): AppError {
  return new AppError('music_request_failed', 'The Apple Music request was abandoned.');
}

/** Sends each request once, within the rate limit and with a timeout. */
export class RequestScheduler {
  private readonly queues = { interactive: new TaskQueue(), background: new TaskQueue() };
  private readonly abandonCallbacks = new Set<() => void>();
  private readonly intervalMs: number;
  /** The requests sent so far have used this much of the quota, as of `updatedAt`. */
  private usedQuotaMs = 0;
  private updatedAt = 0;
  private isStopped = false;

  constructor(
    private readonly transport: AppleMusicTransport,
    private readonly clock: ClockPort,
    requestsPerSecond: number,
  ) {
    this.intervalMs = 1_000 / requestsPerSecond;
  }

  /** If `signal` is aborted while `request` waits for its turn, rejects without sending it. */
  async sendRequest(
    request: AppleMusicRequest,
    priority: RequestPriority,
    signal?: AbortSignal,
  ): Promise<AppleMusicResponse> {
    await this.queues[priority].run(() => this.acquireQuota(priority, signal));
    const response = await this.raceWithTimer(REQUEST_TIMEOUT_MS, () => this.transport(request));
    if (response) return response;
    throw new AppError('network_unavailable', `No response within ${REQUEST_TIMEOUT_MS} ms.`);
  }

  async wait(delayMs: number): Promise<void> {
    await this.raceWithTimer(delayMs);
  }

  /** Rejects every request and wait, now and later. */
  stop(): void {
    this.isStopped = true;
    for (const abandon of this.abandonCallbacks) abandon();
  }

  private async acquireQuota(priority: RequestPriority, signal?: AbortSignal): Promise<void> {
    const maxUsedQuotaMs = (BURST_SIZES[priority] - 1) * this.intervalMs;
    while (!signal?.aborted && !this.isStopped) {
      const now = this.clock.now();
      const elapsedMs = Math.max(0, now - this.updatedAt);
      this.usedQuotaMs = Math.max(0, this.usedQuotaMs - elapsedMs);
      this.updatedAt = now;
      if (this.usedQuotaMs <= maxUsedQuotaMs) {
        this.usedQuotaMs += this.intervalMs;
        return;
      }
      await this.wait(Math.ceil(this.usedQuotaMs - maxUsedQuotaMs));
    }
    throw createAbandonedError();
  }

  /** Settles as `operation` does, or resolves to null after `delayMs`. */
  private raceWithTimer<T>(delayMs: number, operation?: () => Promise<T>): Promise<T | null> {
    if (this.isStopped) return Promise.reject(createAbandonedError());
    return new Promise((resolve, reject) => {
      const result = operation?.();
      const cancelTimer = this.clock.startTimer(delayMs, () => {
        release();
        resolve(null);
      });
      const abandon = (): void => {
        release();
        reject(createAbandonedError());
      };
      const release = (): void => {
        cancelTimer();
        this.abandonCallbacks.delete(abandon);
      };
      this.abandonCallbacks.add(abandon);
      result?.finally(release).then(resolve, reject);
    });
  }
}
