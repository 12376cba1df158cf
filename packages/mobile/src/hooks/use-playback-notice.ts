import type { PlaybackNotice } from '@regnal/core';
import type { IconName, NoticeBannerProps } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useClient } from './use-client';
import { usePlayerCommands } from './use-player-commands';

const NOTICE_ICONS: Record<PlaybackNotice, IconName> = {
  repeatedFailures: 'alert-triangle',
  noDownloadedSongs: 'wifi-off',
  subscriptionRequired: 'alert-triangle',
  interactionRequired: 'play',
};

/** Returns why playback stopped, or which other client is playing. */
export function usePlaybackNotice(): NoticeBannerProps | null {
  const { t } = useTranslation('nowPlaying');
  const { store } = useClient().playback;
  const notice = useStore(store, (state) => state.notice);
  const remoteClientType = useStore(store, (state) => state.remoteClientType);
  const { play } = usePlayerCommands();

  if (remoteClientType) {
    return {
      icon: remoteClientType === 'phone' ? 'smartphone' : 'monitor',
      tone: 'success',
      message: t(`notices.remote.${remoteClientType}`),
      action: { label: t('notices.playHere'), onPress: play },
    };
  }
  return notice && { icon: NOTICE_ICONS[notice], tone: 'accent', message: t(`notices.${notice}`) };
}
