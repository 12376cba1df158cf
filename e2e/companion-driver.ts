import { randomUUID } from 'node:crypto';

import { expect, type Locator, type Page } from '@playwright/test';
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

/** Operates the companion on one Mac, through what a listener sees. */
export class CompanionDriver {
  constructor(readonly page: Page) {}

  get heading(): Locator {
    return this.page.getByRole('heading', { level: 1 });
  }

  get dialog(): Locator {
    return this.page.getByRole('dialog');
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getRow(title: string): Locator {
    return this.page.getByRole('group', { name: title, exact: true });
  }

  async submitCode(code: string): Promise<void> {
    await this.page.getByLabel('Pairing code').first().click();
    await this.page.keyboard.type(code);
    await this.getButton('Pair').click();
  }

  /** Pairs with a code from the API. */
  async pair(account: TestAccount): Promise<void> {
    const { code } = await account.sendRequest<PairingCode>('POST', '/pairing');
    await this.submitCode(code);
    await expect(this.getButton('Unpair')).toBeVisible();
  }

  async startExecution(): Promise<void> {
    await this.getButton('Carry out').click();
    await this.getButton(/^(Delete \d+ songs?|Mark Struck)$/).click();
  }

  async executeWarrant(): Promise<void> {
    await this.startExecution();
    await expect(this.getButton('Done')).toBeVisible();
  }
}
