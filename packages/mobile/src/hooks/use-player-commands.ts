import { useMemo } from 'react';

import { useRunAction } from './use-action';
import { useClient } from './use-client';
import { useRequireUnlock } from './use-require-unlock';

interface PlayerCommands {
  play(): void;
  pause(): void;
  togglePlayback(): void;
  skip(): void;
  seekTo(offsetMs: number): void;
}

/** Playback is free on a phone, and needs the unlock on the web client. */
export function usePlayerCommands(): PlayerCommands {
  const { clientType, playback } = useClient();
  const requireUnlock = useRequireUnlock();
  const runAction = useRunAction();

  return useMemo(() => {
    function runCommand(command: () => Promise<void>) {
      if (clientType === 'web') requireUnlock('webPlayback', () => runAction(command));
      else void runAction(command);
    }
    const play = () => runCommand(() => playback.play());
    const pause = () => runCommand(() => playback.pause());

    return {
      play,
      pause,
      togglePlayback: () => (playback.store.getState().status === 'paused' ? play() : pause()),
      skip: () => runCommand(() => playback.skip()),
      seekTo: (offsetMs) => runCommand(() => playback.seekTo(offsetMs)),
    };
  }, [clientType, playback, requireUnlock, runAction]);
}
