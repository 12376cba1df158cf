import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { durations } from '../tokens';
import { Entrance } from './entrance';
import { Text } from './text';
import type { ToastProps } from './toast';

/** Paper's snackbar asks for the native animation driver, which logs a warning in a browser. */
export function Toast({ message, onDismiss }: ToastProps) {
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timer = setTimeout(onDismiss, durations.toast);
    return () => clearTimeout(timer);
  }, [onDismiss]);

  return (
    <View
      className="pointer-events-none absolute inset-x-4 items-center pt-2 wide:pt-6"
      style={{ top: insets.top }}
    >
      <Entrance offset={-12} style={{ maxWidth: '100%' }}>
        <View
          role="alert"
          className="max-w-form rounded-card border border-glass bg-selected px-4 py-3.5"
        >
          <Text variant="small" numberOfLines={4}>
            {message}
          </Text>
        </View>
      </Entrance>
    </View>
  );
}
