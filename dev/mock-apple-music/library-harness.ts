import { AppleMusicApiClient } from '@regnal/core/apple-music';
import { LibraryService } from '@regnal/core/library';
import type { MusicSubscription, StoragePort, UserStorage } from '@regnal/core/ports';

import { FakeClock } from '../fakes/fake-clock';
import { MemoryStorage } from '../fakes/memory-storage';
import { MockAppleMusic } from './mock-apple-music';
import type { MockLibrary } from './mock-library';
import type { LibraryOptions } from './schemas';

export interface LibraryClient {
  service: LibraryService;
  appleMusic: AppleMusicApiClient;
  userStorage: UserStorage;
}

/** The real `LibraryService` on the in-process mock and a fake clock, for tests. */
export class LibraryHarness {
  readonly clock = new FakeClock();
  readonly mock = new MockAppleMusic(this.clock);
  /** The argument of each `applyCompleteScan` call. */
  readonly appliedScans: string[][] = [];
  reignSongCount = 0;
  unavailableLibraryIds: string[] = [];
  readonly music = {
    getSubscription: async (): Promise<MusicSubscription> => this.library.getSettings(),
  };

  constructor(
    options: LibraryOptions = {},
    readonly storage: StoragePort = new MemoryStorage(),
  ) {
    this.mock.createLibrary(options);
  }

  get library(): MockLibrary {
    return this.mock.getLibrary();
  }

  /** Lists the mock's library IDs in the order of Apple's listing. */
  listLibraryIds(): string[] {
    return this.library.listSongs().map((song) => song.libraryId);
  }

  /** Starts a client on the stored data, as a launch of the app does. */
  async launchClient(): Promise<LibraryClient> {
    const { clock, music } = this;
    const userStorage = await this.storage.openUserStorage('user');
    const appleMusic = new AppleMusicApiClient({ transport: this.mock.createTransport(), clock });
    const service = new LibraryService({
      appleMusic,
      music,
      storage: userStorage,
      clock,
      getReignSongCount: () => this.reignSongCount,
      listReignLibraryIds: async () => [],
      listUnavailableLibraryIds: async () => this.unavailableLibraryIds,
      applyCompleteScan: async (libraryIds) => {
        this.appliedScans.push(libraryIds);
      },
    });
    await service.load();
    return { service, appleMusic, userStorage };
  }

  /** Launches a client, runs its first import, and resets the request counts. */
  async importLibrary(): Promise<LibraryClient> {
    const client = await this.launchClient();
    await this.clock.advanceUntilSettled(client.service.scanIfDue());
    this.library.resetRequestCounts();
    return client;
  }
}
