import { useStore } from 'zustand';

import { useClient, useIsUnlocked } from './use-client';

export type HomeState =
  /** A phone with no reign yet. */
  | 'initialMusicAccess'
  | 'libraryImport'
  /** A web client with no reign yet. */
  | 'noReign'
  | 'musicAccess'
  | 'reignComplete'
  | 'noEligibleSong'
  | 'player';

const BLOCKING_ACCESS_STATUSES = ['notDetermined', 'denied', 'restricted', 'noSubscription'];

/** Returns what the Playing tab shows. */
export function useHomeState(): HomeState {
  const { clientType, reign, playback, musicAccess } = useClient();
  const hasReign = useStore(reign.store, (state) => state.current !== null);
  const hasEnded = useStore(reign.store, (state) => Boolean(state.current?.endedAt));
  const hasSong = useStore(playback.store, (state) => state.libraryId !== null);
  const accessStatus = useStore(musicAccess.store, (state) => state.status);
  const isReadOnly = !useIsUnlocked() && clientType === 'web';

  if (!hasReign) {
    if (clientType === 'web') return 'noReign';
    return accessStatus === 'granted' ? 'libraryImport' : 'initialMusicAccess';
  }
  // Another device may end the reign while this one still plays its last song.
  if (hasEnded && !hasSong) return 'reignComplete';
  if (!isReadOnly && BLOCKING_ACCESS_STATUSES.includes(accessStatus)) return 'musicAccess';
  return hasSong ? 'player' : 'noEligibleSong';
}
