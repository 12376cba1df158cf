import type { SongDetails } from '@regnal/core';
import { Icon, Pressable, sizes } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useClient } from '../hooks/use-client';
import { useSongActions } from '../hooks/use-song-actions';
import { formatTitle } from '../i18n/format';

interface PardonButtonProps {
  song: SongDetails;
  /** `row` is smaller, has no fill, and names the song in its label. */
  variant?: 'player' | 'row';
}

export function PardonButton({ song, variant = 'player' }: PardonButtonProps) {
  const { t } = useTranslation('player');
  const { store } = useClient().sentences;
  const isPardoned = useStore(store, (state) => state.pardons.has(song.libraryId));
  const isPending = useStore(store, (state) => state.pendingLibraryIds.has(song.libraryId));
  const { togglePardon } = useSongActions();
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  const isRow = variant === 'row';
  const size = isRow ? sizes.touchTarget : 48;
  const labelKey = isPardoned ? 'deletePardon' : 'createPardon';

  function handlePress() {
    scale.set(
      withSequence(withTiming(0.7, { duration: 70 }), withSpring(1, { dampingRatio: 0.35 })),
    );
    togglePardon(song);
  }

  return (
    <View>
      <Pressable
        label={isRow ? t(`${labelKey}ForSong`, { title: formatTitle(song) }) : t(labelKey)}
        className={`items-center justify-center rounded-full ${isRow ? '' : 'bg-glass'}`}
        style={{ width: size, height: size }}
        onPress={handlePress}
      >
        <Animated.View style={scaleStyle}>
          <Icon
            name={isPardoned ? 'heart-solid' : 'heart'}
            size={isRow ? 20 : 22}
            color={isPardoned ? 'accent' : 'foreground'}
          />
        </Animated.View>
      </Pressable>
      {isPending && (
        <View
          accessible
          role="img"
          aria-label={t('pardonPending')}
          className="pointer-events-none absolute bottom-0 right-0 rounded-full bg-background p-0.5"
        >
          <Icon name="clock" size={12} color="mutedForeground" />
        </View>
      )}
    </View>
  );
}
