import type { MusicPort, MusicPortContext } from '@regnal/core/ports';

import { DeveloperTokenCache } from './developer-token-cache';
import { MusicKitApi } from './musickit-api';
import type { MusicKitEnvironment } from './musickit-environment';
import { MusicKitPlayer } from './musickit-player';
import { MusicKitSession } from './musickit-session';

/** The members of `MusicPort` for which MusicKit JS has no counterpart. */
export const UNSUPPORTED_MUSIC_FEATURES = {
  subscribeToSubscription: () => () => {},
  listDownloadedLibraryIds: async () => [],
  playlists: null,
} satisfies Partial<MusicPort>;

export function createMusicKitPort(
  context: MusicPortContext,
  environment: MusicKitEnvironment,
): MusicPort {
  const developerTokens = new DeveloperTokenCache(context, environment);
  const session = new MusicKitSession(environment, developerTokens);
  const api = new MusicKitApi(environment, developerTokens, session);
  const player = new MusicKitPlayer(environment, session, api);

  return {
    ...UNSUPPORTED_MUSIC_FEATURES,
    getAuthorization: () => session.getAuthorization(),
    requestAuthorization: () => session.requestAuthorization(),
    getSubscription: () => api.getSubscription(),
    sendRequest: (request) => api.sendRequest(request),
    player,
    async dispose({ isSigningOut }) {
      await player.stop();
      // Signing out must succeed when Apple is unreachable.
      if (isSigningOut) await session.deleteUserToken().catch(environment.logError);
    },
  };
}
