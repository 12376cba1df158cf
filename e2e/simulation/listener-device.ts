import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';

import {
  AppError,
  createRegnalApp,
  type ClientType,
  type MusicPort,
  type RegnalApp,
  type RegnalClient,
  type StoragePort,
} from '@regnal/core';
import {
  createSeededRandomBytes,
  FakeBilling,
  FakeDevice,
  FakeMusic,
  MemorySessionStore,
  MemoryStorage,
  type FakePlayer,
} from '@regnal/dev/fakes';

import { formatError } from './log-format';
import type { Link, Network } from './network';
import { observePlayer } from './observed-player';
import { SimulatedProcess } from './simulated-process';
import type { World } from './world';

const MAX_APPLE_LATENCY_MS = 60;
/** How long iOS lets an app run after it leaves the foreground. */
const MAX_BACKGROUND_TIME_MS = 3_000;

interface DeviceEvents {
  clientOpened: [RegnalClient];
  entryStarted: [entryId: string];
  entryPlayed: [entryId: string];
}

/** A phone or a browser: the real client on simulated ports. Its storage outlives each process. */
export class ListenerDevice extends EventEmitter<DeviceEvents> {
  readonly link: Link;
  readonly billing: FakeBilling | null;
  clockSkewMs = 0;
  /** While set, the App Store of this device returns transactions with an altered payload. */
  isForgingTransactions = false;
  /** The latest process. Null before the first launch. */
  process: SimulatedProcess | null = null;
  player: FakePlayer | null = null;
  private app: RegnalApp | null = null;
  private devicePort = new FakeDevice();
  private readonly storage: MemoryStorage;
  private readonly sessionStore = new MemorySessionStore();

  constructor(
    private readonly world: World,
    private readonly network: Network,
    readonly name: string,
    readonly clientType: ClientType,
  ) {
    super();
    const isPhone = clientType === 'phone';
    this.link = { name, isConnected: true, faultRate: 0 };
    this.storage = new MemoryStorage({ hasLibrary: isPhone });
    const signTransaction = this.signTransaction.bind(this);
    this.billing = isPhone ? new FakeBilling({ signTransaction }) : null;
  }

  /** Null while the app is not running or not signed in. */
  get client(): RegnalClient | null {
    const state = this.process?.isAlive ? this.app?.store.getState() : null;
    return state?.phase === 'signedIn' ? state.client : null;
  }

  get isOnline(): boolean {
    return this.devicePort.isOnline;
  }

  requireProcess(): SimulatedProcess {
    assert(this.process, `${this.name} has not been launched.`);
    return this.process;
  }

  /** Launches, unlocks and signs in, as needed. Returns null if that fails. */
  async openApp(): Promise<RegnalClient | null> {
    if (!this.process?.isAlive) await this.launch();
    const process = this.requireProcess();
    if (process.isSuspended) {
      this.world.logAction(`${this.name} unlocks`);
      process.resume();
      this.devicePort.setForeground(true);
      await this.world.scheduler.advance(this.world.random.getInteger(100, 1_000));
    }
    if (process.isAlive && !this.client) await this.signIn();
    return this.client;
  }

  /** Playback continues, and JavaScript is suspended. */
  async lockScreen(): Promise<void> {
    this.devicePort.setForeground(false);
    await this.world.scheduler.advance(this.world.random.getInteger(200, MAX_BACKGROUND_TIME_MS));
    this.requireProcess().suspend();
  }

  setOnline(isOnline: boolean): void {
    this.network.setConnected(this.link, isOnline);
    this.devicePort.setOnline(isOnline);
  }

  /** Resolves to false if `task` rejected with an `AppError`, or the process exited first. */
  async completeAction(task: Promise<unknown>): Promise<boolean> {
    try {
      return await this.requireProcess().completeTask(task);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      this.world.logAction(`${this.name} shows ${error.code}`);
      return false;
    }
  }

