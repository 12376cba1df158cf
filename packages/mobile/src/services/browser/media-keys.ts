import type { Unsubscribe } from '@regnal/core';

import type { MediaKeyHandlers } from '../app-services';

function setActionHandlers(handlers: MediaKeyHandlers | null): void {
  const { mediaSession } = navigator;
  mediaSession.setActionHandler('play', handlers && (() => handlers.play()));
  mediaSession.setActionHandler('pause', handlers && (() => handlers.pause()));
  mediaSession.setActionHandler('nexttrack', handlers && (() => handlers.skip()));
}

export function subscribeToMediaKeys(handlers: MediaKeyHandlers): Unsubscribe {
  const registerHandlers = () => setActionHandlers(handlers);
  registerHandlers();
  // MusicKit JS registers its own handlers as it loads each song. Media events do not bubble.
  document.addEventListener('playing', registerHandlers, { capture: true });
  return () => {
    document.removeEventListener('playing', registerHandlers, { capture: true });
    setActionHandlers(null);
  };
}
