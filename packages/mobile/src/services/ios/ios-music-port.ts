import type { MusicPort, PlaylistPort } from '@regnal/core';

import type { MusicModule } from '../../../modules/regnal-music';
import { IosPlayer, type PlayerDependencies } from './ios-player';
import { sendRequest } from './ios-transport';
import { mapNativeError } from './native-error';

export function createIosMusicPort(dependencies: PlayerDependencies): MusicPort {
  const { musicModule } = dependencies;
  const player = new IosPlayer(dependencies);
  const subscriptions: { remove(): void }[] = [];

  return {
    getAuthorization: () => musicModule.getAuthorization(),
    requestAuthorization: () => musicModule.requestAuthorization(),
    getSubscription: () => mapNativeError(musicModule.getSubscription(), 'network_unavailable'),
    subscribeToSubscription(listener) {
      const subscription = musicModule.addListener('onSubscriptionChange', listener);
      subscriptions.push(subscription);
      return () => subscription.remove();
    },
    listDownloadedLibraryIds: () =>
      mapNativeError(musicModule.listDownloadedLibraryIds(), 'music_request_failed'),
    sendRequest: (request) => sendRequest(musicModule, request),
    player,
    playlists: createPlaylistPort(musicModule),
    async dispose() {
      for (const subscription of subscriptions) subscription.remove();
      player.dispose();
      // Otherwise the system's player would play on, with nothing to count the songs.
      await player.stop();
    },
  };
}

function createPlaylistPort(musicModule: MusicModule): PlaylistPort {
  const mapError = <Result>(call: Promise<Result>) =>
    mapNativeError(call, 'playlist_update_failed');
  return {
    findPlaylistIds: (name) => mapError(musicModule.findPlaylistIds(name)),
    createPlaylist: (name, description) => mapError(musicModule.createPlaylist(name, description)),
    addSongs: (playlistId, libraryIds) =>
      mapError(musicModule.addPlaylistSongs(playlistId, [...libraryIds])),
    removeSongs: (playlistId, libraryIds) =>
      mapError(musicModule.removePlaylistSongs(playlistId, [...libraryIds])),
  };
}
