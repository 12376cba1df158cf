import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View, type ViewProps } from 'react-native';

import { addSnackbarInset } from '../stores/snackbar-store';

/** Wraps controls at the bottom of a screen, so that a snackbar does not cover them. */
export function SnackbarInset(props: ViewProps & { className?: string }) {
  const isFocused = useIsFocused();
  const [height, setHeight] = useState(0);

  useEffect(() => (isFocused ? addSnackbarInset(height) : undefined), [height, isFocused]);

  return <View {...props} onLayout={(event) => setHeight(event.nativeEvent.layout.height)} />;
}
