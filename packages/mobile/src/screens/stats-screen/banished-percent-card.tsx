import { getBanishedPercent, type SongCounts } from '@regnal/core/stats';
import { Card, colors, SectionHeading, Text, useHasLargeText, useIsNarrow } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { formatPercent } from '../../i18n/format';

const RING_SIZE = 104;
const NARROW_RING_SIZE = 88;
const STROKE_WIDTH = 9;
const CENTER = RING_SIZE / 2;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

export function BanishedPercentCard({ counts }: { counts: SongCounts }) {
  const { t } = useTranslation('stats', { keyPrefix: 'banishedPercent' });
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const size = isNarrow ? NARROW_RING_SIZE : RING_SIZE;
  const percent = getBanishedPercent(counts);

  function describeCounts({ banishedCount, pardonedCount }: SongCounts): string {
    const totalCount = banishedCount + pardonedCount;
    if (totalCount === 0) return t('noSongs');
    if (pardonedCount === 0) return t('onlyBanished');
    if (banishedCount === 0) return t('onlyPardoned');
    return t('ratio', { count: banishedCount, totalCount });
  }

  return (
    <Card
      className={`grow py-4 ${isNarrow ? 'gap-4 px-4' : 'gap-5 px-5'} ${hasLargeText ? '' : 'flex-row items-center'}`}
    >
      <View
        accessible
        role="img"
        aria-label={`${t('label')}: ${formatPercent(percent)}`}
        className="items-center justify-center"
        style={{ width: size, height: size }}
      >
        <Svg
          width={size}
          height={size}
          viewBox={`0 0 ${RING_SIZE} ${RING_SIZE}`}
          style={StyleSheet.absoluteFill}
        >
          <Circle {...CIRCLE_PROPS} stroke={percent === null ? colors.selected : colors.accent} />
          <Circle
            {...CIRCLE_PROPS}
            stroke={colors.danger}
            strokeDasharray={[(CIRCUMFERENCE * (percent ?? 0)) / 100, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </Svg>
        <Text variant={isNarrow ? 'songTitle' : 'stat'} color="primary" allowFontScaling={false}>
          {formatPercent(percent)}
        </Text>
      </View>
      <View className="shrink gap-1.5">
        <SectionHeading>{t('label')}</SectionHeading>
        <Text>{describeCounts(counts)}</Text>
      </View>
    </Card>
  );
}
