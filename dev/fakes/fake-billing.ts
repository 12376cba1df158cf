import type { BillingPort, PurchaseResult, StoreTransaction, Unsubscribe } from '@regnal/core';
import { AppError } from '@regnal/core/errors';

import { ListenerSet } from './listener-set';

export type FakePurchaseOutcome = 'success' | 'cancelled' | 'pending' | 'failed';

const FAKE_PRICE = '$9.99';

/** What the App Store remembers about one Apple Account. It outlives the app's process. */
export interface StoreAccount {
  entitlement: StoreTransaction | null;
  isFinished: boolean;
  /** The Regnal account of a purchase that awaits approval. */
  pendingAccountId: string | null;
}

export const EMPTY_STORE_ACCOUNT: StoreAccount = {
  entitlement: null,
  isFinished: false,
  pendingAccountId: null,
};

export interface StoreAccountStorage {
  readAccount(): Promise<StoreAccount>;
  writeAccount(account: StoreAccount): Promise<void>;
}

export interface FakeBillingOptions {
  /** Returns the JWS of a new transaction. Defaults to text that no verifier accepts. */
  signTransaction?(transactionId: string, accountId: string): Promise<string>;
  /** Defaults to memory. */
  storage?: StoreAccountStorage;
}

export class FakeBilling implements BillingPort {
  /** How the next `buy` ends. */
  outcome: FakePurchaseOutcome = 'success';
  private readonly listeners = new ListenerSet<StoreTransaction>();
  private readonly storage: StoreAccountStorage;
  private readonly signTransaction: Required<FakeBillingOptions>['signTransaction'];

  constructor(options: FakeBillingOptions = {}) {
    this.storage = options.storage ?? createMemoryAccountStorage();
    this.signTransaction =
      options.signTransaction ?? (async (transactionId) => `unsigned.${transactionId}`);
  }

  async getPrice(): Promise<string> {
    return FAKE_PRICE;
  }

  async buy(accountId: string): Promise<PurchaseResult> {
    switch (this.outcome) {
      case 'success':
        return { status: 'purchased', transaction: await this.completePurchase(accountId) };
      case 'pending':
        await this.updateAccount({ pendingAccountId: accountId });
        return { status: 'pending' };
      case 'cancelled':
        return { status: 'cancelled' };
      case 'failed':
        throw new AppError('purchase_failed', 'The purchase outcome is "failed"');
    }
  }

  async restore(): Promise<StoreTransaction | null> {
    return (await this.storage.readAccount()).entitlement;
  }

  async verify(): Promise<StoreTransaction[]> {
    const { entitlement, isFinished } = await this.storage.readAccount();
    return entitlement && !isFinished ? [entitlement] : [];
  }

  async finish(transactionId: string): Promise<void> {
    const { entitlement } = await this.storage.readAccount();
    if (entitlement?.transactionId === transactionId) {
      await this.updateAccount({ isFinished: true });
    }
  }

  subscribe(listener: (transaction: StoreTransaction) => void): Unsubscribe {
    return this.listeners.subscribe(listener);
  }

  /** Completes the pending purchase, as a parent's approval does. */
  async approvePendingPurchase(): Promise<void> {
    const { pendingAccountId } = await this.storage.readAccount();
    if (!pendingAccountId) throw new Error('No purchase is pending');
    this.listeners.emit(await this.completePurchase(pendingAccountId));
  }

  /** Removes the entitlement, as a refund does, and returns its transaction ID. */
  async revokeEntitlement(): Promise<string> {
    const { entitlement } = await this.storage.readAccount();
    if (!entitlement) throw new Error('Nothing has been purchased');
    await this.storage.writeAccount(EMPTY_STORE_ACCOUNT);
    return entitlement.transactionId;
  }

  /** A non-consumable is charged once: buying it again returns the same transaction. */
  private async completePurchase(accountId: string): Promise<StoreTransaction> {
    const account = await this.storage.readAccount();
    const entitlement = account.entitlement ?? (await this.createTransaction(accountId));
    await this.storage.writeAccount({ entitlement, isFinished: false, pendingAccountId: null });
    return entitlement;
  }

  private async createTransaction(accountId: string): Promise<StoreTransaction> {
    const transactionId = String(2e15 + Math.floor(Math.random() * 1e15));
    try {
      return {
        transactionId,
        signedTransaction: await this.signTransaction(transactionId, accountId),
      };
    } catch (cause) {
      throw new AppError('purchase_failed', `Could not sign transaction ${transactionId}`, {
        cause,
      });
    }
  }

  private async updateAccount(changes: Partial<StoreAccount>): Promise<void> {
    await this.storage.writeAccount({ ...(await this.storage.readAccount()), ...changes });
  }
}

function createMemoryAccountStorage(): StoreAccountStorage {
  let storedAccount = EMPTY_STORE_ACCOUNT;
  return {
    readAccount: async () => storedAccount,
    writeAccount: async (account) => {
      storedAccount = account;
    },
  };
}
