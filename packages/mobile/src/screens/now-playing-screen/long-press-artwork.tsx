import type { SongDetails } from '@regnal/core';
import { Artwork, colors, durations, radii } from '@regnal/ui';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { GestureDetector, useLongPressGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useStore } from 'zustand';

import { useClient } from '../../hooks/use-client';
import { useCurrentSong } from '../../hooks/use-current-song';
import { useHaptics } from '../../hooks/use-haptics';
import { useSongActions } from '../../hooks/use-song-actions';
import { LongPressOverlay } from './long-press-overlay';

const LONG_PRESS_MS = 800;
/** The distance in points that a finger may move during the long press. */
const MAX_POINTER_DISTANCE = 40;
const PAUSED_SCALE = 0.88;

/** The ring shows how long to keep pressing, so it also runs with reduced motion. */
function animateProgress(target: number, durationMs: number): number {
  return withTiming(target, {
    duration: durationMs,
    easing: Easing.linear,
    reduceMotion: ReduceMotion.Never,
  });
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
    maxDistance: MAX_POINTER_DISTANCE,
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
        <LongPressOverlay progress={progress} size={size} />
      </Animated.View>
    </GestureDetector>
  );
}
