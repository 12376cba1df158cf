import { type ReactNode, useState } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { durations } from '../tokens';

export interface PressableProps extends Omit<
  NativePressableProps,
  'children' | 'style' | 'onPressIn' | 'onPressOut'
> {
  /** The accessible name. */
  label: string;
  children: ReactNode;
  className?: string;
  style?: ViewStyle;
  /** Shares the free space of the parent row, as `flex: 1` does. */
  isFlexible?: boolean;
}

/** The base of every control: one press animation, a hover state and a required label. */
export function Pressable({
  label,
  className = '',
  isFlexible = false,
  disabled,
  ...props
}: PressableProps) {
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={{
        flex: isFlexible ? 1 : undefined,
        opacity: isPressed ? 0.8 : 1,
        transform: [{ scale: isPressed && !isMotionReduced ? 0.98 : 1 }],
        transitionProperty: ['transform', 'opacity'],
        transitionDuration: durations.press,
      }}
    >
      <NativePressable
        role="button"
        aria-label={label}
        disabled={disabled}
        className={`web:transition-opacity ${disabled ? '' : 'web:hover:opacity-85'} ${className}`}
        onPressIn={() => setIsPressed(true)}
        onPressOut={() => setIsPressed(false)}
        {...props}
      />
    </Animated.View>
  );
}
