import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { cubicBezier, useReducedMotion } from 'react-native-reanimated';

import { durations } from '../tokens';

const EASE_OUT = cubicBezier(0.2, 0.8, 0.2, 1);

interface EntranceProps {
  /** The distance in points that the content rises. With reduced motion it only fades. */
  offset?: number;
  durationMs?: number;
  style?: ViewStyle;
  children?: ReactNode;
}

/** Fades its children in when it mounts. */
export function Entrance({
  offset = 0,
  durationMs = durations.fade,
  style,
  children,
}: EntranceProps) {
  const translateY = useReducedMotion() ? 0 : offset;

  return (
    <Animated.View
      style={[
        style,
        {
          animationName: { from: { opacity: 0, transform: [{ translateY }] } },
          animationDuration: durationMs,
          animationTimingFunction: EASE_OUT,
        },
      ]}
    >
      {children}
    </Animated.View>
  );
}
