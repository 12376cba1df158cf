import { colors, radii, sizes, Text, useIsWide } from '@regnal/ui';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { dismissToast, useToastStore } from '../stores/toast-store';

const TOAST_DURATION_MS = 4_000;

export function ToastHost() {
  const toast = useToastStore((state) => state.toast);
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;

  // At the top, a toast covers no playback control and no main action.
  return (
    <Snackbar
      key={toast.id}
      visible
      duration={TOAST_DURATION_MS}
      action={toast.action}
      onDismiss={dismissToast}
      wrapperStyle={{ top: insets.top + (isWide ? 16 : 0), bottom: 'auto', alignItems: 'center' }}
      style={{
        maxWidth: sizes.form,
        marginHorizontal: 16,
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.glass,
      }}
    >
      <Text variant="small" numberOfLines={4}>
        {toast.message}
      </Text>
    </Snackbar>
  );
}
