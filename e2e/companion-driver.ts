import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page, type Route } from '@playwright/test';
import type { PairingCode } from '@regnal/core';
import type { MockSong } from '@regnal/dev/mock-apple-music';

import type { TestAccount } from './support/test-account';

/** Banishes `songs` and sends them in one warrant, through the API. */
export async function seedWarrant(account: TestAccount, songs: MockSong[]): Promise<void> {
  const sentenceIds: string[] = [];
  for (const { libraryId, title, artist, album, durationMs, trackNumber, discNumber } of songs) {
    const id = randomUUID();
    await account.sendRequest('POST', '/sentences', {
      ...{ id, libraryId, title, artist, album, durationMs, trackNumber, discNumber },
      artworkUrl: null,
      sentencedAt: new Date().toISOString(),
      reignNumber: 1,
      hasDuplicate: false,
    });
    sentenceIds.push(id);
  }
  await account.sendRequest('POST', '/warrants', { id: randomUUID(), sentenceIds });
}

export async function createPairingCode(account: TestAccount): Promise<string> {
  return (await account.sendRequest<PairingCode>('POST', '/pairing')).code;
}

/** Operates the companion on one Mac, through what a listener sees. */
export class CompanionDriver {
  constructor(readonly page: Page) {}

  get heading(): Locator {
    return this.page.getByRole('heading', { level: 1 });
  }

  get dialog(): Locator {
    return this.page.getByRole('dialog');
  }

  get codeCells(): Locator {
    return this.page.getByRole('textbox', { name: /^Pairing code/ });
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRow(title: string): Locator {
    return this.page.getByRole('group', { name: title, exact: true });
  }

  async submitCode(code: string): Promise<void> {
    await this.codeCells.first().click();
    await this.page.keyboard.type(code);
    await this.getButton('Pair').click();
  }

  /** Pairs with a code from the API. */
  async pair(account: TestAccount): Promise<void> {
    await this.submitCode(await createPairingCode(account));
    await expect(this.getButton('Unpair')).toBeVisible();
  }

  async startExecution(): Promise<void> {
    await this.getButton('Carry out').click();
    await this.getButton(/^(Delete \d+ songs?|Mark Struck)$/).click();
  }

  /** Runs `action`, and returns its first request to `url`, which stays unanswered. */
  async interceptRequest(url: string, action: () => Promise<unknown>): Promise<Route> {
    const routes: Route[] = [];
    await this.page.route(url, (route) => void routes.push(route), { times: 1 });
    await action();
    await expect.poll(() => routes.length).toBe(1);
    return routes[0]!;
  }

  async executeWarrant(): Promise<void> {
    await this.startExecution();
    await expect(this.getButton('Done')).toBeVisible();
  }
}
