import { createPurchase, isTransientError, type ApiClient } from '../api';
import { CoalescedTask, RetryTimer } from '../async';
import { getErrorCode } from '../errors';
import type { BillingPort, ClockPort, StoreTransaction, Unsubscribe } from '../ports';
import type { AccountService } from './account-service';
import type { PurchaseApi, PurchaseOutcome } from './types';

interface PurchaseServiceOptions {
  api: ApiClient;
  billing: BillingPort;
  account: AccountService;
  clock: ClockPort;
  logError(error: unknown): void;
}

/** Takes each paid transaction to the server, and finishes it only after the server has answered. */
export class PurchaseService implements PurchaseApi {
  private readonly task = new CoalescedTask(() => this.submitUnfinishedTransactions());
  private readonly retryTimer: RetryTimer;
  /** Includes restored transactions, which the store already counts as finished. */
  private readonly unverifiedTransactions = new Map<string, StoreTransaction>();
  private unsubscribe: Unsubscribe | null = null;

  constructor(private readonly options: PurchaseServiceOptions) {
    this.retryTimer = new RetryTimer(options.clock, () => this.resumePurchases());
  }

  start(): void {
    this.unsubscribe = this.options.billing.subscribe((transaction) => {
      this.unverifiedTransactions.set(transaction.transactionId, transaction);
      this.resumePurchases();
    });
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.retryTimer.reset();
  }

  resumePurchases(): void {
    this.task.run().catch(this.options.logError);
  }

  getPrice = (): Promise<string> => this.options.billing.getPrice();

  buy = async (): Promise<PurchaseOutcome> => {
    const result = await this.options.billing.buy(this.options.account.getAccount().id);
    return result.status === 'purchased'
      ? this.submitTransaction(result.transaction)
      : result.status;
  };

  restore = async (): Promise<'unlocked' | 'notFound' | 'unverified'> => {
    const transaction = await this.options.billing.restore();
    return transaction ? this.submitTransaction(transaction) : 'notFound';
  };

  private async submitUnfinishedTransactions(): Promise<void> {
    for (const transaction of await this.options.billing.verify()) {
      this.unverifiedTransactions.set(transaction.transactionId, transaction);
    }
    for (const transaction of [...this.unverifiedTransactions.values()]) {
      await this.submitTransaction(transaction);
    }
  }

  private async submitTransaction(
    transaction: StoreTransaction,
  ): Promise<'unlocked' | 'unverified'> {
    const { api, billing, account } = this.options;
    const { transactionId, signedTransaction } = transaction;
    this.unverifiedTransactions.delete(transactionId);
    try {
      const { data } = await createPurchase({ ...api, body: { signedTransaction } });
      await account.saveAccount(data);
    } catch (error) {
      if (getErrorCode(error) === 'transaction_refunded') await billing.finish(transactionId);
      if (!isTransientError(error)) throw error;
      this.unverifiedTransactions.set(transactionId, transaction);
      if (this.unsubscribe) this.retryTimer.recordFailure();
      return 'unverified';
    }
    this.retryTimer.reset();
    await billing.finish(transactionId);
    return 'unlocked';
  }
}
