import type {
  Account,
  AccountState,
  ClientType,
  LibraryState,
  MusicAccessStatus,
  PlaybackState,
  PlaylistState,
  RegnalApp,
  RegnalClient,
  ReignStoreState,
  SentenceStoreState,
  SessionState,
  SyncState,
} from '@regnal/core';
import { buildLibrarySong } from '@regnal/core/testing';
import { createStore } from 'zustand/vanilla';

import type { AppServices } from '../services/app-services';

/** The time of the fake services' clock: noon on 10 January 2027, local time. */
export const TEST_NOW = new Date(2027, 0, 10, 12).getTime();

export const CURRENT_SONG = buildLibrarySong({
  libraryId: 'i.current',
  title: 'Harbor Lights',
  artist: 'The Night Ferries',
  durationMs: 200_000,
});

export interface FakeClientOptions {
  clientType?: ClientType;
  account?: Partial<Account>;
  devices?: AccountState['devices'];
  musicAccessStatus?: MusicAccessStatus;
  library?: Partial<LibraryState>;
  reign?: Partial<ReignStoreState>;
  playback?: Partial<PlaybackState>;
  sentences?: Partial<SentenceStoreState>;
  playlists?: Partial<PlaylistState>;
  sync?: Partial<SyncState>;
}

function mockAction<Result = void>(result?: Result) {
  return jest.fn().mockResolvedValue(result);
}

/** Real stores and mock actions. The default is an unlocked phone, paused at 12 of 50 in Reign 1. */
export function createFakeClient(options: FakeClientOptions = {}) {
  const { clientType = 'phone' } = options;
  const startedAt = new Date(2027, 0, 1, 12).toISOString();

  return {
    clientType,
    account: {
      store: createStore<AccountState>(() => ({
        account: {
          id: 'account-1',
          email: 'listener@example.com',
          hasAppleSignIn: false,
          isUnlocked: true,
          unlockedAt: startedAt,
          createdAt: startedAt,
          firstReignStartedAt: startedAt,
          ...options.account,
        },
        devices: options.devices ?? [],
      })),
      linkEmail: mockAction(),
      exportAccount: mockAction('{}'),
      createPairingCode: mockAction({
        code: 'K7WQ4',
        expiresAt: new Date(TEST_NOW + 600_000).toISOString(),
        expiresInSeconds: 600,
      }),
      deleteDevice: mockAction(),
    },
    purchases:
      clientType === 'phone'
        ? {
            getPrice: mockAction('$4.99'),
            buy: mockAction('unlocked'),
            restore: mockAction('unlocked'),
          }
        : null,
    musicAccess: {
      store: createStore(() => ({ status: options.musicAccessStatus ?? 'granted' })),
      requestAccess: mockAction(),
      checkAccess: mockAction(),
    },
    library: {
      store: createStore<LibraryState>(() => ({
        scan: { type: 'idle' },
        lastScan: { completedAt: TEST_NOW, songCount: 50, addedCount: 0, removedCount: 0 },
        ...options.library,
      })),
      scanLibrary: mockAction(),
      resolveScanConfirmation: mockAction(),
      getSongs: mockAction([]),
      getKnownSongs: mockAction([]),
      listUnplayableSongs: mockAction([]),
    },
    reign: {
      store: createStore<ReignStoreState>(() => ({
        current: { number: 1, startedAt, endedAt: null, position: 12, totalEntryCount: 50 },
        pastReigns: [],
        ...options.reign,
      })),
      beginNextReign: mockAction(true),
      listRecentLibraryIds: mockAction([]),
    },
    playback: {
      store: createStore<PlaybackState>(() => ({
        libraryId: CURRENT_SONG.libraryId,
        song: CURRENT_SONG,
        status: 'paused',
        notice: null,
        remoteClientType: null,
        ...options.playback,
      })),
      progressStore: createStore(() => ({ offsetMs: 0 })),
      play: mockAction(),
      pause: mockAction(),
      skip: mockAction(),
      seekTo: mockAction(),
    },
    sentences: {
      store: createStore<SentenceStoreState>(() => ({
        isLoaded: true,
        sentences: [],
        banishedLibraryIds: new Set(),
        pardons: new Map(),
        unsentSentenceIds: [],
        pendingLibraryIds: new Set(),
        failedChanges: [],
        ...options.sentences,
      })),
      createSentence: mockAction(),
      revokeSentence: mockAction(),
      createPardon: mockAction(),
      deletePardon: mockAction(),
      submitWarrant: mockAction(),
      retryChange: mockAction(),
      dismissChange: mockAction(),
    },
    playlistStore: createStore<PlaylistState>(() => ({
      writeStatuses: new Map(),
      ...options.playlists,
    })),
    sync: {
      store: createStore<SyncState>(() => ({
        status: 'upToDate',
        hasServerState: true,
        unsentChangeCount: 0,
        reignErrorCode: null,
        ...options.sync,
      })),
      syncNow: mockAction(),
    },
  } satisfies RegnalClient;
}

export function createFakeApp(session: SessionState) {
  return {
    store: createStore<SessionState>(() => session),
    start: mockAction(),
    stop: mockAction(),
    requestSignInLink: mockAction(),
    verifySignInLink: mockAction(),
    signInWithApple: mockAction(),
    signOut: mockAction(),
    deleteAccount: mockAction(),
    resetLocalData: mockAction(),
  } satisfies RegnalApp;
}

/** Has the services that screens use. The ports that only core uses are absent. */
export function createFakeServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    clientType: 'phone',
    clock: { now: () => TEST_NOW, startTimer: () => () => {} },
    appleSignIn: { requestCredential: mockAction(null) },
    sharing: { shareImage: mockAction(), shareJson: mockAction() },
    openSystemSettings: mockAction(),
    AppleSignInButton: null,
    PlayerHost: null,
    tabLock: null,
    subscribeToMediaKeys: null,
    webAppUrl: 'https://regnal.example',
    logError: jest.fn(),
    ...overrides,
  } as AppServices;
}
