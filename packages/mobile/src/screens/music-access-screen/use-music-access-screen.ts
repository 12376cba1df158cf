import type { MusicAccessStatus } from '@regnal/core';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { type TrackedAction, useTrackedAction } from '../../hooks/use-action';
import { useClient } from '../../hooks/use-client';
import { useServices } from '../../hooks/use-services';
import { showSnackbar } from '../../stores/snackbar-store';

const APPLE_MUSIC_URL = 'https://music.apple.com';

interface AccessAction {
  label: string;
  run(): Promise<unknown>;
}

interface MusicAccessModel extends TrackedAction {
  status: MusicAccessStatus;
  hasSystemSettings: boolean;
  actions: AccessAction[];
}

/** Returns the status and its actions, the main one first. */
export function useMusicAccessScreen(): MusicAccessModel {
  const { t } = useTranslation(['musicAccess', 'common']);
  const { musicAccess } = useClient();
  const { openSystemSettings } = useServices();
  const status = useStore(musicAccess.store, (state) => state.status);

  const request = { label: t('requestAccess'), run: () => musicAccess.requestAccess() };
  const openMusic = { label: t('openMusic'), run: () => openURL(APPLE_MUSIC_URL) };
  const retry = {
    label: t('common:retry'),
    async run() {
      await musicAccess.checkAccess();
      if (musicAccess.store.getState().status === status) showSnackbar(t('unchanged'));
    },
  };
  const settingsActions = openSystemSettings && [
    { label: t('openSettings'), run: openSystemSettings },
    retry,
  ];

  const actionsByStatus: Record<MusicAccessStatus, AccessAction[]> = {
    checking: [],
    granted: [],
    notDetermined: [request],
    denied: settingsActions ?? [request],
    restricted: settingsActions ?? [retry],
    syncLibraryOff: settingsActions ?? [retry],
    noSubscription: [openMusic, retry],
    unreachable: [retry],
  };

  return {
    status,
    hasSystemSettings: openSystemSettings !== null,
    actions: actionsByStatus[status],
    ...useTrackedAction(),
  };
}
