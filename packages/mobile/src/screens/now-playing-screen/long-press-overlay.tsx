import { colors, Icon, radii, Text } from '@regnal/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedProps,
  useAnimatedStyle,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

const RING_BOX_SIZE = 100;
const MIN_SIZE_WITH_CAPTION = 140;
const RING = { cx: 50, cy: 50, r: 46, fill: 'none', strokeWidth: 5 };
const RING_LENGTH = 2 * Math.PI * RING.r;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

interface LongPressOverlayProps {
  progress: SharedValue<number>;
  /** The side of the artwork, in points. */
  size: number;
}

/** Covers its parent with a ring that fills as `progress` goes from 0 to 1. */
export function LongPressOverlay({ progress, size }: LongPressOverlayProps) {
  const ringSize = Math.min(RING_BOX_SIZE, size * 0.75);
  const { t } = useTranslation('nowPlaying');
  const overlayStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2], [0, 1], 'clamp'),
  }));
  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - progress.get()),
  }));

  return (
    <Animated.View aria-hidden style={[styles.overlay, overlayStyle]}>
      <View className="items-center justify-center" style={{ width: ringSize, height: ringSize }}>
        <View className="absolute inset-0" style={{ transform: [{ rotate: '-90deg' }] }}>
          <Svg width={ringSize} height={ringSize} viewBox={`0 0 ${RING_BOX_SIZE} ${RING_BOX_SIZE}`}>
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
        <Icon name="x" size={ringSize / 2} color="primary" />
      </View>
      {size >= MIN_SIZE_WITH_CAPTION && (
        <Text variant="bodyStrong" color="primary" maxFontSizeMultiplier={1.2}>
          {t('longPressProgress')}
        </Text>
      )}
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
