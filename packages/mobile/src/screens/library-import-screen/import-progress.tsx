import { colors, durations, Entrance, GeneratedArtwork, ProgressBar, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatNumber } from '../../i18n/format';

const COVERS = [
  { index: 11, translateX: -56, translateY: 24, rotate: '-14deg' },
  { index: 3, translateX: 56, translateY: 24, rotate: '14deg' },
  { index: 0, translateX: 0, translateY: 0, rotate: '0deg' },
];

interface ImportProgressProps {
  readCount: number;
  totalCount: number | null;
}

export function ImportProgress({ readCount, totalCount }: ImportProgressProps) {
  const { t } = useTranslation('libraryImport');

  return (
    <>
      <View className="grow justify-center pb-10">
        <Entrance offset={24} durationMs={durations.entrance}>
          <View aria-hidden className="mb-7 h-44 items-center">
            {COVERS.map(({ index, translateX, translateY, rotate }) => (
              <View
                key={index}
                className="absolute size-35 overflow-hidden rounded-md"
                style={{
                  boxShadow: `0 8px 28px ${colors.scrim}`,
                  transform: [{ translateX }, { translateY }, { rotate }],
                }}
              >
                <GeneratedArtwork index={index} />
              </View>
            ))}
          </View>
        </Entrance>
        <Text role="heading" aria-level={1} variant="heading" className="mb-3 text-center">
          {t('title')}
        </Text>
        <Text variant="counter" color="primary" isTabular className="text-center">
          {formatNumber(readCount)}
        </Text>
        <Text color="mutedForeground" className="mb-5 text-center">
          {totalCount === null ? t('counting') : t('total', { count: totalCount })}
        </Text>
        <ProgressBar label={t('title')} fraction={totalCount ? readCount / totalCount : 0} />
      </View>
      <Text variant="caption" color="mutedForeground" className="pb-2 text-center">
        {t('footnote')}
      </Text>
    </>
  );
}
