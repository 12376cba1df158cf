import { createMusicKitPort, type MusicKitEnvironment } from '../musickit-js';
import {
  type HostMethods,
  hostMethods,
  type PageMethods,
  pageMethods,
  READY_MESSAGE,
} from './bridge-protocol';
import { RpcEndpoint } from './rpc-endpoint';

/** Serves the MusicKit JS adapter to the app. Returns the receiver of the app's messages. */
export function startPlayerPage(
  environment: MusicKitEnvironment,
  postMessage: (message: string) => void,
): (message: string) => void {
  const music = createMusicKitPort(
    { getDeveloperToken: () => endpoint.call('getDeveloperToken', undefined) },
    // A WebView has one window, so MusicKit redirects it instead of opening a popup.
    { ...environment, subscribeToBlockedPopup: () => () => {} },
  );
  const { player } = music;

  const endpoint: RpcEndpoint<PageMethods, HostMethods> = new RpcEndpoint({
    localMethods: pageMethods,
    remoteMethods: hostMethods,
    postMessage,
    handlers: {
      getAuthorization: () => music.getAuthorization(),
      requestAuthorization: () => music.requestAuthorization(),
      getSubscription: () => music.getSubscription(),
      sendRequest: (request) => music.sendRequest(request),
      loadQueue: ({ items, offsetMs }) => player.loadQueue(items, offsetMs),
      setUpcomingItems: (items) => player.setUpcomingItems(items),
      play: () => player.play(),
      pause: () => player.pause(),
      skipToNext: () => player.skipToNext(),
      seekTo: (offsetMs) => player.seekTo(offsetMs),
      stop: () => player.stop(),
      dispose: (options) => music.dispose(options),
    },
  });

  player.subscribe((event) =>
    endpoint.call('reportPlayerEvent', event).catch(environment.logError),
  );
  postMessage(READY_MESSAGE);
  return (message) => endpoint.receiveMessage(message);
}
