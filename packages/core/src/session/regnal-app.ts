import { createStore } from 'zustand/vanilla';

import { normalizeEmail } from '../account';
import {
  createApiClient,
  deleteAccount,
  deleteSession,
  getAccountStatus,
  isTransientError,
  requestSignInLink,
  signInWithApple,
  verifySignInLink,
  type ApiClient,
  type Session,
} from '../api';
import { TaskQueue } from '../async';
import { openClient, type ClientHandle } from '../client/open-client';
import type { RegnalApp, SessionState } from '../client/types';
import { getErrorCode } from '../errors';
import type { PlatformPorts } from '../ports';
import { resetUserStorage } from './reset-storage';
import { readSession, writeSession, type StoredSession } from './stored-session';

export function createRegnalApp(ports: PlatformPorts): RegnalApp {
  return new SessionController(ports);
}

/** Owns the session, and the one client that is open for it. Its transitions run one at a time. */
class SessionController implements RegnalApp {
  readonly store = createStore<SessionState>(() => ({ phase: 'loading' }));
  private readonly queue = new TaskQueue();
  private readonly publicApi: ApiClient;
  private session: StoredSession | null = null;
  private handle: ClientHandle | null = null;

  constructor(private readonly ports: PlatformPorts) {
    this.publicApi = createApiClient({ apiUrl: ports.apiUrl, httpAdapter: ports.httpAdapter });
  }

  start = (): Promise<void> =>
    this.runStorageTask(async () => {
      if (this.handle) return;
      this.session = await readSession(this.ports.sessionStore);
      await this.openSession();
    });

  stop = (): Promise<void> => this.queue.run(() => this.closeClient({ phase: 'loading' }, false));

  requestSignInLink = async (email: string): Promise<void> => {
    const body = { email: normalizeEmail(email), clientType: this.ports.clientType };
    await requestSignInLink({ ...this.publicApi, body });
  };

  verifySignInLink = async (token: string): Promise<void> => {
    await this.queue.waitUntilIdle();
    const body = { token, clientType: this.ports.clientType };
    const { data } = await verifySignInLink({ ...(this.handle?.api ?? this.publicApi), body });
    await this.beginSession(data);
  };

  signInWithApple = async (): Promise<void> => {
    const credential = await this.ports.appleSignIn?.requestCredential();
    if (!credential) return;
    const body = { ...credential, clientType: this.ports.clientType };
    await this.beginSession((await signInWithApple({ ...this.publicApi, body })).data);
  };

  signOut = (): Promise<void> => this.queue.run(() => this.signOutSession());

  deleteAccount = (): Promise<void> =>
    this.queue.run(async () => {
      const { handle, session } = this;
      if (!handle || !session) return;
      await this.saveSession({ ...session, isDeletionRequested: true });
      try {
        await deleteAccount(handle.api);
      } catch (error) {
        // The server may have deleted the account at this request or at an earlier one.
        if ((await this.fetchAccountStatus()) !== 'deleted') throw error;
      }
      await this.deleteLocalAccount(session);
    });

  resetLocalData = (): Promise<void> =>
    this.runStorageTask(async () => {
      await this.closeClient({ phase: 'loading' }, false);
      if (this.session) await resetUserStorage(this.ports, this.session.account.id);
      else await this.ports.sessionStore.deleteSession();
      await this.openSession();
    });

  private beginSession(session: Session): Promise<void> {
    return this.runStorageTask(async () => {
      if (this.handle && this.session?.account.id === session.account.id) {
        // The link confirmed an email address. The open session serves, and playback continues.
        await this.handle.saveAccount(session.account);
        await this.revokeSession(session);
        return;
      }
      await this.signOutSession();
      await this.saveSession(session);
      await this.openSession(true);
    });
  }

  private async saveSession(session: StoredSession): Promise<void> {
    await writeSession(this.ports.sessionStore, session);
    this.session = session;
  }

