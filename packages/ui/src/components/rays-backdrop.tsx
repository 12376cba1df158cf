import { LinearGradient } from 'expo-linear-gradient';
import { useId } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import Svg, { Defs, Path, RadialGradient, Stop } from 'react-native-svg';

import { colors } from '../tokens';

const RAY_COUNT = 30;
const ROTATION_DURATION_MS = 180_000;

function formatPoint(turnFraction: number): string {
  const angle = turnFraction * 2 * Math.PI;
  return `${(50 + 50 * Math.cos(angle)).toFixed(2)} ${(50 + 50 * Math.sin(angle)).toFixed(2)}`;
}

const RAYS_PATH = Array.from(
  { length: RAY_COUNT },
  (_, index) =>
    `M50 50L${formatPoint(index / RAY_COUNT)}L${formatPoint((index + 0.36) / RAY_COUNT)}Z`,
).join('');

interface RaysBackdropProps {
  /** The distance from the top to the origin of the rays. */
  centerY?: DimensionValue;
  diameter?: number;
  isRotating?: boolean;
}

/** A gold gradient with rays. It fills its parent. */
export function RaysBackdrop({
  centerY = '28%',
  diameter = 640,
  isRotating = false,
}: RaysBackdropProps) {
  const gradientId = useId();
  const isMotionReduced = useReducedMotion();

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      <LinearGradient
        colors={[colors.accentSurface, colors.background]}
        locations={[0, 0.8]}
        style={StyleSheet.absoluteFill}
      />
      <Animated.View
        style={[
          { position: 'absolute', top: centerY, left: '50%', margin: -diameter / 2 },
          isRotating &&
            !isMotionReduced && {
              animationName: { to: { transform: [{ rotate: '360deg' }] } },
              animationDuration: ROTATION_DURATION_MS,
              animationIterationCount: 'infinite',
              animationTimingFunction: 'linear',
            },
        ]}
      >
        <Svg width={diameter} height={diameter} viewBox="0 0 100 100">
          <Defs>
            <RadialGradient id={gradientId} cx={50} cy={50} r={50} gradientUnits="userSpaceOnUse">
              <Stop offset="0.04" stopColor={colors.accent} stopOpacity={0} />
              <Stop offset="0.22" stopColor={colors.accent} stopOpacity={0.1} />
              <Stop offset="1" stopColor={colors.accent} stopOpacity={0} />
            </RadialGradient>
          </Defs>
          <Path d={RAYS_PATH} fill={`url(#${gradientId})`} />
        </Svg>
      </Animated.View>
    </View>
  );
}
