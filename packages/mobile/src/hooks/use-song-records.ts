import type { SongRecords } from '@regnal/core/stats';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useClient } from './use-client';

/** Returns the sentences and pardons as one object that changes only when they do. */
export function useSongRecords(): SongRecords & { isLoaded: boolean } {
  return useStore(
    useClient().sentences.store,
    useShallow(({ isLoaded, sentences, pardons }) => ({ isLoaded, sentences, pardons })),
  );
}
