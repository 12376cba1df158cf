import { AppError } from '../errors';
import type { MusicPort } from '../ports';

const MAX_UNCONFIRMED_LOSS = 1 / 5;

export type SubscriptionSource = Pick<MusicPort, 'getSubscription'>;

/** Without a subscription or Sync Library, Apple omits songs and reports no error. */
export async function requireSyncedLibrary(music: SubscriptionSource): Promise<void> {
  const { canPlay, isSyncLibraryEnabled } = await music.getSubscription().catch((cause) => {
    throw cause instanceof AppError
      ? cause
      : new AppError('network_unavailable', 'getSubscription failed.', { cause });
  });
  if (!canPlay) throw new AppError('subscription_required', 'canPlay is false.');
  if (!isSyncLibraryEnabled) {
    throw new AppError('library_incomplete', 'isSyncLibraryEnabled is false.');
  }
}

/** A loss this large is more likely a fault than an edit, so the listener has to confirm it. */
export function isLargeLoss(lostCount: number, previousCount: number): boolean {
  return lostCount > previousCount * MAX_UNCONFIRMED_LOSS;
}
