import type { ReignSummary } from '@regnal/core';
import { countSongs, getReignDayCount, type SongRecords } from '@regnal/core/stats';
import { Text } from '@regnal/ui';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../i18n/format';
import { ShareReignButton } from './share-reign-button';

export function PastReignRow({ reign, records }: { reign: ReignSummary; records: SongRecords }) {
  const { t } = useTranslation(['stats', 'common']);
  const counts = useMemo(() => countSongs(records, reign.number), [records, reign.number]);
  const dayCount = getReignDayCount(reign);

  return (
    <View className="flex-row items-center gap-3 py-2 pr-[5px]">
      <View
        accessible
        role="img"
        aria-label={t('common:reignNumber', { number: reign.number })}
        className="h-12 min-w-12 items-center justify-center rounded-full border border-divider bg-card px-2"
      >
        <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.4}>
          {formatNumber(reign.number)}
        </Text>
      </View>
      <View accessible className="flex-1">
        <Text variant="bodyMedium">
          {t('pastReigns.summary', {
            duration:
              dayCount === 0
                ? t('pastReigns.underOneDay')
                : t('common:dayCount', { count: dayCount }),
            songs: t('common:songCount', { count: reign.songCount }),
          })}
        </Text>
        <Text variant="caption" color="mutedForeground">
          {t('pastReigns.counts', { ...counts })}
        </Text>
      </View>
      <ShareReignButton reignNumber={reign.number} />
    </View>
  );
}
