import { createStore, type StoreApi } from 'zustand/vanilla';

import { isTransientError } from '../api';
import { CoalescedTask, RetryTimer } from '../async';
import type { SyncApi, SyncState } from '../client/types';
import type { ClockPort, Unsubscribe } from '../ports';
import type { Outbox, OutboxSender } from '../sentences';
import type { StateExchange } from './state-exchange';

const DEBOUNCE_MS = 5_000;

interface SyncEngineOptions {
  exchange: StateExchange;
  outbox: Outbox;
  outboxSender: OutboxSender;
  clock: ClockPort;
  /** False on a web client whose account is locked, which only reads. */
  canPushReign(): boolean;
  waitUntilLoaded(): Promise<void>;
  onPull(): void;
  logError(error: unknown): void;
}

/** Decides when to sync, runs one sync at a time, and retries with backoff. */
export class SyncEngine implements SyncApi {
  readonly store: StoreApi<SyncState>;
  private readonly task = new CoalescedTask(() => this.runSync());
  private readonly retryTimer: RetryTimer;
  private cancelDebounce: Unsubscribe | null = null;
  private isPullNeeded = true;
  private isOnline = true;
  private isStopped = false;

  constructor(private readonly options: SyncEngineOptions) {
    this.retryTimer = new RetryTimer(options.clock, () => void this.syncNow());
    this.store = createStore<SyncState>(() => ({
      status: 'syncing',
      hasServerState: options.exchange.cursor !== null,
      unsentChangeCount: 0,
      reignErrorCode: null,
    }));
  }

  syncNow = (): Promise<void> => {
    this.isPullNeeded = true;
    return this.sendChanges();
  };

  /** Never rejects. */
  sendChanges(): Promise<void> {
    this.publishUnsentCount();
    return this.task.run();
  }

  /** Sends within 5 s. Later changes do not postpone it, so constant skipping still syncs. */
  scheduleSend(): void {
    if (this.isStopped) return;
    this.cancelDebounce ??= this.options.clock.startTimer(DEBOUNCE_MS, () => {
      void this.sendChanges();
    });
  }

  /** Pulls if the server's `cursor` is not the result of this device's own request. */
  async handleServerCursor(cursor: number): Promise<void> {
    await this.task.waitUntilIdle();
    const isBehind = cursor > (this.options.exchange.cursor ?? -1);
    if (isBehind || this.store.getState().status === 'unreachable') await this.syncNow();
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.retryTimer.reset();
    if (isOnline) void this.syncNow();
    else this.store.setState({ status: 'offline' });
  }

  stop(): Promise<void> {
    this.isStopped = true;
    this.cancelDebounce?.();
    this.retryTimer.reset();
    return this.task.waitUntilIdle();
  }

  private async runSync(): Promise<void> {
    this.cancelDebounce?.();
    this.cancelDebounce = null;
    try {
      await this.options.waitUntilLoaded();
      this.publishUnsentCount();
      if (this.isStopped || !this.isOnline) return;
      if (this.store.getState().status === 'offline') this.store.setState({ status: 'syncing' });
      await this.exchangeChanges();
      this.retryTimer.reset();
      this.store.setState({ status: this.isOnline ? 'upToDate' : 'offline' });
    } catch (error) {
      if (this.isStopped) return;
      if (!isTransientError(error)) this.options.logError(error);
      this.isPullNeeded = true;
      this.store.setState({ status: this.isOnline ? 'unreachable' : 'offline' });
      this.retryTimer.recordFailure();
    }
    this.publishUnsentCount();
  }

  /**
   * Pulls first when the server may be ahead, so that a stale position is never pushed over a newer
   * one. The reign goes before the outbox, because the server stamps a revocation with its number.
   */
  private async exchangeChanges(): Promise<void> {
    const { exchange, outbox, outboxSender, canPushReign } = this.options;
    do {
      if (this.isPullNeeded) await this.pullState();
      if (canPushReign()) {
        const { hasRemoteChanges, refusalCode } = await exchange.pushReign();
        this.store.setState({ reignErrorCode: refusalCode });
        this.isPullNeeded ||= hasRemoteChanges;
      }
      await outboxSender.sendQueuedChanges();
      this.isPullNeeded ||= outbox.findItem(({ status }) => status === 'accepted') !== undefined;
    } while (this.isPullNeeded);
  }

  private async pullState(): Promise<void> {
    this.isPullNeeded = false;
    await this.options.exchange.pullState();
    this.store.setState({ hasServerState: true });
    this.options.onPull();
  }

  private publishUnsentCount(): void {
    const unsentItems = this.options.outbox
      .listItems()
      .filter(({ status, change }) => status !== 'accepted' && change.type !== 'updateSentence');
    this.store.setState({ unsentChangeCount: unsentItems.length });
  }
}
