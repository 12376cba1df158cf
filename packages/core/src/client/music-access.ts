import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { AppError } from '../errors';
import type { MusicPort, MusicSubscription, Unsubscribe } from '../ports';
import type { StoredValue, UserDatabase } from '../storage';
import type { MusicAccessApi, MusicAccessStatus } from './types';

const statusSchema = z.enum([
  'checking',
  'notDetermined',
  'denied',
  'restricted',
  'noSubscription',
  'syncLibraryOff',
  'unreachable',
  'granted',
]);
const AUTHORIZED_STATUSES: MusicAccessStatus[] = ['granted', 'noSubscription', 'syncLibraryOff'];

/** Authorization and subscription. The last answer is stored, because neither is known offline. */
export class MusicAccess implements MusicAccessApi {
  readonly store: StoreApi<{ status: MusicAccessStatus }>;

  private constructor(
    private readonly music: MusicPort,
    private readonly database: UserDatabase,
    private readonly storedStatus: StoredValue<MusicAccessStatus>,
  ) {
    this.store = createStore(() => ({ status: storedStatus.get() }));
  }

  static async open(music: MusicPort, database: UserDatabase): Promise<MusicAccess> {
    const status = await database.readValue('musicAccess', statusSchema, 'checking');
    return new MusicAccess(music, database, status);
  }

  get status(): MusicAccessStatus {
    return this.store.getState().status;
  }

  watchSubscription(logError: (error: unknown) => void): Unsubscribe {
    return this.music.subscribeToSubscription((subscription) => {
      if (AUTHORIZED_STATUSES.includes(this.status)) {
        this.saveStatus(getSubscriptionStatus(subscription)).catch(logError);
      }
    });
  }

  requestAccess = async (): Promise<void> => {
    await this.music.requestAuthorization();
    await this.checkAccess();
  };

  checkAccess = async (): Promise<void> => {
    await this.saveStatus(await this.fetchStatus());
  };

  private async fetchStatus(): Promise<MusicAccessStatus> {
    try {
      const authorization = await this.music.getAuthorization();
      if (authorization !== 'authorized') return authorization;
      return getSubscriptionStatus(await this.music.getSubscription());
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      if (error.code === 'music_unauthorized') return 'notDetermined';
      return AUTHORIZED_STATUSES.includes(this.status) ? this.status : 'unreachable';
    }
  }

  private saveStatus(status: MusicAccessStatus): Promise<void> {
    this.storedStatus.set(status);
    if (status !== this.status) this.store.setState({ status });
    return this.database.writer.commit();
  }
}

function getSubscriptionStatus(subscription: MusicSubscription): MusicAccessStatus {
  if (!subscription.canPlay) return 'noSubscription';
  return subscription.isSyncLibraryEnabled ? 'granted' : 'syncLibraryOff';
}
