import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, BackHandler, type HostInstance, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import Animated, { FadeOut } from 'react-native-reanimated';

import { durations } from '../tokens';
import { useSheetRegistration } from './sheet-host';

export interface SheetLayerProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Moves a screen reader to `title` when it mounts. */
export function focusSheetTitle(title: HostInstance | null): void {
  if (title) AccessibilityInfo.sendAccessibilityEvent(title, 'focus');
}

/** Uses a portal, because iOS cannot present one native modal while it dismisses another. */
export function SheetLayer({ onClose, children }: SheetLayerProps) {
  useSheetRegistration();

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
