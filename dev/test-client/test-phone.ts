import {
  createRegnalApp,
  type PlaybackState,
  type RegnalApp,
  type RegnalClient,
  type SentenceStoreState,
  type SongDetails,
} from '@regnal/core';
import type { State } from '@regnal/core/api';
import { yieldToEventLoop } from '@regnal/core/async';

import {
  createSeededRandomBytes,
  FakeBilling,
  FakeClock,
  FakeDevice,
  FakeMusic,
  MemorySessionStore,
  MemoryStorage,
} from '../fakes';
import { MockAppleMusic, type MockLibrary } from '../mock-apple-music';
import { ScriptedServer } from './scripted-server';

/** The number of turns of the event loop that `settle` waits for. */
const SETTLE_TASK_COUNT = 15;

/** The real client on fake ports, with a scripted server. */
export class TestPhone {
  readonly clock = new FakeClock();
  readonly server = new ScriptedServer();
  readonly storage = new MemoryStorage();
  readonly sessionStore = new MemorySessionStore();
  readonly billing = new FakeBilling();
  readonly mock = new MockAppleMusic(this.clock);
  readonly library: MockLibrary;
  readonly loggedErrors: unknown[] = [];
  device = new FakeDevice();
  music!: FakeMusic;
  app!: RegnalApp;
  private readonly getRandomBytes = createSeededRandomBytes(1);

  constructor(songCount: number) {
    this.library = this.mock.createLibrary({ songCount });
  }

  get client(): RegnalClient {
    const state = this.app.store.getState();
    if (state.phase !== 'signedIn') throw new Error(`Expected signedIn, got ${state.phase}.`);
    return state.client;
  }

  get counter(): string {
    const { current } = this.client.reign.store.getState();
    return `${current?.position}/${current?.totalEntryCount}`;
  }

  get playbackState(): PlaybackState {
    return this.client.playback.store.getState();
  }

  get sentenceState(): SentenceStoreState {
    return this.client.sentences.store.getState();
  }

  get currentSong(): SongDetails {
    const { song } = this.playbackState;
    if (!song) throw new Error('No song is current.');
    return song;
  }

  /** The order that the phone uploaded for its latest reign. */
  get baseOrder(): string[] {
    const request = this.server.listRequests('PUT /reign').findLast(({ body }) => body.creation);
    return (request?.body.creation as { baseOrder: string[] }).baseOrder;
  }

  async launch(): Promise<void> {
    const { clock, device } = this;
    this.app = createRegnalApp({
      clientType: 'phone',
      apiUrl: 'http://api.test',
      httpAdapter: this.server.adapter,
      openSocket: () => ({ send() {}, close() {}, addEventListener() {} }),
      clock,
      device,
      getRandomBytes: this.getRandomBytes,
      storage: this.storage,
      sessionStore: this.sessionStore,
      createMusicPort: () => {
        const control = this.mock.createControl();
        const transport = this.mock.createTransport();
        this.music = new FakeMusic({ clock, device, control, transport, hasRequestedAccess: true });
        return this.music;
      },
      billing: this.billing,
      appleSignIn: null,
      logError: (error) => this.loggedErrors.push(error),
    });
    await this.app.start();
    await this.settle();
  }

  async signIn(): Promise<void> {
    await this.app.verifySignInLink('link');
    do {
      await this.settle(1_000);
    } while (this.client.library.store.getState().scan.type === 'scanning');
  }

  /** Force-quits: nothing more is stored or sent by the old process. */
  async relaunch(): Promise<void> {
    const { isOnline } = this.device;
    this.storage.crash();
    await this.music.player.stop();
    this.device = new FakeDevice();
    this.device.setOnline(isOnline);
    await this.launch();
  }

  /** Advances the clock, and lets the work that yields to the event loop finish. */
  async settle(durationMs = 0): Promise<void> {
    await this.clock.advance(durationMs);
    for (let index = 0; index < SETTLE_TASK_COUNT; index++) await yieldToEventLoop();
  }

  /** Returns the library IDs of the skipped songs. */
  async skipSongs(count: number): Promise<string[]> {
    const libraryIds: string[] = [];
    for (let index = 0; index < count; index++) {
      libraryIds.push(this.playbackState.libraryId ?? '');
      await this.client.playback.skip();
    }
    await this.clock.advance(0);
    return libraryIds;
  }

  async setOnline(isOnline: boolean): Promise<void> {
    this.device.setOnline(isOnline);
    await this.settle();
  }

  async receiveState(state: Partial<State>): Promise<void> {
    this.server.queueState(state);
    await this.client.sync.syncNow();
    await this.settle();
  }

  async receiveReign(changes: Partial<NonNullable<State['reign']>>): Promise<void> {
    await this.receiveState({ reign: { ...this.server.getReign(), ...changes } });
  }
}

/** Returns a signed-in phone whose import has finished. */
export async function createTestPhone(songCount = 50): Promise<TestPhone> {
  const phone = new TestPhone(songCount);
  await phone.launch();
  await phone.signIn();
  return phone;
}
