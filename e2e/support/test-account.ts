import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';
import type { ClientType } from '@regnal/core';
import type { State } from '@regnal/core/api';
import { DevApiClient } from '@regnal/dev/fakes/dev-api-client';
import {
  createControlClient,
  type LibraryControl,
  type LibraryOptions,
} from '@regnal/dev/mock-apple-music';

import { URLS } from './environment';

export const devApi = new DevApiClient(URLS.apiUrl);

export function generateEmail(): string {
  return `${randomUUID()}@example.com`;
}

/** Returns the link of the first message to `email` that arrives after `requestLink` starts. */
export async function receiveSignInLink(
  email: string,
  requestLink: () => Promise<unknown>,
): Promise<string> {
  const previousCount = (await devApi.listMail(email)).length;
  await requestLink();
  await expect.poll(() => devApi.listMail(email)).toHaveLength(previousCount + 1);
  return (await devApi.listMail(email))[0]!.link;
}

/** One Apple Music account on the mock server. */
export interface TestLibrary extends LibraryControl {
  userToken: string;
  /** Returns the library IDs in each playlist named `name`, so that a duplicate playlist shows. */
  readPlaylists(name: string): Promise<string[][]>;
}

export async function createTestLibrary(options: LibraryOptions): Promise<TestLibrary> {
  const userToken = randomUUID();
  const control = createControlClient({ baseUrl: URLS.musicUrl, userToken });
  await control.resetLibrary(options);
  return {
    ...control,
    userToken,
    readPlaylists: async (name) =>
      (await control.listPlaylists())
        .filter((playlist) => playlist.name === name)
        .map((playlist) => playlist.libraryIds),
  };
}

/** A Regnal account, with a session of the test's own for reading what the server stored. */
export class TestAccount {
  readonly email = generateEmail();
  private token = '';

  private constructor(private readonly isUnlocked: boolean) {}

  static async create(isUnlocked: boolean): Promise<TestAccount> {
    const account = new TestAccount(isUnlocked);
    await account.renewSession();
    return account;
  }

  async renewSession(): Promise<void> {
    this.token = (await devApi.createUser(this.email, this.isUnlocked, 'phone')).token;
  }

  readState(): Promise<State> {
    return this.sendRequest('GET', '/state');
  }

  requestSignInLink(clientType: ClientType): Promise<string> {
    const { email } = this;
    return receiveSignInLink(email, () =>
      this.sendRequest('POST', '/auth/email', { email, clientType }),
    );
  }

  async sendRequest<T>(method: string, path: string, body?: object): Promise<T> {
    const response = await fetch(URLS.apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${this.token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return JSON.parse(text || 'null');
  }
}