  async launch(writesUntilCrash = Infinity): Promise<void> {
    const { world, network, link, clientType, isOnline } = this;
    world.logAction(`${this.name} launches`);
    const process = new SimulatedProcess(world, this.name, () => this.clockSkewMs);
    process.writesUntilCrash = writesUntilCrash;
    const devicePort = new FakeDevice();
    devicePort.setOnline(isOnline);
    this.process = process;
    this.devicePort = devicePort;
    this.app = createRegnalApp({
      clientType,
      apiUrl: world.api.url,
      httpAdapter: network.createAdapter(link, process),
      openSocket: () => network.openSocket(link, process),
      clock: process.clock,
      getRandomBytes: createSeededRandomBytes(world.random.getInteger(0, 2 ** 31)),
      device: {
        subscribeToConnectivity: (listener) =>
          devicePort.subscribeToConnectivity((value) =>
            process.dispatchCallback(() => listener(value)),
          ),
        subscribeToForeground: (listener) => devicePort.subscribeToForeground(listener),
      },
      storage: this.createStoragePort(process),
      sessionStore: process.wrapStore(this.sessionStore),
      createMusicPort: () => this.createMusicPort(process, devicePort),
      billing: this.billing,
      appleSignIn: null,
      logError: (error) => {
        const isExpected = error instanceof AppError && !/^(storage_|unexpected)/.test(error.code);
        world.checkInvariant(
          isExpected || !process.isAlive,
          `${this.name} logged ${formatError(error)}`,
        );
      },
    });
    this.app.store.subscribe((state) => {
      if (state.phase === 'signedIn') this.emit('clientOpened', state.client);
    });
    await process.completeTask(this.app.start());
    await world.scheduler.advance(world.random.getInteger(100, 1_000));
  }

  private async signIn(): Promise<void> {
    const { api, email, scheduler, random } = this.world;
    this.world.logAction(`${this.name} signs in`);
    const token = await api.callDevRoute<string>('/simulation/link-token', { email });
    assert(this.app, `${this.name} has not been launched.`);
    await this.completeAction(this.app.verifySignInLink(token));
    await scheduler.advance(random.getInteger(100, 1_000));
  }

  private createStoragePort(process: SimulatedProcess): StoragePort {
    return process.wrapStore({
      deleteUserStorage: (userId: string) => this.storage.deleteUserStorage(userId),
      openUserStorage: async (userId: string) => {
        const { records, chunks, library, close } = await this.storage.openUserStorage(userId);
        return {
          records: process.wrapStore(records),
          chunks: process.wrapStore(chunks),
          library: library && process.wrapStore(library),
          close,
        };
      },
    });
  }

  private createMusicPort(process: SimulatedProcess, device: FakeDevice): MusicPort {
    const { scheduler, appleMusic } = this.world;
    const webApi = process.wrapPort({ send: appleMusic.createTransport() }, MAX_APPLE_LATENCY_MS);
    const music = new FakeMusic({
      clock: scheduler,
      device,
      control: process.wrapPort(appleMusic.createControl(), MAX_APPLE_LATENCY_MS),
      transport: webApi.send,
      hasPlaylists: this.clientType === 'phone',
      hasRequestedAccess: true,
    });
    this.player = music.player;
    const player = observePlayer(music.player, process, {
      onStart: (entryId) => {
        if (process.isAlive) this.emit('entryStarted', entryId);
      },
      onPlayed: (entryId) => {
        if (process.isAlive) this.emit('entryPlayed', entryId);
      },
    });
    return {
      player,
      playlists: music.playlists,
      sendRequest: music.sendRequest,
      getAuthorization: () => music.getAuthorization(),
      requestAuthorization: () => music.requestAuthorization(),
      getSubscription: () => music.getSubscription(),
      subscribeToSubscription: (listener) => music.subscribeToSubscription(listener),
      listDownloadedLibraryIds: () => music.listDownloadedLibraryIds(),
      dispose: () => music.dispose(),
    };
  }

  private signTransaction(transactionId: string, appAccountToken: string): Promise<string> {
    const { api, scheduler } = this.world;
    return scheduler.runIo(async () => {
      const { signedTransaction } = await api.callDevRoute<{ signedTransaction: string }>(
        '/dev/store/transaction',
        { transactionId, appAccountToken },
      );
      return this.isForgingTransactions ? alterPayload(signedTransaction) : signedTransaction;
    });
  }
}

function alterPayload(signedTransaction: string): string {
  const [header, payload = '', signature] = signedTransaction.split('.');
  const claims = JSON.parse(Buffer.from(payload, 'base64url').toString()) as object;
  const alteredClaims = JSON.stringify({ ...claims, originalTransactionId: '1' });
  return [header, Buffer.from(alteredClaims).toString('base64url'), signature].join('.');
}
