import { useNavigation } from '@react-navigation/native';
import type { AppErrorCode } from '@regnal/core';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useTrackedAction } from '../../hooks/use-action';
import { useClient } from '../../hooks/use-client';
import { useHaptics } from '../../hooks/use-haptics';
import { useOpenShareCard } from '../../hooks/use-open-share-card';
import { useRequireUnlock } from '../../hooks/use-require-unlock';
import { showSnackbar } from '../../stores/snackbar-store';

interface ReignCompleteModel {
  isRunning: boolean;
  errorCode: AppErrorCode | null;
  beginNextReign(): void;
  openShareCard(reignNumber: number): void;
  openStats(): void;
}

export function useReignCompleteScreen(): ReignCompleteModel {
  const { t } = useTranslation('reignComplete');
  const { reign } = useClient();
  const navigation = useNavigation();
  const requireUnlock = useRequireUnlock();
  const openShareCard = useOpenShareCard();
  const playHaptic = useHaptics();
  const { runAction, isRunning, errorCode } = useTrackedAction();

  useEffect(() => playHaptic('success'), [playHaptic]);

  return {
    isRunning,
    errorCode,
    beginNextReign: () =>
      requireUnlock('nextReign', () =>
        runAction(async () => {
          if (!(await reign.beginNextReign())) showSnackbar(t('noEligibleSongs'));
        }),
      ),
    openShareCard,
    openStats: () => navigation.navigate('Tabs', { screen: 'Stats' }),
  };
}
