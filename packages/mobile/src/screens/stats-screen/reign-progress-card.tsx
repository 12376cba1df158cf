import type { ReignProgress } from '@regnal/core';
import { estimateReignEnd } from '@regnal/core/stats';
import { Card, ProgressBar, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DAY_MS, formatDate } from '../../i18n/format';
import { ShareReignButton } from './share-reign-button';

export function ReignProgressCard({ reign, now }: { reign: ReignProgress; now: number }) {
  const { t } = useTranslation('stats', { keyPrefix: 'progress' });
  const remainingCount = reign.totalEntryCount - reign.position;
  const expectedEnd = estimateReignEnd(reign, now);

  return (
    <Card className="flex-row items-center gap-1 py-2 pl-4 pr-1">
      <View className="flex-1 gap-2 py-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="caption" color="mutedForeground">
            {remainingCount > 0 ? t('remaining', { count: remainingCount }) : t('complete')}
          </Text>
          {expectedEnd !== null && (
            <Text variant="caption">
              {expectedEnd - now < DAY_MS
                ? t('expectedEndSoon')
                : t('expectedEnd', { date: formatDate(expectedEnd, now) })}
            </Text>
          )}
        </View>
        <ProgressBar
          label={t('label', { number: reign.number })}
          fraction={reign.position / reign.totalEntryCount}
        />
      </View>
      <ShareReignButton reignNumber={reign.number} />
    </Card>
  );
}
