import { type ClientType, type DevicePort, systemClock } from '@regnal/core';
import type { AppServices } from '@regnal/mobile/src/services/app-services';
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues, randomUUID } from 'expo-crypto';
import type { StoreApi } from 'zustand/vanilla';

import type { StackUrls } from '../addresses';
import {
  DevApiClient,
  FakeAppleSignIn,
  FakeBilling,
  FakeDevice,
  FakeMusic,
  type FakePlayer,
} from '../fakes';
import { createControlClient, createHttpTransport } from '../mock-apple-music';
import { createSimulatedNetwork } from './simulated-network';
import type { SimulatorState } from './simulator-state';

const SETTINGS_POLL_INTERVAL_MS = 1_000;

export interface DeviceSimulatorOptions {
  clientType: ClientType;
  urls: StackUrls;
  /** Selects the mock library. */
  musicUserToken: string;
  /** The real connectivity and foreground state, which the simulator can override. */
  platformDevice: DevicePort;
  store: StoreApi<SimulatorState>;
}

type PlatformServiceName =
  | 'storage'
  | 'sessionStore'
  | 'sharing'
  | 'openSystemSettings'
  | 'tabLock'
  | 'subscribeToMediaKeys';

async function generateNonce(): Promise<{ nonce: string; hashedNonce: string }> {
  const nonce = randomUUID();
  return { nonce, hashedNonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce) };
}

/** The fakes of one device, with the controls that the development panel and Playwright use. */
export class DeviceSimulator {
  readonly device = new FakeDevice();
  readonly store: StoreApi<SimulatorState>;
  readonly billing: FakeBilling;
  readonly appleSignIn: FakeAppleSignIn;
  /** The port of the signed-in session. */
  music: FakeMusic | null = null;
  isLocked = false;
  private readonly devApi: DevApiClient;
  private isPlatformOnline = true;

  constructor(private readonly options: DeviceSimulatorOptions) {
    const { clientType, urls, platformDevice, store } = options;
    this.store = store;
    this.devApi = new DevApiClient(urls.apiUrl);
    this.appleSignIn = new FakeAppleSignIn({ devApi: this.devApi, clientType, generateNonce });
    this.billing = new FakeBilling({
      signTransaction: (transactionId, accountId) =>
        this.devApi.signTransaction(transactionId, accountId),
      storage: {
        readAccount: async () => store.getState().storeAccount,
        writeAccount: async (storeAccount) => store.setState({ storeAccount }),
      },
    });

    this.applyState();
    store.subscribe(() => this.applyState());
    platformDevice.subscribeToForeground((isForeground) => this.device.setForeground(isForeground));
    platformDevice.subscribeToConnectivity((isOnline) => {
      this.isPlatformOnline = isOnline;
      this.applyState();
    });
  }

  get player(): FakePlayer {
    if (!this.music) throw new Error('There is no player before sign-in');
    return this.music.player;
  }

  /** Returns every service except those for which the entry point passes a real adapter. */
  createServices(): Omit<AppServices, PlatformServiceName> {
    const { clientType, urls } = this.options;
    return {
      ...createSimulatedNetwork(this.device),
      clientType,
      apiUrl: urls.apiUrl,
      webAppUrl: urls.webUrl,
      clock: systemClock,
      // expo-crypto's getRandomBytes falls back to Math.random in a development bundle.
      getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
      device: this.device,
      createMusicPort: () => this.createMusicPort(),
      billing: clientType === 'phone' ? this.billing : null,
      appleSignIn: this.appleSignIn,
      AppleSignInButton: null,
      PlayerHost: null,
      logError: (error) => console.error(error),
    };
  }

  /** A locked phone keeps playing, while the app is in the background and receives no event. */
  setLocked(isLocked: boolean): void {
    this.isLocked = isLocked;
    if (this.music) this.music.player.areEventsSuspended = isLocked;
    this.device.setForeground(!isLocked);
  }

  async refundPurchase(): Promise<void> {
    await this.devApi.refundTransaction(await this.billing.revokeEntitlement());
  }

  private applyState(): void {
    const { isAirplaneModeOn, purchaseOutcome } = this.store.getState();
    this.billing.outcome = purchaseOutcome;
    this.device.setOnline(this.isPlatformOnline && !isAirplaneModeOn);
  }

  private createMusicPort(): FakeMusic {
    const { clientType, urls, musicUserToken } = this.options;
    const connection = { baseUrl: urls.musicUrl, userToken: musicUserToken };
    this.music = new FakeMusic({
      clock: systemClock,
      device: this.device,
      control: createControlClient(connection),
      transport: createHttpTransport(connection),
      hasPlaylists: clientType === 'phone',
      hasRequestedAccess: this.store.getState().hasRequestedMusicAccess,
      onRequestAccess: () => this.store.setState({ hasRequestedMusicAccess: true }),
    });
    this.music.pollSettings(SETTINGS_POLL_INTERVAL_MS, (error) => {
      if (this.isPlatformOnline) console.warn('The mock Apple Music server did not respond', error);
    });
    return this.music;
  }
}
