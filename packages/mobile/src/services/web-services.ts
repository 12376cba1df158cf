import { systemClock } from '@regnal/core';
import { getRandomBytes } from 'expo-crypto';

import type { AppServices } from './app-services';
import {
  browserDevice,
  createAppleSignIn,
  createTabLock,
  downloadSharing,
  indexedDbStorage,
  localSessionStore,
  subscribeToMediaKeys,
} from './browser';
import { createMusicKitPort, createPageEnvironment } from './musickit-js';

export interface WebSettings {
  apiUrl: string;
  /** Without a Services ID, the web client offers only the email link. */
  appleServicesId: string | undefined;
}

export function createWebServices({ apiUrl, appleServicesId }: WebSettings): AppServices {
  const webAppUrl = window.location.origin;
  const logError = (error: unknown): void => console.error(error);

  return {
    clientType: 'web',
    apiUrl,
    webAppUrl,
    openSocket: (url) => new WebSocket(url),
    clock: systemClock,
    getRandomBytes,
    device: browserDevice,
    storage: indexedDbStorage,
    sessionStore: localSessionStore,
    createMusicPort: (context) => createMusicKitPort(context, createPageEnvironment(logError)),
    billing: null,
    appleSignIn: appleServicesId
      ? createAppleSignIn({ servicesId: appleServicesId, returnUrl: `${webAppUrl}/`, logError })
      : null,
    AppleSignInButton: null,
    PlayerHost: null,
    sharing: downloadSharing,
    openSystemSettings: null,
    tabLock: createTabLock(logError),
    subscribeToMediaKeys,
    logError,
  };
}
