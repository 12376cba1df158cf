import { AppError } from '@regnal/core/errors';
import type { AppleMusicTransport, PlaylistPort } from '@regnal/core/ports';

import { createControl, type LibraryControl } from './control';
import { DEFAULT_USER_TOKEN, MockError, type MockErrorCode } from './types';

export interface MockConnection {
  baseUrl: string;
  userToken?: string;
}

export function createControlClient({
  baseUrl,
  userToken = DEFAULT_USER_TOKEN,
}: MockConnection): LibraryControl {
  return createControl(async (name, parameters) => {
    const response = await fetch(`${baseUrl}/control/${encodeURIComponent(userToken)}/${name}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      // JSON would turn an omitted optional parameter into null.
      body: JSON.stringify(parameters.filter((parameter) => parameter !== undefined)),
    });
    const body: { result: unknown; code: MockErrorCode; message: string } = await response.json();
    if (!response.ok) throw new MockError(body.code, body.message);
    return body.result;
  });
}

export function createHttpTransport({
  baseUrl,
  userToken = DEFAULT_USER_TOKEN,
}: MockConnection): AppleMusicTransport {
  return async ({ method, path, body }) => {
    try {
      const response = await fetch(baseUrl + path, {
        method,
        headers: {
          Authorization: 'Bearer mock-developer-token',
          'Content-Type': 'application/json',
          'Music-User-Token': userToken,
        },
        body: JSON.stringify(body),
      });
      return {
        status: response.status,
        body: response.status === 204 ? null : await response.json(),
      };
    } catch (cause) {
      throw new AppError('network_unavailable', `No response to ${method} ${path}.`, { cause });
    }
  };
}

/** The playlist edits that only iOS can make. */
export function createPlaylistPort(control: LibraryControl): PlaylistPort {
  function throwPortError(cause: unknown): never {
    throw new AppError('playlist_update_failed', 'The playlist call failed.', { cause });
  }
  return {
    findPlaylistIds: (name) => control.findPlaylistIds(name).catch(throwPortError),
    createPlaylist: (name, description) =>
      control.createPlaylist(name, description).catch(throwPortError),
    addSongs: (playlistId, libraryIds) =>
      control.addPlaylistSongs(playlistId, libraryIds).catch(throwPortError),
    removeSongs: (playlistId, libraryIds) =>
      control.removePlaylistSongs(playlistId, libraryIds).catch(throwPortError),
  };
}
