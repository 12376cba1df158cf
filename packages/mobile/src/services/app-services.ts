import type { PlatformPorts, Unsubscribe } from '@regnal/core';
import type { ComponentType } from 'react';

/** The system share sheet on a phone; a download in a browser. */
export interface SharingPort {
  /** `imageUri` comes from react-native-view-shot: a file on a phone, a data URI in a browser. */
  shareImage(imageUri: string, fileName: string): Promise<void>;
  shareJson(text: string, fileName: string): Promise<void>;
}

/** Lets one browser tab at a time run the client, so that two never write the same storage. */
export interface TabLockPort {
  /** Resolves to false if another tab has the lock. */
  tryAcquire(): Promise<boolean>;
  /** Asks the tab that has the lock to release it, and resolves when this tab has it. */
  takeOver(): Promise<void>;
  /** The lock passes to the other tab after `stopClient` resolves. */
  subscribeToTakeOver(stopClient: () => Promise<void>): Unsubscribe;
}

export interface MediaKeyHandlers {
  play(): void;
  pause(): void;
  skip(): void;
}

/** What an entry point passes to `<App>`. */
export interface AppServices extends PlatformPorts {
  sharing: SharingPort;
  /** Opens the app's page in the system settings. Null in a browser. */
  openSystemSettings: (() => Promise<void>) | null;
  /** Apple's own button on iOS. Where it is null, the app draws one. */
  AppleSignInButton: ComponentType<{ onPress(): void }> | null;
  /** Android's WebView player, mounted at the root. It shows itself only to authorize. */
  PlayerHost: ComponentType | null;
  /** iOS only: a file with the device's own artwork, for when a song's `artworkUrl` fails to load. */
  findDeviceArtworkUri?(libraryId: string, pixelSize: number): Promise<string | null>;
  tabLock: TabLockPort | null;
  subscribeToMediaKeys: ((handlers: MediaKeyHandlers) => Unsubscribe) | null;
  /** The public address of the web client. It also offers the Mac companion, at `/mac`. */
  webAppUrl: string;
}
