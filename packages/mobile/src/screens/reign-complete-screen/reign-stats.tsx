import { countSongs, getBanishedPercent } from '@regnal/core/stats';
import { StatGrid } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useClient } from '../../hooks/use-client';
import { formatNumber, formatPercent } from '../../i18n/format';

interface ReignStatsProps {
  reignNumber: number;
  /** The part of each value to show, from 0 to 1. */
  fraction: number;
}

export function ReignStats({ reignNumber, fraction }: ReignStatsProps) {
  const { t } = useTranslation('reignComplete');
  const counts = useStore(
    useClient().sentences.store,
    useShallow((state) => countSongs(state, reignNumber)),
  );
  const percent = getBanishedPercent(counts);
  const scaleValue = (value: number) => Math.round(value * fraction);

  return (
    <StatGrid
      variant="glass"
      maxColumnCount={3}
      stats={[
        { label: t('banished'), value: formatNumber(scaleValue(counts.banishedCount)) },
        { label: t('pardoned'), value: formatNumber(scaleValue(counts.pardonedCount)) },
        { label: t('banishedPercent'), value: formatPercent(percent && scaleValue(percent)) },
      ]}
    />
  );
}