  private async openSession(isNew = false): Promise<void> {
    if (!this.session) return this.setState({ phase: 'signedOut', isExpired: false });

    let handle: ClientHandle | null = null;
    const runIfOpen = (task: () => Promise<void>): void => {
      this.runStorageTask(async () => {
        if (handle && handle === this.handle) await task();
      }).catch(this.ports.logError);
    };
    handle = await openClient(this.ports, this.session, {
      onUnauthorized: () => runIfOpen(() => this.handleUnauthorized()),
      onStorageFailure: (error) => runIfOpen(() => Promise.reject(error)),
    });
    this.handle = handle;
    if (isNew) await handle.saveAccount(this.session.account);
    this.setState({ phase: 'signedIn', client: handle.client });
  }

  private async signOutSession(): Promise<void> {
    const { handle, session } = this;
    if (!session) return;
    if ((await this.fetchAccountStatus()) === 'deleted') return this.deleteLocalAccount(session);
    await handle?.flushChanges();
    const hasSentEverything = handle?.hasSentEverything() ?? false;
    await this.endSession({ isExpired: false });
    // A browser may be shared. A phone keeps its copy of the library, which takes minutes to read.
    if (this.ports.clientType === 'web' && hasSentEverything) {
      await this.ports.storage.deleteUserStorage(session.account.id);
    }
    await this.revokeSession(session);
  }

  /** If the status is unknown, the session stays open, and the next sync's 401 asks again. */
  private async handleUnauthorized(): Promise<void> {
    const { session } = this;
    if (!session) return;
    const status = await this.fetchAccountStatus();
    if (status === 'deleted') await this.deleteLocalAccount(session);
    else if (status === 'active') await this.endSession({ isExpired: true });
  }

  /** Asks only if this device requested the deletion, so that no answer alone can erase data. */
  private async fetchAccountStatus(): Promise<'active' | 'deleted' | 'unknown'> {
    if (!this.session?.isDeletionRequested) return 'active';
    try {
      const path = { id: this.session.account.id };
      const { data } = await getAccountStatus({ ...this.publicApi, path });
      return data.isDeleted ? 'deleted' : 'active';
    } catch (error) {
      if (isTransientError(error)) return 'unknown';
      this.ports.logError(error);
      return 'active';
    }
  }

  /** The session is deleted last, so that the next launch finishes an interrupted deletion. */
  private async deleteLocalAccount({ account }: Session): Promise<void> {
    await this.closeClient({ phase: 'signedOut', isExpired: false }, true);
    await this.ports.storage.deleteUserStorage(account.id);
    await this.endSession({ isExpired: false });
  }

  private async endSession({ isExpired }: { isExpired: boolean }): Promise<void> {
    await this.ports.sessionStore.deleteSession();
    this.session = null;
    await this.closeClient({ phase: 'signedOut', isExpired }, true);
  }

  /** If the server cannot be reached, the token stays valid there, but no device holds it. */
  private async revokeSession({ token }: Session): Promise<void> {
    const { apiUrl, httpAdapter } = this.ports;
    try {
      await deleteSession(createApiClient({ apiUrl, httpAdapter, token }));
    } catch (error) {
      const isExpected = isTransientError(error) || getErrorCode(error) === 'unauthorized';
      if (!isExpected) this.ports.logError(error);
    }
  }

  private async closeClient(nextState: SessionState, isSigningOut: boolean): Promise<void> {
    const { handle } = this;
    this.handle = null;
    this.setState(nextState);
    await handle?.close({ isSigningOut });
  }

  /** A failure of `task` closes the client, and becomes the `storageFailed` phase. */
  private runStorageTask(task: () => Promise<void>): Promise<void> {
    return this.queue.run(async () => {
      try {
        await task();
      } catch (error) {
        this.ports.logError(error);
        const isCorrupt = getErrorCode(error) === 'storage_corrupt';
        const errorCode = isCorrupt ? 'storage_corrupt' : 'storage_unavailable';
        await this.closeClient({ phase: 'storageFailed', errorCode }, false);
      }
    });
  }

  private setState(state: SessionState): void {
    this.store.setState(state, true);
  }
}
