import { Snackbar } from '@regnal/ui';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideSnackbar, useSnackbarStore } from '../stores/snackbar-store';

/** With large text, the controls can be taller than the window. */
const MAX_INSET_FRACTION = 0.6;

export function SnackbarHost() {
  const { snackbar, bottomInset } = useSnackbarStore();
  const insets = useSafeAreaInsets();
  const maxInset = useWindowDimensions().height * MAX_INSET_FRACTION;

  if (!snackbar) return null;

  return (
    <Snackbar
      key={snackbar.id}
      message={snackbar.message}
      maxLineCount={snackbar.maxLineCount}
      bottom={Math.min(Math.max(bottomInset, insets.bottom), maxInset)}
      onDismiss={hideSnackbar}
    />
  );
}
