import type { StoreApi } from 'zustand/vanilla';

import type { Account, PairedDevice, PairingCode } from '../api/generated';

export interface AccountState {
  account: Account;
  devices: readonly PairedDevice[];
}

/** `unverified`: paid, but the server is unreachable. The transaction is kept and sent again. */
export type PurchaseOutcome = 'unlocked' | 'pending' | 'cancelled' | 'unverified';

export interface PurchaseApi {
  getPrice(): Promise<string>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<'unlocked' | 'notFound' | 'unverified'>;
}

/** These actions need the server, and reject with an `AppError`. */
export interface AccountApi {
  store: StoreApi<AccountState>;
  linkEmail(email: string): Promise<void>;
  /** Returns everything that the server stores about the account, as JSON text. */
  exportAccount(): Promise<string>;
  createPairingCode(): Promise<PairingCode>;
  deleteDevice(deviceId: string): Promise<void>;
}
