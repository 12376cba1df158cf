import { type ReactNode, useEffect } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut } from 'react-native-reanimated';

import { durations } from '../tokens';

export interface SheetLayerProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Uses a portal, because iOS cannot present one native modal while it dismisses another. */
export function SheetLayer({ onClose, children }: SheetLayerProps) {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <Animated.View
        accessibilityViewIsModal
        onAccessibilityEscape={onClose}
        exiting={FadeOut.duration(durations.fade)}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </Animated.View>
    </Portal>
  );
}
