import { ProgressBar } from '@regnal/ui';
import { useStore } from 'zustand';

import { useClient } from '../../hooks/use-client';

export function SongProgressLine() {
  const { playback } = useClient();
  const durationMs = useStore(playback.store, (state) => state.song?.durationMs ?? 0);
  const offsetMs = useStore(playback.progressStore, (state) => state.offsetMs);

  return (
    <ProgressBar
      fraction={durationMs > 0 ? offsetMs / durationMs : 0}
      color="primary"
      trackColor="transparent"
      height={2}
    />
  );
}
