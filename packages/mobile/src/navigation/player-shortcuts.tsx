import { useEffect, useEffectEvent } from 'react';

import { useClient } from '../hooks/use-client';
import { useHomeState } from '../hooks/use-home-state';
import { usePlayerCommands } from '../hooks/use-player-commands';
import { useServices } from '../hooks/use-services';
import { useSongActions } from '../hooks/use-song-actions';
import { subscribeToShortcuts } from './keyboard-shortcuts';

/** Binds the web client's keyboard shortcuts and media keys while there is a song to play. */
export function PlayerShortcuts() {
  const { playback } = useClient();
  const { subscribeToMediaKeys } = useServices();
  const isEnabled = useHomeState() === 'player';
  const playerCommands = usePlayerCommands();
  const songActions = useSongActions();

  const runSongAction = useEffectEvent((name: keyof typeof songActions) => {
    const { song } = playback.store.getState();
    if (song) songActions[name](song);
  });

  useEffect(() => {
    if (!isEnabled) return;
    const unsubscribeFromMediaKeys = subscribeToMediaKeys?.(playerCommands);
    const unsubscribeFromShortcuts = subscribeToShortcuts({
      ' ': playerCommands.togglePlayback,
      arrowright: playerCommands.skip,
      l: () => runSongAction('togglePardon'),
      b: () => runSongAction('requestSentence'),
    });
    return () => {
      unsubscribeFromMediaKeys?.();
      unsubscribeFromShortcuts();
    };
  }, [isEnabled, playerCommands, subscribeToMediaKeys]);

  return null;
}
