import AsyncStorage from '@react-native-async-storage/async-storage';
import { systemClock } from '@regnal/core';
import { getRandomBytes } from 'expo-crypto';
import * as SQLite from 'expo-sqlite';
import { Linking } from 'react-native';

import type { AppServices } from './app-services';
import { createDevicePort } from './device-port';
import { phoneSharing } from './phone-sharing';
import { secureSessionStore } from './secure-session-store';
import { createPhoneStorage } from './storage/phone-storage';

type PhoneServices = Omit<
  AppServices,
  | 'apiUrl'
  | 'webAppUrl'
  | 'createMusicPort'
  | 'billing'
  | 'appleSignIn'
  | 'AppleSignInButton'
  | 'PlayerHost'
>;

/** The services that iOS and Android share. None needs a local native module. */
export function createPhoneServices(): PhoneServices {
  return {
    clientType: 'phone',
    openSocket: (url) => new WebSocket(url),
    clock: systemClock,
    getRandomBytes,
    device: createDevicePort(),
    storage: createPhoneStorage(SQLite, AsyncStorage),
    sessionStore: secureSessionStore,
    sharing: phoneSharing,
    openSystemSettings: () => Linking.openSettings(),
    tabLock: null,
    subscribeToMediaKeys: null,
    logError: (error) => console.error(error),
  };
}
