import type { Unsubscribe } from './clock-port';

export interface StoreTransaction {
  transactionId: string;
  /** The App Store's JWS. Only the server's verification of it unlocks an account. */
  signedTransaction: string;
}

export type PurchaseResult =
  | { status: 'purchased'; transaction: StoreTransaction }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The one-time unlock. Methods reject with the `purchase_failed` code. */
export interface BillingPort {
  /** The localized price, ready to display. */
  getPrice(): Promise<string>;
  buy(accountId: string): Promise<PurchaseResult>;
  /** May prompt for App Store credentials. Returns the current entitlement, if any. */
  restore(): Promise<StoreTransaction | null>;
  /** Returns the paid transactions that the store verified and that are not yet finished. */
  verify(): Promise<StoreTransaction[]>;
  /** Call only after the server has acknowledged the transaction. */
  finish(transactionId: string): Promise<void>;
  /** Reports transactions that complete outside `buy`, such as an approved pending purchase. */
  subscribe(listener: (transaction: StoreTransaction) => void): Unsubscribe;
}
