import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useAsyncValue } from '../../hooks/use-async-value';
import { useClient } from '../../hooks/use-client';

export function useRecentlyPlayedScreen() {
  const { library, reign } = useClient();
  const position = useStore(reign.store, (state) => state.current?.position ?? null);

  const loadSongs = useCallback(async () => {
    const recentLibraryIds = position === null ? [] : await reign.listRecentLibraryIds();
    // A song that was banished and then spared can play twice in one reign.
    const libraryIds = [...new Set(recentLibraryIds)];
    const foundSongs = await library.getSongs(libraryIds);
    const songsById = new Map(foundSongs.map((song) => [song.libraryId, song]));
    const songs = libraryIds.flatMap((libraryId) => songsById.get(libraryId) ?? []);
    return { songs, missingCount: libraryIds.length - songs.length };
  }, [library, reign, position]);
  const { result, reload } = useAsyncValue(loadSongs);

  return {
    result,
    reload,
    ...(result.status === 'loaded' ? result.value : { songs: [], missingCount: 0 }),
  };
}
