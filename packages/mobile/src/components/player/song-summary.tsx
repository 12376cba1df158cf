import { Artwork, MAX_BAR_FONT_SCALE, Pressable, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCurrentSong } from '../../hooks/use-current-song';
import { usePlaybackNotice } from '../../hooks/use-playback-notice';

/** The current song in the mini player and the player bar. A notice replaces the artist. */
export function SongSummary({ artworkSize, onPress }: { artworkSize: number; onPress(): void }) {
  const { t } = useTranslation('player');
  const { title, artist, artwork } = useCurrentSong();
  const notice = usePlaybackNotice();
  const subtitle = notice?.message ?? artist;

  return (
    <Pressable
      label={t('openNowPlaying', { title, subtitle })}
      isFlexible
      className="min-h-touch-target flex-row items-center gap-3 rounded-sm"
      onPress={onPress}
    >
      <Artwork {...artwork} size={artworkSize} />
      <View className="flex-1">
        <Text
          variant="smallStrong"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          numberOfLines={1}
          className="text-left"
        >
          {title}
        </Text>
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color={notice ? 'accent' : 'mutedForeground'}
          numberOfLines={1}
          className="text-left"
        >
          {subtitle}
        </Text>
      </View>
    </Pressable>
  );
}
