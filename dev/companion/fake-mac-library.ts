import { MacLibraryError, type MacLibraryPort, type MacTrack } from '@regnal/core/warrants';

import {
  type LibraryControl,
  type LibrarySettings,
  MockError,
  type MockTrack,
} from '../mock-apple-music';

function convertTrack(
  { dateAdded, cloudStatus, ...track }: MockTrack,
  { isSyncLibraryEnabled }: LibrarySettings,
): MacTrack {
  const cloudSource = cloudStatus === 'uploaded' ? 'upload' : 'catalog';
  return { ...track, addedAt: dateAdded, source: isSyncLibraryEnabled ? cloudSource : 'local' };
}

function rethrowError(cause: unknown): never {
  const isDenied = cause instanceof MockError && cause.code === 'automationDenied';
  const code = isDenied ? 'automation_denied' : 'music_unavailable';
  throw new MacLibraryError(code, String(cause), { cause });
}

/** Music.app's view of a mock library. Its `musicAppFault` setting selects a failure. */
export function createFakeMacLibrary(control: LibraryControl): MacLibraryPort {
  return {
    async listTracks() {
      const settings = await control.getSettings().catch(rethrowError);
      const tracks = await control.listTracks().catch(rethrowError);
      return tracks.map((track) => convertTrack(track, settings));
    },
    async readTrack(persistentId) {
      const settings = await control.getSettings().catch(rethrowError);
      const track = await control.getTrack(persistentId).catch(rethrowError);
      return track && convertTrack(track, settings);
    },
    async deleteTrack(persistentId) {
      await control.deleteTrack(persistentId).catch(rethrowError);
    },
  };
}
