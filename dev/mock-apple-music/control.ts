import type { MockLibrary } from './mock-library';
import type { LibraryOptions } from './schemas';

/** The methods of `MockLibrary` that the control API exposes. */
export const LIBRARY_METHODS = [
  'getSettings',
  'updateSettings',
  'getSongCount',
  'listSongs',
  'getSongs',
  'addSong',
  'deleteSong',
  'withdrawSong',
  'getRatings',
  'listPlaylists',
  'deletePlaylist',
  'findPlaylistIds',
  'createPlaylist',
  'addPlaylistSongs',
  'removePlaylistSongs',
  'replacePlaylistEntries',
  'listTracks',
  'getTrack',
  'deleteTrack',
  'injectFault',
  'listFaults',
  'clearFaults',
  'getRequestCounts',
  'resetRequestCounts',
] as const satisfies (keyof MockLibrary)[];

type LibraryMethods = {
  [Name in (typeof LIBRARY_METHODS)[number]]: (
    ...parameters: Parameters<MockLibrary[Name]>
  ) => Promise<ReturnType<MockLibrary[Name]>>;
};

/** Controls one library, in-process or over HTTP. Methods reject with a `MockError`. */
export interface LibraryControl extends LibraryMethods {
  /** Creates the library, or replaces it with a new one. */
  resetLibrary(options?: LibraryOptions): Promise<void>;
}

export function createControl(
  callMethod: (name: string, parameters: unknown[]) => Promise<unknown>,
): LibraryControl {
  const methods = [...LIBRARY_METHODS, 'resetLibrary'].map((name) => [
    name,
    (...parameters: unknown[]) => callMethod(name, parameters),
  ]);
  return Object.fromEntries(methods) as LibraryControl;
}
