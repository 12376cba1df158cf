import { useEffect } from 'react';
import { View } from 'react-native';

import { durations, sizes } from '../tokens';
import { Entrance } from './entrance';
import type { SnackbarProps } from './snackbar';
import { Text } from './text';

/** Paper's snackbar asks for the native animation driver, which logs a warning in a browser. */
export function Snackbar({ message, maxLineCount, bottom, onDismiss }: SnackbarProps) {
  useEffect(() => {
    const timer = setTimeout(onDismiss, durations.snackbar);
    return () => clearTimeout(timer);
  }, [onDismiss]);

  return (
    <View
      className="pointer-events-none absolute inset-x-gutter items-center pb-2"
      style={{ bottom }}
    >
      <Entrance offset={12} style={{ width: '100%', maxWidth: sizes.form }}>
        <View role="alert" className="rounded-card border border-glass bg-selected px-4 py-3.5">
          <Text variant="small" numberOfLines={maxLineCount} maxFontSizeMultiplier={1.4}>
            {message}
          </Text>
        </View>
      </Entrance>
    </View>
  );
}
