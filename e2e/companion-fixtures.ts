import type { MockSong } from '@regnal/dev/mock-apple-music';

import { CompanionDriver, seedWarrant } from './companion-driver';
import { test as baseTest } from './support/fixtures';

/** Chromium logs each refused or aborted request. */
export const FAILED_REQUEST = /Failed to load resource/;

interface CompanionFixtures {
  /** A Mac that is not paired yet. */
  mac: CompanionDriver;
  /** Sends the library's first `songCount` songs in a warrant, pairs `mac`, and returns the songs. */
  openWarrant(songCount?: number): Promise<MockSong[]>;
}

export const test = baseTest.extend<CompanionFixtures>({
  mac: async ({ openCompanion }, use) => use(new CompanionDriver(await openCompanion())),

  openWarrant: ({ mac, account, library }, use) =>
    use(async (songCount) => {
      const songs = await library.listSongs({ limit: songCount });
      await seedWarrant(account, songs);
      await mac.pair(account);
      return songs;
    }),
});
