import { LogoIcon, MAX_BAR_FONT_SCALE, ProgressBar, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useClient } from '../hooks/use-client';
import { formatNumber } from '../i18n/format';

export function ReignHeader() {
  const { t } = useTranslation(['common', 'nowPlaying']);
  const reign = useStore(useClient().reign.store, (state) => state.current);
  if (!reign) return null;

  const { number, position, totalEntryCount } = reign;

  return (
    <View className="gap-2.5 pt-4">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <LogoIcon size={20} />
        <Text
          role="heading"
          aria-level={1}
          variant="subheading"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          className="grow"
        >
          {t('reignNumber', { number })}
        </Text>
        <Text
          testID="reign-counter"
          aria-hidden
          isTabular
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          <Text
            variant="bodyStrong"
            color="primary"
            isTabular
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {formatNumber(position)}
          </Text>
          {` / ${formatNumber(totalEntryCount)}`}
        </Text>
      </View>
      <ProgressBar
        label={t('nowPlaying:progress', { position, total: totalEntryCount })}
        fraction={position / totalEntryCount}
        height={3}
      />
    </View>
  );
}
