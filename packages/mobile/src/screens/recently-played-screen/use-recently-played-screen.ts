import type { RegnalClient, SongDetails } from '@regnal/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import { type AsyncResult, useAsyncValue } from '../../hooks/use-async-value';
import { useClient } from '../../hooks/use-client';

interface RecentSongs {
  songs: SongDetails[];
  /** The number of recent songs whose details could not be found. */
  missingCount: number;
}

interface RecentlyPlayedModel extends RecentSongs {
  result: AsyncResult<RecentSongs>;
  reload(): void;
}

/** Without Apple Music, it returns the songs that the device knows. It rejects if there is none. */
async function findSongs(
  { library, sentences }: RegnalClient,
  libraryIds: readonly string[],
): Promise<SongDetails[]> {
  // A struck song has left the library, and only its sentence still has its details.
  const struckSongs = sentences.store
    .getState()
    .sentences.filter(
      ({ state, libraryId }) => state === 'struck' && libraryIds.includes(libraryId),
    );
  try {
    return [...struckSongs, ...(await library.getSongs(libraryIds))];
  } catch (error) {
    const knownSongs = [...struckSongs, ...(await library.getKnownSongs(libraryIds))];
    if (knownSongs.length === 0) throw error;
    return knownSongs;
  }
}

export function useRecentlyPlayedScreen(): RecentlyPlayedModel {
  const client = useClient();
  const position = useStore(client.reign.store, (state) => state.current?.position ?? null);

  const loadSongs = useCallback(async () => {
    const recentLibraryIds = position === null ? [] : await client.reign.listRecentLibraryIds();
    // A song that was banished and then spared can play twice in one reign.
    const libraryIds = [...new Set(recentLibraryIds)];
    const foundSongs = await findSongs(client, libraryIds);
    const songsById = new Map(foundSongs.map((song) => [song.libraryId, song]));
    const songs = libraryIds.flatMap((libraryId) => songsById.get(libraryId) ?? []);
    return { songs, missingCount: libraryIds.length - songs.length };
  }, [client, position]);

  const { result, reload } = useAsyncValue(loadSongs);
  return {
    result,
    reload,
    ...(result.status === 'loaded' ? result.value : { songs: [], missingCount: 0 }),
  };
}
