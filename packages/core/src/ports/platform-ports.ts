import type { AxiosAdapter } from 'axios';

import type { ClientType } from '../api/generated';
import type { BillingPort } from './billing-port';
import type { ClockPort, Unsubscribe } from './clock-port';
import type { MusicPort, MusicPortContext } from './music-port';
import type { SessionStore, StoragePort } from './storage-port';

/** Returns `byteCount` cryptographic random bytes. Callers ask for at most 1,024 at a time. */
export type RandomByteSource = (byteCount: number) => Uint8Array;

export interface DevicePort {
  /** Calls `listener` on each change. The device counts as online until the first call. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce, whose SHA-256 hex digest the adapter gave to Apple. */
  nonce: string;
}

export interface AppleSignInPort {
  /** Resolves to null if the listener cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

/** The part of the standard `WebSocket` that live updates use. */
export interface UpdateSocket {
  send(data: string): void;
  close(): void;
  addEventListener(type: 'open', listener: () => void): void;
  addEventListener(type: 'message', listener: (event: { data?: unknown }) => void): void;
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void;
}

/** Everything that core needs from a platform. Each entry point builds one. */
export interface PlatformPorts {
  clientType: ClientType;
  apiUrl: string;
  /** The axios adapter for requests to `apiUrl`. Defaults to the platform's own. */
  httpAdapter?: AxiosAdapter;
  openSocket(url: string): UpdateSocket;
  clock: ClockPort;
  getRandomBytes: RandomByteSource;
  device: DevicePort;
  storage: StoragePort;
  sessionStore: SessionStore;
  /** Called once per signed-in session. */
  createMusicPort(context: MusicPortContext): MusicPort;
  /** Null where there is no purchase: on the web and on Android. */
  billing: BillingPort | null;
  /** Null where Sign in with Apple is not offered. */
  appleSignIn: AppleSignInPort | null;
  /** Receives failures of background work that have no designed state. It sends nothing anywhere. */
  logError(error: unknown): void;
}
