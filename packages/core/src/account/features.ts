import type { Account } from '../api/generated';
import { AppError } from '../errors';

/** The features that need the unlock. Revoking a sentence, export and deletion never do. */
export type PaidFeature =
  'sentence' | 'pardon' | 'warrant' | 'pairing' | 'shareCard' | 'nextReign' | 'webPlayback';

export function assertUnlocked(account: Account, feature: PaidFeature): void {
  if (!account.isUnlocked) {
    throw new AppError('unlock_required', `Feature "${feature}" requires an unlocked account.`);
  }
}
