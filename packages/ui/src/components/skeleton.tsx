import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durations } from '../tokens';

/** The widths of each placeholder row's title and subtitle. */
const ROW_WIDTHS = [
  ['62%', '38%'],
  ['48%', '30%'],
  ['70%', '44%'],
  ['55%', '34%'],
] as const;

interface SkeletonProps {
  /** Tells a screen reader what is loading. */
  label: string;
  children: ReactNode;
}

/** Pulses its children, which are blank shapes in the layout of the content that is loading. */
export function Skeleton({ label, children }: SkeletonProps) {
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      style={
        !isMotionReduced && {
          animationName: { to: { opacity: 0.55 } },
          animationDuration: durations.pulse,
          animationDirection: 'alternate',
          animationIterationCount: 'infinite',
        }
      }
    >
      {children}
    </Animated.View>
  );
}

/** The shapes of a few `SongRow`s, for a `Skeleton`. */
export function SongRowShapes() {
  return ROW_WIDTHS.map(([titleWidth, subtitleWidth]) => (
    <View key={titleWidth} className="h-row flex-row items-center gap-3">
      <View className="size-row-artwork rounded-sm bg-divider" />
      <View className="flex-1 gap-2">
        <View className="h-3.5 rounded-full bg-divider" style={{ width: titleWidth }} />
        <View className="h-2.5 rounded-full bg-overlay" style={{ width: subtitleWidth }} />
      </View>
    </View>
  ));
}
