import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import {
  createRegnalApp,
  systemClock,
  type ClientType,
  type ClockPort,
  type RegnalApp,
  type RegnalClient,
  type SongDetails,
} from '@regnal/core';
import { createApiClient, getState, type State } from '@regnal/core/api';
import {
  DevApiClient,
  FakeDevice,
  FakeMusic,
  MemorySessionStore,
  MemoryStorage,
} from '@regnal/dev/fakes';
import { MockAppleMusic } from '@regnal/dev/mock-apple-music';
import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { WebSocket } from 'ws';

const SONG_COUNT = 1_000;
const ACTION_INTERVAL_MS = 100;
/** Bounds the load: a phone with this many unsent changes waits. */
const MAX_UNSENT_CHANGE_COUNT = 5;

/** Shortens the clients' backoff tenfold. */
const fastClock: ClockPort = {
  now: systemClock.now,
  startTimer: (delayMs, callback) => systemClock.startTimer(delayMs / 10, callback),
};

/** One listener, with a phone that writes continuously and a browser that only reads. */
export class LoadAccount {
  /** The writes that the server answered with success, such as `consumed i.abc`. */
  readonly acknowledgedWrites = new Set<string>();
  /** The writes that the listener's actions should cause, in the same form. */
  readonly expectedWrites = new Set<string>();
  /** Logged errors, and server errors other than 503. */
  readonly errors: unknown[] = [];
  /** While true, every new request fails, so that a retry cannot replace a lost write. */
  isIsolated = false;
  private readonly appleMusic = new MockAppleMusic();
  private readonly phoneApp: RegnalApp;
  private readonly browserApp: RegnalApp;
  private token = '';

  constructor(
    private readonly apiUrl: string,
    private readonly email: string,
  ) {
    this.appleMusic.createLibrary({ songCount: SONG_COUNT });
    this.phoneApp = this.createApp('phone');
    this.browserApp = this.createApp('web');
  }

  get phone(): RegnalClient {
    return requireClient(this.phoneApp);
  }

  get browser(): RegnalClient {
    return requireClient(this.browserApp);
  }

  async signIn(): Promise<void> {
    const devApi = new DevApiClient(this.apiUrl);
    this.token = (await devApi.createUser(this.email, true, 'web')).token;
    for (const app of [this.phoneApp, this.browserApp]) {
      await app.start();
      await app.requestSignInLink(this.email);
      const [mail] = await devApi.listMail(this.email);
      await app.verifySignInLink(mail?.link.split('#token=')[1] ?? '');
    }
  }

  /** Consumes songs until `signal` aborts, with a sentence and a pardon in turn. */
  async generateLoad(signal: AbortSignal): Promise<void> {
    const { playback, sync } = this.phone;
    let decisionCount = 0;
    while (!signal.aborted) {
      const { song } = playback.store.getState();
      if (song && sync.store.getState().unsentChangeCount < MAX_UNSENT_CHANGE_COUNT) {
        await this.consumeSong(song, decisionCount % 2 === 0 ? 'sentence' : 'pardon');
        decisionCount += 1;
      }
      await delay(ACTION_INTERVAL_MS);
    }
  }

  async readStoredWrites(): Promise<Set<string>> {
    const api = createApiClient({ apiUrl: this.apiUrl, token: this.token });
    return new Set(listStateWrites((await getState(api)).data));
  }

  async stop(): Promise<void> {
    await Promise.all([this.phoneApp.stop(), this.browserApp.stop()]);
  }

  private async consumeSong(song: SongDetails, decision: 'sentence' | 'pardon'): Promise<void> {
    const { playback, sentences } = this.phone;
    if (decision === 'sentence') {
      await sentences.createSentence(song);
    } else {
      await sentences.createPardon(song);
      await playback.skip();
    }
    this.expectedWrites.add(`${decision} ${song.libraryId}`);
    this.expectedWrites.add(`consumed ${song.libraryId}`);
  }

  private createApp(clientType: ClientType): RegnalApp {
    const isPhone = clientType === 'phone';
    return createRegnalApp({
      clientType,
      apiUrl: this.apiUrl,
      httpAdapter: (config) => this.sendRequest(config),
      // A failed connection is also reported by the close event, which the client handles.
      openSocket: (url) => new WebSocket(url).on('error', () => undefined),
      clock: fastClock,
      getRandomBytes: randomBytes,
      device: new FakeDevice(),
      storage: new MemoryStorage({ hasLibrary: isPhone }),
      sessionStore: new MemorySessionStore(),
      createMusicPort: () =>
        new FakeMusic({
          clock: systemClock,
          control: this.appleMusic.createControl(),
          transport: this.appleMusic.createTransport(),
          hasPlaylists: isPhone,
          hasRequestedAccess: true,
        }),
      billing: null,
      appleSignIn: null,
      logError: (error) => this.errors.push(error),
    });
  }

  private async sendRequest(config: Parameters<AxiosAdapter>[0]): ReturnType<AxiosAdapter> {
    if (this.isIsolated) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = await axios
      .getAdapter('http')(config)
      .catch((error: AxiosError) => {
        if (error.response && error.response.status !== 503) this.errors.push(error);
        throw error;
      });
    const { pathname } = new URL(config.url ?? '');
    for (const write of listRequestWrites(pathname, String(config.data ?? '{}'))) {
      this.acknowledgedWrites.add(write);
    }
    return response;
  }
}

function requireClient(app: RegnalApp): RegnalClient {
  const state = app.store.getState();
  assert(state.phase === 'signedIn', `Expected phase signedIn, got ${state.phase}.`);
  return state.client;
}

function listRequestWrites(path: string, json: string): string[] {
  const body = JSON.parse(json) as { consumed?: string[]; libraryId?: string };
  if (path === '/reign') return (body.consumed ?? []).map((entryId) => `consumed ${entryId}`);
  if (path === '/sentences') return [`sentence ${body.libraryId}`];
  return path.startsWith('/pardons/') ? [path.replace('/pardons/', 'pardon ')] : [];
}

function listStateWrites({ reign, sentences, pardons }: State): string[] {
  return [
    ...(reign?.consumedEntryIds ?? []).map((entryId) => `consumed ${entryId}`),
    ...sentences.map(({ libraryId }) => `sentence ${libraryId}`),
    ...pardons.map(({ libraryId }) => `pardon ${libraryId}`),
  ];
}
