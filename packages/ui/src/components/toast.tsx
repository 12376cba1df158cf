import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, durations, radii, sizes } from '../tokens';
import { Text } from './text';

export interface ToastProps {
  message: string;
  onDismiss(): void;
}

/** Appears at the top, where it covers no playback control, and lets touches through. */
export function Toast({ message, onDismiss }: ToastProps) {
  const insets = useSafeAreaInsets();

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <Snackbar
      visible
      duration={durations.toast}
      onDismiss={onDismiss}
      wrapperStyle={{
        top: insets.top,
        bottom: 'auto',
        alignItems: 'center',
        pointerEvents: 'none',
      }}
      style={{
        maxWidth: sizes.form,
        marginHorizontal: 16,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.glass,
      }}
    >
      <Text variant="small" numberOfLines={4}>
        {message}
      </Text>
    </Snackbar>
  );
}
