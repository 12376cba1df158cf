import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createPairingCode,
  deleteDevice,
  exportAccount,
  linkEmail,
  type Account,
  type ApiClient,
  type PairingCode,
} from '../api';
import type { StoredValue, UserDatabase } from '../storage';
import { normalizeEmail } from './email';
import type { AccountApi, AccountState } from './types';

const EXPORT_TIMEOUT_MS = 120_000;

export const accountSchema: z.ZodType<Account> = z.object({
  id: z.string(),
  email: z.string().nullable(),
  hasAppleSignIn: z.boolean(),
  isUnlocked: z.boolean(),
  unlockedAt: z.string().nullable(),
  createdAt: z.string(),
  firstReignStartedAt: z.string().nullable(),
});

const accountStateSchema: z.ZodType<AccountState> = z.object({
  account: accountSchema,
  devices: z.array(
    z.object({ id: z.string(), name: z.string(), pairedAt: z.string(), lastSeenAt: z.string() }),
  ),
});

/** The account and its paired Macs, cached for use offline. */
export class AccountService implements AccountApi {
  readonly store: StoreApi<AccountState>;

  private constructor(
    private readonly api: ApiClient,
    private readonly database: UserDatabase,
    private readonly storedState: StoredValue<AccountState>,
  ) {
    this.store = createStore(() => storedState.get());
  }

  static async open(
    api: ApiClient,
    database: UserDatabase,
    account: Account,
  ): Promise<AccountService> {
    const state = await database.readValue('account', accountStateSchema, { account, devices: [] });
    return new AccountService(api, database, state);
  }

  getAccount = (): Account => this.store.getState().account;

  saveAccount = (account: Account): Promise<void> => {
    this.setState({ ...this.store.getState(), account });
    return this.database.writer.commit();
  };

  /**
   * Call before a pull; the result merges it. It ignores the pull if a purchase or another request
   * changed the account meanwhile, since that answer may be the newer one.
   */
  prepareMerge(): (state: AccountState) => void {
    const stateBeforePull = this.store.getState();
    return ({ account, devices }) => {
      if (this.store.getState() === stateBeforePull) this.setState({ account, devices });
    };
  }

  linkEmail = async (email: string): Promise<void> => {
    await linkEmail({ ...this.api, body: { email: normalizeEmail(email) } });
  };

  exportAccount = async (): Promise<string> => {
    const { data } = await exportAccount({ ...this.api, timeout: EXPORT_TIMEOUT_MS });
    return JSON.stringify(data, null, 2);
  };

  createPairingCode = async (): Promise<PairingCode> => (await createPairingCode(this.api)).data;

  deleteDevice = async (deviceId: string): Promise<void> => {
    await deleteDevice({ ...this.api, path: { id: deviceId } });
    const { account, devices } = this.store.getState();
    this.setState({ account, devices: devices.filter(({ id }) => id !== deviceId) });
    await this.database.writer.commit();
  };

  private setState(state: AccountState): void {
    this.storedState.set(state);
    this.store.setState(this.storedState.get(), true);
  }
}
