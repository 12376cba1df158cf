import type { LibrarySong } from '@regnal/core';
import { useCallback } from 'react';

import { type AsyncResult, useAsyncValue } from './use-async-value';
import { useClient } from './use-client';

interface UnplayableSongs {
  /** Empty until `result` is loaded. */
  songs: LibrarySong[];
  result: AsyncResult<LibrarySong[]>;
  reload(): void;
}

export function useUnplayableSongs(): UnplayableSongs {
  const { library } = useClient();
  const loadSongs = useCallback(() => library.listUnplayableSongs(), [library]);
  const { result, reload } = useAsyncValue(loadSongs);
  return { songs: result.status === 'loaded' ? result.value : [], result, reload };
}
