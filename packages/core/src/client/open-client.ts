import { assertUnlocked } from '../account';
import { createApiClient, type Account, type ApiClient, type Session } from '../api';
import { yieldToEventLoop } from '../async';
import { AppError, getErrorCode, type AppErrorCode } from '../errors';
import type { PlatformPorts } from '../ports';
import { guardStorage, UserDatabase } from '../storage';
import { ClientLifecycle } from './client-lifecycle';
import { createClientServices, type ClientServices } from './client-services';
import type { RegnalClient } from './types';

/** Screens show these conditions, and the work runs again on reconnection or foreground. */
const EXPECTED_ERROR_CODES: AppErrorCode[] = [
  'network_unavailable',
  'unauthorized',
  'music_unauthorized',
  'subscription_required',
  'library_incomplete',
];

export interface ClientHandle {
  client: RegnalClient;
  api: ApiClient;
  saveAccount(account: Account): Promise<void>;
  /** Pauses, and sends what is unsent if the server can be reached. */
  flushChanges(): Promise<void>;
  hasSentEverything(): boolean;
  close(options: { isSigningOut: boolean }): Promise<void>;
}

export interface ClientEvents {
  onUnauthorized(): void;
  onStorageFailure(error: AppError): void;
}

/** Resolves as soon as the first screen can be drawn. The whole reign loads after that. */
export async function openClient(
  ports: PlatformPorts,
  session: Session,
  events: ClientEvents,
): Promise<ClientHandle> {
  const abortController = new AbortController();
  const { apiUrl, httpAdapter } = ports;
  const { onUnauthorized, onStorageFailure } = events;
  const { signal } = abortController;
  const api = createApiClient({
    apiUrl,
    httpAdapter,
    token: session.token,
    signal,
    onUnauthorized,
  });

  function logError(error: unknown): void {
    const code = getErrorCode(error);
    if (signal.aborted || EXPECTED_ERROR_CODES.includes(code)) return;
    if (error instanceof AppError && code.startsWith('storage_')) onStorageFailure(error);
    else ports.logError(error);
  }

  const storage = guardStorage(
    await ports.storage.openUserStorage(session.account.id),
    onStorageFailure,
  );
  const waitUntilLoaded = (): Promise<void> => loading;
  let services: ClientServices;
  try {
    services = await createClientServices({
      ports,
      session,
      api,
      database: await UserDatabase.open(storage),
      waitUntilLoaded,
      onPull: () => lifecycle.handlePull(),
      onUnauthorized,
      logError,
    });
  } catch (error) {
    await storage.close();
    throw error;
  }

  const lifecycle = new ClientLifecycle(services, ports, logError);
  const loading = loadStoredState(services);
  lifecycle.watchConnectivity();
  loading.then(() => signal.aborted || lifecycle.start()).catch(logError);

  return {
    client: createFacade(ports, services, waitUntilLoaded),
    api,
    saveAccount: services.account.saveAccount,
    async flushChanges() {
      await services.playback.pause().catch(logError);
      if (services.sync.store.getState().status !== 'unreachable')
        await services.sync.sendChanges();
    },
    hasSentEverything() {
      const { status, unsentChangeCount } = services.sync.store.getState();
      const unsentCount = unsentChangeCount + services.repository.staleRatingIds.size;
      return status === 'upToDate' && unsentCount === 0;
    },
    async close({ isSigningOut }) {
      abortController.abort();
      await Promise.allSettled([loading]);
      lifecycle.stop();
      await stopServices(services);
      await services.music.dispose({ isSigningOut }).catch(ports.logError);
      await storage.close();
    },
  };
}

async function loadStoredState({ repository, reign, playback }: ClientServices): Promise<void> {
  await yieldToEventLoop();
  await repository.load();
  await reign.load();
  await playback.start();
}

/** Every service stops, even if another fails to, as they do after a storage failure. */
async function stopServices(services: ClientServices): Promise<void> {
  services.liveUpdates.disconnect();
  await Promise.allSettled([services.playback.saveProgress()]);
  services.purchases?.stop();
  services.ratings.stop();
  services.appleMusic.stop();
  await Promise.allSettled([
    services.sync.stop(),
    services.playback.stop(),
    services.library.stop(),
    services.playlists.stop(),
  ]);
}

function createFacade(
  { clientType }: PlatformPorts,
  services: ClientServices,
  waitUntilLoaded: () => Promise<void>,
): RegnalClient {
  const { account, purchases, musicAccess, library, reign, playback, sentences, sync } = services;
  return {
    clientType,
    account,
    purchases,
    musicAccess,
    library,
    playback,
    sentences,
    playlistStore: services.playlists.store,
    sync,
    reign: {
      store: reign.store,
      async beginNextReign() {
        assertUnlocked(account.getAccount(), 'nextReign');
        await waitUntilLoaded();
        const hasBegun = await services.reignBuilder.beginNextReign();
        await playback.refresh();
        void sync.sendChanges();
        return hasBegun;
      },
      async listRecentLibraryIds() {
        await waitUntilLoaded();
        return reign.listRecentLibraryIds();
      },
    },
  };
}
