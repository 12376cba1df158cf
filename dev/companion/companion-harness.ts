import type { Sentence } from '@regnal/core';
import {
  type Companion,
  type CompanionPorts,
  createCompanion,
  listSelections,
} from '@regnal/core/warrants';

import { FakeClock } from '../fakes/fake-clock';
import {
  MockAppleMusic,
  type MockLibrary,
  type MockSong,
  type SongInput,
} from '../mock-apple-music';
import { createFakeMacLibrary } from './fake-mac-library';
import { FakeWarrantServer, PAIRING_CODE } from './fake-warrant-server';
import { MemoryValueStore } from './memory-value-store';
import { buildSentence } from './record-factories';

const DAY_MS = 24 * 3_600_000;

/** One listener's mock library, server and Macs, for tests. */
export class CompanionHarness {
  readonly clock = new FakeClock();
  readonly server = new FakeWarrantServer();
  readonly loggedErrors: unknown[] = [];
  readonly library: MockLibrary;
  /** The library's songs at the start, in the order of the constructor's argument. */
  readonly songs: MockSong[];
  /** The ports of the first Mac. */
  readonly ports: CompanionPorts;
  private readonly music = new MockAppleMusic(this.clock);

  constructor(songs: SongInput[]) {
    const dateAdded = new Date(this.clock.now() - DAY_MS).toISOString();
    this.library = this.music.createLibrary({ songs: [] });
    this.songs = songs.map((song) => this.library.addSong({ dateAdded, ...song }));
    this.ports = this.createPorts();
  }

  createPorts(): CompanionPorts {
    return {
      apiUrl: 'https://api.example.com',
      httpAdapter: this.server.httpAdapter,
      clock: this.clock,
      deviceName: 'Test Mac',
      installationId: 'installation-1',
      tokenStore: new MemoryValueStore(),
      journalStore: new MemoryValueStore(),
      library: createFakeMacLibrary(this.music.createControl()),
      logError: (error) => this.loggedErrors.push(error),
    };
  }

  /** Adds `song` to the warrant, and returns the sentence's ID. */
  addSentence(song: MockSong, overrides: Partial<Sentence> = {}): string {
    const { libraryId, title, artist, album, durationMs, trackNumber, discNumber } = song;
    const sentence = buildSentence({
      id: `sentence-${this.server.items.size + 1}`,
      ...{ libraryId, title, artist, album, durationMs, trackNumber, discNumber },
      sentencedAt: new Date(this.clock.now()).toISOString(),
      ...overrides,
    });
    this.server.addSentence(sentence);
    return sentence.id;
  }

  hasSong({ libraryId }: MockSong): boolean {
    return this.library.getSongs([libraryId]).length > 0;
  }

  /** Starts a companion on whatever `ports` have stored. */
  async launchCompanion(ports = this.ports): Promise<Companion> {
    const companion = createCompanion(ports);
    await companion.loadQueue();
    return companion;
  }

  async pairCompanion(ports = this.ports): Promise<Companion> {
    const companion = await this.launchCompanion(ports);
    await companion.pair(PAIRING_CODE);
    return companion;
  }
}

/** Confirms and executes every row that has an action. */
export function executeReadyRows(companion: Companion): Promise<void> {
  return companion.executeWarrant(listSelections(companion.store.getState().rows));
}
