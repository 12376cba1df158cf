import type { SongDetails } from '@regnal/core';
import { Artwork, colors, durations, Icon, radii, Text } from '@regnal/ui';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useStore } from 'zustand';

import { useClient } from '../../hooks/use-client';
import { useCurrentSong } from '../../hooks/use-current-song';
import { useHaptics } from '../../hooks/use-haptics';
import { useSongActions } from '../../hooks/use-song-actions';

const LONG_PRESS_MS = 800;
/** The distance in points that a finger may drift during the long press. */
const MAX_DRIFT = 40;
const PAUSED_SCALE = 0.88;
const RING = { cx: 50, cy: 50, r: 46, fill: 'none', strokeWidth: 5 };
const RING_LENGTH = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** The ring shows how long to keep pressing, so it also runs with reduced motion. */
function animateProgress(target: number, duration: number): number {
  return withTiming(target, { duration, easing: Easing.linear, reduceMotion: ReduceMotion.Never });
}

export function LongPressArtwork({ size }: { size: number }) {
  const { t } = useTranslation(['nowPlaying', 'player']);
  const { song, title, artwork } = useCurrentSong();
  const isPaused = useStore(useClient().playback.store, (state) => state.status === 'paused');
  const isMotionReduced = useReducedMotion();
  const { requestSentence } = useSongActions();
  const playHaptic = useHaptics();
  const progress = useSharedValue(0);
  // The song may end during the press, and the confirmation must name the one that was pressed.
  const pressedSong = useRef<SongDetails | null>(null);

  const gesture = useLongPressGesture({
    testID: 'artwork-long-press',
    minDuration: LONG_PRESS_MS,
    maxDistance: MAX_DRIFT,
    runOnJS: true,
    onBegin() {
      pressedSong.current = song;
      if (!song) return;
      playHaptic('light');
      progress.set(0);
      progress.set(animateProgress(1, LONG_PRESS_MS));
    },
    onActivate() {
      if (!pressedSong.current) return;
      playHaptic('heavy');
      progress.set(0);
      requestSentence(pressedSong.current);
    },
    onFinalize() {
      progress.set(animateProgress(0, durations.fade));
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        testID="now-playing-artwork"
        accessible
        role="img"
        aria-label={t('artwork', { title })}
        accessibilityHint={t('artworkHint')}
        accessibilityActions={[{ name: 'createSentence', label: t('player:createSentence') }]}
        onAccessibilityAction={() => song && requestSentence(song)}
        style={{
          borderRadius: radii.card,
          boxShadow: `0 16px 48px ${colors.shadow}`,
          opacity: isPaused && isMotionReduced ? 0.75 : 1,
          transform: [{ scale: isPaused && !isMotionReduced ? PAUSED_SCALE : 1 }],
          transitionProperty: ['transform', 'opacity'],
          transitionDuration: durations.fade,
        }}
      >
        <Artwork {...artwork} size={size} radius={radii.card} isCrossFading />
        <ProgressOverlay progress={progress} />
      </Animated.View>
    </GestureDetector>
  );
}

function ProgressOverlay({ progress }: { progress: SharedValue<number> }) {
  const { t } = useTranslation('nowPlaying');
  const overlayStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2], [0, 1], 'clamp'),
  }));
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
  }));

  return (
    <Animated.View aria-hidden style={[styles.overlay, overlayStyle]}>
      <View className="size-25 items-center justify-center">
        <View className="absolute inset-0" style={{ transform: [{ rotate: '-90deg' }] }}>
          <Svg width={100} height={100}>
            <Circle {...RING} stroke={colors.track} />
            <AnimatedCircle
              {...RING}
              stroke={colors.danger}
              strokeLinecap="round"
              strokeDasharray={[RING_LENGTH, RING_LENGTH]}
              animatedProps={ringProps}
            />
          </Svg>
        </View>
        <Icon name="x" size={48} color="primary" />
      </View>
      <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.2}>
        {t('longPressProgress')}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 14,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.dangerScrim,
  },
});
